package tunnel

import (
	"time"

	"github.com/jonboulle/clockwork"
)

// timer runs a callback under the lock of the Tunnel, and never after stop.
type timer struct {
	pending clockwork.Timer
}

func (t *Tunnel) startTimer(target *timer, delay time.Duration, callback func()) {
	target.stop()
	var started clockwork.Timer
	started = t.config.Clock.AfterFunc(delay, func() {
		t.runLocked(func() {
			if target.pending == started {
				target.pending = nil
				callback()
			}
		})
	})
	target.pending = started
}

func (target *timer) isPending() bool {
	return target.pending != nil
}

func (target *timer) stop() {
	if target.isPending() {
		target.pending.Stop()
		target.pending = nil
	}
}
