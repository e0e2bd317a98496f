package twitch

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	oldMultivariantPlaylist = `#EXTM3U
#EXT-X-TWITCH-INFO:USER-IP="192.0.2.7"
#EXT-X-MEDIA:TYPE=VIDEO,GROUP-ID="audio_only",NAME="audio_only"
#EXT-X-STREAM-INF:BANDWIDTH=150000,CODECS="mp4a.40.2",VIDEO="audio_only"
https://cdn.example/audio.m3u8
#EXT-X-MEDIA:TYPE=VIDEO,GROUP-ID="chunked",NAME="900p50 (source)"
#EXT-X-STREAM-INF:BANDWIDTH=5000000,RESOLUTION=1600x900,CODECS="avc1.64,mp4a.40.2",VIDEO="chunked",FRAME-RATE=50.000
https://cdn.example/source.m3u8
`
	v2MultivariantPlaylist = "#EXTM3U\r\n" +
		`#EXT-X-SESSION-DATA:DATA-ID="USER-IP",VALUE="192.0.2.7"` + "\r\n" +
		`#EXT-X-STREAM-INF:CODECS="avc1.64,mp4a.40.2",BANDWIDTH=5000000,AVERAGE-BANDWIDTH=1,` +
		`RESOLUTION=1600x900,FRAME-RATE=50.000,IVS-NAME="900p50"` + "\r\n" +
		"https://cdn.example/source.m3u8\r\n"
	liveMediaPlaylist = `#EXTM3U
#EXT-X-MEDIA-SEQUENCE:70
#EXT-X-PROGRAM-DATE-TIME:2026-05-01T12:00:00.250Z
#EXTINF:2.000,live
https://cdn.example/70.ts
#EXTINF:1.500,live
https://cdn.example/71.ts
#EXT-X-TWITCH-PREFETCH:https://cdn.example/72.ts
#EXT-X-DISCONTINUITY
#EXT-X-TWITCH-PREFETCH:https://cdn.example/ad.ts
`
)

func TestParseVariantsReadsTheVideoVariantsOfBothFormats(t *testing.T) {
	expected := []Variant{{
		URL: "https://cdn.example/source.m3u8", Width: 1600, Height: 900,
		FrameRate: 50, Bandwidth: 5000000, Codecs: "avc1.64,mp4a.40.2",
	}}
	for _, playlist := range []string{oldMultivariantPlaylist, v2MultivariantPlaylist} {
		actual, err := parseVariants(playlist)

		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	}
}

func TestParseMediaPlaylistExtrapolatesTheEndTime(t *testing.T) {
	actual, err := ParseMediaPlaylist(liveMediaPlaylist)

	require.NoError(t, err)
	assert.Equal(t, "2026-05-01T12:00:03.75Z", actual.EndTime.Format(time.RFC3339Nano))
}

func TestParseMediaPlaylistKeepsADiscontinuityBetweenPrefetchLines(t *testing.T) {
	actual, err := ParseMediaPlaylist(liveMediaPlaylist)

	require.NoError(t, err)
	expected := []Segment{
		{URL: "https://cdn.example/72.ts"},
		{URL: "https://cdn.example/ad.ts", Tags: []string{"#EXT-X-DISCONTINUITY"}},
	}
	assert.Equal(t, expected, actual.PrefetchSegments)
	assert.Empty(t, actual.TrailingTags)
}

func TestParseMediaPlaylistRejectsMalformedInput(t *testing.T) {
	for text, expected := range map[string]string{
		"<html>Bad gateway</html>":                 "#EXTM3U",
		"#EXTM3U\n":                                "no segment",
		"#EXTM3U\n#EXTINF:NaN,live\n0.ts":          "duration",
		"#EXTM3U\n#EXTINF:-2,live\n0.ts":           "duration",
		"#EXTM3U\n#EXT-X-MEDIA-SEQUENCE:x\n0.ts":   "#EXT-X-MEDIA-SEQUENCE",
		"#EXTM3U\n#EXT-X-PROGRAM-DATE-TIME:\n0.ts": "#EXT-X-PROGRAM-DATE-TIME",
	} {
		_, err := ParseMediaPlaylist(text)

		assert.ErrorContains(t, err, expected, text)
	}
}

func FuzzParseVariants(f *testing.F) {
	f.Add(oldMultivariantPlaylist)
	f.Add(v2MultivariantPlaylist)
	f.Add("#EXTM3U\n#EXT-X-STREAM-INF:RESOLUTION=\"640x360\",FRAME-RATE=NaN,CODECS=\"\nurl")
	f.Fuzz(func(t *testing.T, playlist string) {
		variants, _ := parseVariants(playlist)
		for _, variant := range variants {
			assert.NotEmpty(t, variant.URL)
			assert.NotContains(t, variant.URL+variant.Codecs, "\n")
			assert.Positive(t, variant.Height)
			assert.GreaterOrEqual(t, variant.FrameRate, 0.0)
		}
	})
}
