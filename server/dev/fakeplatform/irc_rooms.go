package fakeplatform

import (
	"math"
	"math/rand/v2"
	"time"

	"github.com/samber/lo"
)

const scriptTickInterval = 10 * time.Millisecond

// chatRoom exists while a connection has joined the channel.
type chatRoom struct {
	// channel is a copy from the time of the first join.
	channel     channel
	members     map[*ircClient]bool
	scriptIndex int
	previous    chatMessage
	nextLineAt  time.Time
}

// SendChatLines sends raw IRC lines to each connection that has joined the channel of login.
func (p *Platform) SendChatLines(login string, lines ...string) {
	p.irc.runLocked(func() {
		if room, found := p.irc.roomsByLogin[login]; found {
			room.sendLines(lines)
		}
	})
}

// SetChatRate sets the average rate of the chat script in the channel of login. 0 silences it.
func (p *Platform) SetChatRate(login string, messagesPerSecond float64) {
	p.irc.runLocked(func() {
		p.irc.ratesByLogin[login] = messagesPerSecond
		if room, found := p.irc.roomsByLogin[login]; found {
			room.nextLineAt = time.Now()
		}
	})
}

// CountChatConnections returns the number of IRC connections that are in the channel of login.
func (p *Platform) CountChatConnections(login string) int {
	p.irc.mutex.Lock()
	defer p.irc.mutex.Unlock()
	return len(lo.FromPtr(p.irc.roomsByLogin[login]).members)
}

func (p *Platform) copyChannel(login string) (channel, bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	ch, found := p.catalog.channelsByLogin[login]
	return lo.FromPtr(ch), found
}

func (s *ircServer) clearRates() {
	s.runLocked(func() { clear(s.ratesByLogin) })
}

// joinRoom sends no reply for an unknown login, as Twitch does.
func (s *ircServer) joinRoom(client *ircClient, login string) {
	ch, found := s.platform.copyChannel(login)
	s.mutex.Lock()
	defer s.mutex.Unlock()
	// The join is counted under the mutex, so that lines sent after the count is seen reach the client.
	s.platform.traffic.countRequest("/irc/join/" + login)
	if !found || client.nick == "" {
		return
	}
	if s.roomsByLogin[login] == nil {
		s.roomsByLogin[login] = &chatRoom{channel: ch, members: map[*ircClient]bool{}, nextLineAt: time.Now()}
	}
	s.roomsByLogin[login].members[client] = true
	client.sendLines(formatJoinReply(&ch, client.nick)...)
}

// leaveRoom requires the mutex.
func (s *ircServer) leaveRoom(client *ircClient, login string) {
	room, found := s.roomsByLogin[login]
	if !found {
		return
	}
	delete(room.members, client)
	if len(room.members) == 0 {
		delete(s.roomsByLogin, login)
	}
}

// advanceScripts requires the mutex.
func (s *ircServer) advanceScripts() {
	for login, room := range s.roomsByLogin {
		room.sendLines(room.takeDueLines(lo.ValueOr(s.ratesByLogin, login, s.getDefaultRate(&room.channel))))
	}
}

// getDefaultRate gives about 0.5 messages a second for 100 viewers, and 2 for 50,000.
func (s *ircServer) getDefaultRate(ch *channel) float64 {
	if !s.hasScriptedChat || !ch.isLive() {
		return 0
	}
	return 0.4 + math.Sqrt(float64(ch.ViewerCount))/140
}

func (r *chatRoom) takeDueLines(messagesPerSecond float64) []string {
	now := time.Now()
	if messagesPerSecond <= 0 {
		r.nextLineAt = now
		return nil
	}
	var lines []string
	for r.nextLineAt.Before(now) {
		message := getScriptMessage(r.channel.Art.scene, r.scriptIndex)
		message.id = generateOpaqueID()
		lines = append(lines, formatScriptLine(&r.channel, message, r.previous))
		r.previous = message
		r.scriptIndex++
		jitter := 0.25 + 1.5*rand.Float64()
		r.nextLineAt = r.nextLineAt.Add(time.Duration(jitter / messagesPerSecond * float64(time.Second)))
	}
	return lines
}

func (r *chatRoom) sendLines(lines []string) {
	if len(lines) == 0 {
		return
	}
	for client := range r.members {
		client.sendLines(lines...)
	}
}
