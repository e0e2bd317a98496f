package irc

import (
	"strconv"

	"github.com/ergochat/irc-go/ircmsg"

	"tallylight/server/api"
)

// maxSeenKeys covers a minute of the busiest rooms, far more than two connections can be apart.
const maxSeenKeys = 4096

// Event is one of api.ChatMessageEvent, api.ChatDeleteEvent, api.ChatClearEvent,
// api.ChatRoomStateEvent and api.ChatConnectionEvent.
type Event any

// line is a parsed IRC line. A missing tag or parameter reads as empty.
type line struct{ ircmsg.Message }

func parseLine(text string) (*line, error) {
	message, err := ircmsg.ParseLine(text)
	return &line{message}, err
}

func (l *line) getTag(name string) string {
	_, value := l.GetTag(name)
	return value
}

func (l *line) getParam(index int) string {
	if index >= len(l.Params) {
		return ""
	}
	return l.Params[index]
}

// decoder turns the lines of one room into events.
type decoder struct {
	emoteCDNURL string
	roomState   api.ChatRoomState
	seenKeys    map[string]bool
	// seenKeyQueue holds the keys of seenKeys, oldest first.
	seenKeyQueue []string
}

func newDecoder(emoteCDNURL string) *decoder {
	return &decoder{emoteCDNURL: emoteCDNURL, seenKeys: map[string]bool{}}
}

// decodeLine returns false for a line that is malformed, repeated or of no use to viewers.
func (d *decoder) decodeLine(l *line) (Event, bool) {
	switch l.Command {
	case "PRIVMSG", "USERNOTICE":
		message, isValid := decodeMessage(l, d.emoteCDNURL)
		event := api.ChatMessageEvent{Type: api.ChatMessageEventTypeMessage, Message: message}
		// Lines can arrive out of order, so a deletion can precede its message.
		return event, isValid && !d.seenKeys["delete "+message.ID] && d.markSeen("message "+message.ID)
	case "CLEARMSG":
		event := api.ChatDeleteEvent{Type: api.ChatDeleteEventTypeDelete, ID: l.getTag("target-msg-id")}
		return event, event.ID != "" && d.markSeen("delete "+event.ID)
	case "CLEARCHAT":
		return d.decodeClear(l)
	case "ROOMSTATE":
		d.mergeRoomState(l)
		return api.ChatRoomStateEvent{Type: api.ChatRoomStateEventTypeRoomState, State: d.roomState}, true
	default:
		return nil, false
	}
}

func (d *decoder) decodeClear(l *line) (Event, bool) {
	event := api.ChatClearEvent{Type: api.ChatClearEventTypeClear, UserID: l.getTag("target-user-id")}
	// A line that names a login without its id must not clear the whole room.
	if event.UserID == "" && l.getParam(1) != "" {
		return nil, false
	}
	// The line has no id, and a late copy would also delete the messages in between.
	timestamp := l.getTag("tmi-sent-ts")
	return event, timestamp == "" || d.markSeen("clear "+timestamp+" "+event.UserID)
}

// mergeRoomState keeps the modes that l omits: only the ROOMSTATE of a join has every tag.
func (d *decoder) mergeRoomState(l *line) {
	state := &d.roomState
	for name, value := range l.AllTags() {
		number, err := strconv.Atoi(value)
		if err != nil {
			continue
		}
		switch name {
		case "emote-only":
			state.IsEmoteOnly = number > 0
		case "subs-only":
			state.IsSubscribersOnly = number > 0
		case "r9k":
			state.IsUniqueOnly = number > 0
		case "slow":
			state.SlowModeSec = max(0, number)
		case "followers-only":
			state.FollowersOnlyMinutes = nil
			if number >= 0 {
				state.FollowersOnlyMinutes = &number
			}
		}
	}
}

// markSeen records key and reports whether it is new.
func (d *decoder) markSeen(key string) bool {
	if d.seenKeys[key] {
		return false
	}
	d.seenKeys[key] = true
	d.seenKeyQueue = append(d.seenKeyQueue, key)
	if len(d.seenKeyQueue) > maxSeenKeys {
		delete(d.seenKeys, d.seenKeyQueue[0])
		d.seenKeyQueue = d.seenKeyQueue[1:]
	}
	return true
}
