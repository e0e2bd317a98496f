// Package upstream sends HTTP requests to other services, bounded in time and size.
package upstream

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"time"
)

const (
	// requestTimeout leaves time for two sequential calls within the app's 10 s timeout.
	requestTimeout      = 4 * time.Second
	maxReplyBytes       = 16 << 20
	maxIdleConnsPerHost = 128
	pingInterval        = 10 * time.Second
)

// ErrUnavailable matches every failure of an upstream service.
var ErrUnavailable = errors.New("upstream unavailable")

// StatusError is a reply whose status is not 2xx.
type StatusError struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

func (e *StatusError) Error() string { return fmt.Sprintf("upstream status %d", e.StatusCode) }

func (e *StatusError) Unwrap() error { return ErrUnavailable }

// HasStatus reports whether err wraps a StatusError with statusCode.
func HasStatus(err error, statusCode int) bool {
	statusErr, ok := errors.AsType[*StatusError](err)
	return ok && statusErr.StatusCode == statusCode
}

// NewHTTPClient returns the client that all upstream calls share.
func NewHTTPClient() *http.Client {
	return &http.Client{
		Timeout: requestTimeout,
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			ForceAttemptHTTP2:   true,
			MaxIdleConnsPerHost: maxIdleConnsPerHost,
			IdleConnTimeout:     90 * time.Second,
			// A request's timeout ends neither its dial nor the HTTP/2 connection that later requests share.
			DialContext:         (&net.Dialer{Timeout: requestTimeout}).DialContext,
			TLSHandshakeTimeout: requestTimeout,
			HTTP2:               &http.HTTP2Config{SendPingTimeout: pingInterval, PingTimeout: requestTimeout},
		},
	}
}

// Fetch returns the body of a 2xx reply. Its errors omit the URL, which can hold a token.
func Fetch(client *http.Client, request *http.Request) ([]byte, error) {
	response, err := client.Do(request)
	if err != nil {
		if urlErr, ok := errors.AsType[*url.Error](err); ok {
			err = urlErr.Err
		}
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(http.MaxBytesReader(nil, response.Body, maxReplyBytes))
	if err != nil {
		return nil, fmt.Errorf("%w: read reply: %w", ErrUnavailable, err)
	}
	if response.StatusCode < 200 || response.StatusCode > 299 {
		return nil, &StatusError{StatusCode: response.StatusCode, Header: response.Header, Body: body}
	}
	return body, nil
}

// FetchJSON decodes the body of a 2xx reply.
func FetchJSON[T any](client *http.Client, request *http.Request) (T, error) {
	var reply T
	body, err := Fetch(client, request)
	if err != nil {
		return reply, err
	}
	if err := json.Unmarshal(body, &reply); err != nil {
		return reply, fmt.Errorf("%w: decode reply: %w", ErrUnavailable, err)
	}
	return reply, nil
}
