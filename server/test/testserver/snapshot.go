package testserver

import (
	"net/url"

	"yardlight/server/internal/dto"
)

// Sync sends GET /sync.
func (c *Client) Sync(since string) *Response {
	return c.Get("/sync?since=" + url.QueryEscape(since))
}

// ReadSnapshot returns every section of the user's snapshot.
func (c *Client) ReadSnapshot() dto.Snapshot {
	c.server.t.Helper()
	return Decode[dto.Snapshot](c.Get("/sync"))
}
