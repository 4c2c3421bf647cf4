package contract_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"homeport/core/internal/contract"
)

// After an update, always-on starts the stored profile before the app can rewrite it.
func TestStartProfileOfFormat1ParsesWithoutLoss(t *testing.T) {
	profileJSON, err := os.ReadFile("testdata/start-profile-format-1.json")
	require.NoError(t, err)

	profile, err := contract.ParseProfile(string(profileJSON))

	require.NoError(t, err)
	assert.JSONEq(t, string(profileJSON), contract.EncodeJSON(profile))
}
