package follow

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"sync"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

const offlineChannelsPerPage = 48

// GetOverview returns all of an account's live streams, its games and the first page of its channels.
// A list of games or channels that fails to load is nil.
func (s *Service) GetOverview(ctx context.Context, accountID string) (api.FollowsPage, error) {
	var (
		loads                sync.WaitGroup
		follows              Set
		games                *api.GamePage
		channels             *api.ChannelPage
		followsErr, gamesErr error
	)
	loads.Go(func() { follows, followsErr = s.getFollows(ctx, accountID) })
	loads.Go(func() { games, gamesErr = s.listGames(ctx, accountID) })
	streams, err := s.FetchStreams(ctx, accountID)
	avatarsErr := s.twitch.AddAvatars(ctx, streams)
	loads.Wait()
	if err != nil {
		return api.FollowsPage{}, err
	}
	// Streams can be filtered without Twitch's list of follows, but not without the overrides.
	if followsErr != nil && !errors.Is(followsErr, upstream.ErrUnavailable) {
		return api.FollowsPage{}, followsErr
	}

	streams = removeUnfollowed(streams, follows)
	if followsErr == nil {
		channels, followsErr = s.buildChannelPage(ctx, follows, streams, "")
	}
	if err := errors.Join(followsErr, gamesErr, avatarsErr); err != nil {
		s.logger.Warn("part of the follows failed to load", "error", err)
	}
	return api.FollowsPage{Items: streams, Games: games, Channels: channels}, nil
}

// ListChannels returns a page of an account's channels. The first page starts with every live channel;
// the offline ones follow, newest follow first.
func (s *Service) ListChannels(ctx context.Context, accountID, cursor string) (*api.ChannelPage, error) {
	var (
		loads      sync.WaitGroup
		follows    Set
		followsErr error
	)
	loads.Go(func() { follows, followsErr = s.getFollows(ctx, accountID) })
	streams, streamsErr := s.FetchStreams(ctx, accountID)
	loads.Wait()
	if err := cmp.Or(streamsErr, followsErr); err != nil {
		return nil, err
	}
	return s.buildChannelPage(ctx, follows, removeUnfollowed(streams, follows), cursor)
}

func (s *Service) buildChannelPage(
	ctx context.Context, follows Set, streams []api.Stream, cursor string,
) (*api.ChannelPage, error) {
	streamByChannelID := lo.KeyBy(streams, func(stream api.Stream) string { return stream.ChannelID })
	offlineFollows := slices.DeleteFunc(follows.list(), func(follow twitch.Follow) bool {
		return lo.HasKey(streamByChannelID, follow.ChannelID)
	})
	page, err := selectPage(offlineFollows, cursor, offlineChannelsPerPage)
	if err != nil {
		return nil, err
	}
	if cursor == "" {
		liveIDs := lo.Map(streams, func(stream api.Stream, _ int) string { return stream.ChannelID })
		page.Items = slices.Concat(liveIDs, page.Items)
	}
	users, err := s.twitch.GetUsers(ctx, page.Items)
	if err != nil {
		return nil, err
	}
	channels := lo.Map(pickValues(users, page.Items), func(user twitch.User, _ int) api.Channel {
		stream, isLive := streamByChannelID[user.ID]
		channel := user.ToChannel()
		channel.IsLive, channel.GameName = isLive, stream.GameName
		return channel
	})
	return &api.ChannelPage{Items: channels, NextCursor: page.NextCursor}, nil
}

func (s *Service) listGames(ctx context.Context, accountID string) (*api.GamePage, error) {
	gameIDs, err := s.store.Games.ListIDs(ctx, accountID)
	if err != nil {
		return nil, err
	}
	games, err := s.twitch.GetGames(ctx, gameIDs)
	if err != nil {
		return nil, err
	}
	return &api.GamePage{Items: pickValues(games, gameIDs)}, nil
}

func removeUnfollowed(streams []api.Stream, follows Set) []api.Stream {
	return slices.DeleteFunc(streams, func(stream api.Stream) bool { return follows.isUnfollowed[stream.ChannelID] })
}

// pickValues returns the values of ids in order, without the ids that Twitch no longer knows.
func pickValues[V any](valueByID map[string]V, ids []string) []V {
	return lo.FilterMap(ids, func(id string, _ int) (V, bool) {
		value, found := valueByID[id]
		return value, found
	})
}
