package catalog

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
	"golang.org/x/text/width"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

const (
	// twitchHostPattern also matches after other words, as in the text that Twitch's app shares.
	twitchHostPattern = `(?:^|[^\w.-])(?:(?:www|m|go)\.)?twitch\.tv/`
	// outerPunctuation surrounds a name that was mentioned, quoted or dictated.
	outerPunctuation = ` @#"'“”„‘’«»「」.,:;!?¿¡。、`
)

var (
	gameSlugPattern       = regexp.MustCompile(twitchHostPattern + `directory/category/([a-z0-9-]+)`)
	gameNamePattern       = regexp.MustCompile(twitchHostPattern + `directory/game/([^\s/?#]+)`)
	channelAddressPattern = regexp.MustCompile(twitchHostPattern + `(?:popout/|moderator/)?(\w+)`)
	// invisiblePattern omits the zero-width joiner and non-joiner, which are part of some spellings.
	invisiblePattern = regexp.MustCompile(`[\x{AD}\x{200B}\x{200E}\x{200F}\x{202A}-\x{202E}\x{2060}-\x{2069}\x{FEFF}]`)
	// sitePaths take the position of a login in an address, but name no channel.
	sitePaths = []string{"collections", "directory", "search", "team", "videos"}
)

// normalizeSearchText reduces text to the name that the viewer means. The limits count code points.
func normalizeSearchText(text string) (string, error) {
	text = strings.Join(strings.Fields(text), " ")
	if length := utf8.RuneCountInString(text); length < api.MinSearchLength || length > api.MaxSearchLength {
		return "", apierror.New(api.ErrorCodeInvalidRequest,
			"q must have %d to %d characters, but has %d", api.MinSearchLength, api.MaxSearchLength, length)
	}
	name := normalizeName(text)
	return cmp.Or(parseAddress(name), name, text), nil
}

// normalizeName removes what keyboards, dictation and copying add to a name.
func normalizeName(name string) string {
	name = norm.NFC.String(width.Fold.String(invisiblePattern.ReplaceAllString(name, "")))
	return strings.ReplaceAll(strings.Trim(strings.ToLower(name), outerPunctuation), "’", "'")
}

// parseAddress returns the game or channel of the Twitch address in text, or "" if there is none.
func parseAddress(text string) string {
	if match := gameSlugPattern.FindStringSubmatch(text); match != nil {
		return strings.ReplaceAll(match[1], "-", " ")
	}
	if match := gameNamePattern.FindStringSubmatch(text); match != nil {
		if name, err := url.PathUnescape(match[1]); err == nil {
			return name
		}
	}
	if match := channelAddressPattern.FindStringSubmatch(text); match != nil && !slices.Contains(sitePaths, match[1]) {
		return match[1]
	}
	return ""
}
