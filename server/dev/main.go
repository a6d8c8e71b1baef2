// Command dev runs the real routes with fake mail, seed data and an adjustable clock.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"yardlight/server/internal/app"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/notification"
	"yardlight/server/internal/realtime"
	"yardlight/server/test/fake"
)

var (
	listenAddress = flag.String("listen", "127.0.0.1:8080", "host and port")
	databasePath  = flag.String("database", "", "SQLite file; empty for a temporary one")
	seedName      = flag.String("seed", "street", "data for an empty database: street, full or none")
	pushMode      = flag.String("push", "socket", "push sender: socket, or fake to record payloads at /dev/pushes")
	timeZone      = flag.String("time-zone", "UTC", "IANA time zone of the seeded households")
)

func main() {
	var startTime time.Time
	flag.TextVar(&startTime, "start-time", time.Time{}, "RFC 3339 instant from which the clock runs; default now")
	flag.Parse()
	if err := runServer(startTime); err != nil {
		log.Fatal(err)
	}
}

func runServer(startTime time.Time) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := net.Listen("tcp", *listenAddress)
	if err != nil {
		return err
	}
	if *databasePath == "" {
		directory, err := os.MkdirTemp("", "yardlight-dev-")
		if err != nil {
			return err
		}
		defer func() { _ = os.RemoveAll(directory) }()
		*databasePath = filepath.Join(directory, "yardlight.db")
	}

	server := &devServer{clock: newAdjustableClock(), mail: &fake.MailSender{}, pushes: &fake.PushSender{}}
	server.mail.SetHook(printEmail)
	publicURL := "http://" + listener.Addr().String()
	server.App, err = app.New(ctx, app.Options{
		DatabasePath:  *databasePath,
		JWTSecret:     "development-secret-of-at-least-32-bytes",
		PublicURL:     publicURL,
		BcryptCost:    bcrypt.MinCost,
		MailSender:    server.mail,
		NewPushSender: server.selectPushSender,
		Clock:         server.clock,
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	if err := server.seedDatabase(ctx, startTime); err != nil {
		return err
	}
	server.registerDevRoutes()
	server.allowPreviewOrigin()
	for _, login := range server.logins {
		fmt.Printf("Test login %s / %s: %s\n", login.Email, login.Password, login.Description)
	}
	fmt.Println("Listening on", publicURL)
	return server.Run(ctx, listener)
}

func (s *devServer) selectPushSender(hub *realtime.Hub) notification.PushSender {
	if *pushMode == "fake" {
		return s.pushes
	}
	return notification.NewSocketSender(hub)
}

func printEmail(message mail.Message) error {
	_, err := fmt.Printf("E-mail code for %s: %s\n", message.To, fake.ExtractCode(message))
	return err
}
