package upstream

import "encoding/json"

// LenientList decodes a JSON array and skips each element that does not fit T.
type LenientList[T any] []T

// UnmarshalJSON implements json.Unmarshaler.
func (l *LenientList[T]) UnmarshalJSON(data []byte) error {
	var elements []json.RawMessage
	if err := json.Unmarshal(data, &elements); err != nil {
		return err
	}
	*l = make([]T, 0, len(elements))
	for _, element := range elements {
		var value T
		if json.Unmarshal(element, &value) == nil {
			*l = append(*l, value)
		}
	}
	return nil
}
