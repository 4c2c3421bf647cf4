//go:build linux

package main

import (
	"bytes"
	"encoding/json"
	"flag"
	"net"
	"net/netip"
	"os"
	"time"

	"github.com/miekg/dns"
)

// gamePayloadSize is typical of a game's state update.
const gamePayloadSize = 120

type udpReply struct {
	RTTMs float64 `json:"rttMs"`
	Text  string  `json:"text"`
}

// runUDPClient sends rounds of datagrams from one unconnected socket to the
// endpoints among the positional arguments, and prints each udpReply as JSON.
func runUDPClient(arguments []string) error {
	flags := flag.NewFlagSet("udp-client", flag.ExitOnError)
	roundCount := flags.Int("count", 1, "number of rounds")
	interval := flags.Duration("interval", time.Second, "time between rounds")
	timeout := flags.Duration("timeout", exchangeTimeout, "time to wait for each reply")
	queryName := flags.String("query", "", "send DNS queries for this name, in which * is a random label")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	socket, err := net.ListenUDP("udp", nil)
	if err != nil {
		return err
	}
	ticks := time.Tick(*interval)
	for roundIndex := range *roundCount {
		if roundIndex > 0 {
			<-ticks
		}
		for _, endpoint := range flags.Args() {
			if reply, err := exchangeDatagram(socket, netip.MustParseAddrPort(endpoint), *queryName, *timeout); err == nil {
				_ = json.NewEncoder(os.Stdout).Encode(reply)
			}
		}
	}
	return nil
}

// exchangeDatagram returns the rcode as the text of a DNS response.
func exchangeDatagram(socket *net.UDPConn, endpoint netip.AddrPort, queryName string, timeout time.Duration) (reply udpReply, err error) {
	payload := bytes.Repeat([]byte("?"), gamePayloadSize)
	if queryName != "" {
		if payload, err = newQuery(queryName).Pack(); err != nil {
			return reply, err
		}
	}
	buffer := make([]byte, linkMTU)
	startTime := time.Now()
	if err = socket.SetReadDeadline(startTime.Add(timeout)); err != nil {
		return reply, err
	}
	if _, err = socket.WriteToUDPAddrPort(payload, endpoint); err != nil {
		return reply, err
	}
	length, err := socket.Read(buffer)
	reply = udpReply{RTTMs: time.Since(startTime).Seconds() * 1000, Text: string(buffer[:length])}
	if response := new(dns.Msg); queryName != "" && response.Unpack(buffer[:length]) == nil {
		reply.Text = dns.RcodeToString[response.Rcode]
	}
	return reply, err
}
