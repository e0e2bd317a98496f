package emote

import (
	"cmp"
	"context"
	"net/http"
	"strconv"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/upstream"
)

type ffzProvider struct {
	httpClient *http.Client
	apiURL     string
}

type ffzReply struct {
	// DefaultSetIDs names the global sets that everyone has. The others belong to single users.
	DefaultSetIDs []int `json:"default_sets"`
	Room          struct {
		SetID int `json:"set"`
	} `json:"room"`
	Sets map[string]struct {
		Emotes upstream.LenientList[ffzEmote] `json:"emoticons"`
	} `json:"sets"`
}

type ffzEmote struct {
	Name         string    `json:"name"`
	Width        int       `json:"width"`
	Height       int       `json:"height"`
	IsModifier   bool      `json:"modifier"`
	StaticURLs   ffzImages `json:"urls"`
	AnimatedURLs ffzImages `json:"animated"`
}

type ffzImages struct {
	Scale1 string `json:"1"`
	Scale2 string `json:"2"`
}

func (p ffzProvider) fetchSet(ctx context.Context, scope string) (emoteSet, error) {
	isGlobal := scope == globalScope
	reply, err := fetchJSON[ffzReply](ctx, p.httpClient, p.apiURL+lo.Ternary(isGlobal, "/set/global", "/room/id/"+scope))
	if err != nil {
		return emoteSet{}, err
	}
	var set emoteSet
	for _, setID := range lo.Ternary(isGlobal, reply.DefaultSetIDs, []int{reply.Room.SetID}) {
		for _, entry := range reply.Sets[strconv.Itoa(setID)].Emotes {
			if !entry.IsModifier {
				set.Emotes = append(set.Emotes, p.convertEmote(entry))
			}
		}
	}
	return set, nil
}

func (p ffzProvider) convertEmote(entry ffzEmote) api.Emote {
	emote := api.Emote{
		Code:        entry.Name,
		ImageURL:    p.selectImageURL(entry.StaticURLs),
		AspectRatio: computeAspectRatio(entry.Width, entry.Height),
	}
	if animatedURL := p.selectImageURL(entry.AnimatedURLs); animatedURL != "" {
		emote.ImageURL, emote.StaticPath = animatedURL, emote.ImageURL
	}
	return emote
}

func (p ffzProvider) selectImageURL(images ffzImages) string {
	return addScheme(p.apiURL, cmp.Or(images.Scale2, images.Scale1))
}
