package wireguard

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"syscall"
	"time"

	"golang.zx2c4.com/wireguard/device"
	"gvisor.dev/gvisor/pkg/tcpip"

	"homeport/core/internal/outbound/serverconn"
	"homeport/core/internal/underlay"
)

const (
	// initialRetryDelay doubles with each handshake that has no response.
	initialRetryDelay = 1500 * time.Millisecond
	// minHandshakeInterval exceeds the interval within which a peer ignores a second handshake.
	minHandshakeInterval = 2 * device.HandshakeInitationRate
	// maxKeyAge leaves a margin before the peer rejects a key.
	maxKeyAge = device.RejectAfterTime - device.RekeyTimeout
)

// A peer keeps one session per key, so a second device would cut off the first.
// All proxies of one configuration therefore share a session, each with its own socket.
var (
	sessionsMutex sync.Mutex
	sessions      = map[sessionKey]*session{}
)

type sessionKey struct {
	network *underlay.Network
	host    string
	port    int
	options Options
}

// session is a WireGuard device with its TCP/IP stack.
type session struct {
	key    sessionKey
	link   *link
	bind   *bind
	device *device.Device
	peer   *device.Peer
	// handshakeTime is the elapsed realtime of the last handshake, or nil after its key expired.
	handshakeTime      atomic.Pointer[time.Duration]
	nextInitiationTime atomic.Pointer[time.Time]
	// lastAgeCheckTime is in Unix seconds, which advance during suspend.
	lastAgeCheckTime int64
}

func startSession(key sessionKey, config deviceConfig) (*session, error) {
	started := &session{key: key}
	started.bind = &bind{reserved: config.reserved, onHandshake: started.recordHandshake, interactions: serverconn.NewInteractionClock()}
	started.nextInitiationTime.Store(&time.Time{})
	link, err := newLink(config, tcpip.NewStdClock(), started.expireOldKeys, started.bind.interactions)
	if err != nil {
		return nil, err
	}
	started.link, started.device = link, device.NewDevice(link, started.bind, device.NewLogger(device.LogLevelSilent, ""))
	err = errors.Join(started.device.IpcSet(config.formatUAPI()), started.device.Up())
	// The device ignores a peer that has its own public key.
	if started.peer = started.device.LookupPeer(config.publicKey); err != nil || started.peer == nil {
		started.device.Close()
		return nil, serverconn.NewInvalidFieldError("publicKey")
	}
	return started, nil
}

func (session *session) recordHandshake() {
	session.handshakeTime.Store(new(session.key.network.GetElapsedRealtime()))
	session.nextInitiationTime.Store(new(time.Now().Add(minHandshakeInterval)))
}

// expireOldKeys runs before packets are sent. The timers of the device stop while
// the phone is suspended, and those of the peer do not.
func (session *session) expireOldKeys() {
	now := time.Now().Unix()
	if now == session.lastAgeCheckTime {
		return
	}
	session.lastAgeCheckTime = now
	handshakeTime := session.handshakeTime.Load()
	if handshakeTime != nil && session.key.network.GetElapsedRealtime()-*handshakeTime > maxKeyAge {
		session.handshakeTime.Store(nil)
		session.peer.ExpireCurrentKeypairs()
	}
}

// attachment is the share of one Proxy in a session.
type attachment struct {
	*session
	path *path
}

// attachPath adds path to the session of key, and starts that if it has no other.
func attachPath(key sessionKey, config deviceConfig, path *path) (*attachment, error) {
	sessionsMutex.Lock()
	defer sessionsMutex.Unlock()
	if sessions[key] == nil {
		started, err := startSession(key, config)
		if err != nil {
			return nil, err
		}
		sessions[key] = started
	}
	sessions[key].bind.addPath(path)
	sessions[key].restartReceivers()
	return &attachment{sessions[key], path}, nil
}

// restartReceivers makes the device read the paths that bind.Open now lists.
func (session *session) restartReceivers() {
	// bind.Open and bind.Close return no error.
	_ = session.device.BindUpdate()
}

// sendInitiation returns false while the previous one is too recent. A new initiation
// voids that one, so overlapping attempts would otherwise starve a slow link.
func (session *session) sendInitiation() (isSent bool) {
	allowedTime := session.nextInitiationTime.Load()
	if time.Now().Before(*allowedTime) || !session.nextInitiationTime.CompareAndSwap(allowedTime, new(time.Now().Add(initialRetryDelay))) {
		return false
	}
	session.peer.ExpireCurrentKeypairs()
	// A datagram that cannot be sent becomes a timeout.
	_ = session.peer.SendHandshakeInitiation(false)
	return true
}

// runHandshake returns when the peer has proved its key over the path.
func (attached *attachment) runHandshake(ctx context.Context) error {
	// At any other time, an ICMP error is ignored.
	defer attached.path.conn.Socket.ReportICMPErrors()()
	completed := attached.bind.getNextHandshake(attached.path)
	for retryDelay := initialRetryDelay; ; {
		delay := minHandshakeInterval
		if attached.sendInitiation() {
			delay, retryDelay = retryDelay, 2*retryDelay
		}
		select {
		case <-completed:
			attached.restartReceivers()
			return nil
		case <-attached.path.refusals:
			return serverconn.StepPort.ClassifyError(syscall.ECONNREFUSED)
		case <-ctx.Done():
			return serverconn.StepPort.ClassifyError(serverconn.GetContextError(ctx))
		case <-time.After(delay):
		}
	}
}

// IsClosed is always false: only the Close of its Proxy ends an attachment.
func (*attachment) IsClosed() bool {
	return false
}

// Close ends the session with its last attachment.
func (attached *attachment) Close() error {
	sessionsMutex.Lock()
	defer sessionsMutex.Unlock()
	if attached.bind.removePath(attached.path) > 0 {
		attached.restartReceivers()
		// The peer answers to the socket that it last heard from.
		attached.device.SendKeepalivesToPeersWithCurrentKeypair()
	} else if sessions[attached.key] == attached.session {
		delete(sessions, attached.key)
		attached.device.Close()
	}
	return attached.path.conn.Close()
}
