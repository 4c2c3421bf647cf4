// Package panics turns a panic into an error. An unrecovered panic in any
// goroutine terminates the whole app, including a running tunnel.
package panics

import (
	"errors"
	"fmt"
	"path"
	"runtime"
	"sync/atomic"
)

const (
	maxFrameCount = 24
	// recoveryFrameCount covers runtime.Callers, captureFrames, Recover and runtime.gopanic.
	recoveryFrameCount = 4
)

// ErrRecovered omits the panic value, which could hold a host or a credential.
var ErrRecovered = errors.New("recovered from a panic")

var lastFrames atomic.Pointer[[]string]

// Recover sets *err to ErrRecovered after a panic. It must be deferred directly.
func Recover(err *error) {
	if recover() != nil {
		lastFrames.Store(new(captureFrames()))
		*err = ErrRecovered
	}
}

// Catch returns the error of task, or ErrRecovered when task panics.
func Catch(task func() error) (err error) {
	defer Recover(&err)
	return task()
}

// Run runs task and returns normally when it panics.
func Run(task func()) {
	defer Recover(new(error))
	task()
}

// GetLastFrames returns the stack of the latest recovered panic, innermost frame
// first, or nil. A frame is a function, file name and line, without any value.
func GetLastFrames() []string {
	if frames := lastFrames.Load(); frames != nil {
		return *frames
	}
	return nil
}

func captureFrames() []string {
	programCounters := make([]uintptr, maxFrameCount)
	frames := runtime.CallersFrames(programCounters[:runtime.Callers(recoveryFrameCount, programCounters)])
	var descriptions []string
	for {
		frame, hasMore := frames.Next()
		descriptions = append(descriptions, fmt.Sprintf("%s (%s:%d)", frame.Function, path.Base(frame.File), frame.Line))
		if !hasMore {
			return descriptions
		}
	}
}
