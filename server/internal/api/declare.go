package api

import (
	"context"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/problem"
)

// declare adds an operation that has no handler yet to the OpenAPI document.
func declare[I, O any](router huma.API, operation huma.Operation) {
	huma.Register(router, operation, func(context.Context, *I) (*O, error) {
		return nil, problem.New(problem.NotFound)
	})
}
