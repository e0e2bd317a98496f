package notification_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
	"tallylight/server/internal/notification"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/postgres/postgrestest"
)

func TestFirstPollOnlyRecordsABaseline(t *testing.T) {
	t.Parallel()
	_, session := startWithBaseline(t)

	assert.Empty(t, listMissedNotifications(t, session))
}

func TestEachChangeIsNotifiedOnce(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	updateAndPoll(t, server, offlineID, livePatch)
	updateAndPoll(t, server, liveID, gamePatch)
	updateAndPoll(t, server, liveID, titlePatch)
	updateAndPoll(t, server, liveID, offlinePatch)

	expected := []string{"live " + offlineID, "game " + liveID, "title " + liveID}
	assert.Equal(t, expected, listReceivedNotifications(t, server, session, socket))
}

func TestStreamMissingFromOnePollIsNotNotifiedAgain(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	updateAndPoll(t, server, offlineID, livePatch)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: followedStreamsPath, Body: `{"data":[]}`, Count: 1})
	pollFollows(t, server)
	pollFollows(t, server)

	assert.Equal(t, []string{"live " + offlineID}, listReceivedNotifications(t, server, session, socket))
}

func TestNewStreamBetweenTwoPollsIsNotifiedOnlyAsLive(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	require.NoError(t, server.Fake.UpdateChannel(liveID, offlinePatch))
	require.NoError(t, server.Fake.UpdateChannel(liveID, titlePatch))
	updateAndPoll(t, server, liveID, livePatch)

	assert.Equal(t, []string{"live " + liveID}, listReceivedNotifications(t, server, session, socket))
}

func TestRemovedTitleAndGameAreNotNotified(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)

	updateAndPoll(t, server, liveID, fakeplatform.ChannelPatch{Title: new(" \x00"), GameID: new("")})

	assert.Empty(t, listReceivedNotifications(t, server, session, socket))
}

func TestFailedPollChangesNothing(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	socket, _ := connectDevice(t, session)
	require.NoError(t, server.Fake.UpdateChannel(offlineID, livePatch))

	for _, path := range []string{followedStreamsPath, followedChannelsPath} {
		server.Fake.AddOverride(fakeplatform.Override{PathPrefix: path, Status: http.StatusBadGateway, Count: 1})
		require.Error(t, server.App.PollFollows(t.Context()))
	}

	assert.Equal(t, []string{"live " + offlineID}, listReceivedNotifications(t, server, session, socket))
}

func TestExpiredAccountDoesNotStopThePoll(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	registerDevice(t, server, fakeplatform.LateNightLurk, allKinds)
	require.NoError(t, server.Fake.RevokeTokens(fakeplatform.LateNightLurk))

	updateAndPoll(t, server, offlineID, livePatch)

	assert.Equal(t, []string{"live " + offlineID}, listMissedNotifications(t, session))
}

func TestNewFollowInTheAppStartsWithABaseline(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)

	session.Put(t, "/follows/channels/"+unfollowedID, nil)
	pollFollows(t, server)
	updateAndPoll(t, server, unfollowedID, titlePatch)

	assert.Equal(t, []string{"title " + unfollowedID}, listMissedNotifications(t, session))
}

func TestNewFollowOnTwitchStartsWithABaseline(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)

	require.NoError(t, server.Fake.SetFollow(fakeplatform.CouchPilot, unfollowedID, true))
	pollFollows(t, server)
	updateAndPoll(t, server, unfollowedID, titlePatch)

	assert.Equal(t, []string{"title " + unfollowedID}, listMissedNotifications(t, session))
}

func TestFollowingAgainBetweenTwoPollsLosesNoChange(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	session.Put(t, "/follows/channels/"+unfollowedID, nil)
	pollFollows(t, server)
	server.ExecuteSQL(t, `UPDATE follow_snapshots SET checked_at = now() - interval '1 hour'`)

	session.Delete(t, "/follows/channels/"+unfollowedID)
	session.Put(t, "/follows/channels/"+unfollowedID, nil)
	pollFollows(t, server)
	updateAndPoll(t, server, unfollowedID, titlePatch)

	assert.Equal(t, []string{"title " + unfollowedID}, listMissedNotifications(t, session))
}

