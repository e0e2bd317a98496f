package postgres

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/api"
)

// EmoteSetKey identifies an EmoteSet.
type EmoteSetKey struct {
	Source api.EmoteSource
	Scope  string
}

// EmoteSet is what one source has in one scope.
type EmoteSet struct {
	Emotes []api.Emote
	// Badges holds image URLs by badge id.
	Badges map[string]string
}

// EmoteStore shares fetched emote sets among replicas and across restarts.
type EmoteStore struct {
	pool *pgxpool.Pool
}

// NewEmoteStore returns an EmoteStore on pool.
func NewEmoteStore(pool *pgxpool.Pool) *EmoteStore {
	return &EmoteStore{pool: pool}
}

// FindSet returns false if the set of key is missing or has expired.
func (s *EmoteStore) FindSet(ctx context.Context, key EmoteSetKey) (EmoteSet, bool, error) {
	var set EmoteSet
	row := s.pool.QueryRow(ctx,
		`SELECT emotes, badges FROM emote_sets WHERE source = $1 AND scope = $2 AND expires_at > now()`,
		key.Source, key.Scope)
	found, err := scanOptionalRow(row, &set.Emotes, &set.Badges)
	return set, found, err
}

// SaveSet inserts or replaces the set of key.
func (s *EmoteStore) SaveSet(ctx context.Context, key EmoteSetKey, set EmoteSet, ttl time.Duration) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO emote_sets (source, scope, emotes, badges, expires_at)
		VALUES ($1, $2, $3, $4, now() + $5::interval)
		ON CONFLICT (source, scope) DO UPDATE
		SET emotes = excluded.emotes, badges = excluded.badges, expires_at = excluded.expires_at`,
		key.Source, key.Scope, set.Emotes, set.Badges, ttl)
	return err
}

// DeleteExpiredSets removes the sets that FindSet no longer returns.
func (s *EmoteStore) DeleteExpiredSets(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM emote_sets WHERE expires_at <= now()`)
	return err
}
