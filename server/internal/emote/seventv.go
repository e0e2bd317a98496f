package emote

import (
	"context"
	"net/http"
	"net/url"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/upstream"
)

const (
	// sevenTVZeroWidthFlag is in the flags of the set's entry, which the channel chooses.
	sevenTVZeroWidthFlag = 1
	// sevenTVDisallowedFlag is in the flags of the emote's data.
	sevenTVDisallowedFlag = 1 << 24
)

type sevenTVProvider struct {
	httpClient *http.Client
	apiURL     string
}

type sevenTVUser struct {
	SetID string `json:"emote_set_id"`
	// Set is not always embedded.
	Set *sevenTVSet `json:"emote_set"`
}

type sevenTVSet struct {
	Emotes upstream.LenientList[sevenTVEmote] `json:"emotes"`
}

type sevenTVEmote struct {
	// Name is the channel's alias. The name inside data is the uploader's.
	Name  string `json:"name"`
	Flags int    `json:"flags"`
	Data  struct {
		Flags      int  `json:"flags"`
		IsListed   bool `json:"listed"`
		IsAnimated bool `json:"animated"`
		Host       struct {
			URL   string        `json:"url"`
			Files []sevenTVFile `json:"files"`
		} `json:"host"`
	} `json:"data"`
}

type sevenTVFile struct {
	Name       string `json:"name"`
	StaticName string `json:"static_name"`
	Width      int    `json:"width"`
	Height     int    `json:"height"`
}

func (p sevenTVProvider) fetchSet(ctx context.Context, scope string) (emoteSet, error) {
	entries, err := p.fetchEntries(ctx, scope)
	if err != nil {
		return emoteSet{}, err
	}
	var set emoteSet
	for _, entry := range entries {
		if entry.Data.IsListed && entry.Data.Flags&sevenTVDisallowedFlag == 0 && len(entry.Data.Host.Files) > 0 {
			set.Emotes = append(set.Emotes, p.convertEmote(entry))
		}
	}
	return set, nil
}

func (p sevenTVProvider) fetchEntries(ctx context.Context, scope string) ([]sevenTVEmote, error) {
	setID := "global"
	if scope != globalScope {
		user, err := fetchJSON[sevenTVUser](ctx, p.httpClient, p.apiURL+"/users/twitch/"+scope)
		switch {
		case err != nil:
			return nil, err
		case user.Set != nil:
			return user.Set.Emotes, nil
		case user.SetID == "":
			return nil, nil
		}
		setID = user.SetID
	}
	set, err := fetchJSON[sevenTVSet](ctx, p.httpClient, p.apiURL+"/emote-sets/"+url.PathEscape(setID))
	return set.Emotes, err
}

func (p sevenTVProvider) convertEmote(entry sevenTVEmote) api.Emote {
	host := entry.Data.Host
	file := lo.FindOrElse(host.Files, host.Files[0], func(file sevenTVFile) bool { return file.Name == "2x.webp" })
	return api.Emote{
		Code:        entry.Name,
		ImageURL:    addScheme(p.apiURL, host.URL) + "/" + file.Name,
		StaticPath:  lo.Ternary(entry.Data.IsAnimated, file.StaticName, ""),
		AspectRatio: computeAspectRatio(file.Width, file.Height),
		IsZeroWidth: entry.Flags&sevenTVZeroWidthFlag != 0,
	}
}
