package relay

import (
	"slices"
	"sync"
)

// maxAnsweredUploadCount leaves room for open flows and a full pool on a server that
// allows 32 connections.
const maxAnsweredUploadCount = 8

// answeredUploads holds the latest flows that the app ended after a large upload and
// its reply. Their destinations have very likely read everything, so only a few of them
// keep a server connection for their drainTime.
type answeredUploads struct {
	mutex     sync.Mutex
	lifetimes []*lifetime
}

// addFlow ends the drainTime of the oldest flow beyond maxAnsweredUploadCount.
func (uploads *answeredUploads) addFlow(added *lifetime) {
	uploads.mutex.Lock()
	defer uploads.mutex.Unlock()
	uploads.lifetimes = append(uploads.lifetimes, added)
	if len(uploads.lifetimes) > maxAnsweredUploadCount {
		uploads.lifetimes[0].updateState(func(state *flowState) { state.drainTime = 0 })
		uploads.lifetimes = slices.Delete(uploads.lifetimes, 0, 1)
	}
}
