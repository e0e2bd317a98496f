package follow

import (
	"cmp"
	"slices"
	"time"

	"github.com/samber/lo"

	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
)

// followTimes maps the id of each followed channel to the time of the follow.
type followTimes map[string]time.Time

// Set is an account's overrides merged over its follows on Twitch.
type Set struct {
	followedAt   followTimes
	isUnfollowed map[string]bool
}

// HasFollowedSince reports whether the account has followed the channel of one of its streams since
// instant or earlier. A channel that the Set lacks counts as an old follow.
func (s Set) HasFollowedSince(channelID string, instant time.Time) bool {
	// Twitch's times have no fractions of a second.
	return !s.isUnfollowed[channelID] && !s.followedAt[channelID].Truncate(time.Second).After(instant)
}

// list returns the follows, newest first.
func (s Set) list() []twitch.Follow {
	follows := lo.MapToSlice(s.followedAt, func(channelID string, followedAt time.Time) twitch.Follow {
		return twitch.Follow{ChannelID: channelID, FollowedAt: followedAt}
	})
	slices.SortFunc(follows, compareFollows)
	return follows
}

// mergeFollows also applies an unfollow of a channel that twitchFollows lacks, since that can be partial or stale.
func mergeFollows(twitchFollows followTimes, overrides []postgres.ChannelOverride) Set {
	set := Set{followedAt: lo.Assign(twitchFollows), isUnfollowed: map[string]bool{}}
	for _, override := range overrides {
		followedAt, isFollowedOnTwitch := twitchFollows[override.ChannelID]
		switch {
		case override.IsFollowed && !isFollowedOnTwitch:
			set.followedAt[override.ChannelID] = override.ChangedAt
		case !override.IsFollowed && !followedAt.After(override.ChangedAt):
			delete(set.followedAt, override.ChannelID)
			set.isUnfollowed[override.ChannelID] = true
		}
	}
	return set
}

// isObsolete reports whether Twitch agrees with override or has a newer follow. Only a complete list
// proves that a channel is not followed.
func isObsolete(override postgres.ChannelOverride, twitchFollows followTimes, isComplete bool) bool {
	if followedAt, isFollowed := twitchFollows[override.ChannelID]; isFollowed {
		return override.IsFollowed || followedAt.After(override.ChangedAt)
	}
	return !override.IsFollowed && isComplete
}

func indexFollows(follows []twitch.Follow) followTimes {
	return lo.SliceToMap(follows, func(follow twitch.Follow) (string, time.Time) {
		return follow.ChannelID, follow.FollowedAt
	})
}

func compareFollows(a, b twitch.Follow) int {
	return cmp.Or(b.FollowedAt.Compare(a.FollowedAt), cmp.Compare(a.ChannelID, b.ChannelID))
}

func getChannelIDs(follows []twitch.Follow) []string {
	return lo.Map(follows, func(follow twitch.Follow, _ int) string { return follow.ChannelID })
}
