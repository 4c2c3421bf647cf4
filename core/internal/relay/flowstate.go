package relay

import "time"

// Each duration is a silence: it starts again whenever a byte moves.
const (
	// replyTimeout delays a half-close while the last upload has no reply. It also
	// delays a destination that waits for the end of the upload, as FTP does.
	replyTimeout = 15 * time.Second
	// halfCloseDelay is the least delay of a half-close. It also covers a server that
	// is still connecting to the destination.
	halfCloseDelay = 5 * time.Second
	// resetDelay keeps a reset from overtaking the data before it.
	resetDelay = time.Second
	// refusedUploadTimeout waits for the reply of a destination that stopped reading.
	refusedUploadTimeout = 10 * time.Second
	// lingerTimeout waits for the far end to close after a small upload.
	lingerTimeout = 30 * time.Second
	// abandonTimeout releases any other flow of which one end has closed.
	abandonTimeout = 10 * time.Minute
)

type uploadState int

const (
	uploadOpen uploadState = iota
	// uploadEnded means that the stream has all data up to the app's FIN.
	uploadEnded
	// uploadClosed means that the FIN has been passed on.
	uploadClosed
	// uploadReset means that the stream has all data up to the app's reset.
	uploadReset
	// uploadRefused means that the stream takes no more data.
	uploadRefused
)

type downloadState int

const (
	downloadOpen downloadState = iota
	// downloadEnded means that all data and a FIN are queued for the app.
	downloadEnded
	// downloadBroken means that the stream failed, and data is still queued for the app.
	downloadBroken
	// downloadFailed means that nothing more can be delivered.
	downloadFailed
)

// flowState is everything that the end of a TCP flow depends on.
type flowState struct {
	upload       uploadState
	download     downloadState
	hasHalfClose bool
	// isAppClosed distinguishes a closed socket from a half-closed one.
	isAppClosed bool
	// isDelivering is true while the app has not taken a chunk of the download.
	isDelivering bool
	hasReply     bool
	// isReplyPending is true when the last bytes that moved were an upload.
	isReplyPending bool
	// drainTime is how long the server may need for the upload that it still holds,
	// or 0 if the upload was too small to be held.
	drainTime time.Duration
}

type lifetimeAction int

const (
	actionWait lifetimeAction = iota
	actionCloseWrite
	actionRelease
)

// getNextAction returns what the flow does after silence, unless its state changes
// first. A flow whose ends are both alive is never released.
func (state flowState) getNextAction() (action lifetimeAction, silence time.Duration) {
	switch {
	case state.download == downloadFailed, state.download == downloadEnded && state.upload == uploadClosed:
		return actionRelease, 0
	case state.upload == uploadReset && !state.isReplyPending:
		return actionRelease, 0
	case state.upload == uploadReset:
		return actionRelease, resetDelay
	case state.upload == uploadRefused:
		return actionRelease, refusedUploadTimeout
	case state.upload == uploadEnded && (state.hasHalfClose || state.download != downloadOpen):
		return actionCloseWrite, 0
	case state.upload == uploadEnded && !state.isDelivering:
		return actionCloseWrite, state.getCloseWriteDelay()
	case state.upload == uploadClosed && state.isAppClosed && state.drainTime == 0:
		return actionRelease, lingerTimeout
	case state.isAppClosed, state.download != downloadOpen:
		return actionRelease, abandonTimeout
	}
	return actionWait, 0
}

// getCloseWriteDelay applies to a server that ends the whole flow within seconds of
// CloseWrite, and discards what it still holds in either direction.
func (state flowState) getCloseWriteDelay() time.Duration {
	switch {
	case !state.isAppClosed && state.isReplyPending:
		return max(replyTimeout, state.drainTime)
	case !state.isAppClosed, state.isReplyPending && !state.hasReply:
		return max(halfCloseDelay, state.drainTime)
	}
	return state.drainTime
}
