// Package reality performs REALITY handshakes.
package reality

import (
	"context"
	"net"
	"strings"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/transport/internet/reality"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/tls"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/panics"
)

// maxUnverifiedSize bounds the handshake, and the pages of the cover site that
// Xray reads into memory after a rejection.
const maxUnverifiedSize = 64 << 10

var rawURLEncodingReplacer = strings.NewReplacer("+", "-", "/", "_", "=", "")

// fieldNames maps the names in Xray's configuration errors to ServerConfig fields.
var fieldNames = map[string]string{
	`"fingerprint"`:   "clientHelloFingerprint",
	`"password"`:      "publicKey",
	`"shortId"`:       "shortId",
	`"mldsa65Verify"`: "mldsa65VerifyKey",
}

// NewLayer returns the REALITY layer of server.
func NewLayer(server contract.Server) (serverconn.Layer, error) {
	config, err := buildConfig(server)
	if err != nil {
		for name, field := range fieldNames {
			if strings.Contains(err.Error(), name) {
				return nil, serverconn.NewInvalidFieldError(field)
			}
		}
		return nil, serverconn.NewInvalidFieldError("spiderX")
	}
	return func(ctx context.Context, conn net.Conn) (net.Conn, error) {
		limited, removeLimit := serverconn.LimitReads(conn, maxUnverifiedSize)
		secured, err := reality.UClient(limited, config, ctx, xnet.Destination{})
		if err == nil {
			removeLimit()
			tls.ReleaseHandshakeState(secured.(*reality.UConn).UConn)
			return secured, nil
		}
		// A server that rejects the key or the short ID lets its cover site answer.
		if serverconn.StepTLS.GetFailure(err).Code == contract.FailureTLSFailed {
			return nil, &contract.Failure{Code: contract.FailureRealityRejected, Stage: contract.StageTLS}
		}
		return nil, err
	}, nil
}

func buildConfig(server contract.Server) (_ *reality.Config, err error) {
	// Build panics on a spiderX that is not a URL path.
	defer panics.Recover(&err)
	settings := conf.REALITYConfig{
		Fingerprint:   server.ClientHelloFingerprint,
		ServerName:    trust.GetServerName(server),
		PublicKey:     rawURLEncodingReplacer.Replace(server.PublicKey),
		ShortId:       server.ShortID,
		Mldsa65Verify: rawURLEncodingReplacer.Replace(server.MLDSA65VerifyKey),
		SpiderX:       "/" + strings.TrimPrefix(server.SpiderX, "/"),
	}
	config, err := settings.Build()
	if err != nil {
		return nil, err
	}
	return config.(*reality.Config), nil
}
