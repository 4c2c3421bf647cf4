// Package mask applies Xray's finalmask object and Hysteria2's obfuscation.
package mask

import (
	"cmp"
	"context"
	"encoding/json"
	"net"
	"slices"
	"strconv"
	"strings"

	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/transport/internet"

	"homeport/core/internal/outbound/serverconn"
)

// geckoPacketSize is the default of Hysteria2's gecko obfuscation.
const geckoPacketSize = "512-1200"

const minObfsPasswordLength = 4

// These masks only transform the traffic on a socket that the core has protected.
// Others open sockets of their own.
var (
	tcpMaskTypes = []string{"fragment", "header-custom", "sudoku"}
	udpMaskTypes = []string{"header-custom", "mkcp-legacy", "noise", "salamander", "sudoku"}
)

// Options are the contract.Server fields of the same names.
type Options struct {
	FinalMask, Obfs, ObfsPassword, PortRanges string
}

// Masks wraps the sockets to one options.
type Masks struct {
	config *internet.MemoryStreamConfig
}

// New refuses a mask that is not in the allow-list.
func New(options Options) (*Masks, error) {
	var settings conf.FinalMask
	if err := json.Unmarshal([]byte(cmp.Or(options.FinalMask, "{}")), &settings); err != nil {
		return nil, serverconn.NewInvalidFieldError("finalMask")
	}
	settings.QuicParams = cmp.Or(settings.QuicParams, &conf.QuicParamsConfig{})
	settings.QuicParams.Debug = false
	err := cmp.Or(checkTypes(settings.Tcp, tcpMaskTypes), checkTypes(settings.Udp, udpMaskTypes), addHysteriaSettings(&settings, options))
	if err != nil {
		return nil, err
	}
	streamConfig, err := (&conf.StreamConfig{FinalMask: &settings}).Build()
	if err != nil {
		return nil, serverconn.NewInvalidFieldError("finalMask")
	}
	config, err := internet.ToMemoryStreamConfig(streamConfig)
	return &Masks{config}, err
}

func checkTypes(masks []conf.Mask, allowedTypes []string) error {
	for _, mask := range masks {
		if !slices.Contains(allowedTypes, strings.ToLower(mask.Type)) {
			return serverconn.NewUnsupportedError(strings.TrimSpace("finalmask " + mask.Type))
		}
	}
	return nil
}

func addHysteriaSettings(settings *conf.FinalMask, options Options) error {
	if options.PortRanges != "" {
		if err := settings.QuicParams.UdpHop.PortList.UnmarshalJSON([]byte(strconv.Quote(options.PortRanges))); err != nil {
			return serverconn.NewInvalidFieldError("portRanges")
		}
	}
	// Some panels state the obfuscation both in obfs and in finalMask.
	hasSalamander := slices.ContainsFunc(settings.Udp, func(mask conf.Mask) bool { return mask.Type == "salamander" })
	if options.Obfs == "" || hasSalamander {
		return nil
	}
	if len(options.ObfsPassword) < minObfsPasswordLength {
		return serverconn.NewInvalidFieldError("obfsPassword")
	}
	salamander := map[string]string{"password": options.ObfsPassword}
	if options.Obfs == "gecko" {
		salamander["packetSize"] = geckoPacketSize
	}
	encoded, err := json.Marshal(salamander)
	settings.Udp = append(settings.Udp, conf.Mask{Type: "salamander", Settings: new(json.RawMessage(encoded))})
	return err
}

// GetQUICParameters returns the quicParams member, with the ports to hop between.
func (masks *Masks) GetQUICParameters() *internet.QuicParams {
	return masks.config.QuicParams
}

// GetTCPLayer returns nil if there is no TCP mask.
func (masks *Masks) GetTCPLayer() serverconn.Layer {
	if masks.config.TcpmaskManager == nil {
		return nil
	}
	return func(_ context.Context, conn net.Conn) (net.Conn, error) {
		masked, err := masks.config.TcpmaskManager.WrapConnClient(conn)
		if err != nil {
			return nil, serverconn.NewInvalidFieldError("finalMask")
		}
		return masked, nil
	}
}

// WrapPacketConn closes socket when it fails.
func (masks *Masks) WrapPacketConn(socket net.PacketConn) (net.PacketConn, error) {
	if masks.config.UdpmaskManager == nil {
		return socket, nil
	}
	masked, err := masks.config.UdpmaskManager.WrapPacketConnClient(socket)
	if err != nil {
		socket.Close()
		return nil, serverconn.NewInvalidFieldError("finalMask")
	}
	return masked, nil
}
