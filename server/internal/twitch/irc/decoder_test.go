package irc

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
)

func decodeLines(texts ...string) []Event {
	decoder := newDecoder("https://cdn.example")
	var events []Event
	for _, text := range texts {
		l, err := parseLine(text)
		if err != nil {
			continue
		}
		if event, ok := decoder.decodeLine(l); ok {
			events = append(events, event)
		}
	}
	return events
}

func formatMessageLine(tags, text string) string {
	return "@" + tags + " :ferret!ferret@ferret.tmi.twitch.tv PRIVMSG #room :" + text
}

func decodeOneMessage(t *testing.T, text string) api.ChatMessage {
	t.Helper()
	events := decodeLines(text)
	require.Len(t, events, 1)
	event, ok := events[0].(api.ChatMessageEvent)
	require.True(t, ok)
	return event.Message
}

func TestDecodesAPlainMessage(t *testing.T) {
	tags := "id=m1;user-id=7;display-name=Ferret;color=#00FF7F;badges=vip/1,subscriber/12;tmi-sent-ts=1700000000500"

	actual := decodeOneMessage(t, formatMessageLine(tags, "good evening :)"))

	expected := api.ChatMessage{
		ID: "m1", UserID: "7", UserName: "Ferret", Color: "#00FF7F", Badges: []string{"vip/1", "subscriber/12"},
		Text: "good evening :)", Emotes: []api.EmoteRange{}, SentAt: time.UnixMilli(1700000000500).UTC(),
	}
	assert.Equal(t, expected, actual)
}

func TestKeepsTheLoginOfALocalizedName(t *testing.T) {
	actual := decodeOneMessage(t, formatMessageLine(`id=m1;display-name=フェレット\s`, "hi"))

	assert.Equal(t, "フェレット", actual.UserName)
	assert.Equal(t, "ferret", actual.Login)
}

func TestDropsAnInvalidColor(t *testing.T) {
	actual := decodeOneMessage(t, formatMessageLine("id=m1;color=rgb(", "hi"))

	assert.Empty(t, actual.Color)
}

func TestCountsRangesInsideAnAction(t *testing.T) {
	actual := decodeOneMessage(t, formatMessageLine("id=m1;emotes=25:6-10", "\x01ACTION waves Kappa\x01"))

	assert.True(t, actual.IsAction)
	assert.Equal(t, "waves Kappa", actual.Text)
	assert.Equal(t, "Kappa", actual.Emotes[0].Code)
}

func TestMovesRangesWhenItRemovesAReplysMention(t *testing.T) {
	tags := `id=m2;emotes=25:12-16;reply-parent-msg-id=m1;reply-parent-user-id=8;` +
		`reply-parent-display-name=Otter\s;reply-parent-msg-body=1+1=2\:\s\\s`

	actual := decodeOneMessage(t, formatMessageLine(tags, "@Otter  yes Kappa"))

	assert.Equal(t, &api.ChatReplyParent{ID: "m1", UserID: "8", UserName: "Otter", Text: `1+1=2; \s`}, actual.ReplyParent)
	assert.Equal(t, "yes Kappa", actual.Text)
	assert.Equal(t, 4, actual.Emotes[0].Start)
}

func TestMarksOnlyAForeignMessageOfASharedChat(t *testing.T) {
	foreign := decodeOneMessage(t, formatMessageLine("id=m1;room-id=1;source-room-id=2", "hi"))
	local := decodeOneMessage(t, formatMessageLine("id=m1;room-id=1;source-room-id=1", "hi"))

	assert.Equal(t, &api.ChatSourceChannel{ID: "2"}, foreign.SourceChannel)
	assert.Nil(t, local.SourceChannel)
}

