package proxy_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/proxy"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

func TestEveryTransportPacesTheHandshakeOfAProbe(t *testing.T) {
	for name, template := range map[string]contract.Server{
		"TCP":                 {Network: "tcp"},
		"WebSocket":           {Network: "ws"},
		"gRPC":                {Network: "grpc"},
		"XHTTP over HTTP 1.1": {Network: "xhttp", ALPN: "http/1.1"},
		"XHTTP over HTTP 2":   {Network: "xhttp"},
	} {
		t.Run(name, func(t *testing.T) {
			template.Protocol, template.Security = "trojan", "tls"
			dialer := underlay.New(&testplatform.Platform{}).NewServerDialer(underlay.DialPlan{IsSequential: true})
			client, err := proxy.NewWithDialer(testserver.Start(t, template), dialer)
			require.NoError(t, err)
			defer client.Close()

			_, err = client.DialTCP(underlay.WithPacing(t.Context()), testserver.StartTCP(t, testserver.EchoStream).String())

			require.NoError(t, err)
			require.Positive(t, dialer.GetProgress().QueueTime)
		})
	}
}
