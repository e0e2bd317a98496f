// Package follow merges an account's follows on Twitch with the follows and unfollows made in the app.
package follow

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
)

const (
	maxCachedAccounts = 2000
	// staleTTL is how long an expired list is still served while Twitch fails.
	staleTTL = 30 * time.Minute
)

// Service caches only what Twitch returns and reads overrides for each request, so that a change
// shows at once on every replica.
type Service struct {
	store         *postgres.FollowStore
	twitch        *twitch.Client
	auth          *auth.Service
	logger        *slog.Logger
	twitchFollows *cache.Cache[followTimes]
	videos        *cache.Cache[[]api.Video]
}

// NewService returns a Service that loads an account's Twitch follows again once they are older than ttl.
func NewService(
	store *postgres.FollowStore, client *twitch.Client, authService *auth.Service, ttl time.Duration, logger *slog.Logger,
) *Service {
	return &Service{
		store:         store,
		twitch:        client,
		auth:          authService,
		logger:        logger,
		twitchFollows: cache.New[followTimes](cache.Options{MaxEntries: maxCachedAccounts, TTL: ttl, StaleTTL: staleTTL}),
		videos:        cache.New[[]api.Video](videoCacheOptions),
	}
}

// GetIDs returns the ids of everything that an account follows or has muted.
func (s *Service) GetIDs(ctx context.Context, accountID string) (api.FollowIds, error) {
	follows, err := s.getFollows(ctx, accountID)
	if err != nil {
		return api.FollowIds{}, err
	}
	gameIDs, err := s.store.Games.ListIDs(ctx, accountID)
	if err != nil {
		return api.FollowIds{}, err
	}
	mutedIDs, err := s.store.Mutes.ListIDs(ctx, accountID)
	return api.FollowIds{ChannelIds: getChannelIDs(follows.list()), GameIds: gameIDs, MutedChannelIds: mutedIDs}, err
}

// FetchStreams returns, uncached, the streams of the channels that an account follows on Twitch or in
// the app. They include channels unfollowed in the app: only a Set knows whether an unfollow still applies.
func (s *Service) FetchStreams(ctx context.Context, accountID string) ([]api.Stream, error) {
	overrides, err := s.store.ListOverrides(ctx, accountID)
	if err != nil {
		return nil, err
	}
	channelIDs := lo.FilterMap(overrides, func(override postgres.ChannelOverride, _ int) (string, bool) {
		return override.ChannelID, override.IsFollowed
	})
	return s.twitch.ListFollowedStreams(ctx, s.auth.GetTokenSource(accountID), accountID, channelIDs)
}

// FetchRecentFollows returns, uncached and for one request, a Set that lacks the older Twitch follows.
func (s *Service) FetchRecentFollows(ctx context.Context, accountID string) (Set, error) {
	overrides, err := s.store.ListOverrides(ctx, accountID)
	if err != nil {
		return Set{}, err
	}
	follows, err := s.twitch.ListRecentFollows(ctx, s.auth.GetTokenSource(accountID), accountID)
	return mergeFollows(indexFollows(follows), overrides), err
}

// getFollows returns all of an account's follows. When only Twitch fails, the Set holds the overrides.
func (s *Service) getFollows(ctx context.Context, accountID string) (Set, error) {
	// Overrides are read first, so that each is older than the list that makes it obsolete.
	overrides, err := s.store.ListOverrides(ctx, accountID)
	if err != nil {
		return Set{}, err
	}
	twitchFollows, err := s.twitchFollows.Get(ctx, accountID, func(ctx context.Context) (followTimes, error) {
		follows, isComplete, err := s.twitch.ListFollows(ctx, s.auth.GetTokenSource(accountID), accountID)
		if err != nil {
			return nil, fmt.Errorf("list follows of account %q: %w", accountID, err)
		}
		twitchFollows := indexFollows(follows)
		obsolete := lo.Filter(overrides, func(override postgres.ChannelOverride, _ int) bool {
			return isObsolete(override, twitchFollows, isComplete)
		})
		return twitchFollows, s.store.DeleteOverrides(ctx, accountID, obsolete)
	})
	return mergeFollows(twitchFollows, overrides), err
}
