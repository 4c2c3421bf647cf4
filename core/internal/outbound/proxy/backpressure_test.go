package proxy_test

import (
	"context"
	"io"
	"net"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testserver"
)

func TestFlushedUploadSurvivesAReset(t *testing.T) {
	t.Parallel()
	payload := make([]byte, 8<<20)
	templates := map[string]contract.Server{
		"TCP":             {Protocol: "vless"},
		"WebSocket":       streamTemplates["WebSocket early data"],
		"XHTTP packet-up": streamTemplates["XHTTP packet-up"],
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		byteCounts := make(chan int64, 1)
		stream := dialStream(t, newProxy(t, testserver.Start(t, template)), testserver.StartTCP(t, func(conn net.Conn) {
			_ = conn.SetDeadline(time.Now().Add(testTimeout))
			byteCounts <- readSlowly(conn)
		}))
		_, err := stream.Write(payload)
		require.NoError(t, err)
		ctx, cancel := context.WithTimeout(t.Context(), testTimeout)
		defer cancel()

		outbound.GetStreamControl(stream).Flush(ctx)
		outbound.GetStreamControl(stream).Reset()

		require.EqualValues(t, len(payload), <-byteCounts)
	})
}

func readSlowly(reader io.Reader) (byteCount int64) {
	for {
		time.Sleep(20 * time.Millisecond)
		size, err := io.CopyN(io.Discard, reader, 100_000)
		if byteCount += size; err != nil {
			return byteCount
		}
	}
}

func TestPausedDownloadsDoNotBlockAnotherQUICStream(t *testing.T) {
	templates := map[string]contract.Server{"Hysteria2": streamTemplates["Hysteria2"], "XHTTP": optionTemplates["XHTTP over HTTP 3"]}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		server := testserver.Start(t, template)
		server.FinalMask = `{"quicParams":{"initStreamReceiveWindow":65536,"initConnectionReceiveWindow":65536,"maxConnectionReceiveWindow":65536}}`
		client := newProxy(t, server)
		download := testserver.StartTCP(t, func(conn net.Conn) { _, _ = conn.Write(make([]byte, 1<<20)) })
		for range 3 {
			_, err := dialStream(t, client, download).Read(make([]byte, 1))
			require.NoError(t, err)
		}

		requireEcho(t, dialStream(t, client, testserver.StartTCPEcho(t)), 1<<20)
	})
}

// startStalledUpload returns once a write to a destination that reads nothing has blocked.
func startStalledUpload(t *testing.T, dialer outbound.Dialer) {
	const blockDuration = 3 * time.Second
	stream := dialStream(t, dialer, testserver.StartTCP(t, func(net.Conn) { <-t.Context().Done() }))
	require.NoError(t, stream.SetDeadline(time.Time{}))
	ctx, cancel := context.WithCancelCause(t.Context())
	defer cancel(nil)
	timer := time.AfterFunc(testTimeout, func() { cancel(nil) })
	go func() {
		chunk := make([]byte, 64<<10)
		for {
			if _, err := stream.Write(chunk); err != nil {
				cancel(err)
				return
			}
			timer.Reset(blockDuration)
		}
	}()
	<-ctx.Done()
	require.Equal(t, context.Canceled, context.Cause(ctx))
}

func TestStalledUploadsDoNotBlockAnOpenFlow(t *testing.T) {
	t.Parallel()
	templates := map[string]contract.Server{
		"Hysteria2":         streamTemplates["Hysteria2"],
		"XHTTP over HTTP 2": {Protocol: "vless", Network: "xhttp", Security: "tls", Mode: "stream-one", XHTTPOptions: `{"xmux":{"maxConnections":1}}`},
		"XHTTP over HTTP 3": {Protocol: "vless", Network: "xhttp", Security: "tls", Mode: "stream-one", ALPN: "h3"},
	}
	runConcurrently(t, templates, func(t *testing.T, template contract.Server) {
		client := newProxy(t, testserver.Start(t, template))
		stream := dialStream(t, client, testserver.StartTCPEcho(t))

		for range 3 {
			startStalledUpload(t, client)
		}

		require.NoError(t, stream.SetDeadline(time.Now().Add(testTimeout)))
		requireEcho(t, stream, 1<<20)
	})
}

func TestFlowsOpenBeyondTheStreamLimitOfAQUICConnection(t *testing.T) {
	type testCase struct {
		template    contract.Server
		streamLimit int
	}
	cases := map[string]testCase{"Hysteria2": {streamTemplates["Hysteria2"], 1024}, "XHTTP": {optionTemplates["XHTTP over HTTP 3"], 100}}
	runConcurrently(t, cases, func(t *testing.T, current testCase) {
		client, destination := newProxy(t, testserver.Start(t, current.template, testserver.CloseOnEOF())), testserver.StartTCPEcho(t)

		for range current.streamLimit + 1 {
			requireEcho(t, dialStream(t, client, destination), 1)
		}
	})
}
