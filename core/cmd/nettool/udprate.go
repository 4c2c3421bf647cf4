//go:build linux

package main

import (
	"errors"
	"flag"
	"fmt"
	"net"
	"os"
	"time"
)

const (
	// quicPayloadSize is the smallest size that QUIC requires of a path.
	quicPayloadSize = 1200
	udpWindowSize   = 32
	// udpLossTimeout is the silence after which the whole window counts as lost.
	udpLossTimeout = 20 * time.Millisecond
)

// runUDPRate keeps up to udpWindowSize datagrams in flight to the echo service at the
// positional argument, and prints the number of replies per second.
func runUDPRate(arguments []string) error {
	flags := flag.NewFlagSet("udp-rate", flag.ExitOnError)
	duration := flags.Duration("duration", time.Second, "time to measure for")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	socket, err := net.Dial("udp", flags.Arg(0))
	if err != nil {
		return err
	}
	payload := make([]byte, quicPayloadSize)
	// The first exchange opens the association.
	if err := verifyEcho(socket, payload); err != nil {
		return err
	}
	startTime := time.Now()
	replyCount, err := countReplies(socket, payload, startTime.Add(*duration))
	fmt.Println(float64(replyCount) / time.Since(startTime).Seconds())
	return err
}

func countReplies(socket net.Conn, payload []byte, endTime time.Time) (replyCount int, err error) {
	for pendingCount := 0; time.Now().Before(endTime); {
		for ; pendingCount < udpWindowSize; pendingCount++ {
			if _, err := socket.Write(payload); err != nil {
				return 0, err
			}
		}
		if err := socket.SetReadDeadline(time.Now().Add(udpLossTimeout)); err != nil {
			return 0, err
		}
		switch _, err := socket.Read(payload); {
		case err == nil:
			replyCount++
			pendingCount--
		case errors.Is(err, os.ErrDeadlineExceeded):
			pendingCount = 0
		default:
			return 0, err
		}
	}
	return replyCount, nil
}
