package chat

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAllowsOneSendASecondForEachAccountAndChannel(t *testing.T) {
	limiter, start := newSendLimiter(), time.Now()
	require.Zero(t, limiter.reserveSend("account", "channel", start))
	now := start.Add(400 * time.Millisecond)

	assert.Equal(t, 600*time.Millisecond, limiter.reserveSend("account", "channel", now))
	assert.Zero(t, limiter.reserveSend("account", "other channel", now))
	assert.Zero(t, limiter.reserveSend("other account", "channel", now))
}

func TestAllowsTwentySendsInThirtySeconds(t *testing.T) {
	limiter, start := newSendLimiter(), time.Now()
	for second := range time.Duration(20) {
		require.Zero(t, limiter.reserveSend("account", "channel", start.Add(second*time.Second)))
	}

	assert.Equal(t, 5*time.Second, limiter.reserveSend("account", "other channel", start.Add(25*time.Second)))
	assert.Zero(t, limiter.reserveSend("account", "channel", start.Add(30*time.Second)))
}
