package catalog

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

// twitchHostPattern also matches after other words, as in the text that Twitch's app shares.
const twitchHostPattern = `(?:^|\s)(?:https?://)?(?:(?:www|m|go)\.)?twitch\.tv/`

var (
	gameAddressPattern    = regexp.MustCompile(twitchHostPattern + `directory/category/([a-z0-9-]+)`)
	channelAddressPattern = regexp.MustCompile(twitchHostPattern + `(?:popout/|moderator/)?(\w+)`)
)

// normalizeSearchText reduces text to the name that the viewer means. The limits count code points.
func normalizeSearchText(text string) (string, error) {
	text = strings.Join(strings.Fields(text), " ")
	if length := utf8.RuneCountInString(text); length < api.MinSearchLength || length > api.MaxSearchLength {
		return "", apierror.New(api.ErrorCodeInvalidRequest,
			"q must have %d to %d characters, but has %d", api.MinSearchLength, api.MaxSearchLength, length)
	}
	text = strings.ToLower(text)
	if match := gameAddressPattern.FindStringSubmatch(text); match != nil {
		return strings.ReplaceAll(match[1], "-", " "), nil
	}
	if match := channelAddressPattern.FindStringSubmatch(text); match != nil {
		return match[1], nil
	}
	return strings.TrimSpace(strings.TrimPrefix(text, "@")), nil
}
