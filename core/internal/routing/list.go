package routing

import (
	"errors"
	"fmt"
	"net/netip"
	"slices"
	"strings"

	"homeport/core/internal/contract"
)

// The prefixes of a target. Without one it is a CIDR range, or a domain with its subdomains.
const (
	exactPrefix   = "full:"
	keywordPrefix = "keyword:"
	countryPrefix = "geoip:"
)

// The specificity of a matching rule. A range has its prefix length, and a domain
// adds its length to domainSpecificity.
const (
	countrySpecificity       = -1
	domainSpecificity        = 1000
	exactDomainSpecificity   = 2000
	singleAddressSpecificity = 3000
)

var errInvalidRule = errors.New(`rule must be "direct", "server" or "block", a space and a target`)

// ruleText has one "route target" rule per line. A rule is identified by the offset
// of its line, so the indexes hold no copy of a name.
type ruleText string

func (text ruleText) getRule(offset uint32) (Route, string) {
	line, _, _ := strings.Cut(string(text[offset:]), "\n")
	route, target, _ := strings.Cut(line, " ")
	return Route(route), target
}

// ruleList is a compiled contract.RuleList.
type ruleList struct {
	source    Source
	id        string
	text      ruleText
	domains   domainIndex
	addresses addressIndex
	// domainRoutes holds the distinct routes of the rules in domains.
	domainRoutes []Route
}

// bestRule selects one of the matching rules of a list.
type bestRule struct {
	// isOrdered selects the first rule, as Clash does, and not the most specific.
	isOrdered bool
	isFound   bool
	rank      int
	offset    uint32
}

func (best *bestRule) addMatch(offset uint32, specificity int) {
	rank := specificity
	if best.isOrdered {
		rank = 0
	}
	if !best.isFound || rank > best.rank || (rank == best.rank && offset < best.offset) {
		best.isFound, best.rank, best.offset = true, rank, offset
	}
}

func compileList(input contract.RuleList, loadCountry CountryLoader) (*ruleList, error) {
	source := Source(slices.Index(sourceNames, input.Source))
	if source != SourceUser && source != SourceProvider && source != SourceCountry {
		return nil, fmt.Errorf("source must be user, provider or country, got %q", input.Source)
	}
	list := &ruleList{source: source, id: input.ID, text: ruleText(input.Rules)}
	offset, lineNumber := 0, 1
	for line := range strings.Lines(input.Rules) {
		if err := list.addRule(uint32(offset), loadCountry); err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		offset, lineNumber = offset+len(line), lineNumber+1
	}
	list.domains.sortEntries()
	return list, nil
}

func (list *ruleList) addRule(offset uint32, loadCountry CountryLoader) error {
	route, target := list.text.getRule(offset)
	if target == "" || (route != RouteDirect && route != RouteServer && route != RouteBlock) {
		return errInvalidRule
	}
	if countryCode, isCountry := strings.CutPrefix(target, countryPrefix); isCountry {
		ranges, err := loadCountry(countryCode)
		list.addresses.addCountry(ranges, offset)
		return err
	}
	if strings.Contains(target, "/") {
		prefix, err := netip.ParsePrefix(target)
		if err != nil {
			return errInvalidRule
		}
		list.addresses.addPrefix(prefix, offset)
		return nil
	}
	list.domains.addTarget(target, offset)
	if !slices.Contains(list.domainRoutes, route) {
		list.domainRoutes = append(list.domainRoutes, route)
	}
	return nil
}

func (list *ruleList) findBestRule(hostname string, address netip.Addr) bestRule {
	best := bestRule{isOrdered: list.source == SourceProvider}
	if hostname != "" {
		list.domains.findMatches(hostname, list.text, &best)
	}
	if address.IsValid() {
		list.addresses.findMatches(address, &best)
	}
	return best
}
