package twitch

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"time"

	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

const (
	// maxPageSize is Helix's limit both for `first` and for the values of a repeated parameter.
	maxPageSize = 100
	// defaultRateLimitDelay applies to a 429 without a usable Ratelimit-Reset header.
	defaultRateLimitDelay = 5 * time.Second
	// maxRateLimitDelay is the time in which Twitch refills a bucket. It bounds the effect of clock skew.
	maxRateLimitDelay = time.Minute
)

// TokenSource supplies the bearer token of Helix calls.
type TokenSource interface {
	// GetAccessToken returns a valid token. rejectedToken is empty, or the token to which Twitch
	// just replied 401, which must then be replaced.
	GetAccessToken(ctx context.Context, rejectedToken string) (string, error)
}

type helixRequest struct {
	tokens TokenSource
	// method defaults to GET.
	method string
	path   string
	query  url.Values
	// body is JSON, or nil.
	body []byte
}

type helixPage[T any] struct {
	Data       []T `json:"data"`
	Pagination struct {
		Cursor string `json:"cursor"`
	} `json:"pagination"`
	// Total is the length of the whole list. Only the lists of follows have it.
	Total int `json:"total"`
}

// callHelix sends request. As Twitch advises, it retries once after a 401 or a 503. A POST is
// not repeated after a 503, since it may have taken effect.
func callHelix[T any](ctx context.Context, c *Client, request helixRequest) (helixPage[T], error) {
	token, err := request.tokens.GetAccessToken(ctx, "")
	if err != nil {
		return helixPage[T]{}, err
	}
	page, err := sendHelix[T](ctx, c, request, token)
	switch {
	case upstream.HasStatus(err, http.StatusUnauthorized):
		if token, err = request.tokens.GetAccessToken(ctx, token); err == nil {
			page, err = sendHelix[T](ctx, c, request, token)
		}
	case upstream.HasStatus(err, http.StatusServiceUnavailable) && request.method != http.MethodPost:
		page, err = sendHelix[T](ctx, c, request, token)
	}
	if err != nil {
		err = fmt.Errorf("helix %s: %w", request.path, wrapRateLimit(err))
		if request.tokens == c.appTokens {
			c.appTokens.recordRateLimit(err)
		}
		return helixPage[T]{}, err
	}
	return page, nil
}

func sendHelix[T any](ctx context.Context, c *Client, request helixRequest, token string) (helixPage[T], error) {
	requestURL := c.endpoints.HelixURL + request.path + "?" + request.query.Encode()
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, requestURL, bytes.NewReader(request.body))
	if err != nil {
		return helixPage[T]{}, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+token)
	httpRequest.Header.Set("Client-Id", c.credentials.ClientID)
	if request.body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.tokens == c.appTokens {
		callAppRequestHook(ctx)
	}
	return upstream.FetchJSON[helixPage[T]](c.httpClient, httpRequest)
}

// wrapRateLimit adds the reset time to a 429 and returns any other error unchanged.
func wrapRateLimit(err error) error {
	if !upstream.HasStatus(err, http.StatusTooManyRequests) {
		return err
	}
	resetAt, isKnown := parseRateLimitReset(err)
	if !isKnown {
		resetAt = time.Now().Add(defaultRateLimitDelay)
	}
	return fmt.Errorf("%w: %w", apierror.NewRateLimited(resetAt), err)
}

// parseRateLimitReset returns the Ratelimit-Reset header of a 429, which is in Unix seconds.
func parseRateLimitReset(err error) (resetAt time.Time, isKnown bool) {
	statusErr, ok := errors.AsType[*upstream.StatusError](err)
	if !ok || statusErr.StatusCode != http.StatusTooManyRequests {
		return time.Time{}, false
	}
	// The headers describe the bucket. While it has points, the 429 comes from another limit.
	if remaining := statusErr.Header.Get("Ratelimit-Remaining"); remaining != "" && remaining != "0" {
		return time.Time{}, false
	}
	unixSeconds, parseErr := strconv.ParseInt(statusErr.Header.Get("Ratelimit-Reset"), 10, 64)
	return time.Unix(min(unixSeconds, time.Now().Add(maxRateLimitDelay).Unix()), 0), parseErr == nil
}
