package chat

import (
	"slices"
	"time"

	"github.com/maypok86/otter/v2"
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
	sendsByAccountID *otter.Cache[string, []sendRecord]
}

type sendRecord struct {
	channelID string
	sentAt    time.Time
}

func newSendLimiter() *sendLimiter {
	return &sendLimiter{sendsByAccountID: otter.Must(&otter.Options[string, []sendRecord]{MaximumSize: 100_000})}
}

// reserveSend records a send and returns 0, or else returns the delay after which one is allowed.
func (l *sendLimiter) reserveSend(accountID, channelID string, now time.Time) time.Duration {
	var delay time.Duration
	l.sendsByAccountID.Compute(accountID, func(sends []sendRecord, _ bool) ([]sendRecord, otter.ComputeOp) {
		sends = slices.DeleteFunc(sends, func(send sendRecord) bool { return now.Sub(send.sentAt) >= sendWindow })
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
		return sends, otter.WriteOp
	})
	return delay
}
