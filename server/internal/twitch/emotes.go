package twitch

import (
	"context"
	"net/url"
	"slices"

	"tallylight/server/api"
	"tallylight/server/internal/twitch/chattext"
)

type helixEmote struct {
	ID      string   `json:"id"`
	Name    string   `json:"name"`
	Formats []string `json:"format"`
}

type helixBadgeSet struct {
	SetID    string `json:"set_id"`
	Versions []struct {
		ID       string `json:"id"`
		ImageURL string `json:"image_url_2x"`
	} `json:"versions"`
}

// ListEmotes returns the code and images of a channel's emotes, or with an empty channelID, of the
// global ones.
func (c *Client) ListEmotes(ctx context.Context, channelID string) ([]api.Emote, error) {
	page, err := callHelix[helixEmote](ctx, c, c.buildScopedRequest("/chat/emotes", channelID))
	if err != nil {
		return nil, err
	}
	var emotes []api.Emote
	for _, entry := range page.Data {
		if entry.ID == "" {
			continue
		}
		emote := api.Emote{Code: entry.Name, ImageURL: chattext.BuildEmoteURL(c.endpoints.EmoteCDNURL, entry.ID)}
		if slices.Contains(entry.Formats, "animated") {
			emote.StaticPath = chattext.StaticEmotePath
		}
		emotes = append(emotes, emote)
	}
	return emotes, nil
}

// ListBadges returns the image URLs by badge id of a channel's badges, or with an empty channelID,
// of the global ones.
func (c *Client) ListBadges(ctx context.Context, channelID string) (map[string]string, error) {
	page, err := callHelix[helixBadgeSet](ctx, c, c.buildScopedRequest("/chat/badges", channelID))
	if err != nil {
		return nil, err
	}
	imageURLs := map[string]string{}
	for _, set := range page.Data {
		for _, version := range set.Versions {
			imageURLs[formatBadgeID(set.SetID, version.ID)] = version.ImageURL
		}
	}
	return imageURLs, nil
}

func (c *Client) buildScopedRequest(path, channelID string) helixRequest {
	if channelID == "" {
		return helixRequest{tokens: c.appTokens, path: path + "/global"}
	}
	return helixRequest{tokens: c.appTokens, path: path, query: url.Values{"broadcaster_id": {channelID}}}
}

// formatBadgeID returns the form that IRC's badges tag uses.
func formatBadgeID(setID, version string) string {
	return setID + "/" + version
}
