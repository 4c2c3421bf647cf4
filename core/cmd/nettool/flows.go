//go:build linux

package main

import (
	"bytes"
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"io"
	"net"
	"os"
	"runtime"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	maxOpeningFlowCount = 50
	// A flow begins with a short exchange, as TLS and HTTP do.
	firstExchangeSize = 512
)

// runFlows opens TCP connections to the echo service at the positional argument and
// exchanges a payload on each. It then prints "ready" and holds them until stdin ends.
func runFlows(arguments []string) error {
	flags := flag.NewFlagSet("flows", flag.ExitOnError)
	flowCount := flags.Int("count", 1, "number of connections")
	payloadSize := flags.Int("bytes", 1, "bytes to send and receive on each connection")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	payload := make([]byte, *payloadSize)
	_, _ = rand.Read(payload)
	connections := make([]net.Conn, *flowCount)
	var flows errgroup.Group
	flows.SetLimit(maxOpeningFlowCount)
	for index := range connections {
		flows.Go(func() (err error) {
			if connections[index], err = net.DialTimeout("tcp", flags.Arg(0), exchangeTimeout); err != nil {
				return err
			}
			firstSize := min(firstExchangeSize, len(payload))
			if err := verifyEcho(connections[index], payload[:firstSize]); err != nil {
				return err
			}
			return verifyEcho(connections[index], payload[firstSize:])
		})
	}
	if err := flows.Wait(); err != nil {
		return err
	}
	fmt.Println("ready")
	_, err := io.Copy(io.Discard, os.Stdin)
	runtime.KeepAlive(connections)
	return err
}

func verifyEcho(connection net.Conn, payload []byte) error {
	deadlineErr := connection.SetDeadline(time.Now().Add(exchangeTimeout))
	_, writeErr := connection.Write(payload)
	echo := make([]byte, len(payload))
	_, readErr := io.ReadFull(connection, echo)
	if readErr == nil && !bytes.Equal(echo, payload) {
		return errors.New("the echo differs from the payload")
	}
	return errors.Join(deadlineErr, writeErr, readErr)
}
