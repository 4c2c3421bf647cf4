package flow

import (
	"errors"
	"io"
	"net"
	"os"
	"sync"

	"homeport/core/internal/panics"
)

// DownloadChunkSize is the best size for the writes of Channel.CopyDownload: such a
// chunk fills seven packets on the TUN interface.
const DownloadChunkSize = 61 << 10

// Read copies downloaded bytes to buffer. It can be repeated after a timeout.
func (stream *Stream) Read(buffer []byte) (int, error) {
	if err := stream.getReadError(); err != nil {
		return 0, err
	}
	select {
	case chunk := <-stream.chunks:
		length := copy(buffer, chunk)
		stream.consumedCounts <- length
		return length, nil
	case <-stream.readDeadline.Done():
		return 0, os.ErrDeadlineExceeded
	case <-stream.downloadDone:
	case <-stream.ctx.Done():
	}
	return 0, stream.getReadError()
}

// WriteTo makes the download goroutine write to writer, which avoids the copy
// and the goroutine switches of Read.
func (stream *Stream) WriteTo(writer io.Writer) (int64, error) {
	target := &sink{writer: writer, failures: make(chan error, 1)}
	err := stream.writeToSink(target)
	if errors.Is(err, io.EOF) {
		err = nil
	}
	return target.detachWriter(), err
}

func (stream *Stream) writeToSink(target *sink) error {
	for sinks := stream.sinks; ; {
		select {
		case sinks <- target:
			sinks = nil
		case err := <-target.failures:
			return err
		case <-stream.readDeadline.Done():
			return os.ErrDeadlineExceeded
		case <-stream.downloadDone:
			return stream.getReadError()
		case <-stream.ctx.Done():
			return net.ErrClosed
		}
	}
}

func (stream *Stream) getReadError() error {
	if stream.ctx.Err() != nil {
		return net.ErrClosed
	}
	select {
	case <-stream.downloadDone:
		return stream.downloadErr
	case <-stream.readDeadline.Done():
		return os.ErrDeadlineExceeded
	default:
		return nil
	}
}

func (stream *Stream) runDownload() {
	defer close(stream.downloadDone)
	defer panics.Recover(&stream.downloadErr)
	stream.downloadErr = stream.channel.CopyDownload(&downloadWriter{stream: stream, target: &sink{}})
}

// downloadWriter passes chunks to Read or WriteTo.
type downloadWriter struct {
	stream *Stream
	target *sink
}

func (writer *downloadWriter) Write(chunk []byte) (int, error) {
	stream := writer.stream
	for remainder := writer.target.writeChunk(chunk); len(remainder) > 0; {
		select {
		case stream.chunks <- remainder:
			remainder = remainder[<-stream.consumedCounts:]
		case writer.target = <-stream.sinks:
			remainder = writer.target.writeChunk(remainder)
		case <-stream.ctx.Done():
			return 0, net.ErrClosed
		}
	}
	return len(chunk), nil
}

// sink lends the writer of one WriteTo call to the download goroutine.
type sink struct {
	failures chan error

	mutex     sync.Mutex
	writer    io.Writer
	byteCount int64
}

// writeChunk returns the part of chunk that was not written.
func (sink *sink) writeChunk(chunk []byte) []byte {
	sink.mutex.Lock()
	defer sink.mutex.Unlock()
	if sink.writer == nil || len(chunk) == 0 {
		return chunk
	}
	length, err := sink.writer.Write(chunk)
	sink.byteCount += int64(length)
	if err != nil {
		sink.writer = nil
		sink.failures <- err
	}
	return chunk[length:]
}

// detachWriter waits for a running write and returns the number of bytes written.
func (sink *sink) detachWriter() int64 {
	sink.mutex.Lock()
	defer sink.mutex.Unlock()
	sink.writer = nil
	return sink.byteCount
}
