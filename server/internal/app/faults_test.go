//nolint:thelper // The functions passed to runForEachFault are test bodies, not helpers.
package app_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const channelPath = "/channels/" + fakeplatform.LiveChannelID

// fault is one way in which an upstream path fails, with the error of a route that needs the path.
type fault struct {
	override       fakeplatform.Override
	expectedStatus int
	expectedCode   api.ErrorCode
}

func newOutage(override fakeplatform.Override) fault {
	return fault{override, http.StatusBadGateway, api.ErrorCodeUpstreamUnavailable}
}

var faultsByName = map[string]fault{
	"429": {
		fakeplatform.Override{Status: http.StatusTooManyRequests}, http.StatusTooManyRequests, api.ErrorCodeRateLimited,
	},
	"500":         newOutage(fakeplatform.Override{Status: http.StatusInternalServerError}),
	"slow":        newOutage(fakeplatform.Override{DelayMs: 60_000}),
	"half a body": newOutage(fakeplatform.Override{TruncateBody: true}),
	"HTML":        newOutage(fakeplatform.Override{Body: "<html><body>Back soon</body></html>"}),
}

// faultFixture is a signed-in device on a server that has cached nothing.
type faultFixture struct {
	fault
	server  *testserver.Server
	session testserver.Session
}

// call is a request to the server: a POST if it has a body, or else a GET.
type call struct {
	target string
	body   any
}

func runForEachFault(t *testing.T, test func(*testing.T, faultFixture)) {
	t.Helper()
	t.Parallel()
	for name, fault := range faultsByName {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := testserver.Start(t)
			test(t, faultFixture{fault, server, server.SignIn(t, fakeplatform.CouchPilot)})
		})
	}
}

// injectFault applies the fault until clearFault is called, which requires that each path was requested.
func (f faultFixture) injectFault(t *testing.T, pathPrefixes ...string) (clearFault func()) {
	t.Helper()
	f.server.Fake.ClearRequestCounts()
	for _, pathPrefix := range pathPrefixes {
		f.override.PathPrefix = pathPrefix
		f.server.Fake.AddOverride(f.override)
	}
	return func() {
		for _, pathPrefix := range pathPrefixes {
			require.Positive(t, f.server.Fake.CountRequests(pathPrefix), "requests for %s", pathPrefix)
		}
		f.server.Fake.ClearOverrides()
	}
}

// requireFailureAndRecovery sends the calls concurrently, so that their timeouts overlap.
func (f faultFixture) requireFailureAndRecovery(t *testing.T, callsByPath map[string][]call) {
	t.Helper()
	calls := lo.Flatten(lo.Values(callsByPath))
	sendCall := func(item call, _ int) testserver.Response {
		method := lo.Ternary(item.body == nil, http.MethodGet, http.MethodPost)
		return f.session.Do(t, f.session.NewRequest(t, method, item.target, item.body))
	}

	clearFault := f.injectFault(t, lo.Keys(callsByPath)...)
	failures := parallel.Map(calls, sendCall)
	clearFault()

	for index, item := range calls {
		t.Run(item.target, func(t *testing.T) {
			failures[index].RequireError(t, f.expectedStatus, f.expectedCode)
			sendCall(item, index).RequireStatus(t, http.StatusOK)
		})
	}
}

func TestRoutesReportAFaultOfOAuthAndRecover(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		f.requireFailureAndRecovery(t, map[string][]call{
			"/oauth2/device": {{"/auth/device", ""}},
			"/oauth2/token":  {{target: "/games"}, {target: channelPath}},
		})
	})
}

func TestRoutesReportAFaultOfALookupAndRecover(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		f.requireFailureAndRecovery(t, map[string][]call{
			"/helix/users": {{target: channelPath}, {target: "/auth/session"}},
			"/helix/games": {{target: "/games"}, {target: "/games/" + fakeplatform.TopGameID}},
			"/gql": {
				{"/playback", testserver.VideoRequest},
				{"/playback", testserver.ClipRequest},
				{target: "/chat/" + fakeplatform.ArchiveVideoID + "?from=0"},
			},
		})
	})
}

