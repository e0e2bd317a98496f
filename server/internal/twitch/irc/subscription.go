package irc

import (
	"context"
	"errors"
	"fmt"
	"net"
	"strings"
	"time"

	"github.com/cenkalti/backoff/v5"
	"golang.org/x/sync/errgroup"

	"tallylight/server/api"
)

const (
	// maxQueuedLines lets a room's handler pause without delaying the connection's other rooms.
	maxQueuedLines = 4096
	maxRetryDelay  = 30 * time.Second
)

// ErrSuspended means that Twitch has suspended the channel.
var ErrSuspended = errors.New("channel is suspended")

// subscription keeps one room joined. After RECONNECT it has a membership on both the old and the
// new connection until Twitch closes the old one, so that no line is lost.
type subscription struct {
	client  *Client
	channel string
	group   *errgroup.Group
	lines   chan *line
	// joinDeltas carries 1 for a confirmed join, -1 for its end, and 0 for a failed attempt.
	joinDeltas chan int
}

// membership is a subscription's join on one connection.
type membership struct {
	channel    string
	lines      chan<- *line
	done       <-chan struct{}
	joinResult chan error
}

// Listen calls handle for each event in the room of login, one at a time, and reconnects as needed.
// It returns ErrSuspended, or the error of ctx once that ends.
func (c *Client) Listen(ctx context.Context, login string, handle func(Event)) error {
	group, ctx := errgroup.WithContext(ctx)
	s := &subscription{
		client:     c,
		channel:    "#" + strings.ToLower(login),
		group:      group,
		lines:      make(chan *line, maxQueuedLines),
		joinDeltas: make(chan int),
	}
	group.Go(func() error { return s.maintainJoin(ctx) })
	s.dispatchEvents(ctx, handle)
	return group.Wait()
}

func (s *subscription) dispatchEvents(ctx context.Context, handle func(Event)) {
	decoder := newDecoder(s.client.emoteCDNURL)
	joinCount := 0
	isConnected := true
	for {
		select {
		case l := <-s.lines:
			if event, ok := decoder.decodeLine(l); ok {
				handle(event)
			}
		case delta := <-s.joinDeltas:
			joinCount += delta
			if isConnected != (joinCount > 0) {
				isConnected = !isConnected
				handle(api.ChatConnectionEvent{Type: api.ChatConnectionEventTypeConnection, IsConnected: isConnected})
			}
		case <-ctx.Done():
			return
		}
	}
}

func (s *subscription) maintainJoin(ctx context.Context) error {
	delays := backoff.NewExponentialBackOff()
	delays.MaxInterval = maxRetryDelay
	for ctx.Err() == nil {
		conn, err := s.joinRoom(ctx)
		switch {
		case errors.Is(err, ErrSuspended):
			return err
		case err != nil:
			s.client.logger.Debug("IRC join failed", "channel", s.channel, "error", err)
			sendUnlessDone(ctx.Done(), s.joinDeltas, 0)
		default:
			// The rate limiters bound the loop if Twitch keeps ending joins that it confirms.
			delays.Reset()
			select {
			case <-conn.draining:
				continue
			case <-conn.closed:
			case <-ctx.Done():
			}
		}
		select {
		case <-time.After(delays.NextBackOff()):
		case <-ctx.Done():
		}
	}
	return ctx.Err()
}

// joinRoom returns the connection of a confirmed join, which lasts until it closes or ctx ends.
func (s *subscription) joinRoom(ctx context.Context) (*connection, error) {
	m := &membership{channel: s.channel, lines: s.lines, done: ctx.Done(), joinResult: make(chan error, 1)}
	conn := s.client.acquireConnection(m)
	if err := s.sendJoin(ctx, conn); err != nil {
		s.client.releaseConnection(conn, m)
		return nil, err
	}
	leaveRoom := func() {
		conn.sendCommand("PART " + s.channel)
		s.client.releaseConnection(conn, m)
	}
	if err := m.awaitJoinResult(ctx, conn); err != nil {
		leaveRoom()
		return nil, err
	}
	sendUnlessDone(ctx.Done(), s.joinDeltas, 1)
	s.group.Go(func() error {
		select {
		case <-conn.closed:
		case <-ctx.Done():
		}
		leaveRoom()
		sendUnlessDone(ctx.Done(), s.joinDeltas, -1)
		return nil
	})
	return conn, nil
}

func (s *subscription) sendJoin(ctx context.Context, conn *connection) error {
	select {
	case <-conn.loggedIn:
	case <-conn.closed:
		return net.ErrClosed
	case <-ctx.Done():
		return ctx.Err()
	}
	if err := s.client.joinLimiter.Wait(ctx); err != nil {
		return err
	}
	conn.sendCommand("JOIN " + s.channel)
	return nil
}

// awaitJoinResult has a timeout because Twitch ignores some joins without any reply.
func (m *membership) awaitJoinResult(ctx context.Context, conn *connection) error {
	select {
	case err := <-m.joinResult:
		return err
	case <-time.After(replyTimeout):
		return fmt.Errorf("no reply to JOIN within %s", replyTimeout)
	case <-conn.closed:
		return net.ErrClosed
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (m *membership) deliverLine(l *line) {
	switch {
	case l.Command == "ROOMSTATE":
		m.reportJoinResult(nil)
	case l.Command == "NOTICE" && l.getTag("msg-id") == "msg_channel_suspended":
		m.reportJoinResult(ErrSuspended)
	}
	sendUnlessDone(m.done, m.lines, l)
}

// reportJoinResult never blocks, since only the first result is read.
func (m *membership) reportJoinResult(err error) {
	select {
	case m.joinResult <- err:
	default:
	}
}
