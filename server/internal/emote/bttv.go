package emote

import (
	"context"
	"net/http"
	"net/url"
	"slices"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/upstream"
)

// bttvZeroWidthCodes lists the global emotes that BTTV draws as overlays. Its API has no such flag.
var bttvZeroWidthCodes = []string{
	"SoSnowy", "IceCold", "SantaHat", "TopHat", "ReinDeer", "CandyCane", "cvMask", "cvHazmat",
}

type bttvProvider struct {
	httpClient *http.Client
	apiURL     string
	cdnURL     string
}

type bttvUser struct {
	ChannelEmotes upstream.LenientList[bttvEmote] `json:"channelEmotes"`
	SharedEmotes  upstream.LenientList[bttvEmote] `json:"sharedEmotes"`
}

type bttvEmote struct {
	ID         string `json:"id"`
	Code       string `json:"code"`
	IsAnimated bool   `json:"animated"`
	IsModifier bool   `json:"modifier"`
}

func (p bttvProvider) fetchSet(ctx context.Context, scope string) (emoteSet, error) {
	entries, err := p.fetchEntries(ctx, scope)
	if err != nil {
		return emoteSet{}, err
	}
	emotes := lo.FilterMap(entries, func(entry bttvEmote, _ int) (api.Emote, bool) {
		return api.Emote{
			Code:        entry.Code,
			ImageURL:    p.cdnURL + "/emote/" + url.PathEscape(entry.ID) + "/2x.webp",
			StaticPath:  lo.Ternary(entry.IsAnimated, "static/2x.webp", ""),
			IsZeroWidth: scope == globalScope && slices.Contains(bttvZeroWidthCodes, entry.Code),
		}, entry.ID != "" && !entry.IsModifier
	})
	return emoteSet{Emotes: emotes}, nil
}

func (p bttvProvider) fetchEntries(ctx context.Context, scope string) ([]bttvEmote, error) {
	if scope == globalScope {
		return fetchJSON[upstream.LenientList[bttvEmote]](ctx, p.httpClient, p.apiURL+"/cached/emotes/global")
	}
	user, err := fetchJSON[bttvUser](ctx, p.httpClient, p.apiURL+"/cached/users/twitch/"+scope)
	return slices.Concat(user.ChannelEmotes, user.SharedEmotes), err
}
