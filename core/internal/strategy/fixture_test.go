package strategy

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"strings"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"homeport/core/internal/contract"
	"homeport/core/internal/testplatform"
	"homeport/core/internal/underlay"
)

const (
	serverAddress = "127.0.0.1"
	otherAddress  = "127.0.0.2"
)

var (
	resetFailure   = &contract.Failure{Code: contract.FailureHandshakeReset, Stage: contract.StageTLS}
	timeoutFailure = &contract.Failure{Code: contract.FailureTimeout, Stage: contract.StageTLS}
)

// hello is what a filter sees of one attempt.
type hello struct {
	address string
	// form is "plain", or the changes joined by "+", such as "firefox+records".
	form string
}

// fixture simulates the network. Its sockets send nothing.
type fixture struct {
	t        *testing.T
	platform *testplatform.Platform
	network  *underlay.Network
	searcher *Searcher
	request  Request

	systemAnswer []string
	dohAnswer    []string
	// filter returns nil to let a handshake pass, and timeoutFailure to drop it.
	filter func(hello) *contract.Failure
	// loginFailure follows each handshake that passes.
	loginFailure *contract.Failure

	mutex    sync.Mutex
	forms    []string
	times    []time.Time
	dohHosts []string
}

func runWithFixture(t *testing.T, test func(f *fixture)) {
	synctest.Test(t, func(t *testing.T) {
		f := &fixture{
			t:            t,
			request:      Request{Server: contract.Server{Protocol: "trojan", Host: "vpn.example.net", Port: 443, Security: "tls"}},
			systemAnswer: []string{serverAddress},
			dohAnswer:    []string{serverAddress},
			filter:       func(hello) *contract.Failure { return nil },
		}
		f.platform = &testplatform.Platform{QuerySystemDNSFunc: f.answerQuery}
		f.restartProcess()
		test(f)
		time.Sleep(time.Minute)
	})
}

func (f *fixture) restartProcess() {
	synctest.Wait()
	f.network = underlay.New(f.platform)
	f.network.SetState(contract.Network{ID: "1", OperatorCode: "00101", SearchDomains: []string{"corp.example.com"}})
	f.searcher = NewSearcher(f.network, f.platform)
	f.searcher.lookupDoH = func(_ []contract.Resolver, host string) (addresses []netip.Addr, _ error) {
		f.dohHosts = append(f.dohHosts, host)
		for _, address := range f.dohAnswer {
			addresses = append(addresses, netip.MustParseAddr(address))
		}
		return addresses, nil
	}
}

// answerQuery withholds an empty systemAnswer.
func (f *fixture) answerQuery(query []byte) ([]byte, error) {
	var records []string
	for _, address := range f.systemAnswer {
		records = append(records, f.request.Server.Host+". 0 IN A "+address)
	}
	if records == nil {
		time.Sleep(5 * time.Second)
		return nil, context.DeadlineExceeded
	}
	return testplatform.NewResolver(records...)(query)
}

func (f *fixture) allowOnlyForm(form string, failure *contract.Failure) {
	f.filter = func(seen hello) *contract.Failure {
		if seen.form == form {
			return nil
		}
		return failure
	}
}

func (f *fixture) blockAddress(address string, failure *contract.Failure) {
	previous := f.filter
	f.filter = func(seen hello) *contract.Failure {
		if seen.address == address {
			return failure
		}
		return previous(seen)
	}
}

func (f *fixture) connectServer() Result[*underlay.ServerDialer] {
	time.Sleep(time.Second)
	f.forms, f.times = nil, nil
	defer synctest.Wait()
	return Connect(f.t.Context(), f.searcher.NewSearch(f.request), f.runAttempt, func(*underlay.ServerDialer) {})
}

func (f *fixture) runAttempt(ctx context.Context, candidate Candidate) (*underlay.ServerDialer, *contract.Failure) {
	ctx, cancel := context.WithTimeout(ctx, 9*time.Second)
	defer cancel()
	dialer := candidate.Dialer
	addresses, err := dialer.ResolveHost(ctx, candidate.Server.Host)
	if err != nil {
		return nil, &contract.Failure{Code: contract.FailureNameNotFound, Stage: contract.StageName}
	}
	address, _ := dialer.SelectUDPAddress(ctx, addresses, 443)
	err = dialer.RunHandshake(ctx, address.Addr(), candidate.Server.Host, func() error {
		form := describeForm(candidate)
		f.mutex.Lock()
		f.forms, f.times = append(f.forms, form), append(f.times, time.Now())
		f.mutex.Unlock()
		switch failure := f.filter(hello{address.Addr().String(), form}); failure {
		case nil:
			return nil
		case timeoutFailure:
			<-ctx.Done()
			return ctx.Err()
		default:
			return failure
		}
	})
	if err == nil {
		return dialer, f.loginFailure
	}
	failure := timeoutFailure
	errors.As(err, &failure)
	return nil, failure
}

// stallInBurst lets toleratedCount handshakes beyond the third pass, and drops the next.
func (f *fixture) stallInBurst(dialer *underlay.ServerDialer, toleratedCount int) {
	time.Sleep(time.Second)
	for index := range 4 + toleratedCount {
		_ = dialer.RunHandshake(f.t.Context(), netip.MustParseAddr(serverAddress), f.request.Server.Host, func() error {
			if index == 3+toleratedCount {
				time.Sleep(5 * time.Second)
			}
			return nil
		})
	}
}

type writeRecorder struct {
	net.Conn
	writeCount, byteCount int
}

func (recorder *writeRecorder) Write(payload []byte) (int, error) {
	recorder.writeCount++
	recorder.byteCount += len(payload)
	return len(payload), nil
}

func describeForm(candidate Candidate) string {
	const record = "\x16\x03\x01\x00\x04name"
	var changes []string
	if candidate.Server.ClientHelloFingerprint == "firefox" {
		changes = append(changes, "firefox")
	}
	if strings.Contains(candidate.Server.FinalMask, "noise") {
		changes = append(changes, "noise")
	}
	recorder := &writeRecorder{}
	_, _ = candidate.Dialer.ApplySplit(recorder).Write([]byte(record))
	switch {
	case recorder.byteCount > len(record):
		changes = append(changes, "records")
	case recorder.writeCount > 1:
		changes = append(changes, "segments")
	case changes == nil:
		return "plain"
	}
	return strings.Join(changes, "+")
}
