package request

import (
	"context"
	"errors"
	"io"
	"sync"
	"sync/atomic"

	xnet "github.com/xtls/xray-core/common/net"

	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/flow"
	"homeport/core/internal/outbound/serverconn"
)

// openChannel opens a TCP request, on a pooled connection if ctx has a replay limit.
func (proxy *proxy) openChannel(ctx context.Context, destination xnet.Destination) (flow.Channel, error) {
	open := func(ctx context.Context) (*channel, error) {
		opened, err := proxy.openRequest(ctx, destination)
		if err != nil {
			return nil, err
		}
		return newChannel(opened), nil
	}
	leaseContext, lease := serverconn.WithLease(ctx)
	first, err := open(leaseContext)
	if !lease.IsPooled() {
		return first, err
	}
	if err != nil {
		lease.ReportStaleConnection()
		return open(ctx)
	}
	replayable := &replayChannel{lease: lease, open: open, replayLimit: outbound.GetReplayLimit(ctx)}
	replayable.ctx, replayable.cancel = context.WithCancel(context.Background())
	replayable.current.Store(first)
	return replayable, nil
}

// replayChannel is a channel on a pooled connection. If that fails before it is
// committed, the upload is sent once more on a new connection.
type replayChannel struct {
	ctx         context.Context
	cancel      context.CancelFunc
	lease       *serverconn.Lease
	open        func(ctx context.Context) (*channel, error)
	replayLimit int
	current     atomic.Pointer[channel]

	// mutex guards upload, and is held during the replay.
	mutex  sync.Mutex
	upload []byte
	// isCommitted is true after a response, a replay or an upload above replayLimit.
	isCommitted atomic.Bool
}

func (c *replayChannel) CopyDownload(writer io.Writer) error {
	err := c.current.Load().CopyDownload(writerFunc(func(chunk []byte) (int, error) {
		c.commitConnection()
		return writer.Write(chunk)
	}))
	if err = c.replayUpload(err); err != nil {
		return err
	}
	return c.current.Load().CopyDownload(writer)
}

func (c *replayChannel) WriteChunk(chunk []byte) error {
	if c.writeReplayableChunk(chunk) {
		return nil
	}
	c.commitConnection()
	return c.current.Load().WriteChunk(chunk)
}

func (c *replayChannel) CloseWrite() error {
	go func() {
		c.commitConnection()
		_ = c.current.Load().CloseWrite()
	}()
	return nil
}

func (c *replayChannel) Close() error {
	c.cancel()
	return c.current.Load().Close()
}

func (c *replayChannel) Reset() {
	c.cancel()
	c.current.Load().Reset()
}

func (c *replayChannel) HasHalfClose() bool        { return c.current.Load().HasHalfClose() }
func (c *replayChannel) Flush(ctx context.Context) { c.current.Load().Flush(ctx) }
func (c *replayChannel) SendKeepAlive()            { c.current.Load().SendKeepAlive() }

func (c *replayChannel) writeReplayableChunk(chunk []byte) (isReplayable bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isCommitted.Load() || len(c.upload)+len(chunk) > c.replayLimit {
		return false
	}
	c.upload = append(c.upload, chunk...)
	if pooled := c.current.Load(); pooled.WriteChunk(chunk) != nil {
		// This ends the download, which starts the replay.
		pooled.Close()
	}
	return true
}

func (c *replayChannel) commitConnection() {
	if c.isCommitted.Load() {
		return
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.upload = nil
	c.isCommitted.Store(true)
	c.lease.ConfirmConnection()
}

// replayUpload returns cause, the error of the download, unless a replay is allowed.
func (c *replayChannel) replayUpload(cause error) error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isCommitted.Load() || c.ctx.Err() != nil {
		return cause
	}
	defer c.isCommitted.Store(true)
	// An orderly end came from the server, so the path to it is intact.
	if !errors.Is(cause, io.EOF) {
		c.lease.ReportStaleConnection()
	}
	c.current.Load().Reset()
	ctx, cancel := context.WithTimeout(c.ctx, serverconn.ConnectTimeout)
	defer cancel()
	next, err := c.open(ctx)
	if err != nil {
		return err
	}
	c.current.Store(next)
	if c.ctx.Err() != nil {
		return errors.Join(cause, next.Close())
	}
	return next.WriteChunk(c.upload)
}

type writerFunc func(payload []byte) (int, error)

func (write writerFunc) Write(payload []byte) (int, error) {
	return write(payload)
}
