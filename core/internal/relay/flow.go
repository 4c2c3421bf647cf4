package relay

import (
	"context"
	"errors"
	"maps"
	"slices"

	"homeport/core/internal/contract"
	"homeport/core/internal/policy"
)

var errFlowRefused = errors.New("flow was refused by the policy, the flow limit or the upstream")

// flow is a TCP connection, or the UDP traffic of one socket through one upstream.
type flow struct {
	id     flowID
	action policy.Action
	// ctx ends when the flow must be reset.
	ctx    context.Context
	cancel context.CancelFunc
}

func (id flowID) getAction(rules policy.Policy) policy.Action {
	return rules.GetAction(id.destination, id.hostname, id.getOwner)
}

// openFlow registers a flow whose action was decided by rules. It ends with ctx.
func (relay *Relay) openFlow(ctx context.Context, id flowID, action policy.Action, rules *policy.Policy) (*flow, error) {
	opened := &flow{id: id, action: action}
	opened.ctx, opened.cancel = context.WithCancel(ctx)
	if !relay.addFlow(opened) {
		opened.cancel()
	} else if rules != relay.rules.Load() {
		relay.enforcePolicy(opened)
	}
	if opened.ctx.Err() != nil {
		relay.closeFlow(opened)
		return nil, errFlowRefused
	}
	return opened, nil
}

func (relay *Relay) addFlow(opened *flow) bool {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	if relay.tcpFlowCount >= relay.config.FlowLimit {
		return false
	}
	relay.flows[opened] = struct{}{}
	if opened.id.protocol == protocolTCP {
		relay.tcpFlowCount++
	}
	return true
}

func (relay *Relay) closeFlow(closed *flow) {
	closed.cancel()
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	if _, isOpen := relay.flows[closed]; isOpen && closed.id.protocol == protocolTCP {
		relay.tcpFlowCount--
	}
	delete(relay.flows, closed)
}

func (relay *Relay) listFlows() []*flow {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	return slices.Collect(maps.Keys(relay.flows))
}

// enforcePolicy looks the owner up again, since its app may have left the VPN.
func (relay *Relay) enforcePolicy(checked *flow) {
	id := checked.id
	id.getOwner = func() contract.ConnectionOwner { return lookUpOwner(relay.config.Platform, checked.id) }
	if id.getAction(relay.getPolicy()) != checked.action {
		checked.cancel()
	}
}

// attachUpstream returns the upstream of attached, which then ends with it.
func (relay *Relay) attachUpstream(attached *flow) (*Upstream, error) {
	upstream := relay.direct.Load()
	if attached.action != policy.ActionDirect {
		var err error
		if upstream, err = relay.config.GetProxy(attached.ctx); err != nil {
			return nil, err
		}
	}
	detach := context.AfterFunc(upstream.getFlowContext(attached.id.protocol), attached.cancel)
	context.AfterFunc(attached.ctx, func() { detach() })
	return upstream, upstream.admitFlow(attached.ctx, attached.id)
}
