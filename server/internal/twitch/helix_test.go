package twitch_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/config"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

const (
	topGamesPath = "/helix/games/top"
	tokenPath    = "/oauth2/token"
)

var firstPage = twitch.PageRequest{Size: 20}

func startClient(t *testing.T) (*twitch.Client, *fakeplatform.Platform) {
	t.Helper()
	fake := testserver.StartFake(t)
	return twitch.NewClient(fakeplatform.Credentials, fake.Endpoints(), upstream.NewHTTPClient()), fake
}

// queueBodies answers the next requests for pathPrefix with bodies, in order.
func queueBodies(fake *fakeplatform.Platform, pathPrefix string, bodies ...string) {
	for _, body := range bodies {
		fake.AddOverride(fakeplatform.Override{PathPrefix: pathPrefix, Body: body, Count: 1})
	}
}

func TestRetriesOnceAfterARejectedTokenOrA503(t *testing.T) {
	for status, expected := range map[int]map[string]int{
		http.StatusUnauthorized:        {topGamesPath: 2, tokenPath: 2},
		http.StatusServiceUnavailable:  {topGamesPath: 2, tokenPath: 1},
		http.StatusInternalServerError: {topGamesPath: 1, tokenPath: 1},
	} {
		client, fake := startClient(t)
		fake.AddOverride(fakeplatform.Override{PathPrefix: topGamesPath, Status: status})

		_, err := client.ListTopGames(t.Context(), firstPage)

		require.ErrorIs(t, err, upstream.ErrUnavailable)
		assert.Equal(t, expected, fake.GetRequestCounts(), status)
	}
}

func TestSendsNothingUntilTheRateLimitResets(t *testing.T) {
	client, fake := startClient(t)
	expected := time.Now().Add(50 * time.Second).Unix()
	headers := map[string]string{"Ratelimit-Reset": fmt.Sprint(expected)}
	fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix", Status: http.StatusTooManyRequests, Headers: headers})
	_, err := client.ListTopGames(t.Context(), firstPage)
	require.Error(t, err)

	_, err = client.GetUser(t.Context(), fakeplatform.LiveChannelID)

	assert.Equal(t, expected, apierror.Classify(err).ResetAt.Unix())
	assert.Equal(t, 1, fake.CountRequests("/helix"))
}

func TestRateLimitOfOneEndpointDoesNotBlockTheOthers(t *testing.T) {
	client, fake := startClient(t)
	headers := map[string]string{"Ratelimit-Reset": fmt.Sprint(time.Now().Unix() + 50), "Ratelimit-Remaining": "130"}
	fake.AddOverride(fakeplatform.Override{PathPrefix: topGamesPath, Status: http.StatusTooManyRequests, Headers: headers})
	_, err := client.ListTopGames(t.Context(), firstPage)
	require.Error(t, err)

	_, err = client.GetUser(t.Context(), fakeplatform.LiveChannelID)

	assert.NoError(t, err)
}

func TestWrongCredentialsAreAnOutageThatNamesItsCause(t *testing.T) {
	fake := testserver.StartFake(t)
	client := twitch.NewClient(config.Twitch{ClientID: "unknown"}, fake.Endpoints(), upstream.NewHTTPClient())

	_, err := client.GetUser(t.Context(), fakeplatform.LiveChannelID)

	require.ErrorContains(t, err, "invalid client")
	assert.Equal(t, api.ErrorCodeUpstreamUnavailable, apierror.Classify(err).Code)
}

func TestEmptyPageDoesNotEndAList(t *testing.T) {
	client, fake := startClient(t)
	queueBodies(fake, topGamesPath,
		`{"data":[],"pagination":{"cursor":"a"}}`,
		`{"data":null,"pagination":{"cursor":"b"}}`,
		`{"data":[{"id":"1"}],"pagination":{"cursor":"c"}}`)

	actual, err := client.ListTopGames(t.Context(), firstPage)

	require.NoError(t, err)
	assert.Equal(t, twitch.Page[api.Game]{Items: []api.Game{{ID: "1"}}, NextCursor: new("c")}, actual)
}

func TestRepeatedGameIsListedOnce(t *testing.T) {
	t.Parallel()
	client, fake := startClient(t)
	queueBodies(fake, topGamesPath, `{"data":[{"id":"1"},{"id":"1"}],"pagination":{}}`)

	actual, err := client.ListTopGames(t.Context(), firstPage)

	require.NoError(t, err)
	assert.Equal(t, []api.Game{{ID: "1"}}, actual.Items)
}

func TestRepeatedCursorEndsAList(t *testing.T) {
	client, fake := startClient(t)
	queueBodies(fake, topGamesPath, `{"data":[{"id":"1"}],"pagination":{"cursor":"a"}}`)

	actual, err := client.ListTopGames(t.Context(), twitch.PageRequest{Size: 20, Cursor: "a"})

	require.NoError(t, err)
	assert.Nil(t, actual.NextCursor)
}

func TestLookupSendsAHundredIDsARequestAndNeverNone(t *testing.T) {
	for idCount, expectedRequestCount := range map[int]int{0: 0, 100: 1, 101: 2} {
		client, fake := startClient(t)

		actual, err := client.GetStreams(t.Context(), fake.AddLiveChannels(idCount))

		require.NoError(t, err)
		assert.Len(t, actual, idCount)
		assert.Equal(t, expectedRequestCount, fake.CountRequests("/helix/streams"))
	}
}

func TestVideosHaveSecondsAndAUsableThumbnailOrNone(t *testing.T) {
	client, fake := startClient(t)
	queueBodies(fake, "/helix/videos", `{"data":[
		{"id":"1","type":"archive","duration":"6h26m14s","thumbnail_url":"https://cdn.example/a-%{width}x%{height}.jpg"},
		{"id":"2","type":"archive","duration":"3m21s","thumbnail_url":"https://cdn.example/_404/404_processing.png"}]}`)

	page, err := client.ListVideos(t.Context(), fakeplatform.LiveChannelID, api.VideoTypeArchive, firstPage)

	require.NoError(t, err)
	actual := lo.SliceToMap(page.Items, func(item api.Video) (int, string) { return item.DurationSec, item.ThumbnailURL })
	assert.Equal(t, map[int]string{23174: "https://cdn.example/a-320x180.jpg", 201: ""}, actual)
}

func TestClipHasASourceOnlyWithBothItsVideoAndItsOffset(t *testing.T) {
	client, fake := startClient(t)
	queueBodies(fake, "/helix/clips", `{"data":[
		{"id":"a","video_id":"7","vod_offset":0},
		{"id":"b","video_id":"7","vod_offset":null},
		{"id":"c","video_id":"","vod_offset":null}]}`)

	page, err := client.ListChannelClips(t.Context(), fakeplatform.LiveChannelID, firstPage)

	require.NoError(t, err)
	actual := lo.Map(page.Items, func(clip api.Clip, _ int) *api.ClipSource { return clip.Source })
	assert.Equal(t, []*api.ClipSource{{VideoID: "7", OffsetSec: 0}, nil, nil}, actual)
}
