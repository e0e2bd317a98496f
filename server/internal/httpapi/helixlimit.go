package httpapi

import (
	"fmt"
	"regexp"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"
	"golang.org/x/time/rate"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
)

const (
	// helixLimiterTTL is long enough for a bucket to refill from a negative token count.
	helixLimiterTTL = 10 * time.Minute
	// maxHelixRequestsPerRoute is about the cost of an uncached GET /live, the most expensive route.
	maxHelixRequestsPerRoute = 15
)

// helixRoutePattern matches the route groups in which a handler can call Helix with the app token.
var helixRoutePattern = regexp.MustCompile(`^/(live|featured|games|channels|search|follows|emotes|playback$)`)

// helixLimiter is one client's share of the app token's rate limit.
type helixLimiter struct {
	// bucket loses a token for each Helix request that the client causes, so none for a cached reply.
	bucket *rate.Limiter
	// handlers bounds the client's concurrent requests, and so how far they can exceed the bucket.
	handlers *semaphore.Weighted
}

func newHelixLimiter(requestsPerMinute int) helixLimiter {
	return helixLimiter{
		bucket:   rate.NewLimiter(rate.Limit(requestsPerMinute)/60, requestsPerMinute),
		handlers: semaphore.NewWeighted(int64(max(1, requestsPerMinute/maxHelixRequestsPerRoute))),
	}
}

// requireToken returns an error with api.ErrorCodeRateLimited unless the bucket has a token.
func (l helixLimiter) requireToken() error {
	now := time.Now()
	delaySec := (1 - l.bucket.TokensAt(now)) / float64(l.bucket.Limit())
	if delaySec <= 0 {
		return nil
	}
	err := apierror.NewRateLimited(now.Add(time.Duration(delaySec * float64(time.Second))))
	err.Message = fmt.Sprintf("the client address has used its %d Helix requests a minute", l.bucket.Burst())
	return err
}

// limitHelixRate keeps one client from exhausting the app token's rate limit, which all viewers share.
// A load that has started is never refused, since other clients may be waiting for it: the token count
// goes negative instead, which delays the client's next request.
func limitHelixRate(requestsPerMinute int) gin.HandlerFunc {
	limiters := cache.NewMap[helixLimiter](maxTrackedClients, helixLimiterTTL)
	return func(c *gin.Context) {
		if !helixRoutePattern.MatchString(c.FullPath()) {
			return
		}
		limiter := limiters.GetOrCreate(getClientKey(c), func() helixLimiter { return newHelixLimiter(requestsPerMinute) })
		ctx := c.Request.Context()
		if err := limiter.handlers.Acquire(ctx, 1); err != nil {
			writeError(c, err)
			return
		}
		defer limiter.handlers.Release(1)
		if err := limiter.requireToken(); err != nil {
			writeError(c, err)
			return
		}
		c.Request = c.Request.WithContext(twitch.WithAppRequestHook(ctx, func() { limiter.bucket.Reserve() }))
		c.Next()
	}
}
