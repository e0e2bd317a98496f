package fakeplatform

import (
	"fmt"
	"hash/crc32"
	"time"

	"github.com/samber/lo"
)

const (
	archiveType   = "archive"
	highlightType = "highlight"

	archivesPerChannel = 6
	clipsPerChannel    = 5
	// recentClipsPerChannel are under a week old, and still have their video.
	recentClipsPerChannel = 3

	// loopDuration is the length of each scene's video, and of its MP4 file.
	loopDuration = 8 * time.Second
)

// minHighlightDurations has one entry for each highlight of a channel.
var minHighlightDurations = []time.Duration{96 * time.Second, 11 * time.Minute, 16 * time.Second, 4 * time.Minute}

type sceneTitles struct {
	Archives   []string `yaml:"archives"`
	Highlights []string `yaml:"highlights"`
	Clips      []string `yaml:"clips"`
}

type video struct {
	id        string
	videoType string
	channel   *channel
	title     string
	art       artwork
	viewCount int
	// broadcast is the recorded period. The video grows until it ends.
	broadcast *broadcast
}

// getDuration returns a whole number of loops, so that the playlist has exactly this length.
func (v *video) getDuration() time.Duration {
	return max(loopDuration, v.broadcast.getEndTime().Sub(v.broadcast.startedAt).Truncate(loopDuration))
}

type clip struct {
	id        string
	channel   *channel
	title     string
	art       artwork
	viewCount int
	createdAt time.Time
	// videoID is empty, and videoOffsetSec nil, once the source video has expired.
	videoID        string
	videoOffsetSec *int
}

func (c *catalog) addRecordings(ch *channel) {
	titles := c.Titles[ch.Art.scene]
	for index := range archivesPerChannel {
		c.addVideo(c.newArchive(ch, index, getCyclic(titles.Archives, 2*ch.Art.index+index)))
	}
	for index := range minHighlightDurations {
		c.addVideo(c.newHighlight(ch, index, getCyclic(titles.Highlights, ch.Art.index+index)))
	}
	for index := range clipsPerChannel {
		added := c.newClip(ch, index, getCyclic(titles.Clips, recentClipsPerChannel*ch.Art.index+index))
		ch.clips = append(ch.clips, added)
		c.clipsByID[added.id] = added
	}
}

func (c *catalog) addVideo(v *video) {
	v.channel.videos = append(v.channel.videos, v)
	c.videosByID[v.id] = v
}

func (c *catalog) newArchive(ch *channel, index int, title string) *video {
	id := fmt.Sprintf("%s%02d", ch.ID, 1+index)
	age := time.Duration(index*(index+3)/2)*day + deriveValue(id+"age", 18*time.Hour, 30*time.Hour)
	startedAt := c.epoch.Add(-age)
	return &video{
		id: id, videoType: archiveType, channel: ch, title: title, art: ch.Art.addOffset(1 + index),
		viewCount: deriveValue(id+"views", ch.ViewerCount, 4*ch.ViewerCount),
		broadcast: &broadcast{
			id:        "4" + id,
			startedAt: startedAt,
			endedAt:   startedAt.Add(deriveValue(id+"duration", 100*time.Minute, 380*time.Minute)),
		},
	}
}

func (c *catalog) newHighlight(ch *channel, index int, title string) *video {
	id := fmt.Sprintf("%s%02d", ch.ID, 21+index)
	startedAt := c.epoch.Add(-time.Duration(1+5*index*index) * deriveValue(id+"age", 2*day, 9*day))
	minDuration := minHighlightDurations[index]
	return &video{
		id: id, videoType: highlightType, channel: ch, title: title, art: ch.Art.addOffset(2 + index),
		viewCount: deriveValue(id+"views", ch.ViewerCount/2, 6*ch.ViewerCount),
		broadcast: &broadcast{
			startedAt: startedAt,
			endedAt:   startedAt.Add(deriveValue(id+"duration", minDuration, 2*minDuration)),
		},
	}
}

func (c *catalog) newClip(ch *channel, index int, title string) *clip {
	id := lo.PascalCase(title) + "-" + ch.ID
	created := &clip{
		id: id, channel: ch, title: title, art: ch.Art.addOffset(index),
		viewCount: deriveValue(id+"views", 7*ch.ViewerCount, 9*ch.ViewerCount) / (1 + 4*index),
		createdAt: c.epoch.Add(-time.Duration(index*index) * deriveValue(id+"age", 2*day, 3*day)),
	}
	if index < recentClipsPerChannel {
		source := ch.videos[index]
		offset := deriveValue(id+"offset", time.Minute, source.getDuration()-time.Minute).Truncate(loopDuration)
		created.createdAt = source.broadcast.startedAt.Add(offset)
		created.videoID = source.id
		created.videoOffsetSec = new(int(offset.Seconds()))
	}
	return created
}

// deriveValue returns a value from low to high that looks random and depends only on key.
func deriveValue[T ~int | ~int64](key string, low, high T) T {
	fraction := float64(crc32.ChecksumIEEE([]byte(key))) / (1 << 32)
	return low + T(fraction*float64(high-low))
}
