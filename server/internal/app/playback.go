package app

import (
	"time"

	"tallylight/server/internal/playback"
	"tallylight/server/internal/postgres"
)

func (a *App) addPlayback() {
	store := postgres.NewPlaybackStore(a.pool)
	a.server.Playback = playback.NewService(a.twitch, store, a.server.Config.PublicURL)
	a.jobs = append(a.jobs, job{
		name:     "delete expired playbacks",
		interval: 5 * time.Minute,
		run:      store.DeleteExpiredSources,
	})
}
