package routing

import (
	"net/netip"
	"slices"

	"homeport/core/internal/routing/countries"
)

// addressIndex finds the range and country rules that match an address.
type addressIndex struct {
	offsetsByPrefix map[netip.Prefix]uint32
	// prefixLengths holds the distinct lengths of the keys of offsetsByPrefix.
	prefixLengths []int
	countries     []countryRule
}

type countryRule struct {
	ranges countries.Ranges
	offset uint32
}

func (index *addressIndex) addCountry(ranges countries.Ranges, offset uint32) {
	index.countries = append(index.countries, countryRule{ranges, offset})
}

// addPrefix keeps the first of several rules for the same range.
func (index *addressIndex) addPrefix(prefix netip.Prefix, offset uint32) {
	if index.offsetsByPrefix == nil {
		index.offsetsByPrefix = map[netip.Prefix]uint32{}
	}
	if _, isDuplicate := index.offsetsByPrefix[prefix.Masked()]; !isDuplicate {
		index.offsetsByPrefix[prefix.Masked()] = offset
	}
	if !slices.Contains(index.prefixLengths, prefix.Bits()) {
		index.prefixLengths = append(index.prefixLengths, prefix.Bits())
	}
}

func (index *addressIndex) findMatches(address netip.Addr, best *bestRule) {
	for _, length := range index.prefixLengths {
		// A length beyond the address family gives the zero Prefix, which is not a key.
		prefix := netip.PrefixFrom(address, length).Masked()
		if offset, isFound := index.offsetsByPrefix[prefix]; isFound {
			best.addMatch(offset, getPrefixSpecificity(prefix))
		}
	}
	for _, rule := range index.countries {
		if rule.ranges.Contains(address) {
			best.addMatch(rule.offset, countrySpecificity)
		}
	}
}

func getPrefixSpecificity(prefix netip.Prefix) int {
	if prefix.IsSingleIP() {
		return singleAddressSpecificity
	}
	return prefix.Bits()
}
