// Package api is the HTTP layer: routes, authentication and error mapping. It holds no rules.
package api

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v2"
)

type handlers struct{}

func (h *handlers) registerRoutes(server *fiber.App) huma.API {
	router := humafiber.NewV2(server, newHumaConfig())
	h.registerAuthRoutes(router)
	h.registerUserRoutes(router)
	h.registerDeviceRoutes(router)
	h.registerHouseholdRoutes(router)
	h.registerCircleRoutes(router)
	h.registerDogRoutes(router)
	h.registerOutingRoutes(router)
	h.registerPlanRoutes(router)
	h.registerMessageRoutes(router)
	h.registerSyncRoutes(router)
	h.registerHealthRoutes(router)
	documentWebSocket(router.OpenAPI())
	return router
}
