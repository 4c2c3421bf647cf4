//go:build interop

package proxy_test

import (
	"crypto/tls"
	"fmt"
	"io"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

var anyTLSTemplate = contract.Server{Protocol: "anytls", Security: "tls"}

// recordObserver terminates TLS in front of a server, and sees each record's size.
type recordObserver struct {
	// server is the original server with the observer's port.
	server contract.Server
	// sessions has the sizes of the upload records of each connection.
	sessions chan chan int
	// generation changes when the open connections are to fall silent.
	generation   atomic.Int32
	upstreamPort atomic.Int32
}

func startRecordObserver(t *testing.T, server contract.Server) *recordObserver {
	observer := &recordObserver{server: server, sessions: make(chan chan int, 1000)}
	observer.upstreamPort.Store(int32(server.Port))
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	observer.server.Port = int(testserver.StartTLS(t, certificate, func(client net.Conn) {
		sizes, generation := make(chan int, 1000), observer.generation.Load()
		observer.sessions <- sizes
		upstream, err := tls.Dial("tcp", fmt.Sprintf("127.0.0.1:%d", observer.upstreamPort.Load()), &tls.Config{ServerName: server.SNI})
		if err != nil {
			return
		}
		defer upstream.Close()
		go func() {
			defer client.Close()
			_, _ = io.Copy(client, upstream)
		}()
		for record := make([]byte, 16<<10); err == nil; {
			var size int
			if size, err = client.Read(record); err == nil && generation == observer.generation.Load() {
				sizes <- size
				_, err = upstream.Write(record[:size])
			}
		}
	}).Port())
	return observer
}

// requireSessionReuse repeats a flow until one opens no connection, since a
// session becomes idle in the background.
func requireSessionReuse(t *testing.T, observer *recordObserver, client outbound.Dialer) {
	destination := testserver.StartTCPEcho(t)
	require.Eventually(t, func() bool {
		sessionCount := len(observer.sessions)
		return assert.NoError(t, attemptEcho(t.Context(), client, destination)) && len(observer.sessions) == sessionCount
	}, testTimeout, 50*time.Millisecond)
}

func TestInteropAnyTLSFlowsBehaveAsOnTheDirectPath(t *testing.T) {
	t.Parallel()
	newDialer := func(t *testing.T) outbound.Dialer { return newProxy(t, startShoes(t, anyTLSTemplate, nil)) }

	requireDirectPathBehaviour(t, differentialPath{newDialer: newDialer, differences: xrayDifferences})
}

func TestInteropAnyTLSReusesAnIdleSession(t *testing.T) {
	observer := startRecordObserver(t, startShoes(t, anyTLSTemplate, nil))

	requireSessionReuse(t, observer, newProxy(t, observer.server))
}

func TestInteropAnyTLSReplacesASilentIdleSession(t *testing.T) {
	t.Parallel()
	observer := startRecordObserver(t, startShoes(t, anyTLSTemplate, nil))
	client := newProxy(t, observer.server)
	requireSessionReuse(t, observer, client)

	observer.generation.Add(1)

	requireTCP(t, client)
}

func TestInteropAnyTLSDeliversNoDataOfAnEarlierStream(t *testing.T) {
	client := newProxy(t, startShoes(t, anyTLSTemplate, nil))
	download := testserver.StartTCP(t, func(conn net.Conn) { _, _ = conn.Write(make([]byte, 300_000)) })
	for range 20 {
		abandoned := dialStream(t, client, download)
		_, err := abandoned.Read(make([]byte, 1))
		require.NoError(t, err)
		require.NoError(t, abandoned.Close())

		require.NoError(t, attemptEcho(t.Context(), client, testserver.StartTCPEcho(t)))
	}
}

func TestInteropAnyTLSAdoptsThePaddingSchemeOfTheServer(t *testing.T) {
	const loginSize = 34
	scheme := []string{"stop=3", "0=77-77", "1=300-300", "2=20-20,200-200"}
	observer := startRecordObserver(t, startShoes(t, anyTLSTemplate, object{"padding_scheme": scheme}))
	client, destination := newProxy(t, observer.server), testserver.StartTCPEcho(t)

	requireEcho(t, dialStream(t, client, destination), 100)
	requireEcho(t, dialStream(t, client, destination), 100)

	first, second := <-observer.sessions, <-observer.sessions
	require.Equal(t, loginSize+30, <-first)
	require.Equal(t, []int{loginSize + 77, 300, 20, 200}, []int{<-second, <-second, <-second, <-second})
}

func TestInteropAnyTLSWrongPasswordIsNoResponse(t *testing.T) {
	fallback := testserver.StartTCP(t, respondWith([]byte("HTTP/1.1 400 Bad Request\r\n\r\n")))
	runConcurrently(t, map[string]object{"closed": nil, "fallback": {"fallback": fallback.String()}}, func(t *testing.T, settings object) {
		server := startShoes(t, anyTLSTemplate, settings)
		server.Password = "wrong"

		require.Equal(t, newFailure(contract.FailureNoResponse, contract.StageLogin), getFailure(t, newProxy(t, server), testTimeout))
	})
}

func TestInteropAnyTLSPasswordRevokedAfterALoginIsNoResponse(t *testing.T) {
	observer := startRecordObserver(t, startShoes(t, anyTLSTemplate, nil))
	client := newProxy(t, observer.server)
	requireEcho(t, dialStream(t, client, testserver.StartTCPEcho(t)), 16)

	observer.upstreamPort.Store(int32(startShoes(t, anyTLSTemplate, nil).Port))

	require.Equal(t, newFailure(contract.FailureNoResponse, contract.StageLogin), getFailure(t, client, testTimeout))
}
