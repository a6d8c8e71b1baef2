package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerAuthRoutes(router huma.API) {
	huma.Register(router, newPublicOperation("signUp", http.MethodPost, "/auth/signup", http.StatusCreated, "Create an account"),
		func(ctx context.Context, input *clientIPBodyInput[dto.SignUpRequest]) (*bodyOutput[dto.Session], error) {
			return newOutput(h.Auth.SignUp(ctx, input.clientIP, input.Body))
		})

	huma.Register(router, newPublicOperation("logIn", http.MethodPost, "/auth/login", http.StatusOK, "Sign in with a password"),
		func(ctx context.Context, input *clientIPBodyInput[dto.LoginRequest]) (*bodyOutput[dto.Session], error) {
			return newOutput(h.Auth.LogIn(ctx, input.clientIP, input.Body))
		})

	huma.Register(router, newPublicOperation("requestEmailCode", http.MethodPost, "/auth/code/request", http.StatusNoContent, "E-mail a one-time code"),
		func(ctx context.Context, input *clientIPBodyInput[dto.EmailCodeRequest]) (*struct{}, error) {
			return nil, h.Auth.RequestEmailCode(ctx, input.clientIP, input.Body)
		})

	huma.Register(router, newPublicOperation("verifyEmailCode", http.MethodPost, "/auth/code/verify", http.StatusOK, "Sign in with a one-time code"),
		func(ctx context.Context, input *clientIPBodyInput[dto.VerifyEmailCodeRequest]) (*bodyOutput[dto.Session], error) {
			return newOutput(h.Auth.VerifyEmailCode(ctx, input.clientIP, input.Body))
		})

	huma.Register(router, newOperation("logOut", http.MethodPost, "/auth/logout", http.StatusNoContent, "Revoke the session"),
		func(ctx context.Context, _ *struct{}) (*struct{}, error) {
			return nil, h.Auth.LogOut(ctx, getCaller(ctx))
		})
}
