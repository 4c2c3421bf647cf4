// Package testplatform provides a configurable contract.Platform for tests.
package testplatform

import (
	"errors"
	"sync/atomic"
	"time"

	"homeport/core/internal/contract"
)

var startTime = time.Now()

// Platform forwards each method to the field of the same name with the suffix
// Func. A nil field selects the default that the method documents. Set the
// fields before the first call.
type Platform struct {
	BlobStore

	OpenTunFunc              func(configJSON string) (int32, error)
	ProtectSocketFunc        func(fileDescriptor int32) error
	QuerySystemDNSFunc       func(query []byte) ([]byte, error)
	GetConnectionOwnerFunc   func(protocol int32, sourceAddress string, sourcePort int32, destinationAddress string, destinationPort int32) (string, error)
	IsPackageInstalledFunc   func(packageName string) (bool, error)
	GetRootCertificatesFunc  func() (string, error)
	GetElapsedRealtimeMsFunc func() (int64, error)
	UpdateSystemStatusFunc   func(statusJSON string) error
	SaveStartProfileFunc     func(profileJSON string) error
	OnEventFunc              func(eventJSON string) error

	// ProtectCount is the number of ProtectSocket calls.
	ProtectCount atomic.Int64
	// QueryCount is the number of QuerySystemDNS calls.
	QueryCount atomic.Int64
	// DeviceState is the result of GetDeviceState.
	DeviceState contract.DeviceState
	// IsScreenOff is the inverse of the result of IsScreenOn.
	IsScreenOff atomic.Bool

	suspendedMs atomic.Int64
}

var _ contract.Platform = (*Platform)(nil)

// OpenTun fails by default.
func (platform *Platform) OpenTun(configJSON string) (int32, error) {
	if platform.OpenTunFunc == nil {
		return -1, errors.New("OpenTunFunc is not set")
	}
	return platform.OpenTunFunc(configJSON)
}

// ProtectSocket succeeds by default.
func (platform *Platform) ProtectSocket(fileDescriptor int32) error {
	platform.ProtectCount.Add(1)
	if platform.ProtectSocketFunc == nil {
		return nil
	}
	return platform.ProtectSocketFunc(fileDescriptor)
}

// QuerySystemDNS answers NXDOMAIN by default.
func (platform *Platform) QuerySystemDNS(query []byte) ([]byte, error) {
	platform.QueryCount.Add(1)
	if platform.QuerySystemDNSFunc == nil {
		return NewResolver()(query)
	}
	return platform.QuerySystemDNSFunc(query)
}

// GetConnectionOwner reports contract.UnknownUID by default.
func (platform *Platform) GetConnectionOwner(protocol int32, sourceAddress string, sourcePort int32, destinationAddress string, destinationPort int32) (string, error) {
	if platform.GetConnectionOwnerFunc == nil {
		return `{"uid":-1,"packageNames":[]}`, nil
	}
	return platform.GetConnectionOwnerFunc(protocol, sourceAddress, sourcePort, destinationAddress, destinationPort)
}

// IsPackageInstalled reports true by default.
func (platform *Platform) IsPackageInstalled(packageName string) (bool, error) {
	if platform.IsPackageInstalledFunc == nil {
		return true, nil
	}
	return platform.IsPackageInstalledFunc(packageName)
}

// GetRootCertificates returns no certificate by default.
func (platform *Platform) GetRootCertificates() (string, error) {
	if platform.GetRootCertificatesFunc == nil {
		return "", nil
	}
	return platform.GetRootCertificatesFunc()
}

// GetElapsedRealtimeMs returns the age of the process by default, plus each
// duration of SimulateSuspend.
func (platform *Platform) GetElapsedRealtimeMs() (int64, error) {
	if platform.GetElapsedRealtimeMsFunc == nil {
		return time.Since(startTime).Milliseconds() + platform.suspendedMs.Load(), nil
	}
	return platform.GetElapsedRealtimeMsFunc()
}

// SimulateSuspend advances the elapsed real time and not Go's monotonic clock.
func (platform *Platform) SimulateSuspend(duration time.Duration) {
	platform.suspendedMs.Add(duration.Milliseconds())
}

// IsScreenOn reports true unless IsScreenOff is set.
func (platform *Platform) IsScreenOn() (bool, error) {
	return !platform.IsScreenOff.Load(), nil
}

// GetDeviceState encodes the field DeviceState.
func (platform *Platform) GetDeviceState() (string, error) {
	return contract.EncodeJSON(platform.DeviceState), nil
}

// UpdateSystemStatus discards statusJSON by default.
func (platform *Platform) UpdateSystemStatus(statusJSON string) error {
	if platform.UpdateSystemStatusFunc == nil {
		return nil
	}
	return platform.UpdateSystemStatusFunc(statusJSON)
}

// SaveStartProfile discards profileJSON by default.
func (platform *Platform) SaveStartProfile(profileJSON string) error {
	if platform.SaveStartProfileFunc == nil {
		return nil
	}
	return platform.SaveStartProfileFunc(profileJSON)
}

// OnEvent discards eventJSON by default.
func (platform *Platform) OnEvent(eventJSON string) error {
	if platform.OnEventFunc == nil {
		return nil
	}
	return platform.OnEventFunc(eventJSON)
}
