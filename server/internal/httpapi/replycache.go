package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tallylight/server/internal/cache"
)

const (
	// maxReplyTTL is short because it adds to the age of the lists in a reply, and because a reply
	// can have a failed row.
	maxReplyTTL      = time.Second
	maxCachedReplies = 500
)

// ReplyCache shares an encoded reply among all who request the same URL at about the same time.
// It is only for routes whose reply does not depend on the caller.
type ReplyCache struct {
	bodies *cache.Cache[[]byte]
}

// NewReplyCache returns a ReplyCache that keeps no reply for longer than ttl.
func NewReplyCache(ttl time.Duration) *ReplyCache {
	return &ReplyCache{bodies: cache.New[[]byte](cache.Options{MaxEntries: maxCachedReplies, TTL: min(ttl, maxReplyTTL)})}
}

// writeResult replies with the cached JSON of the request's URL, or else with the result of load.
func (r *ReplyCache) writeResult(c *gin.Context, load func(context.Context) (any, error)) {
	body, err := r.bodies.Get(c.Request.Context(), c.Request.RequestURI, func(ctx context.Context) ([]byte, error) {
		result, err := load(ctx)
		if err != nil {
			return nil, err
		}
		return json.Marshal(result)
	})
	if err != nil {
		writeError(c, err)
		return
	}
	c.Data(http.StatusOK, "application/json; charset=utf-8", body)
}
