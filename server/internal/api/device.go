package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerDeviceRoutes(router huma.API) {
	declare[bodyInput[dto.RegisterDeviceRequest], struct{}](router, newOperation("registerDevice", http.MethodPost, "/devices", http.StatusNoContent, "Register the session's device"))
	declare[struct{}, struct{}](router, newOperation("unregisterDevice", http.MethodDelete, "/devices", http.StatusNoContent, "Unregister the session's device"))
}
