package countries

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"

	"go4.org/netipx"
)

// ParseCSV reads rows of "first address,last address,country code".
func ParseCSV(input io.Reader) (map[string]Ranges, error) {
	reader := csv.NewReader(input)
	reader.FieldsPerRecord, reader.ReuseRecord = 3, true
	rangesByCountry := map[string]Ranges{}
	for rowNumber := 1; ; rowNumber++ {
		row, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		addressRange, err := netipx.ParseIPRange(row[0] + "-" + row[1])
		if err != nil {
			return nil, fmt.Errorf("row %d: %w", rowNumber, err)
		}
		rangesByCountry[row[2]] = append(rangesByCountry[row[2]], addressRange)
	}
	for _, ranges := range rangesByCountry {
		slices.SortFunc(ranges, func(left, right netipx.IPRange) int { return left.From().Compare(right.From()) })
	}
	return rangesByCountry, nil
}
