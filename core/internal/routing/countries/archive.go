package countries

import (
	"archive/zip"
	"bufio"
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"maps"
	"net/netip"
	"slices"

	"go4.org/netipx"
)

// halfOffsets are the positions of the two 64-bit halves of an address.
var halfOffsets = [...]int{0, 8}

// EncodeArchive returns a ZIP file with one entry per country code. An entry lists
// the first and last address of each range, as differences from the previous address.
func EncodeArchive(rangesByCountry map[string]Ranges) ([]byte, error) {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	for _, countryCode := range slices.Sorted(maps.Keys(rangesByCountry)) {
		entry, err := writer.Create(countryCode)
		if err != nil {
			return nil, err
		}
		if _, err := entry.Write(encodeRanges(rangesByCountry[countryCode])); err != nil {
			return nil, err
		}
	}
	err := writer.Close()
	return archive.Bytes(), err
}

// DecodeArchive reads the ranges of countryCode from the result of EncodeArchive.
func DecodeArchive(archive []byte, countryCode string) (Ranges, error) {
	reader, err := zip.NewReader(bytes.NewReader(archive), int64(len(archive)))
	if err != nil {
		return nil, err
	}
	entry, err := reader.Open(countryCode)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	defer entry.Close()
	return decodeRanges(bufio.NewReader(entry))
}

func encodeRanges(ranges Ranges) []byte {
	var encoded []byte
	var previous netip.Addr
	for _, current := range ranges {
		encoded = appendAddress(encoded, previous, current.From())
		encoded = appendAddress(encoded, current.From(), current.To())
		previous = current.To()
	}
	return encoded
}

func decodeRanges(reader io.ByteReader) (Ranges, error) {
	var ranges Ranges
	var last netip.Addr
	for {
		first, err := readAddress(reader, last)
		if errors.Is(err, io.EOF) {
			// The copy releases the capacity that append reserved.
			return slices.Clone(ranges), nil
		}
		if err == nil {
			last, err = readAddress(reader, first)
		}
		if err != nil {
			return nil, fmt.Errorf("decode range %d: %w", len(ranges), err)
		}
		ranges = append(ranges, netipx.IPRangeFrom(first, last))
	}
}

func appendAddress(encoded []byte, previous, address netip.Addr) []byte {
	previousBytes, addressBytes := previous.As16(), address.As16()
	for _, offset := range halfOffsets {
		difference := binary.BigEndian.Uint64(addressBytes[offset:]) - binary.BigEndian.Uint64(previousBytes[offset:])
		encoded = binary.AppendVarint(encoded, int64(difference))
	}
	return encoded
}

func readAddress(reader io.ByteReader, previous netip.Addr) (netip.Addr, error) {
	addressBytes := previous.As16()
	for _, offset := range halfOffsets {
		difference, err := binary.ReadVarint(reader)
		if err != nil {
			return netip.Addr{}, err
		}
		half := addressBytes[offset:]
		binary.BigEndian.PutUint64(half, binary.BigEndian.Uint64(half)+uint64(difference))
	}
	return netip.AddrFrom16(addressBytes).Unmap(), nil
}
