package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

const (
	maxBodyBytes = 1 << 20
	// requestTimeout is below the app's 10 s timeout, so that the app learns the cause.
	requestTimeout = 9 * time.Second
)

var errBodyTooLarge = apierror.New(api.ErrorCodeRequestTooLarge, "request body exceeds %d bytes", maxBodyBytes)

// logFailures logs each 5xx reply by its route pattern, since a path can hold a secret id.
func logFailures(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Next()
		err := c.Errors.Last()
		if err != nil && c.Writer.Status() >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
			logger.Error("request failed",
				"method", c.Request.Method, "route", c.FullPath(), "status", c.Writer.Status(), "error", err.Err)
		}
	}
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

func allowOrigins(origins []string) gin.HandlerFunc {
	options := cors.DefaultConfig()
	options.AllowOrigins = origins
	options.AddAllowHeaders("Authorization")
	options.AddExposeHeaders("Retry-After")
	return cors.New(options)
}

// limitRequest bounds the size of the body and the time of the handler.
func limitRequest(c *gin.Context) {
	if c.Request.ContentLength > maxBodyBytes {
		writeError(c, errBodyTooLarge)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	c.Next()
}
