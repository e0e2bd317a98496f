package playback_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/postgres"
)

// getPlaylist returns the text of a playlist and its URIs, resolved as a player would.
func getPlaylist(tb testing.TB, server *testserver.Server, playlistURL string) (text string, entryURLs []string) {
	tb.Helper()
	response := server.Get(tb, playlistURL)
	response.RequireStatus(tb, http.StatusOK)
	baseURL := lo.Must(url.Parse(playlistURL))
	for line := range strings.Lines(string(response.Body)) {
		if line[0] != '#' {
			entryURLs = append(entryURLs, lo.Must(baseURL.Parse(strings.TrimSpace(line))).String())
		}
	}
	return string(response.Body), entryURLs
}

func setExpiry(t *testing.T, server *testserver.Server, playbackID string, ttl time.Duration) {
	t.Helper()
	const statement = `UPDATE playbacks SET expires_at = now() + $2 WHERE id = $1`
	server.ExecuteSQL(t, statement, playbackID, ttl)
}

func TestPlaybackListsItsQualitiesBestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, request := range []api.PlaybackRequest{testserver.StreamRequest, testserver.VideoRequest} {
		playback := server.CreatePlayback(t, request)

		actual := lo.Map(playback.Qualities, func(quality api.Quality, _ int) string { return quality.Name })
		assert.Equal(t, []string{"1080p30", "720p30", "480p30"}, actual)
	}
}

func TestPlaylistsLeadToSegmentsOnTheCDN(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, request := range []api.PlaybackRequest{testserver.StreamRequest, testserver.VideoRequest} {
		playback := server.CreatePlayback(t, request)

		_, variantURLs := getPlaylist(t, server, playback.URL)
		_, segmentURLs := getPlaylist(t, server, variantURLs[0])

		assert.Contains(t, segmentURLs[0], server.Fake.URL)
		server.Get(t, segmentURLs[0]).RequireStatus(t, http.StatusOK)
	}
}

func TestMultivariantPlaylistHoldsOnlyTheSelectedVariant(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, api.PlaybackRequest{Kind: "live", ContentID: fakeplatform.SmallChannelID})
	expected := `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=2373000,RESOLUTION=1280x720,CODECS="avc1.640028,mp4a.40.2",FRAME-RATE=30.000
variants/0/media.m3u8?lowLatency=true
`
	actual, _ := getPlaylist(t, server, playback.URL+"?quality=1080p60&lowLatency=true")

	assert.Equal(t, expected, actual)
}

func TestQualityAndLatencyChangesReuseOneUsherReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	addPreRoll := fakeplatform.ChannelPatch{HasPreRoll: new(true)}
	require.NoError(t, server.Fake.UpdateChannel(fakeplatform.LiveChannelID, addPreRoll))
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	for _, query := range []string{"", "?quality=480p30", "?maxHeight=720&lowLatency=true"} {
		_, variantURLs := getPlaylist(t, server, playback.URL+query)
		actual, _ := getPlaylist(t, server, variantURLs[0])

		assert.Contains(t, actual, `CLASS="twitch-stitched-ad"`)
		assert.NotContains(t, actual, "TIME-OFFSET=0", "a reload would restart the ad")
	}
	assert.Equal(t, 1, server.Fake.CountRequests("/usher"))
}

func TestViewersShareNoUsherReply(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	first, second := server.CreatePlayback(t, testserver.StreamRequest), server.CreatePlayback(t, testserver.StreamRequest)

	assert.NotEqual(t, first.ID, second.ID)
	assert.Equal(t, 2, server.Fake.CountRequests("/usher"))
}

func TestAnotherReplicaServesThePlayback(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	actual := server.StartReplica(t).Get(t, "/playback/"+playback.ID+"/variants/0/media.m3u8")

	actual.RequireStatus(t, http.StatusOK)
}