func TestRoutesReportAFaultOfAListOrPlaylistAndRecover(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		playback := f.server.StartReplica(t).CreatePlayback(t, testserver.StreamRequest)

		f.requireFailureAndRecovery(t, map[string][]call{
			"/helix/streams":           {{target: "/live"}, {target: channelPath + "/live"}},
			"/helix/streams/followed":  {{target: "/follows"}},
			"/helix/channels/followed": {{target: "/follows/ids"}},
			"/helix/videos":            {{target: channelPath + "/videos?type=archive"}},
			"/helix/clips":             {{target: channelPath + "/clips"}},
			"/helix/search/channels":   {{target: "/search/channels?q=north"}},
			"/helix/search/categories": {{target: "/search/games?q=chess"}},
			"/usher/api":               {{"/playback", testserver.StreamRequest}},
			"/usher/vod":               {{"/playback", testserver.VideoRequest}},
			"/playlists":               {{target: getMediaPlaylistPath(playback)}},
		})
	})
}

func TestOptionalPartsAreOmittedDuringAFaultAndReturn(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		loadChannel := func() (api.ChannelDetail, api.EmoteList) {
			replies := parallel.Map([]string{channelPath, "/emotes?channel=" + fakeplatform.LiveChannelID},
				func(target string, _ int) testserver.Response { return f.session.Get(t, target) })
			return testserver.Decode[api.ChannelDetail](t, replies[0]), testserver.Decode[api.EmoteList](t, replies[1])
		}

		clearFault := f.injectFault(t, "/gql", "/helix/channels", "/helix/chat", "/bttv", "/ffz", "/7tv")
		partialChannel, partialEmotes := loadChannel()
		clearFault()
		channel, emotes := loadChannel()

		assert.Nil(t, partialChannel.FollowerCount)
		assert.Len(t, partialEmotes.FailedSources, 4)
		assert.Equal(t, partialChannel.Channel, channel.Channel)
		assert.Empty(t, emotes.FailedSources)
	})
}

func TestChatSendIsRefusedAndNotRepeatedDuringAFault(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		socket := joinChat(t, f.session)
		f.injectFault(t, "/helix/chat/messages")

		socket.Send(t, api.ChatSendEvent{Type: "send", Nonce: "n1", Text: "good evening"})

		assert.Equal(t, "n1", testserver.ReadEvent[api.ChatSendRefusedEvent](t, socket, "sendRefused").Nonce)
		assert.Equal(t, 1, f.server.Fake.CountRequests("/helix/chat/messages"))
	})
}

func TestFaultDuringBackgroundJobsKeepsTheSignInAndTheNotification(t *testing.T) {
	runForEachFault(t, func(t *testing.T, f faultFixture) {
		f.session.Put(t, "/notifications/registration", api.Registration{NotifyLive: true, PollMinutes: 2})
		require.NoError(t, f.server.App.PollFollows(t.Context()))
		livePatch := fakeplatform.ChannelPatch{IsLive: new(true)}
		require.NoError(t, f.server.Fake.UpdateChannel(fakeplatform.OfflineChannelID, livePatch))

		clearFault := f.injectFault(t, "/oauth2/validate", "/helix/streams/followed")
		// A replica validates every token when it starts. The first one's scheduler must not claim the poll.
		f.server.Stop()
		replica := f.server.StartReplica(t)
		require.Error(t, replica.App.PollFollows(t.Context()))
		testserver.WaitUntil(t, func() bool { return f.server.Fake.CountRequests("/oauth2/validate") > 0 })
		clearFault()
		require.NoError(t, replica.App.PollFollows(t.Context()))

		socket := replica.WithToken(f.session.AccessToken).DialWithToken(t, "/notifications")
		actual := testserver.ReadEvent[api.NotificationSummaryEvent](t, socket, "summary")
		require.Len(t, actual.Notifications, 1)
		assert.EqualValues(t, 1, actual.ID, "id of the last stored notification")
	})
}
