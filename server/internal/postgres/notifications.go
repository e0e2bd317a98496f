package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/api"
)

// AccountChangesChannel carries the id of an account that has a new notification or has lost a session.
const AccountChangesChannel = "account_changes"

// PendingNotification is a notification that a device has not acknowledged. It has no avatar.
type PendingNotification struct {
	api.Notification
	// IsEnabled means that the device is registered for the kind, and that the channel has not been
	// muted or unfollowed since.
	IsEnabled bool
	// IsLive means that the latest poll saw the same stream.
	IsLive          bool
	CurrentTitle    string
	CurrentGameName string
}

// NotificationStore holds each device's registration and its cursor into the account's notifications.
type NotificationStore struct {
	pool *pgxpool.Pool
}

// NewNotificationStore returns a NotificationStore on pool.
func NewNotificationStore(pool *pgxpool.Pool) *NotificationStore {
	return &NotificationStore{pool: pool}
}

// SaveRegistration creates or updates a device's registration and schedules the account's poll. A new
// registration starts after the existing notifications.
func (s *NotificationStore) SaveRegistration(
	ctx context.Context, session Session, kinds []api.NotificationKind, pollInterval time.Duration,
) error {
	var batch pgx.Batch
	batch.Queue(lockAccountStatement, session.AccountID)
	// A sign-out locks the grant, the session and then the poll, so the poll must not be locked first.
	batch.Queue(`SELECT FROM grants WHERE account_id = $1 FOR KEY SHARE`, session.AccountID)
	// Snapshots went stale while no device was registered, so the account needs a new baseline.
	batch.Queue(`
		DELETE FROM polls WHERE account_id = $1 AND NOT EXISTS (SELECT FROM registrations WHERE account_id = $1)`,
		session.AccountID)
	batch.Queue(`
		INSERT INTO polls (account_id) VALUES ($1)
		ON CONFLICT (account_id) DO UPDATE SET due_at = least(polls.due_at, now() + $2)`,
		session.AccountID, pollInterval)
	batch.Queue(`
		INSERT INTO registrations (session_id, account_id, kinds, poll_interval, acknowledged_id)
		VALUES ($1, $2, $3, $4, (SELECT coalesce(max(id), 0) FROM notifications WHERE account_id = $2))
		ON CONFLICT (session_id) DO UPDATE SET kinds = $3, poll_interval = $4`,
		session.ID, session.AccountID, kinds, pollInterval)
	return s.pool.SendBatch(ctx, &batch).Close()
}

// DeleteRegistration deletes a device's registration.
func (s *NotificationStore) DeleteRegistration(ctx context.Context, session Session) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM registrations WHERE session_id = $1`, session.ID)
	return err
}

// ListPending returns a registered device's pending notifications with an id above afterID, oldest first.
func (s *NotificationStore) ListPending(
	ctx context.Context, session Session, afterID int64,
) ([]PendingNotification, error) {
	rows, _ := s.pool.Query(ctx, `
		SELECT n.id, n.kind, channel_id, n.login, n.display_name, n.title, n.game_name, n.created_at,
			n.kind = ANY (registration.kinds) AND mute.created_at IS NULL
				AND (NOT override.is_followed AND override.changed_at > n.created_at) IS NOT TRUE AS is_enabled,
			snapshot.is_live AND snapshot.stream_id = n.stream_id AS is_live,
			snapshot.title AS current_title, snapshot.game_name AS current_game_name
		FROM registrations registration
		JOIN notifications n USING (account_id)
		JOIN follow_snapshots snapshot USING (account_id, channel_id)
		LEFT JOIN channel_mutes mute USING (account_id, channel_id)
		LEFT JOIN channel_overrides override USING (account_id, channel_id)
		WHERE registration.session_id = $1 AND n.id > greatest(registration.acknowledged_id, $2)
		ORDER BY n.id`,
		session.ID, afterID)
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[PendingNotification])
}

// Acknowledge moves a device's cursor to id. It never moves back, or past the existing notifications.
func (s *NotificationStore) Acknowledge(ctx context.Context, session Session, id int64) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE registrations SET acknowledged_id =
			greatest(acknowledged_id, (SELECT max(id) FROM notifications WHERE account_id = $2 AND id <= $3))
		WHERE session_id = $1`,
		session.ID, session.AccountID, id)
	return err
}
