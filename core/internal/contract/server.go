package contract

// Server is one of the user's servers. src/types/server.ts documents each field.
// The struct is comparable, and a zero value means that the field is absent.
type Server struct {
	Protocol                   string `json:"protocol"`
	Name                       string `json:"name"`
	Host                       string `json:"host"`
	Port                       int    `json:"port"`
	User                       string `json:"user,omitempty"`
	Password                   string `json:"password,omitempty"`
	UUID                       string `json:"uuid,omitempty"`
	Method                     string `json:"method,omitempty"`
	Encryption                 string `json:"encryption,omitempty"`
	AlterID                    int    `json:"alterId,omitempty"`
	Flow                       string `json:"flow,omitempty"`
	Network                    string `json:"network,omitempty"`
	Path                       string `json:"path,omitempty"`
	HostHeader                 string `json:"hostHeader,omitempty"`
	Headers                    string `json:"headers,omitempty"`
	HTTPProxyHost              string `json:"httpProxyHost,omitempty"`
	HTTPProxyPort              int    `json:"httpProxyPort,omitempty"`
	HTTPProxyUser              string `json:"httpProxyUser,omitempty"`
	HTTPProxyPassword          string `json:"httpProxyPassword,omitempty"`
	ServiceName                string `json:"serviceName,omitempty"`
	Mode                       string `json:"mode,omitempty"`
	HeaderType                 string `json:"headerType,omitempty"`
	XHTTPOptions               string `json:"xhttpOptions,omitempty"`
	FinalMask                  string `json:"finalMask,omitempty"`
	Plugin                     string `json:"plugin,omitempty"`
	PluginOptions              string `json:"pluginOptions,omitempty"`
	Prefix                     string `json:"prefix,omitempty"`
	Obfs                       string `json:"obfs,omitempty"`
	ObfsPassword               string `json:"obfsPassword,omitempty"`
	PortRanges                 string `json:"portRanges,omitempty"`
	Security                   string `json:"security,omitempty"`
	SNI                        string `json:"sni,omitempty"`
	ALPN                       string `json:"alpn,omitempty"`
	ClientHelloFingerprint     string `json:"clientHelloFingerprint,omitempty"`
	CipherSuites               string `json:"cipherSuites,omitempty"`
	AllowInsecure              bool   `json:"allowInsecure,omitempty"`
	PinnedCertificateSHA256    string `json:"pinnedCertificateSha256,omitempty"`
	CertificateVerifyName      string `json:"certificateVerifyName,omitempty"`
	ECHConfigList              string `json:"echConfigList,omitempty"`
	PublicKey                  string `json:"publicKey,omitempty"`
	ShortID                    string `json:"shortId,omitempty"`
	SpiderX                    string `json:"spiderX,omitempty"`
	MLDSA65VerifyKey           string `json:"mldsa65VerifyKey,omitempty"`
	PrivateKey                 string `json:"privateKey,omitempty"`
	PrivateKeyPassphrase       string `json:"privateKeyPassphrase,omitempty"`
	HostKeys                   string `json:"hostKeys,omitempty"`
	UDPGWPort                  int    `json:"udpgwPort,omitempty"`
	ConnectionPool             string `json:"connectionPool,omitempty"`
	PresharedKey               string `json:"presharedKey,omitempty"`
	LocalAddresses             string `json:"localAddresses,omitempty"`
	AllowedIPs                 string `json:"allowedIps,omitempty"`
	MTU                        int    `json:"mtu,omitempty"`
	KeepaliveSeconds           int    `json:"keepaliveSeconds,omitempty"`
	Reserved                   string `json:"reserved,omitempty"`
	TunnelDNS                  string `json:"tunnelDns,omitempty"`
	ID                         string `json:"id"`
	SubscriptionID             string `json:"subscriptionId,omitempty"`
	ExpiresAt                  string `json:"expiresAt,omitempty"`
	CreatedAt                  string `json:"createdAt"`
	ConfirmedCertificateSHA256 string `json:"confirmedCertificateSha256,omitempty"`
	ConfirmedHostKey           string `json:"confirmedHostKey,omitempty"`
	ConfirmedAllowedIPs        string `json:"confirmedAllowedIps,omitempty"`
	// UnsupportedFeature is set by the app on a server that the core must refuse.
	UnsupportedFeature string `json:"unsupportedFeature,omitempty"`
}
