package contract

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOwnDoHIsBootstrappedByTheDefaultResolvers(t *testing.T) {
	defaults := []Resolver{{ID: "a", Addresses: []string{"192.0.2.1"}}, {ID: "b", Addresses: []string{"192.0.2.2"}}}
	for name, settings := range map[string][]Resolver{
		"default setting": defaults,
		"custom setting":  {{ID: CustomResolverID, Addresses: []string{"192.168.1.2"}, BootstrapResolvers: defaults}},
	} {
		resolvers := Server{TunnelDNS: "https://dns.example.com/dns-query"}.GetResolvers(settings)

		assert.Equal(t, defaults, resolvers[0].BootstrapResolvers, name)
	}
}
