package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/internal/problem"
	"yardlight/server/test/testserver"
)

func TestStringsAreTrimmedAndReducedToOneLine(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	account := user.UpdateUser(dto.UpdateUserRequest{DisplayName: new("\ufeff\u00a0Maya\r\nChen \n")})

	assert.Equal(t, "Maya Chen", account.DisplayName)
}

func TestLengthCountsCodePointsAfterTrimming(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	name := strings.Repeat("🐕", 30)

	user.Patch("/me", testserver.Fields{"displayName": "  " + name + "  "}).RequireSuccess()
	user.Patch("/me", testserver.Fields{"displayName": name + "a"}).RequireInvalidField("displayName")
}

func TestPunctuationIsStoredAsText(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	const name = `O'Neil <3 "Bo" & @me? 100%`

	user.UpdateUser(dto.UpdateUserRequest{DisplayName: new(name)})

	assert.Equal(t, name, readAccount(user).DisplayName)
}

func TestControlCharactersAreRejected(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, name := range []string{"Ma\x00ya", "Ma\x1bya"} {
		user.Patch("/me", testserver.Fields{"displayName": name}).RequireInvalidField("displayName")
	}
}

func TestNullOptionalFieldIsTreatedAsAbsent(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	expectedAccount := readAccount(user)

	response := user.Patch("/me", testserver.Fields{"displayName": nil, "autoReturnMin": nil, "notifyPlans": nil})

	assert.Equal(t, expectedAccount, testserver.Decode[dto.User](response))
}

func TestMissingFieldIsNamed(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).NewClient()

	client.Post("/auth/login", testserver.Fields{"email": client.Email}).RequireInvalidField("password")
}

func TestUnknownFieldIsNamed(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, field := range []string{"nickname", "DisplayName"} {
		user.Patch("/me", testserver.Fields{field: "Sam"}).RequireInvalidField(field)
	}
}

func TestBodyThatIsNotAnObjectIsInvalid(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, body := range []testserver.RawBody{`null`, `[]`, `"Maya"`, `1`} {
		user.Patch("/me", body).RequireInvalidField("body")
	}
}

func TestBodyThatIsNotJSONIsMalformed(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, body := range []testserver.RawBody{``, `{"displayName":`, `{}{}`, `{"autoReturnMin":1e999}`} {
		user.Patch("/me", body).RequireProblem(problem.MalformedRequest)
	}
}

func TestValidationErrorDoesNotEchoValue(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for path, body := range map[string]testserver.Fields{
		"/auth/signup": {"email": "maya@example.com secret", "password": "secret"},
		"/circles":     {"name": []string{"secret"}, "id": "secret" + strings.Repeat("0", 39)},
	} {
		assert.NotContains(t, user.Post(path, body).RequireStatus(http.StatusUnprocessableEntity).Body, "secret")
	}
}

func TestPathIDAcceptsOtherUUIDSpellings(t *testing.T) {
	t.Parallel()
	home := testserver.New(t).CreateHousehold(0)

	home.Admin.Delete("/households/" + strings.ToUpper(strings.ReplaceAll(home.ID, "-", ""))).RequireSuccess()
}

func TestInvalidPathIDIsNamed(t *testing.T) {
	t.Parallel()
	testserver.New(t).CreateUser().Delete("/households/42").RequireInvalidField("id")
}

func TestCompressedOrNonJSONBodyIsUnsupported(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, header := range []http.Header{{"Content-Encoding": {"gzip"}}, {"Content-Type": {"text/plain"}}} {
		user.Header = header
		sendEmptyUpdate(user).RequireProblem(problem.UnsupportedMediaType)
	}
}

// The limit is enforced while the connection is read, so this test needs a real one.
func TestBodyIsLimitedTo16KiB(t *testing.T) {
	t.Parallel()
	address := testserver.New(t).Listen()

	for byteCount, expectedCode := range map[int]problem.Code{16384: problem.InvalidInput, 16385: problem.BodyTooLarge} {
		body := strings.NewReader("{}" + strings.Repeat(" ", byteCount-2))
		response, err := http.Post("http://"+address+"/auth/login", "application/json", body)
		require.NoError(t, err)

		var actual problem.Problem
		require.NoError(t, json.NewDecoder(response.Body).Decode(&actual))
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedCode, actual.Code)
	}
}
