// Package countries holds the address ranges of each country. The data is
// "IP Geolocation by DB-IP" (https://db-ip.com, CC BY 4.0).
package countries

//go:generate go run ./generate

import (
	"embed"
	"fmt"
	"net/netip"
	"slices"

	"go4.org/netipx"
)

// ArchivePath is the generated file, relative to this package.
const ArchivePath = "data/ranges.zip"

//go:embed data
var dataFiles embed.FS

// Ranges is sorted by address, and its ranges do not overlap.
type Ranges []netipx.IPRange

// Contains reports whether a range includes address.
func (ranges Ranges) Contains(address netip.Addr) bool {
	index, _ := slices.BinarySearchFunc(ranges, address, func(candidate netipx.IPRange, target netip.Addr) int {
		return candidate.To().Compare(target)
	})
	return index < len(ranges) && ranges[index].Contains(address)
}

// LoadRanges returns the ranges of an upper-case ISO 3166-1 countryCode. A code
// that the data lacks has none.
func LoadRanges(countryCode string) (Ranges, error) {
	archive, err := dataFiles.ReadFile(ArchivePath)
	if err != nil {
		return nil, fmt.Errorf(`the core was built without "npm run build:countries": %w`, err)
	}
	return DecodeArchive(archive, countryCode)
}
