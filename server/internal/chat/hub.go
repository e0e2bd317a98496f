// Package chat relays live chat to viewers, sends their messages, and pages the chat of videos.
package chat

import (
	"context"
	"errors"
	"sync"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/twitch/irc"
)

// lookupRetryDelay keeps a Helix outage from delaying every message of a shared chat.
const lookupRetryDelay = time.Minute

// Listener is the part of irc.Client that a Hub uses.
type Listener interface {
	Listen(ctx context.Context, login string, handle func(irc.Event)) error
}

// UserGetter is the part of twitch.Client that a Hub uses.
type UserGetter interface {
	GetUser(ctx context.Context, userID string) (twitch.User, error)
}

// Viewer receives a room's events. SendEncoded must not block.
type Viewer interface {
	SendEncoded(event []byte)
}

// Hub shares one upstream join of each channel among its viewers.
type Hub struct {
	listener Listener
	users    UserGetter
	// ctx is the parent of each room's context.
	ctx    context.Context
	cancel context.CancelFunc
	relays sync.WaitGroup

	// mutex is taken before a room's own.
	mutex sync.Mutex
	rooms map[string]*room
}

// NewHub returns a Hub without rooms.
func NewHub(listener Listener, users UserGetter) *Hub {
	ctx, cancel := context.WithCancel(context.Background())
	return &Hub{listener: listener, users: users, ctx: ctx, cancel: cancel, rooms: map[string]*room{}}
}

// Run waits until ctx ends, and then leaves every room.
func (h *Hub) Run(ctx context.Context) error {
	<-ctx.Done()
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	h.relays.Wait()
	return nil
}

// Join sends viewer the room's recent messages and state, and then its events until leave returns.
func (h *Hub) Join(ctx context.Context, channelID string, viewer Viewer) (leave func(), err error) {
	channel, err := h.users.GetUser(ctx, channelID)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	r, isOpen := h.rooms[channelID]
	// An open room needs no login, so it accepts viewers while Helix is down.
	if !isOpen {
		if err := errors.Join(err, h.ctx.Err()); err != nil {
			return nil, err
		}
		r = h.openRoom(channel)
	}
	r.addViewer(viewer)
	return func() { r.removeViewer(viewer, func() { h.closeRoomIfEmpty(r) }) }, nil
}

// openRoom requires h.mutex.
func (h *Hub) openRoom(channel twitch.User) *room {
	ctx, cancel := context.WithCancel(h.ctx)
	r := newRoom(channel.ID, cancel)
	h.rooms[channel.ID] = r
	h.relays.Go(func() { h.relayEvents(ctx, channel.Login, r) })
	return r
}

func (h *Hub) relayEvents(ctx context.Context, login string, r *room) {
	var nextLookupAt time.Time
	err := h.listener.Listen(ctx, login, func(event irc.Event) {
		if event, ok := event.(api.ChatMessageEvent); ok && time.Now().After(nextLookupAt) {
			if err := h.fillSourceChannel(ctx, event.Message.SourceChannel); err != nil {
				nextLookupAt = time.Now().Add(lookupRetryDelay)
			}
		}
		r.publishEvent(event)
	})
	if errors.Is(err, irc.ErrSuspended) {
		h.mutex.Lock()
		h.closeRoom(r)
		h.mutex.Unlock()
		r.publishEvent(newJoinRefusal(r.channelID, api.ChatJoinRefusalCodeSuspended))
	}
}

// fillSourceChannel adds the name and avatar, since IRC gives only the id. source may be nil.
func (h *Hub) fillSourceChannel(ctx context.Context, source *api.ChatSourceChannel) error {
	if source == nil {
		return nil
	}
	user, err := h.users.GetUser(ctx, source.ID)
	source.DisplayName, source.AvatarURL = user.DisplayName, user.AvatarURL
	return err
}

func (h *Hub) closeRoomIfEmpty(r *room) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if r.isEmpty() {
		h.closeRoom(r)
	}
}

// closeRoom requires h.mutex.
func (h *Hub) closeRoom(r *room) {
	r.cancel()
	if h.rooms[r.channelID] == r {
		delete(h.rooms, r.channelID)
	}
}

func newJoinRefusal(channelID string, code api.ChatJoinRefusalCode) api.ChatJoinRefusedEvent {
	return api.ChatJoinRefusedEvent{Type: api.ChatJoinRefusedEventTypeJoinRefused, ChannelID: channelID, Code: code}
}
