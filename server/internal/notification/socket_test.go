package notification_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const mutePath = "/notifications/mutes/" + offlineID

func requireClosedWithError(t *testing.T, socket *testserver.Socket, expected api.ErrorCode) {
	t.Helper()
	require.Equal(t, expected, testserver.ReadEvent[api.NotificationErrorEvent](t, socket, "error").Code)
	socket.RequireClosed(t)
}

func TestNotificationDescribesTheStream(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	updateAndPoll(t, server, liveID, titlePatch)

	actual := readNotification(t, socket)
	assert.Equal(t, *titlePatch.Title, actual.Title)
	assert.Equal(t, fakeplatform.FollowedChannelLogin, actual.Login)
	assert.NotContains(t, []string{actual.DisplayName, actual.AvatarURL, actual.GameName}, "")
	assert.NotZero(t, actual.CreatedAt)
}

func TestSocketOpenedBeforeTheRegistrationReceivesNotifications(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	socket, _ := connectDevice(t, session)
	session.Put(t, registrationPath, allKinds)
	pollFollows(t, server)

	updateAndPoll(t, server, offlineID, livePatch)

	assert.Equal(t, offlineID, readNotification(t, socket).ChannelID)
}

func TestEachDeviceReceivesOnlyItsOwnKinds(t *testing.T) {
	t.Parallel()
	server, allKindsDevice := startWithBaseline(t)
	liveOnly := api.Registration{NotifyLive: true, PollMinutes: 2}
	liveOnlyDevice := registerDevice(t, server, fakeplatform.CouchPilot, liveOnly)
	socket, _ := connectDevice(t, liveOnlyDevice)

	updateAndPoll(t, server, liveID, gamePatch)

	assert.Equal(t, []string{"game " + liveID}, listMissedNotifications(t, allKindsDevice))
	assert.Empty(t, listReceivedNotifications(t, server, liveOnlyDevice, socket))
}

func TestAccountReceivesNoNotificationOfAnother(t *testing.T) {
	t.Parallel()
	server, _ := startWithBaseline(t)
	other := registerDevice(t, server, fakeplatform.SecondScreen, allKinds)
	pollFollows(t, server)
	socket, _ := connectDevice(t, other)

	updateAndPoll(t, server, offlineID, livePatch)

	assert.Empty(t, listReceivedNotifications(t, server, other, socket))
}

func TestMuteAppliesToOneAccountUntilItIsRemoved(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	other := registerDevice(t, server, fakeplatform.LateNightLurk, allKinds)
	pollFollows(t, server)

	session.Put(t, mutePath, nil)
	updateAndPoll(t, server, offlineID, livePatch)
	session.Delete(t, mutePath)
	updateAndPoll(t, server, offlineID, titlePatch)

	assert.Equal(t, []string{"title " + offlineID}, listMissedNotifications(t, session))
	assert.Equal(t, []string{"live " + offlineID}, listMissedNotifications(t, other))
}

func TestSummaryHasOneCurrentNotificationForEachChannel(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	updateAndPoll(t, server, offlineID, livePatch)
	updateAndPoll(t, server, liveID, gamePatch)
	updateAndPoll(t, server, offlineID, titlePatch)

	socket := session.DialWithToken(t, "/notifications")

	actual := testserver.ReadEvent[api.NotificationSummaryEvent](t, socket, "summary").Notifications
	require.Len(t, actual, 2)
	assert.Equal(t, "game "+liveID, describeNotification(actual[0]))
	assert.Equal(t, "live "+offlineID, describeNotification(actual[1]))
	assert.Equal(t, *titlePatch.Title, actual[1].Title)
}

func TestSummaryOmitsAStreamThatHasEnded(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)

	updateAndPoll(t, server, offlineID, livePatch)
	updateAndPoll(t, server, offlineID, gamePatch)
	updateAndPoll(t, server, offlineID, offlinePatch)

	assert.Empty(t, listMissedNotifications(t, session))
}

