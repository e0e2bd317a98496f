// Package phoneinput lets a phone's browser type into a field on a TV. The two sockets can be on
// different replicas, so everything between them travels through PostgreSQL. No text is stored.
package phoneinput

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"regexp"
	"sync"
	"time"

	"github.com/samber/lo"

	"tallylight/server/internal/postgres"
	"tallylight/server/internal/socket"
)

const (
	// SyncInterval is how often SyncLinks must run.
	SyncInterval = 5 * time.Second
	// linkLease is how long a link outlives a replica that stops without deleting it.
	linkLease = 4 * SyncInterval
)

// linkIDPattern is the alphabet of rand.Text.
var linkIDPattern = regexp.MustCompile(`^[A-Z2-7]+$`)

type messageKind string

const (
	messageClaimed   messageKind = "claimed"
	messageText      messageKind = "text"
	messageSubmit    messageKind = "submit"
	messageSubmitted messageKind = "submitted"
	messageEnded     messageKind = "ended"
)

// message is the payload of a notification between replicas.
type message struct {
	LinkID string      `json:"linkId"`
	Kind   messageKind `json:"kind"`
	Text   string      `json:"text"`
}

// Service holds this replica's TV and phone sockets, by link id.
type Service struct {
	links     *postgres.PhoneLinkStore
	publicURL string
	logger    *slog.Logger

	mutex sync.Mutex
	tvs   map[string]*tvSession
	// A phone has several sockets while it shows the page in several tabs.
	phones map[string][]*socket.Conn
}

// NewService returns a Service that receives its messages from listener.
func NewService(
	links *postgres.PhoneLinkStore, listener *postgres.Listener, publicURL string, logger *slog.Logger,
) *Service {
	s := &Service{
		links:     links,
		publicURL: publicURL,
		logger:    logger,
		tvs:       map[string]*tvSession{},
		phones:    map[string][]*socket.Conn{},
	}
	listener.Subscribe(postgres.PhoneInputChannel, postgres.Subscription{
		OnNotification: func(ctx context.Context, payload string) { s.logFailure(ctx, s.receiveMessage(payload)) },
		OnConnect:      func(ctx context.Context) { s.logFailure(ctx, s.SyncLinks(ctx)) },
	})
	return s
}

// SyncLinks renews the links of this replica's TVs. It also tells its sockets of any claim or end
// whose message never arrived.
func (s *Service) SyncLinks(ctx context.Context) error {
	s.mutex.Lock()
	tvLinkIDs := lo.Keys(s.tvs)
	linkIDs := lo.Union(tvLinkIDs, lo.Keys(s.phones))
	s.mutex.Unlock()
	if len(linkIDs) == 0 {
		return nil
	}
	if err := s.links.RenewLinks(ctx, tvLinkIDs, linkLease); err != nil {
		return fmt.Errorf("renew phone links: %w", err)
	}
	links, err := s.links.FindLinks(ctx, linkIDs)
	if err != nil {
		return fmt.Errorf("find phone links: %w", err)
	}
	for _, linkID := range linkIDs {
		if link, found := links[linkID]; !found {
			s.dispatchMessage(message{LinkID: linkID, Kind: messageEnded})
		} else if link.PhoneKeyHash != nil {
			s.dispatchMessage(message{LinkID: linkID, Kind: messageClaimed})
		}
	}
	return nil
}

func (s *Service) findLink(ctx context.Context, linkID string) (link postgres.PhoneLink, found bool, err error) {
	// PostgreSQL fails on a text parameter that holds a NUL or invalid UTF-8.
	if !linkIDPattern.MatchString(linkID) {
		return link, false, nil
	}
	links, err := s.links.FindLinks(ctx, []string{linkID})
	link, found = links[linkID]
	return link, found, err
}

func (s *Service) publishMessage(ctx context.Context, sent message) error {
	if err := s.links.PublishMessage(ctx, string(socket.Encode(sent))); err != nil {
		return fmt.Errorf("publish %s message: %w", sent.Kind, err)
	}
	return nil
}

func (s *Service) receiveMessage(payload string) error {
	var received message
	if err := json.Unmarshal([]byte(payload), &received); err != nil {
		return fmt.Errorf("decode message: %w", err)
	}
	s.dispatchMessage(received)
	return nil
}

func (s *Service) dispatchMessage(received message) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if tv, found := s.tvs[received.LinkID]; found {
		s.deliverToTV(tv, received)
	}
	for _, conn := range s.phones[received.LinkID] {
		deliverToPhone(conn, received)
	}
}

// logFailure ignores an error that the end of ctx caused.
func (s *Service) logFailure(ctx context.Context, err error) {
	if err != nil && ctx.Err() == nil {
		s.logger.Error("phone input failed", "error", err)
	}
}
