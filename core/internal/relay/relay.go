// Package relay copies the flows of apps to the outbound that the policy names.
package relay

import (
	"cmp"
	"context"
	"net"
	"net/netip"
	"reflect"
	"sync"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
	"homeport/core/internal/outbound"
	"homeport/core/internal/panics"
	"homeport/core/internal/policy"
)

// DefaultFlowLimit stays well below Android's 32,768 descriptors per process.
const DefaultFlowLimit = 8192

const (
	defaultAssociationLimit = 2048
	dialTimeout             = 30 * time.Second
)

// Resolver answers the flows whose action is policy.ActionResolve.
type Resolver interface {
	// AnswerUDP returns nil when query must be dropped.
	AnswerUDP(ctx context.Context, query []byte) []byte
	// ServeTCP closes client.
	ServeTCP(ctx context.Context, client net.Conn)
}

// Config holds the dependencies of a Relay.
type Config struct {
	Platform contract.Platform
	Clock    clockwork.Clock
	Resolver Resolver
	// GetProxy returns the upstream for policy.ActionProxy. It may block until
	// one exists.
	GetProxy func(ctx context.Context) (*Upstream, error)
	// NewDirect returns an outbound for policy.ActionDirect.
	NewDirect func() outbound.Outbound
	// FlowLimit is the number of open TCP flows past which new flows are refused.
	FlowLimit int
	// AssociationLimit is the number of UDP sockets past which the least recently
	// active one is evicted. 0 selects the default.
	AssociationLimit int
}

// Relay is safe for concurrent use. It refuses everything until SetPolicy is called.
type Relay struct {
	config Config
	ctx    context.Context
	cancel context.CancelFunc
	rules  atomic.Pointer[policy.Policy]
	direct atomic.Pointer[Upstream]

	bytesIn           atomic.Int64
	bytesOut          atomic.Int64
	pendingQueryCount atomic.Int64
	pendingEchoCount  atomic.Int64
	answeredUploads   answeredUploads

	mutex        sync.Mutex
	flows        map[*flow]struct{}
	tcpFlowCount int
	associations map[netip.AddrPort]*association
}

var _ netstack.Handler = (*Relay)(nil)

// New returns a Relay without flows.
func New(config Config) *Relay {
	config.AssociationLimit = cmp.Or(config.AssociationLimit, defaultAssociationLimit)
	relay := &Relay{config: config, flows: map[*flow]struct{}{}, associations: map[netip.AddrPort]*association{}}
	relay.ctx, relay.cancel = context.WithCancel(context.Background())
	relay.rules.Store(new(policy.Policy(policy.RefuseAll{})))
	relay.direct.Store(NewUpstream(config.NewDirect()))
	return relay
}

// SetPolicy applies rules to new flows, and closes the open flows that rules
// treat differently.
func (relay *Relay) SetPolicy(rules policy.Policy) {
	if reflect.DeepEqual(relay.getPolicy(), rules) {
		return
	}
	relay.rules.Store(&rules)
	go panics.Run(func() {
		for _, flow := range relay.listFlows() {
			relay.enforcePolicy(flow)
		}
	})
}

// ResetDirectFlows closes the direct flows, whose sockets belong to a previous network.
func (relay *Relay) ResetDirectFlows() {
	relay.direct.Swap(NewUpstream(relay.config.NewDirect())).Close()
}

// GetByteCounts returns the payload that apps have received and sent.
func (relay *Relay) GetByteCounts() (bytesIn, bytesOut int64) {
	return relay.bytesIn.Load(), relay.bytesOut.Load()
}

// Close ends every flow and refuses new ones. It does not block.
func (relay *Relay) Close() {
	relay.rules.Store(new(policy.Policy(policy.RefuseAll{})))
	relay.cancel()
	relay.direct.Load().Close()
}

func (relay *Relay) getPolicy() policy.Policy {
	return *relay.rules.Load()
}
