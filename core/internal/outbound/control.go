package outbound

import "context"

// StreamControl is what the relay needs, beyond Stream, to end a flow without
// loss. A Stream itself runs no timer: the relay decides when each call is due.
type StreamControl interface {
	// HasHalfClose reports whether the far end delivers the whole upload and keeps
	// the download open after CloseWrite. Most proxy servers end the flow instead.
	HasHalfClose() bool
	// Flush blocks until the far end has consumed the written data, as far as the
	// transport can tell, or until ctx or the Stream ends. No Write may follow it.
	// With half-close it returns at once, since CloseWrite then loses nothing.
	Flush(ctx context.Context)
	// SendKeepAlive refreshes the NAT mappings of the connection that carries the
	// Stream. It does not block.
	SendKeepAlive()
	// Reset is Close for a flow that failed. The far end sees an error where the
	// transport can express one.
	Reset()
}

// GetStreamControl returns the StreamControl of stream, or of the Stream that its
// Unwrap method returns. A Stream that has none is treated as plain TCP.
func GetStreamControl(stream Stream) StreamControl {
	switch typed := stream.(type) {
	case StreamControl:
		return typed
	case interface{ Unwrap() Stream }:
		return GetStreamControl(typed.Unwrap())
	}
	return defaultControl{stream}
}

type defaultControl struct{ stream Stream }

func (defaultControl) HasHalfClose() bool    { return true }
func (defaultControl) Flush(context.Context) {}
func (defaultControl) SendKeepAlive()        {}
func (control defaultControl) Reset()        { control.stream.Close() }
