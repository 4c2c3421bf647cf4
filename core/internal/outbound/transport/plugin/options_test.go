package plugin

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestParseOptions(t *testing.T) {
	cases := map[string]map[string]string{
		"":                      {},
		"tls;host=example.com;": {"tls": "", "host": "example.com"},
		" obfs = http ; mux=0":  {"obfs": "http", "mux": "0"},
		`path=/a\;b\=c\\`:       {"path": `/a;b=c\`},
		"path=/ws?ed=2048":      {"path": "/ws?ed=2048"},
	}
	for text, expected := range cases {
		require.Equal(t, expected, parseOptions(text), text)
	}
}
