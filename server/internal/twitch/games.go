package twitch

import (
	"context"
	"net/http"
	"net/url"
	"strings"

	"github.com/maypok86/otter/v2"
	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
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
	// Concurrent callers share a load, so one caller's cancellation must not end it.
	return c.games.BulkGet(context.WithoutCancel(ctx), gameIDs, otter.BulkLoaderFunc[string, api.Game](c.fetchGames))
}

// GetGame returns one game, or an error with api.ErrorCodeNotFound.
func (c *Client) GetGame(ctx context.Context, gameID string) (api.Game, error) {
	games, err := c.GetGames(ctx, []string{gameID})
	// Helix replies 400 to a malformed id.
	if err != nil && !upstream.HasStatus(err, http.StatusBadRequest) {
		return api.Game{}, err
	}
	game, found := games[gameID]
	if !found {
		return api.Game{}, apierror.New(api.ErrorCodeNotFound, "game %q does not exist", gameID)
	}
	return game, nil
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
		c.games.Set(game.ID, game)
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
