package relay

import (
	"context"
	"errors"
	"io"
	"sync"

	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
)

const (
	uploadBufferSize = 64 << 10
	// maxDiscardedByteCount is the download that may arrive for a closed socket while
	// its upload is completed.
	maxDiscardedByteCount = 64 << 10
)

var uploadBuffers = sync.Pool{New: func() any { return new([uploadBufferSize]byte) }}

// tcpFlow copies between an app's connection and a stream of the upstream. It
// reports what happens to lifetime, which decides when the flow ends.
type tcpFlow struct {
	*flow
	relay    *Relay
	upstream *Upstream
	app      *netstack.TCPConn
	stream   outbound.Stream

	control  outbound.StreamControl
	lifetime lifetime
	// backlog and hasCloseNotify belong to the upload, and discardedByteCount to the download.
	backlog            uploadBacklog
	hasCloseNotify     bool
	discardedByteCount int
	closeOnce          sync.Once
}

// copyBothDirections returns when the flow has ended.
func (connection *tcpFlow) copyBothDirections() {
	connection.control = outbound.GetStreamControl(connection.stream)
	connection.lifetime = lifetime{
		clock: connection.relay.config.Clock,
		// A stream that has already ended needs no FIN.
		closeWrite: func() { _ = connection.stream.CloseWrite() },
		release:    connection.cancel,
		state:      flowState{hasHalfClose: connection.control.HasHalfClose()},
	}
	connection.app.SetKeepAliveHandler(connection.control.SendKeepAlive)
	context.AfterFunc(connection.app.GetContext(), func() {
		connection.lifetime.updateState(func(state *flowState) { state.isAppClosed = true })
	})
	context.AfterFunc(connection.ctx, func() { panics.Run(connection.close) })
	go connection.runDirection(connection.copyUpload)
	connection.runDirection(connection.copyDownload)
	<-connection.ctx.Done()
}

func (connection *tcpFlow) runDirection(copyDirection func()) {
	err := panics.Catch(func() error {
		copyDirection()
		return nil
	})
	if err != nil {
		connection.cancel()
	}
}

func (connection *tcpFlow) copyUpload() {
	result := uploadOpen
	for result == uploadOpen {
		connection.app.WaitReadable(connection.ctx)
		result = connection.copyUploadChunk()
	}
	if result == uploadEnded && connection.backlog.isLarge(connection.relay.config.Clock.Now()) {
		connection.flushUpload()
	} else {
		connection.lifetime.updateState(func(state *flowState) { state.upload = result })
	}
}

// flushUpload ends an upload of which the server may still hold a part.
func (connection *tcpFlow) flushUpload() {
	if connection.hasCloseNotify {
		// The destination needs no FIN to see the end, and closes once it has read it all.
		connection.lifetime.updateState(func(state *flowState) { state.upload, state.drainTime = uploadEnded, abandonTimeout })
		return
	}
	connection.lifetime.updateState(func(state *flowState) { state.upload, state.drainTime = uploadEnded, maxFlushTime })
	startTime := connection.relay.config.Clock.Now()
	connection.control.Flush(connection.ctx)
	connection.backlog.recordWrite(0, startTime, connection.relay.config.Clock.Now())
	connection.lifetime.updateState(func(state *flowState) { state.drainTime = connection.backlog.getDrainTime() })
	if state := connection.lifetime.getState(); state.upload == uploadEnded && !state.isReplyPending {
		connection.relay.answeredUploads.addFlow(&connection.lifetime)
	}
}

func (connection *tcpFlow) copyUploadChunk() uploadState {
	buffer := uploadBuffers.Get().(*[uploadBufferSize]byte)
	defer uploadBuffers.Put(buffer)
	size, err := connection.app.Read(buffer[:])
	if errors.Is(err, io.EOF) {
		return uploadEnded
	} else if err != nil {
		return uploadReset
	}
	connection.lifetime.updateState(func(state *flowState) { state.isReplyPending = true })
	connection.hasCloseNotify = endsWithCloseNotify(buffer[:size])
	startTime := connection.relay.config.Clock.Now()
	size, err = connection.stream.Write(buffer[:size])
	connection.backlog.recordWrite(size, startTime, connection.relay.config.Clock.Now())
	connection.relay.bytesOut.Add(int64(size))
	if err != nil {
		return uploadRefused
	}
	return uploadOpen
}

// copyDownload ends a broken stream with a reset, so that the app cannot take
// a truncated download for a complete one.
func (connection *tcpFlow) copyDownload() {
	_, err := io.Copy(connection, connection.stream)
	// A server without half-close may have ended the flow before the destination did.
	finalState := connection.lifetime.getState()
	isEndedByServer := finalState.upload == uploadClosed && !finalState.hasHalfClose && !finalState.isAppClosed
	if err == nil && connection.upstream.ctx.Err() == nil && !isEndedByServer {
		// An app that has closed its socket needs no FIN.
		_ = connection.app.CloseWrite()
		connection.lifetime.updateState(func(state *flowState) { state.download = downloadEnded })
		return
	}
	connection.lifetime.updateState(func(state *flowState) { state.download = downloadBroken })
	connection.app.Flush(connection.ctx)
	connection.lifetime.updateState(func(state *flowState) { state.download = downloadFailed })
}

// Write sends downloaded data to the app.
func (connection *tcpFlow) Write(data []byte) (int, error) {
	connection.lifetime.updateState(func(state *flowState) { state.isDelivering, state.hasReply, state.isReplyPending = true, true, false })
	defer connection.lifetime.updateState(func(state *flowState) { state.isDelivering = false })
	size, err := connection.writeToApp(data)
	if connection.discardedByteCount += len(data) - size; connection.discardedByteCount > maxDiscardedByteCount {
		return size, err
	}
	return len(data), nil
}

func (connection *tcpFlow) writeToApp(data []byte) (int, error) {
	connection.relay.bytesIn.Add(int64(len(data)))
	return connection.app.Write(data)
}

// close resets each end that has not received everything.
func (connection *tcpFlow) close() {
	connection.closeOnce.Do(func() {
		state := connection.lifetime.stop()
		if connection.app != nil {
			if state.download != downloadEnded || state.upload == uploadRefused {
				connection.app.Reset()
			}
			connection.app.Close()
		}
		if connection.stream != nil {
			if state.upload != uploadClosed {
				outbound.GetStreamControl(connection.stream).Reset()
			}
			connection.stream.Close()
		}
	})
}
