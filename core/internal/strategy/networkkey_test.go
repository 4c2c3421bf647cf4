package strategy

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
)

func TestNetworkKey(t *testing.T) {
	home := contract.Network{Gateways: []string{"192.168.1.1"}, DNSServers: []string{"192.0.2.1", "192.0.2.2"}}
	mobile := contract.Network{OperatorCode: "00101", Gateways: []string{"10.1.2.3"}}
	ipv6Only := contract.Network{Gateways: []string{"fe80::1%12"}}
	for name, test := range map[string]struct {
		first, second contract.Network
		isEqual       bool
	}{
		"IPv6 arrives after IPv4": {home, contract.Network{
			Gateways:   []string{"fe80::1", "192.168.1.1"},
			DNSServers: []string{"2001:db8::1", "192.0.2.1", "192.0.2.2"},
		}, true},
		"DNS servers in another order":        {home, contract.Network{Gateways: home.Gateways, DNSServers: []string{"192.0.2.2", "192.0.2.1"}}, true},
		"another gateway":                     {home, contract.Network{Gateways: []string{"10.0.0.1"}, DNSServers: home.DNSServers}, false},
		"other DNS servers":                   {home, contract.Network{Gateways: home.Gateways}, false},
		"same operator with another gateway":  {mobile, contract.Network{OperatorCode: "00101", Gateways: []string{"10.4.5.6"}}, true},
		"another operator":                    {mobile, contract.Network{OperatorCode: "00102", Gateways: mobile.Gateways}, false},
		"IPv6-only network with another zone": {ipv6Only, contract.Network{Gateways: []string{"fe80::1%13"}}, true},
		"another IPv6-only network":           {ipv6Only, contract.Network{Gateways: []string{"fe80::2%12"}}, false},
	} {
		assert.Equal(t, test.isEqual, getNetworkKey(test.first) == getNetworkKey(test.second), name)
	}
}