func TestMediaPlaylistIsNotCacheable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	actual := server.Get(t, "/playback/"+playback.ID+"/variants/0/media.m3u8")

	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestLiveEdgeIsTheEndOfTheLastCompleteSegment(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/playlists", Status: http.StatusOK, Body: `#EXTM3U
#EXT-X-PROGRAM-DATE-TIME:2026-05-01T12:00:00Z
#EXTINF:2.000,Amazon|1
https://cdn.example/0.ts
#EXT-X-TWITCH-PREFETCH:https://cdn.example/1.ts`})

	actual := testserver.Decode[api.LiveEdge](t, server.Get(t, "/playback/"+playback.ID+"/live-edge"))

	assert.Equal(t, time.Date(2026, 5, 1, 12, 0, 2, 0, time.UTC), actual.LiveEdgeTime)
	assert.True(t, actual.IsAdBreak)
	assert.WithinRange(t, actual.ServerTime, playback.ServerTime, time.Now())
}

func TestClipRedirectsToASignedFile(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	redirect := server.Get(t, server.CreatePlayback(t, testserver.ClipRequest).URL)

	redirect.RequireStatus(t, http.StatusFound)
	server.Get(t, redirect.Header.Get("Location")).RequireStatus(t, http.StatusOK)
}

func TestClipUsesTheLandscapeH264FileWithoutEncodingItAgain(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Status: http.StatusOK, Body: `{"data": {"clip": {
		"playbackAccessToken": {"value": "{\"a\": \"%7C\"}", "signature": "ff"},
		"assets": [
			{"aspectRatio": 0.56, "videoQualities": [{"quality": "1920", "sourceURL": "https://cdn.example/tall.mp4"}]},
			{"aspectRatio": 1.78, "videoQualities": [
				{"quality": "1440", "codecs": "hev1.1", "sourceURL": "https://cdn.example/hevc.mp4"},
				{"quality": "1080", "sourceURL": ""},
				{"quality": "720", "sourceURL": "https://cdn.example/a%7Cb.mp4"}]}]}}}`})

	actual := server.Get(t, server.CreatePlayback(t, testserver.ClipRequest).URL).Header.Get("Location")

	assert.Equal(t, "https://cdn.example/a%7Cb.mp4?sig=ff&token=%7B%22a%22%3A+%22%257C%22%7D", actual)
}

func TestUnplayableContentGetsItsCause(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, test := range []struct {
		kind           api.ContentKind
		contentID      string
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{"live", fakeplatform.OfflineChannelID, 404, api.ErrorCodeChannelOffline},
		{"live", fakeplatform.RegionBlockedChannelID, 403, api.ErrorCodeRegionBlocked},
		{"vod", fakeplatform.SubscriberOnlyVideoID, 403, api.ErrorCodeSubscriberOnly},
		{"live", "999", 404, api.ErrorCodeNotFound},
		{"vod", "999", 404, api.ErrorCodeNotFound},
		{"clip", "Unknown", 404, api.ErrorCodeNotFound},
		{"vod", "../1", 400, api.ErrorCodeInvalidRequest},
		{"vod", strings.Repeat("1", 10_000), 400, api.ErrorCodeInvalidRequest},
		{"live", "", 400, api.ErrorCodeInvalidRequest},
		{"podcast", "1", 400, api.ErrorCodeInvalidRequest},
	} {
		response := server.Post(t, "/playback", api.PlaybackRequest{Kind: test.kind, ContentID: test.contentID})

		response.RequireError(t, test.expectedStatus, test.expectedCode)
	}
}

