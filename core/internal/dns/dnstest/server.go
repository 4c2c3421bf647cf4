// Package dnstest runs DNS servers on loopback for tests.
package dnstest

import (
	"crypto/x509"
	"encoding/pem"
	"errors"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"os"
	"slices"
	"sync"
	"testing"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

// Query is one query that a Server received.
type Query struct {
	*wire.Msg
	// Transport is "udp", "tcp", or the HTTP version of DoH, such as "HTTP/2.0".
	Transport string
	// Source identifies the client's connection.
	Source string
	// Index counts the earlier queries of a TCP connection.
	Index int
}

// Handler returns the response to query, or nil for silence. It may block.
type Handler func(query Query) *wire.Msg

// Server answers over UDP, pipelined TCP and DoH.
type Server struct {
	// Plain has the UDP and TCP address. DoH has the URL only.
	Plain, DoH contract.Resolver
	// ProbeHosts names the TLS port of DoH.
	ProbeHosts []contract.ProbeHost

	handler   Handler
	dohServer *httptest.Server

	mutex       sync.Mutex
	queries     []Query
	connections []net.Conn
}

// AnswerAddress answers every query with the record "60 A 192.0.2.1".
func AnswerAddress(query Query) *wire.Msg {
	return NewAnswer(query, "60 A 192.0.2.1")
}

// NewAnswer returns a response with records in zone file syntax, without their owner name.
func NewAnswer(query Query, records ...string) *wire.Msg {
	response := new(wire.Msg).SetReply(query.Msg)
	response.Compress = true
	for _, text := range records {
		record, err := wire.NewRR(query.Question[0].Name + " " + text)
		if err != nil {
			panic(err)
		}
		response.Answer = append(response.Answer, record)
	}
	return response
}

// Start runs a Server until the test ends. DoH needs TrustCertificate.
func Start(t testing.TB, id string, handler Handler) *Server {
	server := &Server{handler: handler}
	listener, socket := listenOnBothTransports(t)
	go server.acceptConnections(listener)
	go server.serveDatagrams(socket)
	server.dohServer = httptest.NewUnstartedServer(http.HandlerFunc(server.serveDoH))
	server.dohServer.EnableHTTP2 = true
	server.dohServer.Config.ErrorLog = log.New(io.Discard, "", 0)
	server.dohServer.StartTLS()
	t.Cleanup(func() {
		listener.Close()
		socket.Close()
		server.CloseConnections()
		server.dohServer.Close()
	})
	server.Plain = contract.Resolver{ID: id, Addresses: []string{listener.Addr().String()}}
	server.DoH = contract.Resolver{ID: id, DoHURL: server.dohServer.URL + "/dns-query"}
	tlsAddress := netip.MustParseAddrPort(server.dohServer.Listener.Addr().String())
	server.ProbeHosts = []contract.ProbeHost{{Hostname: CertificateName, Port: int(tlsAddress.Port()), Addresses: []netip.Addr{tlsAddress.Addr()}}}
	return server
}

// TrustCertificate adds the certificate that all httptest servers share to the
// system roots. Call it in TestMain, because a process loads the roots once.
func TrustCertificate() {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	trustedCertificates = server.TLS.Certificates
	file, err := os.CreateTemp("", "root-*.pem")
	if err != nil {
		panic(err)
	}
	defer os.Remove(file.Name())
	block := &pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw}
	writeErr := errors.Join(pem.Encode(file, block), file.Close(), os.Setenv("SSL_CERT_FILE", file.Name()))
	if _, err := x509.SystemCertPool(); err != nil || writeErr != nil {
		panic(errors.Join(err, writeErr))
	}
}

// GetProvider returns a resolver with both DoH and its port 53 fallback.
func (server *Server) GetProvider() contract.Resolver {
	return contract.Resolver{ID: server.Plain.ID, Addresses: server.Plain.Addresses, DoHURL: server.DoH.DoHURL}
}

// GetQueries returns the queries for name, which ends with a dot.
func (server *Server) GetQueries(name string) []Query {
	server.mutex.Lock()
	defer server.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(server.queries), func(query Query) bool { return query.Question[0].Name != name })
}

// CloseConnections ends every TCP and DoH connection, as a restart does.
func (server *Server) CloseConnections() {
	server.dohServer.CloseClientConnections()
	server.mutex.Lock()
	defer server.mutex.Unlock()
	for _, conn := range server.connections {
		conn.Close()
	}
}

// listenOnBothTransports retries, because a free TCP port can be in use for UDP.
func listenOnBothTransports(t testing.TB) (net.Listener, net.PacketConn) {
	for attempt := 1; ; attempt++ {
		listener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		socket, err := net.ListenPacket("udp", listener.Addr().String())
		if err == nil {
			return listener, socket
		}
		listener.Close()
		require.Less(t, attempt, 10, err)
	}
}
