package catalog

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
)

// Search returns the first page of the streams, channels and games that match text.
func (s *Service) Search(ctx context.Context, text string) (api.SearchResults, error) {
	if _, err := normalizeSearchText(text); err != nil {
		return api.SearchResults{}, err
	}
	var results api.SearchResults
	parts := &partGroup{logger: s.logger}
	loadPart(parts, &results.Streams, func() (api.StreamPage, error) { return s.SearchStreams(ctx, text, "") })
	loadPart(parts, &results.Channels, func() (api.ChannelPage, error) { return s.SearchChannels(ctx, text, "") })
	loadPart(parts, &results.Games, func() (api.GamePage, error) { return s.SearchGames(ctx, text, "") })
	if err := parts.requireAnyPart(); err != nil {
		return api.SearchResults{}, err
	}
	return results, nil
}

// SearchStreams returns a page of the streams whose channel or game matches text.
func (s *Service) SearchStreams(ctx context.Context, text, cursor string) (api.StreamPage, error) {
	search := func(ctx context.Context, name string, request twitch.PageRequest) (twitch.Page[api.Stream], error) {
		page, err := s.twitch.SearchStreams(ctx, name, request)
		s.addAvatars(ctx, page.Items)
		return page, err
	}
	getName := func(stream api.Stream) string { return stream.Login }
	page, err := listMatches(ctx, s.streams, text, cursor, search, getName)
	return api.StreamPage(page), err
}

// SearchChannels returns a page of the channels that match text.
func (s *Service) SearchChannels(ctx context.Context, text, cursor string) (api.ChannelPage, error) {
	getName := func(channel api.Channel) string { return channel.Login }
	page, err := listMatches(ctx, s.channels, text, cursor, s.twitch.SearchChannels, getName)
	return api.ChannelPage(page), err
}

// SearchGames returns a page of the games that match text.
func (s *Service) SearchGames(ctx context.Context, text, cursor string) (api.GamePage, error) {
	getName := func(game api.Game) string { return game.Name }
	page, err := listMatches(ctx, s.games, text, cursor, s.twitch.SearchGames, getName)
	return api.GamePage(page), err
}

// listMatches returns a cached page of search. An exact match comes first, which Twitch's order
// does not guarantee.
func listMatches[T any](
	ctx context.Context,
	pages *cache.Cache[twitch.Page[T]],
	text, cursor string,
	search func(context.Context, string, twitch.PageRequest) (twitch.Page[T], error),
	getName func(T) string,
) (twitch.Page[T], error) {
	name, err := normalizeSearchText(text)
	if err != nil {
		return twitch.Page[T]{}, err
	}
	return pages.Get(ctx, buildKey("search", name, cursor), func(ctx context.Context) (twitch.Page[T], error) {
		page, err := search(ctx, name, newPageRequest(rowPageSize, cursor))
		exact, partial := lo.FilterReject(page.Items, func(item T, _ int) bool {
			return normalizeName(getName(item)) == name
		})
		copy(page.Items, slices.Concat(exact, partial))
		return page, err
	})
}
