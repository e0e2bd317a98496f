package follow

import (
	"context"
	"errors"
	"regexp"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/postgres"
)

// maxStoredIDs applies separately to an account's channel follows, unfollows, games and mutes.
const maxStoredIDs = 1000

var idPattern = regexp.MustCompile(`^[\w-]{1,64}$`)

// FollowChannel follows a channel in the app.
func (s *Service) FollowChannel(ctx context.Context, accountID, channelID string) error {
	return storeID("channelId", channelID, func() error {
		if _, err := s.twitch.GetUser(ctx, channelID); err != nil {
			return err
		}
		return s.store.SaveOverride(ctx, accountID, channelID, true, maxStoredIDs)
	})
}

// UnfollowChannel unfollows a channel in the app, also one that no longer exists.
func (s *Service) UnfollowChannel(ctx context.Context, accountID, channelID string) error {
	return storeID("channelId", channelID, func() error {
		return s.store.SaveOverride(ctx, accountID, channelID, false, maxStoredIDs)
	})
}

// FollowGame follows a game.
func (s *Service) FollowGame(ctx context.Context, accountID, gameID string) error {
	return storeID("gameId", gameID, func() error {
		if _, err := s.twitch.GetGame(ctx, gameID); err != nil {
			return err
		}
		return s.store.Games.SaveID(ctx, accountID, gameID, maxStoredIDs)
	})
}

// UnfollowGame unfollows a game.
func (s *Service) UnfollowGame(ctx context.Context, accountID, gameID string) error {
	return storeID("gameId", gameID, func() error { return s.store.Games.DeleteID(ctx, accountID, gameID) })
}

// MuteChannel turns a channel's notifications off on all of an account's devices.
func (s *Service) MuteChannel(ctx context.Context, accountID, channelID string) error {
	return storeID("channelId", channelID, func() error {
		return s.store.Mutes.SaveID(ctx, accountID, channelID, maxStoredIDs)
	})
}

// UnmuteChannel turns a channel's notifications on again.
func (s *Service) UnmuteChannel(ctx context.Context, accountID, channelID string) error {
	return storeID("channelId", channelID, func() error { return s.store.Mutes.DeleteID(ctx, accountID, channelID) })
}

// storeID runs write if id is well-formed, and converts both refusals to errors for the app.
func storeID(parameterName, id string, write func() error) error {
	if !idPattern.MatchString(id) {
		return apierror.New(api.ErrorCodeInvalidRequest, "%s must match %s", parameterName, idPattern)
	}
	err := write()
	if errors.Is(err, postgres.ErrLimitReached) {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"%s %q exceeds the limit of %d stored ids in this list", parameterName, id, maxStoredIDs)
	}
	return err
}
