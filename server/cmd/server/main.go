// Command server runs the Yardlight server, backs up its database or prints its OpenAPI document.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"

	"yardlight/server/internal/api"
	"yardlight/server/internal/app"
	"yardlight/server/internal/config"
	"yardlight/server/internal/database"
	"yardlight/server/internal/mail"
	"yardlight/server/internal/notification"
)

const (
	bcryptCost = 12
	// The live heap is small beside the garbage of GORM's statements, so Go's default of 100
	// collects every few dozen writes.
	gcPercent = 200
)

var errUsage = errors.New(`usage: server <command>

  serve                 serve the API until SIGINT or SIGTERM
  backup <destination>  copy the database at DATABASE_PATH to a new file
  openapi               print the OpenAPI document`)

func main() {
	debug.SetGCPercent(gcPercent)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return runServer(ctx, environment, slog.New(slog.NewJSONHandler(output, nil)))
	case len(args) == 2 && args[0] == "backup":
		return runBackup(ctx, environment["DATABASE_PATH"], args[1])
	case len(args) == 1 && args[0] == "openapi":
		return printOpenAPI(output)
	default:
		return errUsage
	}
}

func runServer(ctx context.Context, environment map[string]string, logger *slog.Logger) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	server, err := app.New(ctx, app.Options{
		DatabasePath:   settings.DatabasePath,
		JWTSecret:      settings.JWTSecret,
		PublicURL:      settings.PublicURL,
		TrustedProxies: settings.TrustedProxies,
		BcryptCost:     bcryptCost,
		MailSender:     mailSender,
		NewPushSender:  notification.NewSocketSender,
		Clock:          clockwork.NewRealClock(),
		Logger:         logger,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()

	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	logger.Info("server started", "address", listener.Addr().String())
	defer logger.Info("server stopped")
	return server.Run(ctx, listener)
}

func runBackup(ctx context.Context, sourcePath, destinationPath string) error {
	if sourcePath == "" {
		return errors.New("environment variable DATABASE_PATH is not set")
	}
	return database.Backup(ctx, sourcePath, destinationPath)
}

func printOpenAPI(output io.Writer) error {
	document, err := api.GenerateOpenAPI()
	if err != nil {
		return err
	}
	_, err = output.Write(document)
	return err
}
