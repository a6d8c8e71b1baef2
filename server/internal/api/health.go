package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"
)

func (h *handlers) registerHealthRoutes(router huma.API) {
	declare[struct{}, struct{}](router, newPublicOperation("getHealth", http.MethodGet, "/healthz", http.StatusNoContent, "Check the database connection"))
}
