package app

import (
	"context"
	"time"

	"tallylight/server/internal/auth"
	"tallylight/server/internal/catalog"
	"tallylight/server/internal/chat"
	"tallylight/server/internal/config"
	"tallylight/server/internal/emote"
	"tallylight/server/internal/follow"
	"tallylight/server/internal/httpapi"
	"tallylight/server/internal/mailer"
	"tallylight/server/internal/notification"
	"tallylight/server/internal/phoneinput"
	"tallylight/server/internal/playback"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/twitch/irc"
)

// maxValidationAge leaves the job time to reach each token within the hour that Twitch allows.
const maxValidationAge = 55 * time.Minute

func (a *App) addAuth(cfg config.Config) {
	tokens := auth.NewTokenManager(postgres.NewGrantStore(a.pool), a.twitch, cfg.TokenEncryptionKey)
	a.server.Auth = &auth.Service{
		Accounts:  postgres.NewAccountStore(a.pool),
		Twitch:    a.twitch,
		Tokens:    tokens,
		Logger:    a.logger,
		JWTSecret: []byte(cfg.JWTSecret),
		Scopes:    []string{twitch.ScopeReadFollows, twitch.ScopeWriteChat},
	}

	startedAt := time.Now()
	a.workers = append(a.workers, func(ctx context.Context) error {
		if err := tokens.ValidateTokens(ctx, startedAt); err != nil && ctx.Err() == nil {
			a.logger.Error("token validation at start failed", "error", err)
		}
		<-ctx.Done()
		tokens.Shutdown()
		return nil
	})
	a.jobs = append(a.jobs, job{name: "validate tokens", interval: time.Minute, run: func(ctx context.Context) error {
		return tokens.ValidateTokens(ctx, time.Now().Add(-maxValidationAge))
	}})
	a.jobs = append(a.jobs, job{name: "delete idle sessions", interval: time.Hour, run: a.server.Auth.DeleteIdleSessions})

	if cfg.SMTP.Host != "" {
		a.server.Auth.Scopes = append(a.server.Auth.Scopes, twitch.ScopeReadEmail)
		notices := &mailer.Mailer{Notices: postgres.NewNoticeStore(a.pool), SMTP: cfg.SMTP}
		a.jobs = append(a.jobs, job{name: "send expiry notices", interval: 5 * time.Second, run: notices.SendNotices})
	}
}

func (a *App) addFollows(cfg config.Config) {
	store := postgres.NewFollowStore(a.pool)
	a.server.Follows = follow.NewService(store, a.twitch, a.server.Auth, cfg.CatalogCacheTTL, a.logger)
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

func (a *App) addCatalog(cfg config.Config) {
	a.server.Catalog = catalog.NewService(a.twitch, cfg.CatalogCacheTTL, a.logger)
	a.server.CatalogReplies = httpapi.NewReplyCache(cfg.CatalogCacheTTL)
}

func (a *App) addPlayback(cfg config.Config) {
	store := postgres.NewPlaybackStore(a.pool)
	a.server.Playback = playback.NewService(a.twitch, store, cfg.PublicURL)
	a.jobs = append(a.jobs, job{
		name:     "delete expired playbacks",
		interval: 5 * time.Minute,
		run:      store.DeleteExpiredSources,
	})
}

func (a *App) addChat(cfg config.Config) {
	hub := chat.NewHub(irc.NewClient(cfg.Endpoints, a.logger), a.twitch)
	a.workers = append(a.workers, hub.Run)
	a.server.Chat = chat.NewRelay(hub, a.server.Auth, a.twitch, a.logger)
	a.server.Replay = chat.NewReplay(a.twitch)

	emoteStore := postgres.NewEmoteStore(a.pool)
	a.server.Emotes = emote.NewService(a.twitch, a.httpClient, cfg.Endpoints, emoteStore, a.logger)
	a.jobs = append(a.jobs, job{name: "delete expired emote sets", interval: time.Hour, run: emoteStore.DeleteExpiredSets})
}

func (a *App) addPhoneInput(cfg config.Config) {
	service := phoneinput.NewService(postgres.NewPhoneLinkStore(a.pool), a.listener, cfg.PublicURL, a.logger)
	a.server.PhoneInput = service
	a.jobs = append(a.jobs, job{name: "sync phone links", interval: phoneinput.SyncInterval, run: service.SyncLinks})
}
