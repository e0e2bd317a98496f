package app

import (
	"tallylight/server/internal/catalog"
	"tallylight/server/internal/config"
	"tallylight/server/internal/httpapi"
)

func (a *App) addCatalog(cfg config.Config) {
	a.server.Catalog = catalog.NewService(a.twitch, cfg.CatalogCacheTTL, a.logger)
	a.server.CatalogReplies = httpapi.NewReplyCache(cfg.CatalogCacheTTL)
}
