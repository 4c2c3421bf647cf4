package testserver

import (
	"testing"

	"go.uber.org/goleak"
)

// serverFunctions are in the stacks of goroutines that outlive an Xray server.
var serverFunctions = []string{
	"github.com/apernet/quic-go.(*Transport).listen",
	"github.com/apernet/quic-go.(*Transport).runSendQueue",
	"github.com/apernet/quic-go.(*baseServer).run",
	"github.com/apernet/quic-go.(*baseServer).runSendQueue",
	"github.com/sagernet/sing/common/task.(*Group).Run.func1",
	"github.com/sagernet/sing/common/task.(*Group).Run",
	"github.com/xtls/xray-core/app/dispatcher.(*DefaultDispatcher).routedDispatch",
	"github.com/xtls/xray-core/app/proxyman/inbound.(*tcpWorker).callback",
	"github.com/xtls/xray-core/app/proxyman/inbound.(*udpWorker).callback.func1",
	"github.com/xtls/xray-core/common/mux.(*ServerWorker).run",
	"github.com/xtls/xray-core/common/mux.(*ServerWorker).monitor",
	"github.com/xtls/xray-core/common/mux.handle",
	"github.com/xtls/xray-core/common/mux.init.0.func1",
	"github.com/xtls/xray-core/common/signal.(*ActivityTimer).finish",
	"github.com/xtls/xray-core/common/task.Run.func1",
	"github.com/xtls/xray-core/proxy/vless/encryption.(*ServerInstance).Init.func1",
	"github.com/xtls/xray-core/transport/internet/grpc.Listener.Tun",
	"github.com/xtls/xray-core/transport/internet/hysteria.(*udpSessionManager).clean",
	"github.com/xtls/xray-core/transport/internet/splithttp.(*requestHandler).ServeHTTP.func1",
	"github.com/xtls/xray-core/transport/internet/splithttp.(*requestHandler).upsertSession.func1",
	"github.com/xtls/xray-core/transport/internet/splithttp.(*requestHandler).upsertSession.func2",
	"github.com/xtls/xray-core/transport/internet/udp.handleInput",
	"github.com/xtls/reality.(*CCSDetectConn).Write",
}

// GetLeakOptions returns the goleak options that ignore Xray's servers.
func GetLeakOptions() []goleak.Option {
	var leakOptions []goleak.Option
	for _, name := range serverFunctions {
		leakOptions = append(leakOptions, goleak.IgnoreAnyFunction(name))
	}
	return leakOptions
}

// VerifyNoLeaks is goleak.VerifyTestMain for a package that calls Start.
func VerifyNoLeaks(m *testing.M) {
	goleak.VerifyTestMain(m, GetLeakOptions()...)
}