func TestNULInAStreamsNamesDoesNotFailThePoll(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: followedStreamsPath, Body: `{"data":[
		{"id":"1","user_id":"7","user_name":"a\u0000","game_id":"2","game_name":"b\u0000"}]}`})

	pollFollows(t, server)

	assert.Equal(t, []string{"live 7"}, listMissedNotifications(t, session))
}

func TestOldFollowUnfollowedInTheAppIsNotNotified(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	channelIDs, err := server.Fake.GenerateFollows(fakeplatform.CouchPilot, 150, 0)
	require.NoError(t, err)
	session.Delete(t, "/follows/channels/"+channelIDs[149])

	updateAndPoll(t, server, channelIDs[148], livePatch)
	updateAndPoll(t, server, channelIDs[149], livePatch)

	assert.Equal(t, []string{"live " + channelIDs[148]}, listMissedNotifications(t, session))
}

func TestPollWithoutChangesCostsOneRequestAnAccount(t *testing.T) {
	t.Parallel()
	server, _ := startWithBaseline(t)
	registerDevice(t, server, fakeplatform.CouchPilot, allKinds)
	server.Fake.ClearRequestCounts()

	pollFollows(t, server)

	assert.Equal(t, map[string]int{followedStreamsPath: 1}, server.Fake.GetRequestCounts())
}

func TestAccountWithoutARegistrationIsNotPolled(t *testing.T) {
	t.Parallel()
	server, unregistered := startWithBaseline(t)
	registerDevice(t, server, fakeplatform.CouchPilot, allKinds).Delete(t, "/auth/session")
	registerDevice(t, server, fakeplatform.CouchPilot, api.Registration{PollMinutes: 2})
	unregistered.Delete(t, registrationPath).RequireStatus(t, http.StatusNoContent)
	server.Fake.ClearRequestCounts()

	pollFollows(t, server)

	assert.Empty(t, server.Fake.GetRequestCounts())
}

func TestRegisteringAgainStartsWithABaseline(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	session.Delete(t, registrationPath)
	require.NoError(t, server.Fake.UpdateChannel(offlineID, livePatch))

	session.Put(t, registrationPath, allKinds)
	pollFollows(t, server)

	assert.Empty(t, listMissedNotifications(t, session))
}

func TestSchedulerPollsAtTheSmallestIntervalOfTheDevices(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	database := server.OpenDatabase(t)

	registerDevice(t, server, fakeplatform.CouchPilot, api.Registration{NotifyLive: true, PollMinutes: 10})
	registerDevice(t, server, fakeplatform.CouchPilot, api.Registration{NotifyLive: true, PollMinutes: 30})

	var actual time.Duration
	testserver.WaitUntil(t, func() bool {
		return database.QueryRow(t.Context(), `SELECT due_at - now() FROM polls WHERE has_baseline`).Scan(&actual) == nil
	})
	assert.InDelta(t, 10, actual.Minutes(), 1)
}

func TestPollIntervalOutsideItsRangeIsRefused(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	for _, pollMinutes := range []int{-1, 1, 31} {
		actual := session.Put(t, registrationPath, api.Registration{NotifyLive: true, PollMinutes: pollMinutes})
		actual.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestTwoReplicasDeliverEachNotificationOnce(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	replica := server.StartReplica(t)
	socket, _ := connectDevice(t, session)
	require.NoError(t, server.Fake.UpdateChannel(offlineID, livePatch))
	// The delay follows the read of the snapshots, so both replicas find the change.
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: followedChannelsPath, DelayMs: 300, Count: 1})

	var slowPoll sync.WaitGroup
	slowPoll.Go(func() { assert.NoError(t, server.App.PollFollows(t.Context())) })
	testserver.WaitUntil(t, func() bool { return server.Fake.CountRequests(followedChannelsPath) == 1 })
	pollFollows(t, replica)
	slowPoll.Wait()

	assert.Equal(t, []string{"live " + offlineID}, listReceivedNotifications(t, replica, session, socket))
}

