package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type circleHouseholdInput struct {
	ID          string `path:"id" format:"uuid"`
	HouseholdID string `path:"householdId" format:"uuid"`
}

func (h *handlers) registerCircleRoutes(router huma.API) {
	huma.Register(router, newOperation("createCircle", http.MethodPost, "/circles", http.StatusCreated, "Create a circle"),
		func(ctx context.Context, input *bodyInput[dto.CreateCircleRequest]) (*bodyOutput[dto.Circle], error) {
			return newOutput(h.Circles.Create(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("joinCircle", http.MethodPost, "/circles/join", http.StatusOK, "Join a circle"),
		func(ctx context.Context, input *clientIPBodyInput[dto.JoinRequest]) (*bodyOutput[dto.Circle], error) {
			return newOutput(h.Circles.Join(ctx, getCaller(ctx), input.clientIP, input.Body.Code))
		})

	huma.Register(router, newOperation("updateCircle", http.MethodPatch, "/circles/{id}", http.StatusOK, "Rename a circle"),
		func(ctx context.Context, input *idBodyInput[dto.UpdateCircleRequest]) (*bodyOutput[dto.Circle], error) {
			return newOutput(h.Circles.Rename(ctx, getCaller(ctx), input.ID, input.Body.Name))
		})

	huma.Register(router, newOperation("regenerateCircleCode", http.MethodPost, "/circles/{id}/invite-code", http.StatusOK, "Replace the invite code"),
		func(ctx context.Context, input *idInput) (*bodyOutput[dto.Circle], error) {
			return newOutput(h.Circles.RegenerateCode(ctx, getCaller(ctx), input.ID))
		})

	huma.Register(router, newOperation("removeCircleHousehold", http.MethodDelete, "/circles/{id}/households/{householdId}", http.StatusNoContent, "Remove a household, or leave"),
		func(ctx context.Context, input *circleHouseholdInput) (*struct{}, error) {
			return nil, h.Circles.RemoveHousehold(ctx, getCaller(ctx), input.ID, input.HouseholdID)
		})
}
