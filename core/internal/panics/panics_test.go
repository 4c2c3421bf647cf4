package panics

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func panicWithValue(value string) error {
	panic(value)
}

func TestCatchReturnsErrRecoveredAfterAPanic(t *testing.T) {
	err := Catch(func() error { return panicWithValue("fault") })

	assert.ErrorIs(t, err, ErrRecovered)
}

func TestFramesBeginAtTheFunctionThatPanicked(t *testing.T) {
	Run(func() { _ = panicWithValue("fault") })

	assert.Regexp(t, `panics\.panicWithValue \(panics_test\.go:\d+\)$`, GetLastFrames()[0])
}

func TestFramesOmitThePanicValue(t *testing.T) {
	Run(func() { _ = panicWithValue("secret.example.com") })

	assert.NotContains(t, strings.Join(GetLastFrames(), "\n"), "secret")
}
