package probe

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/panics"
)

// run is one started probe. Its context ends when the probe does, which
// releases whatever was opened with it.
type run struct {
	*Runner
	id string
	// abort ends the probe with the code of the given error.
	abort context.CancelCauseFunc

	mutex      sync.Mutex
	isFinished bool
}

func (run *run) handleRequest(ctx context.Context, requestJSON []byte) (any, error) {
	var request struct{ Kind string }
	if json.Unmarshal(requestJSON, &request) != nil || handlers[request.Kind] == nil {
		return nil, errInvalidRequest
	}
	if run.network.GetState().ID == "" {
		return nil, errNoNetwork
	}
	return handlers[request.Kind](ctx, run, requestJSON)
}

// emitSample drops sample once ctx has ended, since the end of ctx also fails
// the pending measurements.
func (run *run) emitSample(ctx context.Context, sample any) {
	run.mutex.Lock()
	defer run.mutex.Unlock()
	if !run.isFinished && ctx.Err() == nil {
		run.emitEvent(contract.Event{Type: "probeSample", ProbeID: run.id, Sample: sample})
	}
}

// emitOutcome emits the final event. Only its first call has an effect.
func (run *run) emitOutcome(result any, err error) {
	run.mutex.Lock()
	defer run.mutex.Unlock()
	if run.isFinished {
		return
	}
	run.isFinished = true
	run.runs.Delete(run.id)
	if err == nil {
		run.emitEvent(contract.Event{Type: "probeResult", ProbeID: run.id, Result: result})
		return
	}
	code := classifyError(err)
	if code == errNetworkChanged && run.network.GetState().ID == "" {
		code = errNoNetwork
	}
	run.emitEvent(contract.Event{Type: "probeError", ProbeID: run.id, Code: string(code)})
}

// startTask runs task in group. A panic in task aborts the probe.
func (run *run) startTask(group *sync.WaitGroup, task func()) {
	group.Go(func() {
		if err := panics.Catch(func() error { task(); return nil }); err != nil {
			run.abort(err)
		}
	})
}

// waitForTick returns false when ctx has ended.
func waitForTick(ctx context.Context, ticks <-chan time.Time) bool {
	select {
	case <-ticks:
	case <-ctx.Done():
	}
	return ctx.Err() == nil
}
