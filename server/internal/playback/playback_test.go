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
	"tallylight/server/internal/upstream"
)

var (
	streamRequest = api.PlaybackRequest{Kind: api.ContentKindLive, ContentID: fakeplatform.LiveChannelID}
	videoRequest  = api.PlaybackRequest{Kind: api.ContentKindVod, ContentID: fakeplatform.ArchiveVideoID}
	clipRequest   = api.PlaybackRequest{Kind: api.ContentKindClip, ContentID: fakeplatform.ClipID}
)

func createPlayback(tb testing.TB, s *testserver.Server, request api.PlaybackRequest) api.Playback {
	tb.Helper()
	return testserver.Decode[api.Playback](tb, s.Post(tb, "/playback", request))
}

// getPlaylist returns the text of a playlist and its URIs, resolved as a player would.
func getPlaylist(tb testing.TB, s *testserver.Server, playlistURL string) (text string, entryURLs []string) {
	tb.Helper()
	response := s.Get(tb, playlistURL)
	response.RequireStatus(tb, http.StatusOK)
	baseURL := lo.Must(url.Parse(playlistURL))
	for line := range strings.Lines(string(response.Body)) {
		if line[0] != '#' {
			entryURLs = append(entryURLs, lo.Must(baseURL.Parse(strings.TrimSpace(line))).String())
		}
	}
	return string(response.Body), entryURLs
}

func setExpiry(t *testing.T, s *testserver.Server, playbackID string, ttl time.Duration) {
	t.Helper()
	const statement = `UPDATE playbacks SET expires_at = now() + $2 WHERE id = $1`
	_, err := s.OpenDatabase(t).Exec(t.Context(), statement, playbackID, ttl)
	require.NoError(t, err)
}

func TestPlaylistsLeadToSegmentsOnTheCDN(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	for _, request := range []api.PlaybackRequest{streamRequest, videoRequest} {
		playback := createPlayback(t, s, request)

		_, variantURLs := getPlaylist(t, s, playback.URL)
		_, segmentURLs := getPlaylist(t, s, variantURLs[0])

		actual := lo.Map(playback.Qualities, func(quality api.Quality, _ int) string { return quality.Name })
		assert.Equal(t, []string{"1080p30", "720p30", "480p30"}, actual)
		assert.Contains(t, segmentURLs[0], s.Fake.URL)
		s.Get(t, segmentURLs[0]).RequireStatus(t, http.StatusOK)
	}
}

func TestMissingQualityFallsLowerAndSessionDataIsDropped(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	playback := createPlayback(t, s, api.PlaybackRequest{Kind: "live", ContentID: fakeplatform.SmallChannelID})
	expected := `#EXTM3U
#EXT-X-STREAM-INF:BANDWIDTH=2373000,RESOLUTION=1280x720,CODECS="avc1.640028,mp4a.40.2",FRAME-RATE=30.000
variants/0/media.m3u8?lowLatency=true
`
	actual, _ := getPlaylist(t, s, playback.URL+"?quality=1080p60&lowLatency=true")

	assert.Equal(t, expected, actual)
}

func TestQualityAndLatencyChangesReuseOneUsherReply(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	require.NoError(t, s.Fake.UpdateChannel(streamRequest.ContentID, fakeplatform.ChannelPatch{HasPreRoll: new(true)}))
	playback := createPlayback(t, s, streamRequest)

	for _, query := range []string{"", "?quality=480p30", "?maxHeight=720&lowLatency=true"} {
		_, variantURLs := getPlaylist(t, s, playback.URL+query)
		actual, _ := getPlaylist(t, s, variantURLs[0])

		assert.Contains(t, actual, `CLASS="twitch-stitched-ad"`)
		assert.NotContains(t, actual, "TIME-OFFSET=0", "a reload would restart the ad")
	}
	assert.Equal(t, 1, s.Fake.CountRequests("/usher"))
}

func TestViewersShareNoUsherReply(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)

	first, second := createPlayback(t, s, streamRequest), createPlayback(t, s, streamRequest)

	assert.NotEqual(t, first.ID, second.ID)
	assert.Equal(t, 2, s.Fake.CountRequests("/usher"))
}

func TestAnotherReplicaServesThePlaybackUncached(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	playback := createPlayback(t, s, streamRequest)

	actual := s.StartReplica(t).Get(t, "/playback/"+playback.ID+"/variants/0/media.m3u8")

	actual.RequireStatus(t, http.StatusOK)
	assert.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}

func TestLiveEdgeIsTheEndOfTheLastCompleteSegment(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	playback := createPlayback(t, s, streamRequest)
	s.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/playlists", Status: http.StatusOK, Body: `#EXTM3U
#EXT-X-PROGRAM-DATE-TIME:2026-05-01T12:00:00Z
#EXTINF:2.000,Amazon|1
https://cdn.example/0.ts
#EXT-X-TWITCH-PREFETCH:https://cdn.example/1.ts`})

	actual := testserver.Decode[api.LiveEdge](t, s.Get(t, "/playback/"+playback.ID+"/live-edge"))

	assert.Equal(t, time.Date(2026, 5, 1, 12, 0, 2, 0, time.UTC), actual.LiveEdgeTime)
	assert.True(t, actual.IsAdBreak)
	assert.WithinRange(t, actual.ServerTime, playback.ServerTime, time.Now())
}

