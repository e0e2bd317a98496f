package twitch

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"time"

	"golang.org/x/sync/singleflight"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/upstream"
)

const (
	maxCachedRecords = 100_000
	recordTTL        = time.Hour
	// staleRecordTTL is how long a record is kept for an outage of Helix, during which playback and chat
	// still work if the channel's login is known.
	staleRecordTTL = 24 * time.Hour
	// staleRetryDelay is how long an expired record is returned without a new fetch after one has failed.
	staleRetryDelay = time.Minute
)

// lookup finds records that rarely change by their id.
type lookup[V any] struct {
	// kind names a record in an error.
	kind    string
	fetch   func(ctx context.Context, ids []string) (map[string]V, error)
	records cache.Map[cachedRecord[V]]
	loads   singleflight.Group
}

type cachedRecord[V any] struct {
	value     V
	refreshAt time.Time
}

func newLookup[V any](kind string, fetch func(context.Context, []string) (map[string]V, error)) *lookup[V] {
	return &lookup[V]{kind: kind, fetch: fetch, records: cache.NewMap[cachedRecord[V]](maxCachedRecords, staleRecordTTL)}
}

func (l *lookup[V]) setRecord(id string, record V, ttl time.Duration) {
	l.records.Set(id, cachedRecord[V]{value: record, refreshAt: time.Now().Add(ttl)})
}

// getRecords has no entry for an unknown id. With an error, it still returns the cached records.
func (l *lookup[V]) getRecords(ctx context.Context, ids []string) (map[string]V, error) {
	records, missingIDs := l.findCached(ids)
	if len(missingIDs) == 0 {
		return records, nil
	}
	_, err, _ := l.loads.Do(fmt.Sprintf("%q", missingIDs), func() (any, error) {
		// Concurrent callers share a load, so one caller's cancellation must not end it.
		return nil, l.loadMissing(context.WithoutCancel(ctx), missingIDs)
	})
	loaded, _ := l.findCached(missingIDs)
	maps.Copy(records, loaded)
	return records, err
}

// getRecord returns an error with api.ErrorCodeNotFound for an unknown id.
func (l *lookup[V]) getRecord(ctx context.Context, id string) (V, error) {
	records, err := l.getRecords(ctx, []string{id})
	record, found := records[id]
	if found {
		return record, nil
	}
	// Helix replies 400 to a malformed id.
	if err == nil || upstream.HasStatus(err, http.StatusBadRequest) {
		return record, apierror.New(api.ErrorCodeNotFound, "%s %.64q does not exist", l.kind, id)
	}
	return record, err
}

func (l *lookup[V]) findCached(ids []string) (records map[string]V, missingIDs []string) {
	records = make(map[string]V, len(ids))
	for _, id := range ids {
		if record, found := l.records.Get(id); found && time.Now().Before(record.refreshAt) {
			records[id] = record.value
		} else {
			missingIDs = append(missingIDs, id)
		}
	}
	return records, missingIDs
}

func (l *lookup[V]) loadMissing(ctx context.Context, ids []string) error {
	// Another load can finish between the caller's lookup and the start of this one.
	_, missingIDs := l.findCached(ids)
	records, err := l.fetch(ctx, missingIDs)
	for id, record := range records {
		l.setRecord(id, record, recordTTL)
	}
	if err != nil {
		for _, id := range missingIDs {
			if stale, found := l.records.Get(id); found {
				l.setRecord(id, stale.value, staleRetryDelay)
			}
		}
	}
	return err
}
