package routing

import (
	"encoding/json"
	"runtime/debug"

	"homeport/core/internal/contract"
	"homeport/core/internal/routing/countries"
)

// Store holds the compiled form of the rules that the app stored. It is not safe
// for concurrent use.
type Store struct {
	Blobs contract.BlobStore

	revision  string
	rules     Rules
	hasFailed bool
}

// GetRules returns the rules of a profile's revision, and reads them when it
// differs from the previous one. An empty revision and a failed read give no rules.
func (store *Store) GetRules(revision string) Rules {
	if revision == store.revision && !store.hasFailed {
		return store.rules
	}
	var err error
	store.revision, store.rules = revision, Rules{}
	if revision != "" {
		store.rules, err = readRules(store.Blobs)
		// The blob and its decoding leave garbage of several times the size of the rules.
		go debug.FreeOSMemory()
	}
	store.hasFailed = err != nil
	return store.rules
}

// HasFailed reports whether the latest GetRules could not read the rules.
func (store *Store) HasFailed() bool {
	return store.hasFailed
}

func readRules(blobs contract.BlobStore) (Rules, error) {
	rulesJSON, err := blobs.ReadBlob(contract.RoutingRulesBlob)
	if err != nil {
		return Rules{}, err
	}
	var rules contract.RoutingRules
	if err := json.Unmarshal(rulesJSON, &rules); err != nil {
		return Rules{}, err
	}
	return Compile(rules, cacheCountries(countries.LoadRanges))
}

// cacheCountries makes the rules that name the same country share its ranges.
func cacheCountries(loadCountry CountryLoader) CountryLoader {
	loaded := map[string]countries.Ranges{}
	return func(countryCode string) (countries.Ranges, error) {
		if ranges, isLoaded := loaded[countryCode]; isLoaded {
			return ranges, nil
		}
		ranges, err := loadCountry(countryCode)
		loaded[countryCode] = ranges
		return ranges, err
	}
}
