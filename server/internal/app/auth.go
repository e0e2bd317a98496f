package app

import (
	"context"
	"time"

	"tallylight/server/internal/auth"
	"tallylight/server/internal/config"
	"tallylight/server/internal/mailer"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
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

	if cfg.SMTP.Host != "" {
		a.server.Auth.Scopes = append(a.server.Auth.Scopes, twitch.ScopeReadEmail)
		notices := &mailer.Mailer{Notices: postgres.NewNoticeStore(a.pool), SMTP: cfg.SMTP}
		a.jobs = append(a.jobs, job{name: "send expiry notices", interval: 5 * time.Second, run: notices.SendNotices})
	}
}
