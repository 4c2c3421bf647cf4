//go:build linux

// Command nettool holds the small servers and clients of the test network. It is
// separate from linuxhost so that it adds nothing to the core's measured memory.
package main

import (
	"log"
	"maps"
	"os"
	"slices"
)

var subcommands = map[string]func(arguments []string) error{
	"relay":       runRelay,
	"destination": runDestination,
	"poll":        runPoll,
	"udp-client":  runUDPClient,
	"fetch":       runFetch,
	"flows":       runFlows,
}

func main() {
	if len(os.Args) < 2 || subcommands[os.Args[1]] == nil {
		log.Fatalf("the subcommand must be one of %v", slices.Sorted(maps.Keys(subcommands)))
	}
	if err := subcommands[os.Args[1]](os.Args[2:]); err != nil {
		log.Fatal(err)
	}
}
