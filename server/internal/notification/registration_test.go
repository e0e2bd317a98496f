package notification_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func TestRegistrationDuringTheEndOfItsSignInNeitherDeadlocksNorFailsInternally(t *testing.T) {
	t.Parallel()
	server, _ := startWithBaseline(t)
	session, database := server.SignIn(t, fakeplatform.CouchPilot), server.OpenDatabase(t)
	signOut, err := database.Begin(t.Context())
	require.NoError(t, err)
	defer signOut.Rollback(t.Context()) //nolint:errcheck // It fails after Commit.
	_, err = signOut.Exec(t.Context(), `SELECT FROM grants FOR UPDATE; DELETE FROM sessions`)
	require.NoError(t, err)
	reply := make(chan testserver.Response, 1)
	go func() { reply <- session.Put(t, registrationPath, allKinds) }()
	testserver.WaitUntil(t, func() bool {
		const query = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
		return database.QueryRow(t.Context(), query).Scan() == nil
	})

	_, err = signOut.Exec(t.Context(), `SELECT FROM polls FOR UPDATE NOWAIT; DELETE FROM grants`)

	require.NoError(t, err)
	require.NoError(t, signOut.Commit(t.Context()))
	(<-reply).RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
}
