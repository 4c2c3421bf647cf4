package wireguard

import (
	"cmp"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"math"
	"net/netip"

	"golang.zx2c4.com/wireguard/device"
	"gvisor.dev/gvisor/pkg/tcpip/header"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/serverconn"
)

const (
	// defaultMTU is that of WireGuard's Android app. It fits every mobile network.
	defaultMTU        = 1280
	minMTU            = 576
	maxMTU            = 9000
	defaultAllowedIPs = "0.0.0.0/0,::/0"
)

// Options are the contract.Server fields of the same names.
type Options struct {
	PrivateKey, PublicKey, PresharedKey  string
	LocalAddresses, AllowedIPs, Reserved string
	MTU, KeepaliveSeconds                int
}

// deviceConfig is the parsed form of Options without AllowedIPs.
type deviceConfig struct {
	privateKey, publicKey, presharedKey [device.NoisePublicKeySize]byte
	addresses                           []netip.Addr
	reserved                            [3]byte
	mtu, keepaliveSeconds               int
}

func parseDeviceConfig(options Options) (deviceConfig, error) {
	config := deviceConfig{mtu: cmp.Or(options.MTU, defaultMTU), keepaliveSeconds: options.KeepaliveSeconds}
	prefixes, _ := contract.ParsePrefixes(options.LocalAddresses)
	for _, prefix := range prefixes {
		// As on Linux, a smaller MTU turns IPv6 off.
		if prefix.Addr().Is4() || config.mtu >= header.IPv6MinimumMTU {
			config.addresses = append(config.addresses, prefix.Addr())
		}
	}
	return config, cmp.Or(
		checkField("privateKey", decodeKey(config.privateKey[:], options.PrivateKey)),
		checkField("publicKey", decodeKey(config.publicKey[:], options.PublicKey)),
		checkField("presharedKey", options.PresharedKey == "" || decodeKey(config.presharedKey[:], options.PresharedKey)),
		checkField("reserved", options.Reserved == "" || decodeReserved(config.reserved[:], options.Reserved)),
		checkField("mtu", config.mtu >= minMTU && config.mtu <= maxMTU),
		checkField("keepaliveSeconds", config.keepaliveSeconds >= 0 && config.keepaliveSeconds <= math.MaxUint16),
		checkField("localAddresses", len(config.addresses) > 0),
	)
}

func checkField(field string, isValid bool) error {
	if isValid {
		return nil
	}
	return serverconn.NewInvalidFieldError(field)
}

func decodeKey(key []byte, text string) (isValid bool) {
	decoded, err := base64.StdEncoding.DecodeString(text)
	copy(key, decoded)
	return err == nil && len(decoded) == len(key)
}

func decodeReserved(reserved []byte, text string) (isValid bool) {
	var decoded []byte
	err := json.Unmarshal([]byte("["+text+"]"), &decoded)
	copy(reserved, decoded)
	return err == nil && len(decoded) == len(reserved)
}

// formatUAPI routes every address to the peer, because each Proxy applies its own
// AllowedIPs. The endpoint is a placeholder: bind chooses the address.
func (config deviceConfig) formatUAPI() string {
	return fmt.Sprintf(`private_key=%x
public_key=%x
preshared_key=%x
persistent_keepalive_interval=%d
endpoint=0.0.0.0:0
allowed_ip=0.0.0.0/0
allowed_ip=::/0
`, config.privateKey, config.publicKey, config.presharedKey, config.keepaliveSeconds)
}
