package fakeplatform

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

// reply is a status with a body: nil, a playlist, or a value to encode as JSON.
type reply struct {
	status int
	body   any
}

func newOKReply(body any) reply {
	return reply{http.StatusOK, body}
}

// handleLocked runs buildReply with the mutex held, and releases it before writing to the client.
func (p *Platform) handleLocked(buildReply func(*gin.Context) reply) gin.HandlerFunc {
	buildLocked := func(c *gin.Context) reply {
		p.mutex.Lock()
		defer p.mutex.Unlock()
		return buildReply(c)
	}
	return func(c *gin.Context) {
		result := buildLocked(c)
		switch body := result.body.(type) {
		case nil:
			c.Status(result.status)
		case playlist:
			c.Data(result.status, "application/vnd.apple.mpegurl", []byte(body))
		default:
			c.JSON(result.status, body)
		}
	}
}

// formatEach returns the wire form of each item. The result is never nil, so it encodes as an array.
func formatEach[T any](items []T, format func(T) gin.H) []gin.H {
	formatted := make([]gin.H, len(items))
	for index, item := range items {
		formatted[index] = format(item)
	}
	return formatted
}

func formatTime(instant time.Time) string {
	return instant.UTC().Format(time.RFC3339)
}
