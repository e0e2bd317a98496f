package notification

import (
	"cmp"
	"maps"
	"slices"

	"tallylight/server/api"
	"tallylight/server/internal/postgres"
)

// summarizeMissed returns one notification that still holds for each channel, newest first: that it went
// live, or else its latest change. Each has the stream's current title and game. pending is oldest first.
func summarizeMissed(pending []postgres.PendingNotification) []api.Notification {
	byChannelID := map[string]api.Notification{}
	for _, item := range pending {
		if isCurrent(item) && byChannelID[item.ChannelID].Kind != api.NotificationKindLive {
			item.Title, item.GameName = item.CurrentTitle, item.CurrentGameName
			byChannelID[item.ChannelID] = item.Notification
		}
	}
	return slices.SortedFunc(maps.Values(byChannelID), func(a, b api.Notification) int { return cmp.Compare(b.ID, a.ID) })
}

func isCurrent(item postgres.PendingNotification) bool {
	switch item.Kind {
	case api.NotificationKindGame:
		return item.IsLive && item.GameName == item.CurrentGameName
	case api.NotificationKindTitle:
		return item.IsLive && item.Title == item.CurrentTitle
	default:
		return item.IsLive
	}
}
