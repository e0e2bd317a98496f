package fakeplatform

import (
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"tallylight/server/dev/media"
)

// clipFilePrefix is escaped in a URL, so a client that escapes the URL again gets 404.
const clipFilePrefix = "AT-cm|"

func (p *Platform) registerVideoRoutes(routes gin.IRoutes) {
	routes.GET("/live/:scene/:rendition/:file", serveLiveSegment)
	routes.GET("/vods/:scene/:videoID/:rendition/index-dvr.m3u8", p.handleLocked(p.getVideoPlaylist))
	routes.GET("/vods/:scene/:videoID/:rendition/:file", serveVideoSegment)
	routes.Match([]string{http.MethodGet, http.MethodHead}, "/clips/:scene/:slug/:file", serveClip)
}

// getVideoPlaylist lists the scene's whole loop as each segment, so timestamps restart at each one.
func (p *Platform) getVideoPlaylist(c *gin.Context) reply {
	v, found := p.catalog.videosByID[c.Param("videoID")]
	if !found {
		return reply{status: http.StatusNotFound}
	}
	duration := v.getDuration()
	var lines playlistBuilder
	lines.addLine("#EXT-X-VERSION:3")
	lines.addLine("#EXT-X-TARGETDURATION:%.0f", loopDuration.Seconds())
	lines.addLine("#EXT-X-PLAYLIST-TYPE:EVENT")
	lines.addLine("#EXT-X-MEDIA-SEQUENCE:0")
	lines.addLine("#EXT-X-TWITCH-TOTAL-SECS:%.3f", duration.Seconds())
	for index := range int(duration / loopDuration) {
		if index > 0 {
			lines.addLine("#EXT-X-DISCONTINUITY")
		}
		lines.addLine("#EXTINF:%.3f,", loopDuration.Seconds())
		lines.addLine("%d.ts", index)
	}
	if v.broadcast.hasEnded() {
		lines.addLine("#EXT-X-ENDLIST")
	}
	return newOKReply(lines.build())
}

// serveLiveSegment holds a prefetch segment until it is published: Twitch cannot finish one sooner.
func serveLiveSegment(c *gin.Context) {
	index, indexErr := strconv.Atoi(strings.TrimSuffix(c.Param("file"), ".ts"))
	publishedAtMs, timeErr := strconv.ParseInt(c.Query("published_at"), 10, 64)
	if indexErr != nil || timeErr != nil {
		c.Status(http.StatusNotFound)
		return
	}
	select {
	case <-time.After(time.Until(time.UnixMilli(publishedAtMs))):
		serveSegmentFiles(c, index%segmentsPerLoop)
	case <-c.Request.Context().Done():
	}
}

func serveVideoSegment(c *gin.Context) {
	serveSegmentFiles(c, lo.Range(segmentsPerLoop)...)
}

// serveSegmentFiles sends the files as one segment: MPEG-TS can be concatenated.
func serveSegmentFiles(c *gin.Context, fileIndexes ...int) {
	var segment []byte
	for _, index := range fileIndexes {
		file, err := media.Files.ReadFile(fmt.Sprintf("video/%s/%s-%d.mpegts", c.Param("scene"), c.Param("rendition"), index))
		if err != nil {
			c.Status(http.StatusNotFound)
			return
		}
		segment = append(segment, file...)
	}
	c.Data(http.StatusOK, "video/mp2t", segment)
}

// serveClip sends the scene's one MP4 file for every quality.
func serveClip(c *gin.Context) {
	switch {
	case !hasPlaybackToken(c, tokenSubject{ClipSlug: c.Param("slug")}):
		c.Status(http.StatusForbidden)
	case !strings.HasPrefix(c.Param("file"), clipFilePrefix):
		c.Status(http.StatusNotFound)
	default:
		http.ServeFileFS(c.Writer, c.Request, media.Files, "video/"+c.Param("scene")+"/clip-720p.mp4")
	}
}
