// Package hostname finds the name behind a flow, from DNS answers and from the
// first bytes that an app sends. Names stay in memory and are never logged.
package hostname

import (
	"net/netip"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"github.com/jonboulle/clockwork"
	wire "github.com/miekg/dns"
)

const (
	maxAddressCount    = 4096
	maxNamesPerAddress = 32
	// retentionAfterTTL covers the apps that cache an address beyond its TTL.
	retentionAfterTTL = time.Hour
)

// Table maps addresses to the names whose lookups returned them. It is safe for
// concurrent use.
type Table struct {
	clock clockwork.Clock

	mutex sync.Mutex
	// Each slice of entries starts with the oldest.
	entries *simplelru.LRU[netip.Addr, []entry]
}

type entry struct {
	name       string
	expiryTime time.Time
}

// NewTable returns an empty Table.
func NewTable(clock clockwork.Clock) *Table {
	// NewLRU fails only for a size below 1.
	entries, _ := simplelru.NewLRU[netip.Addr, []entry](maxAddressCount, nil)
	return &Table{clock: clock, entries: entries}
}

// Normalize returns name in lower case and without a trailing dot. A name with an
// escaped character gives the empty string, since `a\.example` is not under example.
func Normalize(name string) string {
	if strings.Contains(name, `\`) {
		return ""
	}
	return strings.ToLower(strings.TrimSuffix(name, "."))
}

// AddResponse attributes the addresses in response to the name of its question,
// also those that are reached through CNAME records.
func (table *Table) AddResponse(response *wire.Msg) {
	if len(response.Question) != 1 {
		return
	}
	name := Normalize(response.Question[0].Name)
	canonicalName := followAliases(name, response.Answer)
	for _, record := range response.Answer {
		if Normalize(record.Header().Name) != canonicalName {
			continue
		}
		lifetime := time.Duration(record.Header().Ttl)*time.Second + retentionAfterTTL
		for _, address := range GetRecordAddresses(record) {
			// Round(0) selects the wall clock, since the monotonic one stops in suspend.
			table.addEntry(address, entry{name, table.clock.Now().Round(0).Add(lifetime)})
		}
	}
}

// GetNames returns the names that recently resolved to address.
func (table *Table) GetNames(address netip.Addr) []string {
	table.mutex.Lock()
	defer table.mutex.Unlock()
	entries, _ := table.entries.Get(address)
	var names []string
	for _, current := range entries {
		if table.clock.Now().Before(current.expiryTime) {
			names = append(names, current.name)
		}
	}
	return names
}

func (table *Table) addEntry(address netip.Addr, added entry) {
	table.mutex.Lock()
	defer table.mutex.Unlock()
	entries, _ := table.entries.Get(address)
	entries = slices.DeleteFunc(entries, func(current entry) bool { return current.name == added.name })
	if len(entries) == maxNamesPerAddress {
		entries = slices.Delete(entries, 0, 1)
	}
	table.entries.Add(address, append(entries, added))
}
