package twitch

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
)

// maxSegmentSec rejects a duration that no live segment has, and so keeps sums from overflowing.
const maxSegmentSec = 3600

var errNotPlaylist = errors.New("reply does not start with #EXTM3U")

// Segment is one segment of a live media playlist.
type Segment struct {
	// Tags holds every line since the previous segment's URL, unchanged.
	Tags     []string
	URL      string
	Duration time.Duration
	IsAd     bool
}

// WithDuration returns a copy of a segment of the stream, with a new or replaced EXTINF tag.
func (s Segment) WithDuration(duration time.Duration) Segment {
	if s.Duration == duration {
		return s
	}
	tags := slices.DeleteFunc(slices.Clone(s.Tags), func(tag string) bool { return strings.HasPrefix(tag, "#EXTINF:") })
	tags = append(tags, fmt.Sprintf("#EXTINF:%.3f,live", duration.Seconds()))
	return Segment{Tags: tags, URL: s.URL, Duration: duration}
}

// MediaPlaylist is the sliding window of a live variant.
type MediaPlaylist struct {
	// MediaSequence is the sequence number of Segments[0].
	MediaSequence int
	// Segments has at least one element.
	Segments []Segment
	// PrefetchSegments are still being encoded, and have no duration yet.
	PrefetchSegments []Segment
	// TrailingTags holds the lines after the last segment of either kind.
	TrailingTags []string
	// EndTime is the program date-time at the end of Segments, or zero without one.
	EndTime time.Time
}

// IsInAdBreak reports whether the newest segment belongs to an ad.
func (p MediaPlaylist) IsInAdBreak() bool {
	return p.Segments[len(p.Segments)-1].IsAd
}

// HasEnded reports whether the broadcast gets no further segment.
func (p MediaPlaylist) HasEnded() bool {
	return slices.Contains(p.TrailingTags, "#EXT-X-ENDLIST")
}

// ParseMediaPlaylist splits a live media playlist into segments, and keeps the tags that it does not know.
func ParseMediaPlaylist(text string) (MediaPlaylist, error) {
	if !strings.HasPrefix(text, "#EXTM3U") {
		return MediaPlaylist{}, errNotPlaylist
	}
	var parser mediaParser
	for line := range strings.Lines(text) {
		if err := parser.parseLine(strings.TrimSpace(line)); err != nil {
			return MediaPlaylist{}, err
		}
	}
	if len(parser.playlist.Segments) == 0 {
		return MediaPlaylist{}, errors.New("playlist has no segment")
	}
	parser.playlist.TrailingTags = parser.segment.Tags[parser.prefetchTagCount:]
	return parser.playlist, nil
}

type mediaParser struct {
	playlist MediaPlaylist
	// The remaining fields describe the segment whose URL comes next.
	segment   Segment
	startTime time.Time
	// prefetchTagCount is how many of segment.Tags precede the last prefetch line.
	prefetchTagCount int
}

func (p *mediaParser) parseLine(line string) error {
	if line == "" {
		return nil
	}
	if line[0] != '#' {
		p.appendSegment(line)
		return nil
	}
	var err error
	name, value, _ := strings.Cut(line, ":")
	switch name {
	case "#EXT-X-TWITCH-PREFETCH":
		if strings.HasPrefix(value, "http") {
			p.appendPrefetchSegment(value)
		}
		return nil
	case "#EXT-X-MEDIA-SEQUENCE":
		p.playlist.MediaSequence, err = strconv.Atoi(value)
	case "#EXT-X-PROGRAM-DATE-TIME":
		p.startTime, err = time.Parse(time.RFC3339Nano, value)
	case "#EXTINF":
		seconds, title, _ := strings.Cut(value, ",")
		p.segment.IsAd = title != "live" && title != ""
		p.segment.Duration, err = parseSegmentDuration(seconds)
	}
	if err != nil {
		return fmt.Errorf("parse %s: %w", name, err)
	}
	p.segment.Tags = append(p.segment.Tags, line)
	return nil
}

func (p *mediaParser) appendSegment(segmentURL string) {
	p.segment.URL = segmentURL
	p.playlist.Segments = append(p.playlist.Segments, p.segment)
	if !p.startTime.IsZero() {
		p.startTime = p.startTime.Add(p.segment.Duration)
		p.playlist.EndTime = p.startTime
	}
	p.segment, p.playlist.PrefetchSegments, p.prefetchTagCount = Segment{}, nil, 0
}

func (p *mediaParser) appendPrefetchSegment(segmentURL string) {
	segment := Segment{Tags: p.segment.Tags[p.prefetchTagCount:], URL: segmentURL}
	p.playlist.PrefetchSegments = append(p.playlist.PrefetchSegments, segment)
	p.prefetchTagCount = len(p.segment.Tags)
}

func parseSegmentDuration(text string) (time.Duration, error) {
	duration, err := time.ParseDuration(text + "s")
	if err != nil || duration < 0 || duration > maxSegmentSec*time.Second {
		return 0, fmt.Errorf("duration %q is not between 0 and %d seconds", text, maxSegmentSec)
	}
	return duration, nil
}
