package fakeplatform

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	sevenTVHeight    = 32
	sevenTVSetPrefix = "01SET"
)

func (p *Platform) registerProviderRoutes(routes gin.IRoutes) {
	for path, buildReply := range map[string]func(*gin.Context) reply{
		"/bttv/cached/emotes/global":    getBTTVGlobals,
		"/bttv/cached/users/twitch/:id": p.getBTTVUser,
		"/ffz/set/global":               p.getFFZGlobals,
		"/ffz/room/id/:id":              p.getFFZRoom,
		"/7tv/emote-sets/global":        p.getSevenTVGlobals,
		"/7tv/emote-sets/:id":           p.getSevenTVSet,
		"/7tv/users/twitch/:id":         p.getSevenTVUser,
	} {
		routes.GET(path, p.handleLocked(buildReply))
	}
}

// GenerateSevenTVEmotes replaces a channel's 7TV set with count emotes, named emote0, emote1 and so
// on. Those with an odd number are animated.
func (p *Platform) GenerateSevenTVEmotes(channelID string, count int) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	ch, err := p.catalog.findChannel(channelID)
	if err != nil {
		return err
	}
	originals := lo.Reject(emoteData.SevenTV.Global, func(e emote, _ int) bool { return e.IsZeroWidth })
	ch.sevenTVEmotes = lo.Times(count, func(index int) emote {
		generated := getCyclic(originals, index)
		generated.ID = fmt.Sprintf("%s-%d", generated.ID, index)
		generated.Code = fmt.Sprintf("emote%d", index)
		return generated
	})
	return nil
}

func getBTTVGlobals(*gin.Context) reply {
	return newOKReply(formatEach(emoteData.BTTV.Global, func(e emote) gin.H {
		return lo.Assign(formatBTTVEmote(e), gin.H{"modifier": false})
	}))
}

func (p *Platform) getBTTVUser(c *gin.Context) reply {
	if !p.catalog.hasPartner(c.Param("id")) {
		return reply{http.StatusNotFound, gin.H{"message": "user not found"}}
	}
	emotes := formatEach(emoteData.BTTV.Channel, formatBTTVEmote)
	return newOKReply(gin.H{
		"id": "b" + c.Param("id"), "bots": []string{}, "avatar": "", "channelEmotes": emotes[:1], "sharedEmotes": emotes[1:],
	})
}

func formatBTTVEmote(e emote) gin.H {
	imageType := lo.Ternary(e.isAnimated(), "gif", "png")
	return gin.H{"id": e.ID, "code": e.Code, "imageType": imageType, "animated": e.isAnimated()}
}

// getFFZGlobals includes a set outside default_sets, which a client must ignore.
func (p *Platform) getFFZGlobals(*gin.Context) reply {
	restricted := emoteData.FFZ.Global[0]
	restricted.Code = "ffzStaffOnly"
	return newOKReply(gin.H{
		"default_sets": []int{3},
		"sets":         gin.H{"3": p.formatFFZSet(emoteData.FFZ.Global), "4": p.formatFFZSet([]emote{restricted})},
		"users":        gin.H{"4": []string{"mossy_mod"}},
	})
}

func (p *Platform) getFFZRoom(c *gin.Context) reply {
	id := c.Param("id")
	if !p.catalog.hasPartner(id) {
		return reply{http.StatusNotFound, gin.H{"status": 404, "error": "Not Found", "message": "No such room"}}
	}
	return newOKReply(gin.H{
		"room": gin.H{"set": json.Number(id), "twitch_id": json.Number(id)},
		"sets": gin.H{id: p.formatFFZSet(emoteData.FFZ.Channel)},
	})
}

func (p *Platform) formatFFZSet(emotes []emote) gin.H {
	formatURLs := func(base string) gin.H { return gin.H{"1": base + "/1", "2": base + "/2", "4": base + "/4"} }
	return gin.H{"emoticons": formatEach(emotes, func(e emote) gin.H {
		baseURL := p.URL + "/media/emotes/ffz/" + e.ID
		formatted := gin.H{
			"id": json.Number(e.ID), "name": e.Code, "width": e.getWidth(emoteHeight), "height": emoteHeight,
			"hidden": false, "modifier": false, "modifier_flags": 0, "urls": formatURLs(baseURL),
		}
		if e.isAnimated() {
			formatted["animated"] = formatURLs(baseURL + "/animated")
		}
		return formatted
	})}
}

func newSevenTVNotFound(message string) reply {
	return reply{http.StatusNotFound, gin.H{"status": "Not Found", "error_code": 12000, "error": message}}
}

func (p *Platform) getSevenTVGlobals(*gin.Context) reply {
	return newOKReply(p.formatSevenTVSet("GLOBAL", emoteData.SevenTV.Global))
}

func (p *Platform) getSevenTVUser(c *gin.Context) reply {
	channelID := c.Param("id")
	emotes, found := p.findSevenTVEmotes(channelID)
	if !found {
		return newSevenTVNotFound("user not found")
	}
	user := gin.H{"emote_set_id": sevenTVSetPrefix + channelID, "emote_set": nil, "user": gin.H{"id": "01U" + channelID}}
	if p.settings.EmbedsSevenTVSet {
		user["emote_set"] = p.formatSevenTVSet(channelID, emotes)
	}
	return newOKReply(user)
}

func (p *Platform) getSevenTVSet(c *gin.Context) reply {
	channelID, hasPrefix := strings.CutPrefix(c.Param("id"), sevenTVSetPrefix)
	emotes, found := p.findSevenTVEmotes(channelID)
	if !hasPrefix || !found {
		return newSevenTVNotFound("emote set not found")
	}
	return newOKReply(p.formatSevenTVSet(channelID, emotes))
}

func (p *Platform) findSevenTVEmotes(channelID string) ([]emote, bool) {
	if ch, found := p.catalog.channelsByID[channelID]; found && ch.sevenTVEmotes != nil {
		return ch.sevenTVEmotes, true
	}
	return emoteData.SevenTV.Channel, p.catalog.hasPartner(channelID)
}

func (p *Platform) formatSevenTVSet(owner string, emotes []emote) gin.H {
	return gin.H{"id": sevenTVSetPrefix + owner, "name": owner, "emotes": formatEach(emotes, p.formatSevenTVEmote)}
}

// formatSevenTVEmote makes every emote an alias: only the outer name occurs in chat.
func (p *Platform) formatSevenTVEmote(e emote) gin.H {
	var files []gin.H
	for _, extension := range []string{"avif", "webp"} {
		for scale := 1; scale <= 4; scale++ {
			files = append(files, gin.H{
				"name":        fmt.Sprintf("%dx.%s", scale, extension),
				"static_name": fmt.Sprintf("%dx_static.%s", scale, extension),
				"width":       e.getWidth(scale * sevenTVHeight),
				"height":      scale * sevenTVHeight,
				"size":        scale * 4096,
				"format":      strings.ToUpper(extension),
			})
		}
	}
	return gin.H{"id": e.ID, "name": e.Code, "flags": lo.Ternary(e.IsZeroWidth, 1, 0), "data": gin.H{
		"name":     e.Code + "Original",
		"flags":    lo.Ternary(e.IsZeroWidth, 256, 0),
		"listed":   true,
		"animated": e.isAnimated(),
		"host":     gin.H{"url": strings.TrimPrefix(p.URL, "http:") + "/media/emotes/7tv/" + e.ID, "files": files},
	}}
}
