package chat

import (
	"context"
	"fmt"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/socket"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/twitch/irc"
	"tallylight/server/internal/upstream"
)

var roomStateEvent = api.ChatRoomStateEvent{Type: "roomState", State: api.ChatRoomState{SlowModeSec: 5}}

// hubFixture is a Hub on an in-memory upstream with one room, for use on synctest's clock.
type hubFixture struct {
	hub         *Hub
	events      chan irc.Event
	joinCount   atomic.Int32
	partCount   atomic.Int32
	isHelixDown atomic.Bool
}

func startHub(t *testing.T) *hubFixture {
	t.Helper()
	fixture := &hubFixture{events: make(chan irc.Event)}
	fixture.hub = NewHub(fixture, fixture)
	go func() { assert.NoError(t, fixture.hub.Run(t.Context())) }()
	return fixture
}

func (f *hubFixture) Listen(ctx context.Context, login string, handle func(irc.Event)) error {
	if login == "suspended" {
		return irc.ErrSuspended
	}
	f.joinCount.Add(1)
	defer f.partCount.Add(1)
	for {
		select {
		case event := <-f.events:
			handle(event)
		case <-ctx.Done():
			return ctx.Err()
		}
	}
}

func (f *hubFixture) GetUser(_ context.Context, userID string) (twitch.User, error) {
	if f.isHelixDown.Load() {
		return twitch.User{}, upstream.ErrUnavailable
	}
	return twitch.User{ID: userID, Login: userID, DisplayName: "Name of " + userID}, nil
}

func (f *hubFixture) publishEvents(events ...irc.Event) {
	for _, event := range events {
		f.events <- event
	}
	synctest.Wait()
}

func (f *hubFixture) joinViewer(t *testing.T, channelID string) *recordingViewer {
	t.Helper()
	viewer := &recordingViewer{}
	leave, err := f.hub.Join(t.Context(), channelID, viewer)
	require.NoError(t, err)
	viewer.leave = leave
	synctest.Wait()
	return viewer
}

type recordingViewer struct {
	events []string
	leave  func()
}

func (v *recordingViewer) SendEncoded(event []byte) {
	v.events = append(v.events, string(event))
}

func encodeEvents(events ...any) []string {
	var encoded []string
	for _, event := range events {
		encoded = append(encoded, string(socket.Encode(event)))
	}
	return encoded
}

func newMessageEvent(id, userID string) api.ChatMessageEvent {
	return api.ChatMessageEvent{Type: "message", Message: api.ChatMessage{ID: id, UserID: userID}}
}

func newJoinedEvent(recent ...api.ChatMessageEvent) api.ChatJoinedEvent {
	joined := api.ChatJoinedEvent{Type: "joined", ChannelID: "room", Messages: []api.ChatMessage{}}
	for _, event := range recent {
		joined.Messages = append(joined.Messages, event.Message)
	}
	return joined
}

func advanceClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}

func TestJoinReplaysUndeletedMessagesAndTheRoomState(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		kept := newMessageEvent("kept", "1")
		fixture.joinViewer(t, "room")
		fixture.publishEvents(roomStateEvent,
			newMessageEvent("cleared", "1"), api.ChatClearEvent{}, kept,
			newMessageEvent("deleted", "1"), api.ChatDeleteEvent{ID: "deleted"},
			newMessageEvent("timed out", "2"), api.ChatClearEvent{UserID: "2"},
		)

		actual := fixture.joinViewer(t, "room").events

		assert.Equal(t, encodeEvents(newJoinedEvent(kept), roomStateEvent), actual)
	})
}

func TestJoinReplaysOnlyTheNewestMessages(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		fixture.joinViewer(t, "room")
		var messages []api.ChatMessageEvent
		for index := range maxRecentMessages + 10 {
			messages = append(messages, newMessageEvent(fmt.Sprint("m", index), "1"))
			fixture.publishEvents(messages[index])
		}

		actual := fixture.joinViewer(t, "room").events

		assert.Equal(t, encodeEvents(newJoinedEvent(messages[10:]...)), actual)
	})
}

func TestJoinReportsAnOutageInProgress(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		disconnected := api.ChatConnectionEvent{Type: "connection"}
		fixture.joinViewer(t, "room")
		fixture.publishEvents(disconnected)

		actual := fixture.joinViewer(t, "room").events

		assert.Equal(t, encodeEvents(newJoinedEvent(), disconnected), actual)
	})
}

func TestAnOpenRoomAcceptsViewersWhileHelixIsDown(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		fixture.joinViewer(t, "room")
		fixture.isHelixDown.Store(true)

		actual := fixture.joinViewer(t, "room").events

		assert.Equal(t, encodeEvents(newJoinedEvent()), actual)
	})
}

func TestRefusesASuspendedChannel(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual := startHub(t).joinViewer(t, "suspended").events

		assert.JSONEq(t, `{"type":"joinRefused","channelId":"suspended","code":"suspended"}`, actual[1])
	})
}

func TestNamesTheSourceChannelOfASharedMessage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		viewer := fixture.joinViewer(t, "room")
		event := newMessageEvent("m1", "1")
		event.Message.SourceChannel = &api.ChatSourceChannel{ID: "guest"}

		fixture.publishEvents(event)

		assert.Contains(t, viewer.events[1], `"displayName":"Name of guest"`)
	})
}

func TestPartsAfterTheIdleTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		viewer := fixture.joinViewer(t, "room")
		fixture.publishEvents(roomStateEvent)

		viewer.leave()
		advanceClock(idleRoomTimeout)

		assert.EqualValues(t, 1, fixture.partCount.Load())
	})
}

func TestKeepsTheJoinForAViewerWhoReturns(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)
		viewer := fixture.joinViewer(t, "room")
		fixture.publishEvents(roomStateEvent)

		viewer.leave()
		advanceClock(idleRoomTimeout - time.Second)
		fixture.joinViewer(t, "room")
		advanceClock(time.Hour)

		assert.EqualValues(t, 1, fixture.joinCount.Load())
		assert.Zero(t, fixture.partCount.Load())
	})
}

func TestCancelsAPendingJoinWithoutViewers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		fixture := startHub(t)

		fixture.joinViewer(t, "room").leave()
		advanceClock(time.Millisecond)

		assert.EqualValues(t, 1, fixture.partCount.Load())
	})
}
