// Package tls performs TLS handshakes that imitate a browser's.
package tls

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"slices"
	"strings"
	"sync/atomic"

	utls "github.com/refraction-networking/utls"
	xtls "github.com/xtls/xray-core/transport/internet/tls"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

// Client performs the TLS handshakes with one server. Its configurations set
// InsecureSkipVerify only to replace the standard check with trust.Verifier.
type Client struct {
	serverName string
	helloID    utls.ClientHelloID
	protocols  []string
	// cipherSuites is nil unless the ClientHello is that of Go.
	cipherSuites []uint16
	verifier     *trust.Verifier
	ech          *echSource

	sessions             utls.ClientSessionCache
	isResumptionDisabled atomic.Bool
}

// NewLayer returns the TLS layer of server, which offers protocols by ALPN.
func NewLayer(server contract.Server, network *underlay.Network, protocols []string) (serverconn.Layer, error) {
	helloID := &utls.HelloGolang
	if name := strings.ToLower(server.ClientHelloFingerprint); name != "unsafe" {
		helloID = xtls.GetFingerprint(name)
	}
	if helloID == nil {
		return nil, serverconn.NewInvalidFieldError("clientHelloFingerprint")
	}
	client, err := NewClient(server, network, *helloID, protocols)
	return func(ctx context.Context, conn net.Conn) (net.Conn, error) {
		secured, err := client.Handshake(ctx, conn)
		// Vision recognises a TLS connection by this type.
		return &xtls.UConn{UConn: secured}, err
	}, err
}

// NewClient returns a client that imitates helloID and offers protocols by ALPN.
func NewClient(server contract.Server, network *underlay.Network, helloID utls.ClientHelloID, protocols []string) (*Client, error) {
	verifier, err := trust.NewVerifier(server)
	if err != nil {
		return nil, err
	}
	ech, err := newECHSource(server, network)
	if err != nil {
		return nil, err
	}
	if server.ECHConfigList != "" && !hasECHExtension(helloID) {
		helloID = utls.HelloChrome_Auto
	}
	return &Client{
		serverName:   trust.GetServerName(server),
		helloID:      helloID,
		protocols:    protocols,
		cipherSuites: parseCipherSuites(server.CipherSuites, helloID),
		verifier:     verifier,
		ech:          ech,
		sessions:     utls.NewLRUClientSessionCache(1),
	}, nil
}

// parseCipherSuites ignores unknown names, as Xray does. An imitated browser keeps its own suites.
func parseCipherSuites(text string, helloID utls.ClientHelloID) (ids []uint16) {
	if helloID != utls.HelloGolang {
		return nil
	}
	names := strings.Fields(strings.ReplaceAll(text, ":", " "))
	for _, suite := range append(tls.CipherSuites(), tls.InsecureCipherSuites()...) {
		if slices.Contains(names, suite.Name) {
			ids = append(ids, suite.ID)
		}
	}
	return ids
}

// Handshake secures conn. It resumes an earlier session when it can.
func (client *Client) Handshake(ctx context.Context, conn net.Conn) (*utls.UConn, error) {
	echConfigList, err := client.ech.getConfigList(ctx)
	if err != nil {
		return nil, err
	}
	config := &utls.Config{
		ServerName:                         client.serverName,
		NextProtos:                         client.protocols,
		CipherSuites:                       client.cipherSuites,
		InsecureSkipVerify:                 true,
		VerifyPeerCertificate:              client.verifier.VerifyPeerCertificate,
		EncryptedClientHelloConfigList:     echConfigList,
		OmitEmptyPsk:                       true,
		PreferSkipResumptionOnNilExtension: true,
		// When ECH is rejected, uTLS checks the chain and adaptToFailure the name.
		InsecureServerNameToVerify: "*",
	}
	isResuming := false
	if echConfigList == nil && !client.isResumptionDisabled.Load() {
		config.ClientSessionCache = client.sessions
		_, isResuming = client.sessions.Get(client.serverName)
	}
	secured, err := newUTLSConn(conn, config, client.helloID)
	if err != nil {
		return nil, err
	}
	if err := secured.HandshakeContext(ctx); err != nil {
		return nil, client.adaptToFailure(err, secured.ConnectionState(), isResuming)
	}
	ReleaseHandshakeState(secured)
	return secured, nil
}

// ReleaseHandshakeState frees the hellos and ephemeral keys of a completed TLS 1.3
// handshake. uTLS would keep them for as long as the connection is open.
func ReleaseHandshakeState(conn *utls.UConn) {
	// TLS 1.2 can renegotiate, for which uTLS reuses the handshake state.
	if conn.ConnectionState().Version == utls.VersionTLS13 {
		conn.HandshakeState, conn.Extensions = utls.PubClientHandshakeState{}, nil
	}
}

