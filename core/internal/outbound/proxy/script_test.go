package proxy_test

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"math"
	"math/rand/v2"
	"net"
	"os"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/outbound"
	"homeport/core/internal/testapp"
)

const (
	maxScriptChunkCount = 4
	maxScriptPause      = 100 * time.Millisecond
)

type peer string

const (
	peerApp         peer = "app"
	peerDestination peer = "destination"
)

type closeKind string

const (
	closeHalf  closeKind = "half-close"
	closeFull  closeKind = "close"
	closeReset closeKind = "reset"
)

type ending string

const (
	// endingNone belongs to a peer that has closed its socket.
	endingNone    ending = ""
	endingEOF     ending = "EOF"
	endingReset   ending = "reset"
	endingTimeout ending = "timeout"
)

// script is one connection whose outcome on the direct path does not depend on timing.
type script struct {
	closer    peer
	closeKind closeKind
	plans     map[peer]plan
}

// plan is what one peer does.
type plan struct {
	chunks [][]byte
	// trailer is sent after the other peer's half-close has arrived.
	trailer               []byte
	writePause, readPause time.Duration
	readSize              int
}

// observation is what one peer has received.
type observation struct {
	ByteCount, TrailerByteCount int
	IsCorrupt                   bool
	Ending                      ending
}

type outcome map[peer]*observation

// generateScripts returns countPerKind scripts for each way to close from each peer.
func generateScripts(seed uint64, countPerKind int) map[string]script {
	random, scripts := rand.New(rand.NewPCG(seed, 0)), map[string]script{}
	for _, closer := range []peer{peerApp, peerDestination} {
		for _, kind := range []closeKind{closeHalf, closeFull, closeReset} {
			for index := range countPerKind {
				plans := map[peer]plan{peerApp: generatePlan(random), peerDestination: generatePlan(random)}
				scripts[fmt.Sprintf("%s %s %d", closer, kind, index)] = script{closer, kind, plans}
			}
		}
	}
	return scripts
}

func generatePlan(random *rand.Rand) plan {
	generated := plan{
		trailer:    generateChunk(random),
		writePause: generatePause(random),
		readPause:  generatePause(random),
		readSize:   20_000 + random.IntN(100_000),
	}
	for range random.IntN(maxScriptChunkCount + 1) {
		generated.chunks = append(generated.chunks, generateChunk(random))
	}
	return generated
}

func generateChunk(random *rand.Rand) []byte {
	maxSizes := []int{10, 2000, 20_000, 200_000}
	chunk := make([]byte, 1+random.IntN(maxSizes[random.IntN(len(maxSizes))]))
	for index := range chunk {
		chunk[index] = byte(random.Uint32())
	}
	return chunk
}

// generatePause returns 0 half of the time.
func generatePause(random *rand.Rand) time.Duration {
	return max(0, time.Duration(random.Int64N(int64(2*maxScriptPause)))-maxScriptPause)
}

// socket is one end of a connection.
type socket struct {
	outbound.Stream
	reset func()
}

type connectFunc func(t *testing.T) (app, destination socket)

func newKernelSocket(conn *net.TCPConn) socket {
	_ = conn.SetDeadline(time.Now().Add(testapp.Timeout))
	return socket{conn, func() { _ = conn.SetLinger(0) }}
}

// connectDirectly uses the kernel alone.
func connectDirectly(t *testing.T) (app, destination socket) {
	listener, address := testapp.ListenTCP(t, testapp.LoopbackAddress)
	appConn, err := net.DialTCP("tcp", nil, net.TCPAddrFromAddrPort(address))
	require.NoError(t, err)
	destinationConn, err := listener.AcceptTCP()
	require.NoError(t, err)
	return newKernelSocket(appConn), newKernelSocket(destinationConn)
}

func connectThroughTUN(app *testapp.App) connectFunc {
	return func(t *testing.T) (socket, socket) {
		appConn, destinationConn := app.ConnectTCPPair(t, testapp.PublicIPv4Address)
		return socket{appConn, func() { app.ResetTCP(appConn) }}, newKernelSocket(destinationConn)
	}
}

