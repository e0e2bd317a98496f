package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Grant holds an account's Twitch tokens.
type Grant struct {
	AccountID       string
	EncryptedTokens []byte
}

// GrantStore holds grants. A method that takes a Grant changes nothing once its tokens have been replaced.
type GrantStore struct {
	pool *pgxpool.Pool
}

// NewGrantStore returns a GrantStore on pool.
func NewGrantStore(pool *pgxpool.Pool) *GrantStore {
	return &GrantStore{pool: pool}
}

// FindGrant returns the grant of an account.
func (s *GrantStore) FindGrant(ctx context.Context, accountID string) (Grant, bool, error) {
	grant := Grant{AccountID: accountID}
	row := s.pool.QueryRow(ctx, `SELECT encrypted_tokens FROM grants WHERE account_id = $1`, accountID)
	found, err := scanOptionalRow(row, &grant.EncryptedTokens)
	return grant, found, err
}

// LockGrant locks the row for at most duration, and reports whether it was unlocked. The lock is a
// column rather than FOR UPDATE, so that it occupies no connection and outlasts a broken one.
func (s *GrantStore) LockGrant(ctx context.Context, grant Grant, duration time.Duration) (bool, error) {
	tag, err := s.pool.Exec(ctx, `
		UPDATE grants SET locked_until = now() + $3
		WHERE account_id = $1 AND encrypted_tokens = $2 AND locked_until <= now()`,
		grant.AccountID, grant.EncryptedTokens, duration)
	return tag.RowsAffected() == 1, err
}

// UnlockGrant stores encryptedTokens and releases the lock.
func (s *GrantStore) UnlockGrant(ctx context.Context, grant Grant, encryptedTokens []byte) error {
	_, err := s.pool.Exec(ctx, `
		UPDATE grants SET encrypted_tokens = $3, locked_until = DEFAULT WHERE account_id = $1 AND encrypted_tokens = $2`,
		grant.AccountID, grant.EncryptedTokens, encryptedTokens)
	return err
}

// ExpireGrant deletes grant with its sessions, and queues the expiry notice if it has an address.
func (s *GrantStore) ExpireGrant(ctx context.Context, grant Grant) error {
	_, err := s.pool.Exec(ctx, `
		WITH expired AS (DELETE FROM grants WHERE account_id = $1 AND encrypted_tokens = $2 RETURNING *)
		INSERT INTO expiry_notices (account_id, display_name, email)
		SELECT account_id, display_name, email FROM expired WHERE email <> ''`,
		grant.AccountID, grant.EncryptedTokens)
	return err
}

// ClaimValidations returns the ids of up to limit accounts that were last validated before cutoff,
// and records them as validated now.
func (s *GrantStore) ClaimValidations(ctx context.Context, cutoff time.Time, limit int) ([]string, error) {
	rows, _ := s.pool.Query(ctx, `
		WITH due AS (
			SELECT account_id FROM grants WHERE validated_at < $1
			ORDER BY validated_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED
		)
		UPDATE grants SET validated_at = greatest(now(), $1) FROM due WHERE grants.account_id = due.account_id
		RETURNING grants.account_id`,
		cutoff, limit)
	return pgx.CollectRows(rows, pgx.RowTo[string])
}

// ReleaseValidation lets ClaimValidations return the account again, once its cutoff is after this one.
func (s *GrantStore) ReleaseValidation(ctx context.Context, accountID string, cutoff time.Time) error {
	_, err := s.pool.Exec(ctx, `UPDATE grants SET validated_at = $2 WHERE account_id = $1`, accountID, cutoff)
	return err
}
