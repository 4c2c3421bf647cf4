package routing

import (
	"hash/maphash"
	"slices"
	"strings"
)

const offsetBits = 32

var hashSeed = maphash.MakeSeed()

// domainIndex finds the domain rules that match a hostname.
type domainIndex struct {
	// Each of the sorted entries holds the hash of a domain above the offset of its
	// rule. A map from domain to offset takes four times the memory.
	entries  []uint64
	keywords []keywordRule
}

type keywordRule struct {
	keyword string
	offset  uint32
}

func hashDomain(domain string) uint64 {
	return maphash.String(hashSeed, domain) >> offsetBits
}

func (index *domainIndex) addTarget(target string, offset uint32) {
	if keyword, isKeyword := strings.CutPrefix(target, keywordPrefix); isKeyword {
		index.keywords = append(index.keywords, keywordRule{keyword, offset})
		return
	}
	hash := hashDomain(strings.TrimPrefix(target, exactPrefix))
	index.entries = append(index.entries, hash<<offsetBits|uint64(offset))
}

func (index *domainIndex) sortEntries() {
	slices.Sort(index.entries)
}

func (index *domainIndex) findMatches(hostname string, text ruleText, best *bestRule) {
	for domain := hostname; domain != ""; _, domain, _ = strings.Cut(domain, ".") {
		for _, entry := range index.getEntries(hashDomain(domain)) {
			offset := uint32(entry)
			_, target := text.getRule(offset)
			if target == domain {
				best.addMatch(offset, domainSpecificity+len(domain))
			} else if exactDomain, isExact := strings.CutPrefix(target, exactPrefix); isExact && exactDomain == hostname {
				best.addMatch(offset, exactDomainSpecificity)
			}
		}
	}
	for _, rule := range index.keywords {
		if strings.Contains(hostname, rule.keyword) {
			best.addMatch(rule.offset, domainSpecificity)
		}
	}
}

func (index *domainIndex) getEntries(hash uint64) []uint64 {
	start, _ := slices.BinarySearch(index.entries, hash<<offsetBits)
	end := start
	for end < len(index.entries) && index.entries[end]>>offsetBits == hash {
		end++
	}
	return index.entries[start:end]
}
