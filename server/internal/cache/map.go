package cache

import (
	"time"

	"github.com/jellydator/ttlcache/v3"
)

// Map holds values for a fixed time, and evicts the least recently used one when it is full. Each
// write removes the expired values, so it needs no goroutine. It is safe for concurrent use.
type Map[V any] struct {
	items *ttlcache.Cache[string, any]
}

// NewMap returns an empty Map.
func NewMap[V any](maxEntries uint64, ttl time.Duration) Map[V] {
	items := ttlcache.New(ttlcache.WithCapacity[string, any](maxEntries), ttlcache.WithTTL[string, any](ttl))
	return Map[V]{items: items}
}

// Get returns the value of key, without extending its time.
func (m Map[V]) Get(key string) (value V, found bool) {
	item := m.items.Get(key, ttlcache.WithDisableTouchOnHit[string, any]())
	if item == nil {
		return value, false
	}
	return item.Value().(V), true
}

// Set adds or replaces the value of key.
func (m Map[V]) Set(key string, value V) {
	m.items.DeleteExpired()
	m.items.Set(key, value, ttlcache.DefaultTTL)
}

// GetOrCreate returns the value of key and restarts its time, or else adds the result of create.
func (m Map[V]) GetOrCreate(key string, create func() V) V {
	item, found := m.items.GetOrSetFunc(key, func() any { return create() })
	if !found {
		m.items.DeleteExpired()
	}
	return item.Value().(V)
}
