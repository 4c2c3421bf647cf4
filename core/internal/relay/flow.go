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

func (relay *Relay) getAction(rules policy.Policy, id flowID) policy.Action {
	return rules.GetAction(id.destination, func() contract.ConnectionOwner {
		return getOwner(relay.config.Platform, id)
	})
}

// openFlow registers a flow whose action was decided by rules.
func (relay *Relay) openFlow(id flowID, action policy.Action, rules *policy.Policy) (*flow, error) {
	opened := &flow{id: id, action: action}
	opened.ctx, opened.cancel = context.WithCancel(relay.ctx)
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
	if len(relay.flows) >= relay.config.FlowLimit {
		return false
	}
	relay.flows[opened] = struct{}{}
	return true
}

func (relay *Relay) closeFlow(closed *flow) {
	closed.cancel()
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	delete(relay.flows, closed)
}

func (relay *Relay) listFlows() []*flow {
	relay.mutex.Lock()
	defer relay.mutex.Unlock()
	return slices.Collect(maps.Keys(relay.flows))
}

func (relay *Relay) enforcePolicy(checked *flow) {
	if relay.getAction(relay.getPolicy(), checked.id) != checked.action {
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
	if upstream.isFamilyRefused(attached.id.destination.Addr()) {
		return nil, errFlowRefused
	}
	detach := context.AfterFunc(upstream.ctx, attached.cancel)
	context.AfterFunc(attached.ctx, func() { detach() })
	return upstream, nil
}
