package transport

import (
	"context"
	"crypto/tls"
	"errors"
	"net"
	"slices"
	"sync/atomic"

	utls "github.com/refraction-networking/utls"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

// ErrRetryHandshake means that the client adapted to the server after a failed
// handshake, and that a new connection is expected to succeed.
var ErrRetryHandshake = errors.New("TLS handshake must be repeated on a new connection")

// TLSClient performs the TLS handshakes with one server. Its configurations set
// InsecureSkipVerify only to replace the standard check with certificateVerifier.
type TLSClient struct {
	serverName string
	helloID    utls.ClientHelloID
	protocols  []string
	verifier   *certificateVerifier
	ech        *echSource

	sessions             utls.ClientSessionCache
	isResumptionDisabled atomic.Bool
}

// NewTLSClient returns a client that imitates helloID and offers protocols by ALPN.
func NewTLSClient(server contract.Server, network *underlay.Network, helloID utls.ClientHelloID, protocols []string) (*TLSClient, error) {
	verifier, err := newCertificateVerifier(server)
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
	return &TLSClient{
		serverName: GetServerName(server),
		helloID:    helloID,
		protocols:  protocols,
		verifier:   verifier,
		ech:        ech,
		sessions:   utls.NewLRUClientSessionCache(1),
	}, nil
}

// Handshake secures conn. It resumes an earlier session when it can.
func (client *TLSClient) Handshake(ctx context.Context, conn net.Conn) (*utls.UConn, error) {
	echConfigList, err := client.ech.getConfigList(ctx)
	if err != nil {
		return nil, err
	}
	config := &utls.Config{
		ServerName:                         client.serverName,
		NextProtos:                         client.protocols,
		InsecureSkipVerify:                 true,
		VerifyPeerCertificate:              client.verifier.verifyPeerCertificate,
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
	ReleaseKeyShares(secured)
	return secured, nil
}

// ReleaseKeyShares frees the ephemeral private keys of a completed TLS 1.3 handshake.
// uTLS would keep their 8 KB for as long as the connection is open.
func ReleaseKeyShares(conn *utls.UConn) {
	// TLS 1.2 can renegotiate, for which uTLS reuses the handshake state.
	if conn.ConnectionState().Version == utls.VersionTLS13 {
		conn.HandshakeState.State13.KeyShareKeys = nil
	}
}

// GetQUICConfig returns the same policy for crypto/tls, which QUIC requires.
func (client *TLSClient) GetQUICConfig(ctx context.Context) (*tls.Config, error) {
	echConfigList, err := client.ech.getConfigList(ctx)
	if err != nil {
		return nil, StepTLS.ClassifyError(err)
	}
	return &tls.Config{
		ServerName:                     client.serverName,
		NextProtos:                     client.protocols,
		InsecureSkipVerify:             true,
		VerifyPeerCertificate:          client.verifier.verifyPeerCertificate,
		EncryptedClientHelloConfigList: echConfigList,
	}, nil
}

func (client *TLSClient) adaptToFailure(err error, state utls.ConnectionState, wasResuming bool) error {
	if rejection, isRejected := errors.AsType[*utls.ECHRejectionError](err); isRejected && len(rejection.RetryConfigList) > 0 {
		// Only the holder of the public name may replace the configuration.
		if len(state.VerifiedChains) == 0 || state.VerifiedChains[0][0].VerifyHostname(state.ServerName) != nil {
			return err
		}
		client.ech.setConfigList(rejection.RetryConfigList)
		return errors.Join(ErrRetryHandshake, err)
	}
	// uTLS cannot resume with a server that sends a HelloRetryRequest.
	if wasResuming && StepTLS.getFailure(err).Code == contract.FailureTLSFailed {
		client.isResumptionDisabled.Store(true)
		return errors.Join(ErrRetryHandshake, err)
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
