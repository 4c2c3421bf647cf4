//go:build race

package testserver

const isRaceDetectorEnabled = true
