package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerPlanRoutes(router huma.API) {
	huma.Register(router, newOperation("createPlan", http.MethodPost, "/plans", http.StatusCreated, "Create a plan"),
		func(ctx context.Context, input *bodyInput[dto.CreatePlanRequest]) (*bodyOutput[dto.Plan], error) {
			return newOutput(h.Plans.Create(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("updatePlan", http.MethodPatch, "/plans/{id}", http.StatusOK, "Edit a plan"),
		func(ctx context.Context, input *idBodyInput[dto.UpdatePlanRequest]) (*bodyOutput[dto.Plan], error) {
			return newOutput(h.Plans.Update(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("deletePlan", http.MethodDelete, "/plans/{id}", http.StatusNoContent, "Delete a plan"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Plans.Delete(ctx, getCaller(ctx), input.ID)
		})
}
