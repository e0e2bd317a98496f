// Package cache keeps upstream results in memory and shares one load among concurrent callers.
//
// Its generic types are thin wrappers, because every importing package compiles generic code again
// for each type argument.
package cache

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"time"

	"golang.org/x/sync/singleflight"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

const (
	// loadTimeout is below the app's 10 s timeout, so that the app learns the cause of a failure.
	loadTimeout = 8 * time.Second
	// refreshTimeout is how long a caller waits for a load before it takes the stale value.
	refreshTimeout = 3 * time.Second
	// maxRetryDelay is how long a stale value is returned without a new load after one has failed.
	maxRetryDelay = 5 * time.Second
)

// Options configures a Cache.
type Options struct {
	MaxEntries uint64
	// TTL is how long a value is returned without loading it again.
	TTL time.Duration
	// StaleTTL is how long after TTL a value is still returned while its source is unavailable.
	StaleTTL time.Duration
}

// Cache holds values by key. Callers share the values and must not modify them.
type Cache[V any] struct {
	untyped untypedCache
}

type untypedCache struct {
	options Options
	entries Map[entry]
	loads   singleflight.Group
}

type entry struct {
	value     any
	refreshAt time.Time
	expiresAt time.Time
}

type loadFunc func(context.Context) (any, error)

// New returns an empty Cache.
func New[V any](options Options) *Cache[V] {
	entries := NewMap[entry](options.MaxEntries, options.TTL+options.StaleTTL)
	return &Cache[V]{untyped: untypedCache{options: options, entries: entries}}
}

// Get returns the value of key, and calls load when it is missing or older than the TTL.
// An error is never cached.
func (c *Cache[V]) Get(ctx context.Context, key string, load func(context.Context) (V, error)) (V, error) {
	result, err := c.untyped.getValue(ctx, key, func(ctx context.Context) (any, error) { return load(ctx) })
	value, _ := result.(V)
	return value, err
}

func (c *untypedCache) getValue(ctx context.Context, key string, load loadFunc) (any, error) {
	cached, _ := c.entries.Get(key)
	switch now := time.Now(); {
	case !now.Before(cached.expiresAt):
		return c.awaitLoad(ctx, key, load)
	case now.Before(cached.refreshAt):
		return cached.value, nil
	}
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	value, err := c.awaitLoad(ctx, key, load)
	if isOutage(err) {
		return cached.value, nil
	}
	return value, err
}

// awaitLoad starts or joins the load of key. The load continues when ctx ends, for the other callers.
func (c *untypedCache) awaitLoad(ctx context.Context, key string, load loadFunc) (any, error) {
	select {
	case result := <-c.loads.DoChan(key, func() (any, error) { return c.loadEntry(ctx, key, load) }):
		return result.Val, result.Err
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}

func (c *untypedCache) loadEntry(ctx context.Context, key string, load loadFunc) (any, error) {
	// Another load can finish between the lookup in Get and the start of this one.
	cached, found := c.entries.Get(key)
	if time.Now().Before(cached.refreshAt) {
		return cached.value, nil
	}
	value, err := runLoad(ctx, load)
	if err == nil {
		refreshAt := time.Now().Add(c.options.TTL)
		c.entries.Set(key, entry{value: value, refreshAt: refreshAt, expiresAt: refreshAt.Add(c.options.StaleTTL)})
	} else if found && isOutage(err) {
		cached.refreshAt = time.Now().Add(min(c.options.TTL, maxRetryDelay, time.Until(cached.expiresAt)))
		c.entries.Set(key, cached)
	}
	return value, err
}

// runLoad turns a panic into an error, since a load runs outside the router's recovery.
func runLoad(ctx context.Context, load loadFunc) (value any, err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("load panicked: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
	defer cancel()
	return load(ctx)
}

// isOutage reports whether a load failed without an answer, such as that its subject no longer exists.
func isOutage(err error) bool {
	_, isAnswer := errors.AsType[*apierror.Error](err)
	return errors.Is(err, upstream.ErrUnavailable) || (err != nil && !isAnswer)
}
