package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tallylight/server/internal/playback"
)

// PlaybackStore implements playback.Store.
type PlaybackStore struct {
	pool *pgxpool.Pool
}

// NewPlaybackStore returns a PlaybackStore on pool.
func NewPlaybackStore(pool *pgxpool.Pool) *PlaybackStore {
	return &PlaybackStore{pool: pool}
}

// InsertSource stores source for ttl.
func (s *PlaybackStore) InsertSource(ctx context.Context, id string, source playback.Source, ttl time.Duration) error {
	_, err := s.pool.Exec(ctx,
		`INSERT INTO playbacks (id, source, expires_at) VALUES ($1, $2, now() + $3)`, id, source, ttl)
	if err != nil {
		return fmt.Errorf("insert playback: %w", err)
	}
	return nil
}

// RenewSource returns a source and keeps it for at least ttl more, or returns playback.ErrExpired.
func (s *PlaybackStore) RenewSource(ctx context.Context, id string, ttl time.Duration) (playback.Source, error) {
	var source playback.Source
	row := s.pool.QueryRow(ctx, `
		UPDATE playbacks SET expires_at = greatest(expires_at, now() + $2)
		WHERE id = $1 AND expires_at > now()
		RETURNING source`, id, ttl)
	found, err := scanOptionalRow(row, &source)
	if err != nil {
		return source, fmt.Errorf("renew playback: %w", err)
	}
	if !found {
		return source, playback.ErrExpired
	}
	return source, nil
}

// DeleteExpiredSources removes the rows that RenewSource no longer returns.
func (s *PlaybackStore) DeleteExpiredSources(ctx context.Context) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM playbacks WHERE expires_at <= now()`); err != nil {
		return fmt.Errorf("delete expired playbacks: %w", err)
	}
	return nil
}
