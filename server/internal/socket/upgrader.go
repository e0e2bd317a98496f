package socket

import (
	"context"
	"net/http"
	"slices"
	"sync"

	"github.com/gorilla/websocket"

	"tallylight/server/api"
)

// Upgrader turns requests into connections.
type Upgrader struct {
	upgrader websocket.Upgrader
	shutdown chan struct{}
	handlers sync.WaitGroup
}

// NewUpgrader returns an Upgrader that accepts allowedOrigins and requests without an origin.
func NewUpgrader(allowedOrigins []string) *Upgrader {
	return &Upgrader{
		shutdown: make(chan struct{}),
		upgrader: websocket.Upgrader{
			WriteBufferPool: &sync.Pool{},
			Error:           writeHandshakeError,
			CheckOrigin: func(request *http.Request) bool {
				origin := request.Header.Get("Origin")
				// React Native sends the server's own address as the origin.
				isSameOrigin := origin == "https://"+request.Host || origin == "http://"+request.Host
				return origin == "" || isSameOrigin || slices.Contains(allowedOrigins, origin)
			},
		},
	}
}

// Serve upgrades request, runs handle and closes the connection. It replies to a refused handshake itself.
func (u *Upgrader) Serve(writer http.ResponseWriter, request *http.Request, handle func(*Conn)) {
	// Counted before the hijack, after which http.Server.Shutdown no longer waits for the request.
	u.handlers.Add(1)
	defer u.handlers.Done()
	ws, err := u.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return
	}
	// A connection outlives the timeout of its request.
	conn := openConn(context.WithoutCancel(request.Context()), ws, u.shutdown)
	defer conn.Close()
	handle(conn)
}

// Shutdown ends every connection and waits for its handler. http.Server.Shutdown
// does neither, and must come first.
func (u *Upgrader) Shutdown() {
	close(u.shutdown)
	u.handlers.Wait()
}

func writeHandshakeError(writer http.ResponseWriter, _ *http.Request, status int, reason error) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// A failed write means that the client has disconnected.
	_, _ = writer.Write(Encode(api.Error{Code: api.ErrorCodeInvalidRequest, Message: reason.Error()}))
}
