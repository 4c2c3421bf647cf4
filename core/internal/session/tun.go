package session

import (
	"errors"
	"reflect"

	"homeport/core/internal/contract"
	"homeport/core/internal/netstack"
)

// tun is the VPN interface and the network stack that reads it.
type tun struct {
	platform contract.Platform
	// stack is nil while no interface is open.
	stack  *netstack.Stack
	config contract.TunConfig
}

// open keeps an interface that already matches config, and otherwise opens the
// new one before it closes the old one. After an error the old one stays open.
func (t *tun) open(config contract.TunConfig, handler netstack.Handler) error {
	if t.isOpen() {
		t.stack.SetHandler(handler)
		t.config.SessionName = config.SessionName
		if reflect.DeepEqual(t.config, config) {
			return nil
		}
		return t.openDevice(config)
	}
	stack, err := netstack.New(handler)
	if err != nil {
		return err
	}
	t.stack = stack
	if err = t.openDevice(config); err != nil {
		t.close()
	}
	return err
}

func (t *tun) openDevice(config contract.TunConfig) error {
	fileDescriptor, err := t.platform.OpenTun(contract.EncodeJSON(config))
	if err == nil {
		err = t.stack.SetDevice(int(fileDescriptor))
	}
	if err == nil {
		t.config = config
	}
	return err
}

func (t *tun) isOpen() bool {
	return t.stack != nil
}

func (t *tun) close() {
	if t.isOpen() {
		t.stack.Close()
		t.stack = nil
	}
}

func classifyTunError(err error) *contract.Failure {
	if failure, isFailure := errors.AsType[*contract.Failure](err); isFailure {
		return failure
	}
	return &contract.Failure{Code: contract.FailureTunFailed}
}
