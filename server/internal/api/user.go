package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerUserRoutes(router huma.API) {
	declare[bodyInput[dto.UpdateUserRequest], bodyOutput[dto.User]](router, newOperation("updateUser", http.MethodPatch, "/me", http.StatusOK, "Change settings"))
	declare[struct{}, struct{}](router, newOperation("deleteUser", http.MethodDelete, "/me", http.StatusNoContent, "Delete the account"))
	declare[bodyInput[dto.SetPasswordRequest], struct{}](router, newOperation("setPassword", http.MethodPut, "/me/password", http.StatusNoContent, "Set the password"))
}
