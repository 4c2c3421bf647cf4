package relay

import (
	"context"
	"sync"
)

// FamilyGate admits the flows to the public addresses of one address family. A
// refused app tries the other family at once. The zero value admits every flow.
type FamilyGate struct {
	// OnRefusal, if set, is called for each refused flow.
	OnRefusal func()

	mutex     sync.Mutex
	isRefused bool
	// decided is set between Hold and Decide, which closes it.
	decided chan struct{}
}

// Hold leaves the TCP handshakes of apps unanswered until Decide is called.
func (gate *FamilyGate) Hold() {
	gate.mutex.Lock()
	defer gate.mutex.Unlock()
	if gate.decided == nil {
		gate.decided = make(chan struct{})
	}
}

// Decide admits or refuses the held flows and all later ones.
func (gate *FamilyGate) Decide(isAdmitted bool) {
	gate.mutex.Lock()
	defer gate.mutex.Unlock()
	if gate.decided != nil {
		close(gate.decided)
	}
	gate.isRefused, gate.decided = !isAdmitted, nil
}

func (gate *FamilyGate) getState() (isRefused bool, decided <-chan struct{}) {
	gate.mutex.Lock()
	defer gate.mutex.Unlock()
	return gate.isRefused, gate.decided
}

// admitFlow holds only TCP, because one UDP socket can use both families.
func (gate *FamilyGate) admitFlow(ctx context.Context, protocol int32) error {
	if _, decided := gate.getState(); decided != nil && protocol == protocolTCP {
		select {
		case <-decided:
		case <-ctx.Done():
			return ctx.Err()
		}
	}
	if isRefused, _ := gate.getState(); !isRefused {
		return nil
	}
	if gate.OnRefusal != nil {
		gate.OnRefusal()
	}
	return errFlowRefused
}
