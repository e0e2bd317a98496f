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
	featuredStreamCount = 10
	// featuredClipGameCount is how many top games supply clips, since Twitch has no list across games.
	featuredClipGameCount = 5
)

// GetFeatured returns the featured streams, the top games and the week's top clips.
func (s *Service) GetFeatured(ctx context.Context, languageCodes []string) (api.Featured, error) {
	languages, err := normalizeLanguages(languageCodes)
	if err != nil {
		return api.Featured{}, err
	}
	var featured api.Featured
	parts := &partGroup{logger: s.logger}
	loadPart(parts, &featured.Streams, func() (api.StreamPage, error) { return s.listFeaturedStreams(ctx, languages) })
	loadPart(parts, &featured.Games, func() (api.GamePage, error) { return s.ListGames(ctx, "") })
	loadPart(parts, &featured.Clips, func() (api.ClipPage, error) { return s.listFeaturedClips(ctx) })
	if err := parts.requireAnyPart(); err != nil {
		return api.Featured{}, err
	}
	return featured, nil
}

// listFeaturedStreams falls back to the top streams when Twitch's undocumented list fails or has
// nothing in languages.
func (s *Service) listFeaturedStreams(ctx context.Context, languages []string) (api.StreamPage, error) {
	featured, err := s.streams.Get(ctx, buildKey("featured"), func(ctx context.Context) (twitch.Page[api.Stream], error) {
		streams, err := s.twitch.ListFeaturedStreams(ctx)
		s.addAvatars(ctx, streams)
		return twitch.Page[api.Stream]{Items: streams}, err
	})
	if err != nil {
		s.logger.Warn("featured streams failed to load", "error", err)
	}
	streams := lo.Filter(featured.Items, func(stream api.Stream, _ int) bool {
		return len(languages) == 0 || slices.Contains(languages, stream.Language)
	})
	if len(streams) > 0 {
		return api.StreamPage{Items: streams}, nil
	}
	top, err := s.listStreams(ctx, twitch.StreamFilter{Languages: languages}, "")
	return api.StreamPage{Items: lo.Slice(top.Items, 0, featuredStreamCount)}, err
}

func (s *Service) listFeaturedClips(ctx context.Context) (api.ClipPage, error) {
	topGames, err := s.ListGames(ctx, "")
	if err != nil {
		return api.ClipPage{}, err
	}
	games := lo.Slice(topGames.Items, 0, featuredClipGameCount)
	pages := make([]*api.ClipPage, len(games))
	parts := &partGroup{logger: s.logger}
	for index, game := range games {
		loadPart(parts, &pages[index], func() (api.ClipPage, error) {
			return s.ListGameClips(ctx, game.ID, api.ClipPeriodWeek, "")
		})
	}
	if err := parts.requireAnyPart(); err != nil {
		return api.ClipPage{}, err
	}
	clips := lo.FlatMap(lo.Compact(pages), func(page *api.ClipPage, _ int) []api.Clip { return page.Items })
	slices.SortStableFunc(clips, func(a, b api.Clip) int { return cmp.Compare(b.ViewCount, a.ViewCount) })
	return api.ClipPage{Items: lo.Slice(clips, 0, rowPageSize)}, nil
}
