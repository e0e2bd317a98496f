package playback

import (
	"bytes"
	"fmt"
	"maps"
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

const (
	// minTargetDuration is the length of an ad's segments, which can enter any stream.
	minTargetDuration = 2 * time.Second
	// maxDurationDeviation is how far segments may differ from their mean for it to predict the next one.
	maxDurationDeviation = 200 * time.Millisecond
)

// rewriter rewrites the successive playlists of one variant for one viewer. It has state because
// HLS forbids a reload to change the target duration, or a segment that has been listed.
type rewriter struct {
	// lowLatency lists prefetch segments as regular ones, since stock players ignore Twitch's tag.
	lowLatency bool

	mutex sync.Mutex
	// targetDuration replaces Twitch's 5 or 6 s, which make a player reload late and start 15 to 18 s
	// back. It changes only for a segment that would exceed it.
	targetDuration     time.Duration
	prefetchBySequence map[int]twitch.Segment
}

func newRewriter(lowLatency bool) *rewriter {
	return &rewriter{
		lowLatency:         lowLatency,
		targetDuration:     minTargetDuration,
		prefetchBySequence: map[int]twitch.Segment{},
	}
}

func (r *rewriter) rewritePlaylist(playlist twitch.MediaPlaylist) []byte {
	r.mutex.Lock()
	defer r.mutex.Unlock()

	segments, startOffset := r.pinSegments(playlist), normalStartOffset
	// An ad has no prefetch segments, and the smaller offset would skip the start of a pre-roll.
	if r.lowLatency && !playlist.IsInAdBreak() && !playlist.HasEnded() {
		if duration, isReliable := estimatePrefetchDuration(playlist); isReliable {
			r.recordPrefetchSegments(playlist, duration)
			startOffset = lowLatencyStartOffset
		}
		prefetchSegments := r.listPrefetchSegments(playlist.MediaSequence + len(segments))
		segments = append(segments, prefetchSegments...)
		startOffset += lo.SumBy(prefetchSegments, getDuration)
	}
	for _, segment := range segments {
		r.targetDuration = max(r.targetDuration, segment.Duration.Round(time.Second))
	}
	return formatMediaPlaylist(segments, playlist.TrailingTags, r.targetDuration, startOffset)
}

// pinSegments returns the complete segments. Each one, ads aside, keeps the URL and duration with
// which it was listed as a prefetch segment.
func (r *rewriter) pinSegments(playlist twitch.MediaPlaylist) []twitch.Segment {
	maps.DeleteFunc(r.prefetchBySequence, func(sequence int, _ twitch.Segment) bool {
		return sequence < playlist.MediaSequence
	})
	return lo.Map(playlist.Segments, func(segment twitch.Segment, index int) twitch.Segment {
		if listed, found := r.prefetchBySequence[playlist.MediaSequence+index]; found && !segment.IsAd {
			segment.URL = listed.URL
			return segment.WithDuration(listed.Duration)
		}
		return segment
	})
}

func (r *rewriter) recordPrefetchSegments(playlist twitch.MediaPlaylist, duration time.Duration) {
	for index, segment := range playlist.PrefetchSegments {
		sequence := playlist.MediaSequence + len(playlist.Segments) + index
		if !lo.HasKey(r.prefetchBySequence, sequence) {
			r.prefetchBySequence[sequence] = cloneSegment(segment).WithDuration(duration)
		}
	}
}

// listPrefetchSegments includes the segments that only an earlier playlist had.
func (r *rewriter) listPrefetchSegments(firstSequence int) []twitch.Segment {
	var segments []twitch.Segment
	for sequence := firstSequence; lo.HasKey(r.prefetchBySequence, sequence); sequence++ {
		segments = append(segments, r.prefetchBySequence[sequence])
	}
	return segments
}

// estimatePrefetchDuration returns the mean of the stream's segments, since Twitch omits the duration.
func estimatePrefetchDuration(playlist twitch.MediaPlaylist) (mean time.Duration, isReliable bool) {
	streamSegments := lo.Reject(playlist.Segments, func(segment twitch.Segment, _ int) bool { return segment.IsAd })
	mean = lo.MeanBy(streamSegments, getDuration).Round(time.Millisecond)
	return mean, lo.EveryBy(streamSegments, func(segment twitch.Segment) bool {
		return (segment.Duration - mean).Abs() <= maxDurationDeviation
	})
}

// cloneSegment copies the substrings that would keep a whole playlist in memory.
func cloneSegment(segment twitch.Segment) twitch.Segment {
	segment.URL = strings.Clone(segment.URL)
	segment.Tags = lo.Map(segment.Tags, func(tag string, _ int) string { return strings.Clone(tag) })
	return segment
}

// formatMediaPlaylist copies every line but the target duration and the start offset.
func formatMediaPlaylist(
	segments []twitch.Segment, trailingTags []string, targetDuration, startOffset time.Duration,
) []byte {
	const estimatedTagBytes = 256
	byteCount := lo.SumBy(segments, func(segment twitch.Segment) int { return len(segment.URL) + estimatedTagBytes })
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
