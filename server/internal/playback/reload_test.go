package playback_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const (
	firstSegment  = "#EXTINF:2.000,live\nhttps://cdn.example/0.ts\n"
	prefetchLines = "#EXT-X-TWITCH-PREFETCH:https://cdn.example/1.ts\n#EXT-X-TWITCH-PREFETCH:https://cdn.example/2.ts\n"
)

// reloadPlaylist loads one variant once for each of Twitch's bodies, and returns the last reply.
func reloadPlaylist(t *testing.T, query string, bodies ...string) (text string) {
	t.Helper()
	server := testserver.Start(t)
	_, variantURLs := getPlaylist(t, server, server.CreatePlayback(t, testserver.StreamRequest).URL+query)
	for _, body := range bodies {
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/playlists", Body: "#EXTM3U\n" + body, Count: 1})
		text, _ = getPlaylist(t, server, variantURLs[0])
	}
	return text
}

func TestTargetDurationStaysAfterTheLongestSegmentLeaves(t *testing.T) {
	t.Parallel()

	actual := reloadPlaylist(t, "", "#EXTINF:2.8,live\n0.ts\n", "#EXT-X-MEDIA-SEQUENCE:1\n#EXTINF:2,live\n1.ts\n")

	assert.Contains(t, actual, "#EXT-X-TARGETDURATION:3\n")
}

func TestTargetDurationIsAtLeastTwoSeconds(t *testing.T) {
	t.Parallel()

	actual := reloadPlaylist(t, "", "#EXTINF:1.1,live\n0.ts\n")

	assert.Contains(t, actual, "#EXT-X-TARGETDURATION:2\n")
}

func TestListedPrefetchSegmentKeepsItsDuration(t *testing.T) {
	t.Parallel()
	completed := firstSegment + "#EXTINF:2.016,live\nhttps://cdn.example/1.ts\n"

	actual := reloadPlaylist(t, "?lowLatency=true", firstSegment+prefetchLines, completed)

	assert.Contains(t, actual, "#EXTINF:2.000,live\nhttps://cdn.example/1.ts\n")
}

func TestListedPrefetchSegmentsStayWhenTwitchOmitsThem(t *testing.T) {
	t.Parallel()

	actual := reloadPlaylist(t, "?lowLatency=true", firstSegment+prefetchLines, firstSegment)

	assert.Equal(t, 3, strings.Count(actual, "#EXTINF"))
}

func TestEndedStreamListsNoUnfinishedSegment(t *testing.T) {
	t.Parallel()

	actual := reloadPlaylist(t, "?lowLatency=true", firstSegment+prefetchLines, firstSegment+"#EXT-X-ENDLIST\n")

	assert.Contains(t, actual, firstSegment+"#EXT-X-ENDLIST\n")
}

func TestStreamWithVariableSegmentDurationsGetsTheNormalPlaylist(t *testing.T) {
	t.Parallel()
	body := "#EXTINF:1.1,live\nshort.ts\n" + firstSegment + prefetchLines
	expected := reloadPlaylist(t, "", body)

	actual := reloadPlaylist(t, "?lowLatency=true", body)

	assert.Equal(t, expected, actual)
}
