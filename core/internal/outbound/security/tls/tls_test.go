package tls

import (
	"net"
	"testing"

	utls "github.com/refraction-networking/utls"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func TestEveryRandomizedClientHelloCompletesHandshake(t *testing.T) {
	certificate := testserver.CreateCertificate(t, testserver.CertificateOptions{})
	address := testserver.StartTLS(t, certificate, testserver.EchoStream)
	server := contract.Server{SNI: testserver.ServerName, PinnedCertificateSHA256: certificate.Pin}
	weights := utls.DefaultWeights
	weights.TLSVersMax_Set_VersionTLS13, weights.FirstKeyShare_Set_CurveP256 = 1, 0
	for seed := range byte(100) {
		helloID := utls.HelloRandomizedALPN
		helloID.Seed, helloID.Weights = &utls.PRNGSeed{seed}, &weights
		client, err := NewClient(server, nil, helloID, []string{"h2"})
		require.NoError(t, err)
		conn, err := net.Dial("tcp", address.String())
		require.NoError(t, err)

		_, err = client.Handshake(t.Context(), conn)

		require.NoError(t, err, "seed %d", seed)
		conn.Close()
	}
}
