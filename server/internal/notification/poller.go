package notification

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/follow"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/workqueue"
)

const (
	// pollConcurrency gives one replica about 600 accounts a second at 100 ms of upstream latency.
	pollConcurrency = 64
	pollTimeout     = 30 * time.Second
	// retryDelay follows a poll that failed, or whose replica stopped. It outlasts Twitch's rate limit window.
	retryDelay = minPollMinutes * time.Minute
	// retention is the maximum length of a stream on Twitch, after which nothing about it still holds.
	retention = 48 * time.Hour
)

// Poller compares each registered account's followed streams with its snapshots. Replicas share the
// accounts through claims, and hold no database connection while they wait for Twitch.
type Poller struct {
	Store   *postgres.PollStore
	Follows *follow.Service

	// runMutex keeps a scheduled run from claiming the accounts that PollAllAccounts has to wait for.
	runMutex sync.Mutex
}

// PollDueAccounts polls the accounts whose interval has elapsed. A failed account changes nothing and
// does not stop the others; the first error is returned.
func (p *Poller) PollDueAccounts(ctx context.Context) error {
	p.runMutex.Lock()
	defer p.runMutex.Unlock()
	return p.pollClaims(ctx)
}

// PollAllAccounts is PollDueAccounts for every registered account, whatever its interval.
func (p *Poller) PollAllAccounts(ctx context.Context) error {
	p.runMutex.Lock()
	defer p.runMutex.Unlock()
	if err := p.Store.MarkPollsDue(ctx); err != nil {
		return err
	}
	return p.pollClaims(ctx)
}

// DeleteExpiredRows deletes the notifications and snapshots that can no longer matter.
func (p *Poller) DeleteExpiredRows(ctx context.Context) error {
	return p.Store.DeleteExpiredRows(ctx, retention)
}

func (p *Poller) pollClaims(ctx context.Context) error {
	claimPolls := func(limit int) ([]postgres.PollClaim, error) { return p.Store.ClaimPolls(ctx, limit, retryDelay) }
	return workqueue.ProcessAll(pollConcurrency, claimPolls, func(claim postgres.PollClaim) error {
		if err := p.pollAccount(ctx, claim); err != nil && !apierror.HasCode(err, api.ErrorCodeSignInExpired) {
			return fmt.Errorf("poll account %q: %w", claim.AccountID, err)
		}
		return nil
	})
}

func (p *Poller) pollAccount(ctx context.Context, claim postgres.PollClaim) error {
	ctx, cancel := context.WithTimeout(ctx, pollTimeout)
	defer cancel()
	streams, err := p.Follows.FetchStreams(ctx, claim.AccountID)
	if err != nil {
		return err
	}
	snapshots, err := p.Store.ListSnapshots(ctx, claim.AccountID)
	if err != nil {
		return err
	}
	updated, changes := diffSnapshots(snapshots, streams)
	if !claim.HasBaseline || len(changes) == 0 {
		return p.Store.CommitPoll(ctx, claim, updated, nil)
	}
	// A stream also enters the list when its channel is followed. Only the time of the follow tells the
	// two apart, so only a poll with changes needs this second request.
	follows, err := p.Follows.FetchRecentFollows(ctx, claim.AccountID)
	if err != nil {
		return err
	}
	followedChanges := lo.FilterMap(changes, func(item change, _ int) (postgres.StreamChange, bool) {
		return item.StreamChange, follows.HasFollowedSince(item.Stream.ChannelID, item.since)
	})
	return p.Store.CommitPoll(ctx, claim, updated, followedChanges)
}
