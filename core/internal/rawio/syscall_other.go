//go:build !linux || race

package rawio

import "golang.org/x/sys/unix"

// Only Linux has stable raw system calls, and the race detector does not see them.

// Read is unix.Read.
func Read(fileDescriptor uintptr, buffer []byte) (int, error) {
	return unix.Read(int(fileDescriptor), buffer)
}

// Write is unix.Writev.
func Write(fileDescriptor uintptr, parts ...[]byte) (int, error) {
	return unix.Writev(int(fileDescriptor), parts)
}

// IsReadable reports whether a read of fileDescriptor would return data or an error.
func IsReadable(fileDescriptor uintptr) bool {
	eventCount, _ := unix.Poll([]unix.PollFd{{Fd: int32(fileDescriptor), Events: unix.POLLIN}}, 0)
	return eventCount > 0
}