func TestClipRedirectsToASignedFile(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)

	redirect := s.Get(t, createPlayback(t, s, clipRequest).URL)

	redirect.RequireStatus(t, http.StatusFound)
	s.Get(t, redirect.Header.Get("Location")).RequireStatus(t, http.StatusOK)
}

func TestClipUsesTheLandscapeH264FileWithoutEncodingItAgain(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	s.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Status: http.StatusOK, Body: `{"data": {"clip": {
		"playbackAccessToken": {"value": "{\"a\": \"%7C\"}", "signature": "ff"},
		"assets": [
			{"aspectRatio": 0.56, "videoQualities": [{"quality": "1920", "sourceURL": "https://cdn.example/tall.mp4"}]},
			{"aspectRatio": 1.78, "videoQualities": [
				{"quality": "1440", "codecs": "hev1.1", "sourceURL": "https://cdn.example/hevc.mp4"},
				{"quality": "1080", "sourceURL": ""},
				{"quality": "720", "sourceURL": "https://cdn.example/a%7Cb.mp4"}]}]}}}`})

	actual := s.Get(t, createPlayback(t, s, clipRequest).URL).Header.Get("Location")

	assert.Equal(t, "https://cdn.example/a%7Cb.mp4?sig=ff&token=%7B%22a%22%3A+%22%257C%22%7D", actual)
}

func TestUnplayableContentGetsItsCause(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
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
		response := s.Post(t, "/playback", api.PlaybackRequest{Kind: test.kind, ContentID: test.contentID})

		response.RequireError(t, test.expectedStatus, test.expectedCode)
	}
}

func TestUpstreamFailuresOnOpening(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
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
		s.Fake.AddOverride(fakeplatform.Override{PathPrefix: test.pathPrefix, Status: test.status, Body: test.body, Count: 1})

		s.Post(t, "/playback", streamRequest).RequireError(t, test.expectedStatus, test.expectedCode)
	}
	assert.NotContains(t, s.ReadLogs(t), "sig=")
}

func TestMediaPlaylistFailureIsReportedAndThenForgotten(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	_, variantURLs := getPlaylist(t, s, createPlayback(t, s, streamRequest).URL)
	for _, test := range []struct {
		status, expectedStatus int
		expectedCode           api.ErrorCode
	}{
		{503, 502, api.ErrorCodeUpstreamUnavailable},
		{404, 404, api.ErrorCodeChannelOffline},
		{403, 404, api.ErrorCodeNotFound},
	} {
		s.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/playlists", Status: test.status, Count: 1})

		s.Get(t, variantURLs[0]).RequireError(t, test.expectedStatus, test.expectedCode)
		s.Get(t, variantURLs[0]).RequireStatus(t, http.StatusOK)
	}
}

func TestBadPlaylistRequestsAreRefused(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	stream, video := createPlayback(t, s, streamRequest).ID, createPlayback(t, s, videoRequest).ID

	for _, path := range []string{
		stream + "/multivariant.m3u8?quality=best",
		stream + "/multivariant.m3u8?maxHeight=0",
		stream + "/clip.mp4",
		video + "/variants/0/media.m3u8",
	} {
		s.Get(t, "/playback/"+path).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
	for _, path := range []string{"unknown", "%00", stream + "/variants/3/media.m3u8", stream + "/variants/-1/media.m3u8"} {
		s.Get(t, "/playback/"+path).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestWatchingRenewsThePlayback(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	playback := createPlayback(t, s, streamRequest)
	setExpiry(t, s, playback.ID, 5*time.Minute)

	getPlaylist(t, s, playback.URL)

	var isRenewed bool
	const query = `SELECT expires_at > now() + interval '5 minutes' FROM playbacks`
	require.NoError(t, s.OpenDatabase(t).QueryRow(t.Context(), query).Scan(&isRenewed))
	assert.True(t, isRenewed)
}

func TestOnlyAnExpiredPlaybackIsRefusedAndDeleted(t *testing.T) {
	t.Parallel()
	s := testserver.Start(t)
	expired, current := createPlayback(t, s, streamRequest), createPlayback(t, s, videoRequest)
	setExpiry(t, s, expired.ID, 0)
	pool := s.OpenDatabase(t)

	s.Get(t, expired.URL).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
	require.NoError(t, postgres.NewPlaybackStore(pool).DeleteExpiredSources(t.Context()))

	var actual []string
	require.NoError(t, pool.QueryRow(t.Context(), `SELECT array_agg(id) FROM playbacks`).Scan(&actual))
	assert.Equal(t, []string{current.ID}, actual)
	assert.Equal(t, current.URL, testserver.Decode[api.Playback](t, s.Get(t, "/playback/"+current.ID)).URL)
}

// The figures include the client and the fake platform, which run in the same process.
func BenchmarkMediaPlaylistRoute(b *testing.B) {
	s := testserver.Start(b)
	_, variantURLs := getPlaylist(b, s, createPlayback(b, s, streamRequest).URL+"?lowLatency=true")
	client := upstream.NewHTTPClient()
	b.Cleanup(client.CloseIdleConnections)
	b.ReportAllocs()
	b.ResetTimer()
	b.RunParallel(func(pb *testing.PB) {
		for pb.Next() {
			_, err := upstream.Fetch(client, s.NewRequest(b, http.MethodGet, variantURLs[0], nil))
			assert.NoError(b, err)
		}
	})
}
