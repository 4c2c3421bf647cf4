// Command generate writes the archive of package countries, in whose directory
// it runs. COUNTRY_CSV_PATH names a newer CSV file than the npm package has.
package main

import (
	"bytes"
	"io"
	"log"
	"os"

	"homeport/core/internal/routing/countries"
)

const packageDirectory = "../../../../node_modules/@ip-location-db/dbip-country/"

func main() {
	csvPaths := []string{packageDirectory + "dbip-country-ipv4.csv", packageDirectory + "dbip-country-ipv6.csv"}
	if csvPath := os.Getenv("COUNTRY_CSV_PATH"); csvPath != "" {
		csvPaths = []string{csvPath}
	}
	if err := writeArchive(csvPaths); err != nil {
		log.Fatal(err)
	}
}

func writeArchive(csvPaths []string) error {
	var inputs []io.Reader
	for _, csvPath := range csvPaths {
		file, err := os.Open(csvPath)
		if err != nil {
			return err
		}
		defer file.Close()
		inputs = append(inputs, file)
	}
	rangesByCountry, err := countries.ParseCSV(io.MultiReader(inputs...))
	if err != nil {
		return err
	}
	archive, err := countries.EncodeArchive(rangesByCountry)
	if err != nil {
		return err
	}
	// An unchanged file is not rewritten, because a concurrent build may be reading it.
	if current, err := os.ReadFile(countries.ArchivePath); err == nil && bytes.Equal(current, archive) {
		return nil
	}
	return os.WriteFile(countries.ArchivePath, archive, 0o644)
}
