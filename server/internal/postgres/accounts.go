package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// lockAccountStatement serializes the transactions that change one account.
const lockAccountStatement = `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`

// Session is one account's sign-in on one device.
type Session struct {
	ID        string
	AccountID string
}

// SignIn is what a completed device flow stores.
type SignIn struct {
	Session          Session
	RefreshTokenHash []byte
	EncryptedTokens  []byte
	DisplayName      string
	Email            string
}

// AccountStore holds accounts and their sessions.
type AccountStore struct {
	pool *pgxpool.Pool
}

// NewAccountStore returns an AccountStore on pool.
func NewAccountStore(pool *pgxpool.Pool) *AccountStore {
	return &AccountStore{pool: pool}
}

// SaveSignIn creates the account if it is new, replaces its grant and adds the session.
func (s *AccountStore) SaveSignIn(ctx context.Context, signIn SignIn) error {
	accountID := signIn.Session.AccountID
	var batch pgx.Batch
	batch.Queue(`INSERT INTO accounts (id) VALUES ($1) ON CONFLICT DO NOTHING`, accountID)
	batch.Queue(`
		INSERT INTO grants (account_id, encrypted_tokens, display_name, email) VALUES ($1, $2, $3, $4)
		ON CONFLICT (account_id) DO UPDATE
		SET encrypted_tokens = $2, display_name = $3, email = $4, locked_until = DEFAULT, validated_at = DEFAULT`,
		accountID, signIn.EncryptedTokens, signIn.DisplayName, signIn.Email)
	batch.Queue(`INSERT INTO sessions (id, account_id, refresh_token_hash) VALUES ($1, $2, $3)`,
		signIn.Session.ID, accountID, signIn.RefreshTokenHash)
	batch.Queue(`DELETE FROM expiry_notices WHERE account_id = $1`, accountID)
	return s.pool.SendBatch(ctx, &batch).Close()
}

// HasSession reports whether session exists.
func (s *AccountStore) HasSession(ctx context.Context, session Session) (found bool, err error) {
	err = s.pool.QueryRow(ctx, `SELECT EXISTS (SELECT FROM sessions WHERE id = $1 AND account_id = $2)`,
		session.ID, session.AccountID).Scan(&found)
	return found, err
}

// RenewSession returns the session of a refresh token, and records that it is in use.
func (s *AccountStore) RenewSession(ctx context.Context, refreshTokenHash []byte) (Session, bool, error) {
	var session Session
	row := s.pool.QueryRow(ctx,
		`UPDATE sessions SET renewed_at = DEFAULT WHERE refresh_token_hash = $1 RETURNING id, account_id`, refreshTokenHash)
	found, err := scanOptionalRow(row, &session.ID, &session.AccountID)
	return session, found, err
}

// DeleteSession deletes session, and with the account's last session also its grant.
func (s *AccountStore) DeleteSession(ctx context.Context, session Session) error {
	var batch pgx.Batch
	// The lock makes the last statement see the session of a concurrent sign-in.
	batch.Queue(`SELECT FROM grants WHERE account_id = $1 FOR UPDATE`, session.AccountID)
	batch.Queue(`DELETE FROM sessions WHERE id = $1`, session.ID)
	batch.Queue(`
		DELETE FROM grants WHERE account_id = $1 AND NOT EXISTS (SELECT FROM sessions WHERE account_id = $1)`,
		session.AccountID)
	return s.pool.SendBatch(ctx, &batch).Close()
}

// DeleteIdleSessions calls DeleteSession for each session that has not been renewed for maxIdleTime.
func (s *AccountStore) DeleteIdleSessions(ctx context.Context, maxIdleTime time.Duration) error {
	rows, _ := s.pool.Query(ctx,
		`SELECT id, account_id FROM sessions WHERE renewed_at < now() - $1::interval`, maxIdleTime)
	sessions, err := pgx.CollectRows(rows, pgx.RowToStructByPos[Session])
	if err != nil {
		return err
	}
	for _, session := range sessions {
		if err := s.DeleteSession(ctx, session); err != nil {
			return err
		}
	}
	return nil
}

// DeleteAccount deletes every row of the account.
func (s *AccountStore) DeleteAccount(ctx context.Context, accountID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM accounts WHERE id = $1`, accountID)
	return err
}
