package testserver

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"
)

// Client sends in-process requests as one device.
type Client struct {
	UserID string
	Email  string
	// Token is sent as the bearer token unless it is empty.
	Token string
	// DeviceToken is set by RegisterDevice.
	DeviceToken string
	// IP is sent as X-Forwarded-For.
	IP string
	// Header overrides the default request headers.
	Header http.Header

	server *Server
}

// RawBody is a request body that is sent without JSON encoding.
type RawBody string

// Fields is a JSON object, for a body that a dto type cannot express.
type Fields map[string]any

// NewClient returns a client that is signed out, with an unused e-mail address and IP address.
func (s *Server) NewClient() *Client {
	number := s.clientCount.Add(1)
	return &Client{
		Email:  fmt.Sprintf("user%d@example.com", number),
		IP:     fmt.Sprintf("10.0.%d.%d", number/256, number%256),
		Header: http.Header{},
		server: s,
	}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a request whose body is nil, a RawBody or a value to encode as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	request := httptest.NewRequest(method, path, bytes.NewReader(encodeBody(t, body)))
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("X-Forwarded-For", c.IP)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)

	const noTimeout = -1
	response, err := c.server.App.HTTP.Test(request, noTimeout)
	require.NoError(t, err)
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return &Response{Status: response.StatusCode, Header: response.Header, Body: string(content), server: c.server}
}

func encodeBody(t TB, body any) []byte {
	switch body := body.(type) {
	case nil:
		return nil
	case RawBody:
		return []byte(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return encoded
	}
}
