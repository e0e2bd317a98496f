package fakeplatform

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
	"github.com/samber/lo/mutable"
)

type rendition struct {
	name string
	// resolution is empty for audio.
	resolution string
	bandwidth  int
	// filePrefix selects the segment files of a scene.
	filePrefix string
}

// The bandwidths are typical of Twitch, and far above those of the files.
var (
	videoRenditions = []rendition{
		{name: "1080p30", resolution: "1920x1080", bandwidth: 6_214_000, filePrefix: "1080p30"},
		{name: "720p30", resolution: "1280x720", bandwidth: 2_373_000, filePrefix: "720p30"},
		{name: "480p30", resolution: "852x480", bandwidth: 1_428_000, filePrefix: "480p30"},
	}
	// The media has no files without video.
	audioRendition = rendition{name: "audio_only", bandwidth: 160_000, filePrefix: "480p30"}
)

func (p *Platform) registerUsherRoutes(routes gin.IRoutes) {
	routes.GET("/api/v2/channel/hls/:file", p.handleLocked(p.getLiveMultivariant))
	routes.GET("/vod/v2/:file", p.handleLocked(p.getVideoMultivariant))
}

func newUsherRefusal(code, message string) reply {
	return reply{http.StatusForbidden, []gin.H{{"type": "error", "error_code": code, "error": message}}}
}

func getPlaylistName(c *gin.Context) string {
	return strings.TrimSuffix(c.Param("file"), ".m3u8")
}

func (p *Platform) getLiveMultivariant(c *gin.Context) reply {
	login := getPlaylistName(c)
	ch, found := p.catalog.channelsByLogin[login]
	switch {
	case !hasPlaybackToken(c, tokenSubject{Channel: login}):
		return newUsherRefusal("nauth_token_invalid", "Invalid token")
	case !found || !ch.isLive():
		return reply{http.StatusNotFound, []gin.H{{"error": "Can not find channel"}}}
	case ch.IsRegionBlocked:
		return newUsherRefusal("content_geoblocked", "Content Restricted In Region")
	}
	renditions := lo.Filter(videoRenditions, func(r rendition, _ int) bool {
		return len(ch.Renditions) == 0 || slices.Contains(ch.Renditions, r.name)
	})
	session := newLiveSession(ch, c.Query("fast_bread") == "true")
	return newOKReply(buildMultivariant(c, renditions, func(r rendition) string {
		variantID := generateOpaqueID()
		p.variantsByID[variantID] = &liveVariant{liveSession: session, rendition: r}
		return p.URL + "/playlists/" + variantID + ".m3u8"
	}))
}

func (p *Platform) getVideoMultivariant(c *gin.Context) reply {
	videoID := getPlaylistName(c)
	v, found := p.catalog.videosByID[videoID]
	switch {
	case !hasPlaybackToken(c, tokenSubject{VideoID: videoID}):
		return newUsherRefusal("nauth_token_invalid", "Invalid token")
	case !found:
		return reply{status: http.StatusNotFound}
	case videoID == SubscriberOnlyVideoID:
		return newUsherRefusal("vod_manifest_restricted", "Manifest is restricted")
	}
	return newOKReply(buildMultivariant(c, videoRenditions, func(r rendition) string {
		return fmt.Sprintf("%s/media/vods/%s/%s/%s/index-dvr.m3u8", p.URL, v.art.scene, videoID, r.filePrefix)
	}))
}

// buildMultivariant returns usher's v2 format. The first of renditions is the source.
func buildMultivariant(c *gin.Context, renditions []rendition, createURL func(rendition) string) playlist {
	shuffled := slices.Clone(renditions)
	if c.Query("allow_audio_only") == "true" {
		shuffled = append(shuffled, audioRendition)
	}
	mutable.Shuffle(shuffled)

	var lines playlistBuilder
	lines.addLine(`#EXT-X-SESSION-DATA:DATA-ID="SERVER-TIME",VALUE="%s"`, formatUnixSeconds(time.Now()))
	lines.addLine(`#EXT-X-SESSION-DATA:DATA-ID="USER-IP",VALUE="%s"`, c.RemoteIP())
	lines.addLine(`#EXT-X-SESSION-DATA:DATA-ID="USER-COUNTRY",VALUE="US"`)
	for _, r := range shuffled {
		format := `CODECS="mp4a.40.2"`
		if r != audioRendition {
			format = `RESOLUTION=` + r.resolution + `,CODECS="avc1.640028,mp4a.40.2",FRAME-RATE=30.000`
		}
		lines.addLine(`#EXT-X-STREAM-INF:BANDWIDTH=%d,%s,STABLE-VARIANT-ID="%s",IVS-NAME="%s",IVS-VARIANT-SOURCE="%s"`,
			r.bandwidth, format, r.name, r.name, lo.Ternary(r == renditions[0], "source", "transcode"))
		lines.addLine("%s", createURL(r))
	}
	return lines.build()
}
