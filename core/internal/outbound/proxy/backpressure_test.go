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
