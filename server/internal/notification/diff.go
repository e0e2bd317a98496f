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
	// since is when the stream was last known to be unchanged. For a later follow the change is a baseline.
	since time.Time
}

// diffSnapshots returns the snapshots that streams add or alter, and the changes that they show.
func diffSnapshots(
	snapshots []postgres.FollowSnapshot, streams []api.Stream,
) (updated []postgres.FollowSnapshot, changes []change) {
	unmatched := lo.KeyBy(snapshots, func(snapshot postgres.FollowSnapshot) string { return snapshot.ChannelID })
	for _, stream := range streams {
		stream.Title, stream.GameName = sanitizeText(stream.Title), sanitizeText(stream.GameName)
		stream.DisplayName = sanitizeText(stream.DisplayName)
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

// sanitizeText removes U+0000, which PostgreSQL's text type cannot hold, and outer spaces.
func sanitizeText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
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
	// CheckedAt is as old as the snapshot's last change, but the previous poll confirmed a live snapshot.
	since := lo.Ternary(previous.IsLive, time.Now(), previous.CheckedAt)
	var changes []change
	if current.GameID != previous.GameID {
		changes = append(changes, newChange(api.NotificationKindGame, since))
	}
	if current.Title != previous.Title {
		changes = append(changes, newChange(api.NotificationKindTitle, since))
	}
	return changes
}
