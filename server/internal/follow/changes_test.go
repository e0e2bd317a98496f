package follow_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const (
	gamePath = "/follows/games/" + fakeplatform.TopGameID
	mutePath = "/notifications/mutes/" + fakeplatform.FollowedChannelID
)

func followChannel(t *testing.T, session testserver.Session, channelID string) {
	t.Helper()
	session.Put(t, "/follows/channels/"+channelID, nil).RequireStatus(t, http.StatusNoContent)
}

func unfollowChannel(t *testing.T, session testserver.Session, channelID string) {
	t.Helper()
	session.Delete(t, "/follows/channels/"+channelID).RequireStatus(t, http.StatusNoContent)
}

func getIDs(t *testing.T, session testserver.Session) api.FollowIds {
	t.Helper()
	return testserver.Decode[api.FollowIds](t, session.Get(t, "/follows/ids"))
}

func setTwitchFollow(t *testing.T, server *testserver.Server, channelID string, isFollowing bool) {
	t.Helper()
	require.NoError(t, server.Fake.SetFollow(fakeplatform.CouchPilot, channelID, isFollowing))
}

func TestChangesShowAtOnceOnAnotherDeviceAndReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	otherDevice := server.StartReplica(t).SignIn(t, fakeplatform.CouchPilot)
	getOverview(t, otherDevice)

	followChannel(t, session, fakeplatform.LiveChannelID)
	unfollowChannel(t, session, fakeplatform.FollowedChannelID)

	for _, actual := range [][]string{
		listLiveChannelIDs(t, otherDevice), listChannelIDsFrom(t, otherDevice, new("")), getIDs(t, otherDevice).ChannelIds,
	} {
		assert.Contains(t, actual, fakeplatform.LiveChannelID)
		assert.NotContains(t, actual, fakeplatform.FollowedChannelID)
	}
}

func TestFollowUndoesAnUnfollow(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)
	expected := listLiveChannelIDs(t, session)

	unfollowChannel(t, session, fakeplatform.FollowedChannelID)
	followChannel(t, session, fakeplatform.FollowedChannelID)

	assert.Equal(t, expected, listLiveChannelIDs(t, session))
}

func TestFollowIsDroppedOnceTwitchAgrees(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	followChannel(t, session, fakeplatform.LiveChannelID)
	setTwitchFollow(t, server, fakeplatform.LiveChannelID, true)
	getIDs(t, session)

	setTwitchFollow(t, server, fakeplatform.LiveChannelID, false)

	assert.NotContains(t, getIDs(t, session).ChannelIds, fakeplatform.LiveChannelID)
}

func TestNewerFollowOnTwitchReplacesAnUnfollow(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	unfollowChannel(t, session, fakeplatform.FollowedChannelID)
	server.ExecuteSQL(t, `UPDATE channel_overrides SET changed_at = now() - interval '1m'`)

	setTwitchFollow(t, server, fakeplatform.FollowedChannelID, true)

	assert.Contains(t, listLiveChannelIDs(t, session), fakeplatform.FollowedChannelID)
}

func TestUnfollowAppliesToATwitchFollowNewerThanTheCachedList(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	getIDs(t, session)
	setTwitchFollow(t, server, fakeplatform.LiveChannelID, true)

	unfollowChannel(t, session, fakeplatform.LiveChannelID)

	assert.NotContains(t, listLiveChannelIDs(t, session), fakeplatform.LiveChannelID)
}

func TestUnfollowIsKeptWhenTheListFromTwitchIsIncomplete(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	unfollowChannel(t, session, fakeplatform.FollowedChannelID)
	body := `{"total":7,"data":null,"pagination":{}}`
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/helix/channels/followed", Body: body, Count: 1})

	getIDs(t, session)

	assert.NotContains(t, getIDs(t, session).ChannelIds, fakeplatform.FollowedChannelID)
}

func TestUnfollowIsDroppedOnceTwitchAgrees(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	unfollowChannel(t, session, fakeplatform.FollowedChannelID)
	setTwitchFollow(t, server, fakeplatform.FollowedChannelID, false)

	getIDs(t, session)

	var actual int
	const query = `SELECT count(*) FROM channel_overrides`
	require.NoError(t, server.OpenDatabase(t).QueryRow(t.Context(), query).Scan(&actual))
	assert.Zero(t, actual)
}

func TestGameFollowedTwiceIsListedOnce(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	session.Put(t, gamePath, nil)
	session.Put(t, gamePath, nil).RequireStatus(t, http.StatusNoContent)

	actual := getOverview(t, session).Games.Items
	require.Len(t, actual, 1)
	assert.Equal(t, fakeplatform.TopGameID, actual[0].ID)
}

func TestGameFollowAndMuteCanBeUndone(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)
	expected := getIDs(t, session)

	for _, path := range []string{gamePath, mutePath} {
		session.Put(t, path, nil).RequireStatus(t, http.StatusNoContent)
		require.NotEqual(t, expected, getIDs(t, session))
		session.Delete(t, path).RequireStatus(t, http.StatusNoContent)
	}

	assert.Equal(t, expected, getIDs(t, session))
}

func TestAccountsDoNotShareFollowsOrMutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, other := server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.LateNightLurk)
	paths := []string{gamePath, mutePath, "/follows/channels/" + fakeplatform.LiveChannelID}
	expectedOther := getIDs(t, other)
	for _, path := range paths {
		owner.Put(t, path, nil).RequireStatus(t, http.StatusNoContent)
	}
	expectedOwner := getIDs(t, owner)
	assert.Equal(t, expectedOther, getIDs(t, other))

	for _, path := range paths {
		other.Delete(t, path).RequireStatus(t, http.StatusNoContent)
	}

	assert.Equal(t, expectedOwner, getIDs(t, owner))
	assert.Len(t, expectedOwner.ChannelIds, 8)
}

func TestUnknownChannelOrGameCannotBeFollowed(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	for _, path := range []string{"/follows/channels/999", "/follows/channels/not_an_id", "/follows/games/999"} {
		session.Put(t, path, nil).RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
	}
}

func TestMalformedIDIsRefused(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)

	for _, prefix := range []string{"/follows/channels/", "/follows/games/", "/notifications/mutes/"} {
		for _, id := range []string{"%00", "%FF", "1%20", strings.Repeat("1", 65)} {
			session.Put(t, prefix+id, nil).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
			session.Delete(t, prefix+id).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		}
	}
}

func TestEntry1001IsRefusedUntilAnotherIsRemoved(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	session := server.SignIn(t, fakeplatform.CouchPilot)
	server.ExecuteSQL(t, `
		INSERT INTO channel_overrides SELECT id, generate_series(5001, 6000), true FROM accounts;
		INSERT INTO game_follows SELECT id, generate_series(5001, 6000) FROM accounts;
		INSERT INTO channel_mutes SELECT id, generate_series(5001, 6000) FROM accounts`)

	for prefix, id := range map[string]string{
		"/follows/channels/":    fakeplatform.LiveChannelID,
		"/follows/games/":       fakeplatform.TopGameID,
		"/notifications/mutes/": fakeplatform.LiveChannelID,
	} {
		actual := session.Put(t, prefix+id, nil).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		assert.Contains(t, actual.Message, "limit of 1000")
		session.Delete(t, prefix+"5001").RequireStatus(t, http.StatusNoContent)
		session.Put(t, prefix+id, nil).RequireStatus(t, http.StatusNoContent)
	}
}
