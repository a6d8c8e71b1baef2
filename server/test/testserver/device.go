package testserver

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"yardlight/server/internal/dto"
)

// RegisterDevice registers DeviceToken, which it generates when empty, and returns the client.
func (c *Client) RegisterDevice() *Client {
	c.server.t.Helper()
	c.DeviceToken = cmp.Or(c.DeviceToken, uuid.NewString())
	c.Post("/devices", dto.RegisterDeviceRequest{DeviceToken: c.DeviceToken, Platform: "android"}).RequireSuccess()
	return c
}

// ListPushes dispatches the due notifications and returns every payload that the fake sender has
// recorded for DeviceToken, oldest first. Given any types, it returns only payloads of those.
func (c *Client) ListPushes(types ...dto.NotificationType) []dto.PushPayload {
	c.server.t.Helper()
	require.NotEmpty(c.server.t, c.DeviceToken, "ListPushes requires an earlier RegisterDevice")
	require.NoError(c.server.t, c.server.App.Notifications.Dispatch(context.Background()))
	return slices.DeleteFunc(c.server.Push.ListPayloads(c.DeviceToken), func(payload dto.PushPayload) bool {
		return len(types) > 0 && !slices.Contains(types, payload.Type)
	})
}
