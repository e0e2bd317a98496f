package notification

import (
	"cmp"
	"strings"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/postgres"
)

// change is a difference between a stream and its snapshot.
type change struct {
	postgres.StreamChange
	// since is the earliest time at which it can have happened. For a later follow it is only a baseline.
	since time.Time
}

// diffSnapshots returns the snapshots that streams add or alter, and the changes that they show.
func diffSnapshots(
	snapshots []postgres.FollowSnapshot, streams []api.Stream,
) (updated []postgres.FollowSnapshot, changes []change) {
	unmatched := lo.KeyBy(snapshots, func(snapshot postgres.FollowSnapshot) string { return snapshot.ChannelID })
	for _, stream := range streams {
		// PostgreSQL's text type cannot hold U+0000.
		stream.Title = strings.TrimSpace(strings.ReplaceAll(stream.Title, "\x00", ""))
		previous := unmatched[stream.ChannelID]
		delete(unmatched, stream.ChannelID)
		if current := applyStream(previous, stream); current != previous {
			updated = append(updated, current)
			changes = append(changes, listChanges(previous, current, stream)...)
		}
	}
	for _, snapshot := range unmatched {
		// Helix can omit a live stream from one reply, so the snapshot keeps its stream id.
		if snapshot.IsLive {
			snapshot.IsLive = false
			updated = append(updated, snapshot)
		}
	}
	return updated, changes
}

// applyStream keeps a title or a game that becomes empty during a stream, which is nothing to announce.
func applyStream(snapshot postgres.FollowSnapshot, stream api.Stream) postgres.FollowSnapshot {
	if snapshot.StreamID != stream.ID {
		snapshot = postgres.FollowSnapshot{ChannelID: stream.ChannelID, StreamID: stream.ID}
	}
	snapshot.IsLive = true
	snapshot.Title = cmp.Or(stream.Title, snapshot.Title)
	if stream.GameID != "" {
		snapshot.GameID, snapshot.GameName = stream.GameID, stream.GameName
	}
	return snapshot
}

func listChanges(previous, current postgres.FollowSnapshot, stream api.Stream) []change {
	newChange := func(kind api.NotificationKind, since time.Time) change {
		return change{StreamChange: postgres.StreamChange{Kind: kind, Stream: stream}, since: since}
	}
	if current.StreamID != previous.StreamID {
		return []change{newChange(api.NotificationKindLive, stream.StartedAt)}
	}
	var changes []change
	if current.GameID != previous.GameID {
		changes = append(changes, newChange(api.NotificationKindGame, previous.CheckedAt))
	}
	if current.Title != previous.Title {
		changes = append(changes, newChange(api.NotificationKindTitle, previous.CheckedAt))
	}
	return changes
}
