package catalog_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/twitch"
)

func TestLiveListsCompleteCardsByViewers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := getJSON[api.LivePage](t, server, "/live").Items

	assert.IsNonIncreasing(t, getViewerCounts(actual))
	assert.Equal(t, fakeplatform.LiveChannelLogin, actual[0].Login)
	assert.Contains(t, actual[0].ThumbnailURL, "440x248")
	assert.Contains(t, actual[0].PosterURL, "1280x720")
	server.Get(t, actual[0].ThumbnailURL).RequireStatus(t, http.StatusOK)
	server.Get(t, actual[0].AvatarURL).RequireStatus(t, http.StatusOK)
}

func TestLivePagesToItsEnd(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.Fake.AddLiveChannels(100)
	server.Fake.SetPageOverlap(true)

	actual := listAllItems[api.Stream](t, server, "/live?")

	assert.Subset(t, getChannelIDs(actual), expected)
}

func TestLaterPageIsLargerThanTheFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddLiveChannels(100)

	first := getJSON[api.LivePage](t, server, "/live")
	second := getJSON[api.LivePage](t, server, "/live?cursor="+*first.NextCursor)

	assert.Len(t, first.Items, 24)
	assert.Len(t, second.Items, 72)
}

func TestOnlyTheFirstLivePageHasGameRows(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	first := getJSON[api.LivePage](t, server, "/live")
	second := getJSON[api.LivePage](t, server, "/live?cursor="+*first.NextCursor)

	assert.Len(t, first.GameRows, 8)
	assert.Empty(t, second.GameRows)
}

func TestGameRowIsAFullPageThatContinuesAtItsGame(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddLiveChannels(500)
	row := getJSON[api.LivePage](t, server, "/live").GameRows[7]
	target := "/games/" + row.GameID + "/streams?"
	expected := listAllItems[api.Stream](t, server, target)

	actual := listRemainingItems(t, server, target, twitch.Page[api.Stream](row.Streams))

	assert.Len(t, row.Streams.Items, 24)
	assert.Greater(t, len(actual), 24)
	assert.Equal(t, getChannelIDs(expected), getChannelIDs(actual))
}

func TestLiveOmitsAFailedGameRow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{
		PathPrefix: "/helix/streams", RequestContains: "game_id=" + fakeplatform.TopGameID, Status: http.StatusBadGateway,
	})

	rows := getJSON[api.LivePage](t, server, "/live").GameRows

	actual := lo.Map(rows, func(row api.GameRow, _ int) string { return row.GameID })
	assert.Len(t, actual, 7)
	assert.NotContains(t, actual, fakeplatform.TopGameID)
}

func TestLiveListsStreamsWhenAvatarsFail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/helix/users")

	actual := getJSON[api.LivePage](t, server, "/live").Items

	require.NotEmpty(t, actual)
	assert.Empty(t, actual[0].AvatarURL)
}

func TestStreamWithoutAGameGetsNoRow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{
		PathPrefix: "/helix/streams", Body: `{"data":[{"user_id":"1001","game_id":"","tags":null}],"pagination":{}}`,
	})

	actual := getJSON[api.LivePage](t, server, "/live")

	assert.Len(t, actual.Items, 1)
	assert.Empty(t, actual.GameRows)
}

func TestLanguageFilterAppliesToStreamsAndGameRows(t *testing.T) {
	t.Parallel()
	expected := []string{"de", "es"}

	actual := getJSON[api.LivePage](t, testserver.Start(t), "/live?language=de&language=es")

	rowStreams := lo.FlatMap(actual.GameRows, func(row api.GameRow, _ int) []api.Stream { return row.Streams.Items })
	assert.ElementsMatch(t, expected, getLanguages(actual.Items))
	assert.ElementsMatch(t, expected, getLanguages(rowStreams))
}

func TestEquivalentLanguageFiltersShareTheirLists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := getJSON[api.LivePage](t, server, "/live?language=de&language=es")
	server.Fake.ClearRequestCounts()

	actual := getJSON[api.LivePage](t, server, "/live?language=ES&language=de&language=de")

	assert.Equal(t, expected, actual)
	assert.Empty(t, server.Fake.GetRequestCounts())
}
