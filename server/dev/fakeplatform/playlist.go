package fakeplatform

import (
	"fmt"
	"strings"
	"time"
)

// playlist is the text of an HLS playlist.
type playlist string

type playlistBuilder struct {
	text strings.Builder
}

func (b *playlistBuilder) addLine(format string, args ...any) {
	fmt.Fprintf(&b.text, format, args...)
	b.text.WriteByte('\n')
}

func (b *playlistBuilder) build() playlist {
	return playlist("#EXTM3U\n" + b.text.String())
}

func formatPlaylistTime(instant time.Time) string {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}

func formatUnixSeconds(instant time.Time) string {
	return fmt.Sprintf("%.2f", float64(instant.UnixMilli())/1000)
}
