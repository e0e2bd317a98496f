package chat

import (
	"context"
	"slices"
	"sync"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/socket"
)

const (
	maxRecentMessages = 50
	// idleRoomTimeout keeps a room's join and recent messages for a viewer who reconnects or returns.
	idleRoomTimeout = 30 * time.Second
)

// room holds one channel's viewers, and what a new viewer needs to catch up.
type room struct {
	channelID string
	// cancel ends the upstream join.
	cancel context.CancelFunc

	mutex          sync.Mutex
	viewers        map[Viewer]struct{}
	idleTimer      *time.Timer
	recentMessages []api.ChatMessage
	// stateEvent is nil until Twitch confirms the first join.
	stateEvent []byte
	// disconnectedEvent is nil while the room is connected.
	disconnectedEvent []byte
}

func newRoom(channelID string, cancel context.CancelFunc) *room {
	return &room{
		channelID:      channelID,
		cancel:         cancel,
		viewers:        map[Viewer]struct{}{},
		recentMessages: []api.ChatMessage{},
	}
}

func (r *room) addViewer(viewer Viewer) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.idleTimer != nil {
		r.idleTimer.Stop()
	}
	r.viewers[viewer] = struct{}{}
	joined := api.ChatJoinedEvent{Type: api.ChatJoinedEventTypeJoined, ChannelID: r.channelID, Messages: r.recentMessages}
	for _, event := range [][]byte{socket.Encode(joined), r.stateEvent, r.disconnectedEvent} {
		if event != nil {
			viewer.SendEncoded(event)
		}
	}
}

// removeViewer schedules onIdle if viewer was the last one.
func (r *room) removeViewer(viewer Viewer, onIdle func()) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.viewers, viewer)
	if len(r.viewers) > 0 {
		return
	}
	timeout := idleRoomTimeout
	if r.stateEvent == nil {
		// Joins are rate limited, so a pending one without viewers would only delay the others.
		timeout = 0
	}
	r.idleTimer = time.AfterFunc(timeout, onIdle)
}

func (r *room) isEmpty() bool {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return len(r.viewers) == 0
}

func (r *room) publishEvent(event any) {
	encoded := socket.Encode(event)
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.applyEvent(event, encoded)
	for viewer := range r.viewers {
		viewer.SendEncoded(encoded)
	}
}

func (r *room) applyEvent(event any, encoded []byte) {
	switch event := event.(type) {
	case api.ChatMessageEvent:
		r.recentMessages = append(r.recentMessages, event.Message)
		r.recentMessages = r.recentMessages[max(0, len(r.recentMessages)-maxRecentMessages):]
	case api.ChatDeleteEvent:
		r.recentMessages = slices.DeleteFunc(r.recentMessages, func(message api.ChatMessage) bool {
			return message.ID == event.ID
		})
	case api.ChatClearEvent:
		r.recentMessages = slices.DeleteFunc(r.recentMessages, func(message api.ChatMessage) bool {
			return event.UserID == "" || message.UserID == event.UserID
		})
	case api.ChatRoomStateEvent:
		r.stateEvent = encoded
	case api.ChatConnectionEvent:
		r.disconnectedEvent = nil
		if !event.IsConnected {
			r.disconnectedEvent = encoded
		}
	}
}
