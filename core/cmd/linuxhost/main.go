//go:build linux

// Command linuxhost serves the API of package mobile as JSON lines on stdio, with
// Linux in Android's role. It runs in the phone's namespace of the test network,
// under the app's UID and with CAP_NET_ADMIN. docs/testing.md describes it.
package main

import (
	"encoding/json"
	"errors"
	"flag"
	"fmt"
	"io/fs"
	"log"
	"os"
	"runtime"

	"homeport/core/mobile"
)

func main() {
	if err := runHost(); err != nil {
		log.Fatal(err)
	}
}

func runHost() error {
	packagesJSON := flag.String("packages", "", "JSON object that maps each installed package name to its UID")
	profilePath := flag.String("start-profile", "", "file that stores the start profile")
	certificatesPath := flag.String("root-certificates", "", "PEM file of the trusted CAs")
	isHeapProfiled := flag.Bool("profile-heap", false, "sample allocations for writeProfile")
	flag.Parse()
	if !*isHeapProfiled {
		runtime.MemProfileRate = 0
	}

	platform := &linuxPlatform{
		output:           newMessageWriter(os.Stdout),
		profilePath:      *profilePath,
		certificatesPath: *certificatesPath,
	}
	if err := json.Unmarshal([]byte(*packagesJSON), &platform.packageUIDs); err != nil {
		return fmt.Errorf("parse -packages: %w", err)
	}
	mobile.InitializeCore(platform)
	if err := loadStartProfile(*profilePath); err != nil {
		return err
	}
	return serveRequests(os.Stdin, platform)
}

func loadStartProfile(path string) error {
	profileJSON, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return mobile.SetStartProfile(string(profileJSON))
}
