// Package problem declares the errors that the API reports as application/problem+json.
package problem

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"yardlight/server/internal/dto"
)

// Problem is an error that is safe to send to the caller. It never holds a rejected value.
type Problem struct {
	Status    int            `json:"status"`
	Code      Code           `json:"code"`
	Title     string         `json:"title"`
	Errors    []FieldError   `json:"errors,omitempty"`
	DogState  *dto.DogState  `json:"dogState,omitempty" doc:"With state_conflict: the current state."`
	Conflicts []dto.Conflict `json:"conflicts,omitempty" doc:"With overlap: every conflicting dog that is out."`

	retryAfter time.Duration
}

// FieldError names an invalid body field or parameter, and the rule that it breaks.
type FieldError struct {
	Field   string `json:"field"`
	Message string `json:"message"`
}

// New returns the Problem for code.
func New(code Code) *Problem {
	return &Problem{Status: definitions[code].status, Code: code, Title: definitions[code].title}
}

// NewInvalidField returns an InvalidInput Problem for one field.
func NewInvalidField(field, message string) *Problem {
	problem := New(InvalidInput)
	problem.Errors = []FieldError{{Field: field, Message: message}}
	return problem
}

// NewRateLimited returns the Problem for code with a Retry-After header.
func NewRateLimited(code Code, retryAfter time.Duration) *Problem {
	problem := New(code)
	problem.retryAfter = retryAfter
	return problem
}

// HasCode reports whether err is or wraps the Problem for code.
func HasCode(err error, code Code) bool {
	problem, ok := errors.AsType[*Problem](err)
	return ok && problem.Code == code
}

func (p *Problem) Error() string { return string(p.Code) + ": " + p.Title }

// GetStatus implements huma.StatusError.
func (p *Problem) GetStatus() int { return p.Status }

// ContentType implements huma.ContentTypeFilter.
func (p *Problem) ContentType(string) string { return "application/problem+json" }

// GetHeaders implements huma.HeadersError.
func (p *Problem) GetHeaders() http.Header {
	headers := http.Header{}
	if p.retryAfter > 0 {
		headers.Set("Retry-After", strconv.Itoa(int(math.Ceil(p.retryAfter.Seconds()))))
	}
	return headers
}
