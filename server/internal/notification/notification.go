// Package notification polls the followed streams of registered accounts, and delivers their changes
// to each device at least once.
package notification

import (
	"cmp"
	"context"
	"log/slog"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
)

const (
	minPollMinutes = 2
	maxPollMinutes = 30
)

// Service registers devices and serves their sockets.
type Service struct {
	Store  *postgres.NotificationStore
	Auth   *auth.Service
	Twitch *twitch.Client
	Hub    *Hub
	Logger *slog.Logger
}

// SaveRegistration stores a device's toggles and poll interval. With every toggle off, it deletes them.
func (s *Service) SaveRegistration(ctx context.Context, session auth.Session, registration api.Registration) error {
	if registration.PollMinutes < minPollMinutes || registration.PollMinutes > maxPollMinutes {
		return apierror.New(api.ErrorCodeInvalidRequest,
			"pollMinutes must be from %d to %d, but is %d", minPollMinutes, maxPollMinutes, registration.PollMinutes)
	}
	kinds := listEnabledKinds(registration)
	if len(kinds) == 0 {
		return s.DeleteRegistration(ctx, session)
	}
	err := s.Store.SaveRegistration(ctx, session, kinds, time.Duration(registration.PollMinutes)*time.Minute)
	if err != nil {
		// A session that ends during the request fails a foreign key.
		return cmp.Or(s.Auth.CheckSession(ctx, session), err)
	}
	return nil
}

// DeleteRegistration stops a device's notifications. An account without a registration is not polled.
func (s *Service) DeleteRegistration(ctx context.Context, session auth.Session) error {
	return s.Store.DeleteRegistration(ctx, session)
}

func listEnabledKinds(registration api.Registration) []api.NotificationKind {
	var kinds []api.NotificationKind
	if registration.NotifyLive {
		kinds = append(kinds, api.NotificationKindLive)
	}
	if registration.NotifyGame {
		kinds = append(kinds, api.NotificationKindGame)
	}
	if registration.NotifyTitle {
		kinds = append(kinds, api.NotificationKindTitle)
	}
	return kinds
}
