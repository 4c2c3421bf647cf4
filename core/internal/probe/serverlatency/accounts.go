package serverlatency

import (
	"context"

	"golang.org/x/sync/semaphore"

	"homeport/core/internal/contract"
	"homeport/core/internal/outbound"
)

type account struct{ protocol, user, password, privateKey string }

func getAccount(server contract.Server) account {
	return account{server.Protocol, server.User, server.Password, server.PrivateKey}
}

// loginLimits holds the free logins of each SSH account that has more servers than logins.
type loginLimits map[account]*semaphore.Weighted

func newLoginLimits(servers []contract.Server) loginLimits {
	limits, serverCounts := loginLimits{}, map[account]int{}
	for _, server := range servers {
		key := getAccount(server)
		if serverCounts[key]++; server.Protocol == "ssh" && serverCounts[key] > outbound.MaxSSHLoginCount {
			limits[key] = semaphore.NewWeighted(outbound.MaxSSHLoginCount)
		}
	}
	return limits
}

// newPermit returns nil when the logins of server need no limit.
func (limits loginLimits) newPermit(lifetime context.Context, server contract.Server) *outbound.LoginPermit {
	if logins := limits[getAccount(server)]; logins != nil {
		return outbound.NewLoginPermit(lifetime, logins)
	}
	return nil
}
