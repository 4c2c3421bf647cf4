package request

import (
	"bufio"
	"io"
	"sync"

	"github.com/xtls/xray-core/common/buf"

	"homeport/core/internal/outbound/flow"
)

var downloadWriters = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, flow.DownloadChunkSize) }}

// downloadBuffer joins decoded records into chunks of up to flow.DownloadChunkSize.
// It holds memory only while it has data.
type downloadBuffer struct {
	target  io.Writer
	pending *bufio.Writer
}

// writeBuffers takes ownership of payload.
func (buffer *downloadBuffer) writeBuffers(payload buf.MultiBuffer) error {
	defer buf.ReleaseMulti(payload)
	if buffer.pending == nil {
		buffer.pending = downloadWriters.Get().(*bufio.Writer)
		buffer.pending.Reset(buffer.target)
	}
	for _, record := range payload {
		if record.IsEmpty() {
			continue
		}
		if _, err := buffer.pending.Write(record.Bytes()); err != nil {
			return err
		}
	}
	return nil
}

func (buffer *downloadBuffer) flush() error {
	if buffer.pending == nil {
		return nil
	}
	err := buffer.pending.Flush()
	buffer.pending.Reset(nil)
	downloadWriters.Put(buffer.pending)
	buffer.pending = nil
	return err
}
