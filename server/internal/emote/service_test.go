package emote_test

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/postgres"
)

const (
	channelID  = fakeplatform.LiveChannelID
	emotesPath = "/emotes?channel=" + channelID
)

func getEmotes(tb testing.TB, server *testserver.Server) api.EmoteList {
	tb.Helper()
	return testserver.Decode[api.EmoteList](tb, server.Get(tb, emotesPath))
}

// listSetNames returns the source and scope of each run of emotes in list.
func listSetNames(list api.EmoteList) []string {
	names := lo.Map(list.Items, func(item api.Emote, _ int) string { return fmt.Sprint(item.Source, " ", item.Scope) })
	return slices.Compact(names)
}

func TestListsEmotesInResolutionOrder(t *testing.T) {
	t.Parallel()
	list := getEmotes(t, testserver.Start(t))

	actual := listSetNames(list)

	expected := []string{
		"platform 1001", "platform global", "seventv 1001", "seventv global",
		"ffz 1001", "ffz global", "bttv 1001", "bttv global",
	}
	assert.Equal(t, expected, actual)
}

func TestListsTheGlobalScopeAlone(t *testing.T) {
	t.Parallel()
	list := testserver.Decode[api.EmoteList](t, testserver.Start(t).Get(t, "/emotes?channel=global"))

	actual := listSetNames(list)

	assert.Equal(t, []string{"platform global", "seventv global", "ffz global", "bttv global"}, actual)
}

func TestEveryImageLoads(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	list := getEmotes(t, server)

	require.NotEmpty(t, list.Badges.Paths)
	for _, path := range list.Badges.Paths {
		server.Get(t, list.Badges.BaseURL+path).RequireStatus(t, http.StatusOK)
	}
	for _, item := range list.Items {
		staticURL := lo.Must(lo.Must(url.Parse(item.ImageURL)).Parse(item.StaticPath))
		server.Get(t, item.ImageURL).RequireStatus(t, http.StatusOK)
		server.Get(t, staticURL.String()).RequireStatus(t, http.StatusOK)
	}
}

func TestAChannelsBadgeReplacesTheGlobalOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/helix/chat/badges/global", `{"data":[{"set_id":"subscriber","versions":[
		{"id":"0","image_url_2x":"https://cdn.example/v1/a/2"},{"id":"3","image_url_2x":"https://cdn.example/v1/b/2"}]}]}`)
	overrideBody(server, "/helix/chat/badges", `{"data":[{"set_id":"subscriber","versions":[
		{"id":"0","image_url_2x":"https://cdn.example/v1/channel/2"}]}]}`)

	actual := getEmotes(t, server).Badges

	expectedPaths := map[string]string{"subscriber/0": "channel/2", "subscriber/3": "b/2"}
	assert.Equal(t, api.BadgeImages{BaseURL: "https://cdn.example/v1/", Paths: expectedPaths}, actual)
}

func TestAChannelWithoutProviderAccountsIsNoFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := testserver.Decode[api.EmoteList](t, server.Get(t, "/emotes?channel="+fakeplatform.SmallChannelID))

	assert.Empty(t, actual.FailedSources)
	assert.NotEmpty(t, actual.Items)
}

func TestNamesAFailedSourceAndDoesNotCacheTheFailure(t *testing.T) {
	t.Parallel()
	for source, override := range map[api.EmoteSource]fakeplatform.Override{
		"platform": {PathPrefix: "/helix", Status: http.StatusInternalServerError},
		"seventv":  {PathPrefix: "/7tv", Status: http.StatusTooManyRequests},
		"ffz":      {PathPrefix: "/ffz", Body: "<html>Maintenance</html>"},
		"bttv":     {PathPrefix: "/bttv", TruncateBody: true},
	} {
		t.Run(string(source), func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)

			server.Fake.AddOverride(override)
			partial := getEmotes(t, server)
			server.Fake.ClearOverrides()
			complete := getEmotes(t, server)

			own, others := lo.FilterReject(complete.Items, func(item api.Emote, _ int) bool { return item.Source == source })
			assert.Equal(t, []api.EmoteSource{source}, partial.FailedSources)
			assert.Equal(t, others, partial.Items)
			assert.NotEmpty(t, own)
		})
	}
}

func TestConcurrentViewersShareOneFetch(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	responses := parallel.Times(50, func(int) testserver.Response { return server.Get(t, emotesPath) })

	for _, response := range responses {
		response.RequireStatus(t, http.StatusOK)
	}
	assert.Equal(t, 1, server.Fake.CountRequests("/7tv/users"))
}

func TestAnotherReplicaReadsTheStoredSets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := getEmotes(t, server)

	actual := getEmotes(t, server.StartReplica(t))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, server.Fake.CountRequests("/7tv/users"))
}

func reduceSetTTL(t *testing.T, server *testserver.Server, source, interval string) {
	t.Helper()
	server.ExecuteSQL(t,
		`UPDATE emote_sets SET expires_at = expires_at - $2::interval WHERE source = $1`, source, interval)
}

func TestListsEmotesDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.DisconnectDatabase(t)

	actual := testserver.Decode[api.EmoteList](t, server.Get(t, "/emotes?channel=global"))

	assert.Empty(t, actual.FailedSources)
}

func TestFetchesASetAgainAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	getEmotes(t, server)
	reduceSetTTL(t, server, "ffz", "23 hours")
	reduceSetTTL(t, server, "seventv", "24 hours")

	getEmotes(t, server.StartReplica(t))

	assert.Equal(t, 1, server.Fake.CountRequests("/ffz/room"))
	assert.Equal(t, 2, server.Fake.CountRequests("/7tv/users"))
}

func TestCleaningDeletesOnlyExpiredSets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	pool := server.OpenDatabase(t)
	getEmotes(t, server)
	reduceSetTTL(t, server, "seventv", "24 hours")

	require.NoError(t, postgres.NewEmoteStore(pool).DeleteExpiredSets(t.Context()))

	var actual []string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT array_agg(DISTINCT source) FROM emote_sets`).Scan(&actual))
	assert.ElementsMatch(t, []string{"platform", "ffz", "bttv"}, actual)
}

func TestCapsTheList(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/bttv/cached/emotes/global", formatJSONArray(10_001, `{"id":"%[1]d","code":"code%[1]d"}`))

	actual := getEmotes(t, server)

	assert.Len(t, actual.Items, 10_000)
}

func TestRejectsAnInvalidChannelWithoutCallingProviders(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Get(t, "/emotes?channel=..%2Fglobal").RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	server.Get(t, "/emotes?channel=999999").RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Zero(t, server.Fake.CountRequests("/7tv"))
}
