package netstack

import (
	"errors"
	"fmt"
	"os"
	"sync"
	"syscall"
	"time"

	"golang.org/x/sys/unix"
)

// device is a TUN file descriptor that is registered with the runtime's poller.
type device struct {
	file    *os.File
	rawConn syscall.RawConn
	reader  sync.WaitGroup
}

func newDevice(fileDescriptor int) (*device, error) {
	if err := unix.SetNonblock(fileDescriptor, true); err != nil {
		_ = unix.Close(fileDescriptor)
		return nil, fmt.Errorf("make file descriptor %d non-blocking: %w", fileDescriptor, err)
	}
	file := os.NewFile(uintptr(fileDescriptor), "tun")
	rawConn, err := file.SyscallConn()
	if err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return &device{file: file, rawConn: rawConn}, nil
}

// startReading calls handlePacket for each packet. The slice is reused afterwards.
func (d *device) startReading(handlePacket func(packet []byte)) {
	d.reader.Go(func() {
		packet := make([]byte, maxPacketSize)
		for {
			size, err := d.file.Read(packet)
			if err != nil {
				return
			}
			handlePacket(packet[:size])
		}
	})
}

func (d *device) stopReading() {
	_ = d.file.SetReadDeadline(time.Now())
	d.reader.Wait()
}

// writePacket writes the concatenation of parts as one packet.
func (d *device) writePacket(parts [][]byte) error {
	var writeErr error
	err := d.rawConn.Write(func(fileDescriptor uintptr) bool {
		_, writeErr = unix.Writev(int(fileDescriptor), parts)
		return !errors.Is(writeErr, unix.EAGAIN)
	})
	if err != nil {
		return err
	}
	return writeErr
}

func (d *device) close() {
	_ = d.file.Close()
	d.reader.Wait()
}
