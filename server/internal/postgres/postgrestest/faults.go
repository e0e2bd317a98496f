package postgrestest

import (
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// DisconnectDatabase ends every connection to a database of CreateDatabase, and refuses new ones until
// restore is called.
func DisconnectDatabase(tb testing.TB, databaseURL string) (restore func()) {
	tb.Helper()
	maintenanceURL, err := url.Parse(databaseURL)
	require.NoError(tb, err)
	name := strings.TrimPrefix(maintenanceURL.Path, "/")
	maintenanceURL.Path = "/postgres"
	executeStatement(tb, maintenanceURL.String(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS false")
	// The second argument is how many milliseconds to wait for each backend to exit.
	executeStatement(tb, maintenanceURL.String(),
		"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE usename = user AND datname = '"+name+"'")
	return func() { executeStatement(tb, maintenanceURL.String(), "ALTER DATABASE "+name+" ALLOW_CONNECTIONS true") }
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
