package testserver

import (
	"yardlight/server/internal/dto"
)

// Password is the password of every account that CreateUser creates.
const Password = "correct-password"

// CreateUser signs up a user named "Maya", who has no household.
func (s *Server) CreateUser() *Client {
	s.t.Helper()
	client := s.NewClient()
	client.UseSession(client.SignUp(client.Email, Password))
	client.UpdateUser(dto.UpdateUserRequest{DisplayName: new("Maya")})
	return client
}

// CreateSession signs the same user in on another device.
func (c *Client) CreateSession() *Client {
	c.server.t.Helper()
	client := c.server.NewClient()
	client.Email = c.Email
	client.UseSession(client.LogIn(c.Email, Password))
	return client
}

// UseSession makes the client send the token of a successful sign-in response.
func (c *Client) UseSession(response *Response) dto.Session {
	c.server.t.Helper()
	session := Decode[dto.Session](response)
	c.UserID, c.Token = session.UserID, session.Token
	return session
}

// SignUp sends POST /auth/signup.
func (c *Client) SignUp(email, password string) *Response {
	return c.Post("/auth/signup", dto.SignUpRequest{Email: email, Password: password})
}

// LogIn sends POST /auth/login.
func (c *Client) LogIn(email, password string) *Response {
	return c.Post("/auth/login", dto.LoginRequest{Email: email, Password: password})
}

// RequestCode sends POST /auth/code/request.
func (c *Client) RequestCode(email string) *Response {
	return c.Post("/auth/code/request", dto.EmailCodeRequest{Email: email})
}

// VerifyCode sends POST /auth/code/verify for the client's address.
func (c *Client) VerifyCode(code string) *Response {
	return c.Post("/auth/code/verify", dto.VerifyEmailCodeRequest{Email: c.Email, Code: code})
}

// ReceiveCode requests a one-time code for the client's address and returns it.
func (c *Client) ReceiveCode() string {
	c.server.t.Helper()
	c.RequestCode(c.Email).RequireSuccess()
	return c.server.Mail.FindLatestCode(c.Email)
}

// SignInWithCode replaces the client's session with one from a code sign-in.
func (c *Client) SignInWithCode() dto.Session {
	c.server.t.Helper()
	return c.UseSession(c.VerifyCode(c.ReceiveCode()))
}

// UpdateUser changes the user's settings and returns the account.
func (c *Client) UpdateUser(request dto.UpdateUserRequest) dto.User {
	c.server.t.Helper()
	return Decode[dto.User](c.Patch("/me", request))
}
