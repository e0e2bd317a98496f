package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
)

// emptySearchPath matches nothing, and costs three Helix requests.
const emptySearchPath = "/search?q=zzz"

func allowHelixRequests(requestsPerMinute int) testserver.Option {
	return func(cfg *config.Config) { cfg.HelixRequestsPerMinute = requestsPerMinute }
}

// startWithExhaustedHelixLimit returns a server whose limit the test's own address has exceeded.
func startWithExhaustedHelixLimit(t *testing.T) *testserver.Server {
	t.Helper()
	server := testserver.Start(t, allowHelixRequests(1), trustLoopbackProxy)
	server.Get(t, emptySearchPath).RequireStatus(t, http.StatusOK)
	return server
}

func TestDistinctSearchesStopAtTheHelixLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowHelixRequests(2))

	for index := range 10 {
		server.Get(t, fmt.Sprint("/search/games?q=game", index))
	}

	assert.Equal(t, 2, server.Fake.CountRequests("/helix"))
}

func TestConcurrentRequestsStopAtTheHelixLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowHelixRequests(1))
	// The delay lets every request arrive before the first one has taken a token.
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/oauth2/token", DelayMs: 200})

	parallel.Times(10, func(index int) testserver.Response {
		return server.Get(t, fmt.Sprint("/search/games?q=game", index))
	})

	assert.Equal(t, 1, server.Fake.CountRequests("/helix"))
}

func TestHelixLimitCoversEachRouteThatUsesTheAppToken(t *testing.T) {
	t.Parallel()
	server := startWithExhaustedHelixLimit(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)

	for _, target := range []string{
		"/live", "/featured", "/games", "/channels/" + fakeplatform.LiveChannelID, "/search?q=chess",
		"/follows", "/emotes?channel=" + fakeplatform.LiveChannelID,
	} {
		assert.Equal(t, http.StatusTooManyRequests, session.Get(t, target).Status, target)
	}
	assert.Equal(t, http.StatusTooManyRequests, session.Post(t, "/playback", testserver.StreamRequest).Status)
}

func TestHelixLimitResetsOnceTheExcessIsRefilled(t *testing.T) {
	t.Parallel()
	startedAt := time.Now()
	server := startWithExhaustedHelixLimit(t)

	actual := server.Get(t, "/live").RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.WithinRange(t, actual.ResetAt.Add(-3*time.Minute), startedAt, time.Now())
}

func TestRequestThatExceedsTheHelixLimitStillLoadsEveryList(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowHelixRequests(1))

	actual := testserver.Decode[api.SearchResults](t, server.Get(t, emptySearchPath))

	assert.NotNil(t, actual.Streams)
	assert.NotNil(t, actual.Channels)
	assert.NotNil(t, actual.Games)
}

func TestClientsHaveSeparateHelixLimits(t *testing.T) {
	t.Parallel()
	server := startWithExhaustedHelixLimit(t)

	getWithHeader(t, server, "/live", "X-Forwarded-For", "192.0.2.2").RequireStatus(t, http.StatusOK)
}

func TestCachedRepliesDoNotCountTowardTheHelixLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowHelixRequests(2))

	for range 10 {
		server.Get(t, "/search/games?q=chess").RequireStatus(t, http.StatusOK)
	}
}

func TestRequestsWithAUserTokenDoNotCountTowardTheHelixLimit(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t, allowHelixRequests(1), testserver.DisableCache).SignIn(t, fakeplatform.CouchPilot)

	for range 10 {
		session.Get(t, "/follows/ids").RequireStatus(t, http.StatusOK)
	}
}

func TestStartedPlaybackContinuesAboveTheHelixLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, allowHelixRequests(2))
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	server.Get(t, emptySearchPath).RequireStatus(t, http.StatusOK)

	server.Get(t, playback.URL).RequireStatus(t, http.StatusOK)
	server.Get(t, "/playback/"+playback.ID+"/live-edge").RequireStatus(t, http.StatusOK)
}
