package app

import (
	"time"

	"tallylight/server/internal/chat"
	"tallylight/server/internal/config"
	"tallylight/server/internal/emote"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch/irc"
)

func (a *App) addChat(cfg config.Config) {
	hub := chat.NewHub(irc.NewClient(cfg.Endpoints, a.logger), a.twitch)
	a.workers = append(a.workers, hub.Run)
	a.server.Chat = chat.NewRelay(hub, a.server.Auth, a.twitch, a.logger)
	a.server.Replay = chat.NewReplay(a.twitch)

	emoteStore := postgres.NewEmoteStore(a.pool)
	a.server.Emotes = emote.NewService(a.twitch, a.httpClient, cfg.Endpoints, emoteStore, a.logger)
	a.jobs = append(a.jobs, job{name: "delete expired emote sets", interval: time.Hour, run: emoteStore.DeleteExpiredSets})
}
