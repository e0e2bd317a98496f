package catalog_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func searchCatalog(t *testing.T, server *testserver.Server, text string) api.SearchResults {
	t.Helper()
	return getJSON[api.SearchResults](t, server, "/search?q="+url.QueryEscape(text))
}

func TestMatchingStreamHasAPreviewAndViewers(t *testing.T) {
	t.Parallel()
	results := searchCatalog(t, testserver.Start(t), fakeplatform.LiveChannelLogin)

	actual := results.Streams.Items[0]

	assert.Equal(t, results.Channels.Items[0].AvatarURL, actual.AvatarURL)
	assert.Contains(t, actual.ThumbnailURL, "440x248")
	assert.Positive(t, actual.ViewerCount)
}

func TestOfflineChannelMatchesWithoutAnyStream(t *testing.T) {
	t.Parallel()
	actual := searchCatalog(t, testserver.Start(t), fakeplatform.OfflineChannelLogin)

	require.Len(t, actual.Channels.Items, 1)
	assert.False(t, actual.Channels.Items[0].IsLive)
	assert.Empty(t, actual.Streams.Items)
}

func TestMatchingGameHasFullSizeBoxArt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := searchCatalog(t, server, "ember trail").Games.Items[0].BoxArtURL

	assert.Contains(t, actual, "285x380")
	server.Get(t, actual).RequireStatus(t, http.StatusOK)
}

func TestPastedAddressGivesTheResultsOfTheCleanName(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	expected := searchCatalog(t, server, fakeplatform.LiveChannelLogin)

	actual := searchCatalog(t, server, " https://www.twitch.tv/NorthboundNico?sr=a ")

	require.NotEmpty(t, actual.Channels.Items)
	assert.Equal(t, expected.Channels, actual.Channels)
}

func TestDictatedNameFindsItsChannel(t *testing.T) {
	t.Parallel()
	actual := searchCatalog(t, testserver.Start(t), "Northbound Nico.").Channels.Items

	require.Len(t, actual, 1)
	assert.Equal(t, fakeplatform.LiveChannelLogin, actual[0].Login)
}

func TestSearchTextCannotAddAnUpstreamParameter(t *testing.T) {
	t.Parallel()
	actual := searchCatalog(t, testserver.Start(t), fakeplatform.LiveChannelLogin+"&first=1")

	assert.Empty(t, actual.Channels.Items)
}

func TestExactMatchComesFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix/search/channels", Body: `{"data":[
		{"id":"1","broadcaster_login":"nico_b"},
		{"id":"2","broadcaster_login":"nico_a"},
		{"id":"3","broadcaster_login":"nico"}]}`})

	channels := getJSON[api.ChannelPage](t, server, "/search/channels?q=Nico").Items

	actual := lo.Map(channels, func(channel api.Channel, _ int) string { return channel.Login })
	assert.Equal(t, []string{"nico", "nico_b", "nico_a"}, actual)
}

func TestSearchPagesToItsEnd(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.Fake.AddLiveChannels(60)

	streams := listAllItems[api.Stream](t, server, "/search/streams?q=streamer_")
	channels := listAllItems[api.Channel](t, server, "/search/channels?q=streamer_")

	assert.ElementsMatch(t, expected, getChannelIDs(streams))
	assert.Len(t, channels, len(expected))
}

func TestSearchHasANullTabWhenGamesFail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/helix/search/categories")

	actual := searchCatalog(t, server, fakeplatform.LiveChannelLogin)

	assert.Nil(t, actual.Games)
	assert.NotEmpty(t, actual.Channels.Items)
}
