// Package irc reads Twitch's live chat through a pool of anonymous IRC connections.
package irc

import (
	"context"
	"crypto/tls"
	"log/slog"
	"net"
	"slices"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"tallylight/server/internal/config"
)

const dialTimeout = 5 * time.Second

// Client opens a connection when a room needs one, and closes it with its last room.
type Client struct {
	dial         func(context.Context) (net.Conn, error)
	emoteCDNURL  string
	logger       *slog.Logger
	loginLimiter *rate.Limiter
	joinLimiter  *rate.Limiter

	mutex       sync.Mutex
	connections []*connection
}

// NewClient returns a Client without connections.
func NewClient(endpoints config.Endpoints, logger *slog.Logger) *Client {
	dialer := &net.Dialer{Timeout: dialTimeout}
	dial := dialer.DialContext
	if endpoints.IRCUsesTLS {
		dial = (&tls.Dialer{NetDialer: dialer}).DialContext
	}
	return &Client{
		dial:         func(ctx context.Context) (net.Conn, error) { return dial(ctx, "tcp", endpoints.IRCAddr) },
		emoteCDNURL:  endpoints.EmoteCDNURL,
		logger:       logger,
		loginLimiter: newAttemptLimiter(),
		joinLimiter:  newAttemptLimiter(),
	}
}

// newAttemptLimiter keeps the burst plus 10 s of refill under Twitch's 20 attempts per 10 s.
func newAttemptLimiter() *rate.Limiter {
	return rate.NewLimiter(rate.Every(700*time.Millisecond), 5)
}

// acquireConnection adds m to a connection with free capacity, which may still be logging in.
func (c *Client) acquireConnection(m *membership) *connection {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	for _, conn := range c.connections {
		if conn.addMembership(m) {
			return conn
		}
	}
	ctx, cancel := context.WithCancel(context.Background())
	conn := newConnection(m, cancel)
	c.connections = append(c.connections, conn)
	go func() {
		defer close(conn.closed)
		if err := c.runConnection(ctx, conn); ctx.Err() == nil {
			c.logger.Warn("IRC connection ended", "error", err)
		}
	}()
	return conn
}

func (c *Client) runConnection(ctx context.Context, conn *connection) error {
	if err := c.loginLimiter.Wait(ctx); err != nil {
		return err
	}
	socket, err := c.dial(ctx)
	if err != nil {
		return err
	}
	return conn.serve(ctx, socket)
}

// releaseConnection removes m from conn. If m was its last membership, it closes conn and waits.
func (c *Client) releaseConnection(conn *connection, m *membership) {
	c.mutex.Lock()
	isUnused := conn.removeMembership(m) == 0
	if isUnused {
		c.connections = slices.DeleteFunc(c.connections, func(other *connection) bool { return other == conn })
	}
	c.mutex.Unlock()
	if isUnused {
		conn.cancel()
		<-conn.closed
	}
}
