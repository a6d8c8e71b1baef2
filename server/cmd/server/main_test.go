package main

import (
	"encoding/json"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newEnvironment returns exactly the required variables.
func newEnvironment(t *testing.T) map[string]string {
	return map[string]string{
		"LISTEN_ADDRESS": "127.0.0.1:0",
		"DATABASE_PATH":  filepath.Join(t.TempDir(), "yardlight.db"),
		"JWT_SECRET":     strings.Repeat("s", 32),
		"PUBLIC_URL":     "https://yardlight.example/",
		"SMTP_HOST":      "smtp.yardlight.example",
		"SMTP_PORT":      "587",
		"MAIL_FROM":      "Yardlight <hello@yardlight.example>",
	}
}

// startServer runs the serve command until the test ends, and returns the address that it logs.
func startServer(t *testing.T, environment map[string]string) string {
	logReader, logWriter := io.Pipe()
	go func() { logWriter.CloseWithError(runCommand(t.Context(), []string{"serve"}, environment, logWriter)) }()
	t.Cleanup(func() {
		_, err := io.ReadAll(logReader)
		assert.NoError(t, err)
	})
	return readLoggedAddress(t, logReader)
}

func readLoggedAddress(t *testing.T, logReader io.Reader) string {
	var entry struct{ Address string }
	require.NoError(t, json.NewDecoder(logReader).Decode(&entry))
	return entry.Address
}

func TestServeAnswersHealthCheck(t *testing.T) {
	t.Parallel()
	response, err := http.Get("http://" + startServer(t, newEnvironment(t)) + "/healthz")

	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
}

func TestServeNamesMissingVariable(t *testing.T) {
	t.Parallel()
	for name := range newEnvironment(t) {
		environment := newEnvironment(t)
		delete(environment, name)

		assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, environment, io.Discard), name)
	}
}

func TestServeNamesInvalidVariable(t *testing.T) {
	t.Parallel()
	for name, value := range map[string]string{
		"LISTEN_ADDRESS":  "8080",
		"JWT_SECRET":      strings.Repeat("s", 31),
		"PUBLIC_URL":      "yardlight.example",
		"SMTP_PORT":       "smtp",
		"MAIL_FROM":       "Yardlight",
		"TRUSTED_PROXIES": "127.0.0.1, proxy",
	} {
		environment := newEnvironment(t)
		environment[name] = value

		assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, environment, io.Discard), name)
	}
}

func TestBackupWritesFileThatOnlyOwnerCanRead(t *testing.T) {
	t.Parallel()
	environment := newEnvironment(t)
	startServer(t, environment)
	backupPath := filepath.Join(t.TempDir(), "backup.db")

	require.NoError(t, runCommand(t.Context(), []string{"backup", backupPath}, environment, io.Discard))

	info, err := os.Stat(backupPath)
	require.NoError(t, err)
	assert.Positive(t, info.Size())
	assert.Equal(t, os.FileMode(0o600), info.Mode())
}

func TestUnknownCommandReturnsUsage(t *testing.T) {
	t.Parallel()
	for _, args := range [][]string{nil, {"start"}, {"backup"}} {
		assert.ErrorIs(t, runCommand(t.Context(), args, nil, io.Discard), errUsage)
	}
}
