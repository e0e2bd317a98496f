// Package chattext converts the text and names of live and recorded Twitch chat to the API's form.
package chattext

import (
	"cmp"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"tallylight/server/api"
)

// StaticEmotePath is an emote's still image, relative to the result of BuildEmoteURL.
const StaticEmotePath = "../../static/dark/2.0"

// ignoredSuffixes holds the space and the invisible characters that clients append to get a
// repeated message past Twitch's duplicate check.
const ignoredSuffixes = " \u034f\U000e0000"

var colorPattern = regexp.MustCompile(`^#[0-9A-Fa-f]{6}$`)

// Fragment is a run of plain text, or one emote.
type Fragment struct {
	Text string
	// EmoteID is empty for plain text.
	EmoteID string
}

type emoteRange struct {
	emoteID    string
	start, end int
}

// SplitAtEmotes cuts text at the ranges of an IRC emotes tag, such as 25:0-4,12-16/1902:6-10.
// A range that is malformed, exceeds the text or overlaps an earlier one stays plain text.
func SplitAtEmotes(text, emotesTag string) []Fragment {
	codePoints := []rune(text)
	var fragments []Fragment
	nextIndex := 0
	for _, emote := range parseEmoteRanges(emotesTag) {
		if emote.start < nextIndex || emote.end < emote.start || emote.end >= len(codePoints) {
			continue
		}
		fragments = append(fragments,
			Fragment{Text: string(codePoints[nextIndex:emote.start])},
			Fragment{Text: string(codePoints[emote.start : emote.end+1]), EmoteID: emote.emoteID},
		)
		nextIndex = emote.end + 1
	}
	return append(fragments, Fragment{Text: string(codePoints[nextIndex:])})
}

func parseEmoteRanges(emotesTag string) []emoteRange {
	var ranges []emoteRange
	for group := range strings.SplitSeq(emotesTag, "/") {
		emoteID, positions, _ := strings.Cut(group, ":")
		for position := range strings.SplitSeq(positions, ",") {
			startText, endText, _ := strings.Cut(position, "-")
			start, startErr := strconv.Atoi(startText)
			end, endErr := strconv.Atoi(endText)
			if emoteID != "" && startErr == nil && endErr == nil {
				ranges = append(ranges, emoteRange{emoteID: emoteID, start: start, end: end})
			}
		}
	}
	slices.SortStableFunc(ranges, func(a, b emoteRange) int { return cmp.Compare(a.start, b.start) })
	return ranges
}

// JoinFragments returns the cleaned text of fragments and the code point range of each emote in it.
func JoinFragments(fragments []Fragment, emoteCDNURL string) (string, []api.EmoteRange) {
	var builder strings.Builder
	emotes := []api.EmoteRange{}
	start := 0
	for _, fragment := range fragments {
		// Older clients send U+E0002 for an emoji's zero-width joiner, which Twitch once removed.
		text := strings.ReplaceAll(fragment.Text, "\U000e0002", "\u200d")
		length := utf8.RuneCountInString(text)
		if fragment.EmoteID != "" && length > 0 {
			emotes = append(emotes, api.EmoteRange{
				Code:       text,
				URL:        BuildEmoteURL(emoteCDNURL, fragment.EmoteID),
				StaticPath: StaticEmotePath,
				Start:      start,
				End:        start + length - 1,
			})
		}
		builder.WriteString(text)
		start += length
	}
	text := strings.TrimRight(builder.String(), ignoredSuffixes)
	length := utf8.RuneCountInString(text)
	return text, slices.DeleteFunc(emotes, func(emote api.EmoteRange) bool { return emote.End >= length })
}

// BuildEmoteURL returns the 56 px image of an emote, animated if the emote is.
func BuildEmoteURL(emoteCDNURL, emoteID string) string {
	return emoteCDNURL + "/" + url.PathEscape(emoteID) + "/default/dark/2.0"
}

// ResolveNames returns the name to show, and login if it differs by more than letter case.
func ResolveNames(displayName, login string) (userName, distinctLogin string) {
	userName = cmp.Or(strings.TrimSpace(displayName), login)
	if strings.EqualFold(userName, login) {
		return userName, ""
	}
	return userName, login
}

// SanitizeColor returns color if it has the form #RRGGBB, or else an empty string.
func SanitizeColor(color string) string {
	return colorPattern.FindString(color)
}
