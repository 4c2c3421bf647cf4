package netstack

import (
	"bytes"
	"io"
	"math/rand/v2"
	"net/netip"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
	"golang.org/x/net/icmp"
	"golang.org/x/net/ipv4"
	"golang.org/x/net/ipv6"
	"gvisor.dev/gvisor/pkg/tcpip/header"

	"homeport/core/internal/policy"
	"homeport/core/internal/testapp"
)

const (
	refusedPort = 1
	panicPort   = 2
	echoPort    = 7
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

type echoHandler struct{}

func (echoHandler) HandleTCP(request *TCPRequest) {
	switch request.Destination.Port() {
	case panicPort:
		panic("handler fault")
	case echoPort:
		if conn, err := request.Accept(); err == nil {
			defer conn.Close()
			_, _ = io.Copy(conn, conn)
		}
	}
}

func (echoHandler) HandleUDP(datagram *Datagram) {
	defer datagram.Release()
	switch datagram.Destination.Port() {
	case panicPort:
		panic("handler fault")
	case refusedPort:
		datagram.Refuse()
	case echoPort:
		_ = datagram.Reply(datagram.Destination, datagram.GetPayload())
	}
}

func (echoHandler) HandleEcho(*EchoRequest) {}

func startStack(t *testing.T, fileDescriptor int) *Stack {
	stack, err := New(echoHandler{})
	require.NoError(t, err)
	t.Cleanup(stack.Close)
	require.NoError(t, stack.SetDevice(fileDescriptor))
	return stack
}

func openTun(t *testing.T, app *testapp.App) int {
	fileDescriptor, err := app.OpenTun("")
	require.NoError(t, err)
	return int(fileDescriptor)
}

func runStackTest(t *testing.T, port uint16, test func(*testing.T, *testapp.App, netip.AddrPort)) {
	testapp.RunForEachFamily(t, func(t *testing.T, address netip.Addr) {
		app := testapp.New(t)
		startStack(t, openTun(t, app))
		test(t, app, netip.AddrPortFrom(address, port))
	})
}

func TestAcceptedConnectionCarriesData(t *testing.T) {
	runStackTest(t, echoPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		testapp.RequireEcho(t, app.ConnectTCP(t, destination))
	})
}

func TestDownloadArrivesThroughADeviceThatDropsPacketsAboveTheMTU(t *testing.T) {
	runStackTest(t, echoPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		conn, payload := app.ConnectTCP(t, destination), make([]byte, 200_000)
		_, err := conn.Write(payload)
		require.NoError(t, err)

		_, err = io.ReadFull(conn, payload)

		assert.NoError(t, err)
	})
}

func TestUnacceptedConnectionIsRefused(t *testing.T) {
	runStackTest(t, refusedPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		_, err := app.DialTCP(destination)
		assert.ErrorContains(t, err, "refused")
	})
}

func TestRefusedDatagramReportsPortUnreachable(t *testing.T) {
	runStackTest(t, refusedPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		testapp.RequireUDPRefusal(t, app.ConnectUDP(t, destination))
	})
}

func TestDatagramsOfEverySizeArriveWhole(t *testing.T) {
	runStackTest(t, echoPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		conn := app.ConnectUDP(t, destination)
		for _, size := range []int{0, 1, 1401, policy.TunMTU, 30_000, MaxDatagramSize} {
			payload, response := bytes.Repeat([]byte{'x'}, size), make([]byte, MaxDatagramSize)
			_, err := conn.Write(payload)
			require.NoError(t, err)
			responseSize, err := conn.Read(response)
			require.NoError(t, err)
			assert.Equal(t, payload, response[:responseSize])
		}
	})
}

