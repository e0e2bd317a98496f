package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallylight/server/api"
)

// Client sends requests to one replica, and validates each reply against openapi.yaml.
//
// A target is a path with its query, or an absolute URL; replies of the fake platform are not
// validated. A body is nil, a string to send unchanged, or a value to encode as JSON. Redirects are
// not followed.
type Client struct {
	// URL is the base URL of the replica.
	URL string

	httpClient  *http.Client
	accessToken string
}

// Response is a complete reply.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

func newClient(baseURL string) Client {
	return Client{URL: baseURL, httpClient: &http.Client{
		Timeout:       waitTimeout,
		Transport:     &http.Transport{},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// WithToken returns a Client that sends accessToken as its bearer token.
func (c Client) WithToken(accessToken string) Client {
	c.accessToken = accessToken
	return c
}

// Get sends a GET request.
func (c Client) Get(tb testing.TB, target string) Response {
	tb.Helper()
	return c.Do(tb, c.NewRequest(tb, http.MethodGet, target, nil))
}

// Post sends a POST request.
func (c Client) Post(tb testing.TB, target string, body any) Response {
	tb.Helper()
	return c.Do(tb, c.NewRequest(tb, http.MethodPost, target, body))
}

// Put sends a PUT request.
func (c Client) Put(tb testing.TB, target string, body any) Response {
	tb.Helper()
	return c.Do(tb, c.NewRequest(tb, http.MethodPut, target, body))
}

// Delete sends a DELETE request.
func (c Client) Delete(tb testing.TB, target string) Response {
	tb.Helper()
	return c.Do(tb, c.NewRequest(tb, http.MethodDelete, target, nil))
}

// NewRequest returns a request for Do.
func (c Client) NewRequest(tb testing.TB, method, target string, body any) *http.Request {
	tb.Helper()
	if strings.HasPrefix(target, "/") {
		target = c.URL + target
	}
	request, err := http.NewRequestWithContext(tb.Context(), method, target, bytes.NewReader(encodeBody(tb, body)))
	require.NoError(tb, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+c.accessToken)
	}
	return request
}

// Do sends request and reads the whole reply.
func (c Client) Do(tb testing.TB, request *http.Request) Response {
	tb.Helper()
	httpResponse, err := c.httpClient.Do(request)
	require.NoError(tb, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(tb, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	if "http://"+request.URL.Host == c.URL {
		require.NoError(tb, validateResponse(request, response),
			"reply to %s %s violates openapi.yaml", request.Method, request.URL.Path)
	}
	return response
}

// Decode requires status 200 and returns the decoded body.
func Decode[T any](tb testing.TB, response Response) T {
	tb.Helper()
	response.RequireStatus(tb, http.StatusOK)
	return decodeJSON[T](tb, response.Body)
}

// RequireStatus fails the test unless the reply has the expected status.
func (r Response) RequireStatus(tb testing.TB, expected int) {
	tb.Helper()
	require.Equal(tb, expected, r.Status, "body: %s", r.Body)
}

// RequireError fails the test unless the reply is the expected error, which it returns.
func (r Response) RequireError(tb testing.TB, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	tb.Helper()
	r.RequireStatus(tb, expectedStatus)
	actual := decodeJSON[api.Error](tb, r.Body)
	require.Equal(tb, expectedCode, actual.Code, "message: %s", actual.Message)
	return actual
}

func encodeBody(tb testing.TB, body any) []byte {
	tb.Helper()
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return []byte(body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(tb, err)
		return encoded
	}
}

func decodeJSON[T any](tb testing.TB, encoded []byte) T {
	tb.Helper()
	var decoded T
	require.NoError(tb, json.Unmarshal(encoded, &decoded), "JSON: %s", encoded)
	return decoded
}
