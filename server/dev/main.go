// Command dev runs the server against the fake platform.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"tallylight/server/dev/fakeplatform"
	"tallylight/server/internal/app"
)

// settings are the variables that have a development default, or no meaning in production.
type settings struct {
	HTTPAddr         string   `env:"HTTP_ADDR"          envDefault:"127.0.0.1:8080"`
	FakePlatformAddr string   `env:"FAKE_PLATFORM_ADDR" envDefault:"127.0.0.1:8090"`
	DatabaseURL      string   `env:"DATABASE_URL"       envDefault:"postgres:///tallylight_dev"`
	PreviewOrigins   []string `env:"PREVIEW_ORIGINS"    envDefault:"http://localhost:8081,http://127.0.0.1:8081"`
}

func main() {
	resetsDatabase := flag.Bool("reset-database", false, "drop and recreate the database of DATABASE_URL at start")
	flag.Parse()
	gin.SetMode(gin.ReleaseMode)
	if err := runServer(*resetsDatabase); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(resetsDatabase bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	devSettings, err := loadSettings()
	if err != nil {
		return err
	}
	// Listening comes first, so that a second run fails before it resets the database of the first.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", devSettings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDR: %w", err)
	}
	fake, err := fakeplatform.Start(ctx, fakeplatform.Options{Addr: devSettings.FakePlatformAddr, HasScriptedChat: true})
	if err != nil {
		return fmt.Errorf("listen on FAKE_PLATFORM_ADDR: %w", err)
	}
	defer fake.Close()

	variables := env.ToMap(os.Environ())
	variables["DATABASE_URL"] = devSettings.DatabaseURL
	variables["PUBLIC_URL"] = cmp.Or(variables["PUBLIC_URL"], "http://"+listener.Addr().String())
	cfg, err := fake.LoadServerConfig(variables)
	if err != nil {
		return err
	}
	cfg.AllowedOrigins = devSettings.PreviewOrigins
	if err := prepareDatabase(ctx, cfg.DatabaseURL, resetsDatabase); err != nil {
		return addDatabaseHint(err)
	}
	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	application, err := app.New(ctx, cfg, logger)
	if err != nil {
		return err
	}
	fake.SetFollowPoller(application.PollFollows)
	logger.Info("fake platform started", "controls", fake.URL+"/control", "sign_in", fake.URL+"/activate")
	return application.Serve(ctx, listener)
}

func loadSettings() (settings, error) {
	loaded, err := env.ParseAs[settings]()
	return loaded, errors.Join(
		err,
		validateAddr("HTTP_ADDR", loaded.HTTPAddr),
		validateAddr("FAKE_PLATFORM_ADDR", loaded.FakePlatformAddr),
	)
}

// validateAddr rejects a wildcard host, since the app receives URLs that are built from addr.
func validateAddr(name, addr string) error {
	host, _, err := net.SplitHostPort(addr)
	if err != nil || host == "" || net.ParseIP(host).IsUnspecified() {
		return fmt.Errorf("%s must be a host:port that the app can reach, such as 192.168.1.20:8080, but is %q", name, addr)
	}
	return nil
}
