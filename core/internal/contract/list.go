package contract

import (
	"net/netip"
	"strconv"
	"strings"
	"unicode"
)

// SplitList splits a list field of a Server at commas and whitespace.
func SplitList(text string) []string {
	return strings.FieldsFunc(text, func(character rune) bool {
		return character == ',' || unicode.IsSpace(character)
	})
}

// ParsePrefixes reads a list of CIDR prefixes and single addresses. It keeps the host bits.
func ParsePrefixes(text string) ([]netip.Prefix, error) {
	var prefixes []netip.Prefix
	for _, item := range SplitList(text) {
		if address, err := netip.ParseAddr(item); err == nil {
			item += "/" + strconv.Itoa(address.BitLen())
		}
		prefix, err := netip.ParsePrefix(item)
		if err != nil {
			return nil, err
		}
		prefixes = append(prefixes, prefix)
	}
	return prefixes, nil
}
