package api

import (
	"net/http"

	"github.com/danielgtaylor/huma/v2"

	"yardlight/server/internal/dto"
)

func (h *handlers) registerDogRoutes(router huma.API) {
	declare[bodyInput[dto.CreateDogRequest], bodyOutput[dto.Dog]](router, newOperation("createDog", http.MethodPost, "/dogs", http.StatusCreated, "Add a dog"))
	declare[idBodyInput[dto.UpdateDogRequest], bodyOutput[dto.Dog]](router, newOperation("updateDog", http.MethodPatch, "/dogs/{id}", http.StatusOK, "Edit, archive or restore a dog"))
	declare[bodyInput[dto.CreateTriggerLinkRequest], bodyOutput[dto.TriggerLink]](router, newOperation("createTriggerLink", http.MethodPost, "/trigger-links", http.StatusCreated, "Create a trigger link"))
	declare[idInput, struct{}](router, newOperation("deleteTriggerLink", http.MethodDelete, "/trigger-links/{id}", http.StatusNoContent, "Delete a trigger link"))
}
