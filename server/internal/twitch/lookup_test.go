package twitch

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

// newExpiredLookup returns a lookup whose record "1" is older than recordTTL. Its next fetch returns
// no record, and fetchErr.
func newExpiredLookup(t *testing.T, fetchErr error) *lookup[string] {
	t.Helper()
	logins := newLookup("channel", func(context.Context, []string) (map[string]string, error) {
		return map[string]string{"1": "ada"}, nil
	})
	_, err := logins.getRecord(t.Context(), "1")
	require.NoError(t, err)
	time.Sleep(recordTTL + time.Minute)
	logins.fetch = func(context.Context, []string) (map[string]string, error) { return nil, fetchErr }
	return logins
}

func TestLookupReturnsAnExpiredRecordDuringAnOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual, err := newExpiredLookup(t, upstream.ErrUnavailable).getRecord(t.Context(), "1")

		require.NoError(t, err)
		assert.Equal(t, "ada", actual)
	})
}

func TestLookupOmitsAnExpiredRecordThatTwitchHasDeleted(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, err := newExpiredLookup(t, nil).getRecord(t.Context(), "1")

		assert.True(t, apierror.HasCode(err, api.ErrorCodeNotFound))
	})
}
