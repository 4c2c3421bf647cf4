//go:build linux

package main

import (
	"encoding/json"
	"errors"
	"net"
	"os"
	"sync"
	"sync/atomic"
	"syscall"
	"time"

	"github.com/miekg/dns"
	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
)

const systemDNSTimeout = 5 * time.Second

const startProfileName = "start-profile"

type linuxPlatform struct {
	blobStore
	powerState

	output           *messageWriter
	packageUIDs      map[string]int
	certificatesPath string
	deviceStateJSON  string

	network atomic.Pointer[contract.Network]
	// vpnMutex serializes changes to the interface and its routing rules.
	vpnMutex sync.Mutex
	vpn      atomic.Pointer[vpnInterface]
}

var _ contract.Platform = (*linuxPlatform)(nil)

func (platform *linuxPlatform) setNetwork(networkJSON string) error {
	var network contract.Network
	if err := json.Unmarshal([]byte(networkJSON), &network); err != nil {
		return err
	}
	platform.network.Store(&network)
	return nil
}

func (platform *linuxPlatform) ProtectSocket(fileDescriptor int32) error {
	return unix.SetsockoptInt(int(fileDescriptor), unix.SOL_SOCKET, unix.SO_MARK, protectedMark)
}

func (platform *linuxPlatform) QuerySystemDNS(query []byte) ([]byte, error) {
	network := platform.network.Load()
	if network == nil || len(network.DNSServers) == 0 {
		return nil, errors.New("the underlying network has no DNS server")
	}
	var question dns.Msg
	if err := question.Unpack(query); err != nil {
		return nil, err
	}
	address := net.JoinHostPort(network.DNSServers[0], "53")
	client := dns.Client{
		Timeout: systemDNSTimeout,
		Dialer:  &net.Dialer{Timeout: systemDNSTimeout, Control: platform.protectConnection},
	}
	answer, _, err := client.Exchange(&question, address)
	if err == nil && answer.Truncated {
		client.Net = "tcp"
		answer, _, err = client.Exchange(&question, address)
	}
	if err != nil {
		return nil, err
	}
	answer.Compress = true
	return answer.Pack()
}

func (platform *linuxPlatform) protectConnection(_ string, _ string, connection syscall.RawConn) error {
	var protectErr error
	err := connection.Control(func(fileDescriptor uintptr) {
		protectErr = platform.ProtectSocket(int32(fileDescriptor))
	})
	return errors.Join(err, protectErr)
}

func (platform *linuxPlatform) IsPackageInstalled(packageName string) (bool, error) {
	_, isInstalled := platform.packageUIDs[packageName]
	return isInstalled, nil
}

func (platform *linuxPlatform) GetRootCertificates() (string, error) {
	certificates, err := os.ReadFile(platform.certificatesPath)
	return string(certificates), err
}

func (platform *linuxPlatform) SaveStartProfile(profileJSON string) error {
	return platform.WriteBlob(startProfileName, []byte(profileJSON))
}

func (platform *linuxPlatform) UpdateSystemStatus(statusJSON string) error {
	return platform.output.writeMessage(message{Type: "systemStatus", Value: statusJSON})
}

func (platform *linuxPlatform) OnEvent(eventJSON string) error {
	return platform.output.writeMessage(message{Type: "event", Value: eventJSON})
}
