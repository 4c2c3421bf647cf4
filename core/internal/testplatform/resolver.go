package testplatform

import (
	"strings"

	"github.com/miekg/dns"
)

// NewResolver returns a QuerySystemDNSFunc that answers from records in zone
// file syntax, such as "vpn.test. 60 IN A 127.0.0.1". Other names get NXDOMAIN.
func NewResolver(records ...string) func(query []byte) ([]byte, error) {
	return func(packedQuery []byte) ([]byte, error) {
		var query dns.Msg
		if err := query.Unpack(packedQuery); err != nil {
			return nil, err
		}
		question := query.Question[0]
		response := new(dns.Msg).SetRcode(&query, dns.RcodeNameError)
		for _, text := range records {
			record, err := dns.NewRR(text)
			if err != nil {
				return nil, err
			}
			if !strings.EqualFold(record.Header().Name, question.Name) {
				continue
			}
			response.Rcode = dns.RcodeSuccess
			if record.Header().Rrtype == question.Qtype {
				response.Answer = append(response.Answer, record)
			}
		}
		return response.Pack()
	}
}