func TestNotificationIsDeliveredOnceAfterAReplicaStopsDuringAPoll(t *testing.T) {
	t.Parallel()
	stopped, session := startWithBaseline(t)
	require.NoError(t, stopped.Fake.UpdateChannel(offlineID, livePatch))
	stopped.Fake.AddOverride(fakeplatform.Override{PathPrefix: followedChannelsPath, DelayMs: 60_000, Count: 1})
	stopped.ExecuteSQL(t, `UPDATE polls SET due_at = now()`)
	testserver.WaitUntil(t, func() bool { return stopped.Fake.CountRequests(followedChannelsPath) == 1 })

	stopped.Stop()

	server := stopped.StartReplica(t)
	session.Client = server.WithToken(session.AccessToken)
	socket, summary := connectDevice(t, session)
	assert.Empty(t, summary.Notifications)
	assert.Equal(t, []string{"live " + offlineID}, listReceivedNotifications(t, server, session, socket))
}

func TestNotificationIsDeliveredOnceAfterADatabaseOutageDuringAPoll(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	require.NoError(t, server.Fake.UpdateChannel(offlineID, livePatch))
	isPaused, resume := make(chan struct{}), make(chan struct{})
	// The first replica's scheduler must not claim the poll.
	server.Stop()
	server = server.StartReplicaBehindProxy(t, followedChannelsPath, sync.OnceFunc(func() {
		close(isPaused)
		<-resume
	}))
	session.Client = server.WithToken(session.AccessToken)
	var poll errgroup.Group
	poll.Go(func() error { return server.App.PollFollows(t.Context()) })
	<-isPaused

	restoreDatabase := server.DisconnectDatabase(t)
	close(resume)
	require.Error(t, poll.Wait())
	restoreDatabase()

	socket, summary := connectDevice(t, session)
	assert.Empty(t, summary.Notifications)
	assert.Equal(t, []string{"live " + offlineID}, listReceivedNotifications(t, server, session, socket))
}

func TestPollOccupiesNoDatabaseConnectionWhileItWaitsForTwitch(t *testing.T) {
	t.Parallel()
	server, _ := startWithBaseline(t, func(cfg *config.Config) {
		cfg.DatabaseURL = postgrestest.LimitPoolSize(t, cfg.DatabaseURL, 1)
	})
	server.Fake.ClearRequestCounts()
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: followedStreamsPath, DelayMs: 60_000})
	ctx, cancelPoll := context.WithCancel(t.Context())
	var poll errgroup.Group
	poll.Go(func() error { return server.App.PollFollows(ctx) })
	testserver.WaitUntil(t, func() bool { return server.Fake.CountRequests(followedStreamsPath) == 1 })

	server.Get(t, "/healthz").RequireStatus(t, http.StatusNoContent)

	cancelPoll()
	assert.ErrorIs(t, poll.Wait(), context.Canceled)
}

func TestCleaningDeletesOnlyOldNotifications(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	updateAndPoll(t, server, offlineID, livePatch)
	server.ExecuteSQL(t, `UPDATE notifications SET created_at = now() - interval '49 hours'`)
	updateAndPoll(t, server, offlineID, titlePatch)
	poller := notification.Poller{Store: postgres.NewPollStore(server.OpenDatabase(t))}

	require.NoError(t, poller.DeleteExpiredRows(t.Context()))

	assert.Equal(t, []string{"title " + offlineID}, listMissedNotifications(t, session))
}

func TestCleaningDeletesOnlyTheOldSnapshotsOfEndedStreams(t *testing.T) {
	t.Parallel()
	server, session := startWithBaseline(t)
	updateAndPoll(t, server, liveID, offlinePatch)
	server.ExecuteSQL(t, `UPDATE follow_snapshots SET checked_at = now() - interval '49 hours'`)
	poller := notification.Poller{Store: postgres.NewPollStore(server.OpenDatabase(t))}

	require.NoError(t, poller.DeleteExpiredRows(t.Context()))

	actual, err := poller.Store.ListSnapshots(t.Context(), session.User.ID)
	require.NoError(t, err)
	assert.Len(t, actual, 4)
}
