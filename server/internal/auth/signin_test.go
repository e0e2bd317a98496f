package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func createDeviceCode(t *testing.T, server *testserver.Server) api.DeviceCode {
	t.Helper()
	return testserver.Decode[api.DeviceCode](t, server.Post(t, "/auth/device", nil))
}

func pollDeviceCode(t *testing.T, server *testserver.Server, code api.DeviceCode) testserver.Response {
	t.Helper()
	return server.Post(t, "/auth/token", api.TokenRequest{DeviceCode: code.DeviceCode})
}

func TestDeviceCodeCarriesTwitchsIntervalAndLifetime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := createDeviceCode(t, server)

	assert.Len(t, actual.UserCode, 8)
	assert.Contains(t, actual.VerificationURL, actual.UserCode)
	assert.Equal(t, 5, actual.IntervalSec)
	assert.InDelta(t, 1800, actual.ExpiresInSec, 10)
}

func TestUnfinishedSignInReportsItsState(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("pending", func(t *testing.T) {
		code := createDeviceCode(t, server)
		pollDeviceCode(t, server, code).RequireError(t, http.StatusBadRequest, api.ErrorCodeAuthorizationPending)
	})
	t.Run("declined", func(t *testing.T) {
		code := createDeviceCode(t, server)
		require.NoError(t, server.Fake.DeclineCode(code.UserCode))
		pollDeviceCode(t, server, code).RequireError(t, http.StatusBadRequest, api.ErrorCodeAccessDenied)
	})
	t.Run("expired", func(t *testing.T) {
		code := createDeviceCode(t, server)
		require.NoError(t, server.Fake.ExpireCode(code.UserCode))
		pollDeviceCode(t, server, code).RequireError(t, http.StatusBadRequest, api.ErrorCodeExpired)
	})
	t.Run("Twitch unavailable", func(t *testing.T) {
		code := createDeviceCode(t, server)
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: tokenPath, Status: http.StatusBadGateway, Count: 1})
		pollDeviceCode(t, server, code).RequireError(t, http.StatusBadGateway, api.ErrorCodeUpstreamUnavailable)
	})
}

func TestEarlyPollGetsSlowDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.SetDeviceCodeInterval(time.Hour)
	code := createDeviceCode(t, server)
	pollDeviceCode(t, server, code)

	pollDeviceCode(t, server, code).RequireError(t, http.StatusBadRequest, api.ErrorCodeSlowDown)
}

func TestSignInSucceedsAfterPendingPoll(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := createDeviceCode(t, server)
	pollDeviceCode(t, server, code)
	require.NoError(t, server.Fake.ActivateCode(code.UserCode, fakeplatform.CouchPilot))

	actual := testserver.Decode[api.SignIn](t, pollDeviceCode(t, server, code))

	assert.Equal(t, fakeplatform.CouchPilot, actual.User.Login)
	assert.Equal(t, []string{"user:read:follows", "user:write:chat"}, actual.Scopes)
	assert.Equal(t, actual.User, testserver.Decode[api.User](t, server.WithToken(actual.AccessToken).Get(t, sessionPath)))
}

func TestSignInRetriesAFailedProfileRequest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix/users", Status: http.StatusBadGateway, Count: 1})

	actual := server.SignIn(t, fakeplatform.CouchPilot)

	assert.Equal(t, fakeplatform.CouchPilot, actual.User.Login)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, path := range []string{"/auth/token", "/auth/refresh"} {
		for _, body := range []string{``, `{}`, `[]`, `{"deviceCode": 7, "refreshToken": 7}`} {
			server.Post(t, path, body).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestDatabaseHoldsNoReadableToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, account := server.SignInWithKnownTokens(t)

	var actual string
	require.NoError(t, server.OpenDatabase(t).QueryRow(t.Context(), `
		SELECT encode(encrypted_tokens || refresh_token_hash, 'escape') || grants::text || sessions::text
		FROM grants, sessions`).Scan(&actual))

	for _, token := range []string{account.AccessToken, account.RefreshToken, session.RefreshToken} {
		assert.NotContains(t, actual, token)
	}
}
