package api

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/danielgtaylor/huma/v2"
	"github.com/danielgtaylor/huma/v2/adapters/humafiber"
	"github.com/danielgtaylor/huma/v2/validation"
	"github.com/gofiber/fiber/v2"

	"yardlight/server/internal/database"
	"yardlight/server/internal/problem"
)

// causeKey is the Fiber local that carries the error behind a 5xx response to the log.
type causeKey struct{}

// codesByStatus covers the client errors that huma and Fiber raise themselves.
var codesByStatus = map[int]problem.Code{
	http.StatusBadRequest:                  problem.MalformedRequest,
	http.StatusNotFound:                    problem.NotFound,
	http.StatusMethodNotAllowed:            problem.MethodNotAllowed,
	http.StatusRequestTimeout:              problem.RequestTimeout,
	http.StatusRequestEntityTooLarge:       problem.BodyTooLarge,
	http.StatusUnsupportedMediaType:        problem.UnsupportedMediaType,
	http.StatusUpgradeRequired:             problem.MalformedRequest,
	http.StatusRequestHeaderFieldsTooLarge: problem.MalformedRequest,
}

// toProblem returns what the caller may learn about err.
func toProblem(err error) *problem.Problem {
	if known, ok := errors.AsType[*problem.Problem](err); ok {
		return known
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok {
		return problem.New(cmp.Or(codesByStatus[fiberErr.Code], problem.Internal))
	}
	if database.IsStorageFull(err) {
		return problem.New(problem.StorageFull)
	}
	return problem.New(problem.Internal)
}

func writeProblem(c *fiber.Ctx, err error) error {
	c.Locals(causeKey{}, err)
	response := toProblem(err)
	for name, values := range response.GetHeaders() {
		c.Append(name, values...)
	}
	return c.Status(response.Status).JSON(response, response.ContentType(fiber.MIMEApplicationJSON))
}

// newHumaError converts huma's own errors, and a handler's error that is not a Problem.
func newHumaError(ctx huma.Context, status int, _ string, errs ...error) huma.StatusError {
	if status == http.StatusUnprocessableEntity {
		response := problem.New(problem.InvalidInput)
		for _, err := range errs {
			if detail, ok := errors.AsType[*huma.ErrorDetail](err); ok {
				response.Errors = append(response.Errors, toFieldError(detail))
			}
		}
		return response
	}
	if code, ok := codesByStatus[status]; ok {
		return problem.New(code)
	}
	cause := errors.Join(errs...)
	humafiber.UnwrapV2(ctx).Locals(causeKey{}, cause)
	return toProblem(cause)
}

// toFieldError keeps the rule that detail states and drops any parser error, which can quote the value.
func toFieldError(detail *huma.ErrorDetail) problem.FieldError {
	message, _, _ := strings.Cut(detail.Message, ": ")
	if !strings.HasPrefix(message, "expected ") && message != validation.MsgUnexpectedProperty {
		message = "invalid value"
	}
	// huma locates a missing property at its parent object.
	var missingField string
	if _, err := fmt.Sscanf(message, validation.MsgExpectedRequiredProperty, &missingField); err == nil {
		return problem.FieldError{Field: missingField, Message: message}
	}
	_, field, _ := strings.Cut(detail.Location, ".")
	return problem.FieldError{Field: cmp.Or(field, detail.Location), Message: message}
}

// newMiddleware adapts a function that derives the next context, or fails, to a huma middleware.
func newMiddleware(derive func(huma.Context) (huma.Context, error)) func(huma.Context, func(huma.Context)) {
	return func(ctx huma.Context, next func(huma.Context)) {
		derived, err := derive(ctx)
		if err != nil {
			// Encoding a Problem into the response buffer cannot fail.
			_ = writeProblem(humafiber.UnwrapV2(ctx), err)
			return
		}
		next(derived)
	}
}
