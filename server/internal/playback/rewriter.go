package playback

import (
	"bytes"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/samber/lo"

	"tallylight/server/internal/twitch"
)

// The distance from the end of the newest complete segment at which a player starts.
const (
	normalStartOffset     = 6 * time.Second
	lowLatencyStartOffset = 2 * time.Second
)

// rewriteMediaPlaylist returns playlist for normal latency.
func rewriteMediaPlaylist(playlist twitch.MediaPlaylist) []byte {
	return formatMediaPlaylist(playlist.Segments, playlist.TrailingTags, normalStartOffset)
}

// lowLatencyRewriter rewrites the successive playlists of one variant for one viewer. It lists
// prefetch segments as regular ones, since stock players ignore Twitch's tag.
type lowLatencyRewriter struct {
	mutex sync.Mutex
	// Twitch can rename a segment once it is complete, but HLS allows one URL for each sequence number.
	prefetchURLBySequence map[int]string
}

func newLowLatencyRewriter() *lowLatencyRewriter {
	return &lowLatencyRewriter{prefetchURLBySequence: map[int]string{}}
}

func (r *lowLatencyRewriter) rewritePlaylist(playlist twitch.MediaPlaylist) []byte {
	// An ad has no prefetch segments, and the smaller offset would skip the start of a pre-roll.
	startOffset := normalStartOffset
	var prefetchSegments []twitch.Segment
	if !playlist.IsInAdBreak() {
		prefetchSegments = buildPrefetchSegments(playlist)
		startOffset = lowLatencyStartOffset + lo.SumBy(prefetchSegments, getDuration)
	}
	segments := slices.Concat(playlist.Segments, prefetchSegments)
	r.pinURLs(segments, playlist)
	return formatMediaPlaylist(segments, playlist.TrailingTags, startOffset)
}

// pinURLs gives each of segments, ads aside, the URL under which it was first listed.
func (r *lowLatencyRewriter) pinURLs(segments []twitch.Segment, playlist twitch.MediaPlaylist) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	maps.DeleteFunc(r.prefetchURLBySequence, func(sequence int, _ string) bool {
		return sequence < playlist.MediaSequence
	})
	for index, segment := range segments {
		sequence := playlist.MediaSequence + index
		if pinnedURL, found := r.prefetchURLBySequence[sequence]; found && !segment.IsAd {
			segments[index].URL = pinnedURL
		} else if index >= len(playlist.Segments) {
			// The URL is a substring, which would keep the whole playlist in memory.
			r.prefetchURLBySequence[sequence] = strings.Clone(segment.URL)
		}
	}
}

// buildPrefetchSegments estimates each duration, which Twitch omits, as the mean of the stream's segments.
func buildPrefetchSegments(playlist twitch.MediaPlaylist) []twitch.Segment {
	streamSegments := lo.Reject(playlist.Segments, func(segment twitch.Segment, _ int) bool { return segment.IsAd })
	duration := lo.MeanBy(streamSegments, getDuration).Round(time.Millisecond)
	durationTags := []string{fmt.Sprintf("#EXTINF:%.3f,live", duration.Seconds())}
	return lo.Map(playlist.PrefetchSegments, func(segment twitch.Segment, _ int) twitch.Segment {
		return twitch.Segment{Tags: slices.Concat(segment.Tags, durationTags), URL: segment.URL, Duration: duration}
	})
}

// formatMediaPlaylist copies every line but the target duration and the start offset. Twitch
// declares 5 or 6 s for segments of 2 s, which makes a player reload late and start 15 to 18 s back.
func formatMediaPlaylist(segments []twitch.Segment, trailingTags []string, startOffset time.Duration) []byte {
	const estimatedTagBytes = 256
	targetDuration, byteCount := time.Second, 0
	for _, segment := range segments {
		targetDuration = max(targetDuration, segment.Duration.Round(time.Second))
		byteCount += len(segment.URL) + estimatedTagBytes
	}
	startOffset = min(startOffset, lo.SumBy(segments, getDuration))

	output := bytes.NewBuffer(make([]byte, 0, byteCount))
	fmt.Fprintf(output, "#EXTM3U\n#EXT-X-TARGETDURATION:%.0f\n", targetDuration.Seconds())
	fmt.Fprintf(output, "#EXT-X-START:TIME-OFFSET=-%.3f,PRECISE=YES\n", startOffset.Seconds())
	for _, segment := range segments {
		copyTags(output, segment.Tags)
		output.WriteString(segment.URL)
		output.WriteByte('\n')
	}
	copyTags(output, trailingTags)
	return output.Bytes()
}

func copyTags(output *bytes.Buffer, tags []string) {
	for _, tag := range tags {
		name, _, _ := strings.Cut(tag, ":")
		if name != "#EXTM3U" && name != "#EXT-X-TARGETDURATION" && name != "#EXT-X-START" {
			output.WriteString(tag)
			output.WriteByte('\n')
		}
	}
}

func getDuration(segment twitch.Segment) time.Duration { return segment.Duration }
