package notification_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const (
	registrationPath     = "/notifications/registration"
	followedStreamsPath  = "/helix/streams/followed"
	followedChannelsPath = "/helix/channels/followed"

	// CouchPilot follows the first two channels and not the third.
	offlineID    = fakeplatform.OfflineChannelID
	liveID       = fakeplatform.FollowedChannelID
	unfollowedID = fakeplatform.LiveChannelID
)

var (
	allKinds = api.Registration{NotifyLive: true, NotifyGame: true, NotifyTitle: true, PollMinutes: 2}

	livePatch    = fakeplatform.ChannelPatch{IsLive: new(true)}
	offlinePatch = fakeplatform.ChannelPatch{IsLive: new(false)}
	gamePatch    = fakeplatform.ChannelPatch{GameID: new(fakeplatform.EmptyGameID)}
	titlePatch   = fakeplatform.ChannelPatch{Title: new("Finals <b>tonight</b> 🎉")}
)

// startWithBaseline returns a device of CouchPilot that is registered for every kind, after one poll.
func startWithBaseline(t *testing.T, options ...testserver.Option) (*testserver.Server, testserver.Session) {
	t.Helper()
	server := testserver.Start(t, options...)
	session := registerDevice(t, server, fakeplatform.CouchPilot, allKinds)
	pollFollows(t, server)
	return server, session
}

func registerDevice(tb testing.TB, server *testserver.Server, login string, body api.Registration) testserver.Session {
	tb.Helper()
	session := server.SignIn(tb, login)
	session.Put(tb, registrationPath, body).RequireStatus(tb, http.StatusNoContent)
	return session
}

func pollFollows(tb testing.TB, server *testserver.Server) {
	tb.Helper()
	require.NoError(tb, server.App.PollFollows(tb.Context()))
}

func updateAndPoll(tb testing.TB, server *testserver.Server, channelID string, patch fakeplatform.ChannelPatch) {
	tb.Helper()
	require.NoError(tb, server.Fake.UpdateChannel(channelID, patch))
	pollFollows(tb, server)
}

// connectDevice returns a ready socket and its summary, which is empty if the server sent none.
func connectDevice(t *testing.T, session testserver.Session) (*testserver.Socket, api.NotificationSummaryEvent) {
	t.Helper()
	socket := session.DialWithToken(t, "/notifications")
	var summary api.NotificationSummaryEvent
	event := socket.ReadNextEvent(t)
	if event.Type == "summary" {
		require.NoError(t, json.Unmarshal(event.JSON, &summary))
		event = socket.ReadNextEvent(t)
	}
	require.JSONEq(t, `{"type":"ready"}`, string(event.JSON))
	return socket, summary
}

// listMissedNotifications describes the summary that the device would get if it connected now.
func listMissedNotifications(t *testing.T, session testserver.Session) []string {
	t.Helper()
	_, summary := connectDevice(t, session)
	return lo.Map(summary.Notifications, func(item api.Notification, _ int) string { return describeNotification(item) })
}

func readNotification(t *testing.T, socket *testserver.Socket) api.Notification {
	t.Helper()
	return testserver.ReadEvent[api.NotificationEvent](t, socket, "notification").Notification
}

// listReceivedNotifications describes every notification that was sent to socket. Delivery is in order, so a sentinel
// notification proves that no other is on its way.
func listReceivedNotifications(
	t *testing.T, server *testserver.Server, session testserver.Session, socket *testserver.Socket,
) []string {
	t.Helper()
	sentinelID := server.Fake.AddLiveChannels(1)[0]
	require.NoError(t, server.Fake.UpdateChannel(sentinelID, offlinePatch))
	require.NoError(t, server.Fake.SetFollow(session.User.Login, sentinelID, true))
	updateAndPoll(t, server, sentinelID, livePatch)
	var received []string
	for item := readNotification(t, socket); item.ChannelID != sentinelID; item = readNotification(t, socket) {
		received = append(received, describeNotification(item))
	}
	return received
}

// sendAck returns once the server has stored the cursor.
func sendAck(t *testing.T, socket *testserver.Socket, id int64) {
	t.Helper()
	socket.Send(t, api.NotificationAckEvent{Type: api.NotificationAckEventTypeAck, ID: id})
	socket.Send(t, api.PingEvent{Type: api.PingEventTypePing})
	testserver.ReadEvent[api.PongEvent](t, socket, "pong")
}

func describeNotification(notification api.Notification) string {
	return string(notification.Kind) + " " + notification.ChannelID
}
