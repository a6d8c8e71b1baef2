// Package testserver runs the real app on a temporary database, with a fake clock and fake
// senders, and provides clients and fixtures for it.
package testserver

import (
	"context"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"sync/atomic"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"yardlight/server/internal/app"
	"yardlight/server/internal/database"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/realtime"
	"yardlight/server/test/fake"
)

// PublicURL is the base of the invitation links.
const PublicURL = "https://yardlight.example"

// inProcessAddress is the peer address of in-process requests. It is a trusted proxy, so that
// each Client can have an IP address of its own.
const inProcessAddress = "0.0.0.0"

// StartTime is the fake clock's initial time, a Monday.
var StartTime = time.Date(2027, time.January, 11, 15, 0, 0, 0, time.UTC)

// TB is the part of testing.TB that *rapid.T also has.
type TB interface {
	require.TestingT
	Helper()
	Cleanup(func())
}

// Server is one app and its fakes. Scheduled jobs run only through AdvanceClock.
type Server struct {
	App     *app.App
	Options app.Options
	Clock   *clockwork.FakeClock
	Mail    *fake.MailSender
	Push    *fake.PushSender

	t           TB
	logPath     string
	clientCount atomic.Uint32
	address     string
	stopServing func() error
}

// New starts a Server that stops when the test ends. Each override may change the options first.
func New(t TB, overrides ...func(*app.Options)) *Server {
	t.Helper()
	directory, err := os.MkdirTemp("", "yardlight-test-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	logFile, err := os.Create(filepath.Join(directory, "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, logFile.Close()) })

	server := &Server{
		Clock: clockwork.NewFakeClockAt(StartTime), Mail: &fake.MailSender{}, Push: &fake.PushSender{},
		t: t, logPath: logFile.Name(),
	}
	server.Options = app.Options{
		DatabasePath:   filepath.Join(directory, "yardlight.db"),
		JWTSecret:      "test-secret-with-at-least-32-bytes",
		PublicURL:      PublicURL,
		TrustedProxies: []string{inProcessAddress},
		BcryptCost:     bcrypt.MinCost,
		MailSender:     server.Mail,
		NewPushSender:  func(*realtime.Hub) notification.PushSender { return server.Push },
		Clock:          server.Clock,
		Logger:         slog.New(slog.NewJSONHandler(logFile, nil)),
	}
	for _, override := range overrides {
		override(&server.Options)
	}
	server.openApp()
	t.Cleanup(server.closeApp)
	return server
}

// Restart replaces the app with a new one built from Options. Clients remain usable.
func (s *Server) Restart() {
	s.t.Helper()
	s.closeApp()
	s.openApp()
}

// AdvanceClock moves the clock and then runs every job. Clock.Advance moves it without them.
func (s *Server) AdvanceClock(duration time.Duration) {
	s.t.Helper()
	s.Clock.Advance(duration)
	require.NoError(s.t, s.App.RunJobs(context.Background()))
}

// Listen serves on a loopback port, unless it already does, and returns the host and port.
func (s *Server) Listen() string {
	s.t.Helper()
	if s.stopServing != nil {
		return s.address
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- s.App.Serve(ctx, listener) }()
	s.address = listener.Addr().String()
	s.stopServing = func() error {
		cancel()
		return <-serveResult
	}
	return s.address
}

// Shutdown gracefully stops what Listen started.
func (s *Server) Shutdown() {
	s.t.Helper()
	if stopServing := s.stopServing; stopServing != nil {
		s.stopServing = nil
		require.NoError(s.t, stopServing())
	}
}

// ReadLog returns the JSON lines that the app has logged.
func (s *Server) ReadLog() string {
	s.t.Helper()
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}

// Write runs body in a write transaction, for set-up that the API cannot express.
func (s *Server) Write(body func(tx *database.Tx) error) {
	s.t.Helper()
	require.NoError(s.t, s.App.DB.Write(context.Background(), body))
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	return Query[int](s, "SELECT count(*) FROM "+table)
}

// Query scans the result of an SQL query into a T: a value, a struct or a slice of either.
func Query[T any](server *Server, query string, args ...any) T {
	server.t.Helper()
	return Read(server, func(tx *database.Tx) (result T, err error) {
		err = tx.Raw(query, args...).Scan(&result).Error
		return result, err
	})
}

// Read returns the result of body in a read transaction.
func Read[T any](server *Server, body func(tx *database.Tx) (T, error)) T {
	server.t.Helper()
	result, err := database.ReadResult(context.Background(), server.App.DB, body)
	require.NoError(server.t, err)
	return result
}

func (s *Server) openApp() {
	s.t.Helper()
	opened, err := app.New(context.Background(), s.Options)
	require.NoError(s.t, err)
	s.App = opened
}

func (s *Server) closeApp() {
	s.t.Helper()
	s.Shutdown()
	require.NoError(s.t, s.App.Close())
}
