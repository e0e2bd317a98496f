// Package socket carries JSON events over WebSockets. A client message is one event, and a server
// frame is an array of events.
package socket

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"tallylight/server/api"
)

const (
	maxMessageBytes = 4 << 10
	// maxQueuedEvents is how far a reader may fall behind before it is disconnected.
	maxQueuedEvents = 4096
	// frameInterval keeps the rate of frames, which cost a TV more than events do, independent of the
	// rate of events. A queue of fullFrameEvents does not wait for it.
	frameInterval   = 100 * time.Millisecond
	fullFrameEvents = 256
	writeTimeout    = 10 * time.Second
	// idleTimeout spans several of the app's ping events.
	idleTimeout = 60 * time.Second
)

var pongEvent = []byte(`{"type":"pong"}`)

// Event is a message from the client.
type Event struct {
	Type string `json:"type"`
	// JSON is the whole message.
	JSON []byte `json:"-"`
}

// Upgrader turns requests into connections.
type Upgrader struct {
	upgrader  websocket.Upgrader
	shutdown  chan struct{}
	openConns sync.WaitGroup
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

// Upgrade opens a connection, which the caller must close. On failure it has already replied.
func (u *Upgrader) Upgrade(writer http.ResponseWriter, request *http.Request) (*Conn, error) {
	// Counted before the hijack, after which http.Server.Shutdown no longer waits for the request.
	u.openConns.Add(1)
	release := sync.OnceFunc(u.openConns.Done)
	ws, err := u.upgrader.Upgrade(writer, request, nil)
	if err != nil {
		release()
		return nil, err
	}
	ws.SetReadLimit(maxMessageBytes)
	ctx, cancel := context.WithCancel(context.WithoutCancel(request.Context()))
	conn := &Conn{
		ws:           ws,
		ctx:          ctx,
		cancel:       cancel,
		release:      release,
		hasEvents:    make(chan struct{}, 1),
		hasFullFrame: make(chan struct{}, 1),
	}
	conn.writer.Go(func() { conn.writeFrames(u.shutdown) })
	return conn, nil
}

// Shutdown ends every connection and waits until its handler has closed it. http.Server.Shutdown
// does neither, and must come first.
func (u *Upgrader) Shutdown() {
	close(u.shutdown)
	u.openConns.Wait()
}

func writeHandshakeError(writer http.ResponseWriter, _ *http.Request, status int, reason error) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	// A failed write means that the client has disconnected.
	_, _ = writer.Write(Encode(api.Error{Code: api.ErrorCodeInvalidRequest, Message: reason.Error()}))
}

// Conn is one client's connection. Sending is safe from any goroutine and never blocks.
type Conn struct {
	ws           *websocket.Conn
	ctx          context.Context
	cancel       context.CancelFunc
	release      func()
	writer       sync.WaitGroup
	hasEvents    chan struct{}
	hasFullFrame chan struct{}

	mutex sync.Mutex
	queue [][]byte
}

// Context is cancelled when the connection ends.
func (c *Conn) Context() context.Context { return c.ctx }

// Receive waits for the client's next event, and answers ping events itself.
func (c *Conn) Receive() (Event, error) {
	for {
		if err := c.ws.SetReadDeadline(time.Now().Add(idleTimeout)); err != nil {
			return Event{}, err
		}
		_, message, err := c.ws.ReadMessage()
		if err != nil {
			return Event{}, err
		}
		event := Event{JSON: message}
		if err := json.Unmarshal(message, &event); err != nil {
			return Event{}, fmt.Errorf("decode event: %w", err)
		}
		if event.Type != "ping" {
			return event, nil
		}
		c.SendEncoded(pongEvent)
	}
}

// Send queues an event.
func (c *Conn) Send(event any) {
	c.SendEncoded(Encode(event))
}

// SendEncoded queues the result of Encode, so that a broadcast is encoded once.
func (c *Conn) SendEncoded(event []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.queue) >= maxQueuedEvents {
		c.Abort()
		return
	}
	c.queue = append(c.queue, event)
	raiseSignal(c.hasEvents)
	if len(c.queue) == fullFrameEvents {
		raiseSignal(c.hasFullFrame)
	}
}

func raiseSignal(signal chan<- struct{}) {
	select {
	case signal <- struct{}{}:
	default:
	}
}

// Close writes the queued events and ends the connection.
func (c *Conn) Close() {
	c.cancel()
	c.writer.Wait()
	c.release()
}

// Abort ends the connection at once, without the queued events. Its handler must still call Close.
func (c *Conn) Abort() {
	c.ws.Close()
	c.cancel()
}

// Encode returns the JSON of event. It panics on a type that JSON cannot represent.
func Encode(event any) []byte {
	encoded, err := json.Marshal(event)
	if err != nil {
		panic(fmt.Errorf("encode event of type %T: %w", event, err))
	}
	return encoded
}

func (c *Conn) writeFrames(shutdown <-chan struct{}) {
	defer c.ws.Close()
	defer c.cancel()
	nextFrame := time.NewTimer(frameInterval)
	for isOpen := true; isOpen; {
		select {
		case <-c.hasEvents:
		case <-c.ctx.Done():
			isOpen = false
		case <-shutdown:
			isOpen = false
		}
		if err := c.flushQueue(); err != nil {
			return
		}
		nextFrame.Reset(frameInterval)
		select {
		case <-nextFrame.C:
		case <-c.hasFullFrame:
		case <-c.ctx.Done():
		case <-shutdown:
		}
	}
}

func (c *Conn) flushQueue() error {
	c.mutex.Lock()
	events := c.queue
	c.queue = nil
	c.mutex.Unlock()
	if len(events) == 0 {
		return nil
	}
	if err := c.ws.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	frame := slices.Concat([]byte("["), bytes.Join(events, []byte(",")), []byte("]"))
	return c.ws.WriteMessage(websocket.TextMessage, frame)
}
