package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/samber/lo"

	"tallylight/server/api"
)

// PhoneInputChannel is the notification channel of PhoneLinkStore.PublishMessage.
const PhoneInputChannel = "phone_input"

// PhoneLink lets one phone type into one field of one TV.
type PhoneLink struct {
	ID    string
	Field api.PhoneInputField
	// PhoneKeyHash is nil until a phone claims the link.
	PhoneKeyHash []byte
}

// PhoneLinkStore holds the open phone links.
type PhoneLinkStore struct {
	pool *pgxpool.Pool
}

// NewPhoneLinkStore returns a PhoneLinkStore on pool.
func NewPhoneLinkStore(pool *pgxpool.Pool) *PhoneLinkStore {
	return &PhoneLinkStore{pool: pool}
}

// CreateLink adds an unclaimed link that expires after lease.
func (s *PhoneLinkStore) CreateLink(
	ctx context.Context, linkID string, field api.PhoneInputField, lease time.Duration,
) error {
	_, err := s.pool.Exec(ctx, `INSERT INTO phone_links (id, field, expires_at) VALUES ($1, $2, now() + $3)`,
		linkID, field, lease)
	return err
}

// FindLinks returns links by id. An unknown or expired link has no entry.
func (s *PhoneLinkStore) FindLinks(ctx context.Context, linkIDs []string) (map[string]PhoneLink, error) {
	rows, _ := s.pool.Query(ctx,
		`SELECT id, field, phone_key_hash FROM phone_links WHERE id = ANY($1) AND expires_at > now()`, linkIDs)
	links, err := pgx.CollectRows(rows, pgx.RowToStructByPos[PhoneLink])
	return lo.KeyBy(links, func(link PhoneLink) string { return link.ID }), err
}

// ClaimLink sets the link's phone, unless it already has one.
func (s *PhoneLinkStore) ClaimLink(ctx context.Context, linkID string, phoneKeyHash []byte) error {
	_, err := s.pool.Exec(ctx, `UPDATE phone_links SET phone_key_hash = $2 WHERE id = $1 AND phone_key_hash IS NULL`,
		linkID, phoneKeyHash)
	return err
}

// RenewLinks deletes every expired link, then makes those of linkIDs expire after lease.
func (s *PhoneLinkStore) RenewLinks(ctx context.Context, linkIDs []string, lease time.Duration) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM phone_links WHERE expires_at <= now()`); err != nil {
		return err
	}
	_, err := s.pool.Exec(ctx,
		`UPDATE phone_links SET expires_at = now() + $2 WHERE id = ANY($1) AND expires_at > now()`, linkIDs, lease)
	return err
}

// DeleteLink removes a link if it exists.
func (s *PhoneLinkStore) DeleteLink(ctx context.Context, linkID string) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM phone_links WHERE id = $1`, linkID)
	return err
}

// PublishMessage sends payload, which must be under 8,000 bytes, to every replica.
func (s *PhoneLinkStore) PublishMessage(ctx context.Context, payload string) error {
	_, err := s.pool.Exec(ctx, `SELECT pg_notify($1, $2)`, PhoneInputChannel, payload)
	return err
}
