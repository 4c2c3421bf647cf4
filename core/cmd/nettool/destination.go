//go:build linux

package main

import (
	"bufio"
	"crypto/sha256"
	"flag"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"net/http"
	"strconv"
	"time"
)

// e2e/support/destination.ts documents the service on each port.
const (
	httpPort        = "80"
	httpsPort       = "443"
	echoPort        = "7"
	peerPort        = "7001"
	checksumPort    = "7002"
	delayedEchoPort = "7003"
	echoDelay       = 3 * time.Second
)

// runDestination serves on each IP address among the positional arguments.
func runDestination(arguments []string) error {
	flags := flag.NewFlagSet("destination", flag.ExitOnError)
	certificatePath := flags.String("certificate", "", "PEM certificate for HTTPS")
	keyPath := flags.String("key", "", "PEM private key for HTTPS")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	failures := make(chan error)
	for _, host := range flags.Args() {
		for port, createReply := range udpServices {
			socket, err := net.ListenPacket("udp", net.JoinHostPort(host, port))
			if err != nil {
				return err
			}
			go serveUDP(socket, createReply)
		}
		for port, serve := range newTCPServices(*certificatePath, *keyPath) {
			listener, err := net.Listen("tcp", net.JoinHostPort(host, port))
			if err != nil {
				return err
			}
			go func() { failures <- serve(listener) }()
		}
	}
	fmt.Println("ready")
	return <-failures
}

func newTCPServices(certificatePath string, keyPath string) map[string]func(net.Listener) error {
	handler := newHTTPHandler()
	return map[string]func(net.Listener) error{
		httpPort:        func(listener net.Listener) error { return http.Serve(listener, handler) },
		httpsPort:       func(listener net.Listener) error { return http.ServeTLS(listener, handler, certificatePath, keyPath) },
		echoPort:        func(listener net.Listener) error { return serveTCP(listener, echoStream) },
		checksumPort:    func(listener net.Listener) error { return serveTCP(listener, reportChecksum) },
		delayedEchoPort: func(listener net.Listener) error { return serveTCP(listener, echoAfterDelay) },
	}
}

var udpServices = map[string]func(datagram []byte, peer net.Addr) []byte{
	echoPort:  echoDatagram,
	httpsPort: echoDatagram,
	peerPort:  func(_ []byte, peer net.Addr) []byte { return []byte(peer.String() + "\n") },
}

func echoDatagram(datagram []byte, _ net.Addr) []byte {
	return datagram
}

func serveUDP(socket net.PacketConn, createReply func([]byte, net.Addr) []byte) {
	buffer := make([]byte, 65535)
	for {
		length, peer, err := socket.ReadFrom(buffer)
		if err != nil {
			return
		}
		_, _ = socket.WriteTo(createReply(buffer[:length], peer), peer)
	}
}

func serveTCP(listener net.Listener, handleConnection func(net.Conn)) error {
	for {
		connection, err := listener.Accept()
		if err != nil {
			return err
		}
		go func() {
			defer connection.Close()
			handleConnection(connection)
		}()
	}
}

func echoStream(connection net.Conn) {
	_, _ = io.Copy(connection, connection)
}

func reportChecksum(connection net.Conn) {
	fmt.Println("received", getChecksum(connection))
}

func echoAfterDelay(connection net.Conn) {
	line, _ := bufio.NewReader(connection).ReadString('\n')
	time.Sleep(echoDelay)
	fmt.Fprint(connection, line)
}

// getChecksum returns the SHA-256 of what reader yields before its EOF or error.
func getChecksum(reader io.Reader) string {
	hash := sha256.New()
	_, _ = io.Copy(hash, reader)
	return fmt.Sprintf("%x", hash.Sum(nil))
}

func newHTTPHandler() http.Handler {
	handler := http.NewServeMux()
	handler.HandleFunc("GET /peer", func(response http.ResponseWriter, request *http.Request) {
		host, _, _ := net.SplitHostPort(request.RemoteAddr)
		fmt.Fprint(response, host)
	})
	handler.HandleFunc("GET /download", func(response http.ResponseWriter, request *http.Request) {
		body := newDownloadBody(request)
		response.Header().Set("Content-Length", strconv.FormatInt(body.N, 10))
		_, _ = io.Copy(response, body)
	})
	handler.HandleFunc("GET /checksum", func(response http.ResponseWriter, request *http.Request) {
		fmt.Fprint(response, getChecksum(newDownloadBody(request)))
	})
	handler.HandleFunc("POST /checksum", func(response http.ResponseWriter, request *http.Request) {
		fmt.Fprint(response, getChecksum(request.Body))
	})
	return handler
}

// newDownloadBody returns the first ?bytes= bytes of one fixed pseudorandom stream.
func newDownloadBody(request *http.Request) *io.LimitedReader {
	byteCount, _ := strconv.ParseInt(request.URL.Query().Get("bytes"), 10, 64)
	return &io.LimitedReader{R: rand.NewChaCha8([32]byte{}), N: byteCount}
}
