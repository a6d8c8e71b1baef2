package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerPlanRoutes(router huma.API) {
	declare[bodyInput[dto.CreatePlanRequest], bodyOutput[dto.Plan]](router, newOperation("createPlan", http.MethodPost, "/plans", http.StatusCreated, "Create a plan"))
	declare[idBodyInput[dto.UpdatePlanRequest], bodyOutput[dto.Plan]](router, newOperation("updatePlan", http.MethodPatch, "/plans/{id}", http.StatusOK, "Edit a plan"))
	declare[idInput, struct{}](router, newOperation("deletePlan", http.MethodDelete, "/plans/{id}", http.StatusNoContent, "Delete a plan"))
}
