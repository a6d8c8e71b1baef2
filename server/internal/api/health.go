package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"
)

func (h *handlers) registerHealthRoutes(router huma.API) {
	huma.Register(router, newPublicOperation("getHealth", http.MethodGet, "/healthz", http.StatusNoContent, "Check the database connection"),
		func(ctx context.Context, _ *struct{}) (*struct{}, error) {
			return nil, h.DB.CheckHealth(ctx)
		})
}
