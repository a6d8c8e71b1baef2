package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerAuthRoutes(router huma.API) {
	declare[bodyInput[dto.SignUpRequest], bodyOutput[dto.Session]](router, newPublicOperation("signUp", http.MethodPost, "/auth/signup", http.StatusCreated, "Create an account"))
	declare[bodyInput[dto.LoginRequest], bodyOutput[dto.Session]](router, newPublicOperation("logIn", http.MethodPost, "/auth/login", http.StatusOK, "Sign in with a password"))
	declare[bodyInput[dto.EmailCodeRequest], struct{}](router, newPublicOperation("requestEmailCode", http.MethodPost, "/auth/code/request", http.StatusNoContent, "E-mail a one-time code"))
	declare[bodyInput[dto.VerifyEmailCodeRequest], bodyOutput[dto.Session]](router, newPublicOperation("verifyEmailCode", http.MethodPost, "/auth/code/verify", http.StatusOK, "Sign in with a one-time code"))
	declare[struct{}, struct{}](router, newOperation("logOut", http.MethodPost, "/auth/logout", http.StatusNoContent, "Revoke the session"))
}
