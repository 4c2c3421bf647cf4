package mobile

import (
	"encoding/binary"
	"io"
	"net"
	"net/netip"
	"os"
	"runtime"
	"runtime/pprof"
	"strings"
	"testing"
	"time"

	wire "github.com/miekg/dns"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/testapp"
	"homeport/core/internal/testserver"
)

const (
	cycleCount          = 500
	concurrentFlowCount = 5000
	echoPort            = 7
	// An idle session runs these goroutines beside one of gVisor's per processor.
	maxIdleGoroutineCount = 100
	// The runtime keeps the descriptors of finished goroutines and sockets, and
	// maps keep their largest size.
	cycleHeapTolerance = 2 << 20
	flowHeapTolerance  = 4 << 10 * concurrentFlowCount
)

type resourceUsage struct {
	goroutineCount  int
	descriptorCount int
	heapBytes       uint64
}

func measureResources(t *testing.T) resourceUsage {
	descriptors, err := os.ReadDir("/dev/fd")
	require.NoError(t, err)
	// The second collection empties the buffer pools.
	runtime.GC()
	runtime.GC()
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	return resourceUsage{runtime.NumGoroutine(), len(descriptors), memory.HeapAlloc}
}

// waitForResourceLevel polls on the test's goroutine, since it counts goroutines.
func waitForResourceLevel(t *testing.T, initial resourceUsage, heapTolerance uint64) {
	var usage resourceUsage
	for deadline := time.Now().Add(testapp.Timeout); time.Now().Before(deadline); time.Sleep(200 * time.Millisecond) {
		usage = measureResources(t)
		if usage.goroutineCount <= initial.goroutineCount && usage.descriptorCount <= initial.descriptorCount && usage.heapBytes <= initial.heapBytes+heapTolerance {
			t.Logf("initial usage %+v, final usage %+v", initial, usage)
			return
		}
	}
	var stacks strings.Builder
	require.NoError(t, pprof.Lookup("goroutine").WriteTo(&stacks, 1))
	assert.Failf(t, "resources were not released", "initial usage %+v, final usage %+v\n%s", initial, usage, &stacks)
}

// releaseConn also stops the deadline timers, which would stay on the heap.
func releaseConn(conn net.Conn) {
	_ = conn.SetDeadline(time.Time{})
	conn.Close()
}

// newSoakHost records no event and no query, since those would fill the heap.
func newSoakHost(t *testing.T) *host {
	resolverAddress := testserver.StartTCP(t, func(conn net.Conn) {
		client := &wire.Conn{Conn: conn}
		for query, err := client.ReadMsg(); err == nil; query, err = client.ReadMsg() {
			_ = client.WriteMsg(new(wire.Msg).SetReply(query))
		}
	})
	h := newTunnelHost(t, "vless")
	h.profile.Tunnel.Resolvers = []contract.Resolver{{Addresses: []string{resolverAddress.String()}}}
	h.events.waitFor(t, hasSessionState(contract.StateDisconnected))
	h.platform.OnEventFunc, h.platform.UpdateSystemStatusFunc = nil, nil
	return h
}

func TestResourcesReturnAfterConnectSwitchAndDropCycles(t *testing.T) {
	var servers []contract.Server
	for _, protocol := range protocols {
		servers = append(servers, startServer(t, protocol, testserver.CloseOnEOF()))
	}
	h, destination := newSoakHost(t), startTCPEcho(t)
	initial := measureResources(t)

	for cycle := range cycleCount {
		h.profile.Tunnel.Server = servers[cycle%len(servers)]
		h.connect()
		h.profile.Tunnel.Server = servers[(cycle+1)%len(servers)]
		h.connect()
		conn, err := h.DialTCP(destination)
		require.NoError(t, err)
		testapp.RequireEcho(t, conn)
		h.setNetwork("")
		testapp.RequireReset(t, conn)
		releaseConn(conn)
		h.setNetwork("wifi")
		StopSession()
	}

	waitForResourceLevel(t, initial, cycleHeapTolerance)
}

// serveVLESSEcho answers flows to echoPort itself, with two messages and a close,
// which halves the descriptors that the test needs. It relays the other flows.
func serveVLESSEcho(conn net.Conn) {
	var request struct {
		VersionUserAndCommand [19]byte
		Port                  uint16
		TypeAndIPv4Address    [5]byte
	}
	if binary.Read(conn, binary.BigEndian, &request) != nil {
		return
	}
	_, _ = conn.Write([]byte{0, 0})
	// Hiding the socket type prevents splice, which uses two descriptors for a pipe.
	client := struct{ io.ReadWriter }{conn}
	if request.Port == echoPort {
		_, _ = io.CopyN(client, client, 2*testapp.MessageSize)
	} else if destination, err := net.Dial("tcp", netip.AddrPortFrom(testapp.LoopbackAddress, request.Port).String()); err == nil {
		defer destination.Close()
		go func() { _, _ = io.Copy(client, destination) }()
		_, _ = io.Copy(destination, client)
	}
}

func TestResourcesReturnAfterConcurrentFlows(t *testing.T) {
	h := newSoakHost(t)
	h.profile.Tunnel.Server.Port = int(testserver.StartTCP(t, serveVLESSEcho).Port())
	initial := measureResources(t)
	h.connect()

	var conns []net.Conn
	for range concurrentFlowCount {
		conn, err := h.DialTCP(netip.AddrPortFrom(testapp.PublicIPv4Address, echoPort))
		require.NoError(t, err)
		require.NoError(t, conn.SetDeadline(time.Now().Add(5*testapp.Timeout)))
		testapp.RequireEcho(t, conn)
		conns = append(conns, conn)
	}
	for _, conn := range conns {
		testapp.RequireEcho(t, conn)
		releaseConn(conn)
	}

	require.Eventually(t, func() bool {
		return runtime.NumGoroutine() < initial.goroutineCount+runtime.GOMAXPROCS(0)+maxIdleGoroutineCount
	}, testapp.Timeout, testapp.PollInterval, "flows must end while the session runs")
	StopSession()
	waitForResourceLevel(t, initial, flowHeapTolerance)
}
