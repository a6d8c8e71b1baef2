package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type circleHouseholdInput struct {
	ID          string `path:"id" format:"uuid"`
	HouseholdID string `path:"householdId" format:"uuid"`
}

func (h *handlers) registerCircleRoutes(router huma.API) {
	declare[bodyInput[dto.CreateCircleRequest], bodyOutput[dto.Circle]](router, newOperation("createCircle", http.MethodPost, "/circles", http.StatusCreated, "Create a circle"))
	declare[bodyInput[dto.JoinRequest], bodyOutput[dto.Circle]](router, newOperation("joinCircle", http.MethodPost, "/circles/join", http.StatusOK, "Join a circle"))
	declare[idBodyInput[dto.UpdateCircleRequest], bodyOutput[dto.Circle]](router, newOperation("updateCircle", http.MethodPatch, "/circles/{id}", http.StatusOK, "Rename a circle"))
	declare[idInput, bodyOutput[dto.Circle]](router, newOperation("regenerateCircleCode", http.MethodPost, "/circles/{id}/invite-code", http.StatusOK, "Replace the invite code"))
	declare[circleHouseholdInput, struct{}](router, newOperation("removeCircleHousehold", http.MethodDelete, "/circles/{id}/households/{householdId}", http.StatusNoContent, "Remove a household, or leave"))
}
