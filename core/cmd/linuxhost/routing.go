//go:build linux

package main

import (
	"fmt"
	"os/exec"
	"strings"

	"homeport/core/internal/contract"
)

// The rules for protectedMark and for lockdown belong to the system and outlive
// this process, so e2e/support/phoneSystem.ts installs them.
const (
	protectedMark   = 0x20000
	vpnRulePriority = 200
	firstTableID    = 1000
)

// families holds the address family options of ip(8).
var families = []string{"-4", "-6"}

func getFamily(prefix contract.Prefix) string {
	if strings.Contains(prefix.Address, ":") {
		return "-6"
	}
	return "-4"
}

// addRouting fills a table of the interface's own. The kernel empties it when the
// descriptor is closed, and lookups then continue with the next rule.
func addRouting(vpn *vpnInterface) error {
	for _, family := range families {
		commands := []string{fmt.Sprintf("link set %s mtu %d up", vpn.Name, vpn.Config.MTU)}
		for _, address := range vpn.Config.Addresses {
			if getFamily(address) == family {
				commands = append(commands, fmt.Sprintf("address add %s/%d dev %s", address.Address, address.PrefixLength, vpn.Name))
			}
		}
		for _, route := range vpn.Config.Routes {
			if getFamily(route) == family {
				commands = append(commands, fmt.Sprintf("route replace %s/%d dev %s table %d congctl cubic", route.Address, route.PrefixLength, vpn.Name, firstTableID+vpn.Index))
			}
		}
		if _, err := runIPCommands(family, append(commands, formatRules("add", vpn, family)...)); err != nil {
			return err
		}
	}
	return nil
}

func removeRouting(vpn *vpnInterface) error {
	if vpn == nil {
		return nil
	}
	for _, family := range families {
		if _, err := runIPCommands(family, formatRules("delete", vpn, family)); err != nil {
			return err
		}
	}
	return nil
}

func formatRules(operation string, vpn *vpnInterface, family string) []string {
	prefix := fmt.Sprintf("rule %s priority %d lookup %d", operation, vpnRulePriority, firstTableID+vpn.Index)
	var rules []string
	for _, uids := range vpn.UIDRanges {
		rules = append(rules, fmt.Sprintf("%s uidrange %d-%d", prefix, uids.First, uids.Last))
	}
	// The kernel's own replies, such as a TCP reset, have no socket and use UID 0.
	for _, address := range vpn.Config.Addresses {
		if getFamily(address) == family {
			rules = append(rules, fmt.Sprintf("%s uidrange 0-0 from %s", prefix, address.Address))
		}
	}
	return rules
}

// getLockdownState, like Android, knows the setting only while a VPN is established.
func (platform *linuxPlatform) getLockdownState() (string, error) {
	if !platform.vpn.Load().isOpen() {
		return "unknown", nil
	}
	rules, err := runIPCommands("-4", []string{"rule show"})
	if strings.Contains(rules, "prohibit") {
		return "on", err
	}
	return "off", err
}

func runIPCommands(family string, commands []string) (string, error) {
	process := exec.Command("ip", family, "-batch", "-")
	process.Stdin = strings.NewReader(strings.Join(commands, "\n") + "\n")
	output, err := process.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("ip %s -batch: %w: %s", family, err, output)
	}
	return string(output), nil
}
