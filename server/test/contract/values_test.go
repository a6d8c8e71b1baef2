package contract

import (
	"encoding/json"
	"slices"
	"strings"

	"github.com/google/uuid"
)

var invalidValuesByType = map[string][]any{
	"string":  {1, true, []any{"text"}, fields{}, "null \x00 byte"},
	"integer": {"10", true, []any{10}, fields{}, 10.5, 1e19, -1e19},
	"number":  {"10", "NaN", true, []any{10}, fields{}, 1e308, -1e308},
	"boolean": {"true", 1, []any{true}, fields{}},
	"array":   {"text", 1, true, fields{}, []any{1}, []any{nil}, []any{fields{}}},
}

var invalidStringsByFormat = map[string][]string{
	"uuid":      {"1", "zzzzzzzz-zzzz-zzzz-zzzz-zzzzzzzzzzzz", uuid.Nil.String() + "0"},
	"email":     {"maya", "maya@", "@example.com", "maya@example.com, sam@example.com", "Maya <maya@example.com>"},
	"date":      {"today", "2027-02-30", "2027-1-2", "12027-01-12", "2027-01-12T00:00:00Z"},
	"date-time": {"now", "2027-01-11", "2027-01-11T25:00:00Z", "2027-01-11T15:00:00", "12027-01-11T15:00:00Z"},
}

// extremeStringsByFormat holds values that have the format, but that no phone is likely to send.
var extremeStringsByFormat = map[string][]string{
	"":          {"", "%_\\'\"<&>"},
	"multiline": {"", "%_\\'\"\n<&>"},
	"password":  {"", strings.Repeat("x", 1000)},
	"uuid":      {uuid.Nil.String()},
	"email":     {`"maya lindqvist"@example.com`, "måya@exämple.com"},
	"date":      {"0000-01-01", "9999-12-31"},
	"date-time": {"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59"},
}

// listInvalidValues returns JSON values that each break one rule of s.
func (s schema) listInvalidValues() []any {
	values := slices.Clone(invalidValuesByType[s.Type])
	for _, text := range s.listInvalidStrings() {
		values = append(values, text)
	}
	if s.Minimum != nil {
		values = append(values, *s.Minimum-1)
	}
	if s.Maximum != nil {
		values = append(values, *s.Maximum+1)
	}
	if s.MaxItems != nil {
		values = append(values, make([]string, *s.MaxItems+1))
	}
	return values
}

func (s schema) listInvalidStrings() []string {
	values := slices.Clone(invalidStringsByFormat[s.Format])
	if s.MinLength != nil {
		values = append(values, strings.Repeat("x", *s.MinLength-1))
	}
	if s.MaxLength != nil {
		values = append(values, strings.Repeat("x", *s.MaxLength+1))
	}
	if s.Enum != nil {
		values = append(values, "", "unknown", strings.ToUpper(s.Enum[0]))
	}
	if s.Pattern != "" {
		values = append(values, "noon", "24:00", "08:60")
	}
	return values
}

// listExtremeValues returns JSON values at the boundaries of s, which an operation may accept or refuse.
func (s schema) listExtremeValues() []any {
	var values []any
	for _, text := range s.listExtremeStrings() {
		values = append(values, text)
	}
	if s.MaxLength != nil {
		values = append(values, json.RawMessage(`"lone surrogate \ud83d"`))
	}
	if s.Minimum != nil {
		values = append(values, *s.Minimum)
	}
	if s.Maximum != nil {
		values = append(values, *s.Maximum)
	}
	if s.MaxItems != nil {
		values = append(values, slices.Repeat([]string{uuid.Nil.String()}, *s.MaxItems))
	}
	return values
}

func (s schema) listExtremeStrings() []string {
	if s.Type != "string" {
		return nil
	}
	values := slices.Clone(extremeStringsByFormat[s.Format])
	if s.MaxLength != nil {
		values = append(values, strings.Repeat("🐕", *s.MaxLength))
	}
	return values
}
