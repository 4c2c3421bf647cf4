//go:build linux

package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"os"
	"slices"

	"golang.org/x/sys/unix"

	"homeport/core/internal/contract"
)

// Android's range of application UIDs. Every other UID stays outside the VPN.
const (
	firstAppUID = 10000
	lastAppUID  = 19999
)

type uidRange struct {
	First int `json:"first"`
	Last  int `json:"last"`
}

// vpnInterface is an established VPN, and the value of a "vpn" message.
type vpnInterface struct {
	Name      string             `json:"name"`
	Index     int                `json:"-"`
	UIDRanges []uidRange         `json:"uidRanges"`
	Config    contract.TunConfig `json:"config"`
}

func (vpn *vpnInterface) containsUID(uid int) bool {
	return vpn != nil && slices.ContainsFunc(vpn.UIDRanges, func(uids uidRange) bool {
		return uids.First <= uid && uid <= uids.Last
	})
}

// isOpen reports whether the core still holds the interface's file descriptor.
func (vpn *vpnInterface) isOpen() bool {
	if vpn == nil {
		return false
	}
	_, err := os.Stat("/sys/class/net/" + vpn.Name)
	return err == nil
}

func (platform *linuxPlatform) OpenTun(configJSON string) (int32, error) {
	var config contract.TunConfig
	if err := json.Unmarshal([]byte(configJSON), &config); err != nil {
		return -1, err
	}
	if len(config.AllowedPackages) > 0 && len(config.DisallowedPackages) > 0 {
		return -1, errors.New("allowedPackages and disallowedPackages cannot both have entries")
	}
	// VpnService.Builder also returns a non-blocking descriptor by default.
	fileDescriptor, err := unix.Open("/dev/net/tun", unix.O_RDWR|unix.O_CLOEXEC|unix.O_NONBLOCK, 0)
	if err != nil {
		return -1, fmt.Errorf("open /dev/net/tun: %w", err)
	}
	if err := platform.establishVPN(fileDescriptor, config); err != nil {
		return -1, errors.Join(err, unix.Close(fileDescriptor))
	}
	return int32(fileDescriptor), nil
}

// establishVPN routes to the new interface before it removes the routes of the
// previous one, so that no packet takes the underlying network in between.
func (platform *linuxPlatform) establishVPN(fileDescriptor int, config contract.TunConfig) error {
	platform.vpnMutex.Lock()
	defer platform.vpnMutex.Unlock()
	device, err := createTunDevice(fileDescriptor)
	if err != nil {
		return err
	}
	vpn := &vpnInterface{Name: device.Name, Index: device.Index, UIDRanges: platform.getUIDRanges(config), Config: config}
	previous := platform.vpn.Swap(vpn)
	if err := errors.Join(addRouting(vpn), removeRouting(previous)); err != nil {
		return err
	}
	return platform.reportVPN(vpn)
}

func (platform *linuxPlatform) reportVPN(vpn *vpnInterface) error {
	vpnJSON, err := json.Marshal(vpn)
	if err != nil {
		return err
	}
	return platform.output.writeMessage(message{Type: "vpn", Value: string(vpnJSON)})
}

// removeClosedVPN does what Android does once the core has closed the interface.
func (platform *linuxPlatform) removeClosedVPN() error {
	platform.vpnMutex.Lock()
	defer platform.vpnMutex.Unlock()
	if vpn := platform.vpn.Load(); vpn == nil || vpn.isOpen() {
		return nil
	}
	return platform.removeVPN()
}

func (platform *linuxPlatform) removeVPN() error {
	return errors.Join(removeRouting(platform.vpn.Swap(nil)), platform.reportVPN(nil))
}

// revokeVPN does what Android does before it calls VpnService.onRevoke.
func (platform *linuxPlatform) revokeVPN() error {
	platform.vpnMutex.Lock()
	defer platform.vpnMutex.Unlock()
	return platform.removeVPN()
}

func createTunDevice(fileDescriptor int) (*net.Interface, error) {
	deviceRequest, err := unix.NewIfreq("tun%d")
	if err != nil {
		return nil, err
	}
	deviceRequest.SetUint16(unix.IFF_TUN | unix.IFF_NO_PI)
	if err := unix.IoctlIfreq(fileDescriptor, unix.TUNSETIFF, deviceRequest); err != nil {
		return nil, fmt.Errorf("TUNSETIFF: %w", err)
	}
	return net.InterfaceByName(deviceRequest.Name())
}

// getUIDRanges ignores packages that are not installed. As on Android, an allowed
// list without an installed package therefore covers every app.
func (platform *linuxPlatform) getUIDRanges(config contract.TunConfig) []uidRange {
	var ranges []uidRange
	for _, uid := range platform.getSortedUIDs(config.AllowedPackages) {
		ranges = append(ranges, uidRange{uid, uid})
	}
	if len(ranges) > 0 {
		return ranges
	}
	first := firstAppUID
	for _, uid := range append(platform.getSortedUIDs(config.DisallowedPackages), lastAppUID+1) {
		if first < uid {
			ranges = append(ranges, uidRange{first, uid - 1})
		}
		first = uid + 1
	}
	return ranges
}

func (platform *linuxPlatform) getSortedUIDs(packageNames []string) []int {
	var uids []int
	for _, packageName := range packageNames {
		if uid, isInstalled := platform.packageUIDs[packageName]; isInstalled {
			uids = append(uids, uid)
		}
	}
	slices.Sort(uids)
	return slices.Compact(uids)
}
