package chat_test

import (
	"testing"

	"go.uber.org/goleak"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const (
	channelID    = fakeplatform.LiveChannelID
	channelLogin = fakeplatform.LiveChannelLogin
)

func TestMain(m *testing.M) {
	// A cache's cleanup goroutine ends when the garbage collector frees the cache.
	goleak.VerifyTestMain(m, goleak.IgnoreAnyFunction("github.com/maypok86/otter/v2.(*cache[...]).periodicCleanUp"))
}

// joinChannel returns once Twitch has confirmed the join.
func joinChannel(tb testing.TB, viewer *testserver.Socket, channelID string) api.ChatJoinedEvent {
	tb.Helper()
	viewer.Send(tb, api.ChatJoinEvent{Type: "join", ChannelID: channelID})
	joined := testserver.ReadEvent[api.ChatJoinedEvent](tb, viewer, "joined")
	testserver.ReadEvent[api.ChatRoomStateEvent](tb, viewer, "roomState")
	return joined
}

func connectViewer(tb testing.TB, server *testserver.Server) *testserver.Socket {
	tb.Helper()
	viewer := server.Dial(tb, "/chat")
	joinChannel(tb, viewer, channelID)
	return viewer
}

func formatMessageLine(id, text string) string {
	return "@id=" + id + ";user-id=7 :ferret!ferret@ferret.tmi.twitch.tv PRIVMSG #" + channelLogin + " :" + text
}

func readMessage(tb testing.TB, viewer *testserver.Socket) api.ChatMessage {
	tb.Helper()
	return testserver.ReadEvent[api.ChatMessageEvent](tb, viewer, "message").Message
}
