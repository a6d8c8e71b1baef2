package test

import (
	"crypto/sha256"
	"encoding/base64"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"yardlight/server/test/testserver"
)

func TestInvitationPageShowsCodeAndOpensApp(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	for kind, code := range map[string]string{"circle": "ABCD2345", "household": "ABC234"} {
		page := client.Get("/join/" + kind + "/" + strings.ToLower(code)).RequireStatus(http.StatusOK).Body

		assert.Contains(t, page, ">"+code+"</code>")
		assert.Contains(t, page, `href="yardlight://join/`+kind+"/"+code+`"`)
	}
}

func TestInvitationPageDoesNotRevealWhetherCodeExists(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)
	path := strings.TrimPrefix(home.CreateCircle().InviteURL, testserver.PublicURL)
	expectedPage := home.Admin.Get(path).RequireStatus(http.StatusOK).Body

	home.Admin.Delete(home.Path).RequireSuccess()

	assert.Equal(t, expectedPage, home.Admin.Get(path).RequireStatus(http.StatusOK).Body)
}

func TestMalformedInvitationLinkGetsExplanation(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	for _, code := range []string{"", "WXYZ", "WXYZ<B>2", "WXYZ23456"} {
		page := client.Get("/join/circle/" + code).RequireStatus(http.StatusNotFound).Body

		assert.Contains(t, page, "This link looks incomplete")
		assert.NotContains(t, page, "WXYZ")
	}
}

func TestInvitationPageSetsPrivacyHeaders(t *testing.T) {
	t.Parallel()
	header := testserver.New(t).NewClient().Get("/join/circle/ABCD2345").Header

	assert.Equal(t, "no-referrer", header.Get("Referrer-Policy"))
	assert.Equal(t, "noindex", header.Get("X-Robots-Tag"))
}

func TestInvitationSecurityPolicyAllowsOnlyPageStyle(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewClient().Get("/join/circle/ABCD2345")

	style := regexp.MustCompile(`(?s)<style>(.*)</style>`).FindStringSubmatch(response.Body)[1]
	styleHash := sha256.Sum256([]byte(style))

	expectedPolicy := "default-src 'none'; style-src 'sha256-" + base64.StdEncoding.EncodeToString(styleHash[:]) + "';"
	assert.Contains(t, response.Header.Get("Content-Security-Policy"), expectedPolicy)
}
