package relay

import (
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"homeport/core/internal/panics"
)

// lifetime decides when a TCP flow ends. It holds the flow's only timer: no stream,
// protocol or transport beneath it ends a flow after a delay of its own.
type lifetime struct {
	clock clockwork.Clock
	// closeWrite and release must not block.
	closeWrite, release func()

	mutex          sync.Mutex
	state          flowState
	lastUpdateTime time.Time
	timer          clockwork.Timer
	isStopped      bool
}

// updateState applies change, which ends the current silence.
func (l *lifetime) updateState(change func(state *flowState)) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if !l.isStopped {
		change(&l.state)
		l.lastUpdateTime = l.clock.Now()
		l.runDueActions()
	}
}

func (l *lifetime) getState() flowState {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.state
}

// stop returns the final state.
func (l *lifetime) stop() flowState {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.isStopped = true
	if l.timer != nil {
		l.timer.Stop()
	}
	return l.state
}

func (l *lifetime) runDueActions() {
	for !l.isStopped {
		action, silence := l.state.getNextAction()
		switch remainder := silence - l.clock.Since(l.lastUpdateTime); {
		case action == actionWait:
			return
		case remainder > 0:
			l.startTimer(remainder)
			return
		case action == actionCloseWrite:
			l.state.upload, l.lastUpdateTime = uploadClosed, l.clock.Now()
			panics.Run(l.closeWrite)
		default:
			l.isStopped = true
			l.release()
		}
	}
}

func (l *lifetime) startTimer(delay time.Duration) {
	if l.timer != nil {
		l.timer.Reset(delay)
		return
	}
	l.timer = l.clock.AfterFunc(delay, func() {
		l.mutex.Lock()
		defer l.mutex.Unlock()
		l.runDueActions()
	})
}
