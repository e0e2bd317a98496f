package notification

import (
	"context"
	"encoding/json"
	"errors"
	"sync"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/socket"
)

const authenticationTimeout = 10 * time.Second

var errDisconnected = errors.New("client disconnected")

// connection is one device's authenticated socket.
type connection struct {
	service *Service
	conn    *socket.Conn
	session auth.Session
	// lastReadID is ahead of the stored cursor until the device acknowledges.
	lastReadID int64
}

// ServeSocket delivers a device's notifications until the connection or the session ends.
func (s *Service) ServeSocket(conn *socket.Conn) {
	session, err := s.authenticateSocket(conn)
	if err != nil {
		s.closeSocket(conn, err)
		return
	}
	device := &connection{service: s, conn: conn, session: session}
	var reader sync.WaitGroup
	reader.Go(func() { s.closeSocket(conn, device.readAcknowledgments(conn.Context())) })
	s.closeSocket(conn, device.sendNotifications(conn.Context()))
	reader.Wait()
}

func (s *Service) authenticateSocket(conn *socket.Conn) (auth.Session, error) {
	timer := time.AfterFunc(authenticationTimeout, conn.Close)
	defer timer.Stop()
	received, err := conn.Receive()
	if err != nil {
		return auth.Session{}, errDisconnected
	}
	var event api.AuthenticateEvent
	if json.Unmarshal(received.JSON, &event) != nil || !event.Type.Valid() {
		return auth.Session{}, apierror.New(api.ErrorCodeUnauthorized, "the first event must be authenticate")
	}
	return s.Auth.Authenticate(conn.Context(), event.AccessToken)
}

// closeSocket tells the client the cause. After an internal error the client reconnects, and its
// cursor makes up for what it missed.
func (s *Service) closeSocket(conn *socket.Conn, cause error) {
	defer conn.Close()
	if errors.Is(cause, errDisconnected) || conn.Context().Err() != nil {
		return
	}
	apiErr := apierror.Classify(cause)
	if apiErr.Code == api.ErrorCodeInternal {
		s.Logger.Error("notification socket failed", "error", cause)
	}
	conn.Send(api.NotificationErrorEvent{
		Type: api.NotificationErrorEventTypeError, Code: apiErr.Code, Message: apiErr.Message,
	})
}

func (c *connection) readAcknowledgments(ctx context.Context) error {
	for {
		received, err := c.conn.Receive()
		if err != nil {
			return errDisconnected
		}
		// The app authenticates again after each token refresh, and a newer app may send other events.
		if received.Type != string(api.NotificationAckEventTypeAck) {
			continue
		}
		var event api.NotificationAckEvent
		if err := json.Unmarshal(received.JSON, &event); err != nil {
			return apierror.New(api.ErrorCodeInvalidRequest, "decode ack event: %v", err)
		}
		if err := c.service.Store.Acknowledge(ctx, c.session, event.ID); err != nil {
			return err
		}
	}
}

func (c *connection) sendNotifications(ctx context.Context) error {
	// Subscribing precedes the first read, so that no notification falls between them.
	signals, unsubscribe := c.service.Hub.subscribe(c.session.AccountID)
	defer unsubscribe()
	if err := c.sendSummary(ctx); err != nil {
		return err
	}
	c.conn.Send(api.NotificationReadyEvent{Type: api.NotificationReadyEventTypeReady})
	for {
		select {
		case <-ctx.Done():
			return errDisconnected
		case <-signals:
			if err := c.sendNewNotifications(ctx); err != nil {
				return err
			}
		}
	}
}

func (c *connection) sendSummary(ctx context.Context) error {
	pending, err := c.readPending(ctx)
	if missed := summarizeMissed(pending); len(missed) > 0 {
		c.addAvatars(ctx, missed)
		c.conn.Send(api.NotificationSummaryEvent{
			Type: api.NotificationSummaryEventTypeSummary, ID: c.lastReadID, Notifications: missed,
		})
	}
	return err
}

func (c *connection) sendNewNotifications(ctx context.Context) error {
	pending, err := c.readPending(ctx)
	notifications := lo.Map(pending, func(item postgres.PendingNotification, _ int) api.Notification {
		return item.Notification
	})
	c.addAvatars(ctx, notifications)
	for _, notification := range notifications {
		c.conn.Send(api.NotificationEvent{Type: api.NotificationEventTypeNotification, Notification: notification})
	}
	return err
}

// readPending returns the enabled notifications that the connection has not read before.
func (c *connection) readPending(ctx context.Context) ([]postgres.PendingNotification, error) {
	if err := c.service.Auth.CheckSession(ctx, c.session); err != nil {
		return nil, err
	}
	pending, err := c.service.Store.ListPending(ctx, c.session, c.lastReadID)
	if err != nil || len(pending) == 0 {
		return nil, err
	}
	c.lastReadID = pending[len(pending)-1].ID
	return lo.Filter(pending, func(item postgres.PendingNotification, _ int) bool { return item.IsEnabled }), nil
}

// addAvatars runs at delivery rather than in the poll, so that a TV that is off costs no request.
func (c *connection) addAvatars(ctx context.Context, notifications []api.Notification) {
	channelIDs := lo.Map(notifications, func(item api.Notification, _ int) string { return item.ChannelID })
	users, err := c.service.Twitch.GetUsers(ctx, channelIDs)
	if err != nil {
		c.service.Logger.Warn("avatars of notifications failed to load", "error", err)
	}
	for index, notification := range notifications {
		notifications[index].AvatarURL = users[notification.ChannelID].AvatarURL
	}
}
