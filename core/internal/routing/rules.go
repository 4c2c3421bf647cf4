// Package routing matches hostnames and addresses against the routing rules.
// docs/routing.md describes their syntax and precedence.
package routing

import (
	"cmp"
	"fmt"
	"net/netip"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing/countries"
)

// Route is where a rule sends its traffic.
type Route string

// The routes.
const (
	RouteDirect Route = "direct"
	RouteServer Route = "server"
	RouteBlock  Route = "block"
)

// Source is the origin of a decision. A smaller value takes precedence.
type Source int

// Only SourceUser, SourceProvider and SourceCountry have rule lists.
const (
	SourceUser Source = iota
	SourceHomeServer
	SourceLANBypass
	SourceProvider
	SourceCountry
	SourceDefault
)

var sourceNames = []string{"user", "homeServer", "lanBypass", "provider", "country", "default"}

// String returns the name of source in src/types/routing.ts.
func (source Source) String() string {
	return sourceNames[source]
}

// Decision is a route and the reason for it.
type Decision struct {
	Route  Route
	Source Source
	// ListID and Target identify the rule, and are empty when no rule matched.
	ListID string
	Target string
}

// DefaultDecision applies when no rule does.
var DefaultDecision = Decision{Route: RouteServer, Source: SourceDefault}

// CountryLoader has the contract of countries.LoadRanges.
type CountryLoader func(countryCode string) (countries.Ranges, error)

// Rules is immutable. The zero value has no rule.
type Rules struct {
	// lists is sorted by source.
	lists []*ruleList
}

// Compile indexes rules. Its errors quote no rule, since rules name visited sites.
func Compile(rules contract.RoutingRules, loadCountry CountryLoader) (Rules, error) {
	var compiled Rules
	for index, list := range rules.Lists {
		compiledList, err := compileList(list, loadCountry)
		if err != nil {
			return Rules{}, fmt.Errorf("lists[%d]: %w", index, err)
		}
		compiled.lists = append(compiled.lists, compiledList)
	}
	slices.SortStableFunc(compiled.lists, func(left, right *ruleList) int { return cmp.Compare(left.source, right.source) })
	return compiled, nil
}

// SelectProvider returns rules without the lists of other subscriptions.
func (rules Rules) SelectProvider(subscriptionID string) Rules {
	rules.lists = slices.DeleteFunc(slices.Clone(rules.lists), func(list *ruleList) bool {
		return list.source == SourceProvider && list.id != subscriptionID
	})
	return rules
}

// Match decides the route of a destination. hostname is in lower case without a
// trailing dot. Either argument may be the zero value, which matches no rule.
func (rules Rules) Match(hostname string, address netip.Addr) Decision {
	decision := DefaultDecision
	var best bestRule
	for _, list := range rules.lists {
		if list.source > decision.Source {
			break
		}
		if found := list.findBestRule(hostname, address); found.isFound && (!best.isFound || found.rank > best.rank) {
			route, target := list.text.getRule(found.offset)
			best, decision = found, Decision{Route: route, Source: list.source, ListID: list.id, Target: target}
		}
	}
	return decision
}

// CanHostnameOverride reports whether a domain rule can change the route of
// decision, which was made from an address alone.
func (rules Rules) CanHostnameOverride(decision Decision) bool {
	isOtherRoute := func(route Route) bool { return route != decision.Route }
	return slices.ContainsFunc(rules.lists, func(list *ruleList) bool {
		return list.source <= decision.Source && slices.ContainsFunc(list.domainRoutes, isOtherRoute)
	})
}
