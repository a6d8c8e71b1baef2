package api

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/problem"
)

// huma is configured through package variables.
func init() {
	huma.DefaultArrayNullable = false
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
