package httpapi_test

import (
	"io"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
)

const (
	versionPath   = "/app/version"
	previewOrigin = "http://localhost:8081"
)

func allowOneRequestASecond(cfg *config.Config) {
	cfg.RequestsPerSecond = 1
}

func trustLoopbackProxy(cfg *config.Config) {
	cfg.TrustedProxies = []string{"127.0.0.0/8"}
}

func getWithHeader(t *testing.T, server *testserver.Server, target, name, value string) testserver.Response {
	t.Helper()
	request := server.NewRequest(t, http.MethodGet, target, nil)
	request.Header.Set(name, value)
	return server.Do(t, request)
}

// exhaustRateLimit returns the first reply that is not a success.
func exhaustRateLimit(t *testing.T, server *testserver.Server, getAddress func() string) (actual testserver.Response) {
	t.Helper()
	testserver.WaitUntil(t, func() bool {
		actual = getWithHeader(t, server, versionPath, "X-Forwarded-For", getAddress())
		return actual.Status != http.StatusOK
	})
	return actual
}

func getFixedAddress() string { return "192.0.2.1" }

func TestBodyAboveOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := server.NewRequest(t, http.MethodPost, "/playback", strings.Repeat(" ", 1<<20)+"{}")
	// Without a length the body is chunked, so the server has to count it.
	request.ContentLength = -1

	server.Do(t, request).RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestDeclaredLengthAboveTheLimitIsRefusedBeforeTheBodyArrives(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	request := server.NewRequest(t, http.MethodPost, "/playback", "")
	body, bodyWriter := io.Pipe()
	defer bodyWriter.Close()
	request.Body, request.ContentLength = body, 1<<20+1

	server.Do(t, request).RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestRateLimitCarriesItsResetTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOneRequestASecond)

	actual := exhaustRateLimit(t, server, getFixedAddress)

	assert.NotNil(t, actual.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited).ResetAt)
	assert.Equal(t, "1", actual.Header.Get("Retry-After"))
}

func TestPlaylistsHaveNoRateLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOneRequestASecond)
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	for range 20 {
		server.Get(t, playback.URL).RequireStatus(t, http.StatusOK)
	}
}

func TestForwardedAddressOfAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOneRequestASecond)
	address := netip.MustParseAddr("198.18.0.0")

	actual := exhaustRateLimit(t, server, func() string {
		address = address.Next()
		return address.String()
	})

	actual.RequireStatus(t, http.StatusTooManyRequests)
}

func TestClientsOfATrustedProxyHaveSeparateRateLimits(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOneRequestASecond, trustLoopbackProxy)

	exhaustRateLimit(t, server, getFixedAddress)

	getWithHeader(t, server, versionPath, "X-Forwarded-For", "192.0.2.2").RequireStatus(t, http.StatusOK)
}

func TestAddressesOfOneIPv6NetworkShareARateLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowOneRequestASecond, trustLoopbackProxy)
	address := netip.MustParseAddr("2001:db8::")

	actual := exhaustRateLimit(t, server, func() string {
		address = address.Next()
		return address.String()
	})

	actual.RequireStatus(t, http.StatusTooManyRequests)
}

// openMaxSockets opens as many sockets as one address may have, and returns the first.
func openMaxSockets(t *testing.T) (*testserver.Server, *testserver.Socket) {
	t.Helper()
	server := testserver.Start(t, allowOneRequestASecond)
	sockets := lo.Times(4, func(int) *testserver.Socket { return server.Dial(t, "/chat") })
	return server, sockets[0]
}

func TestSocketAboveTheLimitOfAnAddressIsRefused(t *testing.T) {
	t.Parallel()
	server, _ := openMaxSockets(t)

	var actual testserver.Response
	testserver.WaitUntil(t, func() bool {
		actual = server.Get(t, "/notifications")
		return !strings.Contains(string(actual.Body), "rate limit exceeded")
	})

	assert.Contains(t, actual.RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited).Message, "4 open")
}

func TestClosedSocketAndRefusedHandshakeDoNotCountTowardTheLimit(t *testing.T) {
	t.Parallel()
	server, socket := openMaxSockets(t)

	require.NoError(t, socket.Conn.Close())

	for range 2 {
		testserver.WaitUntil(t, func() bool { return server.Get(t, "/chat").Status == http.StatusBadRequest })
	}
}

func TestNoOtherOriginIsAllowedByDefault(t *testing.T) {
	t.Parallel()

	actual := getWithHeader(t, testserver.Start(t), versionPath, "Origin", previewOrigin)

	assert.Empty(t, actual.Header.Get("Access-Control-Allow-Origin"))
}

func TestAllowedOriginCanReadAnError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(cfg *config.Config) { cfg.AllowedOrigins = []string{previewOrigin} })

	actual := getWithHeader(t, server, "/follows", "Origin", previewOrigin)

	actual.RequireStatus(t, http.StatusUnauthorized)
	assert.Equal(t, previewOrigin, actual.Header.Get("Access-Control-Allow-Origin"))
}

func TestUnknownRouteGetsAJSONError(t *testing.T) {
	t.Parallel()

	testserver.Start(t).Delete(t, "/live").RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestRepliesOfAnAccountAreNotCacheable(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	actual := session.Get(t, "/follows")

	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestLogsOfFailedRequestsHoldNoSecret(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session, account := server.SignInWithKnownTokens(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/", Status: http.StatusUnauthorized})

	session.Get(t, "/follows")
	session.Get(t, "/playback/"+playback.ID+"/live-edge")
	server.DisconnectDatabase(t)
	session.Post(t, "/auth/refresh", api.RefreshRequest{RefreshToken: session.RefreshToken})

	actual := server.ReadLogs(t)
	require.Equal(t, 3, strings.Count(actual, "request failed"))
	for _, secret := range []string{
		session.AccessToken, session.RefreshToken, account.AccessToken, account.RefreshToken,
		playback.ID, server.Config.Twitch.ClientSecret,
	} {
		assert.NotContains(t, actual, secret)
	}
}
