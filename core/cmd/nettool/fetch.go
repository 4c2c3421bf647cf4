//go:build linux

package main

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"os"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"
)

const fetchTimeout = 30 * time.Second

// runFetch treats each argument as one stage of a page: comma-separated URLs that
// are requested together, after the previous stage has finished. It prints one JSON
// array per stage, with the milliseconds from its start to each response header.
func runFetch(arguments []string) error {
	dialer := net.Dialer{Resolver: &net.Resolver{PreferGo: true}}
	client := &http.Client{Timeout: fetchTimeout, Transport: &http.Transport{
		DialContext: func(ctx context.Context, _, address string) (net.Conn, error) {
			return dialer.DialContext(ctx, "tcp4", address)
		},
		// Like a browser, requests to one host share an HTTP/2 connection.
		ForceAttemptHTTP2: true,
		MaxConnsPerHost:   1,
	}}
	for _, stage := range arguments {
		timesMs, err := fetchStage(client, strings.Split(stage, ","))
		if err != nil {
			return err
		}
		if err := json.NewEncoder(os.Stdout).Encode(timesMs); err != nil {
			return err
		}
	}
	return nil
}

func fetchStage(client *http.Client, urls []string) ([]float64, error) {
	var requests errgroup.Group
	timesMs := make([]float64, len(urls))
	startTime := time.Now()
	for index, url := range urls {
		requests.Go(func() error {
			response, err := client.Get(url)
			if err != nil {
				return err
			}
			defer response.Body.Close()
			timesMs[index] = time.Since(startTime).Seconds() * 1000
			if response.StatusCode != http.StatusOK {
				return fmt.Errorf("status of %s must be 200, got %d", url, response.StatusCode)
			}
			_, err = io.Copy(io.Discard, response.Body)
			return err
		})
	}
	return timesMs, requests.Wait()
}
