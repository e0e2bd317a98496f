package fakeplatform

import (
	"cmp"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const emoteHeight = 28

var (
	emoteData          = decodeDataFile[emoteFile]("emotes.yaml")
	twitchEmotesByCode = lo.KeyBy(emoteData.Twitch.listAll(), func(e emote) string { return e.Code })
)

type emoteFile struct {
	Twitch  emoteSource `yaml:"twitch"`
	BTTV    emoteSource `yaml:"bttv"`
	FFZ     emoteSource `yaml:"ffz"`
	SevenTV emoteSource `yaml:"seventv"`
}

type emoteSource struct {
	Global  []emote `yaml:"global"`
	Channel []emote `yaml:"channel"`
}

func (s emoteSource) listAll() []emote { return slices.Concat(s.Global, s.Channel) }

type emote struct {
	ID   string `yaml:"id"`
	Code string `yaml:"code"`
	File string `yaml:"file"`
	// StillFile is set when File is animated.
	StillFile   string `yaml:"stillFile"`
	Width       int    `yaml:"width"`
	IsZeroWidth bool   `yaml:"isZeroWidth"`
}

func (e emote) isAnimated() bool { return e.StillFile != "" }

func (e emote) getWidth(height int) int { return cmp.Or(e.Width, emoteHeight) * height / emoteHeight }

// emoteRange counts code points. end is exclusive.
type emoteRange struct {
	emoteID    string
	start, end int
}

// findEmoteRanges returns the Twitch emotes of text, in order.
func findEmoteRanges(text string) []emoteRange {
	var ranges []emoteRange
	start := 0
	for word := range strings.SplitSeq(text, " ") {
		end := start + utf8.RuneCountInString(word)
		if match, found := twitchEmotesByCode[word]; found {
			ranges = append(ranges, emoteRange{match.ID, start, end})
		}
		start = end + 1
	}
	return ranges
}

func registerEmoteImageRoutes(routes gin.IRoutes) {
	routes.GET("/emotes/twitch/:id/:format/:theme/:scale", func(c *gin.Context) {
		emoteData.Twitch.serveImage(c, c.Param("format") == "static")
	})
	routes.GET("/emotes/bttv/emote/:id/:file", func(c *gin.Context) { emoteData.BTTV.serveImage(c, false) })
	routes.GET("/emotes/bttv/emote/:id/static/:file", func(c *gin.Context) { emoteData.BTTV.serveImage(c, true) })
	routes.GET("/emotes/ffz/:id/:scale", func(c *gin.Context) { emoteData.FFZ.serveImage(c, true) })
	routes.GET("/emotes/ffz/:id/animated/:scale", func(c *gin.Context) { emoteData.FFZ.serveImage(c, false) })
	routes.GET("/emotes/7tv/:id/:file", func(c *gin.Context) {
		emoteData.SevenTV.serveImage(c, strings.Contains(c.Param("file"), "_static"))
	})
	routes.GET("/badges/:set/:scale", func(c *gin.Context) { serveImage(c, "badges/"+c.Param("set")+".png") })
}

// serveImage ignores the suffix that a generated emote adds to the id of its original.
func (s emoteSource) serveImage(c *gin.Context, isStill bool) {
	id, _, _ := strings.Cut(c.Param("id"), "-")
	match, found := lo.Find(s.listAll(), func(e emote) bool { return e.ID == id })
	if !found {
		c.Status(http.StatusNotFound)
		return
	}
	serveImage(c, "emotes/"+lo.Ternary(isStill && match.isAnimated(), match.StillFile, match.File))
}
