package dto

// SignUpRequest creates an account with a password.
type SignUpRequest struct {
	Email    string `json:"email" format:"email" maxLength:"254"`
	Password string `json:"password" format:"password" minLength:"8" maxLength:"72" doc:"At most 72 bytes of UTF-8."`
}

// LoginRequest signs in with a password.
type LoginRequest struct {
	Email    string `json:"email" format:"email" maxLength:"254"`
	Password string `json:"password" format:"password" minLength:"1"`
}

// EmailCodeRequest asks for a one-time code by e-mail.
type EmailCodeRequest struct {
	Email string `json:"email" format:"email" maxLength:"254"`
}

// VerifyEmailCodeRequest signs in with a one-time code.
type VerifyEmailCodeRequest struct {
	Email string `json:"email" format:"email" maxLength:"254"`
	Code  string `json:"code" minLength:"1" maxLength:"32" doc:"6 digits; spaces and hyphens are ignored."`
}

// Session is the result of a sign-in.
type Session struct {
	Token           string `json:"token"`
	UserID          string `json:"userId"`
	PasswordRevoked bool   `json:"passwordRevoked,omitempty" doc:"This code sign-in removed an unverified password."`
}
