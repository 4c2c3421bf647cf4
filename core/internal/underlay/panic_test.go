package underlay

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/panics"
	"homeport/core/internal/testplatform"
)

func TestPanicInTheSystemResolverFailsTheLookup(t *testing.T) {
	network := New(&testplatform.Platform{QuerySystemDNSFunc: func([]byte) ([]byte, error) { panic("resolver fault") }})

	_, err := network.ResolveHost(t.Context(), "vpn.example.test")

	assert.ErrorIs(t, err, panics.ErrRecovered)
}

func TestPanicInAnotherResolverFailsTheLookup(t *testing.T) {
	_, err := LookupHost(t.Context(), func(context.Context, []byte) ([]byte, error) { panic("resolver fault") }, "vpn.example.test")

	assert.ErrorIs(t, err, panics.ErrRecovered)
}
