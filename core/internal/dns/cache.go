package dns

import (
	"encoding/binary"
	"slices"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	wire "github.com/miekg/dns"
)

const (
	maxCacheEntryCount = 2048
	maxCachedSize      = 4096
	maxCacheTTLSeconds = 3600
	// ttlToDataDistance is the size of a record's TTL and RDLENGTH fields.
	ttlToDataDistance = 6
)

// cache keeps responses in wire format, so that records are never re-encoded.
type cache struct {
	entries *lru.Cache[string, cacheEntry]
}

type cacheEntry struct {
	response   []byte
	ttlOffsets []int
	ttlSeconds uint32
	storedAt   time.Time
	kind       answerKind
}

func newCache() cache {
	// New fails only for a size below 1.
	entries, _ := lru.New[string, cacheEntry](maxCacheEntryCount)
	return cache{entries}
}

// getResponse returns a copy whose TTLs are reduced by its age, or nil.
func (cache cache) getResponse(key string, now time.Time) []byte {
	entry, isFound := cache.entries.Get(key)
	ageSeconds := now.Sub(entry.storedAt).Seconds()
	if !isFound || ageSeconds < 0 || ageSeconds >= float64(entry.ttlSeconds) {
		return nil
	}
	return entry.copyResponse(func(ttl uint32) uint32 { return ttl - uint32(ageSeconds) })
}

func (entry cacheEntry) copyResponse(mapTTL func(ttl uint32) uint32) []byte {
	response := slices.Clone(entry.response)
	for _, offset := range entry.ttlOffsets {
		binary.BigEndian.PutUint32(response[offset:], mapTTL(binary.BigEndian.Uint32(response[offset:])))
	}
	return response
}

// storeResponse keeps an answer for its lowest TTL, and a negative answer for
// the time that its SOA record allows (RFC 2308). Anything else removes the previous entry.
func (cache cache) storeResponse(key string, response []byte, now time.Time) {
	if entry, isCacheable := newCacheEntry(response, now); isCacheable {
		cache.entries.Add(key, entry)
	} else {
		cache.entries.Remove(key)
	}
}

func newCacheEntry(response []byte, now time.Time) (entry cacheEntry, isCacheable bool) {
	var message wire.Msg
	if len(response) > maxCachedSize || message.Unpack(response) != nil {
		return entry, false
	}
	// Round(0) selects the wall clock, since the monotonic one stops in suspend.
	entry = cacheEntry{response: slices.Clone(response), ttlSeconds: getTTLLimit(&message), storedAt: now.Round(0), kind: classifyAnswer(&message)}
	_, offset, err := parseQuestion(response)
	for err == nil && offset < len(response) {
		var record wire.RR
		if record, offset, err = wire.UnpackRR(response, offset); err == nil && record.Header().Rrtype != wire.TypeOPT {
			entry.ttlOffsets = append(entry.ttlOffsets, offset-int(record.Header().Rdlength)-ttlToDataDistance)
			entry.ttlSeconds = min(entry.ttlSeconds, record.Header().Ttl)
		}
	}
	return entry, err == nil && entry.ttlSeconds > 0
}

func getTTLLimit(message *wire.Msg) uint32 {
	if message.Truncated || (message.Rcode != wire.RcodeSuccess && message.Rcode != wire.RcodeNameError) {
		return 0
	}
	for _, record := range message.Ns {
		if soa, isSOA := record.(*wire.SOA); isSOA {
			return min(soa.Minttl, maxCacheTTLSeconds)
		}
	}
	if len(message.Answer) == 0 {
		return 0
	}
	return maxCacheTTLSeconds
}
