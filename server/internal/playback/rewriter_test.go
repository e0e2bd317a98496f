package playback

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/internal/twitch"
)

const (
	streamPlaylist = `#EXTM3U
#EXT-X-VERSION:6
#EXT-X-TARGETDURATION:6
#EXT-X-MEDIA-SEQUENCE:10
#EXT-X-FUTURE-TAG:A="b,c"
#EXT-X-MAP:URI="https://cdn.example/init.mp4"
#EXTINF:2.000,live
https://cdn.example/10.mp4
#EXT-X-TWITCH-PREFETCH:https://cdn.example/11-early.mp4
#EXT-X-DISCONTINUITY
#EXT-X-TWITCH-PREFETCH:https://cdn.example/12-early.mp4
`
	preRollHeader = "#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXT-X-START:TIME-OFFSET=0.000\n"
	adBreak       = `#EXT-X-MEDIA-SEQUENCE:11
#EXT-X-DATERANGE:ID="ad",CLASS="twitch-stitched-ad",START-DATE="2026-05-01T12:00:00Z",DURATION=6.3
#EXT-X-DISCONTINUITY
#EXT-X-MAP:URI="https://cdn.example/ad-init.mp4"
#EXTINF:2.002,Amazon|1
https://cdn.example/ad-0.mp4
#EXTINF:2.002,Amazon|1
https://cdn.example/ad-1.mp4
#EXTINF:2.002,Amazon|1
https://cdn.example/ad-2.mp4
#EXTINF:0.294,Amazon|1
https://cdn.example/ad-3.mp4
`
)

func parsePlaylist(tb testing.TB, text string) twitch.MediaPlaylist {
	tb.Helper()
	playlist, err := twitch.ParseMediaPlaylist(text)
	require.NoError(tb, err)
	return playlist
}

func listSegmentURLs(tb testing.TB, text []byte) []string {
	tb.Helper()
	segments := parsePlaylist(tb, string(text)).Segments
	return lo.Map(segments, func(segment twitch.Segment, _ int) string { return segment.URL })
}

// buildWindow returns 15 segments and 2 prefetch segments, with URLs as long as Twitch's.
func buildWindow(mediaSequence int) string {
	var text strings.Builder
	baseURL := "https://cdn.example/" + strings.Repeat("x", 700)
	fmt.Fprintf(&text, "#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXT-X-MEDIA-SEQUENCE:%d\n", mediaSequence)
	for index := range 15 {
		fmt.Fprintf(&text, "#EXT-X-PROGRAM-DATE-TIME:2026-05-01T12:00:%02d.000Z\n", 2*index)
		fmt.Fprintf(&text, "#EXTINF:2.000,live\n%s/%d.ts\n", baseURL, mediaSequence+index)
	}
	for index := 15; index < 17; index++ {
		fmt.Fprintf(&text, "#EXT-X-TWITCH-PREFETCH:%s/%d.ts\n", baseURL, mediaSequence+index)
	}
	return text.String()
}

func TestNormalLatencyStartsSixSecondsBackWithoutPrefetch(t *testing.T) {
	actual := newRewriter(false).rewritePlaylist(parsePlaylist(t, buildWindow(0)))

	assert.Contains(t, string(actual), "#EXT-X-TARGETDURATION:2\n#EXT-X-START:TIME-OFFSET=-6.000,PRECISE=YES\n")
	assert.Len(t, listSegmentURLs(t, actual), 15)
}

func TestLowLatencyListsPrefetchSegmentsAndKeepsUnknownTags(t *testing.T) {
	expected := `#EXTM3U
#EXT-X-TARGETDURATION:2
#EXT-X-START:TIME-OFFSET=-6.000,PRECISE=YES
#EXT-X-VERSION:6
#EXT-X-MEDIA-SEQUENCE:10
#EXT-X-FUTURE-TAG:A="b,c"
#EXT-X-MAP:URI="https://cdn.example/init.mp4"
#EXTINF:2.000,live
https://cdn.example/10.mp4
#EXTINF:2.000,live
https://cdn.example/11-early.mp4
#EXT-X-DISCONTINUITY
#EXTINF:2.000,live
https://cdn.example/12-early.mp4
`
	actual := newRewriter(true).rewritePlaylist(parsePlaylist(t, streamPlaylist))

	assert.Equal(t, expected, string(actual))
}

