// Package testserver runs the server for integration tests, on a fake platform and a throwaway
// database. Servers share nothing, so tests may run in parallel.
package testserver

import (
	"context"
	"flag"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"tallylight/server/dev/fakeplatform"
	"tallylight/server/internal/app"
	"tallylight/server/internal/config"
	"tallylight/server/internal/postgres/postgrestest"
)

const (
	loopbackAddr = "127.0.0.1:0"
	// waitTimeout is long enough for a loaded machine. Only a failing test reaches it.
	waitTimeout  = time.Minute
	pollInterval = 5 * time.Millisecond
)

func init() {
	gin.SetMode(gin.TestMode)
}

// Option changes the configuration before a server starts.
type Option = func(*config.Config)

// DisableCache makes every request load its Twitch lists again.
func DisableCache(cfg *config.Config) {
	cfg.CatalogCacheTTL = time.Nanosecond
}

// Server is one running replica. Its own requests are signed out.
type Server struct {
	Client

	App    *app.App
	Config config.Config
	Fake   *fakeplatform.Platform
	// Stop shuts the replica down and waits for it. The end of the test also calls it.
	Stop func()

	logPath string
}

// RunTests is the TestMain of a package that starts servers. It fails the run if a goroutine leaks.
func RunTests(m *testing.M) {
	// The limit is database connections, not cores. A -parallel flag still overrides it.
	lo.Must0(flag.Set("test.parallel", "4"))
	goleak.VerifyTestMain(m)
}

// Start runs a server with its own fake platform and database until the test ends. The request rate
// limit is out of reach unless an option lowers it.
func Start(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	fake := StartFake(tb)
	listener, publicURL := listenOnLoopback(tb)
	cfg, err := fake.LoadServerConfig(map[string]string{
		"PUBLIC_URL":          publicURL,
		"DATABASE_URL":        postgrestest.CreateDatabase(tb),
		"REQUESTS_PER_SECOND": "1000000",
	})
	require.NoError(tb, err)
	return startApp(tb, fake, listener, cfg, options)
}

// StartFake runs only a fake platform until the test ends. Its chat is silent until SetChatRate.
func StartFake(tb testing.TB) *fakeplatform.Platform {
	tb.Helper()
	fake, err := fakeplatform.Start(tb.Context(), fakeplatform.Options{Addr: loopbackAddr})
	require.NoError(tb, err)
	tb.Cleanup(func() { assert.NoError(tb, fake.Close()) })
	return fake
}

// StartReplica runs another server with the configuration, database and fake platform of s.
func (s *Server) StartReplica(tb testing.TB, options ...Option) *Server {
	tb.Helper()
	listener, publicURL := listenOnLoopback(tb)
	cfg := s.Config
	cfg.PublicURL = publicURL
	return startApp(tb, s.Fake, listener, cfg, options)
}

// OpenDatabase returns a separate pool on the server's database.
func (s *Server) OpenDatabase(tb testing.TB) *pgxpool.Pool {
	tb.Helper()
	pool, err := pgxpool.New(tb.Context(), s.Config.DatabaseURL)
	require.NoError(tb, err)
	tb.Cleanup(pool.Close)
	return pool
}

// ExecuteSQL runs statement on the server's database.
func (s *Server) ExecuteSQL(tb testing.TB, statement string, arguments ...any) {
	tb.Helper()
	database := s.OpenDatabase(tb)
	defer database.Close()
	_, err := database.Exec(tb.Context(), statement, arguments...)
	require.NoError(tb, err)
}

// ReadLogs returns what the replica has logged so far. A failed test prints it.
func (s *Server) ReadLogs(tb testing.TB) string {
	tb.Helper()
	logs, err := os.ReadFile(s.logPath)
	require.NoError(tb, err)
	return string(logs)
}

// WaitUntil polls condition, and fails the test if it stays false.
func WaitUntil(tb testing.TB, condition func() bool) {
	tb.Helper()
	// Unlike require.Eventually, this calls condition on the test's goroutine, where it may use require.
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(pollInterval) {
		require.True(tb, time.Now().Before(deadline), "condition is still false after %s", waitTimeout)
	}
}

func listenOnLoopback(tb testing.TB) (listener net.Listener, baseURL string) {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", loopbackAddr)
	require.NoError(tb, err)
	return listener, "http://" + listener.Addr().String()
}

func startApp(
	tb testing.TB, fake *fakeplatform.Platform, listener net.Listener, cfg config.Config, options []Option,
) *Server {
	tb.Helper()
	for _, applyOption := range options {
		applyOption(&cfg)
	}
	logFile, err := os.Create(filepath.Join(tb.TempDir(), "server.log"))
	require.NoError(tb, err)
	// The server outlives tb.Context, so that a test's own cleanup can still use it.
	ctx, cancel := context.WithCancel(context.WithoutCancel(tb.Context()))
	tb.Cleanup(cancel)
	application, err := app.New(ctx, cfg, slog.New(slog.NewTextHandler(logFile, nil)))
	require.NoError(tb, err)

	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()
	client := newClient("http://" + listener.Addr().String())
	s := &Server{Client: client, App: application, Config: cfg, Fake: fake, logPath: logFile.Name()}
	s.Stop = sync.OnceFunc(func() {
		client.httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(tb, <-serveResult)
	})
	tb.Cleanup(func() {
		defer logFile.Close()
		s.Stop()
		if tb.Failed() {
			tb.Logf("logs of %s:\n%s", s.URL, s.ReadLogs(tb))
		}
	})
	return s
}
