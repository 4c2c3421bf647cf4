// Package rawio reads and writes non-blocking descriptors without notifying the
// scheduler. An ordinary system call in an otherwise idle process wakes the
// runtime's monitor thread, which costs more than the call itself.
package rawio

import (
	"errors"
	"net"
	"os"

	"golang.org/x/sys/unix"
)

// TCPConn is a net.TCPConn whose Write method uses this package.
type TCPConn struct {
	*net.TCPConn
}

func (conn TCPConn) Write(payload []byte) (writtenCount int, _ error) {
	rawConn, err := conn.SyscallConn()
	if err != nil {
		return 0, err
	}
	var writeErr error
	err = rawConn.Write(func(fileDescriptor uintptr) bool {
		for writeErr = nil; writeErr == nil && writtenCount < len(payload); {
			var length int
			length, writeErr = Write(fileDescriptor, payload[writtenCount:])
			writtenCount += max(length, 0)
		}
		return !errors.Is(writeErr, unix.EAGAIN)
	})
	if err != nil {
		return writtenCount, err
	}
	return writtenCount, os.NewSyscallError("write", writeErr)
}
