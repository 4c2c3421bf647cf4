package contract

import "encoding/json"

// EncodeJSON returns the JSON text of a message, or an empty string for a value
// that JSON cannot represent.
func EncodeJSON(message any) string {
	encoded, _ := json.Marshal(message)
	return string(encoded)
}
