package dns

import (
	"context"
	"slices"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/underlay"
)

const (
	// dohDialTimeout leaves time for port 53 within QueryTimeout.
	dohDialTimeout = 3 * time.Second
	// dohCheckInterval separates the background checks of DoH. Queries trigger them.
	dohCheckInterval = 15 * time.Second
	// udpSendCount is how often each address receives an unanswered query.
	udpSendCount = 3
)

// transports holds the ways to reach one resolver on the underlying network.
// Either may be absent.
type transports struct {
	encrypted ExchangeFunc
	// plain has one entry per address.
	plain     []ExchangeFunc
	isOrdered bool
}

func newTransports(lifetime context.Context, network *underlay.Network, resolver contract.Resolver) transports {
	dialer := network.NewDirect()
	context.AfterFunc(lifetime, func() { dialer.Close() })
	result := transports{isOrdered: isOrderedList(resolver)}
	for _, address := range parseAddresses(resolver) {
		exchangeOverTCP := newPersistentExchange(lifetime, newTCPDialFunc(dialer, address))
		result.plain = append(result.plain, newUDPExchange(network, address, exchangeOverTCP))
	}
	if resolver.DoHURL == "" {
		return result
	}
	dial, dialTimeout := newDoHDialFunc(dialer, resolver), QueryTimeout
	if len(result.plain) > 0 {
		dialTimeout = dohDialTimeout
	}
	result.encrypted = newPersistentExchange(lifetime, func(ctx context.Context) (connection, error) {
		ctx, cancel := context.WithTimeout(ctx, dialTimeout)
		defer cancel()
		return dial(ctx)
	})
	return result
}

func (transports transports) newPlainExchange() ExchangeFunc {
	if !transports.isOrdered {
		return newFailoverExchange(slices.Repeat(transports.plain, udpSendCount))
	}
	var servers []ExchangeFunc
	for _, exchange := range transports.plain {
		servers = append(servers, newFailoverExchange(slices.Repeat([]ExchangeFunc{exchange}, udpSendCount)))
	}
	return newOrderedExchange(servers)
}

// provider is one resolver of Control. It uses DoH, and the resolver's own
// port 53 while DoH fails. A resolver without addresses never downgrades.
type provider struct {
	id             string
	lifetime       context.Context
	encrypted      ExchangeFunc
	plain          ExchangeFunc
	onStatusChange func()

	mutex         sync.Mutex
	isEncrypted   bool
	lastCheckTime time.Time
}

func newProvider(lifetime context.Context, id string, transports transports, onStatusChange func()) *provider {
	result := &provider{
		id:             id,
		lifetime:       lifetime,
		encrypted:      transports.encrypted,
		onStatusChange: onStatusChange,
		isEncrypted:    transports.encrypted != nil,
	}
	if len(transports.plain) > 0 || transports.encrypted == nil {
		result.plain = transports.newPlainExchange()
	}
	return result
}

func (provider *provider) exchange(ctx context.Context, query []byte) ([]byte, error) {
	if !provider.getStatus().IsEncrypted {
		provider.scheduleCheck()
		return provider.plain(ctx, query)
	}
	response, err := provider.encrypted(ctx, query)
	if err == nil || provider.plain == nil {
		return response, err
	}
	// A slow name also causes a timeout, so a test query decides on the downgrade.
	if ctx.Err() != nil {
		provider.scheduleCheck()
		return nil, err
	}
	provider.setEncrypted(false)
	return provider.plain(ctx, query)
}

// scheduleCheck tests DoH in the background and selects the transport.
func (provider *provider) scheduleCheck() {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	if provider.encrypted == nil || time.Since(provider.lastCheckTime) < dohCheckInterval {
		return
	}
	provider.lastCheckTime = time.Now()
	go provider.checkEncryption()
}

// checkEncryption leaves its connection open for later queries.
func (provider *provider) checkEncryption() {
	if provider.encrypted == nil {
		return
	}
	ctx, cancel := context.WithTimeout(provider.lifetime, QueryTimeout)
	defer cancel()
	provider.setEncrypted(sendTestQuery(ctx, provider.encrypted) == nil || provider.plain == nil)
}

func (provider *provider) getStatus() contract.ResolverStatus {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	return contract.ResolverStatus{ID: provider.id, IsEncrypted: provider.isEncrypted}
}

func (provider *provider) setEncrypted(isEncrypted bool) {
	provider.mutex.Lock()
	hasChanged := provider.isEncrypted != isEncrypted
	provider.isEncrypted = isEncrypted
	provider.mutex.Unlock()
	if hasChanged {
		provider.onStatusChange()
	}
}
