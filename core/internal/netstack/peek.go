package netstack

import (
	"context"

	"gvisor.dev/gvisor/pkg/waiter"
)

// PeekUntil passes the unread data to isComplete, now and whenever more arrives,
// until that returns true, buffer is full or ctx ends.
func (conn *TCPConn) PeekUntil(ctx context.Context, buffer []byte, isComplete func(data []byte) bool) {
	entry, notifications := waiter.NewChannelEntry(waiter.ReadableEvents)
	conn.queue.EventRegister(&entry)
	defer conn.queue.EventUnregister(&entry)
	for {
		if size := conn.Peek(buffer); isComplete(buffer[:size]) || size == len(buffer) {
			return
		}
		select {
		case <-notifications:
		case <-ctx.Done():
			return
		}
	}
}
