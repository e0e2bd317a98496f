package fakeplatform

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
)

const (
	artworksPerScene        = 4
	minPartnerFollowerCount = 5000
)

// channel is a Twitch user, whether or not it streams.
type channel struct {
	ID              string        `yaml:"id"`
	Login           string        `yaml:"login"`
	Name            string        `yaml:"name"`
	Art             artwork       `yaml:"art"`
	GameID          string        `yaml:"gameId"`
	Language        string        `yaml:"language"`
	Title           string        `yaml:"title"`
	Description     string        `yaml:"description"`
	ViewerCount     int           `yaml:"viewerCount"`
	FollowerCount   int           `yaml:"followerCount"`
	Uptime          time.Duration `yaml:"uptime"`
	SlowModeSec     int           `yaml:"slowModeSec"`
	IsRegionBlocked bool          `yaml:"isRegionBlocked"`
	HasNoRecordings bool          `yaml:"hasNoRecordings"`
	// Renditions limits the live video renditions. Empty means all.
	Renditions []string `yaml:"renditions"`
	// InitialFollows holds the logins that follows starts with.
	InitialFollows []string `yaml:"follows"`

	// follows is sorted newest first.
	follows []follow
	// broadcast is nil while the channel is offline.
	broadcast  *broadcast
	hasPreRoll bool
	videos     []*video
	clips      []*clip
	// sevenTVEmotes replaces the default 7TV set when it is not nil.
	sevenTVEmotes []emote
	lastSent      sentMessage
}

type follow struct {
	channel    *channel
	followedAt time.Time
}

type broadcast struct {
	id        string
	startedAt time.Time
	// endedAt is zero while the broadcast runs.
	endedAt  time.Time
	adBreaks []segmentRange
}

func (b *broadcast) hasEnded() bool { return !b.endedAt.IsZero() }

// getEndTime returns the current time while the broadcast runs.
func (b *broadcast) getEndTime() time.Time {
	if b.hasEnded() {
		return b.endedAt
	}
	return time.Now()
}

// artwork names an avatar and its matching thumbnail. The scene also names a banner and a video.
type artwork struct {
	scene string
	index int
}

func (a artwork) String() string { return fmt.Sprintf("%s-%d", a.scene, a.index) }

func (a *artwork) UnmarshalText(text []byte) (err error) {
	scene, index, _ := strings.Cut(string(text), "-")
	a.scene = scene
	a.index, err = strconv.Atoi(index)
	return err
}

func (a artwork) addOffset(offset int) artwork {
	return artwork{a.scene, (a.index + offset) % artworksPerScene}
}

// ChannelPatch lists changes to a channel. A nil field changes nothing.
type ChannelPatch struct {
	// IsLive ends the broadcast, or starts one with a new stream id.
	IsLive *bool   `json:"isLive"`
	Title  *string `json:"title"`
	GameID *string `json:"gameId"`
	// HasPreRoll makes each new usher reply start with an ad.
	HasPreRoll *bool `json:"hasPreRoll"`
	// StartsAdBreak gives a live channel's viewers an ad break, after the segments already announced.
	StartsAdBreak bool `json:"startsAdBreak"`
	// Renditions limits new usher replies to some of 1080p30, 720p30 and 480p30. Empty means all.
	Renditions []string `json:"renditions" binding:"dive,oneof=1080p30 720p30 480p30"`
}

// UpdateChannel applies patch to a channel.
func (p *Platform) UpdateChannel(channelID string, patch ChannelPatch) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	ch, err := p.catalog.findChannel(channelID)
	if err != nil {
		return err
	}
	if gameID := lo.FromPtr(patch.GameID); gameID != "" && p.catalog.gamesByID[gameID] == nil {
		return fmt.Errorf("game %q does not exist", gameID)
	}
	ch.Title = lo.FromPtrOr(patch.Title, ch.Title)
	ch.GameID = lo.FromPtrOr(patch.GameID, ch.GameID)
	ch.hasPreRoll = lo.FromPtrOr(patch.HasPreRoll, ch.hasPreRoll)
	if patch.Renditions != nil {
		ch.Renditions = slices.Clone(patch.Renditions)
	}
	if patch.IsLive != nil {
		p.catalog.setLive(ch, *patch.IsLive)
	}
	if patch.StartsAdBreak && ch.isLive() {
		ch.broadcast.startAdBreak()
	}
	return nil
}

func (ch *channel) isLive() bool { return ch.broadcast != nil }

func (ch *channel) isFollowing(other *channel) bool {
	return slices.ContainsFunc(ch.follows, func(f follow) bool { return f.channel == other })
}

func (ch *channel) listLiveFollows() []*channel {
	return lo.FilterMap(ch.follows, func(f follow, _ int) (*channel, bool) { return f.channel, f.channel.isLive() })
}

// isPartner reports whether the channel has its own emotes and badges.
func (ch *channel) isPartner() bool { return ch.FollowerCount >= minPartnerFollowerCount }

func (c *catalog) setLive(ch *channel, isLive bool) {
	now := time.Now()
	switch {
	case isLive && !ch.isLive():
		// An id from the clock stays unique across resets and restarts, which the server's database outlives.
		c.startBroadcast(ch, strconv.FormatInt(now.UnixNano(), 10), now.Truncate(time.Second))
	case !isLive && ch.isLive():
		ch.broadcast.endedAt = now
		ch.broadcast = nil
	}
}

func (c *catalog) startBroadcast(ch *channel, streamID string, startedAt time.Time) {
	ch.broadcast = &broadcast{id: streamID, startedAt: startedAt}
	if !ch.HasNoRecordings {
		c.addVideo(&video{
			id: "2" + streamID, videoType: archiveType, channel: ch, title: ch.Title, art: ch.Art,
			viewCount: ch.ViewerCount / 40, broadcast: ch.broadcast,
		})
	}
}
