package testplatform

import (
	"slices"
	"sync"
)

// BlobStore is an in-memory contract.BlobStore. Its zero value is empty.
type BlobStore struct {
	blobs sync.Map
}

// ReadBlob returns the data of the last WriteBlob for name.
func (store *BlobStore) ReadBlob(name string) ([]byte, error) {
	stored, _ := store.blobs.Load(name)
	data, _ := stored.([]byte)
	return slices.Clone(data), nil
}

// WriteBlob stores a copy of data.
func (store *BlobStore) WriteBlob(name string, data []byte) error {
	store.blobs.Store(name, slices.Clone(data))
	return nil
}
