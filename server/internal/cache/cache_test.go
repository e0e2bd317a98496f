package cache

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

const (
	testTTL      = time.Minute
	testStaleTTL = time.Hour
)

var errNotFound = apierror.New(api.ErrorCodeNotFound, "not found")

// source returns the number of each load as its value.
type source struct {
	cache     *Cache[int32]
	loadCount atomic.Int32
	delay     time.Duration
	err       error
}

func (s *source) getValue(ctx context.Context) (int32, error) {
	return s.cache.Get(ctx, "key", func(ctx context.Context) (int32, error) {
		loadNumber := s.loadCount.Add(1)
		select {
		case <-time.After(s.delay):
			return loadNumber, s.err
		case <-ctx.Done():
			return 0, ctx.Err()
		}
	})
}

func (s *source) requireValue(t *testing.T, expected int32) {
	t.Helper()
	actual, err := s.getValue(t.Context())
	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func newSource() *source {
	return &source{cache: New[int32](Options{MaxEntries: 10, TTL: testTTL, StaleTTL: testStaleTTL})}
}

// newExpiredSource returns a source whose value 1 has just reached the TTL.
func newExpiredSource(t *testing.T) *source {
	t.Helper()
	s := newSource()
	s.requireValue(t, 1)
	time.Sleep(testTTL)
	return s
}

func TestLoadsAgainOnlyAfterTheTTL(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newSource()
		s.requireValue(t, 1)

		time.Sleep(testTTL - time.Second)
		s.requireValue(t, 1)
		time.Sleep(time.Second)
		s.requireValue(t, 2)
	})
}

func TestConcurrentCallersShareOneLoad(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newSource()
		s.delay = time.Second

		actual := parallel.Times(100, func(int) int32 { return lo.Must(s.getValue(t.Context())) })

		assert.Equal(t, []int32{1}, lo.Uniq(actual))
	})
}

func TestLoadContinuesAfterItsFirstCallerLeaves(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newSource()
		s.delay = 2 * time.Second
		ctx, cancel := context.WithTimeout(t.Context(), time.Second)
		defer cancel()

		_, err := s.getValue(ctx)

		require.ErrorIs(t, err, context.DeadlineExceeded)
		s.requireValue(t, 1)
	})
}

func TestErrorIsNotCached(t *testing.T) {
	s := newSource()
	s.err = upstream.ErrUnavailable
	_, err := s.getValue(t.Context())
	require.ErrorIs(t, err, upstream.ErrUnavailable)

	s.err = nil

	s.requireValue(t, 2)
}

func TestServesAStaleValueDuringAnOutageWithoutALoadForEachCaller(t *testing.T) {
	for name, outage := range map[string]error{
		"upstream":   upstream.ErrUnavailable,
		"rate limit": errors.Join(apierror.NewRateLimited(time.Time{}), upstream.ErrUnavailable),
		"database":   errors.New("connection refused"),
	} {
		t.Run(name, func(t *testing.T) {
			synctest.Test(t, func(t *testing.T) {
				s := newExpiredSource(t)
				s.err = outage

				s.requireValue(t, 1)
				s.requireValue(t, 1)

				assert.EqualValues(t, 2, s.loadCount.Load())
			})
		})
	}
}

func TestServesAStaleValueUntilASlowLoadEnds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newExpiredSource(t)
		s.delay = refreshTimeout + time.Second

		s.requireValue(t, 1)
		s.requireValue(t, 2)
	})
}

func TestReportsAnOutageLongerThanTheStaleTTL(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newExpiredSource(t)
		s.err = upstream.ErrUnavailable
		time.Sleep(testStaleTTL - time.Second)
		s.requireValue(t, 1)
		time.Sleep(time.Second)

		_, err := s.getValue(t.Context())

		assert.ErrorIs(t, err, upstream.ErrUnavailable)
	})
}

func TestNotFoundIsNotHiddenByAStaleValue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		s := newExpiredSource(t)
		s.err = errNotFound

		_, err := s.getValue(t.Context())

		assert.ErrorIs(t, err, errNotFound)
	})
}

func TestPanicOfALoadBecomesAnError(t *testing.T) {
	_, err := newSource().cache.Get(t.Context(), "key", func(context.Context) (int32, error) { panic("nil map") })

	assert.ErrorContains(t, err, "nil map")
}
