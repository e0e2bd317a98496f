package chat

import (
	"slices"
	"sync"
	"time"

	"tallylight/server/internal/cache"
)

// Twitch ignores an account's messages for an hour after it exceeds these limits.
const (
	sendWindow        = 30 * time.Second
	maxSendsPerWindow = 20
	// minSendInterval applies within one channel.
	minSendInterval = time.Second
)

// sendLimiter keeps a sliding window for each account. A token bucket would either exceed the
// window's limit or refuse messages that Twitch allows.
type sendLimiter struct {
	mutex            sync.Mutex
	sendsByAccountID cache.Map[[]sendRecord]
}

type sendRecord struct {
	channelID string
	sentAt    time.Time
}

func newSendLimiter() *sendLimiter {
	return &sendLimiter{sendsByAccountID: cache.NewMap[[]sendRecord](100_000, sendWindow)}
}

// reserveSend records a send and returns 0, or else returns the delay after which one is allowed.
func (l *sendLimiter) reserveSend(accountID, channelID string, now time.Time) time.Duration {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	sends, _ := l.sendsByAccountID.Get(accountID)
	sends = slices.DeleteFunc(sends, func(send sendRecord) bool { return now.Sub(send.sentAt) >= sendWindow })
	var delay time.Duration
	if len(sends) >= maxSendsPerWindow {
		delay = sendWindow - now.Sub(sends[0].sentAt)
	}
	for _, send := range sends {
		if send.channelID == channelID {
			delay = max(delay, minSendInterval-now.Sub(send.sentAt))
		}
	}
	if delay == 0 {
		sends = append(sends, sendRecord{channelID: channelID, sentAt: now})
	}
	l.sendsByAccountID.Set(accountID, sends)
	return delay
}
