package api

import (
	"context"
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerMessageRoutes(router huma.API) {
	huma.Register(router, newOperation("listMessages", http.MethodGet, "/circles/{id}/messages", http.StatusOK, "List messages"),
		func(ctx context.Context, input *idPageInput) (*bodyOutput[dto.MessagePage], error) {
			return newOutput(h.Messages.List(ctx, getCaller(ctx), input.ID, input.Cursor))
		})

	huma.Register(router, newOperation("createMessage", http.MethodPost, "/circles/{id}/messages", http.StatusCreated, "Post a message"),
		func(ctx context.Context, input *idBodyInput[dto.CreateMessageRequest]) (*bodyOutput[dto.Message], error) {
			return newOutput(h.Messages.Create(ctx, getCaller(ctx), input.ID, input.Body))
		})

	huma.Register(router, newOperation("hideMessage", http.MethodPost, "/messages/{id}/hide", http.StatusNoContent, "Hide a message from the caller"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Messages.Hide(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("reportMessage", http.MethodPost, "/messages/{id}/report", http.StatusNoContent, "Report a message to the organizer"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Messages.Report(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("dismissReport", http.MethodDelete, "/messages/{id}/report", http.StatusNoContent, "Dismiss a message's reports"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Messages.DismissReports(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("deleteMessage", http.MethodDelete, "/messages/{id}", http.StatusNoContent, "Delete a message"),
		func(ctx context.Context, input *idInput) (*struct{}, error) {
			return nil, h.Messages.Delete(ctx, getCaller(ctx), input.ID)
		})

	huma.Register(router, newOperation("listReports", http.MethodGet, "/circles/{id}/reports", http.StatusOK, "List reported messages"),
		func(ctx context.Context, input *idPageInput) (*bodyOutput[dto.ReportPage], error) {
			return newOutput(h.Messages.ListReports(ctx, getCaller(ctx), input.ID, input.Cursor))
		})
}
