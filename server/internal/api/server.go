// Package api is the HTTP layer: routes, authentication and error mapping. It holds no rules.
package api

import (
	"bufio"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gofiber/fiber/v2"
	fiberrecover "github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/jonboulle/clockwork"

	"yardlight/server/internal/activity"
	"yardlight/server/internal/auth"
	"yardlight/server/internal/circle"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dog"
	"yardlight/server/internal/household"
	"yardlight/server/internal/message"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/outing"
	"yardlight/server/internal/plan"
	"yardlight/server/internal/problem"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/realtime"
	"yardlight/server/internal/snapshot"
	"yardlight/server/internal/user"
	"yardlight/server/internal/waitqueue"
)

const (
	maxBodyBytes = 16 << 10
	readTimeout  = 15 * time.Second
	writeTimeout = 30 * time.Second
	idleTimeout  = 3 * time.Minute
)

// Dependencies is everything that the handlers call.
type Dependencies struct {
	DB           *database.DB
	Hub          *realtime.Hub
	Clock        clockwork.Clock
	Logger       *slog.Logger
	WriteLimiter *ratelimit.WriteLimiter

	Auth          *auth.Service
	Users         *user.Service
	Households    *household.Service
	Circles       *circle.Service
	Dogs          *dog.Service
	Outings       *outing.Service
	WaitQueue     *waitqueue.Service
	Activity      *activity.Service
	Plans         *plan.Service
	Messages      *message.Service
	Notifications *notification.Service
	Snapshots     *snapshot.Service
}

type handlers struct {
	Dependencies
}

// NewServer returns the Fiber app with every route. X-Forwarded-For is read only on connections
// from trustedProxies, which are IP addresses or CIDR ranges.
func NewServer(dependencies Dependencies, trustedProxies []string) *fiber.App {
	h := &handlers{dependencies}
	server := fiber.New(fiber.Config{
		// Without Immutable, request strings point into buffers that the next request reuses.
		Immutable:                    true,
		BodyLimit:                    maxBodyBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		EnableTrustedProxyCheck:      true,
		TrustedProxies:               trustedProxies,
		DisableDefaultDate:           true,
		DisablePreParseMultipartForm: true,
		DisableStartupMessage:        true,
		// Only errors in reading a request arrive here, and they bypass the middleware.
		ErrorHandler: func(c *fiber.Ctx, err error) error { return h.serveRequest(c, func() error { return err }) },
	})
	server.Use(
		func(c *fiber.Ctx) error { return h.serveRequest(c, c.Next) },
		fiberrecover.New(fiberrecover.Config{
			EnableStackTrace:  true,
			StackTraceHandler: func(_ *fiber.Ctx, value any) { h.logPanic(value) },
		}),
		rejectContentEncoding,
		compressResponse,
	)
	h.registerRoutes(server)
	return server
}

// setCommonHeaders takes Date from the injected clock, because the app corrects its timers by it.
// fasthttp ignores Set for that header but keeps a parsed one. Parsing resets the other headers,
// so it must come first.
func (h *handlers) setCommonHeaders(c *fiber.Ctx) error {
	head := "HTTP/1.1 200 OK\r\nContent-Length: 0\r\nDate: " + h.Clock.Now().UTC().Format(http.TimeFormat) + "\r\n\r\n"
	if err := c.Response().Header.Read(bufio.NewReaderSize(strings.NewReader(head), len(head))); err != nil {
		return err
	}
	c.Response().Header.SetStatusMessage(nil)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return nil
}

// serveRequest sets the common headers, calls next and writes its error as a Problem. It logs a
// 4xx or 5xx response by its route pattern, since a path can hold an invite code.
func (h *handlers) serveRequest(c *fiber.Ctx, next func() error) error {
	if err := h.setCommonHeaders(c); err != nil {
		return err
	}
	if err := next(); err != nil {
		if err := writeProblem(c, err); err != nil {
			return err
		}
	}
	switch status := c.Response().StatusCode(); {
	case status >= http.StatusInternalServerError:
		h.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "status", status, "error", c.Locals(causeKey{}))
	case status >= http.StatusBadRequest:
		h.Logger.Info("request rejected", "method", c.Method(), "route", c.Route().Path, "status", status)
	}
	return nil
}

func (h *handlers) logPanic(value any) {
	h.Logger.Error("panic", "value", value, "stack", string(debug.Stack()))
}

// rejectContentEncoding refuses compressed bodies, because BodyLimit does not bound decompression.
func rejectContentEncoding(c *fiber.Ctx) error {
	for _, encoding := range c.Request().Header.PeekAll(fiber.HeaderContentEncoding) {
		if len(encoding) > 0 {
			return problem.New(problem.UnsupportedMediaType)
		}
	}
	return c.Next()
}
