//go:build linux

package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"runtime/pprof"
	"strconv"
	"sync"

	"homeport/core/mobile"
)

// request is one input line. No method has more than two arguments.
type request struct {
	ID        int       `json:"id"`
	Method    string    `json:"method"`
	Arguments [2]string `json:"arguments"`
}

// message is one output line. Type is "result" or "error" for the request ID, or
// "event", "systemStatus" or "vpn".
type message struct {
	Type  string `json:"type"`
	ID    int    `json:"id,omitempty"`
	Value string `json:"value"`
}

type messageWriter struct {
	mutex   sync.Mutex
	encoder *json.Encoder
}

func newMessageWriter(writer io.Writer) *messageWriter {
	return &messageWriter{encoder: json.NewEncoder(writer)}
}

func (writer *messageWriter) writeMessage(line message) error {
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	return writer.encoder.Encode(line)
}

// serveRequests handles requests one at a time, as an Expo module does, until EOF.
func serveRequests(input io.Reader, platform *linuxPlatform) error {
	decoder := json.NewDecoder(input)
	for {
		var call request
		if err := decoder.Decode(&call); errors.Is(err, io.EOF) {
			return nil
		} else if err != nil {
			return fmt.Errorf("decode request: %w", err)
		}
		result, err := callMethod(platform, call)
		response := message{Type: "result", ID: call.ID, Value: result}
		if err = errors.Join(err, platform.removeClosedVPN()); err != nil {
			response = message{Type: "error", ID: call.ID, Value: err.Error()}
		}
		if err := platform.output.writeMessage(response); err != nil {
			return err
		}
	}
}

func callMethod(platform *linuxPlatform, call request) (result string, err error) {
	argument := call.Arguments[0]
	switch call.Method {
	case "setNetwork":
		err = errors.Join(platform.setNetwork(argument), mobile.SetNetwork(argument))
	case "saveStartProfile":
		err = errors.Join(platform.SaveStartProfile(argument), mobile.SetStartProfile(argument))
	case "writeBlob":
		err = platform.WriteBlob(argument, []byte(call.Arguments[1]))
	case "setScreenOn":
		platform.isScreenOff.Store(argument != "true")
	case "simulateSuspend":
		err = platform.simulateSuspend(argument)
	case "startSession":
		err = mobile.StartSession(argument)
	case "startStoredSession":
		err = mobile.StartStoredSession(argument)
	case "recoverSession":
		result = string(recoverSession())
	case "takeKillReport":
		result = strconv.FormatBool(mobile.TakeKillReport())
	case "retrySession":
		mobile.RetrySession()
	case "stopSession":
		mobile.StopSession()
	case "revokeSession":
		err = platform.revokeVPN()
		mobile.RevokeSession()
	case "getSessionJson":
		result = mobile.GetSessionJSON()
	case "setStatisticsEnabled":
		mobile.SetStatisticsEnabled(argument == "true")
	case "startProbe":
		err = mobile.StartProbe(argument, call.Arguments[1])
	case "cancelProbe":
		mobile.CancelProbe(argument)
	case "getWidgetStatusJson":
		result = mobile.GetWidgetStatusJSON()
	case "getLockdownState":
		return platform.getLockdownState()
	case "getResourceUsageJson":
		return getResourceUsageJSON()
	case "startCpuProfile":
		err = startCPUProfile(argument)
	case "stopCpuProfile":
		pprof.StopCPUProfile()
	case "writeProfile":
		err = writeProfile(argument, call.Arguments[1])
	default:
		err = fmt.Errorf("unknown method %q", call.Method)
	}
	return result, err
}
