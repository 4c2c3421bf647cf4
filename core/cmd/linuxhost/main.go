//go:build linux

// Command linuxhost serves the API of package mobile as JSON lines on stdio, with
// Linux in Android's role. It runs in the phone's namespace of the test network,
// under the app's UID and with CAP_NET_ADMIN. docs/testing.md describes it.
package main

import (
	"encoding/json"
	"flag"
	"fmt"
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
	blobDirectory := flag.String("blob-directory", "", "directory that stores the start profile and the other blobs")
	certificatesPath := flag.String("root-certificates", "", "PEM file of the trusted CAs")
	deviceStateJSON := flag.String("device-state", "{}", "JSON of a contract.DeviceState")
	isHeapProfiled := flag.Bool("profile-heap", false, "sample allocations for writeProfile")
	flag.Parse()
	if !*isHeapProfiled {
		runtime.MemProfileRate = 0
	}

	platform := &linuxPlatform{
		output:           newMessageWriter(os.Stdout),
		blobStore:        blobStore{directory: *blobDirectory},
		certificatesPath: *certificatesPath,
		deviceStateJSON:  *deviceStateJSON,
	}
	if err := json.Unmarshal([]byte(*packagesJSON), &platform.packageUIDs); err != nil {
		return fmt.Errorf("parse -packages: %w", err)
	}
	if err := os.MkdirAll(*blobDirectory, 0o700); err != nil {
		return err
	}
	mobile.InitializeCore(platform)
	if err := loadStartProfile(platform); err != nil {
		return err
	}
	return serveRequests(os.Stdin, platform)
}

func loadStartProfile(platform *linuxPlatform) error {
	profileJSON, err := platform.ReadBlob(startProfileName)
	if err != nil || len(profileJSON) == 0 {
		return err
	}
	return mobile.SetStartProfile(string(profileJSON))
}
