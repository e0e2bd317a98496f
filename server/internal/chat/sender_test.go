package chat_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const sendPath = "/helix/chat/messages"

type senderFixture struct {
	fake    *fakeplatform.Platform
	session testserver.Session
	viewer  *testserver.Socket
}

func connectSender(t *testing.T) senderFixture {
	t.Helper()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	viewer := session.DialWithToken(t, "/chat")
	viewer.JoinChannel(t, channelID)
	return senderFixture{fake: server.Fake, session: session, viewer: viewer}
}

func (f senderFixture) sendText(t *testing.T, text string) {
	t.Helper()
	f.viewer.Send(t, api.ChatSendEvent{Type: "send", Nonce: "n1", Text: text})
}

func (f senderFixture) readRefusal(t *testing.T) api.ChatSendRefusedEvent {
	t.Helper()
	return testserver.ReadEvent[api.ChatSendRefusedEvent](t, f.viewer, "sendRefused")
}

func TestAnAcceptedMessageReachesTheRoomWithItsID(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)
	otherViewer := sender.session.Dial(t, "/chat")
	otherViewer.JoinChannel(t, channelID)

	sender.sendText(t, "good evening")

	actual := testserver.ReadEvent[api.ChatSendAcceptedEvent](t, sender.viewer, "sendAccepted")
	expected := api.ChatSendAcceptedEvent{Type: "sendAccepted", Nonce: "n1", MessageID: readMessage(t, otherViewer).ID}
	assert.Equal(t, expected, actual)
}

func TestSendsTextAsOneTrimmedLine(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)

	sender.sendText(t, "  good \r\n evening 👩\u200d💻 ")

	assert.Equal(t, "good evening 👩\u200d💻", readMessage(t, sender.viewer).Text)
}

func TestSendsFiveHundredCodePoints(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)
	expected := strings.Repeat("😀", 500)

	sender.sendText(t, expected)

	assert.Equal(t, expected, readMessage(t, sender.viewer).Text)
}

func TestSendsAfterTwitchExpiresTheToken(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)
	sender.fake.AddOverride(fakeplatform.Override{PathPrefix: sendPath, Status: http.StatusUnauthorized, Count: 1})

	sender.sendText(t, "good evening")

	assert.Equal(t, "good evening", readMessage(t, sender.viewer).Text)
}

func TestRefusesASendWithoutCallingTwitch(t *testing.T) {
	t.Parallel()
	for expected, test := range map[api.ChatSendRefusalCode]struct {
		precedingEvent any
		text           string
	}{
		"empty":        {pingEvent, " \n"},
		"too_long":     {pingEvent, strings.Repeat("a", 501)},
		"not_joined":   {api.ChatLeaveEvent{Type: "leave"}, "hi"},
		"unauthorized": {api.AuthenticateEvent{Type: "authenticate", AccessToken: "invalid"}, "hi"},
	} {
		t.Run(string(expected), func(t *testing.T) {
			t.Parallel()
			sender := connectSender(t)
			sender.viewer.Send(t, test.precedingEvent)

			sender.sendText(t, test.text)

			assert.Equal(t, expected, sender.readRefusal(t).Code)
			assert.Zero(t, sender.fake.CountRequests(sendPath))
		})
	}
}

func TestRefusesASendAfterSignOut(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)
	sender.sendText(t, "first")
	testserver.ReadEvent[api.ChatSendAcceptedEvent](t, sender.viewer, "sendAccepted")
	sender.session.Delete(t, "/auth/session").RequireStatus(t, http.StatusNoContent)

	sender.sendText(t, "second")

	assert.Equal(t, api.ChatSendRefusalCodeSignInExpired, sender.readRefusal(t).Code)
}

func TestRefusesABurstOfSends(t *testing.T) {
	t.Parallel()
	sender := connectSender(t)

	for _, text := range []string{"one", "two", "three", "four", "five"} {
		sender.sendText(t, text)
	}

	assert.Equal(t, api.ChatSendRefusalCodeRateLimited, sender.readRefusal(t).Code)
}

func TestExplainsTwitchsRefusalAndDoesNotRepeatTheSend(t *testing.T) {
	t.Parallel()
	formatDrop := func(code string) string {
		return `{"data":[{"is_sent":false,"drop_reason":{"code":"` + code + `","message":"Why."}}]}`
	}
	for name, test := range map[string]struct {
		status         int
		body           string
		expectedCode   api.ChatSendRefusalCode
		expectedDetail string
	}{
		"known drop reason":   {http.StatusOK, formatDrop("msg_followersonly"), "followers_only", "Why."},
		"unknown drop reason": {http.StatusOK, formatDrop("new_rule"), "rejected", "Why."},
		"403":                 {http.StatusForbidden, `{"message":"Why."}`, "rejected", "Why."},
		"429":                 {http.StatusTooManyRequests, "", "rate_limited", ""},
		"503":                 {http.StatusServiceUnavailable, "", "unavailable", ""},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			sender := connectSender(t)
			sender.fake.AddOverride(fakeplatform.Override{PathPrefix: sendPath, Status: test.status, Body: test.body})

			sender.sendText(t, "good evening")

			actual := sender.readRefusal(t)
			assert.Equal(t, test.expectedCode, actual.Code)
			assert.Equal(t, test.expectedDetail, actual.Detail)
			assert.Equal(t, 1, sender.fake.CountRequests(sendPath))
		})
	}
}
