package app

import (
	"tallylight/server/internal/config"
	"tallylight/server/internal/follow"
	"tallylight/server/internal/postgres"
)

func (a *App) addFollows(cfg config.Config) {
	store := postgres.NewFollowStore(a.pool)
	a.server.Follows = follow.NewService(store, a.twitch, a.server.Auth, cfg.CatalogCacheTTL, a.logger)
}
