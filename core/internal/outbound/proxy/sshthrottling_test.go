package proxy_test

import (
	"bufio"
	"io"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"

	"homeport/core/internal/contract"
	"homeport/core/internal/testserver"
)

func TestSSHNamesTheLineThatReplacesTheVersion(t *testing.T) {
	for line, expectedCode := range map[string]contract.FailureCode{
		"Not allowed at this time": contract.FailureServerThrottled,
		"Exceeded MaxStartups":     contract.FailureServerThrottled,
		"SMTP service ready":       contract.FailureProtocolMismatch,
	} {
		t.Run(line, func(t *testing.T) {
			address := testserver.StartTCP(t, func(conn net.Conn) {
				_, _ = io.WriteString(conn, line+"\r\n")
				_, _ = bufio.NewReader(conn).ReadString('\n')
			})
			server := contract.Server{Protocol: "ssh", Host: address.Addr().String(), Port: int(address.Port()), User: "tester", Password: "secret"}

			assert.Equal(t, expectedCode, getFailure(t, newProxy(t, server), testTimeout).Code)
		})
	}
}
