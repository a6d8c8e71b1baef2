package api

import (
	"net/http"
	"reflect"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

// documentWebSocket adds GET /ws and its frames to the OpenAPI document. Fiber serves the route.
func documentWebSocket(document *huma.OpenAPI) {
	frames := &huma.Schema{OneOf: []*huma.Schema{
		document.Components.Schemas.Schema(reflect.TypeFor[dto.ClientFrame](), true, ""),
		document.Components.Schemas.Schema(reflect.TypeFor[dto.ServerFrame](), true, ""),
	}}
	document.AddOperation(&huma.Operation{
		OperationID: "openWebSocket",
		Method:      http.MethodGet,
		Path:        "/ws",
		Summary:     "Open the WebSocket",
		Responses: map[string]*huma.Response{"101": {
			Description: "JSON text frames in both directions",
			Content:     map[string]*huma.MediaType{"application/json": {Schema: frames}},
		}},
	})
}