func TestSummaryOmitsChannelsMutedOrUnfollowedSince(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	updateAndPoll(t, server, offlineID, livePatch)
	updateAndPoll(t, server, liveID, gamePatch)

	session.Put(t, mutePath, nil)
	session.Delete(t, "/follows/channels/"+liveID)

	assert.Empty(t, listMissedNotifications(t, session))
}

func TestAcknowledgedSummaryIsRepeatedOnlyToOtherDevices(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	otherDevice := registerDevice(t, server, fakeplatform.CouchPilot, allKinds)
	updateAndPoll(t, server, offlineID, livePatch)
	updateAndPoll(t, server, offlineID, titlePatch)
	socket, summary := connectDevice(t, session)

	sendAck(t, socket, summary.ID)

	assert.Empty(t, listMissedNotifications(t, session))
	assert.Equal(t, []string{"live " + offlineID}, listMissedNotifications(t, otherDevice))
}

func TestUnacknowledgedNotificationIsRepeatedAtTheNextLaunch(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)
	updateAndPoll(t, server, offlineID, livePatch)
	expected := []api.Notification{readNotification(t, socket)}

	session.Put(t, registrationPath, allKinds)
	_, actual := connectDevice(t, session)

	assert.Equal(t, expected, actual.Notifications)
}

func TestNewDeviceGetsNoEarlierNotifications(t *testing.T) {
	t.Parallel()
	server, _ := startWithBaseline(t)
	updateAndPoll(t, server, offlineID, livePatch)

	newDevice := registerDevice(t, server, fakeplatform.CouchPilot, allKinds)

	assert.Empty(t, listMissedNotifications(t, newDevice))
}

func TestCursorMovesNeitherBackNorIntoTheFuture(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	updateAndPoll(t, server, liveID, gamePatch)
	socket, _ := connectDevice(t, session)

	sendAck(t, socket, math.MaxInt64)
	sendAck(t, socket, 0)
	updateAndPoll(t, server, offlineID, livePatch)

	assert.Equal(t, []string{"live " + offlineID}, listMissedNotifications(t, session))
}

func TestSocketCatchesUpAfterTheListenerReconnects(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)
	database := server.OpenDatabase(t)
	testserver.WaitUntil(t, func() bool {
		tag, err := database.Exec(t.Context(), `
			SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
			WHERE datname = current_database() AND query ILIKE 'listen %'`)
		require.NoError(t, err)
		return tag.RowsAffected() == 1
	})

	updateAndPoll(t, server, offlineID, livePatch)

	assert.Equal(t, offlineID, readNotification(t, socket).ChannelID)
}

func TestSocketClosesWhenItsSessionIsRemovedOnAnotherReplica(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	server.StartReplica(t).WithToken(session.AccessToken).Delete(t, "/auth/session")

	requireClosedWithError(t, socket, api.ErrorCodeSignInExpired)
}

func TestSocketClosesWhenThePollFindsTheSignInRevoked(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	require.NoError(t, server.Fake.RevokeTokens(fakeplatform.CouchPilot))
	pollFollows(t, server)

	requireClosedWithError(t, socket, api.ErrorCodeSignInExpired)
}

func TestSocketRefusesInvalidEvents(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	t.Run("invalid token", func(t *testing.T) {
		requireClosedWithError(t, server.WithToken("invalid").DialWithToken(t, "/notifications"), api.ErrorCodeUnauthorized)
	})
	t.Run("ack before authenticate", func(t *testing.T) {
		socket := server.Dial(t, "/notifications")
		socket.Send(t, `{"type":"ack","id":1}`)
		requireClosedWithError(t, socket, api.ErrorCodeUnauthorized)
	})
	t.Run("malformed ack", func(t *testing.T) {
		socket, _ := connectDevice(t, server.SignIn(t, fakeplatform.CouchPilot))
		socket.Send(t, `{"type":"ack","id":"latest"}`)
		requireClosedWithError(t, socket, api.ErrorCodeInvalidRequest)
	})
}
