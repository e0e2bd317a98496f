package fakeplatform

import (
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

// thumbnailDelay is how long a new video has no thumbnail.
const thumbnailDelay = 5 * time.Minute

type videoFilter struct {
	Type   string `form:"type,default=all"   binding:"oneof=all archive highlight upload"`
	Sort   string `form:"sort,default=time"  binding:"oneof=time trending views"`
	Period string `form:"period,default=all" binding:"oneof=all day week month"`
}

var maxAgeByPeriod = map[string]time.Duration{"day": day, "week": 7 * day, "month": 30 * day}

type clipFilter struct {
	StartedAt time.Time `form:"started_at"`
	EndedAt   time.Time `form:"ended_at"`
}

func (p *Platform) listVideos(request helixRequest) reply {
	if parameterCount, _ := request.countValues("id", "user_id", "game_id"); parameterCount != 1 {
		return newAPIError(http.StatusBadRequest, "exactly one of id, user_id and game_id is required")
	}
	if ids := request.QueryArray("id"); len(ids) > 0 {
		videos := findAll(p.catalog.videosByID, ids)
		if len(videos) == 0 {
			return newAPIError(http.StatusNotFound, "videos not found")
		}
		return newOKReply(gin.H{"data": formatEach(videos, p.formatVideo), "pagination": gin.H{}})
	}
	var filter videoFilter
	if err := request.ShouldBindQuery(&filter); err != nil {
		return newAPIError(http.StatusBadRequest, "%v", err)
	}
	var videos []*video
	for _, ch := range p.findOwners(request.Query("user_id"), request.Query("game_id")) {
		videos = append(videos, lo.Filter(ch.videos, filter.matchesVideo)...)
	}
	slices.SortStableFunc(videos, filter.compareVideos)
	return pagedList[*video]{items: videos, format: p.formatVideo}.getPage(request)
}

// findOwners returns the channel with channelID or, when that is empty, the channels of gameID.
func (p *Platform) findOwners(channelID, gameID string) []*channel {
	if channelID != "" {
		return findAll(p.catalog.channelsByID, []string{channelID})
	}
	return lo.Filter(p.catalog.Channels, func(ch *channel, _ int) bool { return ch.GameID == gameID })
}

func (f videoFilter) matchesVideo(v *video, _ int) bool {
	matchesPeriod := f.Period == "all" || time.Since(v.broadcast.startedAt) < maxAgeByPeriod[f.Period]
	return matchesPeriod && (f.Type == "all" || f.Type == v.videoType)
}

func (f videoFilter) compareVideos(a, b *video) int {
	if f.Sort == "time" {
		return b.broadcast.startedAt.Compare(a.broadcast.startedAt)
	}
	return b.viewCount - a.viewCount
}

func (p *Platform) formatVideo(v *video) gin.H {
	hasThumbnail := time.Since(v.broadcast.startedAt) > thumbnailDelay
	return gin.H{
		"id":             v.id,
		"stream_id":      lo.EmptyableToPtr(v.broadcast.id),
		"user_id":        v.channel.ID,
		"user_login":     v.channel.Login,
		"user_name":      v.channel.Name,
		"title":          v.title,
		"description":    "",
		"created_at":     formatTime(v.broadcast.startedAt),
		"published_at":   formatTime(v.broadcast.startedAt),
		"url":            p.URL + "/videos/" + v.id,
		"thumbnail_url":  lo.Ternary(hasThumbnail, p.getThumbnailURL(v.art, videoSizeTemplate), ""),
		"viewable":       "public",
		"view_count":     v.viewCount,
		"language":       v.channel.Language,
		"type":           v.videoType,
		"duration":       v.getDuration().String(),
		"muted_segments": nil,
	}
}

func (p *Platform) listClips(request helixRequest) reply {
	if parameterCount, _ := request.countValues("id", "broadcaster_id", "game_id"); parameterCount != 1 {
		return newAPIError(http.StatusBadRequest, "exactly one of id, broadcaster_id and game_id is required")
	}
	if ids := request.QueryArray("id"); len(ids) > 0 {
		clips := findAll(p.catalog.clipsByID, ids)
		return newOKReply(gin.H{"data": formatEach(clips, p.formatClip), "pagination": gin.H{}})
	}
	gameID := request.Query("game_id")
	if gameID != "" && p.catalog.gamesByID[gameID] == nil {
		return newAPIError(http.StatusNotFound, "game not found")
	}
	var filter clipFilter
	if err := request.ShouldBindQuery(&filter); err != nil {
		return newAPIError(http.StatusBadRequest, "%v", err)
	}
	var clips []*clip
	for _, ch := range p.findOwners(request.Query("broadcaster_id"), gameID) {
		clips = append(clips, lo.Filter(ch.clips, filter.matchesClip)...)
	}
	slices.SortStableFunc(clips, func(a, b *clip) int { return b.viewCount - a.viewCount })
	return pagedList[*clip]{items: clips, format: p.formatClip}.getPage(request)
}

func (f clipFilter) matchesClip(c *clip, _ int) bool {
	if f.StartedAt.IsZero() {
		return true
	}
	endedAt := f.EndedAt
	if endedAt.IsZero() {
		endedAt = f.StartedAt.Add(7 * day)
	}
	return !c.createdAt.Before(f.StartedAt) && !c.createdAt.After(endedAt)
}

func (p *Platform) formatClip(c *clip) gin.H {
	creator := p.catalog.channelsByLogin[SecondScreen]
	return gin.H{
		"id":               c.id,
		"url":              p.URL + "/clips/" + c.id,
		"embed_url":        p.URL + "/clips/embed?clip=" + c.id,
		"broadcaster_id":   c.channel.ID,
		"broadcaster_name": c.channel.Name,
		"creator_id":       creator.ID,
		"creator_name":     creator.Name,
		"video_id":         c.videoID,
		"game_id":          c.channel.GameID,
		"language":         c.channel.Language,
		"title":            c.title,
		"view_count":       c.viewCount,
		"created_at":       formatTime(c.createdAt),
		"thumbnail_url":    p.getThumbnailURL(c.art, "480x272"),
		"duration":         loopDuration.Seconds(),
		"vod_offset":       c.videoOffsetSec,
		"is_featured":      false,
	}
}
