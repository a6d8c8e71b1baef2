package api

import (
	"crypto/sha256"
	"embed"
	"encoding/base64"
	"html/template"
	"net/http"

	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/invite"
	"yardlight/server/internal/randomcode"
)

var (
	//go:embed invitation/*.html invitation/*.svg
	invitationFiles embed.FS
	//go:embed invitation/page.css
	invitationStyle string

	invitationTemplate = template.Must(template.ParseFS(invitationFiles, "invitation/*"))
)

type invitationPage struct {
	Kind string
	// Code is empty when the link is malformed.
	Code  string
	Style template.CSS
}

// registerInvitationRoutes serves the page behind an inviteUrl. It has no access to the database,
// so it cannot reveal whether a code exists.
func registerInvitationRoutes(server *fiber.App) {
	styleHash := sha256.Sum256([]byte(invitationStyle))
	securityPolicy := "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(styleHash[:]) +
		"'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

	for _, kind := range []invite.Kind{invite.Household, invite.Circle} {
		server.Get(kind.FormatURL("", ":code?"), func(c *fiber.Ctx) error {
			page := invitationPage{Kind: kind.Name, Style: template.CSS(invitationStyle)}
			if code := randomcode.Normalize(c.Params("code")); kind.IsWellFormed(code) {
				page.Code = code
			} else {
				c.Status(http.StatusNotFound)
			}
			c.Set(fiber.HeaderContentType, fiber.MIMETextHTMLCharsetUTF8)
			c.Set(fiber.HeaderContentSecurityPolicy, securityPolicy)
			c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
			c.Set(fiber.HeaderXRobotsTag, "noindex")
			return invitationTemplate.ExecuteTemplate(c, "page.html", page)
		})
	}
}
