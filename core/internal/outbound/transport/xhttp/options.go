package xhttp

import (
	"cmp"
	"encoding/json"
	"errors"
	"strings"

	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/transport/internet/splithttp"

	"homeport/core/internal/contract"
)

const (
	maxSessionIDLength = 256
	maxPaddingSize     = 64 << 10
)

var errOptionRange = errors.New("XHTTP option is out of range")

// extraOptions is the XHTTP `extra` object.
type extraOptions struct {
	conf.SplitHTTPConfig
	// DownloadSettings hides the embedded field, whose Build method reads files.
	DownloadSettings *downloadSettings `json:"downloadSettings"`
	// Earlier Xray releases used these names for sessionIDPlacement and sessionIDKey.
	SessionPlacement string `json:"sessionPlacement"`
	SessionKey       string `json:"sessionKey"`
}

// downloadSettings describes a second endpoint that carries the download.
type downloadSettings struct {
	Address  string             `json:"address"`
	Port     uint16             `json:"port"`
	Security string             `json:"security"`
	TLS      conf.TLSConfig     `json:"tlsSettings"`
	Reality  conf.REALITYConfig `json:"realitySettings"`
	XHTTP    json.RawMessage    `json:"xhttpSettings"`
}

func parseOptions(server contract.Server) (*splithttp.Config, *downloadSettings, error) {
	var options extraOptions
	if err := json.Unmarshal([]byte(cmp.Or(server.XHTTPOptions, "{}")), &options); err != nil {
		return nil, nil, err
	}
	settings := options.SplitHTTPConfig
	settings.Path, settings.Mode, settings.Extra = server.Path, server.Mode, nil
	settings.SessionIDPlacement = cmp.Or(settings.SessionIDPlacement, options.SessionPlacement)
	settings.SessionIDKey = cmp.Or(settings.SessionIDKey, options.SessionKey)
	if settings.SessionIDLength.From < 0 || settings.SessionIDLength.To > maxSessionIDLength || settings.XPaddingBytes.To > maxPaddingSize {
		return nil, nil, errOptionRange
	}
	message, err := settings.Build()
	if err != nil {
		return nil, nil, err
	}
	config := message.(*splithttp.Config)
	if config.GetNormalizedScMaxEachPostBytes().From <= 0 || (options.DownloadSettings != nil && config.Mode == "stream-one") {
		return nil, nil, errOptionRange
	}
	return config, options.DownloadSettings, nil
}

// toServer restates settings in the fields of a link.
func (settings *downloadSettings) toServer() (contract.Server, error) {
	xhttpText := cmp.Or(string(settings.XHTTP), "{}")
	var xhttp conf.SplitHTTPConfig
	if err := json.Unmarshal([]byte(xhttpText), &xhttp); err != nil {
		return contract.Server{}, err
	}
	if settings.Address == "" || settings.Port == 0 {
		return contract.Server{}, errOptionRange
	}
	server := contract.Server{
		Host:         strings.Trim(settings.Address, "[]"),
		Port:         int(settings.Port),
		Path:         xhttp.Path,
		HostHeader:   xhttp.Host,
		XHTTPOptions: cmp.Or(string(xhttp.Extra), xhttpText),
		Security:     settings.Security,
	}
	if reality := settings.Reality; settings.Security == "reality" {
		server.SNI, server.ClientHelloFingerprint = reality.ServerName, reality.Fingerprint
		server.PublicKey, server.ShortID = cmp.Or(reality.Password, reality.PublicKey), reality.ShortId
		server.SpiderX, server.MLDSA65VerifyKey = reality.SpiderX, reality.Mldsa65Verify
		return server, nil
	}
	tls := settings.TLS
	server.SNI, server.ClientHelloFingerprint = tls.ServerName, tls.Fingerprint
	server.ALPN, server.ECHConfigList = strings.Join(*cmp.Or(tls.ALPN, &conf.StringList{}), ","), tls.ECHConfigList
	server.PinnedCertificateSHA256, server.CertificateVerifyName = tls.PinnedPeerCertSha256, tls.VerifyPeerCertByName
	return server, nil
}
