package problem

import (
	"maps"
	"net/http"
	"slices"

	"github.com/danielgtaylor/huma/v2"
)

// Code identifies an error. Codes are stable: the app maps each one to its own sentence.
type Code string

// Values of Code.
const (
	MalformedRequest      Code = "malformed_request"
	Unauthenticated       Code = "unauthenticated"
	IncorrectCredentials  Code = "incorrect_credentials"
	IncorrectCode         Code = "incorrect_code"
	IncorrectPassword     Code = "incorrect_password"
	Forbidden             Code = "forbidden"
	HouseholdRequired     Code = "household_required"
	NotFound              Code = "not_found"
	InviteCodeNotFound    Code = "invite_code_not_found"
	MethodNotAllowed      Code = "method_not_allowed"
	RequestTimeout        Code = "request_timeout"
	EmailTaken            Code = "email_taken"
	IDTaken               Code = "id_taken"
	AlreadyInHousehold    Code = "already_in_household"
	AdminTransferRequired Code = "admin_transfer_required"
	StateConflict         Code = "state_conflict"
	Overlap               Code = "overlap"
	DogArchived           Code = "dog_archived"
	MemberLimit           Code = "member_limit"
	DogLimit              Code = "dog_limit"
	CircleLimit           Code = "circle_limit"
	CircleFull            Code = "circle_full"
	PlanLimit             Code = "plan_limit"
	BodyTooLarge          Code = "body_too_large"
	UnsupportedMediaType  Code = "unsupported_media_type"
	InvalidInput          Code = "invalid_input"
	MessageRateLimit      Code = "message_rate_limit"
	WriteRateLimit        Code = "write_rate_limit"
	HomePinRateLimit      Code = "home_pin_rate_limit"
	CodeRateLimit         Code = "code_rate_limit"
	SignInRateLimit       Code = "sign_in_rate_limit"
	JoinRateLimit         Code = "join_rate_limit"
	SignUpRateLimit       Code = "sign_up_rate_limit"
	Internal              Code = "internal"
	MailUnavailable       Code = "mail_unavailable"
	StorageFull           Code = "storage_full"
)

type definition struct {
	status int
	title  string
}

var definitions = map[Code]definition{
	MalformedRequest:      {http.StatusBadRequest, "The request is not valid HTTP or JSON."},
	Unauthenticated:       {http.StatusUnauthorized, "The bearer token is missing, invalid or revoked."},
	IncorrectCredentials:  {http.StatusUnauthorized, "email and password do not match an account."},
	IncorrectCode:         {http.StatusUnauthorized, "code is incorrect, expired or out of attempts."},
	IncorrectPassword:     {http.StatusForbidden, "currentPassword is missing or incorrect."},
	Forbidden:             {http.StatusForbidden, "The caller has no access to this resource."},
	HouseholdRequired:     {http.StatusForbidden, "The caller belongs to no household."},
	NotFound:              {http.StatusNotFound, "The resource does not exist."},
	InviteCodeNotFound:    {http.StatusNotFound, "code matches no invite code."},
	MethodNotAllowed:      {http.StatusMethodNotAllowed, "The route does not support this method."},
	RequestTimeout:        {http.StatusRequestTimeout, "The request did not arrive in time."},
	EmailTaken:            {http.StatusConflict, "email belongs to an existing account."},
	IDTaken:               {http.StatusConflict, "id belongs to another record."},
	AlreadyInHousehold:    {http.StatusConflict, "The caller already belongs to a household."},
	AdminTransferRequired: {http.StatusConflict, "The admin must transfer the role before leaving."},
	StateConflict:         {http.StatusConflict, "expected differs from the dog's current state."},
	Overlap:               {http.StatusConflict, "A conflicting dog outside acknowledgedDogIds is out."},
	DogArchived:           {http.StatusConflict, "The dog is archived."},
	MemberLimit:           {http.StatusConflict, "The household has the maximum number of members."},
	DogLimit:              {http.StatusConflict, "The household has the maximum number of active dogs."},
	CircleLimit:           {http.StatusConflict, "The household is in the maximum number of circles."},
	CircleFull:            {http.StatusConflict, "The circle has the maximum number of households."},
	PlanLimit:             {http.StatusConflict, "The dog has the maximum number of current plans."},
	BodyTooLarge:          {http.StatusRequestEntityTooLarge, "The request body exceeds 16 KiB."},
	UnsupportedMediaType:  {http.StatusUnsupportedMediaType, "The request body must be uncompressed JSON."},
	InvalidInput:          {http.StatusUnprocessableEntity, "One or more fields are invalid."},
	MessageRateLimit:      {http.StatusTooManyRequests, "Too many messages."},
	WriteRateLimit:        {http.StatusTooManyRequests, "Too many writes."},
	HomePinRateLimit:      {http.StatusTooManyRequests, "Too many home pin changes and household creations."},
	CodeRateLimit:         {http.StatusTooManyRequests, "Too many code requests for this address."},
	SignInRateLimit:       {http.StatusTooManyRequests, "Too many failed sign-ins."},
	JoinRateLimit:         {http.StatusTooManyRequests, "Too many failed joins."},
	SignUpRateLimit:       {http.StatusTooManyRequests, "Too many sign-ups and code requests from this IP address."},
	Internal:              {http.StatusInternalServerError, "The server failed to handle the request."},
	MailUnavailable:       {http.StatusServiceUnavailable, "The SMTP server did not accept the message."},
	StorageFull:           {http.StatusInsufficientStorage, "The database disk is full."},
}

// Schema implements huma.SchemaProvider.
func (Code) Schema(huma.Registry) *huma.Schema {
	schema := &huma.Schema{Type: huma.TypeString}
	for _, code := range slices.Sorted(maps.Keys(definitions)) {
		schema.Enum = append(schema.Enum, string(code))
	}
	return schema
}
