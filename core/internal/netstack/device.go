package netstack

import (
	"cmp"
	"errors"
	"fmt"
	"io"
	"os"
	"sync"
	"syscall"
	"time"

	"golang.org/x/sys/unix"

	"homeport/core/internal/rawio"
)

const maxBatchLength = 32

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
		batch := packetBatch{storage: make([]byte, 2*maxPacketSize)}
		var readErr error
		deliverBatch := func(fileDescriptor uintptr) bool {
			readErr = batch.readPackets(fileDescriptor)
			for _, packet := range batch.packets {
				handlePacket(packet)
			}
			return !errors.Is(readErr, unix.EAGAIN)
		}
		for readErr == nil && d.rawConn.Read(deliverBatch) == nil {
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
		_, writeErr = rawio.Write(fileDescriptor, parts...)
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

// packetBatch holds the packets that were queued on a device. When gVisor receives
// them together, it sends one ACK and wakes the relay once.
type packetBatch struct {
	storage []byte
	packets [][]byte
}

// readPackets replaces batch.packets. It returns nil when the batch is full, and
// EAGAIN when the device has no more.
func (batch *packetBatch) readPackets(fileDescriptor uintptr) error {
	batch.packets = batch.packets[:0]
	for unused := batch.storage; len(unused) >= maxPacketSize && len(batch.packets) < maxBatchLength; {
		size, err := rawio.Read(fileDescriptor, unused)
		if size <= 0 {
			return cmp.Or(err, io.EOF)
		}
		batch.packets, unused = append(batch.packets, unused[:size]), unused[size:]
	}
	return nil
}
