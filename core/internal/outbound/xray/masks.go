package xray

import (
	"cmp"
	"encoding/json"
	"net"
	"slices"
	"strconv"

	"github.com/xtls/xray-core/infra/conf"
	"github.com/xtls/xray-core/transport/internet"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/transport"
)

// geckoPacketSize is the default of Hysteria2's gecko obfuscation.
const geckoPacketSize = "512-1200"

const minObfsPasswordLength = 4

// masks applies a server's finalMask object and its Hysteria2 obfuscation.
type masks struct {
	config *internet.MemoryStreamConfig
}

func newMasks(server contract.Server) (*masks, error) {
	var settings conf.FinalMask
	if err := json.Unmarshal([]byte(cmp.Or(server.FinalMask, "{}")), &settings); err != nil {
		return nil, transport.NewInvalidFieldError("finalMask")
	}
	settings.QuicParams = cmp.Or(settings.QuicParams, &conf.QuicParamsConfig{})
	settings.QuicParams.Debug = false
	if server.Protocol == "hysteria2" {
		if err := addHysteriaSettings(&settings, server); err != nil {
			return nil, err
		}
	}
	streamConfig, err := (&conf.StreamConfig{FinalMask: &settings}).Build()
	if err != nil {
		return nil, transport.NewInvalidFieldError("finalMask")
	}
	config, err := internet.ToMemoryStreamConfig(streamConfig)
	return &masks{config}, err
}

func addHysteriaSettings(settings *conf.FinalMask, server contract.Server) error {
	if server.PortRanges != "" {
		if err := settings.QuicParams.UdpHop.PortList.UnmarshalJSON([]byte(strconv.Quote(server.PortRanges))); err != nil {
			return transport.NewInvalidFieldError("portRanges")
		}
	}
	// Some panels state the obfuscation both in obfs and in finalMask.
	hasSalamander := slices.ContainsFunc(settings.Udp, func(mask conf.Mask) bool { return mask.Type == "salamander" })
	if server.Obfs == "" || hasSalamander {
		return nil
	}
	if len(server.ObfsPassword) < minObfsPasswordLength {
		return transport.NewInvalidFieldError("obfsPassword")
	}
	options := map[string]string{"password": server.ObfsPassword}
	if server.Obfs == "gecko" {
		options["packetSize"] = geckoPacketSize
	}
	encodedOptions, err := json.Marshal(options)
	settings.Udp = append(settings.Udp, conf.Mask{Type: "salamander", Settings: new(json.RawMessage(encodedOptions))})
	return err
}

func (masks *masks) wrapConnection(connection *connection) error {
	if masks.config.TcpmaskManager == nil {
		return nil
	}
	masked, err := masks.config.TcpmaskManager.WrapConnClient(connection.conn)
	if err != nil {
		return transport.NewInvalidFieldError("finalMask")
	}
	// A mask chooses the size and the timing of each write.
	connection.conn, connection.batchWrites = masked, nil
	return nil
}

// wrapPacketConn closes socket when it fails.
func (masks *masks) wrapPacketConn(socket net.PacketConn) (net.PacketConn, error) {
	if masks.config.UdpmaskManager == nil {
		return socket, nil
	}
	masked, err := masks.config.UdpmaskManager.WrapPacketConnClient(socket)
	if err != nil {
		socket.Close()
		return nil, transport.NewInvalidFieldError("finalMask")
	}
	return masked, nil
}
