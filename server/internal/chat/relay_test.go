package chat_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

var pingEvent = api.PingEvent{Type: "ping"}

func TestRelaysMessagesAndModeration(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := connectViewer(t, server)

	server.Fake.SendChatLines(channelLogin,
		formatMessageLine("m1", "good evening"),
		"@room-id=;target-msg-id=m1 :tmi.twitch.tv CLEARMSG #"+channelLogin+" :good evening",
		"@target-user-id=7 :tmi.twitch.tv CLEARCHAT #"+channelLogin+" :ferret",
	)

	assert.Equal(t, "good evening", readMessage(t, viewer).Text)
	assert.Equal(t, "m1", testserver.ReadEvent[api.ChatDeleteEvent](t, viewer, "delete").ID)
	assert.Equal(t, "7", testserver.ReadEvent[api.ChatClearEvent](t, viewer, "clear").UserID)
}

func TestALaterViewerGetsTheRecentMessages(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstViewer := connectViewer(t, server)
	server.Fake.SendChatLines(channelLogin, formatMessageLine("m1", "good evening"))
	expected := []api.ChatMessage{readMessage(t, firstViewer)}

	actual := server.Dial(t, "/chat").JoinChannel(t, channelID).Messages

	assert.Equal(t, expected, actual)
}

func TestAThousandViewersCostOneJoin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewers := lo.Times(1000, func(int) *testserver.Socket { return server.Dial(t, "/chat") })

	for _, viewer := range viewers {
		viewer.Send(t, api.ChatJoinEvent{Type: "join", ChannelID: channelID})
	}
	for _, viewer := range viewers {
		testserver.ReadEvent[api.ChatRoomStateEvent](t, viewer, "roomState")
	}

	assert.Equal(t, 1, server.Fake.CountRequests("/irc/join/"))
	assert.Equal(t, 1, server.Fake.CountRequests("/helix/users"))
}

func TestNoEventOfARoomFollowsLeavingIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	staying, switching, leaving := connectViewer(t, server), connectViewer(t, server), connectViewer(t, server)
	switching.JoinChannel(t, fakeplatform.FollowedChannelID)
	leaving.Send(t, api.ChatLeaveEvent{Type: "leave"})
	leaving.Send(t, pingEvent)
	testserver.ReadEvent[api.PongEvent](t, leaving, "pong")

	server.Fake.SendChatLines(channelLogin, formatMessageLine("m1", "good evening"))
	readMessage(t, staying)

	for _, viewer := range []*testserver.Socket{switching, leaving} {
		viewer.Send(t, pingEvent)
		assert.Equal(t, "pong", viewer.ReadNextEvent(t).Type)
	}
}

func TestRecoversFromADroppedUpstreamConnection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	viewer := connectViewer(t, server)

	server.Fake.DropChatConnections()

	require.False(t, testserver.ReadEvent[api.ChatConnectionEvent](t, viewer, "connection").IsConnected)
	require.True(t, testserver.ReadEvent[api.ChatConnectionEvent](t, viewer, "connection").IsConnected)
	server.Fake.SendChatLines(channelLogin, formatMessageLine("m1", "good evening"))
	assert.Equal(t, "m1", readMessage(t, viewer).ID)
}

func TestDisconnectsASlowReaderWithoutBlockingOthers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	slowViewer, viewer := connectViewer(t, server), connectViewer(t, server)
	text := strings.Repeat("a", 2000)

	// 16 MB fill the kernel's buffers and then the socket's queue.
	for batchIndex := range 16 {
		lines := lo.Times(500, func(index int) string { return formatMessageLine(fmt.Sprint(batchIndex, "-", index), text) })
		server.Fake.SendChatLines(channelLogin, lines...)
		for range lines {
			require.Equal(t, "message", viewer.ReadNextEvent(t).Type)
		}
	}

	slowViewer.RequireClosed(t)
}

func TestRefusesAnUnknownChannel(t *testing.T) {
	t.Parallel()
	viewer := testserver.Start(t).Dial(t, "/chat")

	for _, unknownID := range []string{"999999", "", "1001\r\nPART #other"} {
		viewer.Send(t, api.ChatJoinEvent{Type: "join", ChannelID: unknownID})

		actual := testserver.ReadEvent[api.ChatJoinRefusedEvent](t, viewer, "joinRefused")
		assert.Equal(t, api.ChatJoinRefusedEvent{Type: "joinRefused", ChannelID: unknownID, Code: "not_found"}, actual)
	}
}

func TestRefusesAJoinWhileHelixIsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix", Status: http.StatusInternalServerError})
	viewer := server.Dial(t, "/chat")

	viewer.Send(t, api.ChatJoinEvent{Type: "join", ChannelID: channelID})

	actual := testserver.ReadEvent[api.ChatJoinRefusedEvent](t, viewer, "joinRefused")
	assert.Equal(t, api.ChatJoinRefusalCodeUnavailable, actual.Code)
}

func TestIgnoresAnEventOfAnUnknownType(t *testing.T) {
	t.Parallel()
	viewer := testserver.Start(t).Dial(t, "/chat")

	viewer.Send(t, `{"type":"typing"}`)
	viewer.Send(t, pingEvent)

	assert.Equal(t, "pong", viewer.ReadNextEvent(t).Type)
}

func TestClosesTheSocketAfterAMalformedOrOversizedEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	oversized := api.ChatSendEvent{Type: "send", Text: strings.Repeat("a", 5000)}

	for _, event := range []any{"join", `{"type":"join","channelId":1001}`, oversized} {
		viewer := server.Dial(t, "/chat")
		viewer.Send(t, event)

		viewer.RequireClosed(t)
	}
}
