// Package testfilter imitates the reported behaviour of national filters on the
// packets that leave the test network's router. It shares no code with the core.
package testfilter

import (
	"bytes"
	"net/netip"
	"time"
)

// Action is what happens to a packet and to the rest of its flow.
type Action string

// The actions.
const (
	ActionPass  Action = "pass"
	ActionDrop  Action = "drop"
	ActionReset Action = "reset"
)

// Rules mirrors FilterRules in e2e/support/filter.ts, which documents each field.
type Rules struct {
	ServerName *struct {
		Name       string
		Action     Action
		Reassembly string
	}
	Fingerprint *struct{ Action Action }
	Burst       *struct {
		FreezeMs               int
		SparesFirefox          bool
		FreezesOpenConnections bool
	}
	Address *struct {
		Address            netip.Addr
		AllowsTCPHandshake bool
	}
	DropsQUIC bool
}

// Handshake is the log entry of one ClientHello.
type Handshake struct {
	TimeMs       int64      `json:"timeMs"`
	Address      netip.Addr `json:"address"`
	ServerName   string     `json:"serverName"`
	StartsFreeze bool       `json:"startsFreeze"`
}

// More than maxBurstLength handshakes, each under burstInterval after the previous one, start a freeze.
const (
	maxBurstLength = 3
	burstInterval  = 400 * time.Millisecond
)

type burstKey struct {
	address    netip.Addr
	serverName string
}

type burst struct {
	length   int
	lastTime time.Time
}

// Filter is not safe for concurrent use. It never forgets a flow.
type Filter struct {
	rules          Rules
	logHandshake   func(Handshake)
	flows          map[flowKey]*flow
	bursts         map[burstKey]burst
	freezeEndTimes map[netip.Addr]time.Time
}

// New returns a Filter that passes each complete ClientHello to logHandshake.
func New(rules Rules, logHandshake func(Handshake)) *Filter {
	return &Filter{rules, logHandshake, map[flowKey]*flow{}, map[burstKey]burst{}, map[netip.Addr]time.Time{}}
}

// InspectPacket decides on an IP packet from the client. reply, if not nil, goes
// back to the client.
func (filter *Filter) InspectPacket(data []byte) (isForwarded bool, reply []byte) {
	packet, isTransport := parsePacket(data)
	if !isTransport {
		return true, nil
	}
	switch filter.selectAction(packet) {
	case ActionReset:
		return false, packet.buildReset()
	case ActionDrop:
		return false, nil
	default:
		return true, nil
	}
}

func (filter *Filter) selectAction(packet packet) Action {
	address := packet.key.destination.Addr()
	if rule := filter.rules.Address; rule != nil && rule.Address == address && (!rule.AllowsTCPHandshake || len(packet.payload) > 0) {
		return ActionDrop
	}
	current := filter.flows[packet.key]
	if current == nil || packet.isSYN() {
		current = newFlow(packet)
		filter.flows[packet.key] = current
		if filter.rules.DropsQUIC && packet.isQUICInitial() {
			current.action = ActionDrop
		}
	}
	if current.action == ActionPass && current.appendSegment(packet) {
		current.action = filter.inspectStream(current, address)
	}
	if len(packet.payload) > 0 && filter.isFrozen(address) && filter.rules.Burst.FreezesOpenConnections {
		return ActionDrop
	}
	return current.action
}

func (filter *Filter) inspectStream(current *flow, address netip.Addr) Action {
	hello, isComplete := parseClientHello(current.stream)
	if isComplete {
		current.isInspected = true
		filter.logHandshake(Handshake{time.Now().UnixMilli(), address, hello.serverName, filter.countHandshake(address, hello)})
	}
	switch rules := filter.rules; {
	case rules.ServerName != nil && bytes.Contains(current.getVisibleBytes(rules.ServerName.Reassembly), []byte(rules.ServerName.Name)):
		return rules.ServerName.Action
	case isComplete && rules.Fingerprint != nil && hello.hasGREASE:
		return rules.Fingerprint.Action
	case isComplete && filter.isBurstSuspect(hello) && filter.isFrozen(address):
		return ActionDrop
	default:
		return ActionPass
	}
}

func (filter *Filter) countHandshake(address netip.Addr, hello clientHello) (startsFreeze bool) {
	if !filter.isBurstSuspect(hello) || filter.isFrozen(address) {
		return false
	}
	key := burstKey{address, hello.serverName}
	next := burst{length: 1, lastTime: time.Now()}
	if previous := filter.bursts[key]; time.Since(previous.lastTime) < burstInterval {
		next.length += previous.length
	}
	filter.bursts[key] = next
	if next.length > maxBurstLength {
		filter.freezeEndTimes[address] = time.Now().Add(time.Duration(filter.rules.Burst.FreezeMs) * time.Millisecond)
	}
	return next.length > maxBurstLength
}

func (filter *Filter) isBurstSuspect(hello clientHello) bool {
	return filter.rules.Burst != nil && (hello.hasGREASE || !filter.rules.Burst.SparesFirefox)
}

func (filter *Filter) isFrozen(address netip.Addr) bool {
	return time.Now().Before(filter.freezeEndTimes[address])
}
