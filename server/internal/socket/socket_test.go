package socket

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const previewOrigin = "http://localhost:8081"

func startServer(t *testing.T, handle func(*Conn)) (upgrader *Upgrader, baseURL string) {
	t.Helper()
	upgrader = NewUpgrader([]string{previewOrigin}, slog.New(slog.DiscardHandler))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		upgrader.Serve(writer, request, handle)
	}))
	t.Cleanup(server.Close)
	return upgrader, server.URL
}

// dialServer returns a nil client if the handshake is refused.
func dialServer(t *testing.T, baseURL string, header http.Header) (client *websocket.Conn, status int) {
	t.Helper()
	client, response, err := new(websocket.Dialer).DialContext(t.Context(), "ws"+baseURL[len("http"):], header)
	require.NotNil(t, response, err)
	defer response.Body.Close()
	if client != nil {
		t.Cleanup(func() { client.Close() })
	}
	return client, response.StatusCode
}

func connectClient(t *testing.T, handle func(*Conn)) *websocket.Conn {
	t.Helper()
	_, baseURL := startServer(t, handle)
	client, _ := dialServer(t, baseURL, nil)
	return client
}

// readFrames reads until the server closes the connection.
func readFrames[T any](client *websocket.Conn) (frames [][]T) {
	for {
		var frame []T
		if client.ReadJSON(&frame) != nil {
			return frames
		}
		frames = append(frames, frame)
	}
}

// echoEventType sends the type of the first event back.
func echoEventType(conn *Conn) {
	if event, err := conn.Receive(); err == nil {
		conn.Send(event)
	}
}

func TestBurstArrivesInOrderInFewerFramesThanEvents(t *testing.T) {
	expected := lo.Range(200)
	client := connectClient(t, func(conn *Conn) {
		for _, event := range expected {
			conn.Send(event)
		}
	})

	frames := readFrames[int](client)

	assert.Equal(t, expected, slices.Concat(frames...))
	assert.Less(t, len(frames), 20)
}

func TestPingIsAnsweredWithoutReachingTheHandler(t *testing.T) {
	client := connectClient(t, echoEventType)

	require.NoError(t, client.WriteJSON(Event{Type: "ping"}))
	require.NoError(t, client.WriteJSON(Event{Type: "join"}))

	assert.Equal(t, []Event{{Type: "pong"}, {Type: "join"}}, slices.Concat(readFrames[Event](client)...))
}

func TestMessageLimitIsFourKilobytes(t *testing.T) {
	for byteCount, expectedFrameCount := range map[int]int{4096: 1, 4097: 0} {
		client := connectClient(t, echoEventType)

		require.NoError(t, client.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, "%*s", byteCount, `{"type":"a"}`)))

		assert.Len(t, readFrames[Event](client), expectedFrameCount)
	}
}

func TestClientThatNeverReadsIsDisconnected(t *testing.T) {
	event, sentCounts := Encode(strings.Repeat("a", 1000)), make(chan int)

	client := connectClient(t, func(conn *Conn) {
		count := 0
		for ; conn.Context().Err() == nil; count++ {
			conn.SendEncoded(event)
		}
		sentCounts <- count
	})

	sentCount := <-sentCounts
	assert.Less(t, len(slices.Concat(readFrames[string](client)...)), sentCount)
}

func TestPanicOfAHandlerOnlyClosesItsConnection(t *testing.T) {
	client := connectClient(t, func(*Conn) { panic("nil map") })

	assert.Empty(t, readFrames[Event](client))
}

func TestShutdownWaitsForTheHandlerOfAnOpenConnection(t *testing.T) {
	var hasCleanedUp atomic.Bool
	isOpen := make(chan struct{})
	upgrader, baseURL := startServer(t, func(conn *Conn) {
		defer hasCleanedUp.Store(true)
		close(isOpen)
		echoEventType(conn)
	})
	dialServer(t, baseURL, nil)
	<-isOpen

	upgrader.Shutdown()

	assert.True(t, hasCleanedUp.Load())
}

func TestHandshakeRefusesOnlyAForeignOrigin(t *testing.T) {
	for origin, expected := range map[string]int{
		previewOrigin:            http.StatusSwitchingProtocols,
		"https://tv.example.com": http.StatusSwitchingProtocols,
		"https://other.example":  http.StatusForbidden,
	} {
		_, baseURL := startServer(t, echoEventType)

		_, actual := dialServer(t, baseURL, http.Header{"Origin": {origin}, "Host": {"tv.example.com"}})

		assert.Equal(t, expected, actual, origin)
	}
}
