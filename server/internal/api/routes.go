package api

import (
	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/gofiber/fiber/v2"
)

func (h *handlers) registerRoutes(server *fiber.App) huma.API {
	router := humafiber.NewV2(server, newHumaConfig())
	router.UseMiddleware(
		newMiddleware(h.authenticateRequest),
		newMiddleware(func(ctx huma.Context) (huma.Context, error) {
			return normalizeRequest(ctx, router.OpenAPI().Components.Schemas)
		}),
	)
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
	registerInvitationRoutes(server)
	h.registerWebSocketRoute(server)
	documentWebSocket(router.OpenAPI())
	return router
}
