package api

import (
	"github.com/danielgtaylor/huma/v2"
)

const bearerScheme = "bearer"

type idInput struct {
	ID string `path:"id" format:"uuid"`
}

type bodyInput[T any] struct {
	Body T
}

type idBodyInput[T any] struct {
	ID   string `path:"id" format:"uuid"`
	Body T
}

type pageInput struct {
	Cursor string `query:"cursor" maxLength:"200" doc:"nextCursor of the previous page."`
}

type idPageInput struct {
	ID     string `path:"id" format:"uuid"`
	Cursor string `query:"cursor" maxLength:"200" doc:"nextCursor of the previous page."`
}

type bodyOutput[T any] struct {
	Body T
}

// newOutput converts the result of a service call to the result of a handler.
func newOutput[T any](body T, err error) (*bodyOutput[T], error) {
	if err != nil {
		return nil, err
	}
	return &bodyOutput[T]{Body: body}, nil
}

// newOperation describes an operation that requires a bearer token.
func newOperation(id, method, path string, status int, summary string) huma.Operation {
	operation := newPublicOperation(id, method, path, status, summary)
	operation.Security = []map[string][]string{{bearerScheme: {}}}
	return operation
}

func newPublicOperation(id, method, path string, status int, summary string) huma.Operation {
	return huma.Operation{OperationID: id, Method: method, Path: path, DefaultStatus: status, Summary: summary}
}
