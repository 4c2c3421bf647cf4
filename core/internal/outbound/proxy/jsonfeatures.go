package proxy

import (
	"cmp"
	"encoding/json"
	"maps"
	"slices"
	"strings"
)

// xhttpOptionNames lists, in lower case, the options that the core applies and
// those that concern only a server or an earlier Xray release.
var xhttpOptionNames = strings.Fields(`
	host path mode headers xmux downloadsettings nogrpcheader nosseheader
	xpaddingbytes xpaddingobfsmode xpaddingkey xpaddingheader xpaddingplacement xpaddingmethod
	sessionidplacement sessionidkey sessionidtable sessionidlength sessionplacement sessionkey
	seqplacement seqkey uplinkhttpmethod uplinkdataplacement uplinkdatakey uplinkchunksize
	scmaxeachpostbytes scminpostsintervalms scmaxbufferedposts scmaxconcurrentposts
	scstreamupserversecs servermaxheaderbytes keepaliveperiod`)

// These masks only transform the traffic on a socket that the core has protected.
var (
	tcpMaskTypes = []string{"fragment", "header-custom", "sudoku"}
	udpMaskTypes = []string{"header-custom", "mkcp-legacy", "noise", "salamander", "sudoku"}
)

type maskEntry struct{ Type string }

func getXHTTPOptionFeature(text string) string {
	// Malformed JSON is an invalid field, which the protocol reports.
	var options map[string]any
	_ = json.Unmarshal([]byte(text), &options)
	for _, name := range slices.Sorted(maps.Keys(options)) {
		if isSet(options[name]) && !slices.Contains(xhttpOptionNames, strings.ToLower(name)) {
			return "XHTTP " + name
		}
	}
	download, hasDownload := options["downloadSettings"].(map[string]any)
	if !hasDownload {
		return ""
	}
	isXHTTP := download["network"] == "xhttp" || download["network"] == "splithttp"
	if !isXHTTP || isSet(download["finalmask"]) || !slices.Contains([]any{nil, "", "none", "tls", "reality"}, download["security"]) {
		return "XHTTP downloadSettings"
	}
	return ""
}

func getFinalMaskFeature(text string) string {
	// A struct matches keys in any letter case, as Xray's parser does.
	var settings struct{ TCP, UDP []maskEntry }
	_ = json.Unmarshal([]byte(text), &settings)
	return cmp.Or(getMaskFeature(settings.TCP, tcpMaskTypes), getMaskFeature(settings.UDP, udpMaskTypes))
}

func getMaskFeature(masks []maskEntry, supportedTypes []string) string {
	for _, mask := range masks {
		if !slices.Contains(supportedTypes, strings.ToLower(mask.Type)) {
			return strings.TrimSpace("finalmask " + mask.Type)
		}
	}
	return ""
}

// isSet reports whether a JSON value is anything but null, false, 0 or "".
func isSet(value any) bool {
	return value != nil && value != false && value != 0.0 && value != ""
}
