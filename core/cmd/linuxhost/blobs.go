//go:build linux

package main

import (
	"errors"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
)

// blobStore keeps each blob in a plain file. Only Kotlin encrypts them.
type blobStore struct {
	directory  string
	writeMutex sync.Mutex
}

func (store *blobStore) ReadBlob(name string) ([]byte, error) {
	data, err := os.ReadFile(filepath.Join(store.directory, name))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, nil
	}
	return data, err
}

func (store *blobStore) WriteBlob(name string, data []byte) error {
	store.writeMutex.Lock()
	defer store.writeMutex.Unlock()
	path := filepath.Join(store.directory, name)
	if len(data) == 0 {
		return os.RemoveAll(path)
	}
	if err := os.WriteFile(path+".tmp", data, 0o600); err != nil {
		return err
	}
	return os.Rename(path+".tmp", path)
}
