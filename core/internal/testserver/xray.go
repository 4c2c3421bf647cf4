package testserver

import (
	"bytes"
	"cmp"
	"context"
	"crypto/ecdh"
	"crypto/rand"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net"
	"os"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/xtls/reality"
	_ "github.com/xtls/xray-core/app/proxyman/inbound"
	_ "github.com/xtls/xray-core/app/proxyman/outbound"
	"github.com/xtls/xray-core/common/platform"
	"github.com/xtls/xray-core/common/uuid"
	"github.com/xtls/xray-core/core"
	"github.com/xtls/xray-core/infra/conf/serial"

	"homeport/core/internal/contract"
)

// maxListenAttempts allows for another process taking the port that was free.
const maxListenAttempts = 5

// instanceMutex guards the process-global dialer state that core.New overwrites.
// The core's own connections do not use that dialer.
var instanceMutex sync.Mutex

type object = map[string]any

func startXray(t testing.TB, server *contract.Server, settings options) {
	t.Helper()
	if server.Flow != "" && isRaceDetectorEnabled {
		t.Skip("Xray's Vision server has a data race and fails the pointer checks of -race")
	}
	if server.Protocol == "hysteria2" && isRaceDetectorEnabled {
		t.Skip("Xray's Hysteria2 server has a data race in udpSessionManager.clean")
	}
	inbound := object{
		"listen":   server.Host,
		"protocol": strings.TrimSuffix(server.Protocol, "2"),
		"settings": buildProtocolSettings(t, server),
	}
	stream := buildStreamSettings(t, server, settings)
	inbound["streamSettings"] = stream
	// Test traffic stays on loopback, which Xray would block by default.
	freedom := object{"finalRules": []object{{"action": "allow", "ip": []string{"127.0.0.0/8", "::1"}}, {"action": "block", "blockDelay": 0}}}
	if settings.redirect.IsValid() {
		freedom["redirect"] = settings.redirect.String()
	}
	config := object{
		"log":       object{"loglevel": "none"},
		"inbounds":  []object{inbound},
		"outbounds": []object{{"protocol": "freedom", "settings": freedom}},
	}
	if settings.closesOnEOF {
		config["policy"] = object{"levels": object{"0": object{"uplinkOnly": 0, "downlinkOnly": 0}}}
	}
	var instance *core.Instance
	var err error
	for attempt := 0; instance == nil && attempt < maxListenAttempts; attempt++ {
		server.Port = GetFreePort(t)
		inbound["port"] = server.Port
		instance, err = startInstance(config, settings.redirect.IsValid())
	}
	require.NoError(t, err)
	stop := sync.OnceFunc(func() { instance.Close() })
	context.AfterFunc(settings.ctx, stop)
	t.Cleanup(stop)
	require.Eventually(t, func() bool { return isReady(*server, stream) }, 30*time.Second, 5*time.Millisecond)
}

// isReady reports whether the work that Xray starts in the background is done:
// gRPC's listener, and REALITY's probe of its cover site.
func isReady(server contract.Server, stream object) bool {
	if realitySettings, isReality := stream["realitySettings"].(object); isReality {
		// The last field of the key stands for the ALPN h2.
		result, _ := reality.GlobalPostHandshakeRecordsLens.Load(fmt.Sprintf("%s %s 2", realitySettings["target"], server.SNI))
		if _, isProbed := result.([]int); !isProbed {
			return false
		}
	}
	if server.Network != "grpc" {
		return true
	}
	conn, err := net.Dial("tcp", net.JoinHostPort(server.Host, strconv.Itoa(server.Port)))
	return err == nil && conn.Close() == nil
}

func startInstance(config object, hasRedirect bool) (*core.Instance, error) {
	instanceMutex.Lock()
	defer instanceMutex.Unlock()
	// With full-cone UDP, the Shadowsocks and Trojan servers read the destination of the
	// first datagram while a redirect overwrites it. The value "true" disables full-cone UDP.
	if err := os.Setenv(platform.UseCone, strconv.FormatBool(hasRedirect)); err != nil {
		return nil, err
	}
	encodedConfig, err := json.Marshal(config)
	if err != nil {
		return nil, err
	}
	coreConfig, err := serial.LoadJSONConfig(bytes.NewReader(encodedConfig))
	if err != nil {
		return nil, err
	}
	instance, err := core.New(coreConfig)
	if err != nil {
		return nil, err
	}
	if err := instance.Start(); err != nil {
		instance.Close()
		return nil, err
	}
	return instance, nil
}

func buildProtocolSettings(t testing.TB, server *contract.Server) object {
	if server.Protocol == "vless" || server.Protocol == "vmess" {
		server.UUID = cmp.Or(server.UUID, new(uuid.New()).String())
	}
	switch server.Protocol {
	case "vless":
		flow := strings.TrimSuffix(server.Flow, "-udp443")
		return object{"clients": []object{{"id": server.UUID, "flow": flow}}, "decryption": addVLESSKey(t, server)}
	case "vmess":
		return object{"clients": []object{{"id": server.UUID}}}
	case "shadowsocks":
		server.Method = cmp.Or(server.Method, "chacha20-ietf-poly1305")
		server.Password = cmp.Or(server.Password, generateShadowsocksKey(server.Method))
		return object{"method": server.Method, "password": server.Password, "network": "tcp,udp"}
	}
	server.Password = cmp.Or(server.Password, rand.Text())
	return object{"version": 2, "clients": []object{{"password": server.Password, "auth": server.Password}}}
}

// addVLESSKey completes an Encryption such as "mlkem768x25519plus.native.0rtt"
// with a key, and returns the server's matching decryption setting.
func addVLESSKey(t testing.TB, server *contract.Server) string {
	parts := strings.Split(server.Encryption, ".")
	if len(parts) != 3 {
		return "none"
	}
	privateKey, publicKey := GenerateX25519Keys(t)
	server.Encryption += "." + publicKey
	return strings.Join([]string{parts[0], parts[1], "600s", privateKey}, ".")
}

func generateShadowsocksKey(method string) string {
	if strings.Contains(method, "128") {
		return base64.StdEncoding.EncodeToString(GenerateBytes(16))
	}
	return base64.StdEncoding.EncodeToString(GenerateBytes(32))
}

// GenerateX25519Keys returns a key pair in the encoding of REALITY links.
func GenerateX25519Keys(t testing.TB) (privateKey, publicKey string) {
	key, err := ecdh.X25519().GenerateKey(rand.Reader)
	require.NoError(t, err)
	return base64.RawURLEncoding.EncodeToString(key.Bytes()), base64.RawURLEncoding.EncodeToString(key.PublicKey().Bytes())
}

// GenerateBytes returns length random bytes.
func GenerateBytes(length int) []byte {
	value := make([]byte, length)
	_, _ = rand.Read(value)
	return value
}
