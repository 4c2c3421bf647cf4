package proxy

import (
	"cmp"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/outbound/protocol/anytls"
	"homeport/core/internal/outbound/protocol/hysteria2"
	"homeport/core/internal/outbound/protocol/shadowsocks"
	"homeport/core/internal/outbound/protocol/ssh"
	"homeport/core/internal/outbound/protocol/trojan"
	"homeport/core/internal/outbound/protocol/vless"
	"homeport/core/internal/outbound/protocol/vmess"
	"homeport/core/internal/outbound/protocol/wireguard"
	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/outbound/transport"
	"homeport/core/internal/outbound/transport/plugin"
	"homeport/core/internal/outbound/transport/quic"
	"homeport/core/internal/outbound/transport/udp"
	"homeport/core/internal/panics"
)

type constructor func(server contract.Server, connector *serverconn.Connector) (outbound.Proxy, error)

// constructors has one row per protocol: its transport, its constructor and its options.
var constructors = map[string]constructor{
	"vless": newConstructor(transport.NewDialer, vless.New, func(server contract.Server) vless.Options {
		return vless.Options{UUID: server.UUID, Encryption: server.Encryption, Flow: server.Flow}
	}),
	"vmess": newConstructor(transport.NewDialer, vmess.New, func(server contract.Server) vmess.Options {
		return vmess.Options{UUID: server.UUID, Encryption: server.Encryption}
	}),
	"trojan": newConstructor(transport.NewDialer, trojan.New, func(server contract.Server) trojan.Options {
		return trojan.Options{Password: server.Password}
	}),
	"shadowsocks": newConstructor(newShadowsocksDialers, shadowsocks.New, func(server contract.Server) shadowsocks.Options {
		return shadowsocks.Options{Method: server.Method, Password: server.Password, Prefix: server.Prefix}
	}),
	"hysteria2": newConstructor(quic.NewDialer, hysteria2.New, func(server contract.Server) hysteria2.Options {
		return hysteria2.Options{Password: server.Password}
	}),
	"anytls": newConstructor(transport.NewDialer, anytls.New, func(server contract.Server) anytls.Options {
		return anytls.Options{Password: server.Password, Security: server.Security}
	}),
	"wireguard": newConstructor(udp.NewDialer, wireguard.New, func(server contract.Server) wireguard.Options {
		return wireguard.Options{
			PrivateKey: server.PrivateKey, PublicKey: server.PublicKey, PresharedKey: server.PresharedKey, Reserved: server.Reserved,
			LocalAddresses: server.LocalAddresses, AllowedIPs: server.AllowedIPs, MTU: server.MTU, KeepaliveSeconds: server.KeepaliveSeconds,
		}
	}),
	"ssh": newConstructor(transport.NewDialer, ssh.New, func(server contract.Server) ssh.Options {
		return ssh.Options{
			User: server.User, Password: server.Password, PrivateKey: server.PrivateKey, PrivateKeyPassphrase: server.PrivateKeyPassphrase,
			HostKeys: server.HostKeys, ConfirmedHostKey: server.ConfirmedHostKey, ConnectionPool: server.ConnectionPool, UDPGWPort: server.UDPGWPort,
		}
	}),
}

func newConstructor[Dialer, Options any](
	newDialer func(contract.Server, *serverconn.Connector) (Dialer, error),
	newProxy func(*serverconn.Connector, Dialer, Options) (outbound.Proxy, error),
	getOptions func(contract.Server) Options,
) constructor {
	return func(server contract.Server, connector *serverconn.Connector) (_ outbound.Proxy, err error) {
		defer panics.Recover(&err)
		if server.UnsupportedFeature != "" {
			return nil, serverconn.NewUnsupportedError(server.UnsupportedFeature)
		}
		dialer, err := newDialer(server, connector)
		if err != nil {
			return nil, err
		}
		return newProxy(connector, dialer, getOptions(server))
	}
}

func newShadowsocksDialers(server contract.Server, connector *serverconn.Connector) (shadowsocks.Dialers, error) {
	stream, streamErr := transport.NewDialer(server, connector)
	datagram, datagramErr := udp.NewDialer(server, connector)
	isEncrypted := cmp.Or(plugin.ApplyV2RayOptions(server).Security, "none") != "none"
	return shadowsocks.Dialers{Stream: stream, IsStreamEncrypted: isEncrypted, Datagram: datagram}, cmp.Or(streamErr, datagramErr)
}
