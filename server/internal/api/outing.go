package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerOutingRoutes(router huma.API) {
	huma.Register(router, newOperation("changeDogState", http.MethodPost, "/dogs/{id}/state", http.StatusOK, "Let a dog out or bring it in"),
		func(ctx context.Context, input *idBodyInput[dto.StateChangeRequest]) (*bodyOutput[dto.DogState], error) {
			return newOutput(h.Outings.ChangeState(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("createWaitRequest", http.MethodPut, "/dogs/{id}/wait-request", http.StatusOK, "Add a dog to the wait queue"),
		func(ctx context.Context, input *idInput) (*bodyOutput[dto.WaitRequest], error) {
			return newOutput(h.WaitQueue.Create(ctx, getCaller(ctx), input.ID))
		})

	huma.Register(router, newOperation("deleteWaitRequest", http.MethodDelete, "/dogs/{id}/wait-request", http.StatusNoContent, "Remove a dog from the wait queue"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.WaitQueue.Delete(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("listOutings", http.MethodGet, "/outings", http.StatusOK, "List the household's outings"),
		func(ctx context.Context, input *pageInput) (*bodyOutput[dto.OutingPage], error) {
			return newOutput(h.Outings.List(ctx, getCaller(ctx), input.Cursor))
		})

	huma.Register(router, newOperation("extendOuting", http.MethodPost, "/outings/{id}/extend", http.StatusOK, "Move the auto-return deadline"),
		func(ctx context.Context, input *idBodyInput[dto.ExtendOutingRequest]) (*bodyOutput[dto.DogState], error) {
			return newOutput(h.Outings.Extend(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("getActivity", http.MethodGet, "/activity", http.StatusOK, "Summarize the last 7 days"),
		func(ctx context.Context, _ *struct{}) (*bodyOutput[dto.Activity], error) {
			return newOutput(h.Activity.Get(ctx, getCaller(ctx)))
		})
}
