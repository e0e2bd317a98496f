package socket

import (
	"log/slog"
	"net/http"
	"runtime/debug"
	"slices"
	"sync"

	"github.com/gorilla/websocket"

	"tallylight/server/api"
)

// readBufferBytes holds a usual event. A longer one takes several reads.
const readBufferBytes = 512

// Upgrader turns requests into connections.
type Upgrader struct {
	logger   *slog.Logger
	upgrader websocket.Upgrader
	shutdown chan struct{}
	handlers sync.WaitGroup
}

// NewUpgrader returns an Upgrader that accepts allowedOrigins and requests without an origin.
func NewUpgrader(allowedOrigins []string, logger *slog.Logger) *Upgrader {
	return &Upgrader{
		logger:   logger,
		shutdown: make(chan struct{}),
		upgrader: websocket.Upgrader{
			ReadBufferSize:  readBufferBytes,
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

// Serve upgrades request and starts handle, at whose end the connection closes. It replies to a
// refused handshake itself, and then returns false.
func (u *Upgrader) Serve(writer http.ResponseWriter, request *http.Request, handle func(*Conn)) bool {
	// Counted before the hijack, after which http.Server.Shutdown no longer waits for the request.
	u.handlers.Add(1)
	defer u.handlers.Done()

	ws, err := u.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return false
	}
	// A new goroutine frees the request's buffers and stack.
	u.handlers.Go(func() { u.runHandler(openConn(ws, u.shutdown), handle) })
	return true
}

func (u *Upgrader) runHandler(conn *Conn, handle func(*Conn)) {
	defer conn.Close()
	defer func() {
		if recovered := recover(); recovered != nil {
			u.logger.Error("socket handler panicked", "error", recovered, "stack", string(debug.Stack()))
		}
	}()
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
