package widget

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"go.uber.org/goleak"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

func TestMain(m *testing.M) {
	goleak.VerifyTestMain(m)
}

func TestGetStatus(t *testing.T) {
	const validBody = `{"ip":"203.0.113.7","isp":null}`
	validated := contract.Network{ID: "wifi", IsValidated: true}
	tunnel := underlay.New(&testplatform.Platform{}).NewDirect()
	offline := contract.WidgetStatus{StatusText: "Offline"}
	online := contract.WidgetStatus{IsOnline: true, StatusText: "Online"}
	onlineWithAddress := contract.WidgetStatus{IsOnline: true, StatusText: "Online", Address: "203.0.113.7"}
	for name, testCase := range map[string]struct {
		network             contract.Network
		tunnel              outbound.Dialer
		isTunnelTunOpen     bool
		body                string
		expected            contract.WidgetStatus
		expectedDirectCount int64
	}{
		"no network":                     {contract.Network{}, nil, false, validBody, offline, 0},
		"unvalidated network":            {contract.Network{ID: "wifi"}, nil, false, validBody, offline, 0},
		"disconnected":                   {validated, nil, false, validBody, onlineWithAddress, 1},
		"malformed backend response":     {validated, nil, false, `{"ip":"<html>"}`, online, 1},
		"verified tunnel":                {validated, tunnel, true, validBody, onlineWithAddress, 0},
		"verified tunnel, not validated": {contract.Network{ID: "wifi"}, tunnel, true, validBody, onlineWithAddress, 0},
		"failing tunnel, not validated":  {contract.Network{ID: "wifi"}, tunnel, true, "", offline, 0},
		"unverified tunnel":              {validated, nil, true, validBody, online, 0},
	} {
		t.Run(name, func(t *testing.T) {
			backend := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) { fmt.Fprint(writer, testCase.body) }))
			defer backend.Close()
			platform := &testplatform.Platform{}
			network := underlay.New(platform)
			network.SetState(testCase.network)
			profile := contract.Profile{BackendURL: backend.URL, Text: contract.SystemText{Online: "Online", Offline: "Offline"}}

			assert.Equal(t, testCase.expected, GetStatus(profile, network, testCase.tunnel, testCase.isTunnelTunOpen))
			assert.Equal(t, testCase.expectedDirectCount, platform.ProtectCount.Load())
		})
	}
}
