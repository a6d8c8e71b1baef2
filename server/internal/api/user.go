package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerUserRoutes(router huma.API) {
	huma.Register(router, newOperation("updateUser", http.MethodPatch, "/me", http.StatusOK, "Change settings"),
		func(ctx context.Context, input *bodyInput[dto.UpdateUserRequest]) (*bodyOutput[dto.User], error) {
			return newOutput(h.Users.Update(ctx, getCaller(ctx), input.Body))
		})

	huma.Register(router, newOperation("deleteUser", http.MethodDelete, "/me", http.StatusNoContent, "Delete the account"),
		func(ctx context.Context, _ *struct{}) (*struct{}, error) {
			return nil, h.Users.Delete(ctx, getCaller(ctx))
		})

	huma.Register(router, newOperation("setPassword", http.MethodPut, "/me/password", http.StatusNoContent, "Set the password"),
		func(ctx context.Context, input *clientIPBodyInput[dto.SetPasswordRequest]) (*struct{}, error) {
			return nil, h.Auth.SetPassword(ctx, getCaller(ctx), input.clientIP, input.Body)
		})
}