// GetQUICConfig returns the same policy for crypto/tls, which QUIC requires.
func (client *Client) GetQUICConfig(ctx context.Context) (*tls.Config, error) {
	echConfigList, err := client.ech.getConfigList(ctx)
	if err != nil {
		return nil, serverconn.StepTLS.ClassifyError(err)
	}
	return &tls.Config{
		ServerName:                     client.serverName,
		NextProtos:                     client.protocols,
		InsecureSkipVerify:             true,
		VerifyPeerCertificate:          client.verifier.VerifyPeerCertificate,
		EncryptedClientHelloConfigList: echConfigList,
	}, nil
}

func (client *Client) adaptToFailure(err error, state utls.ConnectionState, wasResuming bool) error {
	if rejection, isRejected := errors.AsType[*utls.ECHRejectionError](err); isRejected && len(rejection.RetryConfigList) > 0 {
		// Only the holder of the public name may replace the configuration.
		if len(state.VerifiedChains) == 0 || state.VerifiedChains[0][0].VerifyHostname(state.ServerName) != nil {
			return err
		}
		client.ech.setConfigList(rejection.RetryConfigList)
		return errors.Join(serverconn.ErrRetryHandshake, err)
	}
	// uTLS cannot resume with a server that sends a HelloRetryRequest.
	if wasResuming && serverconn.StepTLS.GetFailure(err).Code == contract.FailureTLSFailed {
		client.isResumptionDisabled.Store(true)
		return errors.Join(serverconn.ErrRetryHandshake, err)
	}
	return err
}

// newUTLSConn applies the ClientHello of helloID with the protocols of config
// and with the pre_shared_key extension that browsers add when they resume.
func newUTLSConn(conn net.Conn, config *utls.Config, helloID utls.ClientHelloID) (*utls.UConn, error) {
	if helloID == utls.HelloGolang {
		return utls.UClient(conn, config, helloID), nil
	}
	spec, err := utls.UTLSIdToSpec(helloID)
	if err != nil {
		return nil, err
	}
	if index := findExtension[*utls.ALPNExtension](spec); index >= 0 {
		spec.Extensions[index] = &utls.ALPNExtension{AlpnProtocols: config.NextProtos}
	}
	// Chrome sends ALPS only beside h2.
	if !slices.Contains(config.NextProtos, "h2") {
		spec.Extensions = slices.DeleteFunc(spec.Extensions, isALPSExtension)
	}
	removeUnpairedHybridGroup(spec)
	canResume := config.ClientSessionCache != nil && findExtension[*utls.PSKKeyExchangeModesExtension](spec) >= 0
	if canResume && findExtension[utls.PreSharedKeyExtension](spec) < 0 {
		spec.Extensions = append(spec.Extensions, &utls.UtlsPreSharedKeyExtension{})
	}
	secured := utls.UClient(conn, config, utls.HelloCustom)
	return secured, secured.ApplyPreset(&spec)
}

// removeUnpairedHybridGroup repairs a randomized ClientHello that names
// X25519MLKEM768 in only one of its two extensions, which fails the handshake.
func removeUnpairedHybridGroup(spec utls.ClientHelloSpec) {
	groupsIndex, sharesIndex := findExtension[*utls.SupportedCurvesExtension](spec), findExtension[*utls.KeyShareExtension](spec)
	if groupsIndex < 0 || sharesIndex < 0 {
		return
	}
	groups, shares := spec.Extensions[groupsIndex].(*utls.SupportedCurvesExtension), spec.Extensions[sharesIndex].(*utls.KeyShareExtension)
	isHybridGroup := func(group utls.CurveID) bool { return group == utls.X25519MLKEM768 }
	isHybridShare := func(share utls.KeyShare) bool { return isHybridGroup(share.Group) }
	if slices.ContainsFunc(groups.Curves, isHybridGroup) != slices.ContainsFunc(shares.KeyShares, isHybridShare) {
		groups.Curves = slices.DeleteFunc(groups.Curves, isHybridGroup)
		shares.KeyShares = slices.DeleteFunc(shares.KeyShares, isHybridShare)
	}
}

func isALPSExtension(extension utls.TLSExtension) bool {
	switch extension.(type) {
	case *utls.ApplicationSettingsExtension, *utls.ApplicationSettingsExtensionNew:
		return true
	default:
		return false
	}
}

func hasECHExtension(helloID utls.ClientHelloID) bool {
	spec, err := utls.UTLSIdToSpec(helloID)
	return err == nil && findExtension[utls.EncryptedClientHelloExtension](spec) >= 0
}

func findExtension[Extension utls.TLSExtension](spec utls.ClientHelloSpec) int {
	return slices.IndexFunc(spec.Extensions, func(extension utls.TLSExtension) bool {
		_, isMatch := extension.(Extension)
		return isMatch
	})
}
