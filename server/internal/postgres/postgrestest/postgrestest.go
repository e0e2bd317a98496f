// Package postgrestest creates throwaway databases for tests.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// `go test` runs one process a core. These limits keep a run within PostgreSQL's default of 100 connections.
const (
	maxConcurrentProcesses = 2
	DefaultPoolSize        = 4
)

// acquireProcessLock waits for a free advisory lock, which the process then holds until it exits.
var acquireProcessLock = sync.OnceValues(func() (*pgx.Conn, error) {
	conn, err := connectForMaintenance(context.Background())
	if err == nil {
		_, err = conn.Exec(context.Background(), fmt.Sprintf(`DO $$ BEGIN
			WHILE NOT EXISTS (SELECT FROM generate_series(1, %d) id WHERE pg_try_advisory_lock(id)) LOOP
				PERFORM pg_sleep(0.05);
			END LOOP;
		END $$`, maxConcurrentProcesses))
	}
	return conn, err
})

// CreateDatabase returns the URL of an empty database on the server that DATABASE_URL names, or on
// the local server. The database is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	_, err := acquireProcessLock()
	require.NoError(tb, err, "connect to PostgreSQL; set DATABASE_URL if it is not on the local socket")

	name := "tallylight_test_" + strings.ToLower(rand.Text())
	executeMaintenance(tb, "CREATE DATABASE "+name)
	tb.Cleanup(func() { executeMaintenance(tb, "DROP DATABASE "+name+" WITH (FORCE)") })
	databaseURL, err := buildDatabaseURL(name)
	require.NoError(tb, err)
	return LimitPoolSize(tb, databaseURL, DefaultPoolSize)
}

// LimitPoolSize returns databaseURL with a pool of at most connectionCount connections.
func LimitPoolSize(tb testing.TB, databaseURL string, connectionCount int) string {
	tb.Helper()
	limitedURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	query := limitedURL.Query()
	query.Set("pool_max_conns", strconv.Itoa(connectionCount))
	limitedURL.RawQuery = query.Encode()
	return limitedURL.String()
}

// DisconnectDatabase ends every connection to a database of CreateDatabase, and refuses new ones until
// restore is called.
func DisconnectDatabase(tb testing.TB, databaseURL string) (restore func()) {
	tb.Helper()
	parsedURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	name := strings.TrimPrefix(parsedURL.Path, "/")
	executeMaintenance(tb, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	// The second argument is how many milliseconds to wait for each backend to exit.
	executeMaintenance(tb,
		"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE usename = user AND datname = $1", name)
	return func() { executeMaintenance(tb, "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
}

func buildDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://"))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func connectForMaintenance(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := buildDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	return pgx.Connect(ctx, databaseURL)
}

func executeMaintenance(tb testing.TB, statement string, arguments ...any) {
	tb.Helper()
	// tb.Context is already cancelled during cleanup.
	ctx := context.WithoutCancel(tb.Context())
	conn, err := connectForMaintenance(ctx)
	require.NoError(tb, err)
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement, arguments...)
	require.NoError(tb, err, statement)
}
