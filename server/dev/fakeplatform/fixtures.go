package fakeplatform

// The test logins of data/catalog.yaml.
const (
	// CouchPilot follows five live channels and two offline ones.
	CouchPilot = "couch_pilot"
	// SecondScreen follows three live channels and an offline one, and shares none with CouchPilot.
	SecondScreen = "second_screen"
	// LateNightLurk follows three offline channels.
	LateNightLurk = "late_night_lurk"
)

// Entries of data/catalog.yaml that tests rely on.
const (
	// LiveChannelID has the most viewers, and plays TopGameID. SecondScreen follows it.
	LiveChannelID    = "1001"
	LiveChannelLogin = "northboundnico"
	// FollowedChannelID is live, and CouchPilot follows it.
	FollowedChannelID    = "1005"
	FollowedChannelLogin = "pinkplanner"
	// SmallChannelID offers only 720p30 and 480p30, and has no account with an emote provider.
	SmallChannelID         = "1031"
	RegionBlockedChannelID = "1034"
	// EmptyChannelID is live, and has no videos, clips or banner.
	EmptyChannelID = "1035"
	// OfflineChannelID is followed by CouchPilot and LateNightLurk.
	OfflineChannelID    = "1036"
	OfflineChannelLogin = "endgame_eli"

	TopGameID = "501"
	// EmptyGameID has no live channel.
	EmptyGameID = "518"

	// These recordings belong to LiveChannelID.
	ArchiveVideoID        = "100101"
	SubscriberOnlyVideoID = "100106"
	HighlightVideoID      = "100121"
	ClipID                = "OneStepTooFar-1001"
	ClipWithoutVideoID    = "ChatSaidGoLeft-1001"
)
