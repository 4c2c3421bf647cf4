package testserver

import (
	"context"
	"crypto/tls"
	"io"
	"math/rand/v2"
	"net"
	"net/netip"
	"strconv"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"
)

// The kernel assigns no port of this range, so a free one stays free.
const (
	firstFixedPort = 12000
	fixedPortCount = 20000
)

var (
	portOffset    = rand.IntN(fixedPortCount)
	usedPortCount atomic.Int32
)

// GetFreePort returns a loopback port with no TCP or UDP socket, never twice.
func GetFreePort(t testing.TB) int {
	for range 100 {
		port := firstFixedPort + (portOffset+int(usedPortCount.Add(1)))%fixedPortCount
		if isPortFree(port) {
			return port
		}
	}
	t.Fatal("no free port among 100 candidates")
	return 0
}

func isPortFree(port int) bool {
	address := "127.0.0.1:" + strconv.Itoa(port)
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return false
	}
	defer listener.Close()
	socket, err := net.ListenPacket("udp", address)
	return err == nil && socket.Close() == nil
}

// StartTCP calls handle for each connection, and closes it afterwards.
func StartTCP(t testing.TB, handle func(conn net.Conn)) netip.AddrPort {
	return serveTCP(t.Context(), t, handle)
}

// StartTLS is StartTCP behind a completed TLS handshake.
func StartTLS(t testing.TB, certificate Certificate, handle func(conn net.Conn)) netip.AddrPort {
	return StartTCP(t, addTLS(certificate, handle))
}

// StartTCPEcho returns the address of a server that sends back what it receives.
func StartTCPEcho(t testing.TB) netip.AddrPort {
	return StartTCP(t, EchoStream)
}

// EchoStream sends back what conn receives.
func EchoStream(conn net.Conn) {
	_, _ = io.Copy(conn, conn)
}

// StartUDP sends the result of respond back for each datagram.
func StartUDP(t testing.TB, respond func(payload []byte, source netip.AddrPort) []byte) netip.AddrPort {
	socket, err := net.ListenUDP("udp", &net.UDPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { socket.Close() })
	go func() {
		buffer := make([]byte, 65535)
		for {
			length, source, err := socket.ReadFromUDPAddrPort(buffer)
			if err != nil {
				return
			}
			_, _ = socket.WriteToUDPAddrPort(respond(buffer[:length], source), source)
		}
	}()
	return netip.MustParseAddrPort(socket.LocalAddr().String())
}

// StartUDPEcho returns the address of a server that sends back each datagram.
func StartUDPEcho(t testing.TB) netip.AddrPort {
	return StartUDP(t, func(payload []byte, _ netip.AddrPort) []byte { return payload })
}

// serveTCP closes the listener and its connections when ctx or the test ends.
func serveTCP(ctx context.Context, t testing.TB, handle func(conn net.Conn)) netip.AddrPort {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(ctx)
	context.AfterFunc(ctx, func() { listener.Close() })
	var goroutines sync.WaitGroup
	t.Cleanup(func() {
		cancel()
		goroutines.Wait()
	})
	goroutines.Go(func() {
		for {
			conn, err := listener.Accept()
			if err != nil {
				return
			}
			goroutines.Go(func() {
				defer conn.Close()
				defer context.AfterFunc(ctx, func() { conn.Close() })()
				handle(conn)
			})
		}
	})
	return netip.MustParseAddrPort(listener.Addr().String())
}

func addTLS(certificate Certificate, handle func(conn net.Conn)) func(conn net.Conn) {
	config := &tls.Config{Certificates: []tls.Certificate{certificate.TLS}}
	return func(conn net.Conn) {
		if secured := tls.Server(conn, config); secured.Handshake() == nil {
			handle(secured)
		}
	}
}
