// Package app wires the server together. The production, development and test entry points
// differ only in the Options that they pass.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"yardlight/server/internal/activity"
	"yardlight/server/internal/api"
	"yardlight/server/internal/auth"
	"yardlight/server/internal/cache"
	"yardlight/server/internal/circle"
	"yardlight/server/internal/database"
	"yardlight/server/internal/dog"
	"yardlight/server/internal/household"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/message"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/outing"
	"yardlight/server/internal/plan"
	"yardlight/server/internal/ratelimit"
	"yardlight/server/internal/realtime"
	"yardlight/server/internal/snapshot"
	"yardlight/server/internal/syncversion"
	"yardlight/server/internal/user"
	"yardlight/server/internal/waitqueue"
)

// shutdownTimeout exceeds the HTTP read timeout, which ends a connection that never sends a request.
const shutdownTimeout = 20 * time.Second

// Options holds the settings and the adapters of an App. Only TrustedProxies is optional.
type Options struct {
	DatabasePath   string
	JWTSecret      string
	PublicURL      string
	TrustedProxies []string
	BcryptCost     int
	MailSender     mail.Sender
	Clock          clockwork.Clock
	Logger         *slog.Logger
	// NewPushSender receives the hub of the App's WebSockets.
	NewPushSender func(hub *realtime.Hub) notification.PushSender
}

// App is one server on one database.
type App struct {
	api.Dependencies
	HTTP *fiber.App
}

// New opens the database and builds the services and routes. It starts nothing.
func New(ctx context.Context, options Options) (*App, error) {
	db, err := database.Open(ctx, options.DatabasePath, options.Clock)
	if err != nil {
		return nil, err
	}
	hub := realtime.NewHub()
	cursors := new(cache.Cache[string, string])
	versions := syncversion.NewReplacer(func(userIDs []string) {
		cursors.Delete(userIDs...)
		hub.SignalUsers(userIDs)
	})
	notifications := notification.NewService(db, versions, options.NewPushSender(hub), options.Logger)
	hub.OnConnect, hub.OnAcknowledge = notifications.RequestReplay, notifications.Acknowledge
	authService := &auth.Service{
		DB:            db,
		Versions:      versions,
		Hub:           hub,
		Notifications: notifications,
		MailSender:    options.MailSender,
		Hasher:        auth.NewHasher(options.BcryptCost),
		Clock:         options.Clock,
		Logger:        options.Logger,
		JWTSecret:     []byte(options.JWTSecret),
	}
	messages := &message.Service{DB: db, Versions: versions, Notifications: notifications}
	waitQueue := &waitqueue.Service{DB: db, Versions: versions, Notifications: notifications}
	outings := &outing.Service{DB: db, Versions: versions, Notifications: notifications, WaitQueue: waitQueue}
	circles := &circle.Service{DB: db, Versions: versions, WaitQueue: waitQueue, PublicURL: options.PublicURL}
	households := &household.Service{
		DB:            db,
		Versions:      versions,
		Circles:       circles,
		Messages:      messages,
		Notifications: notifications,
		WaitQueue:     waitQueue,
		PublicURL:     options.PublicURL,
	}
	dependencies := api.Dependencies{
		DB:           db,
		Hub:          hub,
		Clock:        options.Clock,
		Logger:       options.Logger,
		WriteLimiter: ratelimit.NewWriteLimiter(options.Clock),

		Auth:          authService,
		Users:         &user.Service{DB: db, Versions: versions, Auth: authService, Households: households, Messages: messages},
		Households:    households,
		Circles:       circles,
		Dogs:          &dog.Service{DB: db, Versions: versions, Outings: outings, WaitQueue: waitQueue},
		Outings:       outings,
		WaitQueue:     waitQueue,
		Activity:      &activity.Service{DB: db},
		Plans:         &plan.Service{DB: db, Versions: versions, Notifications: notifications},
		Messages:      messages,
		Notifications: notifications,
		Snapshots:     &snapshot.Service{DB: db, Households: households, Circles: circles, Cursors: cursors},
	}
	return &App{Dependencies: dependencies, HTTP: api.NewServer(dependencies, options.TrustedProxies)}, nil
}

// Run is Serve plus the scheduled jobs.
func (a *App) Run(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.Serve(ctx, listener) })
	group.Go(func() error { return a.scheduleJobs(ctx) })
	return group.Wait()
}

// Serve handles requests on listener and sends their notifications until ctx is canceled. It then
// lets requests in flight finish and closes the WebSockets.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	// The dispatcher stops last, so that it stores the acknowledgements of every socket.
	dispatcherCtx, stopDispatcher := context.WithCancel(context.WithoutCancel(ctx))
	var dispatcher sync.WaitGroup
	dispatcher.Go(func() { a.Notifications.RunDispatcher(dispatcherCtx) })
	defer dispatcher.Wait()
	defer stopDispatcher()

	defer a.Hub.Shutdown()
	serveResult := make(chan error, 1)
	go func() { serveResult <- a.HTTP.Listener(listener) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	shutdownErr := a.HTTP.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown closes listener only if serving had already begun.
	_ = listener.Close()
	return errors.Join(shutdownErr, <-serveResult)
}

// Close closes the database. Call it after Run or Serve has returned.
func (a *App) Close() error {
	return a.DB.Close()
}
