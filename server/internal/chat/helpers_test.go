package chat_test

import (
	"testing"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const (
	channelID    = fakeplatform.LiveChannelID
	channelLogin = fakeplatform.LiveChannelLogin
)

func connectViewer(tb testing.TB, server *testserver.Server) *testserver.Socket {
	tb.Helper()
	viewer := server.Dial(tb, "/chat")
	viewer.JoinChannel(tb, channelID)
	return viewer
}

func formatMessageLine(id, text string) string {
	return "@id=" + id + ";user-id=7 :ferret!ferret@ferret.tmi.twitch.tv PRIVMSG #" + channelLogin + " :" + text
}

func readMessage(tb testing.TB, viewer *testserver.Socket) api.ChatMessage {
	tb.Helper()
	return testserver.ReadEvent[api.ChatMessageEvent](tb, viewer, "message").Message
}
