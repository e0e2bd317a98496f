package twitch

import (
	"context"
	"net/url"
	"strings"

	"github.com/samber/lo"

	"tallylight/server/api"
)

const boxArtSize = "285x380"

// boxArtResizer also covers search results, whose box art has a fixed size and no template.
var boxArtResizer = strings.NewReplacer(sizeTemplate, boxArtSize, "-52x72.", "-"+boxArtSize+".")

type helixGame struct {
	ID        string `json:"id"`
	Name      string `json:"name"`
	BoxArtURL string `json:"box_art_url"`
}

// GetGames returns games by id, from the cache where possible. An unknown id has no entry.
func (c *Client) GetGames(ctx context.Context, gameIDs []string) (map[string]api.Game, error) {
	return c.games.getRecords(ctx, gameIDs)
}

// GetGame returns one game, or an error with api.ErrorCodeNotFound.
func (c *Client) GetGame(ctx context.Context, gameID string) (api.Game, error) {
	return c.games.getRecord(ctx, gameID)
}

// ListTopGames returns a page of games by viewers.
func (c *Client) ListTopGames(ctx context.Context, request PageRequest) (Page[api.Game], error) {
	return c.listGames(ctx, "/games/top", nil, request)
}

// listGames also caches each game, so that opening one of them needs no lookup.
func (c *Client) listGames(
	ctx context.Context, path string, query url.Values, request PageRequest,
) (Page[api.Game], error) {
	page, err := listPage[helixGame](ctx, c, path, query, request)
	games := convertGames(page.Items)
	for _, game := range games {
		c.games.setRecord(game.ID, game, recordTTL)
	}
	return Page[api.Game]{Items: games, NextCursor: page.NextCursor}, err
}

func (c *Client) fetchGames(ctx context.Context, gameIDs []string) (map[string]api.Game, error) {
	games, err := fetchByIDs[helixGame](ctx, c, "/games", "id", gameIDs)
	return lo.KeyBy(convertGames(games), func(game api.Game) string { return game.ID }), err
}

func convertGames(games []helixGame) []api.Game {
	distinct := lo.UniqBy(games, func(game helixGame) string { return game.ID })
	return lo.Map(distinct, func(game helixGame, _ int) api.Game {
		return api.Game{ID: game.ID, Name: game.Name, BoxArtURL: boxArtResizer.Replace(game.BoxArtURL)}
	})
}
