package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type memberInput struct {
	ID     string `path:"id" format:"uuid"`
	UserID string `path:"userId" format:"uuid"`
}

func (h *handlers) registerHouseholdRoutes(router huma.API) {
	declare[bodyInput[dto.CreateHouseholdRequest], bodyOutput[dto.Household]](router, newOperation("createHousehold", http.MethodPost, "/households", http.StatusCreated, "Create a household"))
	declare[bodyInput[dto.JoinRequest], bodyOutput[dto.Household]](router, newOperation("joinHousehold", http.MethodPost, "/households/join", http.StatusOK, "Join a household"))
	declare[idBodyInput[dto.UpdateHouseholdRequest], bodyOutput[dto.Household]](router, newOperation("updateHousehold", http.MethodPatch, "/households/{id}", http.StatusOK, "Change the name or home pin"))
	declare[idInput, struct{}](router, newOperation("deleteHousehold", http.MethodDelete, "/households/{id}", http.StatusNoContent, "Delete the household"))
	declare[idInput, bodyOutput[dto.Household]](router, newOperation("regenerateHouseholdCode", http.MethodPost, "/households/{id}/invite-code", http.StatusOK, "Replace the invite code"))
	declare[idBodyInput[dto.TransferAdminRequest], bodyOutput[dto.Household]](router, newOperation("transferAdmin", http.MethodPut, "/households/{id}/admin", http.StatusOK, "Transfer the admin role"))
	declare[memberInput, struct{}](router, newOperation("removeMember", http.MethodDelete, "/households/{id}/members/{userId}", http.StatusNoContent, "Remove a member, or leave"))
}
