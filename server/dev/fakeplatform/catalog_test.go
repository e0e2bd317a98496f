package fakeplatform

import (
	"cmp"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/dev/media"
)

func TestFixturesMatchTheDataFile(t *testing.T) {
	c := loadCatalog(time.Now())

	assert.Equal(t, LiveChannelID, c.Channels[0].ID)
	assert.Equal(t, LiveChannelLogin, c.Channels[0].Login)
	assert.Equal(t, TopGameID, c.Channels[0].GameID)
	assert.Equal(t, FollowedChannelLogin, c.channelsByID[FollowedChannelID].Login)
	assert.Equal(t, OfflineChannelLogin, c.channelsByID[OfflineChannelID].Login)
	assert.False(t, c.channelsByID[OfflineChannelID].isLive())
	assert.False(t, c.channelsByID[SmallChannelID].isPartner())
	assert.True(t, c.channelsByID[RegionBlockedChannelID].IsRegionBlocked)
	assert.Empty(t, c.channelsByID[EmptyChannelID].videos)
	assert.Equal(t, archiveType, c.videosByID[SubscriberOnlyVideoID].videoType)
	assert.Equal(t, highlightType, c.videosByID[HighlightVideoID].videoType)
	assert.Equal(t, ArchiveVideoID, c.clipsByID[ClipID].videoID)
	assert.Empty(t, c.clipsByID[ClipWithoutVideoID].videoID)
}

func TestLoginsFollowTheirDocumentedLiveChannels(t *testing.T) {
	c := loadCatalog(time.Now())
	for login, expected := range map[string]int{CouchPilot: 5, SecondScreen: 3, LateNightLurk: 0} {
		assert.Len(t, c.channelsByLogin[login].listLiveFollows(), expected, login)
	}
}

func TestEveryCatalogImageLoads(t *testing.T) {
	p := startPlatform(t)
	imageURLs := lo.Map(p.catalog.Games, func(g *game, _ int) string { return p.getBoxArtURL(g, "285x380") })
	for _, ch := range p.catalog.channelsByID {
		imageURLs = append(imageURLs, p.getAvatarURL(ch), p.getThumbnailURL(ch.Art, "440x248"))
	}

	for _, imageURL := range imageURLs {
		assert.Equal(t, http.StatusOK, sendRequest(t, p, "GET "+imageURL, "", nil).Code, imageURL)
	}
}

func TestEveryEmoteHasItsFiles(t *testing.T) {
	files, err := fs.Glob(media.Files, "emotes/*")
	require.NoError(t, err)
	emotes := slices.Concat(
		emoteData.Twitch.listAll(), emoteData.BTTV.listAll(), emoteData.FFZ.listAll(), emoteData.SevenTV.listAll(),
	)

	for _, e := range emotes {
		assert.Contains(t, files, "emotes/"+e.File)
		assert.Contains(t, files, "emotes/"+cmp.Or(e.StillFile, e.File))
	}
}

func TestVideoPlaylistIsAsLongAsTheVideo(t *testing.T) {
	p := startPlatform(t)
	route := "GET /media/vods/adventure/" + ArchiveVideoID + "/720p30/index-dvr.m3u8"

	segmentCount := strings.Count(sendRequest(t, p, route, "", nil).Body.String(), "#EXTINF:8.000,")

	assert.Equal(t, p.catalog.videosByID[ArchiveVideoID].getDuration(), time.Duration(segmentCount)*8*time.Second)
}
