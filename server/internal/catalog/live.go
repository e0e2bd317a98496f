package catalog

import (
	"cmp"
	"context"
	"slices"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/twitch"
)

const (
	gameRowCount = 8
	// gameRankingStreamCount is how many top streams decide which games get a row.
	gameRankingStreamCount = 100
)

// ListLiveStreams returns a page of streams by viewers. The first page also has the rows by game.
func (s *Service) ListLiveStreams(ctx context.Context, languageCodes []string, cursor string) (api.LivePage, error) {
	languages, err := normalizeLanguages(languageCodes)
	if err != nil {
		return api.LivePage{}, err
	}
	gameRows := &[]api.GameRow{}
	parts := &partGroup{logger: s.logger}
	if cursor == "" {
		loadPart(parts, &gameRows, func() ([]api.GameRow, error) { return s.listGameRows(ctx, languages) })
	}
	page, err := s.listStreams(ctx, twitch.StreamFilter{Languages: languages}, cursor)
	parts.wait()
	return api.LivePage{Items: page.Items, NextCursor: page.NextCursor, GameRows: *gameRows}, err
}

// listGameRows omits a row that is empty or that failed to load.
func (s *Service) listGameRows(ctx context.Context, languages []string) ([]api.GameRow, error) {
	gameIDs, err := s.listRowGameIDs(ctx, languages)
	if err != nil {
		return nil, err
	}
	pages := make([]*api.StreamPage, len(gameIDs))
	parts := &partGroup{logger: s.logger}
	for index, gameID := range gameIDs {
		loadPart(parts, &pages[index], func() (api.StreamPage, error) {
			return s.listStreams(ctx, twitch.StreamFilter{GameID: gameID, Languages: languages}, "")
		})
	}
	parts.wait()

	rows := []api.GameRow{}
	for index, page := range pages {
		if page != nil && len(page.Items) > 0 {
			rows = append(rows, api.GameRow{GameID: gameIDs[index], GameName: page.Items[0].GameName, Streams: *page})
		}
	}
	return rows, nil
}

// listRowGameIDs ranks games from streams, because Twitch's list of top games has no language filter.
func (s *Service) listRowGameIDs(ctx context.Context, languages []string) ([]string, error) {
	return s.rowGameIDs.Get(ctx, buildKey(languages), func(ctx context.Context) ([]string, error) {
		filter := twitch.StreamFilter{Languages: languages}
		page, err := s.twitch.ListStreams(ctx, filter, twitch.PageRequest{Size: gameRankingStreamCount})
		return lo.Slice(rankGameIDs(page.Items), 0, gameRowCount), err
	})
}

// rankGameIDs returns the ids of the streams' games by total viewers.
func rankGameIDs(streams []api.Stream) []string {
	viewerCounts := map[string]int{}
	for _, stream := range streams {
		viewerCounts[stream.GameID] += stream.ViewerCount
	}
	gameIDs := lo.Compact(lo.Keys(viewerCounts))
	slices.SortFunc(gameIDs, func(a, b string) int {
		return cmp.Or(cmp.Compare(viewerCounts[b], viewerCounts[a]), cmp.Compare(a, b))
	})
	return gameIDs
}

func (s *Service) listStreams(ctx context.Context, filter twitch.StreamFilter, cursor string) (api.StreamPage, error) {
	key := buildKey("top", filter.GameID, filter.Languages, cursor)
	page, err := s.streams.Get(ctx, key, func(ctx context.Context) (twitch.Page[api.Stream], error) {
		page, err := s.twitch.ListStreams(ctx, filter, newPageRequest(rowPageSize, cursor))
		s.addAvatars(ctx, page.Items)
		return page, err
	})
	return api.StreamPage(page), err
}
