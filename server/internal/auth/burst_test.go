package auth_test

import (
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
	"yardlight/server/test/testserver"
)

// A state change that waited for a sign-in would block every goroutine. The synctest clock would
// then advance to the hash queue's timeout, and the sign-ins would fail.
func TestSignInsWaitingForBcryptDoNotBlockStateChange(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		server := testserver.New(t)
		dog := server.CreateHousehold(0).CreateDog("Biscuit", dto.ReactivityLow)
		senders := listHashingRequests(server)
		releaseSlots, err := server.App.Auth.Hasher.AcquireEverySlot(t.Context())
		require.NoError(t, err)
		responses := make(chan *testserver.Response, len(senders))
		for _, send := range senders {
			go func() { responses <- send() }()
		}
		synctest.Wait()

		dog.LetOut()

		require.Empty(t, responses)
		releaseSlots()
		for range senders {
			(<-responses).RequireSuccess()
		}
	})
}

// listHashingRequests returns one request for each operation that runs bcrypt.
func listHashingRequests(server *testserver.Server) []func() *testserver.Response {
	user, otherUser, newUser := server.CreateUser(), server.CreateUser(), server.NewClient()
	code := newUser.ReceiveCode()
	passwordChange := dto.SetPasswordRequest{CurrentPassword: testserver.Password, NewPassword: "new-password"}
	return []func() *testserver.Response{
		func() *testserver.Response { return server.NewClient().SignUp("maya@example.com", testserver.Password) },
		func() *testserver.Response { return server.NewClient().RequestCode("sam@example.com") },
		func() *testserver.Response { return user.LogIn(user.Email, testserver.Password) },
		func() *testserver.Response { return newUser.VerifyCode(code) },
		func() *testserver.Response { return otherUser.Put("/me/password", passwordChange) },
	}
}
