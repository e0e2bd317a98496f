// Package socket carries JSON events over WebSockets. A client message is one event, and a server
// frame is an array of events.
package socket

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/samber/lo"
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

var (
	pongEvent = []byte(`{"type":"pong"}`)
	framePool = sync.Pool{New: func() any { return new(bytes.Buffer) }}
)

// Event is a message from the client.
type Event struct {
	Type string `json:"type"`
	// JSON is the whole message.
	JSON []byte `json:"-"`
}

// Conn is one client's connection. Sending is safe from any goroutine and never blocks.
type Conn struct {
	ws           *websocket.Conn
	ctx          context.Context
	cancel       context.CancelFunc
	writer       sync.WaitGroup
	hasEvents    chan struct{}
	hasFullFrame chan struct{}

	mutex sync.Mutex
	queue [][]byte
}

func openConn(ws *websocket.Conn, shutdown <-chan struct{}) *Conn {
	ws.SetReadLimit(maxMessageBytes)
	conn := &Conn{ws: ws, hasEvents: make(chan struct{}, 1), hasFullFrame: make(chan struct{}, 1)}
	conn.ctx, conn.cancel = context.WithCancel(context.Background())
	conn.writer.Go(func() { conn.writeFrames(shutdown) })
	return conn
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
}

// Abort ends the connection at once, without the queued events.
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
	frame := framePool.Get().(*bytes.Buffer)
	defer framePool.Put(frame)
	frame.Reset()
	for index, event := range events {
		frame.WriteString(lo.Ternary(index == 0, "[", ","))
		frame.Write(event)
	}
	frame.WriteString("]")
	return c.ws.WriteMessage(websocket.TextMessage, frame.Bytes())
}
