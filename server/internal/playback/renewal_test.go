package playback

import (
	"context"
	"net"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
)

// stubStore holds a stream for every id, unless err is set.
type stubStore struct {
	Store
	err error
}

func (s *stubStore) RenewSource(context.Context, string, time.Duration) (Source, error) {
	return Source{Kind: api.ContentKindLive}, s.err
}

func TestRenewalEndsAPlaybackThatExpiredButNotOneWhoseDatabaseIsDown(t *testing.T) {
	for renewalErr, expected := range map[error]error{ErrExpired: ErrExpired, net.ErrClosed: nil} {
		synctest.Test(t, func(t *testing.T) {
			store := &stubStore{}
			service := NewService(nil, store, "")
			_, err := service.GetPlayback(t.Context(), "id")
			require.NoError(t, err)
			store.err = renewalErr
			time.Sleep(2 * renewalInterval)

			_, err = service.GetPlayback(t.Context(), "id")

			assert.Equal(t, expected, err)
		})
	}
}
