package follow

import (
	"context"
	"slices"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"tallylight/server/api"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
)

const (
	videoChannelsPerPage     = 30
	videosPerChannel         = 4
	maxParallelVideoRequests = 10
)

var videoCacheOptions = cache.Options{MaxEntries: 20_000, TTL: 5 * time.Minute, StaleTTL: staleTTL}

// ListVideos returns the latest videos of one page of an account's channels, newest first.
func (s *Service) ListVideos(ctx context.Context, accountID, cursor string) (api.VideoPage, error) {
	follows, err := s.getFollows(ctx, accountID)
	if err != nil {
		return api.VideoPage{}, err
	}
	page, err := selectPage(follows.list(), cursor, videoChannelsPerPage)
	if err != nil {
		return api.VideoPage{}, err
	}
	users, err := s.twitch.GetUsers(ctx, page.Items)
	if err != nil {
		return api.VideoPage{}, err
	}

	videosByChannel := make([][]api.Video, len(users))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxParallelVideoRequests)
	for index, user := range pickValues(users, page.Items) {
		group.Go(func() (err error) {
			videosByChannel[index], err = s.listChannelVideos(ctx, accountID, user)
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return api.VideoPage{}, err
	}
	videos := lo.Flatten(videosByChannel)
	slices.SortStableFunc(videos, func(a, b api.Video) int { return b.CreatedAt.Compare(a.CreatedAt) })
	return api.VideoPage{Items: videos, NextCursor: page.NextCursor}, nil
}

// listChannelVideos uses the account's token, since a few pages would exhaust the app's rate limit. The
// cache is therefore per account: a shared load would pass one account's errors to another.
func (s *Service) listChannelVideos(ctx context.Context, accountID string, channel twitch.User) ([]api.Video, error) {
	// A load ignores cancellation, so none starts after another has failed.
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	return s.videos.Get(ctx, accountID+"/"+channel.ID, func(ctx context.Context) ([]api.Video, error) {
		return s.twitch.ListLatestVideos(ctx, s.auth.GetTokenSource(accountID), channel, videosPerChannel)
	})
}
