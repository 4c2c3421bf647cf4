package serverconn

import (
	"io"
	"time"
)

const (
	// An upload below minStalledUploadSize cannot exhaust a server's connection window,
	// which is 1 MB or more.
	minStalledUploadSize = 512 << 10
	uploadStallTimeout   = time.Second
)

type stallDetector struct {
	io.WriteCloser
	onStall   func()
	byteCount int64
}

// DetectUploadStalls returns upload, a multiplexed stream, and calls onStall whenever a
// write blocks for uploadStallTimeout. The data that the server cannot pass on occupies
// the flow-control window that all streams of the connection share.
func DetectUploadStalls(upload io.WriteCloser, onStall func()) io.WriteCloser {
	return &stallDetector{WriteCloser: upload, onStall: onStall}
}

func (detector *stallDetector) Write(payload []byte) (int, error) {
	if detector.byteCount += int64(len(payload)); detector.byteCount >= minStalledUploadSize {
		timer := time.AfterFunc(uploadStallTimeout, detector.onStall)
		defer timer.Stop()
	}
	return detector.WriteCloser.Write(payload)
}