// scriptRun is one peer while it runs a script.
type scriptRun struct {
	script      script
	self, other peer
	socket      socket
	// allReceived is done when both peers have read each other's chunks.
	allReceived *sync.WaitGroup
	// trailerStarted is closed when a peer has read the first byte of a trailer, or has ended.
	trailerStarted     <-chan struct{}
	markTrailerStarted func()
	received           []byte
}

func runScript(t *testing.T, current script, connect connectFunc) outcome {
	app, destination := connect(t)
	var allReceived, runs sync.WaitGroup
	allReceived.Add(2)
	result := outcome{peerApp: {}, peerDestination: {}}
	trailerContext, markTrailerStarted := context.WithCancel(t.Context())
	defer markTrailerStarted()
	for _, run := range []*scriptRun{
		{self: peerApp, other: peerDestination, socket: app},
		{self: peerDestination, other: peerApp, socket: destination},
	} {
		run.script, run.allReceived = current, &allReceived
		run.trailerStarted, run.markTrailerStarted = trailerContext.Done(), markTrailerStarted
		runs.Go(func() { *result[run.self] = run.getObservation(run.exchangeData()) })
	}
	runs.Wait()
	return result
}

// exchangeData returns the error that ended the reads. Write errors show as missing bytes.
func (run *scriptRun) exchangeData() error {
	defer run.markTrailerStarted()
	defer run.socket.Close()
	ownPlan, isCloser := run.script.plans[run.self], run.script.closer == run.self
	var writer sync.WaitGroup
	writer.Go(func() {
		for _, chunk := range ownPlan.chunks {
			time.Sleep(ownPlan.writePause)
			_, _ = run.socket.Write(chunk)
		}
		if isCloser && run.script.closeKind == closeHalf {
			// An app does not wait for the reply, but a destination reads the request.
			if run.self == peerDestination {
				run.allReceived.Wait()
			}
			_ = run.socket.CloseWrite()
		}
	})
	err := run.readUpTo(len(slices.Concat(run.script.plans[run.other].chunks...)))
	run.allReceived.Done()
	writer.Wait()
	switch {
	case err != nil, isCloser && run.script.closeKind == closeFull:
		return err
	case isCloser && run.script.closeKind == closeReset:
		// A reset discards data in flight on the direct path too.
		run.allReceived.Wait()
		// Xray misses a reset that follows a large read.
		_, _ = run.socket.Write(ownPlan.trailer[:1])
		<-run.trailerStarted
		run.socket.reset()
		return nil
	case run.script.closeKind == closeReset:
		_ = run.readUpTo(len(run.received) + 1)
		run.markTrailerStarted()
	}
	err = run.readUpTo(math.MaxInt)
	if !isCloser && run.script.closeKind == closeHalf {
		_, _ = run.socket.Write(ownPlan.trailer)
	}
	return err
}

func (run *scriptRun) readUpTo(byteCount int) error {
	ownPlan := run.script.plans[run.self]
	buffer := make([]byte, ownPlan.readSize)
	for len(run.received) < byteCount {
		time.Sleep(ownPlan.readPause)
		size, err := run.socket.Read(buffer)
		if run.received = append(run.received, buffer[:size]...); err != nil {
			return err
		}
	}
	return nil
}

func (run *scriptRun) getObservation(readErr error) observation {
	otherPlan := run.script.plans[run.other]
	sent := slices.Concat(otherPlan.chunks...)
	return observation{
		ByteCount:        min(len(run.received), len(sent)),
		TrailerByteCount: max(len(run.received)-len(sent), 0),
		IsCorrupt:        !bytes.HasPrefix(append(sent, otherPlan.trailer...), run.received),
		Ending:           getEnding(readErr),
	}
}

func getEnding(readErr error) ending {
	switch {
	case readErr == nil:
		return endingNone
	case errors.Is(readErr, io.EOF):
		return endingEOF
	case os.IsTimeout(readErr):
		return endingTimeout
	}
	return endingReset
}