func TestHandlerPanicEndsOnlyItsFlow(t *testing.T) {
	runStackTest(t, panicPort, func(t *testing.T, app *testapp.App, destination netip.AddrPort) {
		_, err := app.ConnectUDP(t, destination).Write([]byte("datagram"))
		require.NoError(t, err)
		_, err = app.DialTCP(destination)
		assert.ErrorContains(t, err, "refused")

		testapp.RequireEcho(t, app.ConnectUDP(t, netip.AddrPortFrom(destination.Addr(), echoPort)))
	})
}

func TestConnectionSurvivesDeviceReplacement(t *testing.T) {
	app := testapp.New(t)
	stack := startStack(t, openTun(t, app))
	conn := app.ConnectTCP(t, netip.AddrPortFrom(testapp.PublicIPv4Address, echoPort))

	require.NoError(t, stack.SetDevice(openTun(t, app)))

	testapp.RequireEcho(t, conn)
	assert.Eventually(t, func() bool { return app.OpenDeviceCount.Load() == 1 }, testapp.Timeout, testapp.PollInterval)
}

func openRawDevice(t *testing.T) *os.File {
	device, coreDescriptor, err := testapp.NewDevicePair()
	require.NoError(t, err)
	startStack(t, coreDescriptor)
	t.Cleanup(func() { device.Close() })
	require.NoError(t, device.SetDeadline(time.Now().Add(testapp.Timeout)))
	return device
}

func encodeEchoDatagram(payload string) []byte {
	source, destination := netip.AddrPortFrom(testapp.IPv4Address, 40000), netip.AddrPortFrom(testapp.PublicIPv4Address, echoPort)
	return append(encodeUDPHeaders(source, destination, []byte(payload)), payload...)
}

// countResponses returns the number of packets with which the stack answers packets.
func countResponses(t *testing.T, device *os.File, packets [][]byte) int {
	const marker = "end of the packets"
	go func() {
		for _, packet := range append(packets, encodeEchoDatagram(marker)) {
			_, _ = device.Write(packet)
		}
	}()
	response := make([]byte, maxPacketSize)
	for responseCount := 0; ; responseCount++ {
		size, err := device.Read(response)
		require.NoError(t, err)
		if bytes.HasSuffix(response[:size], []byte(marker)) {
			return responseCount
		}
	}
}

func encodeEchoRequest(t *testing.T, source, destination netip.Addr) []byte {
	message, protocol := icmp.Message{Type: ipv4.ICMPTypeEcho, Body: &icmp.Echo{ID: 1, Seq: 1}}, header.ICMPv4ProtocolNumber
	var pseudoHeader []byte
	if source.Is6() {
		pseudoHeader = icmp.IPv6PseudoHeader(source.AsSlice(), destination.AsSlice())
		message.Type, protocol = ipv6.ICMPTypeEchoRequest, header.ICMPv6ProtocolNumber
	}
	encoded, err := message.Marshal(pseudoHeader)
	require.NoError(t, err)
	packet, transportHeader := encodeIPHeader(source, destination, protocol, 0)
	copy(transportHeader, encoded)
	return packet
}

func TestStackNeverAnswersAnEchoRequestItself(t *testing.T) {
	requests := [][]byte{
		encodeEchoRequest(t, testapp.IPv4Address, testapp.PublicIPv4Address),
		encodeEchoRequest(t, testapp.IPv6Address, testapp.PublicIPv6Address),
	}

	assert.Zero(t, countResponses(t, openRawDevice(t), requests))
}

func TestStackKeepsWorkingAfterCorruptPackets(t *testing.T) {
	device, random := openRawDevice(t), rand.New(rand.NewPCG(1, 2))
	valid := encodeEchoDatagram("payload")
	packets := make([][]byte, 2000)
	for index := range packets {
		packets[index] = slices.Clone(valid[:min(len(valid), 1+random.IntN(2*len(valid)))])
		packets[index][random.IntN(len(packets[index]))] = byte(random.Uint32())
	}
	countResponses(t, device, packets)

	assert.Equal(t, 1, countResponses(t, device, [][]byte{valid}))
}
