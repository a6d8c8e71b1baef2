package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type syncInput struct {
	Since string `query:"since" doc:"The cursor of the last response. Absent or unreadable: every section."`
}

func (h *handlers) registerSyncRoutes(router huma.API) {
	declare[syncInput, bodyOutput[dto.Snapshot]](router, newOperation("getSnapshot", http.MethodGet, "/sync", http.StatusOK, "Get the changed sections, or 204"))
}
