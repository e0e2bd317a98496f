package emote

import (
	"context"

	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"tallylight/server/internal/twitch"
)

type platformProvider struct {
	twitch *twitch.Client
}

func (p platformProvider) fetchSet(ctx context.Context, scope string) (emoteSet, error) {
	channelID := lo.Ternary(scope == globalScope, "", scope)
	var set emoteSet
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		set.Emotes, err = p.twitch.ListEmotes(ctx, channelID)
		return err
	})
	group.Go(func() (err error) {
		set.Badges, err = p.twitch.ListBadges(ctx, channelID)
		return err
	})
	err := group.Wait()
	return set, err
}
