//go:build linux

package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"os"
	"runtime"
	"runtime/pprof"
)

// getResourceUsageJSON collects garbage first, so heapBytes is the live heap.
func getResourceUsageJSON() (string, error) {
	fileDescriptors, err := os.ReadDir("/proc/self/fd")
	if err != nil {
		return "", err
	}
	runtime.GC()
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	usageJSON, err := json.Marshal(map[string]int{
		"goroutineCount":      runtime.NumGoroutine(),
		"fileDescriptorCount": len(fileDescriptors),
		"heapBytes":           int(memory.HeapAlloc),
	})
	return string(usageJSON), err
}

func startCPUProfile(path string) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	return pprof.StartCPUProfile(file)
}

// writeProfile writes a predefined profile, such as "heap" or "goroutine", to path.
func writeProfile(name string, path string) error {
	profile := pprof.Lookup(name)
	if profile == nil {
		return fmt.Errorf("unknown profile %q", name)
	}
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	runtime.GC()
	return errors.Join(profile.WriteTo(file, 0), file.Close())
}
