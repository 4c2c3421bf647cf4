// Package plugin reads Shadowsocks plugin options and implements obfs-local.
package plugin

import (
	"regexp"
	"strings"
)

var (
	optionPattern = regexp.MustCompile(`(?:\\.|[^;\\])+`)
	escapePattern = regexp.MustCompile(`\\(.)`)
)

// ParseOptions reads SIP003 options such as `tls;path=/a\;b`. An option without
// a value maps to an empty string.
func ParseOptions(text string) map[string]string {
	options := map[string]string{}
	for _, option := range optionPattern.FindAllString(text, -1) {
		key, value, _ := strings.Cut(option, "=")
		options[strings.TrimSpace(key)] = escapePattern.ReplaceAllString(strings.TrimSpace(value), "$1")
	}
	return options
}
