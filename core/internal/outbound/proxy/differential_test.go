package proxy_test

import (
	"flag"
	"testing"

	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/testserver"
	"homeport/core/internal/underlay"
)

const scriptCountPerKind = 3

var scriptSeed = flag.Uint64("script-seed", 1, "seed of the differential tests' scripts")

// forcedDifference changes the outcome of the direct path into the one that a protocol
// or server forces. docs/protocols.md lists each under "Differences from the direct path".
type forcedDifference func(current script, expected, actual outcome)

// differentialPath is one way from an app to a destination.
type differentialPath struct {
	newDialer   func(t *testing.T) outbound.Dialer
	differences []forcedDifference
	// ignoresAppClose skips the scripts that would wait for the server's idle timeout.
	ignoresAppClose bool
}

var xrayDifferences = []forcedDifference{convertResetToClose, endFlowAtAppHalfClose, endFlowAtDestinationHalfClose}

var differentialPaths = map[string]differentialPath{
	"Control":   {newDialer: newDirectDialer},
	"WireGuard": newServerPath(contract.Server{Protocol: "wireguard"}),
	"SSH":       newServerPath(streamTemplates["SSH"], convertResetToClose),

	"VLESS Vision":         newServerPath(streamTemplates["VLESS Vision"], xrayDifferences...),
	"VLESS REALITY":        newServerPath(contract.Server{Protocol: "vless", Security: "reality"}, xrayDifferences...),
	"VLESS encryption":     newServerPath(optionTemplates["VLESS encryption native"], xrayDifferences...),
	"VMess WebSocket":      newServerPath(streamTemplates["VMess WebSocket"], xrayDifferences...),
	"WebSocket early data": newServerPath(streamTemplates["WebSocket early data"], xrayDifferences...),
	"HTTP header":          newServerPath(optionTemplates["HTTP header"], xrayDifferences...),
	"HTTPUpgrade":          newServerPath(streamTemplates["HTTPUpgrade"], xrayDifferences...),
	"Trojan":               newServerPath(streamTemplates["Trojan"], xrayDifferences...),
	"Shadowsocks":          newServerPath(streamTemplates["Shadowsocks"], xrayDifferences...),
	"gRPC":                 newServerPath(streamTemplates["gRPC"], xrayDifferences...),
	"XHTTP packet-up":      newServerPath(streamTemplates["XHTTP packet-up"], xrayDifferences...),
	"XHTTP stream-up":      newServerPath(streamTemplates["XHTTP stream-up"], xrayDifferences...),
	"XHTTP stream-one":     newServerPath(optionTemplates["XHTTP stream-one"], xrayDifferences...),
	"XHTTP over HTTP 3":    newServerPath(optionTemplates["XHTTP over HTTP 3"], xrayDifferences...),
	"Hysteria2":            newServerPath(streamTemplates["Hysteria2"], xrayDifferences...),

	"Shadowsocks 2022": {newDialer: newServerPath(streamTemplates["Shadowsocks 2022"]).newDialer, differences: xrayDifferences, ignoresAppClose: true},
}

func TestFlowsBehaveAsOnTheDirectPath(t *testing.T) {
	t.Parallel()
	runConcurrently(t, differentialPaths, requireDirectPathBehaviour)
}

func requireDirectPathBehaviour(t *testing.T, path differentialPath) {
	connectThroughPath := connectThroughTUN(startApp(t, path.newDialer(t)))
	runConcurrently(t, generateScripts(*scriptSeed, scriptCountPerKind), func(t *testing.T, current script) {
		if path.ignoresAppClose && current.closer == peerApp {
			t.Skip("the server keeps the destination's connection open")
		}
		expected := runScript(t, current, connectDirectly)

		actual := runScript(t, current, connectThroughPath)

		for _, applyDifference := range path.differences {
			applyDifference(current, expected, actual)
		}
		require.Equal(t, expected, actual)
	})
}

func newServerPath(template contract.Server, differences ...forcedDifference) differentialPath {
	newDialer := func(t *testing.T) outbound.Dialer { return newProxy(t, testserver.Start(t, template)) }
	return differentialPath{newDialer: newDialer, differences: differences}
}

func newDirectDialer(t *testing.T) outbound.Dialer {
	direct := underlay.New(&testplatform.Platform{}).NewDirect()
	t.Cleanup(func() { direct.Close() })
	return direct
}

// convertResetToClose is a server that closes one connection when the other is reset.
func convertResetToClose(current script, expected, actual outcome) {
	for observer, observed := range expected {
		if current.closeKind == closeReset && actual[observer].Ending == endingEOF && observed.Ending == endingReset {
			observed.Ending = endingEOF
		}
	}
}

// endFlowAtAppHalfClose is a server that drops what the destination sends after the
// end of the upload. The app must then see a reset.
func endFlowAtAppHalfClose(current script, expected, actual outcome) {
	if current.closer == peerApp && current.closeKind == closeHalf {
		expected[peerApp].TrailerByteCount, expected[peerApp].Ending = actual[peerApp].TrailerByteCount, endingReset
	}
}

// endFlowAtDestinationHalfClose is a server that may drop what the app sends after the
// end of the download.
func endFlowAtDestinationHalfClose(current script, expected, actual outcome) {
	if current.closer == peerDestination && current.closeKind == closeHalf {
		expected[peerDestination].TrailerByteCount = actual[peerDestination].TrailerByteCount
	}
}