func TestClassifiesNotices(t *testing.T) {
	for tags, expected := range map[string]api.ChatNoticeKind{
		"msg-id=resub":        api.ChatNoticeKindSubscription,
		"msg-id=announcement": api.ChatNoticeKindAnnouncement,
		"msg-id=unknown":      api.ChatNoticeKindOther,
		"msg-id=sharedchatnotice;source-msg-id=raid": api.ChatNoticeKindRaid,
	} {
		actual := decodeOneMessage(t, `@id=m1;login=ferret;system-msg=It\shappened;`+tags+" :tmi.twitch.tv USERNOTICE #room")

		assert.Equal(t, &api.ChatNotice{Kind: expected, Text: "It happened"}, actual.Notice, tags)
	}
}

func TestDecodesModeration(t *testing.T) {
	actual := decodeLines(
		"@room-id=;target-msg-id=m1 :tmi.twitch.tv CLEARMSG #room :text",
		"@ban-duration=60;target-user-id=7 :tmi.twitch.tv CLEARCHAT #room ferret",
		"@room-id=1 :tmi.twitch.tv CLEARCHAT #room",
	)

	expected := []Event{
		api.ChatDeleteEvent{Type: "delete", ID: "m1"},
		api.ChatClearEvent{Type: "clear", UserID: "7"},
		api.ChatClearEvent{Type: "clear"},
	}
	assert.Equal(t, expected, actual)
}

func TestMergesAPartialRoomState(t *testing.T) {
	actual := decodeLines(
		"@emote-only=1;followers-only=0;r9k=0;slow=0;subs-only=0 :tmi.twitch.tv ROOMSTATE #room",
		"@slow=30 :tmi.twitch.tv ROOMSTATE #room",
	)

	expected := api.ChatRoomState{IsEmoteOnly: true, FollowersOnlyMinutes: new(0), SlowModeSec: 30}
	assert.Equal(t, api.ChatRoomStateEvent{Type: "roomState", State: expected}, actual[1])
}

func TestDropsRepeatedLines(t *testing.T) {
	message := formatMessageLine("id=m1", "hi")
	clearRoom := "@tmi-sent-ts=1700000000500 :tmi.twitch.tv CLEARCHAT #room"

	actual := decodeLines(clearRoom, message, clearRoom, message)

	assert.Len(t, actual, 2)
}

func TestDropsAMessageThatArrivesAfterItsDeletion(t *testing.T) {
	actual := decodeLines("@target-msg-id=m1 :tmi.twitch.tv CLEARMSG #room :hi", formatMessageLine("id=m1", "hi"))

	assert.Equal(t, []Event{api.ChatDeleteEvent{Type: "delete", ID: "m1"}}, actual)
}

func TestSkipsIncompleteLines(t *testing.T) {
	actual := decodeLines(
		formatMessageLine("color=#000000", "no id"),
		"@id=m1 :ferret PRIVMSG #room",
		":tmi.twitch.tv CLEARMSG #room",
		":tmi.twitch.tv CLEARCHAT #room :ferret",
	)

	assert.Empty(t, actual)
}

func FuzzDecodedEventsAreValid(f *testing.F) {
	f.Add(formatMessageLine("id=m1;emotes=25:0-4;tmi-sent-ts=999999999999999999", "\x01ACTION Kappa\x01"))
	f.Add(formatMessageLine("id=m1;emotes=25:0-1,3-7;reply-parent-msg-id=m0;reply-parent-user-login=a", "@a Kappa"))
	f.Add(`@id=m1;msg-id=raid;system-msg=a\sraid :tmi.twitch.tv USERNOTICE #room`)
	f.Add("@followers-only=-1;slow=5 :tmi.twitch.tv ROOMSTATE #room")
	f.Add("@target-user-id=7 :tmi.twitch.tv CLEARCHAT #room ferret")
	f.Fuzz(func(t *testing.T, text string) {
		for _, event := range decodeLines(text) {
			encoded, err := json.Marshal(event)
			require.NoError(t, err)
			var actual api.ChatMessageEvent
			require.NoError(t, json.Unmarshal(encoded, &actual))
			for _, emote := range actual.Message.Emotes {
				require.Equal(t, emote.Code, string([]rune(actual.Message.Text)[emote.Start:emote.End+1]))
			}
		}
	})
}
