package contract

import (
	"bytes"
	"encoding/json"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

type exampleMessages struct {
	Profiles         []Profile         `json:"profiles"`
	Events           []Event           `json:"events"`
	SystemStatuses   []SystemStatus    `json:"systemStatuses"`
	WidgetStatuses   []WidgetStatus    `json:"widgetStatuses"`
	TunConfigs       []TunConfig       `json:"tunConfigs"`
	ConnectionOwners []ConnectionOwner `json:"connectionOwners"`
}

func readExamples(t *testing.T) (messages exampleMessages, messagesJSON string) {
	content, err := os.ReadFile("../../../__tests__/fixtures/core-messages.json")
	require.NoError(t, err)
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	require.NoError(t, decoder.Decode(&messages))
	return messages, string(content)
}

func TestExampleMessagesEncodeAsTheyWereDecoded(t *testing.T) {
	messages, expectedJSON := readExamples(t)

	assert.JSONEq(t, expectedJSON, EncodeJSON(messages))
}

func TestParseProfileAcceptsTheExamples(t *testing.T) {
	messages, _ := readExamples(t)
	for _, expected := range messages.Profiles {
		profile, err := ParseProfile(EncodeJSON(expected))

		require.NoError(t, err)
		assert.Equal(t, expected, profile)
	}
}

func TestParseProfileNamesTheInvalidField(t *testing.T) {
	messages, _ := readExamples(t)
	cases := []struct{ original, replacement, expectedError string }{
		{`"port":443`, `"port":secret`, "profileJSON is not a JSON profile"},
		{`"formatVersion":1`, `"formatVersion":2`, "formatVersion must be 1, got 2"},
		{`"mode":"tunnel"`, `"mode":"proxy"`, `mode must be tunnel or control, got "proxy"`},
		{`"splitMode":"exclude"`, `"splitMode":""`, `splitMode must be off, include or exclude, got ""`},
		{`"appMode":"off"`, `"appMode":"deny"`, `appMode must be off, block or allow, got "deny"`},
	}
	for _, test := range cases {
		_, err := ParseProfile(strings.Replace(EncodeJSON(messages.Profiles[0]), test.original, test.replacement, 1))

		assert.EqualError(t, err, test.expectedError)
	}
}
