package strategy

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"strings"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound/security/trust"
	"homeport/core/internal/underlay"
)

// combination is a set of strategies that apply together, in sorted order.
type combination []contract.Strategy

// searchOrder lists the cheapest changes first. Segments precede records, which
// the cover site of a REALITY server may refuse. Pacing has no row, because one
// handshake cannot test it: it is added after a freeze (see isFrozen).
var searchOrder = []combination{
	combine(contract.StrategyTCPSegments),
	combine(contract.StrategyTLSRecords),
	combine(contract.StrategyFirefox),
	combine(contract.StrategyFirefox, contract.StrategyTCPSegments),
	combine(contract.StrategyFirefox, contract.StrategyTLSRecords),
	combine(contract.StrategyNoise),
}

// The values of StrategyModeAutomatic. Those of the noise are v2rayNG's.
var (
	defaultSplitDelayMs = contract.Range{Min: 1, Max: 3}
	defaultNoiseLength  = contract.Range{Min: 10, Max: 20}
	defaultNoiseDelayMs = contract.Range{Min: 10, Max: 16}
)

func combine(strategies ...contract.Strategy) combination {
	return slices.Compact(slices.Sorted(slices.Values(strategies)))
}

func (strategies combination) has(strategy contract.Strategy) bool {
	return slices.Contains(strategies, strategy)
}

func (strategies combination) with(added contract.Strategy) combination {
	return combine(append(slices.Clone(strategies), added)...)
}

// restrictTo removes the strategies that change nothing for server.
func (strategies combination) restrictTo(server contract.Server) combination {
	return slices.DeleteFunc(slices.Clone(strategies), func(strategy contract.Strategy) bool { return !isApplicable(strategy, server) })
}

func isApplicable(strategy contract.Strategy, server contract.Server) bool {
	switch strategy {
	case contract.StrategyTCPSegments:
		// Without TLS, these transports show the name in a Host header.
		return usesTLS(server) || server.Network == "ws" || server.Network == "httpupgrade"
	case contract.StrategyTLSRecords, contract.StrategyPacing:
		return usesTLS(server)
	case contract.StrategyFirefox:
		return usesTLS(server) && !strings.EqualFold(server.ClientHelloFingerprint, "firefox")
	case contract.StrategyNoise:
		return usesQUIC(server)
	default:
		return false
	}
}

func usesQUIC(server contract.Server) bool {
	return server.Protocol == "hysteria2" || (server.Network == "xhttp" && server.Security == "tls" && server.ALPN == "h3")
}

// usesTLS reports TLS or REALITY over TCP.
func usesTLS(server contract.Server) bool {
	hasPluginTLS := slices.Contains(strings.Split(server.PluginOptions, ";"), "tls")
	return !usesQUIC(server) && (server.Security == "tls" || server.Security == "reality" || hasPluginTLS)
}

// applyToServer returns server with the strategies that are fields of a link.
func (strategies combination) applyToServer(server contract.Server, setting contract.StrategySetting) contract.Server {
	if strategies.has(contract.StrategyFirefox) {
		server.ClientHelloFingerprint = "firefox"
	}
	if strategies.has(contract.StrategyNoise) {
		server.FinalMask = addNoiseMask(server.FinalMask, setting)
	}
	return server
}

// getSplit returns nil when strategies divide nothing.
func (strategies combination) getSplit(server contract.Server, setting contract.StrategySetting) *underlay.Split {
	if !strategies.has(contract.StrategyTCPSegments) && !strategies.has(contract.StrategyTLSRecords) {
		return nil
	}
	return &underlay.Split{
		ServerName:  trust.GetServerName(server),
		UsesRecords: strategies.has(contract.StrategyTLSRecords),
		Length:      setting.Length,
		DelayMs:     cmp.Or(setting.DelayMs, defaultSplitDelayMs),
	}
}

func getPacingInterval(setting contract.StrategySetting) time.Duration {
	return cmp.Or(time.Duration(setting.DelayMs.Max)*time.Millisecond, underlay.HandshakeInterval)
}

// addNoiseMask leaves a malformed finalMask for the outbound to report.
func addNoiseMask(finalMask string, setting contract.StrategySetting) string {
	var masks map[string]any
	if json.Unmarshal([]byte(cmp.Or(finalMask, "{}")), &masks) != nil || masks == nil {
		return finalMask
	}
	item := map[string]string{
		"rand":  formatRange(cmp.Or(setting.Length, defaultNoiseLength)),
		"delay": formatRange(cmp.Or(setting.DelayMs, defaultNoiseDelayMs)),
	}
	udpMasks, _ := masks["udp"].([]any)
	masks["udp"] = append(udpMasks, map[string]any{"type": "noise", "settings": map[string]any{"noise": []any{item}}})
	return contract.EncodeJSON(masks)
}

func formatRange(bounds contract.Range) string {
	return fmt.Sprintf("%d-%d", bounds.Min, bounds.Max)
}
