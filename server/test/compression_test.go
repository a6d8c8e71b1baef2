package test

import (
	"compress/gzip"
	"io"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"yardlight/server/test/testserver"
)

func createUserWithLargeSnapshot(t *testing.T) *testserver.Client {
	household := testserver.New(t).CreateHousehold(0)
	circle := household.CreateCircle()
	for range 20 {
		household.Admin.CreateMessage(circle, strings.Repeat("Woof. ", 40))
	}
	return household.Admin
}

func TestLargeResponseIsCompressedOnRequest(t *testing.T) {
	t.Parallel()
	client := createUserWithLargeSnapshot(t)
	expectedBody := client.Sync("").Body
	client.Header.Set("Accept-Encoding", "gzip, deflate")

	response := client.Sync("")

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(strings.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, expectedBody, string(body))
}

func TestCompressedLengthVariesForSameBody(t *testing.T) {
	t.Parallel()
	client := createUserWithLargeSnapshot(t)
	client.Header.Set("Accept-Encoding", "gzip")

	lengths := map[int]bool{}
	for range 8 {
		lengths[len(client.Sync("").Body)] = true
	}

	assert.Greater(t, len(lengths), 1)
}

func TestSmallResponseIsNotCompressed(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).CreateUser()
	client.Header.Set("Accept-Encoding", "gzip")

	assert.Empty(t, client.Sync("").Header.Get("Content-Encoding"))
}
