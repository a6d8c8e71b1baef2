package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerDeviceRoutes(router huma.API) {
	huma.Register(router, newOperation("registerDevice", http.MethodPost, "/devices", http.StatusNoContent, "Register the session's device"),
		func(ctx context.Context, input *bodyInput[dto.RegisterDeviceRequest]) (*struct{}, error) {
			return nil, h.Notifications.RegisterDevice(ctx, getCaller(ctx), input.Body)
		})

	huma.Register(router, newOperation("unregisterDevice", http.MethodDelete, "/devices", http.StatusNoContent, "Unregister the session's device"),
		func(ctx context.Context, _ *struct{}) (*struct{}, error) {
			return nil, h.Notifications.UnregisterDevice(ctx, getCaller(ctx))
		})
}
