package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerMessageRoutes(router huma.API) {
	declare[idPageInput, bodyOutput[dto.MessagePage]](router, newOperation("listMessages", http.MethodGet, "/circles/{id}/messages", http.StatusOK, "List messages"))
	declare[idBodyInput[dto.CreateMessageRequest], bodyOutput[dto.Message]](router, newOperation("createMessage", http.MethodPost, "/circles/{id}/messages", http.StatusCreated, "Post a message"))
	declare[idInput, struct{}](router, newOperation("hideMessage", http.MethodPost, "/messages/{id}/hide", http.StatusNoContent, "Hide a message from the caller"))
	declare[idInput, struct{}](router, newOperation("reportMessage", http.MethodPost, "/messages/{id}/report", http.StatusNoContent, "Report a message to the organizer"))
	declare[idInput, struct{}](router, newOperation("dismissReport", http.MethodDelete, "/messages/{id}/report", http.StatusNoContent, "Dismiss a message's reports"))
	declare[idInput, struct{}](router, newOperation("deleteMessage", http.MethodDelete, "/messages/{id}", http.StatusNoContent, "Delete a message"))
	declare[idPageInput, bodyOutput[dto.ReportPage]](router, newOperation("listReports", http.MethodGet, "/circles/{id}/reports", http.StatusOK, "List reported messages"))
}
