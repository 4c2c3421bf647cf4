package health

import (
	"context"
	"errors"
	"io"
	"net/netip"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/dns"
	"homeport/core/internal/outbound"
)

// A write that blocks in the middle of an upload waits for buffer space, which
// only acknowledgements from the server can free.
const (
	minUploadSize    = 64 << 10
	minBlockDuration = 50 * time.Millisecond
)

// Observe returns an outbound whose flows report to monitor.
func (monitor *Monitor) Observe(target outbound.Outbound) outbound.Outbound {
	return &observedOutbound{Outbound: target, monitor: monitor}
}

// ObserveLookups returns an exchange whose unanswered queries report to monitor.
func (monitor *Monitor) ObserveLookups(exchange dns.ExchangeFunc) dns.ExchangeFunc {
	return func(ctx context.Context, query []byte) ([]byte, error) {
		lookup := &flowState{}
		monitor.recordSend(lookup)
		response, err := exchange(ctx, query)
		if err == nil {
			monitor.recordAnswer(lookup)
		}
		return response, err
	}
}

type observedOutbound struct {
	outbound.Outbound
	monitor *Monitor
}

func (observed *observedOutbound) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	destination, _ := netip.ParseAddrPort(address)
	flow := observed.monitor.recordOpen(destination)
	stream, err := observed.Outbound.DialTCP(ctx, address)
	if err != nil {
		observed.monitor.recordError(err)
		observed.monitor.recordClose(flow)
		return nil, err
	}
	return &observedStream{Stream: stream, monitor: observed.monitor, flow: flow}, nil
}

func (observed *observedOutbound) ListenUDP(ctx context.Context, destination netip.AddrPort) (outbound.PacketConn, error) {
	conn, err := observed.Outbound.ListenUDP(ctx, destination)
	if err != nil {
		observed.monitor.recordError(err)
		return nil, err
	}
	return &observedPacketConn{PacketConn: conn, monitor: observed.monitor, flow: observed.monitor.recordOpen(destination)}, nil
}

// recordError ignores errors that the outbound does not attribute to the server.
func (monitor *Monitor) recordError(err error) {
	if _, isFailure := errors.AsType[*contract.Failure](err); isFailure {
		monitor.RecordFailure()
	}
}

type observedStream struct {
	outbound.Stream
	monitor    *Monitor
	flow       *flowState
	uploadSize atomic.Int64
}

func (stream *observedStream) Read(data []byte) (int, error) {
	size, err := stream.Stream.Read(data)
	if size > 0 {
		stream.monitor.recordProgress(stream.flow)
	}
	stream.monitor.recordError(err)
	return size, err
}

// WriteTo keeps the io.WriterTo of the underlying stream in use.
func (stream *observedStream) WriteTo(destination io.Writer) (int64, error) {
	size, err := io.Copy(progressWriter{destination, stream}, stream.Stream)
	stream.monitor.recordError(err)
	return size, err
}

func (stream *observedStream) Write(data []byte) (int, error) {
	stream.monitor.recordSend(stream.flow)
	startTime := stream.monitor.clock.Now()
	size, err := stream.Stream.Write(data)
	previousSize := stream.uploadSize.Add(int64(size)) - int64(size)
	if err == nil && previousSize >= minUploadSize && stream.monitor.clock.Since(startTime) >= minBlockDuration {
		stream.monitor.recordProgress(stream.flow)
	}
	return size, err
}

// Unwrap exposes the outbound.StreamControl of the underlying stream.
func (stream *observedStream) Unwrap() outbound.Stream {
	return stream.Stream
}

func (stream *observedStream) Close() error {
	stream.monitor.recordClose(stream.flow)
	return stream.Stream.Close()
}

type progressWriter struct {
	destination io.Writer
	stream      *observedStream
}

func (writer progressWriter) Write(data []byte) (int, error) {
	writer.stream.monitor.recordProgress(writer.stream.flow)
	return writer.destination.Write(data)
}

type observedPacketConn struct {
	outbound.PacketConn
	monitor *Monitor
	flow    *flowState
}

func (conn *observedPacketConn) ReadFromUDPAddrPort(payload []byte) (int, netip.AddrPort, error) {
	size, sender, err := conn.PacketConn.ReadFromUDPAddrPort(payload)
	if err == nil {
		conn.monitor.recordProgress(conn.flow)
	}
	conn.monitor.recordError(err)
	return size, sender, err
}

func (conn *observedPacketConn) WriteToUDPAddrPort(payload []byte, destination netip.AddrPort) (int, error) {
	conn.monitor.recordSend(conn.flow)
	return conn.PacketConn.WriteToUDPAddrPort(payload, destination)
}

func (conn *observedPacketConn) Close() error {
	conn.monitor.recordClose(conn.flow)
	return conn.PacketConn.Close()
}
