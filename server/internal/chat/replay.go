package chat

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
)

const (
	// Twitch allows an address about 100 comment requests per 10 s. These two values allow 90.
	commentRequestsPerSecond = 6
	commentRequestBurst      = 30
	maxThrottleDelay         = 3 * time.Second
	// emptyPageRetrySec exceeds the 10 s window of Twitch's limit.
	emptyPageRetrySec = 11
	maxVideoIDBytes   = 64
)

// errEmptyPage keeps a page out of the cache: Twitch's rate limit looks like a video without chat.
var errEmptyPage = errors.New("comment page is empty")

// CommentLister is the part of twitch.Client that Replay uses.
type CommentLister interface {
	ListComments(ctx context.Context, videoID string, offsetSec int) (twitch.CommentPage, error)
}

// Replay pages the recorded chat of videos.
type Replay struct {
	comments CommentLister
	limiter  *rate.Limiter
	pages    *cache.Cache[api.ReplayPage]
}

// NewReplay returns a Replay with an empty cache.
func NewReplay(comments CommentLister) *Replay {
	return &Replay{
		comments: comments,
		limiter:  rate.NewLimiter(commentRequestsPerSecond, commentRequestBurst),
		pages:    cache.New[api.ReplayPage](cache.Options{MaxEntries: 2000, TTL: 10 * time.Minute}),
	}
}

// ListMessages returns the page of a video's chat that starts at fromSec.
func (r *Replay) ListMessages(ctx context.Context, videoID string, fromSec int) (api.ReplayPage, error) {
	if fromSec < 0 || fromSec > math.MaxInt32 {
		return api.ReplayPage{}, apierror.New(api.ErrorCodeInvalidRequest,
			"from must be between 0 and %d, but is %d", math.MaxInt32, fromSec)
	}
	if len(videoID) > maxVideoIDBytes {
		return api.ReplayPage{}, apierror.New(api.ErrorCodeInvalidRequest, "videoId exceeds %d bytes", maxVideoIDBytes)
	}
	key := fmt.Sprintf("%d/%s", fromSec, videoID)
	page, err := r.pages.Get(ctx, key, func(ctx context.Context) (api.ReplayPage, error) {
		return r.fetchPage(ctx, videoID, fromSec)
	})
	if errors.Is(err, errEmptyPage) {
		return api.ReplayPage{Items: []api.ChatMessage{}, RetryAfterSec: emptyPageRetrySec}, nil
	}
	return page, err
}

func (r *Replay) fetchPage(ctx context.Context, videoID string, fromSec int) (api.ReplayPage, error) {
	throttleCtx, cancel := context.WithTimeout(ctx, maxThrottleDelay)
	defer cancel()
	// Wait fails at once if the delay would pass the deadline.
	if r.limiter.Wait(throttleCtx) != nil {
		return api.ReplayPage{}, apierror.NewRateLimited(time.Now().Add(maxThrottleDelay))
	}
	comments, err := r.comments.ListComments(ctx, videoID, fromSec)
	if err != nil {
		return api.ReplayPage{}, err
	}
	if len(comments.Messages) == 0 && !comments.HasNextPage {
		return api.ReplayPage{}, errEmptyPage
	}
	return buildReplayPage(comments, fromSec), nil
}

// buildReplayPage cuts comments to whole seconds, so that consecutive pages share no message.
// Twitch's page can end within its last second, which is therefore left to the next page. If that
// second is fromSec itself, its comments beyond one page cannot be reached and are skipped.
func buildReplayPage(comments twitch.CommentPage, fromSec int) api.ReplayPage {
	items := lo.Filter(comments.Messages, func(item api.ChatMessage, _ int) bool { return *item.OffsetSec >= fromSec })
	slices.SortStableFunc(items, func(a, b api.ChatMessage) int { return cmp.Compare(*a.OffsetSec, *b.OffsetSec) })
	if !comments.HasNextPage {
		return api.ReplayPage{Items: items}
	}
	nextOffsetSec := fromSec + 1
	if last, found := lo.Last(items); found {
		nextOffsetSec = max(nextOffsetSec, *last.OffsetSec)
	}
	items = slices.DeleteFunc(items, func(item api.ChatMessage) bool { return *item.OffsetSec >= nextOffsetSec })
	return api.ReplayPage{Items: items, NextOffsetSec: &nextOffsetSec}
}
