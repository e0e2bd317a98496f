package postgres

import (
	"context"
	"errors"
	"fmt"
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
	Games IDList
	Mutes IDList

	pool *pgxpool.Pool
}

// NewFollowStore returns a FollowStore on pool.
func NewFollowStore(pool *pgxpool.Pool) *FollowStore {
	return &FollowStore{
		Games: IDList{pool: pool, table: "game_follows", column: "game_id"},
		Mutes: IDList{pool: pool, table: "channel_mutes", column: "channel_id"},
		pool:  pool,
	}
}

// ListOverrides returns an account's overrides.
func (s *FollowStore) ListOverrides(ctx context.Context, accountID string) ([]ChannelOverride, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT channel_id, is_followed, changed_at FROM channel_overrides WHERE account_id = $1`, accountID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[ChannelOverride])
}

// SaveOverride creates or replaces an override. limit applies to follows and to unfollows separately.
func (s *FollowStore) SaveOverride(ctx context.Context, accountID, channelID string, isFollowed bool, limit int) error {
	return upsertWithinLimit(ctx, s.pool, accountID, `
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

// IDList is a table that holds one list of ids for each account.
type IDList struct {
	pool          *pgxpool.Pool
	table, column string
}

// ListIDs returns an account's ids, newest first.
func (l IDList) ListIDs(ctx context.Context, accountID string) ([]string, error) {
	query := fmt.Sprintf(`SELECT %s FROM %s WHERE account_id = $1 ORDER BY created_at DESC`, l.column, l.table)
	rows, _ := l.pool.Query(ctx, query, accountID)
	return pgx.CollectRows(rows, pgx.RowTo[string])
}

// SaveID adds id, or makes it the newest.
func (l IDList) SaveID(ctx context.Context, accountID, id string, limit int) error {
	statement := fmt.Sprintf(`
		INSERT INTO %[1]s (account_id, %[2]s) SELECT $1, $2
		WHERE (SELECT count(*) FROM %[1]s WHERE account_id = $1 AND %[2]s <> $2) < $3
		ON CONFLICT (account_id, %[2]s) DO UPDATE SET created_at = DEFAULT`,
		l.table, l.column)
	return upsertWithinLimit(ctx, l.pool, accountID, statement, id, limit)
}

// DeleteID removes id.
func (l IDList) DeleteID(ctx context.Context, accountID, id string) error {
	statement := fmt.Sprintf(`DELETE FROM %s WHERE account_id = $1 AND %s = $2`, l.table, l.column)
	_, err := l.pool.Exec(ctx, statement, accountID, id)
	return err
}

// upsertWithinLimit runs statement, whose $1 is accountID, and returns ErrLimitReached if it writes no
// row. The account's lock keeps concurrent statements from counting the same free row.
func upsertWithinLimit(ctx context.Context, pool *pgxpool.Pool, accountID, statement string, arguments ...any) error {
	var batch pgx.Batch
	batch.Queue(lockAccountStatement, accountID)
	batch.Queue(statement, append([]any{accountID}, arguments...)...).Exec(func(tag pgconn.CommandTag) error {
		if tag.RowsAffected() == 0 {
			return ErrLimitReached
		}
		return nil
	})
	return pool.SendBatch(ctx, &batch).Close()
}
