package chattext_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/twitch/chattext"
)

func convertText(text, emotesTag string) (string, []api.EmoteRange) {
	return chattext.JoinFragments(chattext.SplitAtEmotes(text, emotesTag), "https://cdn.example")
}

func TestEmoteRanges(t *testing.T) {
	for name, test := range map[string]struct {
		text, emotesTag string
		expected        []string
	}{
		"count code points":           {"😀😀 Kappa", "25:3-7", []string{"Kappa 3-7"}},
		"stay text past the end":      {"Så här går det Kappa", "25:16-20", nil},
		"are sorted by position":      {"LUL Kappa LUL", "9:0-2,10-12/25:4-8", []string{"LUL 0-2", "Kappa 4-8", "LUL 10-12"}},
		"do not overlap":              {"Kappa LUL", "25:0-4/9:4-8/25:0-4", []string{"Kappa 0-4"}},
		"skip a reversed range":       {"Kappa", "25:4-0", nil},
		"skip a malformed one alone":  {"Kappa LUL", "25:0-x,-1-2,/:0-4/9:6-8", []string{"LUL 6-8"}},
		"skip an overflowing number":  {"Kappa", "25:0-99999999999999999999", nil},
		"follow a substituted joiner": {"👩\U000e0002💻 LUL", "9:4-6", []string{"LUL 4-6"}},
	} {
		t.Run(name, func(t *testing.T) {
			text, emotes := convertText(test.text, test.emotesTag)

			var actual []string
			for _, emote := range emotes {
				actual = append(actual, fmt.Sprintf("%s %d-%d", emote.Code, emote.Start, emote.End))
			}
			assert.Equal(t, test.expected, actual)
			assert.Len(t, []rune(text), len([]rune(test.text)))
		})
	}
}

func TestTextCleaning(t *testing.T) {
	for name, test := range map[string]struct{ text, expected string }{
		"removes a trailing U+034F":     {"again \u034f", "again"},
		"removes a trailing U+E0000":    {"again \U000e0000", "again"},
		"restores a zero-width joiner":  {"👩\U000e0002💻", "👩\u200d💻"},
		"keeps a flag's tag characters": {"🏴\U000e0067\U000e0062\U000e007f", "🏴\U000e0067\U000e0062\U000e007f"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, _ := convertText(test.text, "")

			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestEmoteIDStaysOnePathSegment(t *testing.T) {
	actual := chattext.BuildEmoteURL("https://cdn.example", "../x?y")

	assert.Equal(t, "https://cdn.example/..%2Fx%3Fy/default/dark/2.0", actual)
}

func FuzzEmoteRangesMatchTheText(f *testing.F) {
	f.Add("😀😀 Kappa", "25:3-7")
	f.Add("Så här går det Kappa", "25:16-20")
	f.Add("Kappa LUL \u034f", "25:0-4,2-3/9:6-10")
	f.Add("\xff\xfeKappa", "25:2-6/1:0-0")
	f.Fuzz(func(t *testing.T, input, emotesTag string) {
		text, emotes := convertText(input, emotesTag)

		codePoints := []rune(text)
		previousEnd := -1
		for _, emote := range emotes {
			require.Greater(t, emote.Start, previousEnd)
			require.Less(t, emote.End, len(codePoints))
			require.Equal(t, emote.Code, string(codePoints[emote.Start:emote.End+1]))
			previousEnd = emote.End
		}
	})
}
