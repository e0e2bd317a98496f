package follow

import (
	"slices"
	"strconv"
	"strings"
	"time"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/twitch"
)

// selectPage returns up to size channel ids of the sorted follows. A cursor is the sort key of a page's
// first follow, not its index, so that an unfollow between two requests skips no other channel.
func selectPage(follows []twitch.Follow, cursor string, size int) (twitch.Page[string], error) {
	if cursor != "" {
		first, err := parseCursor(cursor)
		if err != nil {
			return twitch.Page[string]{}, err
		}
		index, _ := slices.BinarySearchFunc(follows, first, compareFollows)
		follows = follows[index:]
	}
	if len(follows) <= size {
		return twitch.Page[string]{Items: getChannelIDs(follows)}, nil
	}
	return twitch.Page[string]{Items: getChannelIDs(follows[:size]), NextCursor: new(formatCursor(follows[size]))}, nil
}

func formatCursor(follow twitch.Follow) string {
	return strconv.FormatInt(follow.FollowedAt.UnixNano(), 10) + "_" + follow.ChannelID
}

func parseCursor(cursor string) (twitch.Follow, error) {
	timeText, channelID, found := strings.Cut(cursor, "_")
	unixNanoseconds, err := strconv.ParseInt(timeText, 10, 64)
	if err != nil || !found {
		return twitch.Follow{}, apierror.ErrInvalidCursor
	}
	return twitch.Follow{ChannelID: channelID, FollowedAt: time.Unix(0, unixNanoseconds)}, nil
}
