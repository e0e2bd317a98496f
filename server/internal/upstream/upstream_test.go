package upstream

import (
	"crypto/rand"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// fetchFromHandler sends a request with a token in its URL to a server that runs handler.
func fetchFromHandler(t *testing.T, handler http.HandlerFunc) (map[string]int, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.URL+"?token=hunter2", nil)
	require.NoError(t, err)
	return FetchJSON[map[string]int](server.Client(), request)
}

func TestFailureStatusKeepsItsCode(t *testing.T) {
	_, err := fetchFromHandler(t, http.NotFound)

	require.ErrorIs(t, err, ErrUnavailable)
	assert.True(t, HasStatus(err, http.StatusNotFound))
}

func TestReplyAtTheSizeLimitIsDecoded(t *testing.T) {
	const body = `{"count":1}`

	actual, err := fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		fmt.Fprint(writer, body+strings.Repeat(" ", maxReplyBytes-len(body)))
	})

	require.NoError(t, err)
	assert.Equal(t, map[string]int{"count": 1}, actual)
}

func TestEndlessReplyIsRefusedAtTheSizeLimit(t *testing.T) {
	_, err := fetchFromHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		// The copy ends when the client disconnects.
		_, _ = io.Copy(writer, rand.Reader)
	})

	require.ErrorIs(t, err, ErrUnavailable)
	assert.ErrorAs(t, err, new(*http.MaxBytesError))
}

func TestErrorOfABrokenConnectionOmitsTheURL(t *testing.T) {
	_, err := fetchFromHandler(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	require.ErrorIs(t, err, ErrUnavailable)
	assert.NotContains(t, err.Error(), "hunter2")
}

func TestLenientListSkipsAMalformedElementAlone(t *testing.T) {
	var actual LenientList[int]

	require.NoError(t, json.Unmarshal([]byte(`[1, "two", 3]`), &actual))

	assert.Equal(t, LenientList[int]{1, 3}, actual)
}
