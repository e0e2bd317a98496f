// Package apierror defines the errors that reach the app with their own code.
package apierror

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/upstream"
)

// ErrInvalidCursor refuses a cursor that the server did not issue.
var ErrInvalidCursor = New(api.ErrorCodeInvalidRequest, "cursor is not a nextCursor of this list")

// Error is a failure whose code and message are safe to send to the app.
type Error struct {
	Code    api.ErrorCode
	Message string
	// ResetAt is set only with api.ErrorCodeRateLimited.
	ResetAt time.Time
}

func (e *Error) Error() string { return e.Message }

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewRateLimited returns the Error of a request that may be repeated at resetAt.
func NewRateLimited(resetAt time.Time) *Error {
	return &Error{Code: api.ErrorCodeRateLimited, Message: "rate limit exceeded", ResetAt: resetAt}
}

// HasCode reports whether err wraps an Error with code.
func HasCode(err error, code api.ErrorCode) bool {
	apiErr, ok := errors.AsType[*Error](err)
	return ok && apiErr.Code == code
}

// Classify returns what the app may know about err.
func Classify(err error) *Error {
	if apiErr, ok := errors.AsType[*Error](err); ok {
		return apiErr
	}
	if errors.Is(err, upstream.ErrUnavailable) || errors.Is(err, context.DeadlineExceeded) {
		return New(api.ErrorCodeUpstreamUnavailable, "an upstream service is unavailable")
	}
	return New(api.ErrorCodeInternal, "internal server error")
}
