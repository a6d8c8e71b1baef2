package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerDogRoutes(router huma.API) {
	huma.Register(router, newOperation("createDog", http.MethodPost, "/dogs", http.StatusCreated, "Add a dog"),
		func(ctx context.Context, input *bodyInput[dto.CreateDogRequest]) (*bodyOutput[dto.Dog], error) {
			return newOutput(h.Dogs.Create(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("updateDog", http.MethodPatch, "/dogs/{id}", http.StatusOK, "Edit, archive or restore a dog"),
		func(ctx context.Context, input *idBodyInput[dto.UpdateDogRequest]) (*bodyOutput[dto.Dog], error) {
			return newOutput(h.Dogs.Update(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("createTriggerLink", http.MethodPost, "/trigger-links", http.StatusCreated, "Create a trigger link"),
		func(ctx context.Context, input *bodyInput[dto.CreateTriggerLinkRequest]) (*bodyOutput[dto.TriggerLink], error) {
			return newOutput(h.Dogs.CreateTriggerLink(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("deleteTriggerLink", http.MethodDelete, "/trigger-links/{id}", http.StatusNoContent, "Delete a trigger link"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Dogs.DeleteTriggerLink(ctx, getCaller(ctx), input.ID)
		})
}
