package irc

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	maxRoomsPerConnection = 100
	maxLineBytes          = 32 << 10
	pingInterval          = 20 * time.Second
	// replyTimeout bounds a write, and the wait for the answer to a login, JOIN or PING.
	replyTimeout = 10 * time.Second
)

// connection is one anonymous login. Each of its signal channels is closed at most once.
type connection struct {
	cancel   context.CancelFunc
	commands chan string
	loggedIn chan struct{}
	// draining signals RECONNECT: the connection still delivers lines, but takes no new room.
	draining chan struct{}
	closed   chan struct{}

	mutex       sync.Mutex
	memberships map[string]*membership
}

func newConnection(first *membership, cancel context.CancelFunc) *connection {
	return &connection{
		cancel:      cancel,
		commands:    make(chan string),
		loggedIn:    make(chan struct{}),
		draining:    make(chan struct{}),
		closed:      make(chan struct{}),
		memberships: map[string]*membership{first.channel: first},
	}
}

// addMembership reports whether the connection can take m.
func (c *connection) addMembership(m *membership) bool {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	isFull := len(c.memberships) >= maxRoomsPerConnection
	if isFull || c.memberships[m.channel] != nil || isSignaled(c.draining) || isSignaled(c.closed) {
		return false
	}
	c.memberships[m.channel] = m
	return true
}

func (c *connection) removeMembership(m *membership) (remainingCount int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	delete(c.memberships, m.channel)
	return len(c.memberships)
}

func (c *connection) findMembership(channel string) *membership {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.memberships[channel]
}

// sendCommand does nothing on a closed connection.
func (c *connection) sendCommand(command string) {
	select {
	case c.commands <- command:
	case <-c.closed:
	}
}

// serve logs in on socket and exchanges lines until it fails or ctx ends.
func (c *connection) serve(ctx context.Context, socket net.Conn) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return c.writeCommands(ctx, socket) })
	group.Go(func() error { return c.readLines(ctx, socket) })
	group.Go(func() error {
		<-ctx.Done()
		return socket.Close()
	})
	return group.Wait()
}

func (c *connection) writeCommands(ctx context.Context, socket net.Conn) error {
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()
	// Twitch lets justinfan followed by digits read with any password.
	command := fmt.Sprintf("CAP REQ :twitch.tv/tags twitch.tv/commands\r\nPASS anonymous\r\nNICK justinfan%d",
		10_000+rand.IntN(90_000))
	for {
		if err := socket.SetWriteDeadline(time.Now().Add(replyTimeout)); err != nil {
			return err
		}
		if _, err := io.WriteString(socket, command+"\r\n"); err != nil {
			return err
		}
		select {
		case command = <-c.commands:
		case <-pings.C:
			command = "PING :tmi.twitch.tv"
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (c *connection) readLines(ctx context.Context, socket net.Conn) error {
	reader := bufio.NewReaderSize(socket, maxLineBytes)
	deadline := time.Now().Add(replyTimeout)
	for {
		if isSignaled(c.loggedIn) {
			deadline = time.Now().Add(pingInterval + replyTimeout)
		}
		if err := socket.SetReadDeadline(deadline); err != nil {
			return err
		}
		text, err := readLine(reader)
		if err != nil {
			return err
		}
		// A malformed line must not cost the other lines their connection.
		if l, err := parseLine(text); err == nil {
			c.routeLine(ctx, l)
		}
	}
}

// readLine returns an empty string in place of a line that exceeds the reader's buffer.
func readLine(reader *bufio.Reader) (string, error) {
	text, err := reader.ReadSlice('\n')
	for errors.Is(err, bufio.ErrBufferFull) {
		text = nil
		_, err = reader.ReadSlice('\n')
	}
	return string(text), err
}

func (c *connection) routeLine(ctx context.Context, l *line) {
	switch l.Command {
	case "001":
		signalOnce(c.loggedIn)
	case "RECONNECT":
		signalOnce(c.draining)
	case "PING":
		sendUnlessDone(ctx.Done(), c.commands, "PONG :"+l.getParam(0))
	default:
		// The room-id tag can be empty, so only the channel parameter identifies the room.
		if m := c.findMembership(l.getParam(0)); m != nil {
			m.deliverLine(l)
		}
	}
}

func isSignaled(signal <-chan struct{}) bool {
	select {
	case <-signal:
		return true
	default:
		return false
	}
}

// signalOnce is safe only if one goroutine closes signal.
func signalOnce(signal chan struct{}) {
	if !isSignaled(signal) {
		close(signal)
	}
}

func sendUnlessDone[T any](done <-chan struct{}, channel chan<- T, value T) {
	select {
	case channel <- value:
	case <-done:
	}
}
