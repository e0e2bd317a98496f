package fakeplatform

import (
	"net/http"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	maxMessageLength = 500
	duplicateWindow  = 30 * time.Second
	// automodPhrase makes AutoMod hold a message.
	automodPhrase = "buy followers"
)

// sentMessage is the last message that a user sent.
type sentMessage struct {
	channelID string
	text      string
	sentAt    time.Time
}

func (p *Platform) sendChatMessage(request helixRequest) reply {
	var body struct {
		BroadcasterID string `json:"broadcaster_id" binding:"required"`
		SenderID      string `json:"sender_id"      binding:"required"`
		Message       string `json:"message"        binding:"required"`
	}
	if err := request.ShouldBindJSON(&body); err != nil {
		return newAPIError(http.StatusBadRequest, "%v", err)
	}
	user, last := request.user, request.user.lastSent
	ch, err := p.catalog.findChannel(body.BroadcasterID)
	switch {
	case err != nil:
		return newAPIError(http.StatusBadRequest, "%v", err)
	case body.SenderID != user.ID:
		return newAPIError(http.StatusUnauthorized, "sender_id must match the user of the OAuth token")
	case utf8.RuneCountInString(body.Message) > maxMessageLength:
		return newAPIError(http.StatusUnprocessableEntity, "The message is too large")
	case last.channelID == ch.ID && last.text == body.Message && time.Since(last.sentAt) < duplicateWindow:
		return newDroppedReply("msg_duplicate", "Your message is identical to the one you sent less than 30 seconds ago.")
	case strings.Contains(strings.ToLower(body.Message), automodPhrase):
		return newDroppedReply("automod_held", "Your message is being checked by the moderators.")
	}
	user.lastSent = sentMessage{channelID: ch.ID, text: body.Message, sentAt: time.Now()}
	message := chatMessage{
		id:     generateOpaqueID(),
		sender: chatter{id: user.ID, Login: user.Login, Name: user.Name, Color: "#FF69B4"},
		// An IRC line cannot hold a line break or NUL.
		text: strings.Join(strings.FieldsFunc(body.Message, unicode.IsControl), " "),
	}
	p.SendChatLines(ch.Login, formatPrivmsg(ch, message, nil))
	return newOKReply(gin.H{"data": []gin.H{{"message_id": message.id, "is_sent": true, "drop_reason": nil}}})
}

func newDroppedReply(code, message string) reply {
	dropReason := gin.H{"code": code, "message": message}
	return newOKReply(gin.H{"data": []gin.H{{"message_id": "", "is_sent": false, "drop_reason": dropReason}}})
}

func (p *Platform) listGlobalEmotes(helixRequest) reply {
	return p.newEmoteReply(formatEach(emoteData.Twitch.Global, p.formatTwitchEmote))
}

func (p *Platform) listChannelEmotes(request helixRequest) reply {
	channelID := request.Query("broadcaster_id")
	emotes := lo.Ternary(p.catalog.hasPartner(channelID), emoteData.Twitch.Channel, nil)
	return p.newEmoteReply(formatEach(emotes, func(e emote) gin.H {
		subscription := gin.H{"tier": "1000", "emote_type": "subscriptions", "emote_set_id": channelID}
		return lo.Assign(p.formatTwitchEmote(e), subscription)
	}))
}

func (p *Platform) newEmoteReply(emotes []gin.H) reply {
	template := p.Endpoints().EmoteCDNURL + "/{{id}}/{{format}}/{{theme_mode}}/{{scale}}"
	return newOKReply(gin.H{"data": emotes, "template": template})
}

func (p *Platform) formatTwitchEmote(e emote) gin.H {
	baseURL := p.Endpoints().EmoteCDNURL + "/" + e.ID + "/static/light/"
	return gin.H{
		"id":         e.ID,
		"name":       e.Code,
		"images":     gin.H{"url_1x": baseURL + "1.0", "url_2x": baseURL + "2.0", "url_4x": baseURL + "3.0"},
		"format":     lo.Ternary(e.isAnimated(), []string{"static", "animated"}, []string{"static"}),
		"scale":      []string{"1.0", "2.0", "3.0"},
		"theme_mode": []string{"light", "dark"},
	}
}

func (p *Platform) listGlobalBadges(helixRequest) reply {
	titles := []string{"Broadcaster", "Moderator", "VIP", "Subscriber"}
	return newOKReply(gin.H{"data": formatEach(titles, func(title string) gin.H {
		setID := strings.ToLower(title)
		version := lo.Ternary(setID == "subscriber", "0", "1")
		return gin.H{"set_id": setID, "versions": []gin.H{p.formatBadge(setID, version, title)}}
	})})
}

func (p *Platform) listChannelBadges(request helixRequest) reply {
	sets := []gin.H{}
	if p.catalog.hasPartner(request.Query("broadcaster_id")) {
		sets = append(sets, gin.H{"set_id": "subscriber", "versions": []gin.H{
			p.formatBadge("subscriber", "0", "New Subscriber"),
			p.formatBadge("subscriber", "12", "1-Year Subscriber"),
		}})
	}
	return newOKReply(gin.H{"data": sets})
}

func (p *Platform) formatBadge(setID, version, title string) gin.H {
	baseURL := p.URL + "/media/badges/" + setID
	return gin.H{
		"id":           version,
		"image_url_1x": baseURL + "/1",
		"image_url_2x": baseURL + "/2",
		"image_url_4x": baseURL + "/3",
		"title":        title,
		"description":  title,
		"click_action": nil,
		"click_url":    nil,
	}
}