func TestLowLatencyWithoutPrefetchStartsTwoSecondsBack(t *testing.T) {
	playlist := parsePlaylist(t, buildWindow(0))
	playlist.PrefetchSegments = nil

	actual := newRewriter(true).rewritePlaylist(playlist)

	assert.Contains(t, string(actual), "TIME-OFFSET=-2.000")
}

func TestTargetDurationCoversTheLongestSegment(t *testing.T) {
	playlist := parsePlaylist(t, "#EXTM3U\n#EXTINF:1.1,live\n0.ts\n#EXTINF:3.6,live\n1.ts\n")

	actual := newRewriter(false).rewritePlaylist(playlist)

	assert.Contains(t, string(actual), "#EXT-X-TARGETDURATION:4\n")
}

func TestStartOffsetStaysInsideAShortPlaylist(t *testing.T) {
	actual := newRewriter(false).rewritePlaylist(parsePlaylist(t, streamPlaylist))

	assert.Contains(t, string(actual), "TIME-OFFSET=-2.000")
}

func TestEndOfStreamIsKept(t *testing.T) {
	actual := newRewriter(false).rewritePlaylist(parsePlaylist(t, "#EXTM3U\n#EXTINF:2,live\n0.ts\n#EXT-X-ENDLIST\n"))

	assert.Contains(t, string(actual), "0.ts\n#EXT-X-ENDLIST\n")
}

func TestAdBreakPassesThroughInBothModes(t *testing.T) {
	expected := "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXT-X-START:TIME-OFFSET=-6.000,PRECISE=YES\n" + adBreak
	playlist := parsePlaylist(t, preRollHeader+adBreak)

	assert.Equal(t, expected, string(newRewriter(false).rewritePlaylist(playlist)))
	assert.Equal(t, expected, string(newRewriter(true).rewritePlaylist(playlist)))
}

func TestRenamedPrefetchSegmentKeepsItsFirstURL(t *testing.T) {
	rewriter := newRewriter(true)
	rewriter.rewritePlaylist(parsePlaylist(t, streamPlaylist))
	next := "#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:11\n#EXTINF:2.000,live\nhttps://cdn.example/11-final.mp4\n"

	actual := rewriter.rewritePlaylist(parsePlaylist(t, next))

	expected := []string{"https://cdn.example/11-early.mp4", "https://cdn.example/12-early.mp4"}
	assert.Equal(t, expected, listSegmentURLs(t, actual))
}

func TestPinnedURLNeverReplacesAnAd(t *testing.T) {
	rewriter := newRewriter(true)
	rewriter.rewritePlaylist(parsePlaylist(t, streamPlaylist))

	actual := rewriter.rewritePlaylist(parsePlaylist(t, preRollHeader+adBreak))

	assert.Contains(t, string(actual), adBreak)
}

func TestPinnedURLsLeaveWithTheWindow(t *testing.T) {
	rewriter := newRewriter(true)

	for mediaSequence := range 100 {
		rewriter.rewritePlaylist(parsePlaylist(t, buildWindow(mediaSequence)))
	}

	assert.Len(t, rewriter.prefetchBySequence, 17)
}

func FuzzRewritePlaylist(f *testing.F) {
	f.Add(streamPlaylist)
	f.Add(preRollHeader + adBreak)
	f.Add("#EXTM3U\r\n#EXT-X-TWITCH-PREFETCH:#\n#EXT-X-MEDIA-SEQUENCE:9223372036854775807\na\nb")
	f.Fuzz(func(t *testing.T, text string) {
		playlist, err := twitch.ParseMediaPlaylist(text)
		if err != nil {
			return
		}
		expected := listSegmentURLs(t, []byte(text))

		normal, lowLatency := newRewriter(false).rewritePlaylist(playlist), newRewriter(true).rewritePlaylist(playlist)

		assert.Equal(t, expected, listSegmentURLs(t, normal))
		actual := listSegmentURLs(t, lowLatency)
		assert.Equal(t, expected, actual[:len(expected)])
		assert.Contains(t, []int{0, len(playlist.PrefetchSegments)}, len(actual)-len(expected))
		assert.Equal(t, 1, strings.Count(string(lowLatency), "\n#EXT-X-START:"))
	})
}

func BenchmarkRewritePlaylist(b *testing.B) {
	text, rewriter := buildWindow(0), newRewriter(true)
	b.SetBytes(int64(len(text)))
	b.ReportAllocs()
	for b.Loop() {
		rewriter.rewritePlaylist(parsePlaylist(b, text))
	}
}
