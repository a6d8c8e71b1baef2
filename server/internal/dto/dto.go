// Package dto declares the API's request and response bodies. Their tags hold the input
// rules: huma enforces them, and the app's types and form limits are generated from them.
//
// A request string is trimmed and reduced to one line before validation. The tag
// format:"multiline" keeps its line breaks, and format:"password" keeps it as sent.
package dto

import "github.com/danielgtaylor/huma/v2"

func newEnumSchema[T ~string](values ...T) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, value := range values {
		schema.Enum = append(schema.Enum, string(value))
	}
	return schema
}

// AssignIfPresent applies one optional field of a PATCH body to target.
func AssignIfPresent[T any](target, field *T) {
	if field != nil {
		*target = *field
	}
}
