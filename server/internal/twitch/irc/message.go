package irc

import (
	"cmp"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/twitch/chattext"
)

// decodeMessage converts a PRIVMSG or USERNOTICE. It returns false without an id or any content.
func decodeMessage(l *line, emoteCDNURL string) (api.ChatMessage, bool) {
	message := api.ChatMessage{
		ID:          l.getTag("id"),
		UserID:      l.getTag("user-id"),
		Color:       chattext.SanitizeColor(l.getTag("color")),
		Badges:      lo.Compact(strings.Split(l.getTag("badges"), ",")),
		SentAt:      decodeTimestamp(l.getTag("tmi-sent-ts")),
		ReplyParent: decodeReplyParent(l),
		Notice:      decodeNotice(l),
	}
	login := cmp.Or(l.getTag("login"), l.Nick())
	message.UserName, message.Login = chattext.ResolveNames(l.getTag("display-name"), login)
	if sourceID := l.getTag("source-room-id"); sourceID != "" && sourceID != l.getTag("room-id") {
		message.SourceChannel = &api.ChatSourceChannel{ID: sourceID}
	}

	// Emote ranges exclude the ACTION wrapper, but include a reply's mention.
	text, isAction := unwrapAction(l.getParam(1))
	fragments := chattext.SplitAtEmotes(text, l.getTag("emotes"))
	if parent := message.ReplyParent; parent != nil {
		fragments[0].Text = trimMention(fragments[0].Text, parent.UserName, l.getTag("reply-parent-user-login"))
	}
	message.IsAction = isAction
	message.Text, message.Emotes = chattext.JoinFragments(fragments, emoteCDNURL)

	hasContent := message.Text != "" || (message.Notice != nil && message.Notice.Text != "")
	return message, message.ID != "" && hasContent
}

// decodeTimestamp falls back to the current time.
func decodeTimestamp(unixMilliseconds string) time.Time {
	// 48 bits keep the year below 10000, beyond which a time has no JSON form.
	milliseconds, err := strconv.ParseInt(unixMilliseconds, 10, 48)
	if err != nil || milliseconds < 0 {
		milliseconds = time.Now().UnixMilli()
	}
	return time.UnixMilli(milliseconds).UTC()
}

func unwrapAction(text string) (body string, isAction bool) {
	if body, isAction = strings.CutPrefix(text, "\x01ACTION "); isAction {
		body = strings.TrimSuffix(body, "\x01")
	}
	return body, isAction
}

func trimMention(text, userName, login string) string {
	firstWord, rest, found := strings.Cut(text, " ")
	if found && (strings.EqualFold(firstWord, "@"+userName) || strings.EqualFold(firstWord, "@"+login)) {
		return strings.TrimLeft(rest, " ")
	}
	return text
}

func decodeReplyParent(l *line) *api.ChatReplyParent {
	id := l.getTag("reply-parent-msg-id")
	if id == "" {
		return nil
	}
	userName, _ := chattext.ResolveNames(l.getTag("reply-parent-display-name"), l.getTag("reply-parent-user-login"))
	text, _ := unwrapAction(l.getTag("reply-parent-msg-body"))
	return &api.ChatReplyParent{ID: id, UserID: l.getTag("reply-parent-user-id"), UserName: userName, Text: text}
}

func decodeNotice(l *line) *api.ChatNotice {
	if l.Command != "USERNOTICE" {
		return nil
	}
	noticeID := l.getTag("msg-id")
	if noticeID == "sharedchatnotice" {
		noticeID = l.getTag("source-msg-id")
	}
	return &api.ChatNotice{Kind: classifyNotice(noticeID), Text: strings.TrimSpace(l.getTag("system-msg"))}
}

func classifyNotice(noticeID string) api.ChatNoticeKind {
	switch noticeID {
	case "sub", "resub", "subgift", "submysterygift", "giftpaidupgrade", "anongiftpaidupgrade":
		return api.ChatNoticeKindSubscription
	case "raid":
		return api.ChatNoticeKindRaid
	case "announcement":
		return api.ChatNoticeKindAnnouncement
	default:
		return api.ChatNoticeKindOther
	}
}
