package relay

import (
	"math/rand/v2"
	"slices"
	"testing"

	utls "github.com/refraction-networking/utls"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildClientHello returns the first record of Chrome, with extensions added.
func buildClientHello(t *testing.T, extensions ...utls.TLSExtension) []byte {
	specification, err := utls.UTLSIdToSpec(utls.HelloChrome_Auto)
	require.NoError(t, err)
	specification.Extensions = append(specification.Extensions, extensions...)
	client := utls.UClient(nil, &utls.Config{ServerName: "site.example.test"}, utls.HelloCustom)
	require.NoError(t, client.ApplyPreset(&specification))
	require.NoError(t, client.BuildHandshakeState())
	message := client.HandshakeState.Hello.Raw
	return append([]byte{22, 3, 1, byte(len(message) >> 8), byte(len(message))}, message...)
}

func TestClientHelloIsReplaySafe(t *testing.T) {
	assert.True(t, isReplaySafe(buildClientHello(t)))
}

func TestPayloadThatMayCarryARequestIsNotReplaySafe(t *testing.T) {
	hello := buildClientHello(t)
	payloads := map[string][]byte{
		"nothing":              nil,
		"HTTP":                 []byte("POST /pay HTTP/1.1\r\n\r\n"),
		"early data extension": buildClientHello(t, &utls.GenericExtension{Id: 42}),
		"second record":        append(slices.Clone(hello), 23, 3, 3, 0, 1, 0),
		"incomplete record":    hello[:len(hello)-1],
	}
	for name, payload := range payloads {
		assert.False(t, isReplaySafe(payload), name)
	}
}

func TestCorruptClientHelloCausesNoPanic(t *testing.T) {
	hello, random := buildClientHello(t), rand.New(rand.NewPCG(1, 2))
	for range 5000 {
		corrupt := slices.Clone(hello)
		corrupt[random.IntN(len(corrupt))] = byte(random.Uint32())

		assert.NotPanics(t, func() { isReplaySafe(corrupt) })
	}
}
