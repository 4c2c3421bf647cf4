package hostname

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/hostname/hostnametest"
)

func TestSniffStreamFindsTheName(t *testing.T) {
	for title, test := range map[string]struct{ data, expected string }{
		"TLS":           {string(hostnametest.RecordClientHello(t, "Bank.example")), "bank.example"},
		"HTTP":          {"POST /pay HTTP/1.1\r\nhost: Bank.example.:8080\r\n\r\nbody", "bank.example"},
		"IP literal":    {"GET / HTTP/1.1\r\nHost: [2001:db8::1]\r\n\r\n", ""},
		"SSH":           {"SSH-2.0-OpenSSH_9.2\r\n", ""},
		"Redis command": {"GET /key\r\n", ""},
	} {
		t.Run(title, func(t *testing.T) {
			name, needsMoreData := SniffStream([]byte(test.data))

			assert.Equal(t, test.expected, name)
			assert.False(t, needsMoreData)
		})
	}
}

func TestSniffStreamNeverReturnsATruncatedName(t *testing.T) {
	for _, data := range [][]byte{hostnametest.RecordClientHello(t, "a.ir.example"), []byte("GET / HTTP/1.1\r\nHost: a.ir.example\r\n\r\n")} {
		for size := len("GET /"); size < len(data); size++ {
			name, needsMoreData := SniffStream(data[:size])

			require.Empty(t, name)
			require.True(t, needsMoreData, "size %d", size)
		}
	}
}

func TestSniffQUICReadsAClientHelloFromSeveralDatagrams(t *testing.T) {
	datagrams := hostnametest.RecordQUICInitials(t, "bank.example")
	original := slices.Concat(datagrams...)

	name, _ := SniffQUIC(datagrams)

	assert.Equal(t, "bank.example", name)
	assert.Equal(t, original, slices.Concat(datagrams...))
}

func TestDamagedInputDoesNotPanic(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	for _, sample := range append(hostnametest.RecordQUICInitials(t, "a.example"), hostnametest.RecordClientHello(t, "a.example")) {
		for range 500 {
			data := slices.Clone(sample[:1+random.IntN(len(sample))])
			data[random.IntN(min(len(data), 150))] = byte(random.Uint32())

			require.NotPanics(t, func() {
				SniffStream(data)
				SniffQUIC([][]byte{data})
			})
		}
	}
}
