package catalog_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func TestLiveChannelHasItsHeaderAndEveryRow(t *testing.T) {
	t.Parallel()
	actual := getJSON[api.ChannelDetail](t, testserver.Start(t), channelPath)

	assert.Equal(t, fakeplatform.LiveChannelLogin, actual.Channel.Login)
	assert.True(t, actual.Channel.IsLive)
	assert.NotEmpty(t, actual.Description)
	assert.Contains(t, actual.BannerURL, "/banners/")
	require.NotNil(t, actual.FollowerCount)
	assert.Positive(t, *actual.FollowerCount)
	assert.Equal(t, actual.Live.Items[0].ID, actual.Broadcasts.Items[0].StreamID)
	assert.Equal(t, api.VideoTypeHighlight, actual.Highlights.Items[0].Type)
	assert.Equal(t, fakeplatform.LiveChannelLogin, actual.Clips.Items[0].Login)
}

func TestOfflineChannelHasItsLastGameAndNoStream(t *testing.T) {
	t.Parallel()
	actual := getJSON[api.ChannelDetail](t, testserver.Start(t), "/channels/"+fakeplatform.OfflineChannelID)

	assert.False(t, actual.Channel.IsLive)
	assert.NotEmpty(t, actual.Channel.GameName)
	assert.Empty(t, actual.Live.Items)
	assert.NotEmpty(t, actual.Broadcasts.Items)
}

func TestChannelUsesItsOfflineImageWhenGQLFails(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/gql")

	actual := getJSON[api.ChannelDetail](t, server, channelPath)

	assert.Contains(t, actual.BannerURL, "1920x1080")
	assert.Nil(t, actual.FollowerCount)
}

func TestOnlyAFailedRowIsLoadedAgainBeforeTheTTL(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, expireAfterAnHour)
	failRequests(server, "/helix/clips")
	require.Nil(t, getJSON[api.ChannelDetail](t, server, channelPath).Clips)
	server.Fake.ClearRequestCounts()

	server.Fake.ClearOverrides()

	testserver.WaitUntil(t, func() bool { return getJSON[api.ChannelDetail](t, server, channelPath).Clips != nil })
	assert.Zero(t, server.Fake.CountRequests("/helix/videos"))
}

func TestChannelLiveReportsAnEndedStreamBeforeTheTTL(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, expireAfterAnHour)
	countStreams := func() int { return len(getJSON[api.StreamPage](t, server, channelPath+"/live").Items) }
	require.Equal(t, 1, countStreams())

	err := server.Fake.UpdateChannel(fakeplatform.LiveChannelID, fakeplatform.ChannelPatch{IsLive: new(false)})

	require.NoError(t, err)
	testserver.WaitUntil(t, func() bool { return countStreams() == 0 })
}

func TestChannelLiveIsNeverStale(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	server.Get(t, channelPath+"/live").RequireStatus(t, http.StatusOK)
	failRequests(server, "/helix")

	actual := server.Get(t, channelPath+"/live")

	actual.RequireError(t, http.StatusBadGateway, api.ErrorCodeUpstreamUnavailable)
}
