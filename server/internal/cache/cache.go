// Package cache keeps upstream results in memory and shares one load among concurrent callers.
package cache

import (
	"context"
	"errors"
	"time"

	"github.com/maypok86/otter/v2"
	"golang.org/x/sync/singleflight"

	"tallylight/server/internal/upstream"
)

// loadTimeout is below the app's 10 s timeout, so that a stale value still arrives in time.
const loadTimeout = 8 * time.Second

// Options configures a Cache.
type Options struct {
	MaxEntries int
	// TTL is how long a value is returned without loading it again.
	TTL time.Duration
	// StaleTTL is how long after TTL a value is still returned while its upstream is unavailable.
	StaleTTL time.Duration
}

// Cache holds values by key. Callers share the values and must not modify them.
type Cache[V any] struct {
	ttl     time.Duration
	entries *otter.Cache[string, entry[V]]
	loads   singleflight.Group
}

type entry[V any] struct {
	value    V
	loadedAt time.Time
}

// New returns an empty Cache.
func New[V any](options Options) *Cache[V] {
	return &Cache[V]{
		ttl: options.TTL,
		entries: otter.Must(&otter.Options[string, entry[V]]{
			MaximumSize:      options.MaxEntries,
			ExpiryCalculator: otter.ExpiryWriting[string, entry[V]](options.TTL + options.StaleTTL),
		}),
	}
}

// Get returns the value of key, and calls load when it is missing or older than the TTL.
// An error is never cached.
func (c *Cache[V]) Get(ctx context.Context, key string, load func(context.Context) (V, error)) (V, error) {
	cached, found := c.entries.GetIfPresent(key)
	if found && c.isFresh(cached) {
		return cached.value, nil
	}
	result, err, _ := c.loads.Do(key, func() (any, error) { return c.loadEntry(ctx, key, load) })
	if found && errors.Is(err, upstream.ErrUnavailable) {
		return cached.value, nil
	}
	value, _ := result.(V)
	return value, err
}

// Delete removes the value of key.
func (c *Cache[V]) Delete(key string) {
	c.entries.Invalidate(key)
}

func (c *Cache[V]) loadEntry(ctx context.Context, key string, load func(context.Context) (V, error)) (V, error) {
	// Another load can finish between the lookup in Get and the start of this one.
	if cached, found := c.entries.GetIfPresent(key); found && c.isFresh(cached) {
		return cached.value, nil
	}
	// The load serves every waiting caller, so the first caller's cancellation must not end it.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	value, err := load(ctx)
	if err == nil {
		c.entries.Set(key, entry[V]{value: value, loadedAt: time.Now()})
	}
	return value, err
}

func (c *Cache[V]) isFresh(cached entry[V]) bool {
	return time.Since(cached.loadedAt) < c.ttl
}
