package catalog

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

var expectedNamesByText = map[string]string{
	"  Pixel_Pia\n":                    "pixel_pia",
	"@Pixel_Pia":                       "pixel_pia",
	" @ pixel_pia":                     "pixel_pia",
	"twitch.tv/pixel_pia":              "pixel_pia",
	"HTTPS://WWW.Twitch.TV/Pixel_Pia/": "pixel_pia",
	"https://m.twitch.tv/pixel_pia/videos?filter=all":  "pixel_pia",
	"http://twitch.tv/pixel_pia?sr=a#chat":             "pixel_pia",
	"https://www.twitch.tv/popout/pixel_pia/chat":      "pixel_pia",
	"Watch this with me! https://twitch.tv/pixel_pia":  "pixel_pia",
	"https://twitch.tv/directory/category/ember-trail": "ember trail",
	"nottwitch.tv/pixel_pia":                           "nottwitch.tv/pixel_pia",
	"Ember \u00a0 Trail":                               "ember trail",
	"rock&roll=100%":                                   "rock&roll=100%",
	"将棋":                                               "将棋",
	strings.Repeat("Ü", 100):                           strings.Repeat("ü", 100),

	"<https://twitch.tv/pixel_pia>":                  "pixel_pia",
	"見てtwitch.tv/pixel_pia":                          "pixel_pia",
	"twitch.tv/directory/game/Just%20Chatting/clips": "just chatting",
	"twitch.tv/videos/100101":                        "twitch.tv/videos/100101",
	"clips.twitch.tv/slug":                           "clips.twitch.tv/slug",

	"＠Ｐｉｘｅｌ＿ｐｉａ":              "pixel_pia",
	"\u2068@pixel_pia\u2069,": "pixel_pia",
	"“Ember Trail”.":          "ember trail",
	"Pia’s Quest: II":         "pia's quest: ii",
	"ほしそ\u3099らﾐｶ。":           "ほしぞらミカ",
	"...":                     "...",
}

func TestNormalizeSearchTextReturnsTheCleanName(t *testing.T) {
	for text, expected := range expectedNamesByText {
		t.Run(text, func(t *testing.T) {
			actual, err := normalizeSearchText(text)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestNormalizeSearchTextRejectsALengthOutsideItsLimits(t *testing.T) {
	for _, text := range []string{"", "   ", " a ", "棋", strings.Repeat("a", 101)} {
		t.Run(text, func(t *testing.T) {
			_, err := normalizeSearchText(text)

			assert.True(t, apierror.HasCode(err, api.ErrorCodeInvalidRequest))
		})
	}
}

// Helix rejects an empty query.
func FuzzNormalizeSearchTextReturnsANameOrAnError(f *testing.F) {
	for text := range expectedNamesByText {
		f.Add(text)
	}
	f.Add("@ ")
	f.Fuzz(func(t *testing.T, text string) {
		actual, err := normalizeSearchText(text)

		assert.Equal(t, err != nil, actual == "")
	})
}
