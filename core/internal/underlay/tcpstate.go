package underlay

import "time"

// TCPState is the kernel's view of the sending half of a connection. It is the
// zero value once the connection can send nothing more.
type TCPState struct {
	// PendingByteCount is the written data that the peer has not acknowledged.
	PendingByteCount      int
	AcknowledgedByteCount uint64
	// UnansweredCount is the probes and retransmissions since the last acknowledgement.
	UnansweredCount    int
	AcknowledgementAge time.Duration
	// SendWindow is the peer's receive window. It is 0 before Linux 5.4.
	SendWindow            int
	RetransmissionTimeout time.Duration
}
