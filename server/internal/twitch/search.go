package twitch

import (
	"context"
	"net/url"

	"github.com/samber/lo"

	"tallylight/server/api"
)

type helixChannelMatch struct {
	ID          string `json:"id"`
	Login       string `json:"broadcaster_login"`
	DisplayName string `json:"display_name"`
	GameName    string `json:"game_name"`
	IsLive      bool   `json:"is_live"`
	AvatarURL   string `json:"thumbnail_url"`
}

// SearchStreams returns a page of the streams whose channel or game matches text, without avatars.
func (c *Client) SearchStreams(ctx context.Context, text string, request PageRequest) (Page[api.Stream], error) {
	query := url.Values{"query": {text}, "live_only": {"true"}}
	page, err := listPage[helixChannelMatch](ctx, c, "/search/channels", query, request)
	if err != nil {
		return Page[api.Stream]{}, err
	}
	// A match has neither a viewer count nor a preview.
	streams, err := c.GetStreams(ctx, lo.Map(page.Items, func(match helixChannelMatch, _ int) string { return match.ID }))
	return Page[api.Stream]{Items: streams, NextCursor: page.NextCursor}, err
}

// SearchChannels returns a page of the channels whose name matches text.
func (c *Client) SearchChannels(ctx context.Context, text string, request PageRequest) (Page[api.Channel], error) {
	page, err := listPage[helixChannelMatch](ctx, c, "/search/channels", url.Values{"query": {text}}, request)
	distinct := lo.UniqBy(page.Items, func(match helixChannelMatch) string { return match.ID })
	channels := lo.Map(distinct, func(match helixChannelMatch, _ int) api.Channel {
		return api.Channel{
			ID:          match.ID,
			Login:       match.Login,
			DisplayName: match.DisplayName,
			AvatarURL:   match.AvatarURL,
			IsLive:      match.IsLive,
			GameName:    match.GameName,
		}
	})
	return Page[api.Channel]{Items: channels, NextCursor: page.NextCursor}, err
}

// SearchGames returns a page of the games whose name matches text.
func (c *Client) SearchGames(ctx context.Context, text string, request PageRequest) (Page[api.Game], error) {
	return c.listGames(ctx, "/search/categories", url.Values{"query": {text}}, request)
}
