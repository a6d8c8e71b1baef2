package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

type memberInput struct {
	ID     string `path:"id" format:"uuid"`
	UserID string `path:"userId" format:"uuid"`
}

func (h *handlers) registerHouseholdRoutes(router huma.API) {
	huma.Register(router, newOperation("createHousehold", http.MethodPost, "/households", http.StatusCreated, "Create a household"),
		func(ctx context.Context, input *bodyInput[dto.CreateHouseholdRequest]) (*bodyOutput[dto.Household], error) {
			return newOutput(h.Households.Create(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("joinHousehold", http.MethodPost, "/households/join", http.StatusOK, "Join a household"),
		func(ctx context.Context, input *clientIPBodyInput[dto.JoinRequest]) (*bodyOutput[dto.Household], error) {
			return newOutput(h.Households.Join(ctx, getCaller(ctx), input.clientIP, input.Body.Code))
		})

	huma.Register(router, newOperation("updateHousehold", http.MethodPatch, "/households/{id}", http.StatusOK, "Change the name or home pin"),
		func(ctx context.Context, input *idBodyInput[dto.UpdateHouseholdRequest]) (*bodyOutput[dto.Household], error) {
			return newOutput(h.Households.Update(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("deleteHousehold", http.MethodDelete, "/households/{id}", http.StatusNoContent, "Delete the household"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Households.Delete(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("regenerateHouseholdCode", http.MethodPost, "/households/{id}/invite-code", http.StatusOK, "Replace the invite code"),
		func(ctx context.Context, input *idInput) (*bodyOutput[dto.Household], error) {
			return newOutput(h.Households.RegenerateCode(ctx, getCaller(ctx), input.ID))
		})

	huma.Register(router, newOperation("transferAdmin", http.MethodPut, "/households/{id}/admin", http.StatusOK, "Transfer the admin role"),
		func(ctx context.Context, input *idBodyInput[dto.TransferAdminRequest]) (*bodyOutput[dto.Household], error) {
			return newOutput(h.Households.TransferAdmin(ctx, getCaller(ctx), input.ID, input.Body.UserID))
		})

	huma.Register(router, newOperation("removeMember", http.MethodDelete, "/households/{id}/members/{userId}", http.StatusNoContent, "Remove a member, or leave"),
		func(ctx context.Context, input *memberInput) (*struct{}, error) {
			return nil, h.Households.RemoveMember(ctx, getCaller(ctx), input.ID, input.UserID)
		})
}
