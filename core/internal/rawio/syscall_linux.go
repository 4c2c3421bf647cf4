//go:build !race

package rawio

import (
	"unsafe"

	"golang.org/x/sys/unix"
)

// typicalPartCount keeps the vector of a write on the stack.
const typicalPartCount = 8

// Read is unix.Read for a non-blocking fileDescriptor.
func Read(fileDescriptor uintptr, buffer []byte) (int, error) {
	return toResult(unix.RawSyscall(unix.SYS_READ, fileDescriptor, uintptr(unsafe.Pointer(unsafe.SliceData(buffer))), uintptr(len(buffer))))
}

// Write is unix.Writev for a non-blocking fileDescriptor.
func Write(fileDescriptor uintptr, parts ...[]byte) (int, error) {
	vector := make([]unix.Iovec, 0, typicalPartCount)
	for _, part := range parts {
		element := unix.Iovec{Base: unsafe.SliceData(part)}
		element.SetLen(len(part))
		vector = append(vector, element)
	}
	return toResult(unix.RawSyscall(unix.SYS_WRITEV, fileDescriptor, uintptr(unsafe.Pointer(unsafe.SliceData(vector))), uintptr(len(vector))))
}

// IsReadable reports whether a read of fileDescriptor would return data or an error.
func IsReadable(fileDescriptor uintptr) bool {
	request := unix.PollFd{Fd: int32(fileDescriptor), Events: unix.POLLIN}
	var timeout unix.Timespec
	_, _, _ = unix.RawSyscall6(unix.SYS_PPOLL, uintptr(unsafe.Pointer(&request)), 1, uintptr(unsafe.Pointer(&timeout)), 0, 0, 0)
	return request.Revents != 0
}

func toResult(length, _ uintptr, errno unix.Errno) (int, error) {
	if errno != 0 {
		return -1, errno
	}
	return int(length), nil
}
