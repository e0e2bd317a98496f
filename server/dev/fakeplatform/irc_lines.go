package fakeplatform

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/ergochat/irc-go/ircmsg"
	"github.com/samber/lo"
)

type ircTags = map[string]string

// noticeTagsByKind holds the tags of each USERNOTICE. {name} stands for the sender.
var noticeTagsByKind = map[string]ircTags{
	"announcement": {"system-msg": "", "msg-param-color": "PRIMARY"},
	"raid":         {"system-msg": "214 raiders from {name} have joined!", "msg-param-viewerCount": "214"},
	"sub":          {"system-msg": "{name} subscribed at Tier 1.", "msg-param-cumulative-months": "1"},
	"resub":        {"system-msg": "{name} subscribed for 14 months", "msg-param-cumulative-months": "14"},
	"subgift": {
		"system-msg": "{name} gifted a Tier 1 sub to inkwell_ivy!", "msg-param-recipient-display-name": "inkwell_ivy",
	},
}

func formatUserSource(login string) string {
	return fmt.Sprintf("%[1]s!%[1]s@%[1]s.%s", login, ircHost)
}

// formatRoomLine omits an empty text. It panics on a text that IRC cannot carry.
func formatRoomLine(ch *channel, tags ircTags, source, command, text string) string {
	line := ircmsg.MakeMessage(tags, source, command, "#"+ch.Login)
	if text != "" {
		line.Params = append(line.Params, text)
		line.ForceTrailing()
	}
	return lo.Must(line.Line())
}

func formatJoinReply(ch *channel, nick string) []string {
	roomState := ircTags{
		"room-id": ch.ID, "slow": strconv.Itoa(ch.SlowModeSec),
		"emote-only": "0", "followers-only": "-1", "r9k": "0", "subs-only": "0",
	}
	return []string{
		formatRoomLine(ch, nil, formatUserSource(nick), "JOIN", ""),
		formatRoomLine(ch, roomState, ircHost, "ROOMSTATE", ""),
		fmt.Sprintf(":%s 353 %s = #%s :%s", ircHost, nick, ch.Login, nick),
		fmt.Sprintf(":%s 366 %s #%s :End of /NAMES list", ircHost, nick, ch.Login),
	}
}

func formatScriptLine(ch *channel, message, previous chatMessage) string {
	switch message.kind {
	case "", "action":
		return formatPrivmsg(ch, message, nil)
	case "reply":
		message.text = "@" + previous.sender.Name + " " + message.text
		return formatPrivmsg(ch, message, ircTags{
			"reply-parent-msg-id":        previous.id,
			"reply-parent-user-id":       previous.sender.id,
			"reply-parent-user-login":    previous.sender.Login,
			"reply-parent-display-name":  previous.sender.Name,
			"reply-parent-msg-body":      previous.text,
			"reply-thread-parent-msg-id": previous.id,
		})
	case "deletion":
		tags := ircTags{"login": previous.sender.Login, "room-id": "", "target-msg-id": previous.id}
		return formatRoomLine(ch, tags, ircHost, "CLEARMSG", previous.text)
	default:
		tags := lo.Assign(buildMessageTags(ch, message), noticeTagsByKind[message.kind])
		tags["msg-id"] = message.kind
		tags["login"] = message.sender.Login
		tags["system-msg"] = strings.ReplaceAll(tags["system-msg"], "{name}", message.sender.Name)
		return formatRoomLine(ch, tags, ircHost, "USERNOTICE", message.text)
	}
}

func formatPrivmsg(ch *channel, message chatMessage, extraTags ircTags) string {
	text := lo.Ternary(message.kind == "action", "\x01ACTION "+message.text+"\x01", message.text)
	tags := lo.Assign(buildMessageTags(ch, message), extraTags)
	return formatRoomLine(ch, tags, formatUserSource(message.sender.Login), "PRIVMSG", text)
}

func buildMessageTags(ch *channel, message chatMessage) ircTags {
	badges := strings.Join(message.sender.Badges, ",")
	return ircTags{
		"id":           message.id,
		"room-id":      ch.ID,
		"user-id":      message.sender.id,
		"display-name": message.sender.Name,
		"color":        message.sender.Color,
		"badges":       badges,
		"badge-info":   "",
		"emotes":       formatEmotesTag(message.text),
		"tmi-sent-ts":  strconv.FormatInt(time.Now().UnixMilli(), 10),
		"mod":          lo.Ternary(strings.Contains(badges, "moderator/"), "1", "0"),
		"subscriber":   lo.Ternary(strings.Contains(badges, "subscriber/"), "1", "0"),
		"first-msg":    "0",
	}
}

// formatEmotesTag groups the ranges by emote, so they are not in text order.
func formatEmotesTag(text string) string {
	rangesByID := lo.GroupByMap(findEmoteRanges(text), func(found emoteRange) (string, string) {
		return found.emoteID, fmt.Sprintf("%d-%d", found.start, found.end-1)
	})
	groups := lo.MapToSlice(rangesByID, func(id string, ranges []string) string {
		return id + ":" + strings.Join(ranges, ",")
	})
	slices.Sort(groups)
	return strings.Join(groups, "/")
}
