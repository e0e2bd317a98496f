package twitch

import (
	"context"
	"net/url"
	"strings"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
)

// videoThumbnailSize is the only size that Helix guarantees for a video.
const videoThumbnailSize = "320x180"

type helixVideo struct {
	ID           string        `json:"id"`
	StreamID     string        `json:"stream_id"`
	Type         api.VideoType `json:"type"`
	Title        string        `json:"title"`
	ThumbnailURL string        `json:"thumbnail_url"`
	Duration     string        `json:"duration"`
	ViewCount    int           `json:"view_count"`
	CreatedAt    time.Time     `json:"created_at"`
}

// ListVideos returns a page of a channel's videos, newest first. An unknown channel gives an error
// with api.ErrorCodeNotFound.
func (c *Client) ListVideos(
	ctx context.Context, channelID string, videoType api.VideoType, request PageRequest,
) (Page[api.Video], error) {
	user, err := c.GetUser(ctx, channelID)
	if err != nil {
		return Page[api.Video]{}, err
	}
	query := url.Values{"user_id": {channelID}, "type": {string(videoType)}}
	page, err := listPage[helixVideo](ctx, c, "/videos", query, request)
	distinct := lo.UniqBy(page.Items, func(video helixVideo) string { return video.ID })
	videos := lo.FilterMap(distinct, func(video helixVideo, _ int) (api.Video, bool) {
		return convertVideo(video, user), video.Type.Valid()
	})
	return Page[api.Video]{Items: videos, NextCursor: page.NextCursor}, err
}

func convertVideo(video helixVideo, user User) api.Video {
	converted := api.Video{
		ID:          video.ID,
		Type:        video.Type,
		StreamID:    video.StreamID,
		ChannelID:   user.ID,
		Login:       user.Login,
		DisplayName: user.DisplayName,
		AvatarURL:   user.AvatarURL,
		Title:       video.Title,
		ViewCount:   video.ViewCount,
		CreatedAt:   video.CreatedAt,
	}
	// Helix documents the duration as ISO 8601, but sends the form 6h26m14s.
	if duration, err := time.ParseDuration(video.Duration); err == nil {
		converted.DurationSec = int(duration.Seconds())
	}
	// A video that is still being recorded has a placeholder image under /_404/.
	if !strings.Contains(video.ThumbnailURL, "/_404/") {
		converted.ThumbnailURL = strings.Replace(video.ThumbnailURL, "%{width}x%{height}", videoThumbnailSize, 1)
	}
	return converted
}
