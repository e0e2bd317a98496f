package catalog

import (
	"context"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/twitch"
)

// ListGames returns a page of games by viewers.
func (s *Service) ListGames(ctx context.Context, cursor string) (api.GamePage, error) {
	page, err := s.games.Get(ctx, buildKey("top", cursor), func(ctx context.Context) (twitch.Page[api.Game], error) {
		return s.twitch.ListTopGames(ctx, newPageRequest(gridPageSize, cursor))
	})
	return api.GamePage(page), err
}

// GetGame returns a game with the first page of its streams and of its clips of the week.
func (s *Service) GetGame(ctx context.Context, gameID string, languageCodes []string) (api.GameDetail, error) {
	languages, err := normalizeLanguages(languageCodes)
	if err != nil {
		return api.GameDetail{}, err
	}
	game, err := s.twitch.GetGame(ctx, gameID)
	if err != nil {
		return api.GameDetail{}, err
	}
	detail := api.GameDetail{Game: game}
	parts := &partGroup{logger: s.logger}
	loadPart(parts, &detail.Streams, func() (api.StreamPage, error) {
		return s.listStreams(ctx, twitch.StreamFilter{GameID: gameID, Languages: languages}, "")
	})
	loadPart(parts, &detail.Clips, func() (api.ClipPage, error) {
		return s.ListGameClips(ctx, gameID, api.ClipPeriodWeek, "")
	})
	parts.wait()
	return detail, nil
}

// ListGameStreams returns a page of a game's streams by viewers.
func (s *Service) ListGameStreams(
	ctx context.Context, gameID string, languageCodes []string, cursor string,
) (api.StreamPage, error) {
	languages, err := normalizeLanguages(languageCodes)
	if err != nil {
		return api.StreamPage{}, err
	}
	if _, err := s.twitch.GetGame(ctx, gameID); err != nil {
		return api.StreamPage{}, err
	}
	return s.listStreams(ctx, twitch.StreamFilter{GameID: gameID, Languages: languages}, cursor)
}

// ListGameClips returns a page of a game's clips of period, by views.
func (s *Service) ListGameClips(
	ctx context.Context, gameID string, period api.ClipPeriod, cursor string,
) (api.ClipPage, error) {
	if !period.Valid() {
		return api.ClipPage{}, apierror.New(api.ErrorCodeInvalidRequest,
			"period must be day, week, month or all, but is %q", period)
	}
	key := buildKey("game", gameID, period, cursor)
	page, err := s.clips.Get(ctx, key, func(ctx context.Context) (twitch.Page[api.Clip], error) {
		return s.twitch.ListGameClips(ctx, gameID, period, newPageRequest(rowPageSize, cursor))
	})
	return api.ClipPage(page), err
}
