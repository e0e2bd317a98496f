package fakeplatform

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

// liveTargetDurationSec is three times the real segment length, as on Twitch.
const liveTargetDurationSec = 6

// liveVariant is one media playlist of a session.
type liveVariant struct {
	liveSession
	rendition rendition
}

// getLivePlaylist answers once more after the end of the broadcast, with EXT-X-ENDLIST.
func (p *Platform) getLivePlaylist(c *gin.Context) reply {
	variant, found := p.variantsByID[getPlaylistName(c)]
	if !found {
		return reply{status: http.StatusNotFound}
	}
	if variant.broadcast.hasEnded() {
		delete(p.variantsByID, getPlaylistName(c))
	}
	return newOKReply(variant.buildPlaylist(p.URL))
}

func (v liveVariant) buildPlaylist(baseURL string) playlist {
	window := v.getWindow()
	var lines playlistBuilder
	v.addHeader(&lines, window)
	for index := window.start; index < window.end; index++ {
		if index > window.start && index%segmentsPerLoop == 0 {
			lines.addLine("#EXT-X-DISCONTINUITY")
		}
		lines.addLine("#EXT-X-PROGRAM-DATE-TIME:%s", formatPlaylistTime(v.broadcast.getSegmentTime(index)))
		lines.addLine("#EXTINF:%.3f,%s", segmentDuration.Seconds(), lo.Ternary(v.isAd(index), "Amazon|1001", "live"))
		lines.addLine("%s", baseURL+v.getSegmentPath(index))
	}
	if v.broadcast.hasEnded() {
		lines.addLine("#EXT-X-ENDLIST")
	} else if v.hasPrefetch && !v.isAd(window.end-1) {
		v.addPrefetchLines(&lines, window.end, baseURL)
	}
	return lines.build()
}

func (v liveVariant) addHeader(lines *playlistBuilder, window segmentRange) {
	lines.addLine("#EXT-X-VERSION:3")
	lines.addLine("#EXT-X-TARGETDURATION:%d", liveTargetDurationSec)
	lines.addLine("#EXT-X-MEDIA-SEQUENCE:%d", window.start-v.preRoll.start)
	lines.addLine("#EXT-X-DISCONTINUITY-SEQUENCE:%d", window.start/segmentsPerLoop-v.preRoll.start/segmentsPerLoop)
	lines.addLine("#EXT-X-TWITCH-LIVE-SEQUENCE:%d", window.start)
	lines.addLine("#EXT-X-TWITCH-ELAPSED-SECS:%.3f", convertToSeconds(window.start))
	lines.addLine("#EXT-X-TWITCH-TOTAL-SECS:%.3f", convertToSeconds(window.end))
	if v.preRoll.contains(window.start) {
		lines.addLine("#EXT-X-START:TIME-OFFSET=0.000")
	}
	lines.addLine(`#EXT-X-DATERANGE:ID="playlist-creation",CLASS="timestamp",START-DATE="%s",`+
		`END-ON-NEXT=YES,X-SERVER-TIME="%s"`, formatPlaylistTime(v.createdAt), formatUnixSeconds(v.createdAt))
	for _, ad := range v.listAds() {
		if window.contains(ad.start) {
			lines.addLine(`#EXT-X-DATERANGE:ID="stitched-ad-%d",CLASS="twitch-stitched-ad",START-DATE="%s",`+
				`DURATION=%.3f,X-TV-TWITCH-AD-ROLL-TYPE="%s"`,
				ad.start, formatPlaylistTime(v.broadcast.getSegmentTime(ad.start)),
				convertToSeconds(ad.end-ad.start), lo.Ternary(ad == v.preRoll, "PREROLL", "MIDROLL"))
		}
	}
}

func (v liveVariant) addPrefetchLines(lines *playlistBuilder, start int, baseURL string) {
	for index := start; index < start+prefetchCount && !v.isAd(index); index++ {
		if index%segmentsPerLoop == 0 {
			lines.addLine("#EXT-X-DISCONTINUITY")
		}
		lines.addLine("#EXT-X-TWITCH-PREFETCH:%s", baseURL+v.getSegmentPath(index))
	}
}

// getSegmentPath uses the video of another scene as the ad.
func (v liveVariant) getSegmentPath(index int) string {
	scene := v.scene
	if v.isAd(index) {
		scene = lo.Ternary(scene == "racing", "space", "racing")
	}
	publishedAt := v.broadcast.getSegmentTime(index + 1).Add(publishDelay)
	return fmt.Sprintf("/media/live/%s/%s/%d.ts?published_at=%d",
		scene, v.rendition.filePrefix, index, publishedAt.UnixMilli())
}

func convertToSeconds(segmentCount int) float64 {
	return float64(segmentCount) * segmentDuration.Seconds()
}
