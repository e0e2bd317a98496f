package playback

import (
	"bytes"
	"fmt"

	"tallylight/server/api"
)

// formatMultivariantPlaylist lists the variants of source at variantIndexes. Live variants point
// back to this server. Those of a video point to the CDN, against which their segment URIs resolve.
func formatMultivariantPlaylist(source Source, variantIndexes []int, lowLatency bool) []byte {
	output := bytes.NewBufferString("#EXTM3U\n")
	for _, index := range variantIndexes {
		variant := source.Variants[index]
		fmt.Fprintf(output, "#EXT-X-STREAM-INF:BANDWIDTH=%d", variant.Bandwidth)
		fmt.Fprintf(output, ",RESOLUTION=%dx%d", variant.Width, variant.Height)
		if variant.Codecs != "" {
			fmt.Fprintf(output, ",CODECS=%q", variant.Codecs)
		}
		if variant.FrameRate > 0 {
			fmt.Fprintf(output, ",FRAME-RATE=%.3f", variant.FrameRate)
		}
		if source.Kind == api.ContentKindLive {
			fmt.Fprintf(output, "\nvariants/%d/media.m3u8?lowLatency=%t\n", index, lowLatency)
		} else {
			fmt.Fprintf(output, "\n%s\n", variant.URL)
		}
	}
	return output.Bytes()
}
