// Package mobile is the API that gomobile binds. Structured values cross as JSON.
package mobile

import "errors"

var errNotInitialized = errors.New("InitializeCore must be called first")

func InitializeCore(platform Platform)                    {}
func SetNetwork(networkJSON string) error                 { return errNotInitialized }
func SetStartProfile(profileJSON string) error            { return errNotInitialized }
func StartSession(profileJSON string) error               { return errNotInitialized }
func StartStoredSession(trigger string) error             { return errNotInitialized }
func RetrySession()                                       {}
func StopSession()                                        {}
func RevokeSession()                                      {}
func GetSessionJSON() string                              { return "" }
func SetStatisticsEnabled(isEnabled bool)                 {}
func StartProbe(probeID string, requestJSON string) error { return errNotInitialized }
func CancelProbe(probeID string)                          {}
func GetWidgetStatusJSON() string                         { return "" }
