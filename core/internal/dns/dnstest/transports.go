package dnstest

import (
	"io"
	"net"
	"net/http"

	wire "github.com/miekg/dns"
)

// answerQuery writes nothing for a malformed query or a silent handler.
func (server *Server) answerQuery(packedQuery []byte, query Query, write func([]byte) (int, error)) (isAnswered bool) {
	query.Msg = new(wire.Msg)
	if query.Unpack(packedQuery) != nil {
		return false
	}
	server.mutex.Lock()
	server.queries = append(server.queries, query)
	server.mutex.Unlock()
	response := server.handler(query)
	if response == nil {
		return false
	}
	if query.Transport == "udp" {
		response.Truncate(wire.MinMsgSize)
	}
	packedResponse, err := response.Pack()
	if err != nil {
		panic(err)
	}
	_, err = write(packedResponse)
	return err == nil
}

func (server *Server) serveDatagrams(socket net.PacketConn) {
	for {
		buffer := make([]byte, wire.DefaultMsgSize)
		length, source, err := socket.ReadFrom(buffer)
		if err != nil {
			return
		}
		go server.answerQuery(buffer[:length], Query{Transport: "udp", Source: source.String()}, func(response []byte) (int, error) {
			return socket.WriteTo(response, source)
		})
	}
}

func (server *Server) acceptConnections(listener net.Listener) {
	for {
		conn, err := listener.Accept()
		if err != nil {
			return
		}
		server.mutex.Lock()
		server.connections = append(server.connections, conn)
		server.mutex.Unlock()
		go server.serveConnection(&wire.Conn{Conn: conn})
	}
}

func (server *Server) serveConnection(conn *wire.Conn) {
	defer conn.Close()
	for index := 0; ; index++ {
		packedQuery, err := conn.ReadMsgHeader(nil)
		if err != nil {
			return
		}
		go server.answerQuery(packedQuery, Query{Transport: "tcp", Source: conn.RemoteAddr().String(), Index: index}, conn.Write)
	}
}

func (server *Server) serveDoH(writer http.ResponseWriter, request *http.Request) {
	packedQuery, err := io.ReadAll(request.Body)
	if err != nil || request.URL.Path != "/dns-query" || request.Header.Get("Content-Type") != "application/dns-message" {
		http.NotFound(writer, request)
		return
	}
	if !server.answerQuery(packedQuery, Query{Transport: request.Proto, Source: request.RemoteAddr}, writer.Write) {
		<-request.Context().Done()
	}
}
