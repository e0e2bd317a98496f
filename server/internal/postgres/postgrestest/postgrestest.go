// Package postgrestest creates throwaway databases for tests.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// CreateDatabase returns the URL of an empty database on the server that DATABASE_URL names, or on
// the local server. The database is dropped when the test ends.
func CreateDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	require.NoError(tb, err, "parse DATABASE_URL")
	databaseURL.Path = "/postgres"
	maintenanceURL := databaseURL.String()

	name := "tallylight_test_" + strings.ToLower(rand.Text())
	executeStatement(tb, maintenanceURL, "CREATE DATABASE "+name)
	tb.Cleanup(func() { executeStatement(tb, maintenanceURL, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL.Path = "/" + name
	return databaseURL.String()
}

func executeStatement(tb testing.TB, databaseURL, statement string) {
	tb.Helper()
	// tb.Context is already cancelled during cleanup.
	ctx := context.WithoutCancel(tb.Context())
	conn, err := pgx.Connect(ctx, databaseURL)
	require.NoError(tb, err, "connect to PostgreSQL; set DATABASE_URL if it is not on the local socket")
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, statement)
	require.NoError(tb, err, statement)
}
