package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
)

// ExpiryNotice is a "sign-in expired" mail that has not been sent.
type ExpiryNotice struct {
	AccountID   string
	DisplayName string
	Email       string
	CreatedAt   time.Time
}

// NoticeStore holds the outbox that GrantStore.ExpireGrant fills.
type NoticeStore struct {
	pool *pgxpool.Pool
}

// NewNoticeStore returns a NoticeStore on pool.
func NewNoticeStore(pool *pgxpool.Pool) *NoticeStore {
	return &NoticeStore{pool: pool}
}

// ClaimNotice returns a notice that is due. Unless it is deleted, it is due again after retryDelay.
func (s *NoticeStore) ClaimNotice(ctx context.Context, retryDelay time.Duration) (ExpiryNotice, bool, error) {
	var notice ExpiryNotice
	row := s.pool.QueryRow(ctx, `
		UPDATE expiry_notices SET send_at = now() + $1
		WHERE account_id = (SELECT account_id FROM expiry_notices WHERE send_at <= now() LIMIT 1 FOR UPDATE SKIP LOCKED)
		RETURNING account_id, display_name, email, created_at`,
		retryDelay)
	found, err := scanOptionalRow(row, &notice.AccountID, &notice.DisplayName, &notice.Email, &notice.CreatedAt)
	return notice, found, err
}

// DeleteNotice removes an account's notice from the outbox.
func (s *NoticeStore) DeleteNotice(ctx context.Context, accountID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM expiry_notices WHERE account_id = $1`, accountID)
	return err
}
