package catalog_test

import (
	"net/http"
	"slices"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/upstream"
)

var (
	screenTargets = []string{"/live", "/featured", gamePath, channelPath, "/search?q=st"}
	listTargets   = []string{
		"/games",
		gamePath + "/streams",
		gamePath + "/clips?period=all",
		channelPath + "/videos?type=archive",
		channelPath + "/clips",
		"/search/streams?q=st",
		"/search/channels?q=st",
		"/search/games?q=st",
	}
	allTargets = slices.Concat(screenTargets, listTargets, []string{channelPath + "/live"})
)

// countUpstreamRequests opens target on a new server for viewerCount concurrent viewers.
func countUpstreamRequests(t *testing.T, target string, viewerCount int) map[string]int {
	t.Helper()
	server := testserver.Start(t, expireAfterAnHour)
	// The delay keeps the first load in progress while the other viewers arrive.
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix", DelayMs: 50})
	client := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	var viewers errgroup.Group
	for range viewerCount {
		request := server.NewRequest(t, http.MethodGet, target, nil)
		viewers.Go(func() error {
			_, err := upstream.Fetch(client, request)
			return err
		})
	}
	require.NoError(t, viewers.Wait())
	return server.Fake.GetRequestCounts()
}

func TestAThousandViewersCostTheUpstreamRequestsOfOne(t *testing.T) {
	t.Parallel()
	for target, listCount := range map[string]int{"/live": 9, "/featured": 6} {
		t.Run(target, func(t *testing.T) {
			expected := countUpstreamRequests(t, target, 1)

			actual := countUpstreamRequests(t, target, 1000)

			// A list needs no lookup of its own when a parallel list has already asked for its users.
			assert.LessOrEqual(t, actual["/helix/users"], listCount)
			delete(expected, "/helix/users")
			delete(actual, "/helix/users")
			assert.Equal(t, expected, actual)
		})
	}
}

func TestServesStaleListsWhileTwitchFails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	for _, target := range append([]string{"/live", "/featured", gamePath, "/search?q=st"}, listTargets...) {
		t.Run(target, func(t *testing.T) {
			expected := getJSON[any](t, server, target)
			failRequests(server, "/")
			t.Cleanup(server.Fake.ClearOverrides)

			actual := getJSON[any](t, server, target)

			assert.Equal(t, expected, actual)
		})
	}
}

func TestShowsAChangeAfterTheTTL(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	server.Get(t, "/live").RequireStatus(t, http.StatusOK)
	expected := "A new title"

	require.NoError(t, server.Fake.UpdateChannel(fakeplatform.LiveChannelID, fakeplatform.ChannelPatch{Title: &expected}))

	assert.Equal(t, expected, getJSON[api.LivePage](t, server, "/live").Items[0].Title)
}

func TestReportsAnOutageWhenNothingIsCached(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/helix")
	for _, target := range allTargets {
		t.Run(target, func(t *testing.T) {
			server.Get(t, target).RequireError(t, http.StatusBadGateway, api.ErrorCodeUpstreamUnavailable)
		})
	}
}

func TestPassesOnTheResetTimeOfARateLimit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := time.Now().Add(50 * time.Second).Unix()
	server.Fake.AddOverride(fakeplatform.Override{
		PathPrefix: "/helix",
		Status:     http.StatusTooManyRequests,
		Headers:    map[string]string{"Ratelimit-Reset": strconv.FormatInt(expected, 10)},
	})
	for _, target := range screenTargets {
		t.Run(target, func(t *testing.T) {
			actual := server.Get(t, target).RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited)

			assert.Equal(t, expected, actual.ResetAt.Unix())
		})
	}
}

func TestNullDataGivesEmptyItems(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, path := range []string{"/streams", "/games/top", "/videos", "/clips", "/search", "/channels"} {
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix" + path, Body: `{"data":null,"pagination":{}}`})
	}
	for _, target := range allTargets {
		t.Run(target, func(t *testing.T) {
			actual := server.Get(t, target)

			assert.Contains(t, string(actual.Body), `"items":[],"nextCursor":null`)
		})
	}
}

func TestUnknownIDIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, target := range []string{
		"/games/404",
		"/games/501,502",
		"/games/404/streams",
		"/games/404/clips?period=week",
		"/channels/404",
		"/channels/not-a-number",
		"/channels/404/live",
		"/channels/404/videos?type=archive",
		"/channels/404/clips",
	} {
		t.Run(target, func(t *testing.T) {
			server.Get(t, target).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
		})
	}
}

func TestInvalidParameterIsNamedInTheError(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for target, expected := range map[string]string{
		"/games//streams":                                   "gameId",
		"/live?cursor=invalid":                              "cursor",
		"/live?language=english":                            "language",
		"/featured?language=en,de":                          "language",
		gamePath + "?" + strings.Repeat("language=en&", 41): "at most 40",
		gamePath + "/clips?period=year":                     "period",
		channelPath + "/videos?type=upload":                 "type",
		"/search":                                           "q",
		"/search?q=a":                                       "q must have 2 to 100",
		"/search/games?q=" + strings.Repeat("a", 101):       "q must have 2 to 100",
	} {
		t.Run(expected, func(t *testing.T) {
			actual := server.Get(t, target).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)

			assert.Contains(t, actual.Message, expected)
		})
	}
}
