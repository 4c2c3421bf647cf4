//go:build linux

package main

import (
	"strconv"
	"sync/atomic"
	"time"

	"golang.org/x/sys/unix"
)

// powerState models the screen and suspend.
type powerState struct {
	isScreenOff atomic.Bool
	suspendedMs atomic.Int64
}

func (power *powerState) IsScreenOn() (bool, error) {
	return !power.isScreenOff.Load(), nil
}

func (power *powerState) GetElapsedRealtimeMs() (int64, error) {
	var now unix.Timespec
	err := unix.ClockGettime(unix.CLOCK_BOOTTIME, &now)
	return time.Duration(now.Nano()).Milliseconds() + power.suspendedMs.Load(), err
}

// simulateSuspend advances the elapsed real time and not Go's monotonic clock,
// which is how a process observes a suspend.
func (power *powerState) simulateSuspend(durationMsText string) error {
	durationMs, err := strconv.ParseInt(durationMsText, 10, 64)
	if err == nil {
		power.suspendedMs.Add(durationMs)
	}
	return err
}
