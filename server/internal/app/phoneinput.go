package app

import (
	"tallylight/server/internal/config"
	"tallylight/server/internal/phoneinput"
	"tallylight/server/internal/postgres"
)

func (a *App) addPhoneInput(cfg config.Config) {
	service := phoneinput.NewService(postgres.NewPhoneLinkStore(a.pool), a.listener, cfg.PublicURL, a.logger)
	a.server.PhoneInput = service
	a.jobs = append(a.jobs, job{name: "sync phone links", interval: phoneinput.SyncInterval, run: service.SyncLinks})
}
