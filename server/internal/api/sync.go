package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type syncInput struct {
	Since string `query:"since" doc:"The cursor of the last response. Absent or unreadable: every section."`
}

type syncOutput struct {
	Status int
	// huma writes no body with status 204.
	Body dto.Snapshot
}

func (h *handlers) registerSyncRoutes(router huma.API) {
	huma.Register(router, newOperation("getSnapshot", http.MethodGet, "/sync", http.StatusOK, "Get the changed sections, or 204"),
		func(ctx context.Context, input *syncInput) (*syncOutput, error) {
			snapshot, err := h.Snapshots.Get(ctx, getCaller(ctx), input.Since)
			switch {
			case err != nil:
				return nil, err
			case snapshot == nil:
				return &syncOutput{Status: http.StatusNoContent}, nil
			default:
				return &syncOutput{Status: http.StatusOK, Body: *snapshot}, nil
			}
		})
}
