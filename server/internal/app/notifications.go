package app

import (
	"context"
	"time"

	"tallylight/server/internal/notification"
	"tallylight/server/internal/postgres"
)

// PollFollows polls every registered account now, and returns when the results are committed.
func (a *App) PollFollows(ctx context.Context) error {
	return a.poller.PollAllAccounts(ctx)
}

func (a *App) addNotifications() {
	hub := notification.NewHub()
	a.listener.Subscribe(postgres.AccountChangesChannel, postgres.Subscription{
		OnNotification: func(_ context.Context, accountID string) { hub.WakeAccount(accountID) },
		OnConnect:      func(context.Context) { hub.WakeAll() },
	})
	a.server.Notifications = &notification.Service{
		Store:  postgres.NewNotificationStore(a.pool),
		Auth:   a.server.Auth,
		Twitch: a.twitch,
		Hub:    hub,
		Logger: a.logger,
	}
	a.poller = &notification.Poller{Store: postgres.NewPollStore(a.pool), Follows: a.server.Follows}
	a.jobs = append(a.jobs,
		job{name: "poll follows", interval: 5 * time.Second, run: a.poller.PollDueAccounts},
		job{name: "delete expired notifications", interval: time.Hour, run: a.poller.DeleteExpiredRows},
	)
}
