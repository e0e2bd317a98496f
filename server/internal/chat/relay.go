package chat

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/socket"
	"tallylight/server/internal/twitch"
)

const (
	// An event can cost a Helix call or a query, so a socket above this rate is read more slowly.
	eventsPerSecond = 2
	eventBurst      = 40
	// eventTimeout is below the app's 10 s timeout, so that the app learns the cause.
	eventTimeout = 9 * time.Second
)

var errNotAuthenticated = apierror.New(api.ErrorCodeUnauthorized, "the socket has no valid access token")

// Relay serves the live chat socket.
type Relay struct {
	hub    *Hub
	auth   *auth.Service
	sender *sender
	logger *slog.Logger
}

// NewRelay returns a Relay that reads from hub and sends through twitchClient.
func NewRelay(hub *Hub, authService *auth.Service, twitchClient *twitch.Client, logger *slog.Logger) *Relay {
	return &Relay{
		hub:    hub,
		auth:   authService,
		sender: &sender{auth: authService, twitch: twitchClient, limiter: newSendLimiter()},
		logger: logger,
	}
}

// client is the state of one socket. Only the goroutine of ServeSocket uses its session and room.
type client struct {
	*Relay

	conn  *socket.Conn
	sends sync.WaitGroup
	// session is valid while authErr is nil.
	session auth.Session
	authErr error
	// channelID is empty, and leave is nil, outside a room.
	channelID string
	leave     func()
}

// ServeSocket handles the events of conn until it ends or sends a malformed one.
func (r *Relay) ServeSocket(conn *socket.Conn) {
	c := &client{Relay: r, conn: conn, authErr: errNotAuthenticated}
	defer c.sends.Wait()
	defer c.leaveRoom()

	limiter := rate.NewLimiter(eventsPerSecond, eventBurst)
	for limiter.Wait(conn.Context()) == nil {
		event, err := conn.Receive()
		if err != nil || c.handleEvent(event) != nil {
			return
		}
	}
}

func (c *client) handleEvent(event socket.Event) error {
	switch event.Type {
	case string(api.AuthenticateEventTypeAuthenticate):
		return dispatchEvent(event, c.authenticateSocket)
	case string(api.ChatJoinEventTypeJoin):
		return dispatchEvent(event, c.joinRoom)
	case string(api.ChatSendEventTypeSend):
		return dispatchEvent(event, c.startSend)
	case string(api.ChatLeaveEventTypeLeave):
		c.leaveRoom()
	}
	// Any other type may come from a newer app.
	return nil
}

func dispatchEvent[T any](event socket.Event, handle func(T)) error {
	var decoded T
	if err := json.Unmarshal(event.JSON, &decoded); err != nil {
		return err
	}
	handle(decoded)
	return nil
}

func (c *client) authenticateSocket(event api.AuthenticateEvent) {
	ctx, cancel := context.WithTimeout(c.conn.Context(), eventTimeout)
	defer cancel()
	c.session, c.authErr = c.auth.Authenticate(ctx, event.AccessToken)
	// Authenticating again is also the remedy for a failed query.
	if c.authErr != nil && !apierror.HasCode(c.authErr, api.ErrorCodeSignInExpired) {
		c.authErr = errNotAuthenticated
	}
}

func (c *client) joinRoom(event api.ChatJoinEvent) {
	c.leaveRoom()
	leave, err := c.hub.Join(c.conn.Context(), event.ChannelID, c.conn)
	if err != nil {
		c.conn.Send(newJoinRefusal(event.ChannelID, classifyJoinError(err)))
		return
	}
	c.channelID, c.leave = event.ChannelID, leave
}

func classifyJoinError(err error) api.ChatJoinRefusalCode {
	switch {
	case apierror.HasCode(err, api.ErrorCodeNotFound):
		return api.ChatJoinRefusalCodeNotFound
	case apierror.HasCode(err, api.ErrorCodeRateLimited):
		return api.ChatJoinRefusalCodeRateLimited
	default:
		return api.ChatJoinRefusalCodeUnavailable
	}
}

func (c *client) leaveRoom() {
	if c.leave != nil {
		c.leave()
	}
	c.channelID, c.leave = "", nil
}

// startSend does not wait for Twitch, so that the socket keeps answering pings.
func (c *client) startSend(event api.ChatSendEvent) {
	if c.authErr != nil {
		c.conn.Send(newSendRefusal(event.Nonce, c.authErr))
		return
	}
	session, channelID := c.session, c.channelID
	c.sends.Go(func() {
		// A viewer who sends and leaves at once still expects the message to be delivered.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(c.conn.Context()), eventTimeout)
		defer cancel()
		messageID, err := c.sender.sendMessage(ctx, session, channelID, event.Text)
		c.reportSendResult(event.Nonce, messageID, err)
	})
}

func (c *client) reportSendResult(nonce, messageID string, err error) {
	if err == nil {
		c.conn.Send(api.ChatSendAcceptedEvent{
			Type: api.ChatSendAcceptedEventTypeSendAccepted, Nonce: nonce, MessageID: messageID,
		})
		return
	}
	refusal := newSendRefusal(nonce, err)
	if refusal.Code == api.ChatSendRefusalCodeUnavailable {
		c.logger.Error("chat send failed", "error", err)
	}
	c.conn.Send(refusal)
}
