package testserver

import (
	"time"

	"github.com/google/uuid"

	"yardlight/server/internal/dto"
)

// Dog is a dog as it was at creation. Its methods act as the admin of its household.
type Dog struct {
	dto.Dog
	Owner *Client
	// Path is /dogs/{id}.
	Path string
}

// CreateDog adds a dog to the household.
func (h *Household) CreateDog(name string, reactivity dto.Reactivity) Dog {
	h.Admin.server.t.Helper()
	created := Decode[dto.Dog](h.Admin.Post("/dogs", dto.CreateDogRequest{Name: name, Reactivity: reactivity}))
	return Dog{Dog: created, Owner: h.Admin, Path: "/dogs/" + created.ID}
}

// Update changes the dog's profile and returns it.
func (d Dog) Update(request dto.UpdateDogRequest) dto.Dog {
	d.Owner.server.t.Helper()
	return Decode[dto.Dog](d.Owner.Patch(d.Path, request))
}

// SetArchived archives or restores the dog.
func (d Dog) SetArchived(isArchived bool) {
	d.Owner.server.t.Helper()
	d.Update(dto.UpdateDogRequest{Archived: &isArchived})
}

// CreateTriggerLink records that the dog reacts to other.
func (d Dog) CreateTriggerLink(other Dog) dto.TriggerLink {
	d.Owner.server.t.Helper()
	return Decode[dto.TriggerLink](d.Owner.Post("/trigger-links", dto.CreateTriggerLinkRequest{FromDogID: d.ID, ToDogID: other.ID}))
}

// LetOut lets the dog out now, despite the conflicts with acknowledged.
func (d Dog) LetOut(acknowledged ...Dog) dto.DogState {
	d.Owner.server.t.Helper()
	request := d.Owner.server.NewLetOutRequest(0)
	for _, other := range acknowledged {
		request.AcknowledgedDogIDs = append(request.AcknowledgedDogIDs, other.ID)
	}
	return Decode[dto.DogState](d.Owner.ChangeState(d, request))
}

// BringIn ends the dog's open outing now.
func (d Dog) BringIn() dto.DogState {
	d.Owner.server.t.Helper()
	return Decode[dto.DogState](d.Owner.ChangeState(d, d.Owner.server.NewBringInRequest("", 0)))
}

// StartWaiting adds the dog to the wait queue.
func (d Dog) StartWaiting() dto.WaitRequest {
	d.Owner.server.t.Helper()
	return Decode[dto.WaitRequest](d.Owner.Put(d.Path+"/wait-request", nil))
}

// StopWaiting takes the dog out of the wait queue.
func (d Dog) StopWaiting() {
	d.Owner.server.t.Helper()
	d.Owner.Delete(d.Path + "/wait-request").RequireSuccess()
}

// ReadState returns the dog's state from its household's snapshot.
func (d Dog) ReadState() dto.DogState {
	d.Owner.server.t.Helper()
	return d.Owner.ReadSnapshot().DogStatus.DogStates[d.ID]
}

// ChangeState sends POST /dogs/{id}/state.
func (c *Client) ChangeState(dog Dog, request dto.StateChangeRequest) *Response {
	return c.Post(dog.Path+"/state", request)
}

// ExtendOuting sends POST /outings/{id}/extend for a press that was queued for queueDuration.
func (c *Client) ExtendOuting(outingID string, queueDuration time.Duration) *Response {
	now := c.server.Clock.Now()
	return c.Post("/outings/"+outingID+"/extend", dto.ExtendOutingRequest{At: now.Add(-queueDuration), SentAt: &now})
}

// ListOutings returns the first page of the household's outings, newest first.
func (c *Client) ListOutings() []dto.Outing {
	c.server.t.Helper()
	return Decode[dto.OutingPage](c.Get("/outings")).Items
}

// NewLetOutRequest describes a let-out with a new outing id that is sent now, after queueDuration in the app's queue.
func (s *Server) NewLetOutRequest(queueDuration time.Duration) dto.StateChangeRequest {
	now := s.Clock.Now()
	return dto.StateChangeRequest{
		Expected: dto.StateInside, Target: dto.StateOut, OutingID: uuid.NewString(), At: now.Add(-queueDuration), SentAt: &now,
	}
}

// NewBringInRequest is NewLetOutRequest for a bring-in. outingID may be empty.
func (s *Server) NewBringInRequest(outingID string, queueDuration time.Duration) dto.StateChangeRequest {
	request := s.NewLetOutRequest(queueDuration)
	request.Expected, request.Target, request.OutingID = dto.StateOut, dto.StateInside, outingID
	return request
}
