package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// ErrLimitReached means that an account already has as many rows of a kind as it may store.
var ErrLimitReached = errors.New("row limit reached")

// ChannelOverride is a follow or an unfollow that was made in the app.
type ChannelOverride struct {
	ChannelID  string
	IsFollowed bool
	ChangedAt  time.Time
}

// FollowStore holds each account's channel overrides, followed games and muted channels.
type FollowStore struct {
	pool *pgxpool.Pool
}

// NewFollowStore returns a FollowStore on pool.
func NewFollowStore(pool *pgxpool.Pool) *FollowStore {
	return &FollowStore{pool: pool}
}

// ListOverrides returns an account's overrides.
func (s *FollowStore) ListOverrides(ctx context.Context, accountID string) ([]ChannelOverride, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT channel_id, is_followed, changed_at FROM channel_overrides WHERE account_id = $1`, accountID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[ChannelOverride])
}

// SaveOverride creates or replaces an override. limit applies to follows and to unfollows separately.
func (s *FollowStore) SaveOverride(ctx context.Context, accountID, channelID string, isFollowed bool, limit int) error {
	return s.upsertWithinLimit(ctx, accountID, `
		INSERT INTO channel_overrides (account_id, channel_id, is_followed) SELECT $1, $2, $3
		WHERE (SELECT count(*) FROM channel_overrides WHERE account_id = $1 AND channel_id <> $2 AND is_followed = $3) < $4
		ON CONFLICT (account_id, channel_id) DO UPDATE SET is_followed = $3, changed_at = DEFAULT`,
		channelID, isFollowed, limit)
}

// DeleteOverrides deletes each of overrides, unless it has changed since it was read.
func (s *FollowStore) DeleteOverrides(ctx context.Context, accountID string, overrides []ChannelOverride) error {
	var batch pgx.Batch
	for _, override := range overrides {
		batch.Queue(`DELETE FROM channel_overrides WHERE account_id = $1 AND channel_id = $2 AND changed_at = $3`,
			accountID, override.ChannelID, override.ChangedAt)
	}
	return s.pool.SendBatch(ctx, &batch).Close()
}

// ListGameIDs returns the ids of an account's followed games, newest first.
func (s *FollowStore) ListGameIDs(ctx context.Context, accountID string) ([]string, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT game_id FROM game_follows WHERE account_id = $1 ORDER BY created_at DESC`, accountID)
	return pgx.CollectRows(rows, pgx.RowTo[string])
}

// SaveGame adds a followed game.
func (s *FollowStore) SaveGame(ctx context.Context, accountID, gameID string, limit int) error {
	return s.upsertWithinLimit(ctx, accountID, `
		INSERT INTO game_follows (account_id, game_id) SELECT $1, $2
		WHERE (SELECT count(*) FROM game_follows WHERE account_id = $1 AND game_id <> $2) < $3
		ON CONFLICT (account_id, game_id) DO UPDATE SET created_at = DEFAULT`,
		gameID, limit)
}

// DeleteGame removes a followed game.
func (s *FollowStore) DeleteGame(ctx context.Context, accountID, gameID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM game_follows WHERE account_id = $1 AND game_id = $2`, accountID, gameID)
	return err
}

// ListMutedChannelIDs returns the ids of an account's muted channels, newest first.
func (s *FollowStore) ListMutedChannelIDs(ctx context.Context, accountID string) ([]string, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT channel_id FROM channel_mutes WHERE account_id = $1 ORDER BY created_at DESC`, accountID)
	return pgx.CollectRows(rows, pgx.RowTo[string])
}

// SaveMute mutes a channel.
func (s *FollowStore) SaveMute(ctx context.Context, accountID, channelID string, limit int) error {
	return s.upsertWithinLimit(ctx, accountID, `
		INSERT INTO channel_mutes (account_id, channel_id) SELECT $1, $2
		WHERE (SELECT count(*) FROM channel_mutes WHERE account_id = $1 AND channel_id <> $2) < $3
		ON CONFLICT (account_id, channel_id) DO UPDATE SET created_at = DEFAULT`,
		channelID, limit)
}

// DeleteMute unmutes a channel.
func (s *FollowStore) DeleteMute(ctx context.Context, accountID, channelID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM channel_mutes WHERE account_id = $1 AND channel_id = $2`, accountID, channelID)
	return err
}

// upsertWithinLimit runs statement, whose $1 is accountID, and returns ErrLimitReached if it writes no
// row. The account's lock keeps concurrent statements from counting the same free row.
func (s *FollowStore) upsertWithinLimit(ctx context.Context, accountID, statement string, arguments ...any) error {
	var batch pgx.Batch
	batch.Queue(lockAccountStatement, accountID)
	batch.Queue(statement, append([]any{accountID}, arguments...)...).Exec(func(tag pgconn.CommandTag) error {
		if tag.RowsAffected() == 0 {
			return ErrLimitReached
		}
		return nil
	})
	return s.pool.SendBatch(ctx, &batch).Close()
}
