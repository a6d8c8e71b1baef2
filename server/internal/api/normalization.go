package api

import (
	"bytes"
	"encoding/json"
	"io"
	"strings"
	"unicode"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"yardlight/server/internal/problem"
)

var (
	lineBreakReplacer  = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\v", "\n", "\f", "\n", "\u0085", "\n", "\u2028", "\n", "\u2029", "\n")
	singleLineReplacer = strings.NewReplacer("\n", " ", "\t", " ")
)

// humaContext renames the embedded field, which would otherwise hide the method Context.
type humaContext = huma.Context

// normalizedContext presents a request's normalized body and path parameters to huma's validation.
type normalizedContext struct {
	humaContext
	body []byte
}

func (c normalizedContext) BodyReader() io.Reader { return bytes.NewReader(c.body) }

func (c normalizedContext) Param(name string) string { return normalizeUUID(c.humaContext.Param(name)) }

func (c normalizedContext) Unwrap() huma.Context { return c.humaContext }

// normalizeRequest rewrites the string fields of the body by their format in registry. Request
// bodies are flat objects; any other body passes through for huma to reject.
func normalizeRequest(ctx huma.Context, registry huma.Registry) (huma.Context, error) {
	body := humafiber.UnwrapV2(ctx).Request().Body()
	requestBody := ctx.Operation().RequestBody
	var fields map[string]any
	if hasFields := requestBody != nil && json.Unmarshal(body, &fields) == nil; !hasFields {
		return normalizedContext{ctx, body}, nil
	}
	schema := registry.SchemaFromRef(requestBody.Content[fiber.MIMEApplicationJSON].Schema.Ref)
	for name, property := range schema.Properties {
		text, isString := fields[name].(string)
		if !isString {
			continue
		}
		if strings.ContainsFunc(text, isForbiddenCharacter) {
			return nil, problem.NewInvalidField(name, "expected string without control characters")
		}
		fields[name] = normalizeString(text, property.Format)
	}
	body, err := json.Marshal(fields)
	return normalizedContext{ctx, body}, err
}

func normalizeString(text, format string) string {
	if format == "password" {
		return text
	}
	text = lineBreakReplacer.Replace(strings.TrimFunc(text, isBlankCharacter))
	switch format {
	case "uuid":
		return normalizeUUID(text)
	case "multiline":
		return text
	default:
		return singleLineReplacer.Replace(text)
	}
}

// normalizeUUID converts the uppercase, unhyphenated, braced and URN spellings, which huma
// accepts, to the one that is stored.
func normalizeUUID(text string) string {
	if parsed, err := uuid.Parse(text); err == nil {
		return parsed.String()
	}
	return text
}

func isForbiddenCharacter(character rune) bool {
	return unicode.IsControl(character) && !unicode.IsSpace(character)
}

// isBlankCharacter includes the zero-width space and the byte order mark of pasted text.
func isBlankCharacter(character rune) bool {
	return unicode.IsSpace(character) || character == '\u200B' || character == '\uFEFF'
}
