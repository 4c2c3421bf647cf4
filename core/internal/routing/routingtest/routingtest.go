// Package routingtest builds routing rules and DNS knowledge for tests.
package routingtest

import (
	"context"
	"net/netip"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"go4.org/netipx"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing"
	"homeport/core/internal/routing/countries"
)

// NewList returns a list of source with one rule per line.
func NewList(source routing.Source, lines ...string) contract.RuleList {
	return contract.RuleList{Source: source.String(), Rules: strings.Join(lines, "\n")}
}

// CompileLists compiles lists in which every country is 198.51.100.0/24.
func CompileLists(t testing.TB, lists ...contract.RuleList) routing.Rules {
	rules, err := routing.Compile(contract.RoutingRules{Lists: lists}, func(string) (countries.Ranges, error) {
		return countries.Ranges{netipx.MustParseIPRange("198.51.100.0-198.51.100.255")}, nil
	})
	require.NoError(t, err)
	return rules
}

// Names is a policy.NameSource that gives the same answers for every address.
type Names struct {
	// Resolved were looked up by apps, and Confirmed would be found by a lookup.
	Resolved, Confirmed []string
}

// GetNames returns Resolved.
func (names Names) GetNames(netip.Addr) []string {
	return names.Resolved
}

// HasAddress reports whether either list has name.
func (names Names) HasAddress(_ context.Context, name string, _ netip.Addr) bool {
	return slices.Contains(names.Resolved, name) || slices.Contains(names.Confirmed, name)
}
