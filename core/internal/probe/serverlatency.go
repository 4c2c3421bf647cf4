package probe

import (
	"context"

	"homeport/core/internal/contract"
	"homeport/core/internal/probe/serverlatency"
)

type serverLatencyRequest struct {
	Servers    []contract.Server        `json:"servers"`
	Resolvers  []contract.Resolver      `json:"resolvers"`
	ProbeHosts []contract.ProbeHost     `json:"probeHosts,omitempty"`
	Strategy   contract.StrategySetting `json:"strategy,omitzero"`
}

type serverLatencyResult struct {
	TestedCount int `json:"testedCount"`
}

func runServerLatency(ctx context.Context, run *run, request serverLatencyRequest) (serverLatencyResult, error) {
	if len(request.Resolvers) == 0 {
		return serverLatencyResult{}, errInvalidRequest
	}
	err := serverlatency.MeasureServers(ctx, request.Servers, serverlatency.Options{
		Resolvers:         request.Resolvers,
		ProbeHosts:        contract.GetProbeHosts(request.ProbeHosts),
		Searcher:          run.searcher,
		Strategy:          request.Strategy,
		OpenServer:        run.openServer,
		ExchangeSystemDNS: run.network.ExchangeDNS,
		OnResult:          func(result serverlatency.Result) { run.emitSample(ctx, result) },
	})
	return serverLatencyResult{len(request.Servers)}, err
}