func TestUpstreamFailureOfANewPlaybackGetsItsErrorCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, test := range []struct {
		pathPrefix     string
		status         int
		body           string
		expectedStatus int
		expectedCode   api.ErrorCode
	}{
		{"/gql", 200, `{"data":{},"extensions":{"challenge":{"type":"integrity"}}}`, 403, api.ErrorCodePlaybackRefused},
		{"/gql", 200, `{"errors":[{"message":"service timeout"}]}`, 502, api.ErrorCodeUpstreamUnavailable},
		{"/usher", 404, "not JSON", 404, api.ErrorCodeChannelOffline},
		{"/usher", 403, "", 403, api.ErrorCodePlaybackRefused},
		{"/usher", 403, `[{"error_code":"unauthorized_entitlements"}]`, 403, api.ErrorCodeSubscriberOnly},
		{"/usher", 200, "#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\naudio.m3u8", 403, api.ErrorCodePlaybackRefused},
		{"/usher", 200, "<html>", 502, api.ErrorCodeUpstreamUnavailable},
		{"/usher", 429, "", 429, api.ErrorCodeRateLimited},
	} {
		server.Fake.AddOverride(fakeplatform.Override{
			PathPrefix: test.pathPrefix, Status: test.status, Body: test.body, Count: 1,
		})

		server.Post(t, "/playback", testserver.StreamRequest).RequireError(t, test.expectedStatus, test.expectedCode)
	}
}

func TestLogOfAFailedUsherRequestHoldsNoSignature(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/usher", Body: "<html>"})

	server.Post(t, "/playback", testserver.StreamRequest)

	actual := server.ReadLogs(t)
	require.Contains(t, actual, "request failed")
	assert.NotContains(t, actual, "sig=")
}

func TestMediaPlaylistFailureIsNotCached(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	_, variantURLs := getPlaylist(t, server, server.CreatePlayback(t, testserver.StreamRequest).URL)
	for _, test := range []struct {
		status, expectedStatus int
		expectedCode           api.ErrorCode
	}{
		{503, 502, api.ErrorCodeUpstreamUnavailable},
		{404, 404, api.ErrorCodeChannelOffline},
		{403, 404, api.ErrorCodeNotFound},
	} {
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/playlists", Status: test.status, Count: 1})

		server.Get(t, variantURLs[0]).RequireError(t, test.expectedStatus, test.expectedCode)
		server.Get(t, variantURLs[0]).RequireStatus(t, http.StatusOK)
	}
}

func TestBadPlaylistRequestsAreRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	stream := server.CreatePlayback(t, testserver.StreamRequest).ID
	video := server.CreatePlayback(t, testserver.VideoRequest).ID

	for _, path := range []string{
		stream + "/multivariant.m3u8?quality=best",
		stream + "/multivariant.m3u8?maxHeight=0",
		stream + "/clip.mp4",
		video + "/variants/0/media.m3u8",
	} {
		server.Get(t, "/playback/"+path).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	for _, path := range []string{
		"unknown", "%00", stream + "/variants/3/media.m3u8", stream + "/variants/-1/media.m3u8",
	} {
		server.Get(t, "/playback/"+path).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestWatchingRenewsThePlayback(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)
	setExpiry(t, server, playback.ID, 5*time.Minute)

	getPlaylist(t, server, playback.URL)

	var isRenewed bool
	const query = `SELECT expires_at > now() + interval '5 minutes' FROM playbacks`
	require.NoError(t, server.OpenDatabase(t).QueryRow(t.Context(), query).Scan(&isRenewed))
	assert.True(t, isRenewed)
}

func TestPlaybackCanBeReadByItsID(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expected := server.CreatePlayback(t, testserver.VideoRequest)

	actual := testserver.Decode[api.Playback](t, server.Get(t, "/playback/"+expected.ID))

	assert.Equal(t, expected.URL, actual.URL)
}

func TestExpiredPlaybackIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	playback := server.CreatePlayback(t, testserver.StreamRequest)

	setExpiry(t, server, playback.ID, 0)

	server.Get(t, playback.URL).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestCleaningDeletesOnlyExpiredPlaybacks(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expired := server.CreatePlayback(t, testserver.StreamRequest)
	current := server.CreatePlayback(t, testserver.VideoRequest)
	setExpiry(t, server, expired.ID, 0)
	pool := server.OpenDatabase(t)

	require.NoError(t, postgres.NewPlaybackStore(pool).DeleteExpiredSources(t.Context()))

	var actual []string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT array_agg(id) FROM playbacks`).Scan(&actual))
	assert.Equal(t, []string{current.ID}, actual)
}
