package auth_test

import (
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/golang-jwt/jwt/v5"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/postgres"
)

const (
	sessionPath = "/auth/session"
	tokenPath   = "/oauth2/token"
)

type operation struct {
	method, path string
}

// listOperations returns the operations of openapi.yaml, with 1 for each path parameter.
func listOperations(t *testing.T) (secured, public []operation) {
	t.Helper()
	spec, err := openapi3.NewLoader().LoadFromData(api.Spec)
	require.NoError(t, err)
	for path, pathItem := range spec.Paths.Map() {
		path = regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, "1")
		for method, definition := range pathItem.Operations() {
			if definition.Security == nil {
				public = append(public, operation{method, path})
			} else {
				secured = append(secured, operation{method, path})
			}
		}
	}
	return secured, public
}

// signModifiedToken returns the access token of session with changes to its claims and a new signature.
func signModifiedToken(
	t *testing.T, session testserver.Session, changes jwt.MapClaims, method jwt.SigningMethod, key any,
) string {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(session.AccessToken, claims)
	require.NoError(t, err)
	accessToken, err := jwt.NewWithClaims(method, lo.Assign(claims, changes)).SignedString(key)
	require.NoError(t, err)
	return accessToken
}

func refreshSession(t *testing.T, session testserver.Session) testserver.Response {
	t.Helper()
	return session.WithToken("").Post(t, "/auth/refresh", api.RefreshRequest{RefreshToken: session.RefreshToken})
}

// countRowsByTable counts an account's rows in each table that has any.
func countRowsByTable(t *testing.T, server *testserver.Server, accountID string) map[string]int {
	t.Helper()
	database := server.OpenDatabase(t)
	rows, _ := database.Query(t.Context(), `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`)
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	counts := lo.SliceToMap(tables, func(table string) (_ string, count int) {
		query := `SELECT count(*) FROM ` + table + ` t WHERE $1 IN (to_jsonb(t)->>'id', to_jsonb(t)->>'account_id')`
		require.NoError(t, database.QueryRow(t.Context(), query, accountID).Scan(&count))
		return table, count
	})
	return lo.OmitByValues(counts, []int{0})
}

func TestSecuredOperationsRefuseInvalidTokens(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	removed := server.SignIn(t, fakeplatform.CouchPilot)
	removed.Delete(t, sessionPath).RequireStatus(t, http.StatusNoContent)
	secret, hs256 := []byte(server.Config.JWTSecret), jwt.SigningMethodHS256
	pastExpiry := jwt.MapClaims{"exp": time.Now().Add(-time.Minute).Unix()}
	unsignedToken := signModifiedToken(t, session, nil, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType)
	secured, _ := listOperations(t)
	require.NotEmpty(t, secured)

	for name, test := range map[string]struct {
		accessToken string
		expected    api.ErrorCode
	}{
		"missing":         {"", api.ErrorCodeUnauthorized},
		"refresh token":   {session.RefreshToken, api.ErrorCodeUnauthorized},
		"forged":          {signModifiedToken(t, session, nil, hs256, []byte("another secret")), api.ErrorCodeUnauthorized},
		"unsigned":        {unsignedToken, api.ErrorCodeUnauthorized},
		"expired":         {signModifiedToken(t, session, pastExpiry, hs256, secret), api.ErrorCodeUnauthorized},
		"removed session": {removed.AccessToken, api.ErrorCodeSignInExpired},
	} {
		for _, operation := range secured {
			t.Run(name+" "+operation.method+" "+operation.path, func(t *testing.T) {
				client := server.WithToken(test.accessToken)
				actual := client.Do(t, client.NewRequest(t, operation.method, operation.path, nil))
				actual.RequireError(t, http.StatusUnauthorized, test.expected)
			})
		}
	}
}

func TestPublicOperationsIgnoreAnInvalidToken(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).WithToken("invalid")
	_, public := listOperations(t)

	for _, operation := range public {
		actual, err := http.DefaultClient.Do(client.NewRequest(t, operation.method, operation.path, nil))
		require.NoError(t, err)
		actual.Body.Close()
		assert.NotEqual(t, http.StatusUnauthorized, actual.StatusCode, operation)
	}
}

func TestRefreshTokenCanBeUsedAgain(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)
	refreshSession(t, session)

	actual := testserver.Decode[api.AccessToken](t, refreshSession(t, session))

	session.WithToken(actual.AccessToken).Get(t, sessionPath).RequireStatus(t, http.StatusOK)
}

func TestDeleteSessionEndsOnlyThisDevice(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	removed, other := server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.CouchPilot)

	removed.Delete(t, sessionPath).RequireStatus(t, http.StatusNoContent)

	refreshSession(t, removed).RequireError(t, http.StatusUnauthorized, api.ErrorCodeSignInExpired)
	other.Get(t, sessionPath).RequireStatus(t, http.StatusOK)
}

func TestDeletingLastSessionDiscardsTwitchTokensAndKeepsFollows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	session.Put(t, "/follows/games/"+fakeplatform.TopGameID, nil)

	session.Delete(t, sessionPath)

	assert.Equal(t, map[string]int{"accounts": 1, "game_follows": 1}, countRowsByTable(t, server, session.User.ID))
}

func TestSessionEndsAfter180DaysWithoutARefresh(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	idle, active := server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.SecondScreen)
	server.ExecuteSQL(t, `UPDATE sessions SET renewed_at = now() - interval '181 days'`)
	refreshSession(t, active)
	service := auth.Service{Accounts: postgres.NewAccountStore(server.OpenDatabase(t))}

	require.NoError(t, service.DeleteIdleSessions(t.Context()))

	assert.Equal(t, map[string]int{"accounts": 1}, countRowsByTable(t, server, idle.User.ID))
	refreshSession(t, active).RequireStatus(t, http.StatusOK)
}

func TestDeleteAccountRemovesOnlyItsOwnRows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	deleted, other := server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.LateNightLurk)
	for _, session := range []testserver.Session{deleted, other} {
		session.Put(t, "/follows/games/"+fakeplatform.TopGameID, nil)
		session.Put(t, "/follows/channels/"+fakeplatform.LiveChannelID, nil)
		session.Put(t, "/notifications/mutes/"+fakeplatform.LiveChannelID, nil)
		session.Put(t, "/notifications/registration", api.Registration{NotifyLive: true, PollMinutes: 2})
	}
	require.NoError(t, server.App.PollFollows(t.Context()))
	livePatch := fakeplatform.ChannelPatch{IsLive: new(true)}
	require.NoError(t, server.Fake.UpdateChannel(fakeplatform.OfflineChannelID, livePatch))
	require.NoError(t, server.App.PollFollows(t.Context()))
	expected := countRowsByTable(t, server, other.User.ID)
	require.Contains(t, expected, "notifications")

	deleted.Delete(t, "/account").RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, countRowsByTable(t, server, deleted.User.ID))
	assert.Equal(t, expected, countRowsByTable(t, server, other.User.ID))
}

func TestDeleteAccountRevokesTheTwitchToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, account := server.SignInWithKnownTokens(t)

	session.Delete(t, "/account").RequireStatus(t, http.StatusNoContent)

	actual := server.WithToken(account.AccessToken).Get(t, server.Fake.URL+validatePath)
	actual.RequireStatus(t, http.StatusUnauthorized)
}

func TestDeleteAccountSucceedsWhileTwitchIsUnavailable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/", Status: http.StatusServiceUnavailable})

	session.Delete(t, "/account").RequireStatus(t, http.StatusNoContent)

	assert.Empty(t, countRowsByTable(t, server, session.User.ID))
}
