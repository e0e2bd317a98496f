package testserver

import (
	"encoding/json"
	"errors"
	"net"
	"net/http"
	"reflect"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/socket"
)

// Socket is a client's WebSocket. It reads from the network only while a test waits for an event.
type Socket struct {
	Conn *websocket.Conn

	// unreadEvents is the rest of the last frame.
	unreadEvents []json.RawMessage
}

// Dial opens the WebSocket at path until the test ends. It sends no token.
func (c Client) Dial(tb testing.TB, path string) *Socket {
	tb.Helper()
	return c.DialWithHeader(tb, path, nil)
}

// DialWithHeader is Dial with header in the handshake.
func (c Client) DialWithHeader(tb testing.TB, path string, header http.Header) *Socket {
	tb.Helper()
	socketURL := "ws" + strings.TrimPrefix(c.URL, "http") + path
	conn, response, err := new(websocket.Dialer).DialContext(tb.Context(), socketURL, header)
	require.NoError(tb, err)
	defer response.Body.Close()
	tb.Cleanup(func() { conn.Close() })
	return &Socket{Conn: conn}
}

// DialWithToken opens the WebSocket at path, and sends the Client's token in an authenticate event.
func (c Client) DialWithToken(tb testing.TB, path string) *Socket {
	tb.Helper()
	opened := c.Dial(tb, path)
	opened.Send(tb, api.AuthenticateEvent{Type: api.AuthenticateEventTypeAuthenticate, AccessToken: c.accessToken})
	return opened
}

// Send writes one event: a string unchanged, or any other value as JSON.
func (s *Socket) Send(tb testing.TB, event any) {
	tb.Helper()
	require.NoError(tb, s.Conn.WriteMessage(websocket.TextMessage, encodeBody(tb, event)))
}

// ReadNextEvent waits for the next event of any type.
func (s *Socket) ReadNextEvent(tb testing.TB) socket.Event {
	tb.Helper()
	event, err := s.readEventBefore(tb, time.Now().Add(waitTimeout))
	require.NoError(tb, err, "wait for an event")
	return event
}

// ReadEvent skips events until one has eventType, and decodes it. When openapi.yaml has a schema
// with the name of T, the event must match it.
func ReadEvent[T any](tb testing.TB, s *Socket, eventType string) T {
	tb.Helper()
	deadline := time.Now().Add(waitTimeout)
	for {
		event, err := s.readEventBefore(tb, deadline)
		require.NoError(tb, err, "wait for an event of type %q", eventType)
		if event.Type != eventType {
			continue
		}
		if schema, found := contract.Components.Schemas[reflect.TypeFor[T]().Name()]; found {
			require.NoError(tb, validateJSON(schema, event.JSON), "event violates openapi.yaml")
		}
		return decodeJSON[T](tb, event.JSON)
	}
}

// RequireClosed skips events until the server closes the connection.
func (s *Socket) RequireClosed(tb testing.TB) {
	tb.Helper()
	deadline := time.Now().Add(waitTimeout)
	var err error
	for err == nil {
		_, err = s.readEventBefore(tb, deadline)
	}
	netErr, isNetErr := errors.AsType[net.Error](err)
	require.False(tb, isNetErr && netErr.Timeout(), "socket is still open after %s", waitTimeout)
}

func (s *Socket) readEventBefore(tb testing.TB, deadline time.Time) (socket.Event, error) {
	tb.Helper()
	for len(s.unreadEvents) == 0 {
		require.NoError(tb, s.Conn.SetReadDeadline(deadline))
		_, frame, err := s.Conn.ReadMessage()
		if err != nil {
			return socket.Event{}, err
		}
		s.unreadEvents = decodeJSON[[]json.RawMessage](tb, frame)
	}
	event := decodeJSON[socket.Event](tb, s.unreadEvents[0])
	event.JSON, s.unreadEvents = s.unreadEvents[0], s.unreadEvents[1:]
	return event, nil
}
