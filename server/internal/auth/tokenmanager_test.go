package auth_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/config"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/postgres/postgrestest"
	"tallylight/server/internal/twitch"
)

const validatePath = "/oauth2/validate"

// pausedRefresh is a refresh that Twitch has carried out, but whose reply has not reached the replica.
// The request that caused it has been cancelled.
type pausedRefresh struct {
	replica *testserver.Server
	resume  func()
}

func startPausedRefresh(t *testing.T, server *testserver.Server) (testserver.Session, pausedRefresh) {
	t.Helper()
	requestCtx, cancelRequest := context.WithCancel(t.Context())
	pauseCtx, resume := context.WithCancel(t.Context())
	replica := server.StartReplicaBehindProxy(t, tokenPath, func() {
		cancelRequest()
		<-pauseCtx.Done()
	})
	session := signInWithExpiredToken(t, server)

	request := replica.WithToken(session.AccessToken).NewRequest(t, http.MethodGet, sessionPath, nil)
	_, err := http.DefaultClient.Do(request.WithContext(requestCtx)) //nolint:bodyclose // There is no reply.
	require.ErrorIs(t, err, context.Canceled)
	return session, pausedRefresh{replica: replica, resume: resume}
}

func signInWithExpiredToken(t *testing.T, server *testserver.Server) testserver.Session {
	t.Helper()
	session := server.SignIn(t, fakeplatform.CouchPilot)
	require.NoError(t, server.Fake.ExpireAccessTokens(fakeplatform.CouchPilot))
	server.Fake.ClearRequestCounts()
	return session
}

// requireRefreshable fails unless the stored refresh token is the one that Twitch issued last.
func requireRefreshable(t *testing.T, server *testserver.Server, session testserver.Session) {
	t.Helper()
	session.Get(t, sessionPath).RequireStatus(t, http.StatusOK)
	require.NoError(t, server.Fake.ExpireAccessTokens(session.User.Login))
	session.Get(t, sessionPath).RequireStatus(t, http.StatusOK)
}

func TestTwoDevicesAndThePollerShareOneRefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	replica := server.StartReplica(t)
	first := replica.SignIn(t, fakeplatform.CouchPilot)
	second := signInWithExpiredToken(t, server)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: tokenPath, DelayMs: 300, Count: 1})
	first.Put(t, "/notifications/registration", api.Registration{NotifyLive: true, PollMinutes: 2})

	var callers sync.WaitGroup
	callers.Go(func() { assert.Equal(t, http.StatusOK, first.Get(t, sessionPath).Status) })
	callers.Go(func() { assert.Equal(t, http.StatusOK, second.Get(t, sessionPath).Status) })
	callers.Go(func() { assert.NoError(t, server.App.PollFollows(t.Context())) })
	callers.Wait()

	assert.Equal(t, 1, server.Fake.CountRequests(tokenPath))
	requireRefreshable(t, server, first)
}

func TestTokenIsRefreshedBeforeItExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.SetAccessTokenLifetime(5 * time.Second)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	server.Fake.SetAccessTokenLifetime(time.Hour)
	server.Fake.ClearRequestCounts()

	session.Get(t, sessionPath).RequireStatus(t, http.StatusOK)

	assert.Equal(t, map[string]int{tokenPath: 1, "/helix/users": 1}, server.Fake.GetRequestCounts())
}

func TestRefreshSurvivesACancelledRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, refresh := startPausedRefresh(t, server)

	refresh.resume()

	requireRefreshable(t, server, session)
}

func TestRefreshSurvivesAShutdown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, refresh := startPausedRefresh(t, server)

	// Stop blocks until the reply arrives. If it did not, the delay would let it close the pool first.
	time.AfterFunc(200*time.Millisecond, refresh.resume)
	refresh.replica.Stop()

	requireRefreshable(t, server, session)
}

func TestRefreshSurvivesADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, refresh := startPausedRefresh(t, server)

	restoreDatabase := server.DisconnectDatabase(t)
	refresh.resume()
	refresh.replica.Get(t, "/healthz").RequireStatus(t, http.StatusInternalServerError)
	restoreDatabase()

	requireRefreshable(t, server, session)
}

func TestRefreshResumesOnceTheLockOfACrashedReplicaExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := signInWithExpiredToken(t, server)

	server.ExecuteSQL(t, `UPDATE grants SET locked_until = now() + interval '300 ms'`)

	requireRefreshable(t, server, session)
}

func TestRefreshHasALongerTimeoutThanOtherUpstreamCalls(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := signInWithExpiredToken(t, server)

	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: tokenPath, DelayMs: 4200, Count: 1})

	requireRefreshable(t, server, session)
}

func TestRefreshOccupiesNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(cfg *config.Config) {
		cfg.DatabaseURL = postgrestest.LimitPoolSize(t, cfg.DatabaseURL, 1)
	})

	_, refresh := startPausedRefresh(t, server)

	refresh.replica.Get(t, "/healthz").RequireStatus(t, http.StatusNoContent)
}

func TestDatabaseOutageIsNotAnExpiredSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)

	server.DisconnectDatabase(t)

	session.Get(t, sessionPath).RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternal)
	refreshSession(t, session).RequireError(t, http.StatusInternalServerError, api.ErrorCodeInternal)
}

func TestFailedRefreshIsNotAnExpiredSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for name, test := range map[string]struct {
		status   int
		body     string
		expected int
	}{
		"server error":   {http.StatusInternalServerError, `{"message":"Invalid refresh token"}`, http.StatusBadGateway},
		"wrong secret":   {http.StatusForbidden, `{"status":403,"message":"invalid client secret"}`, http.StatusBadGateway},
		"unknown client": {http.StatusBadRequest, `{"status":400,"message":"invalid client"}`, http.StatusBadGateway},
		"proxy page":     {http.StatusUnauthorized, `<html>Sign in to the network</html>`, http.StatusBadGateway},
		"no token":       {http.StatusOK, `{}`, http.StatusBadGateway},
		"half a body":    {http.StatusOK, `{"access_token":"a`, http.StatusBadGateway},
		"rate limit":     {http.StatusTooManyRequests, `{}`, http.StatusTooManyRequests},
	} {
		t.Run(name, func(t *testing.T) {
			session := signInWithExpiredToken(t, server)
			override := fakeplatform.Override{PathPrefix: tokenPath, Status: test.status, Body: test.body, Count: 1}
			server.Fake.AddOverride(override)

			session.Get(t, sessionPath).RequireStatus(t, test.expected)

			requireRefreshable(t, server, session)
		})
	}
}

func TestEachFormOfRefusedRefreshTokenExpiresTheSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for status, body := range map[int]string{
		http.StatusBadRequest:   `{"error":"Bad Request","status":400,"message":"Invalid refresh token"}`,
		http.StatusUnauthorized: `{"status":401,"message":"Invalid refresh token"}`,
	} {
		session := signInWithExpiredToken(t, server)
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: tokenPath, Status: status, Body: body, Count: 1})

		session.Get(t, sessionPath).RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
	}
}

func TestRevokedAccountExpiresAndOthersStillWork(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	revoked, other := server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.SecondScreen)

	require.NoError(t, server.Fake.RevokeTokens(fakeplatform.CouchPilot))

	revoked.Get(t, "/follows").RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
	refreshSession(t, revoked).RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
	other.Get(t, "/follows").RequireStatus(t, http.StatusOK)
}

func expireSignIn(t *testing.T, server *testserver.Server, session testserver.Session) {
	t.Helper()
	require.NoError(t, server.Fake.RevokeTokens(session.User.Login))
	session.Get(t, sessionPath).RequireStatus(t, http.StatusUnauthorized)
}

func TestAddingAnExpiredAccountAgainKeepsItsFollows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expired := server.SignIn(t, fakeplatform.CouchPilot)
	expired.Put(t, "/follows/games/"+fakeplatform.TopGameID, nil)
	expireSignIn(t, server, expired)

	session := server.SignIn(t, fakeplatform.CouchPilot)

	actual := testserver.Decode[api.FollowIds](t, session.Get(t, "/follows/ids"))
	assert.Equal(t, []string{fakeplatform.TopGameID}, actual.GameIds)
}

func TestAddingAnExpiredAccountAgainRestoresNoOldSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expired := server.SignIn(t, fakeplatform.CouchPilot)
	expireSignIn(t, server, expired)

	server.SignIn(t, fakeplatform.CouchPilot)

	refreshSession(t, expired).RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
}

func TestValidationAtStartExpiresARevokedAccount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	require.NoError(t, server.Fake.RevokeTokens(fakeplatform.CouchPilot))

	server.StartReplica(t)

	testserver.WaitUntil(t, func() bool { return refreshSession(t, session).Status == http.StatusUnauthorized })
}

// prepareValidation stores one token that is overdue and one that is not. No server is running.
func prepareValidation(t *testing.T) (*auth.TokenManager, *fakeplatform.Platform) {
	t.Helper()
	server := testserver.Start(t)
	overdue := server.SignIn(t, fakeplatform.CouchPilot)
	server.SignIn(t, fakeplatform.SecondScreen)
	database := server.OpenDatabase(t)
	server.Stop()
	_, err := database.Exec(t.Context(),
		`UPDATE grants SET validated_at = now() - interval '2 hours' WHERE account_id = $1`, overdue.User.ID)
	require.NoError(t, err)
	client := twitch.NewClient(server.Config.Twitch, server.Config.Endpoints, http.DefaultClient)
	return auth.NewTokenManager(postgres.NewGrantStore(database), client, server.Config.TokenEncryptionKey), server.Fake
}

func TestValidationChecksEachOverdueTokenOnce(t *testing.T) {
	t.Parallel()
	tokens, fake := prepareValidation(t)

	for range 2 {
		require.NoError(t, tokens.ValidateTokens(t.Context(), time.Now().Add(-time.Hour)))
	}

	assert.Equal(t, 1, fake.CountRequests(validatePath))
}

func TestFailedValidationIsRepeatedByTheNextRun(t *testing.T) {
	t.Parallel()
	tokens, fake := prepareValidation(t)
	fake.AddOverride(fakeplatform.Override{PathPrefix: validatePath, Status: http.StatusBadGateway, Count: 1})
	require.Error(t, tokens.ValidateTokens(t.Context(), time.Now().Add(-time.Hour)))
	fake.ClearRequestCounts()

	require.NoError(t, tokens.ValidateTokens(t.Context(), time.Now().Add(-time.Hour)))

	assert.Equal(t, 1, fake.CountRequests(validatePath))
}
