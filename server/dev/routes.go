package main

import (
	"net/http"
	"net/url"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"yardlight/server/internal/app"
	"yardlight/server/test/fake"
)

type devServer struct {
	*app.App
	clock  *adjustableClock
	mail   *fake.MailSender
	pushes *fake.PushSender
	logins []testLogin
}

func (s *devServer) registerDevRoutes() {
	routes := s.HTTP.Group("/dev")
	routes.Get("/logins", func(c *fiber.Ctx) error { return c.JSON(s.logins) })
	routes.Get("/mail", s.listEmails)
	routes.Get("/pushes", func(c *fiber.Ctx) error { return c.JSON(s.pushes.ListPushes()) })
	routes.Post("/clock/advance", s.advanceClock)
}

func (s *devServer) listEmails(c *fiber.Ctx) error {
	emails := []fiber.Map{}
	for _, message := range s.mail.ListMessages() {
		emails = append(emails, fiber.Map{"to": message.To, "subject": message.Subject})
	}
	return c.JSON(emails)
}

func (s *devServer) advanceClock(c *fiber.Ctx) error {
	var request struct{ Seconds float64 }
	if err := c.BodyParser(&request); err != nil {
		return fiber.ErrBadRequest
	}
	s.clock.advanceTime(time.Duration(request.Seconds * float64(time.Second)))
	if err := s.RunJobs(c.UserContext()); err != nil {
		return err
	}
	return c.JSON(fiber.Map{"now": s.clock.Now()})
}

// allowPreviewOrigin adds CORS headers for pages on another port of the same host. It wraps the
// whole handler, because Fiber middleware must be registered before the routes.
func (s *devServer) allowPreviewOrigin() {
	server := s.HTTP.Server()
	handleRequest := server.Handler
	server.Handler = func(ctx *fasthttp.RequestCtx) {
		if ctx.IsOptions() {
			ctx.SetStatusCode(http.StatusNoContent)
		} else {
			handleRequest(ctx)
		}
		origin, err := url.Parse(string(ctx.Request.Header.Peek(fiber.HeaderOrigin)))
		target := url.URL{Host: string(ctx.Host())}
		if err != nil || origin.Hostname() != target.Hostname() {
			return
		}
		headers := &ctx.Response.Header
		headers.Set(fiber.HeaderAccessControlAllowOrigin, origin.String())
		headers.Set(fiber.HeaderAccessControlAllowMethods, "*")
		headers.Set(fiber.HeaderAccessControlAllowHeaders, "Authorization, Content-Type")
		headers.Set(fiber.HeaderAccessControlExposeHeaders, "Date, Retry-After")
	}
}
