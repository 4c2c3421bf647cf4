package anytls

import (
	"crypto/md5"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/xtls/xray-core/common/crypto"
)

const (
	// stopIfEmpty is a scheme's "c": the packet ends here if its frames are sent.
	stopIfEmpty = 0
	// maxPaddedPacketSize bounds the padding that a server can request for one packet.
	maxPaddedPacketSize = maxFrameDataSize
)

var defaultPaddingScheme = parsePaddingScheme(`stop=8
0=30-30
1=100-400
2=400-500,c,500-1000,c,500-1000,c,500-1000,c,500-1000
3=9-9,500-1000
4=500-1000
5=500-1000
6=500-1000
7=500-1000`)

// paddingScheme sets the sizes of the TLS records of a session's first packets.
// A packet is one write of the session, and packet 0 is the login.
type paddingScheme struct {
	digest [md5.Size]byte
	// stopIndex is the first packet without padding.
	stopIndex int
	rules     map[string]string
}

// parsePaddingScheme returns nil if text has no valid stop line.
func parsePaddingScheme(text string) *paddingScheme {
	rules := map[string]string{}
	for line := range strings.Lines(text) {
		key, value, _ := strings.Cut(strings.TrimSpace(line), "=")
		rules[key] = value
	}
	stopIndex, err := strconv.Atoi(rules["stop"])
	if err != nil {
		return nil
	}
	return &paddingScheme{digest: md5.Sum([]byte(text)), stopIndex: stopIndex, rules: rules}
}

// generateRecordSizes returns a size or stopIfEmpty for each valid item of a packet's rule.
func (scheme *paddingScheme) generateRecordSizes(packetIndex int) (sizes []int) {
	if packetIndex >= scheme.stopIndex {
		return nil
	}
	remainingSize := maxPaddedPacketSize
	for item := range strings.SplitSeq(scheme.rules[strconv.Itoa(packetIndex)], ",") {
		var first, second int
		_, _ = fmt.Sscanf(item, "%d-%d", &first, &second)
		if item == "c" {
			sizes = append(sizes, stopIfEmpty)
		} else if min(first, second) > 0 && max(first, second) <= remainingSize {
			size := int(crypto.RandBetween(int64(min(first, second)), int64(max(first, second))))
			sizes, remainingSize = append(sizes, size), remainingSize-size
		}
	}
	return sizes
}

// splitPacket cuts frames into records of sizes, and fills those with waste frames.
func splitPacket(frames []byte, sizes []int) (records [][]byte) {
	for _, size := range sizes {
		if size == stopIfEmpty && len(frames) == 0 {
			break
		}
		record := slices.Clip(frames[:min(size, len(frames))])
		frames = frames[len(record):]
		if wasteSize := size - len(record) - frameHeaderSize; wasteSize >= 0 {
			record = appendFrame(record, commandWaste, 0, make([]byte, wasteSize))
		}
		if len(record) > 0 {
			records = append(records, record)
		}
	}
	if len(frames) > 0 {
		records = append(records, frames)
	}
	return records
}
