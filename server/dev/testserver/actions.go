package testserver

import (
	"testing"

	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
)

// Requests for each kind of playable content.
var (
	StreamRequest = api.PlaybackRequest{Kind: api.ContentKindLive, ContentID: fakeplatform.LiveChannelID}
	VideoRequest  = api.PlaybackRequest{Kind: api.ContentKindVod, ContentID: fakeplatform.ArchiveVideoID}
	ClipRequest   = api.PlaybackRequest{Kind: api.ContentKindClip, ContentID: fakeplatform.ClipID}
)

// Session is a signed-in device. Its requests carry its access token.
type Session struct {
	Client
	api.SignIn
}

// SignIn completes the device flow as login. Each call is a new device.
func (s *Server) SignIn(tb testing.TB, login string) Session {
	tb.Helper()
	code := Decode[api.DeviceCode](tb, s.Post(tb, "/auth/device", nil))
	require.NoError(tb, s.Fake.ActivateCode(code.UserCode, login))
	signIn := Decode[api.SignIn](tb, s.Post(tb, "/auth/token", api.TokenRequest{DeviceCode: code.DeviceCode}))
	return Session{Client: s.WithToken(signIn.AccessToken), SignIn: signIn}
}

// SignInWithKnownTokens signs a new account in, and also returns the Twitch tokens that the server holds.
func (s *Server) SignInWithKnownTokens(tb testing.TB) (Session, fakeplatform.Account) {
	tb.Helper()
	account := s.Fake.CreateAccounts(1)[0]
	body := `{"access_token":"` + account.AccessToken + `","refresh_token":"` + account.RefreshToken + `"}`
	s.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/oauth2/token", Body: body, Count: 1})
	return s.SignIn(tb, account.Login), account
}

// CreatePlayback opens a stream, video or clip.
func (c Client) CreatePlayback(tb testing.TB, request api.PlaybackRequest) api.Playback {
	tb.Helper()
	return Decode[api.Playback](tb, c.Post(tb, "/playback", request))
}

// JoinChannel joins a channel on a chat socket, and returns once Twitch has confirmed the join.
func (s *Socket) JoinChannel(tb testing.TB, channelID string) api.ChatJoinedEvent {
	tb.Helper()
	s.Send(tb, api.ChatJoinEvent{Type: "join", ChannelID: channelID})
	joined := ReadEvent[api.ChatJoinedEvent](tb, s, "joined")
	ReadEvent[api.ChatRoomStateEvent](tb, s, "roomState")
	return joined
}
