package app_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix/games/top", DelayMs: 500})
	status := make(chan int, 1)
	go func() { status <- server.Get(t, "/games").Status }()
	testserver.WaitUntil(t, func() bool { return server.Fake.CountRequests("/helix/games/top") == 1 })

	server.Stop()

	assert.Equal(t, http.StatusOK, <-status)
}

func TestShutdownClosesEverySocketAndUpstreamConnection(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	sockets := []*testserver.Socket{
		joinChat(t, session), session.DialWithToken(t, "/notifications"), server.Dial(t, "/phone-input?field=search"),
	}

	server.Stop()

	for _, socket := range sockets {
		socket.RequireClosed(t)
	}
	testserver.WaitUntil(t, func() bool { return server.Fake.CountChatConnections(fakeplatform.LiveChannelLogin) == 0 })
}

func TestBrowsingVideoAndChatContinueDuringADatabaseOutage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	playback := server.CreatePlayback(t, testserver.StreamRequest)
	server.Get(t, playback.URL).RequireStatus(t, http.StatusOK)

	server.DisconnectDatabase(t)

	session.Get(t, "/live").RequireStatus(t, http.StatusOK)
	session.Get(t, getMediaPlaylistPath(playback)).RequireStatus(t, http.StatusOK)
	joinChat(t, session)
}

func joinChat(t *testing.T, session testserver.Session) *testserver.Socket {
	t.Helper()
	socket := session.DialWithToken(t, "/chat")
	socket.JoinChannel(t, fakeplatform.LiveChannelID)
	return socket
}

func getMediaPlaylistPath(playback api.Playback) string {
	return "/playback/" + playback.ID + "/variants/0/media.m3u8"
}
