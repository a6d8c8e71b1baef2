package api

import (
	"net/http"
	"reflect"

	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
)

// huma is configured through package variables.
func init() {
	huma.DefaultArrayNullable = false
	huma.ValidateStrictCasing = true
	huma.NewErrorWithContext = newHumaError
	// huma derives the error schema from the type that NewError returns.
	huma.NewError = func(int, string, ...error) huma.StatusError { return problem.New(problem.Internal) }
}

func newHumaConfig() huma.Config {
	config := huma.DefaultConfig("Yardlight API", "1.0.0")
	config.CreateHooks = nil
	config.OpenAPIPath, config.DocsPath, config.SchemasPath = "", "", ""
	config.Components.SecuritySchemes = map[string]*huma.SecurityScheme{
		bearerScheme: {Type: "http", Scheme: "bearer", BearerFormat: "JWT"},
	}
	return config
}

// GenerateOpenAPI returns the OpenAPI document as YAML.
func GenerateOpenAPI() ([]byte, error) {
	return new(handlers).registerRoutes(fiber.New()).OpenAPI().YAML()
}

// documentWebSocket adds GET /ws and its frames to the OpenAPI document. Fiber serves the route.
func documentWebSocket(document *huma.OpenAPI) {
	frames := &huma.Schema{OneOf: []*huma.Schema{
		document.Components.Schemas.Schema(reflect.TypeFor[dto.ClientFrame](), true, ""),
		document.Components.Schemas.Schema(reflect.TypeFor[dto.ServerFrame](), true, ""),
	}}
	document.AddOperation(&huma.Operation{
		OperationID: "openWebSocket",
		Method:      http.MethodGet,
		Path:        "/ws",
		Summary:     "Open the WebSocket",
		Responses: map[string]*huma.Response{"101": {
			Description: "JSON text frames in both directions",
			Content:     map[string]*huma.MediaType{"application/json": {Schema: frames}},
		}},
	})
}
