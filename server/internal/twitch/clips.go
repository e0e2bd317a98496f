package twitch

import (
	"context"
	"math"
	"net/url"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"tallylight/server/api"
)

var durationByClipPeriod = map[api.ClipPeriod]time.Duration{
	api.ClipPeriodDay:   24 * time.Hour,
	api.ClipPeriodWeek:  7 * 24 * time.Hour,
	api.ClipPeriodMonth: 30 * 24 * time.Hour,
}

type helixClip struct {
	ID              string    `json:"id"`
	BroadcasterID   string    `json:"broadcaster_id"`
	BroadcasterName string    `json:"broadcaster_name"`
	GameID          string    `json:"game_id"`
	Title           string    `json:"title"`
	ThumbnailURL    string    `json:"thumbnail_url"`
	DurationSec     float64   `json:"duration"`
	ViewCount       int       `json:"view_count"`
	CreatedAt       time.Time `json:"created_at"`
	VideoID         string    `json:"video_id"`
	VODOffsetSec    *int      `json:"vod_offset"`
}

// ListChannelClips returns a page of a channel's clips by views. An unknown channel gives an error
// with api.ErrorCodeNotFound.
func (c *Client) ListChannelClips(ctx context.Context, channelID string, request PageRequest) (Page[api.Clip], error) {
	if _, err := c.GetUser(ctx, channelID); err != nil {
		return Page[api.Clip]{}, err
	}
	return c.listClips(ctx, url.Values{"broadcaster_id": {channelID}}, request)
}

// ListGameClips returns a page of a game's clips by views. An unknown game gives an error with
// api.ErrorCodeNotFound.
func (c *Client) ListGameClips(
	ctx context.Context, gameID string, period api.ClipPeriod, request PageRequest,
) (Page[api.Clip], error) {
	if _, err := c.GetGame(ctx, gameID); err != nil {
		return Page[api.Clip]{}, err
	}
	query := url.Values{"game_id": {gameID}}
	if duration, isBounded := durationByClipPeriod[period]; isBounded {
		// Whole hours keep the range the same from one page to the next.
		hourStart := time.Now().UTC().Truncate(time.Hour)
		query.Set("started_at", hourStart.Add(-duration).Format(time.RFC3339))
		// Without ended_at, Helix ends the range one week after started_at.
		query.Set("ended_at", hourStart.Add(time.Hour).Format(time.RFC3339))
	}
	return c.listClips(ctx, query, request)
}

func (c *Client) listClips(ctx context.Context, query url.Values, request PageRequest) (Page[api.Clip], error) {
	page, err := listPage[helixClip](ctx, c, "/clips", query, request)
	if err != nil {
		return Page[api.Clip]{}, err
	}
	distinct := lo.UniqBy(page.Items, func(clip helixClip) string { return clip.ID })

	var users map[string]User
	var games map[string]api.Game
	var lookups errgroup.Group
	lookups.Go(func() (err error) {
		users, err = c.GetUsers(ctx, lo.Map(distinct, func(clip helixClip, _ int) string { return clip.BroadcasterID }))
		return err
	})
	lookups.Go(func() (err error) {
		games, err = c.GetGames(ctx, lo.Map(distinct, func(clip helixClip, _ int) string { return clip.GameID }))
		return err
	})
	if err := lookups.Wait(); err != nil {
		return Page[api.Clip]{}, err
	}
	clips := lo.Map(distinct, func(clip helixClip, _ int) api.Clip {
		return convertClip(clip, users[clip.BroadcasterID], games[clip.GameID])
	})
	return Page[api.Clip]{Items: clips, NextCursor: page.NextCursor}, nil
}

func convertClip(clip helixClip, user User, game api.Game) api.Clip {
	converted := api.Clip{
		ID:           clip.ID,
		ChannelID:    clip.BroadcasterID,
		Login:        user.Login,
		DisplayName:  clip.BroadcasterName,
		AvatarURL:    user.AvatarURL,
		Title:        clip.Title,
		GameID:       game.ID,
		GameName:     game.Name,
		ThumbnailURL: clip.ThumbnailURL,
		DurationSec:  int(math.Round(clip.DurationSec)),
		ViewCount:    clip.ViewCount,
		CreatedAt:    clip.CreatedAt,
	}
	if clip.VideoID != "" && clip.VODOffsetSec != nil {
		converted.Source = &api.ClipSource{VideoID: clip.VideoID, OffsetSec: *clip.VODOffsetSec}
	}
	return converted
}
