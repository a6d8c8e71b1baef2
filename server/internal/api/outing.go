package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerOutingRoutes(router huma.API) {
	declare[idBodyInput[dto.StateChangeRequest], bodyOutput[dto.DogState]](router, newOperation("changeDogState", http.MethodPost, "/dogs/{id}/state", http.StatusOK, "Let a dog out or bring it in"))
	declare[idInput, bodyOutput[dto.WaitRequest]](router, newOperation("createWaitRequest", http.MethodPut, "/dogs/{id}/wait-request", http.StatusOK, "Add a dog to the wait queue"))
	declare[idInput, struct{}](router, newOperation("deleteWaitRequest", http.MethodDelete, "/dogs/{id}/wait-request", http.StatusNoContent, "Remove a dog from the wait queue"))
	declare[pageInput, bodyOutput[dto.OutingPage]](router, newOperation("listOutings", http.MethodGet, "/outings", http.StatusOK, "List the household's outings"))
	declare[idBodyInput[dto.ExtendOutingRequest], bodyOutput[dto.DogState]](router, newOperation("extendOuting", http.MethodPost, "/outings/{id}/extend", http.StatusOK, "Move the auto-return deadline"))
	declare[struct{}, bodyOutput[dto.Activity]](router, newOperation("getActivity", http.MethodGet, "/activity", http.StatusOK, "Summarize the last 7 days"))
}
