package follow_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func getOverview(tb testing.TB, session testserver.Session) api.FollowsPage {
	tb.Helper()
	return testserver.Decode[api.FollowsPage](tb, session.Get(tb, "/follows"))
}

func listLiveChannelIDs(t *testing.T, session testserver.Session) []string {
	t.Helper()
	return lo.Map(getOverview(t, session).Items, func(stream api.Stream, _ int) string { return stream.ChannelID })
}

func generateFollows(tb testing.TB, server *testserver.Server, count, liveCount int) []string {
	tb.Helper()
	channelIDs, err := server.Fake.GenerateFollows(fakeplatform.CouchPilot, count, liveCount)
	require.NoError(tb, err)
	return channelIDs
}

func listChannelIDsFrom(t *testing.T, session testserver.Session, cursor *string) []string {
	t.Helper()
	var channels []api.Channel
	for cursor != nil {
		page := testserver.Decode[api.ChannelPage](t, session.Get(t, "/follows/channels?cursor="+*cursor))
		channels, cursor = append(channels, page.Items...), page.NextCursor
	}
	return lo.Map(channels, func(channel api.Channel, _ int) string { return channel.ID })
}

func TestOverviewListsCompleteStreamsByViewers(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	actual := getOverview(t, session).Items

	require.Len(t, actual, 5)
	assert.NotEmpty(t, actual[0].AvatarURL)
	assert.IsNonIncreasing(t, lo.Map(actual, func(stream api.Stream, _ int) int { return stream.ViewerCount }))
}

func TestOverviewListsLiveChannelsFirst(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	channels := getOverview(t, session).Channels.Items

	actual := lo.Map(channels, func(channel api.Channel, _ int) bool { return channel.IsLive })
	assert.Equal(t, []bool{true, true, true, true, true, false, false}, actual)
}

func TestAccountWithoutFollowsGetsEmptyLists(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	generateFollows(t, server, 0, 0)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	emptyPage := `{"items":[],"nextCursor":null}`

	for path, expected := range map[string]string{
		"/follows":          `{"items":[],"nextCursor":null,"games":` + emptyPage + `,"channels":` + emptyPage + `}`,
		"/follows/ids":      `{"channelIds":[],"gameIds":[],"mutedChannelIds":[]}`,
		"/follows/channels": emptyPage,
		"/follows/videos":   emptyPage,
	} {
		assert.JSONEq(t, expected, string(session.Get(t, path).Body), path)
	}
}

func TestStreamOnTwoTwitchPagesIsListedOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := generateFollows(t, server, 1200, 230)[:230]
	server.Fake.SetPageOverlap(true)

	actual := listLiveChannelIDs(t, server.SignIn(t, fakeplatform.CouchPilot))

	assert.ElementsMatch(t, expected, actual)
}

func TestMoreThan100FollowsMadeInTheAppAreListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.LateNightLurk)
	expected := server.Fake.AddLiveChannels(101)

	for _, channelID := range expected {
		followChannel(t, session, channelID)
	}

	assert.ElementsMatch(t, expected, listLiveChannelIDs(t, session))
}

func TestChannelPagesListEachFollowOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := generateFollows(t, server, 250, 60)
	server.Fake.SetPageOverlap(true)

	actual := listChannelIDsFrom(t, server.SignIn(t, fakeplatform.CouchPilot), new(""))

	assert.ElementsMatch(t, expected, actual)
}

func TestUnfollowBetweenPagesSkipsNoChannel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	channelIDs := generateFollows(t, server, 60, 0)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	firstPage := getOverview(t, session).Channels

	unfollowChannel(t, session, channelIDs[0])

	assert.Equal(t, channelIDs[len(firstPage.Items):], listChannelIDsFrom(t, session, firstPage.NextCursor))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	for _, target := range []string{"/follows/channels?cursor=abc", "/follows/videos?cursor=12"} {
		session.Get(t, target).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestFailedChannelListIsNullAndUnfollowsStillApply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	unfollowChannel(t, session, fakeplatform.FollowedChannelID)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix/channels/followed", Status: http.StatusBadGateway})

	actual := getOverview(t, session)

	assert.Nil(t, actual.Channels)
	assert.NotNil(t, actual.Games)
	assert.Len(t, actual.Items, 4)
}

func TestRateLimitedOverviewCarriesTwitchsResetTime(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	expected := time.Now().Add(40 * time.Second).Unix()
	server.Fake.AddOverride(fakeplatform.Override{
		PathPrefix: "/helix/streams/followed",
		Status:     http.StatusTooManyRequests,
		Headers:    map[string]string{"Ratelimit-Reset": fmt.Sprint(expected)},
	})

	actual := session.Get(t, "/follows").RequireError(t, http.StatusTooManyRequests, api.ErrorCodeRateLimited)

	assert.Equal(t, expected, actual.ResetAt.Unix())
}

func TestVideoPageCovers30Channels(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	channelIDs := generateFollows(t, server, 35, 0)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	getChannelID := func(video api.Video, _ int) string { return video.ChannelID }

	first := testserver.Decode[api.VideoPage](t, session.Get(t, "/follows/videos"))
	second := testserver.Decode[api.VideoPage](t, session.Get(t, "/follows/videos?cursor="+*first.NextCursor))

	assert.ElementsMatch(t, channelIDs[:30], lo.UniqMap(first.Items, getChannelID))
	assert.ElementsMatch(t, channelIDs[30:], lo.UniqMap(second.Items, getChannelID))
	assert.Nil(t, second.NextCursor)
}

func TestVideosAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	actual := testserver.Decode[api.VideoPage](t, session.Get(t, "/follows/videos")).Items

	require.NotEmpty(t, actual)
	assert.True(t, slices.IsSortedFunc(actual, func(a, b api.Video) int { return b.CreatedAt.Compare(a.CreatedAt) }))
}

func TestVideosAreLoadedOnceAndOnlyForTheRequestedPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	generateFollows(t, server, 35, 0)
	session := server.SignIn(t, fakeplatform.CouchPilot)

	for _, path := range []string{"/follows", "/follows/videos", "/follows/videos"} {
		session.Get(t, path).RequireStatus(t, http.StatusOK)
	}

	assert.Equal(t, 30, server.Fake.CountRequests("/helix/videos"))
}
