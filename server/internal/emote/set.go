package emote

import (
	"context"
	"math"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/upstream"
)

// globalScope is the scope of the emotes that every channel has. Any other scope is a channel id.
const globalScope = "global"

const maxURLBytes = 300

// codePattern matches what can be one word of a chat message.
var codePattern = regexp.MustCompile(`^[^\s\p{Cc}]{1,100}$`)

type (
	setKey   = postgres.EmoteSetKey
	emoteSet = postgres.EmoteSet
)

// sanitizeSet drops the entries that the app could not match or load, and labels the rest with key.
func sanitizeSet(key setKey, set emoteSet) emoteSet {
	emotes := lo.FilterMap(set.Emotes, func(emote api.Emote, _ int) (api.Emote, bool) {
		emote.Source, emote.Scope = key.Source, key.Scope
		hasValidImages := isImageURL(emote.ImageURL) && (emote.StaticPath == "" || isURLReference(emote.StaticPath))
		return emote, hasValidImages && codePattern.MatchString(emote.Code)
	})
	badges := lo.PickBy(set.Badges, func(id, imageURL string) bool {
		return codePattern.MatchString(id) && isImageURL(imageURL)
	})
	return emoteSet{Emotes: lo.Slice(emotes, 0, maxEmoteCount), Badges: badges}
}

func isURLReference(text string) bool {
	_, err := url.Parse(text)
	return err == nil && len(text) <= maxURLBytes
}

func isImageURL(text string) bool {
	return isURLReference(text) && (strings.HasPrefix(text, "https://") || strings.HasPrefix(text, "http://"))
}

// addScheme completes an imageURL of the form //host/path with the scheme of apiURL.
func addScheme(apiURL, imageURL string) string {
	if !strings.HasPrefix(imageURL, "//") {
		return imageURL
	}
	scheme, _, _ := strings.Cut(apiURL, "//")
	return scheme + imageURL
}

// computeAspectRatio returns 0, which JSON omits, for a square image and for an unknown size.
func computeAspectRatio(width, height int) float64 {
	if width <= 0 || height <= 0 || width == height {
		return 0
	}
	return math.Round(100*float64(width)/float64(height)) / 100
}

func fetchJSON[T any](ctx context.Context, client *http.Client, requestURL string) (T, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return lo.Empty[T](), err
	}
	return upstream.FetchJSON[T](client, request)
}
