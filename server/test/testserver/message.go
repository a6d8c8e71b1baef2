package testserver

import (
	"yardlight/server/internal/dto"
)

// PostMessage sends POST /circles/{id}/messages.
func (c *Client) PostMessage(circle Circle, request dto.CreateMessageRequest) *Response {
	return c.Post(circle.Path+"/messages", request)
}

// CreateMessage posts text to the whole circle.
func (c *Client) CreateMessage(circle Circle, text string) dto.Message {
	c.server.t.Helper()
	return Decode[dto.Message](c.PostMessage(circle, dto.CreateMessageRequest{Text: text}))
}

// CreateDirectMessage posts text to recipient only.
func (c *Client) CreateDirectMessage(circle Circle, recipient *Household, text string) dto.Message {
	c.server.t.Helper()
	return Decode[dto.Message](c.PostMessage(circle, dto.CreateMessageRequest{Text: text, ToHouseholdID: &recipient.ID}))
}

// ListMessages returns the first page of the circle's messages, newest first.
func (c *Client) ListMessages(circle Circle) []dto.Message {
	c.server.t.Helper()
	return Decode[dto.MessagePage](c.Get(circle.Path + "/messages")).Items
}
