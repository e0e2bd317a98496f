// Package catalog answers the browsing screens from cached Twitch lists.
package catalog

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
)

const (
	rowPageSize  = 24
	gridPageSize = 48
	// laterPageSize is larger than a first page, so that paging stays ahead of a held arrow key.
	laterPageSize = 72
	// maxCachedLists applies to each kind of list.
	maxCachedLists = 2000
	// staleTTL is how long an expired list is still served while Twitch fails.
	staleTTL = 30 * time.Minute
	// maxLiveStateTTL is short because the player ends a stream on this answer.
	maxLiveStateTTL = 2 * time.Second
)

// Service caches each list alone, so that screens share lists and only a failed one is loaded again.
// Callers must not modify the items that it returns.
type Service struct {
	twitch        *twitch.Client
	logger        *slog.Logger
	streams       *cache.Cache[twitch.Page[api.Stream]]
	liveStates    *cache.Cache[twitch.Page[api.Stream]]
	games         *cache.Cache[twitch.Page[api.Game]]
	channels      *cache.Cache[twitch.Page[api.Channel]]
	videos        *cache.Cache[twitch.Page[api.Video]]
	clips         *cache.Cache[twitch.Page[api.Clip]]
	rowGameIDs    *cache.Cache[[]string]
	profiles      *cache.Cache[twitch.ChannelProfile]
	lastGameNames *cache.Cache[string]
}

// NewService returns a Service that loads a list again once it is older than ttl.
func NewService(client *twitch.Client, ttl time.Duration, logger *slog.Logger) *Service {
	options := cache.Options{MaxEntries: maxCachedLists, TTL: ttl, StaleTTL: staleTTL}
	liveStateOptions := cache.Options{MaxEntries: maxCachedLists, TTL: min(ttl, maxLiveStateTTL)}
	return &Service{
		twitch:        client,
		logger:        logger,
		streams:       cache.New[twitch.Page[api.Stream]](options),
		liveStates:    cache.New[twitch.Page[api.Stream]](liveStateOptions),
		games:         cache.New[twitch.Page[api.Game]](options),
		channels:      cache.New[twitch.Page[api.Channel]](options),
		videos:        cache.New[twitch.Page[api.Video]](options),
		clips:         cache.New[twitch.Page[api.Clip]](options),
		rowGameIDs:    cache.New[[]string](options),
		profiles:      cache.New[twitch.ChannelProfile](options),
		lastGameNames: cache.New[string](options),
	}
}

func newPageRequest(firstPageSize int, cursor string) twitch.PageRequest {
	if cursor == "" {
		return twitch.PageRequest{Size: firstPageSize}
	}
	return twitch.PageRequest{Size: laterPageSize, Cursor: cursor}
}

// addAvatars only logs a failure, since a stream without its avatar can still be watched.
func (s *Service) addAvatars(ctx context.Context, streams []api.Stream) {
	if err := s.twitch.AddAvatars(ctx, streams); err != nil {
		s.logger.Warn("avatars failed to load", "error", err)
	}
}

// buildKey quotes each part, so that no text or cursor can produce the key of another list.
func buildKey(parts ...any) string {
	return fmt.Sprintf("%q", parts)
}
