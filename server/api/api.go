// Package api holds the OpenAPI contract, and the types and Gin interface generated from it.
package api

import _ "embed"

//go:generate go tool -modfile=../tools/codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Spec is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte

// The limits of the contract on typed text, in code points.
const (
	MinSearchLength   = 2
	MaxSearchLength   = 100
	MaxChatTextLength = 500
)
