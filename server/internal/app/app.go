// Package app builds the server from its configuration and runs it. Both entry points use it.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/internal/config"
	"tallylight/server/internal/httpapi"
	"tallylight/server/internal/notification"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/socket"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

// App is one replica of the server.
type App struct {
	logger     *slog.Logger
	pool       *pgxpool.Pool
	listener   *postgres.Listener
	httpClient *http.Client
	twitch     *twitch.Client
	server     *httpapi.Server
	poller     *notification.Poller
	// workers run until their context ends.
	workers []func(context.Context) error
	jobs    []job
}

// job is a task that runs at a fixed interval.
type job struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// New connects to PostgreSQL, migrates it and builds every service. Serve releases them.
func New(ctx context.Context, cfg config.Config, logger *slog.Logger) (*App, error) {
	pool, err := postgres.Open(ctx, cfg.DatabaseURL)
	if err != nil {
		return nil, err
	}
	httpClient := upstream.NewHTTPClient()
	a := &App{
		logger:     logger,
		pool:       pool,
		listener:   postgres.NewListener(pool, logger),
		httpClient: httpClient,
		twitch:     twitch.NewClient(cfg.Twitch, cfg.Endpoints, httpClient),
		server: &httpapi.Server{
			Config:   cfg,
			Logger:   logger,
			Database: pool,
			Sockets:  socket.NewUpgrader(append([]string{cfg.PublicURL}, cfg.AllowedOrigins...), logger),
		},
	}
	a.addAuth(cfg)
	a.addFollows(cfg)
	a.addNotifications()
	a.addCatalog(cfg)
	a.addPlayback(cfg)
	a.addChat(cfg)
	a.addPhoneInput(cfg)
	a.workers = append(a.workers, a.listener.Run)
	return a, nil
}

// PollFollows polls every registered account now, and returns when the results are committed.
func (a *App) PollFollows(ctx context.Context) error {
	return a.poller.PollAllAccounts(ctx)
}
