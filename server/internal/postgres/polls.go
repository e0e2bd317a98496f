package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/api"
)

// PollClaim is one replica's right to commit an account's next poll.
type PollClaim struct {
	ID          int64
	AccountID   string
	HasBaseline bool
}

// FollowSnapshot is the last stream that a poll saw of a followed channel.
type FollowSnapshot struct {
	ChannelID string
	StreamID  string
	IsLive    bool
	Title     string
	GameID    string
	GameName  string
	// CheckedAt is the time of the poll that last changed the snapshot. The database sets it.
	CheckedAt time.Time
}

// StreamChange is a notification that has not been stored.
type StreamChange struct {
	Kind   api.NotificationKind
	Stream api.Stream
}

// PollStore holds the schedule and the snapshots of the follow poll.
type PollStore struct {
	pool *pgxpool.Pool
}

// NewPollStore returns a PollStore on pool.
func NewPollStore(pool *pgxpool.Pool) *PollStore {
	return &PollStore{pool: pool}
}

// MarkPollsDue makes every account due now.
func (s *PollStore) MarkPollsDue(ctx context.Context) error {
	// Locking in a fixed order keeps two replicas from deadlocking.
	_, err := s.pool.Exec(ctx, `
		UPDATE polls SET due_at = now()
		WHERE account_id IN (SELECT account_id FROM polls ORDER BY account_id FOR NO KEY UPDATE)`)
	return err
}

// ClaimPolls claims up to limit due accounts. One that is not committed is due again after retryDelay.
func (s *PollStore) ClaimPolls(ctx context.Context, limit int, retryDelay time.Duration) ([]PollClaim, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH due AS (
			SELECT account_id FROM polls
			WHERE due_at <= now() AND EXISTS (SELECT FROM registrations WHERE account_id = polls.account_id)
			ORDER BY due_at LIMIT $1 FOR UPDATE SKIP LOCKED
		)
		UPDATE polls SET claim_id = DEFAULT, due_at = now() + $2 FROM due WHERE polls.account_id = due.account_id
		RETURNING claim_id, polls.account_id, has_baseline`,
		limit, retryDelay)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[PollClaim])
}

// ListSnapshots returns an account's snapshots.
func (s *PollStore) ListSnapshots(ctx context.Context, accountID string) ([]FollowSnapshot, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT channel_id, stream_id, is_live, title, game_id, game_name, checked_at
		FROM follow_snapshots WHERE account_id = $1`,
		accountID)
	return pgx.CollectRows(rows, pgx.RowToStructByPos[FollowSnapshot])
}

// CommitPoll stores snapshots and changes in one transaction and schedules the next poll. It stores
// nothing if the account has been claimed again, since that poll finds the same changes.
func (s *PollStore) CommitPoll(
	ctx context.Context, claim PollClaim, snapshots []FollowSnapshot, changes []StreamChange,
) error {
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		// The row lock also makes an account's notifications commit in the order of their ids.
		tag, err := tx.Exec(ctx, `
			UPDATE polls SET has_baseline = true, due_at = now() + shortest.poll_interval
			FROM (SELECT poll_interval FROM registrations WHERE account_id = $1 ORDER BY poll_interval LIMIT 1) shortest
			WHERE account_id = $1 AND claim_id = $2`,
			claim.AccountID, claim.ID)
		if err != nil || tag.RowsAffected() == 0 {
			return err
		}
		var batch pgx.Batch
		for _, snapshot := range snapshots {
			queueSnapshot(&batch, claim.AccountID, snapshot)
		}
		for _, change := range changes {
			queueNotification(&batch, claim.AccountID, change)
		}
		return tx.SendBatch(ctx, &batch).Close()
	})
}

// DeleteExpiredRows deletes old notifications, old offline snapshots and the polls of unregistered accounts.
func (s *PollStore) DeleteExpiredRows(ctx context.Context, maxAge time.Duration) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM polls WHERE NOT EXISTS (SELECT FROM registrations WHERE account_id = polls.account_id)`)
	batch.Queue(`DELETE FROM notifications WHERE created_at < now() - $1::interval`, maxAge)
	batch.Queue(`DELETE FROM follow_snapshots WHERE NOT is_live AND checked_at < now() - $1::interval`, maxAge)
	return s.pool.SendBatch(ctx, &batch).Close()
}

func queueSnapshot(batch *pgx.Batch, accountID string, snapshot FollowSnapshot) {
	batch.Queue(`
		INSERT INTO follow_snapshots (account_id, channel_id, stream_id, is_live, title, game_id, game_name)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT (account_id, channel_id) DO UPDATE
		SET stream_id = $3, is_live = $4, title = $5, game_id = $6, game_name = $7, checked_at = DEFAULT`,
		accountID, snapshot.ChannelID, snapshot.StreamID, snapshot.IsLive, snapshot.Title, snapshot.GameID, snapshot.GameName)
}

// queueNotification skips a change of a muted channel, or of a kind for which no device is registered.
func queueNotification(batch *pgx.Batch, accountID string, change StreamChange) {
	stream := change.Stream
	batch.Queue(`
		INSERT INTO notifications (account_id, kind, channel_id, stream_id, login, display_name, title, game_name)
		SELECT $1, $2, $3, $4, $5, $6, $7, $8
		WHERE EXISTS (SELECT FROM registrations WHERE account_id = $1 AND $2 = ANY (kinds))
		AND NOT EXISTS (SELECT FROM channel_mutes WHERE account_id = $1 AND channel_id = $3)`,
		accountID, change.Kind, stream.ChannelID, stream.ID, stream.Login, stream.DisplayName, stream.Title, stream.GameName)
}
