package xray

import (
	"context"
	"net"
	"strings"

	xnet "github.com/xtls/xray-core/common/net"
	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/transport/internet/reality"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/transport"
)

// maxUnverifiedSize bounds the handshake, and the pages of the cover site that
// Xray reads into memory after a rejection.
const maxUnverifiedSize = 64 << 10

var rawURLEncodingReplacer = strings.NewReplacer("+", "-", "/", "_", "=", "")

// realityFields maps the names in Xray's configuration errors to ServerConfig fields.
var realityFields = map[string]string{
	`"fingerprint"`:   "clientHelloFingerprint",
	`"password"`:      "publicKey",
	`"shortId"`:       "shortId",
	`"mldsa65Verify"`: "mldsa65VerifyKey",
}

func newRealityLayer(server contract.Server) (layer, error) {
	config, err := buildRealityConfig(server)
	if err != nil {
		for name, field := range realityFields {
			if strings.Contains(err.Error(), name) {
				return nil, transport.NewInvalidFieldError(field)
			}
		}
		return nil, transport.NewInvalidFieldError("spiderX")
	}
	return func(ctx context.Context, conn net.Conn) (net.Conn, error) {
		limited, removeLimit := limitReads(conn, maxUnverifiedSize)
		secured, err := reality.UClient(limited, config, ctx, xnet.Destination{})
		if err == nil {
			removeLimit()
			transport.ReleaseKeyShares(secured.(*reality.UConn).UConn)
			return secured, nil
		}
		// A server that rejects the key or the short ID lets its cover site answer.
		if transport.GetFailureCode(transport.StepTLS.ClassifyError(err)) == contract.FailureTLSFailed {
			return nil, &contract.Failure{Code: contract.FailureRealityRejected, Stage: contract.StageTLS}
		}
		return nil, err
	}, nil
}

func buildRealityConfig(server contract.Server) (_ *reality.Config, err error) {
	// Build panics on a spiderX that is not a URL path.
	defer outbound.RecoverPanic(&err)
	settings := conf.REALITYConfig{
		Fingerprint:   server.ClientHelloFingerprint,
		ServerName:    transport.GetServerName(server),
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
