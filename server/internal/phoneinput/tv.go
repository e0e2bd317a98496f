package phoneinput

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"sync"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/socket"
)

const endLinkTimeout = 5 * time.Second

// tvSession is guarded by Service.mutex.
type tvSession struct {
	conn            *socket.Conn
	hasPhone        bool
	acknowledgments sync.WaitGroup
}

// ServeTV sends conn a new link to field, then the phone's input. The link ends with the connection.
func (s *Service) ServeTV(conn *socket.Conn, field api.PhoneInputField, language string) {
	ctx := conn.Context()
	linkID := rand.Text()
	if err := s.links.CreateLink(ctx, linkID, field, linkLease); err != nil {
		s.logFailure(ctx, fmt.Errorf("create phone link: %w", err))
		return
	}
	defer s.endLink(ctx, linkID)
	removeTV := s.addTV(linkID, conn)
	defer removeTV()

	conn.Send(api.PhoneLinkEvent{
		Type: api.PhoneLinkEventTypeLink,
		URL:  fmt.Sprintf("%s/type/%s?language=%s", s.publicURL, linkID, selectLanguage(language)),
	})
	// The TV sends only pings, which Receive answers.
	for {
		if _, err := conn.Receive(); err != nil {
			return
		}
	}
}

func (s *Service) addTV(linkID string, conn *socket.Conn) (removeTV func()) {
	tv := &tvSession{conn: conn}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.tvs[linkID] = tv
	return func() {
		s.mutex.Lock()
		delete(s.tvs, linkID)
		s.mutex.Unlock()
		tv.acknowledgments.Wait()
	}
}

func (s *Service) endLink(ctx context.Context, linkID string) {
	// The connection's context is already cancelled when the server shuts down.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), endLinkTimeout)
	defer cancel()
	s.logFailure(ctx, errors.Join(
		s.links.DeleteLink(ctx, linkID),
		s.publishMessage(ctx, message{LinkID: linkID, Kind: messageEnded}),
	))
}

func (s *Service) deliverToTV(tv *tvSession, received message) {
	switch received.Kind {
	case messageClaimed:
		if !tv.hasPhone {
			tv.hasPhone = true
			tv.conn.Send(api.PhoneConnectedEvent{Type: api.PhoneConnectedEventTypePhoneConnected})
		}
	case messageText:
		tv.conn.Send(api.PhoneTextEvent{Type: api.PhoneTextEventTypeText, Text: received.Text})
	case messageSubmit:
		tv.conn.Send(api.PhoneTextEvent{Type: api.PhoneTextEventTypeSubmit, Text: received.Text})
		// The listener's goroutine must not wait for a query.
		tv.acknowledgments.Go(func() {
			ctx := tv.conn.Context()
			s.logFailure(ctx, s.publishMessage(ctx, message{LinkID: received.LinkID, Kind: messageSubmitted}))
		})
	case messageEnded:
		// The lease ran out, and the app gets a new link by reconnecting.
		tv.conn.Abort()
	case messageSubmitted:
	}
}
