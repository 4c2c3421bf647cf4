package strategy

import (
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"net/netip"
	"slices"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/panics"
)

const (
	winnersBlobName = "strategy-winners"
	maxWinnerCount  = 2000
	// winnerLifetime lets a server return to its own settings when a filter is lifted.
	winnerLifetime = 7 * 24 * time.Hour
)

// winner is the way in which a server or a group was last reached on one network.
type winner struct {
	addressChoice
	handshakeChoice
	// TimeMs is the epoch time at which this way was first used.
	TimeMs int64 `json:"timeMs"`
}

type addressChoice struct {
	Address netip.Addr `json:"address,omitzero"`
	// AddressSource and AddressCause are empty when the system resolver's first address worked.
	AddressSource contract.AddressSource `json:"addressSource,omitempty"`
	AddressCause  contract.Interference  `json:"addressCause,omitempty"`
}

func (choice addressChoice) skipsSystemResolver() bool {
	return choice.AddressSource != "" && choice.AddressSource != contract.AddressSourceSystem
}

type handshakeChoice struct {
	Strategies     combination           `json:"strategies,omitempty"`
	HandshakeCause contract.Interference `json:"handshakeCause,omitempty"`
}

func (entry winner) isExpired() bool {
	return time.Since(time.UnixMilli(entry.TimeMs)) > winnerLifetime
}

// winnerStore is a cache, so a blob that cannot be read counts as empty.
type winnerStore struct {
	blobs    contract.BlobStore
	loadOnce sync.Once
	// saveMutex orders the writes of the blob.
	saveMutex sync.Mutex

	mutex   sync.Mutex
	winners map[string]winner
	isDirty bool
}

// getServerKey omits the ID and the fingerprint, which a refresh can change.
func getServerKey(network contract.Network, server contract.Server) string {
	return fmt.Sprintln(getNetworkKey(network), getDialedHost(server), server.Port, usesQUIC(server), trust.GetServerName(server))
}

func getGroupKey(network contract.Network, server contract.Server) string {
	return fmt.Sprintln(getNetworkKey(network), server.SubscriptionID, usesQUIC(server))
}

func (store *winnerStore) loadWinners() {
	store.loadOnce.Do(func() {
		data, err := store.blobs.ReadBlob(winnersBlobName)
		if err != nil || json.Unmarshal(data, &store.winners) != nil || store.winners == nil {
			store.winners = map[string]winner{}
		}
	})
}

// getWinner returns only the address of an entry that is no longer current.
func (store *winnerStore) getWinner(key string) (entry winner, isCurrent bool) {
	store.loadWinners()
	store.mutex.Lock()
	defer store.mutex.Unlock()
	if entry = store.winners[key]; entry.isExpired() {
		return winner{addressChoice: addressChoice{Address: entry.Address}}, false
	}
	return entry, true
}

// putWinner saves a changed entry in the background.
func (store *winnerStore) putWinner(key string, entry winner) {
	previous, isCurrent := store.getWinner(key)
	entry.TimeMs = previous.TimeMs
	if !isCurrent || entry.AddressSource != previous.AddressSource || !slices.Equal(entry.Strategies, previous.Strategies) {
		entry.TimeMs = time.Now().UnixMilli()
	} else if entry.Address == previous.Address {
		return
	}
	store.mutex.Lock()
	defer store.mutex.Unlock()
	store.winners[key] = entry
	if len(store.winners) > maxWinnerCount {
		compareAge := func(first, second string) int {
			return cmp.Compare(store.winners[first].TimeMs, store.winners[second].TimeMs)
		}
		delete(store.winners, slices.MinFunc(slices.Collect(maps.Keys(store.winners)), compareAge))
	}
	if !store.isDirty {
		store.isDirty = true
		go panics.Run(store.saveWinners)
	}
}

func (store *winnerStore) saveWinners() {
	store.saveMutex.Lock()
	defer store.saveMutex.Unlock()
	store.mutex.Lock()
	snapshot := maps.Clone(store.winners)
	store.isDirty = false
	store.mutex.Unlock()
	// After a failed write, the next process searches again.
	_ = store.blobs.WriteBlob(winnersBlobName, []byte(contract.EncodeJSON(snapshot)))
}
