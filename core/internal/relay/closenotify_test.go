package relay

import (
	"context"
	"crypto/ed25519"
	"crypto/rand"
	"crypto/tls"
	"crypto/x509"
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
	"homeport/core/internal/testapp"
)

// noHalfCloseOutbound calls onCloseWrite in place of each stream's CloseWrite.
type noHalfCloseOutbound struct {
	outbound.Outbound
	onCloseWrite func()
}

func (target noHalfCloseOutbound) DialTCP(ctx context.Context, address string) (outbound.Stream, error) {
	stream, err := target.Outbound.DialTCP(ctx, address)
	return noHalfCloseStream{stream, outbound.GetStreamControl(stream), target.onCloseWrite}, err
}

type noHalfCloseStream struct {
	outbound.Stream
	outbound.StreamControl
	onCloseWrite func()
}

func (noHalfCloseStream) HasHalfClose() bool { return false }

func (stream noHalfCloseStream) CloseWrite() error {
	stream.onCloseWrite()
	return nil
}

func createCertificate(t *testing.T) tls.Certificate {
	publicKey, privateKey, err := ed25519.GenerateKey(nil)
	require.NoError(t, err)
	encoded, err := x509.CreateCertificate(rand.Reader, &x509.Certificate{}, &x509.Certificate{}, publicKey, privateKey)
	require.NoError(t, err)
	return tls.Certificate{Certificate: [][]byte{encoded}, PrivateKey: privateKey}
}

// measureCloseWriteDelay returns the time on the fixture's clock between the end of a large
// TLS upload and the CloseWrite of its stream.
func measureCloseWriteDelay(t *testing.T, config *tls.Config) time.Duration {
	f, delays := newFixture(t), make(chan time.Duration, 1)
	startTime := f.clock.Now()
	f.useOutbound(t, noHalfCloseOutbound{loopbackOutbound{Outbound: newDirect()}, func() { delays <- f.clock.Since(startTime) }})
	appSocket, destinationSocket := f.ConnectTCPPair(t, testapp.PublicIPv4Address)
	config.Certificates, config.InsecureSkipVerify, config.SessionTicketsDisabled = []tls.Certificate{createCertificate(t)}, true, true
	app := tls.Client(appSocket, config)
	go func() { _, _ = io.Copy(io.Discard, tls.Server(destinationSocket, config)) }()
	_, err := app.Write(make([]byte, 4<<20))
	require.NoError(t, err)

	require.NoError(t, app.Close())

	ctx, cancel := context.WithTimeout(t.Context(), testapp.Timeout)
	defer cancel()
	require.NoError(t, f.clock.BlockUntilContext(ctx, 1))
	require.Eventually(t, func() bool {
		f.clock.Advance(time.Minute)
		return len(delays) > 0
	}, testapp.Timeout, testapp.PollInterval)
	return <-delays
}

func TestCloseWriteWaitsTenMinutesAfterACloseNotify(t *testing.T) {
	for name, config := range map[string]*tls.Config{
		"TLS 1.3":  {MinVersion: tls.VersionTLS13},
		"AES-GCM":  {MaxVersion: tls.VersionTLS12, CipherSuites: []uint16{tls.TLS_ECDHE_ECDSA_WITH_AES_128_GCM_SHA256}},
		"ChaCha20": {MaxVersion: tls.VersionTLS12, CipherSuites: []uint16{tls.TLS_ECDHE_ECDSA_WITH_CHACHA20_POLY1305_SHA256}},
	} {
		t.Run(name, func(t *testing.T) {
			require.GreaterOrEqual(t, measureCloseWriteDelay(t, config), 10*time.Minute)
		})
	}
}

func TestOtherDataIsNotACloseNotify(t *testing.T) {
	for name, data := range map[string][]byte{
		"plain text":           []byte("the last line of a file that FTP uploads\n"),
		"less than a record":   {23, 3, 3, 0, 19},
		"a larger TLS record":  append([]byte{23, 3, 3, 0, 20}, make([]byte, 20)...),
		"data after the alert": append([]byte{23, 3, 3, 0, 19}, make([]byte, 20)...),
	} {
		require.False(t, endsWithCloseNotify(data), name)
	}
}
