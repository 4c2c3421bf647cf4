//go:build linux

package main

import (
	"crypto/rand"
	"errors"
	"flag"
	"fmt"
	"net"
	"strings"
	"time"

	"github.com/miekg/dns"
)

const (
	exchangeTimeout = 10 * time.Second
	maxPollDuration = 10 * time.Minute
)

// runPoll starts an exchange with every target at each interval, on a new socket. A
// target is tcp:// or udp:// with the endpoint of an echo service, or dns:// with that
// of a resolver. It prints "round" at each interval, and "TARGET START END" with epoch
// milliseconds for each exchange that was answered.
func runPoll(arguments []string) error {
	flags := flag.NewFlagSet("poll", flag.ExitOnError)
	interval := flags.Duration("interval", time.Second, "time between rounds")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	ticks := time.Tick(*interval)
	for range maxPollDuration / *interval {
		for _, target := range flags.Args() {
			go func() {
				startTime := time.Now()
				if exchangeMessage(target) == nil {
					fmt.Println(target, startTime.UnixMilli(), time.Now().UnixMilli())
				}
			}()
		}
		fmt.Println("round")
		<-ticks
	}
	return nil
}

func exchangeMessage(target string) error {
	scheme, endpoint, _ := strings.Cut(target, "://")
	if scheme == "dns" {
		client := dns.Client{Timeout: exchangeTimeout}
		response, _, err := client.Exchange(newQuery("*.example.com"), endpoint)
		if err == nil && len(response.Answer) == 0 {
			return errors.New("the response has no answer")
		}
		return err
	}
	connection, err := net.DialTimeout(scheme, endpoint, exchangeTimeout)
	if err != nil {
		return err
	}
	defer connection.Close()
	deadlineErr := connection.SetDeadline(time.Now().Add(exchangeTimeout))
	payload := []byte("?")
	_, writeErr := connection.Write(payload)
	_, readErr := connection.Read(payload)
	return errors.Join(deadlineErr, writeErr, readErr)
}

// newQuery replaces a * in name with a random label, which no cache has seen.
func newQuery(name string) *dns.Msg {
	name = strings.Replace(name, "*", strings.ToLower(rand.Text()), 1)
	return new(dns.Msg).SetQuestion(dns.Fqdn(name), dns.TypeA)
}
