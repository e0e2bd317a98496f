package fakeplatform

import (
	"bufio"
	"context"
	"io"
	"net"
	"strings"
	"sync"
	"time"

	"github.com/ergochat/irc-go/ircmsg"
	"github.com/samber/lo"
)

const (
	ircHost         = "tmi.twitch.tv"
	ircWriteTimeout = 5 * time.Second
	ircPingInterval = 5 * time.Minute
	// ircGracePeriod is how long a connection stays open after RECONNECT, or after an unanswered PING.
	ircGracePeriod = 10 * time.Second
)

// ircServer accepts anonymous readers over plain TCP.
type ircServer struct {
	platform        *Platform
	listener        net.Listener
	hasScriptedChat bool
	cancel          context.CancelFunc
	goroutines      sync.WaitGroup

	// mutex guards the fields below. Platform.mutex is never locked while it is held.
	mutex        sync.Mutex
	clients      map[*ircClient]bool
	roomsByLogin map[string]*chatRoom
	ratesByLogin map[string]float64
}

type ircClient struct {
	conn net.Conn
	// nick is empty until the client has logged in.
	nick    string
	hasTags bool
}

func startIRCServer(platform *Platform, listener net.Listener, hasScriptedChat bool) *ircServer {
	ctx, cancel := context.WithCancel(context.Background())
	s := &ircServer{
		platform:        platform,
		listener:        listener,
		hasScriptedChat: hasScriptedChat,
		cancel:          cancel,
		clients:         map[*ircClient]bool{},
		roomsByLogin:    map[string]*chatRoom{},
		ratesByLogin:    map[string]float64{},
	}
	s.goroutines.Go(func() { s.acceptClients(ctx) })
	s.goroutines.Go(func() { s.runTimers(ctx) })
	return s
}

// DropChatConnections closes every IRC connection without notice.
func (p *Platform) DropChatConnections() {
	p.irc.forEachClient(p.irc.removeClient)
}

// RequestChatReconnect sends RECONNECT on every IRC connection, and closes it 10 s later.
func (p *Platform) RequestChatReconnect() {
	p.irc.forEachClient(func(client *ircClient) { client.sendWithGracePeriod(":" + ircHost + " RECONNECT") })
}

func (s *ircServer) close() error {
	defer s.goroutines.Wait()
	s.cancel()
	return s.listener.Close()
}

func (s *ircServer) acceptClients(ctx context.Context) {
	for {
		conn, err := s.listener.Accept()
		if err != nil {
			return
		}
		s.platform.traffic.countRequest("/irc/connect")
		s.goroutines.Go(func() { s.serveClient(ctx, &ircClient{conn: conn}) })
	}
}

func (s *ircServer) runTimers(ctx context.Context) {
	scriptTicks, pingTicks := time.Tick(scriptTickInterval), time.Tick(ircPingInterval)
	for {
		select {
		case <-scriptTicks:
			s.runLocked(s.advanceScripts)
		case <-pingTicks:
			s.forEachClient(func(client *ircClient) { client.sendWithGracePeriod("PING :" + ircHost) })
		case <-ctx.Done():
			return
		}
	}
}

func (s *ircServer) serveClient(ctx context.Context, client *ircClient) {
	stopClosing := context.AfterFunc(ctx, func() { client.conn.Close() })
	defer stopClosing()
	s.runLocked(func() { s.clients[client] = true })
	defer s.runLocked(func() { s.removeClient(client) })

	for lines := bufio.NewScanner(client.conn); lines.Scan(); {
		if message, err := ircmsg.ParseLine(lines.Text()); err == nil {
			s.handleCommand(client, message.Command, lo.LastOrEmpty(message.Params))
		}
	}
}

func (s *ircServer) handleCommand(client *ircClient, command, argument string) {
	switch command {
	case "CAP":
		s.runLocked(func() { client.hasTags = client.hasTags || strings.Contains(argument, "twitch.tv/tags") })
		client.sendLines(":" + ircHost + " CAP * ACK :" + argument)
	case "NICK":
		client.logIn(argument)
	case "PING":
		client.sendLines(":" + ircHost + " PONG " + ircHost + " :" + argument)
	case "PONG":
		client.setReadDeadline(time.Time{})
	case "JOIN":
		for name := range strings.SplitSeq(argument, ",") {
			s.joinRoom(client, strings.TrimPrefix(name, "#"))
		}
	case "PART":
		for name := range strings.SplitSeq(argument, ",") {
			s.runLocked(func() { s.leaveRoom(client, strings.TrimPrefix(name, "#")) })
			client.sendLines(":" + formatUserSource(client.nick) + " PART " + name)
		}
	}
}

func (s *ircServer) runLocked(action func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	action()
}

func (s *ircServer) forEachClient(action func(*ircClient)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for client := range s.clients {
		action(client)
	}
}

// removeClient requires the mutex.
func (s *ircServer) removeClient(client *ircClient) {
	client.conn.Close()
	delete(s.clients, client)
	for login := range s.roomsByLogin {
		s.leaveRoom(client, login)
	}
}

func (c *ircClient) logIn(nick string) {
	if !strings.HasPrefix(nick, "justinfan") {
		c.sendLines(":" + ircHost + " NOTICE * :Login authentication failed")
		c.conn.Close()
		return
	}
	c.nick = nick
	c.sendLines(lo.Map([]string{"001", "002", "003", "004", "375", "372", "376"}, func(numeric string, _ int) string {
		return ":" + ircHost + " " + numeric + " " + nick + " :-"
	})...)
}

// sendLines closes the connection when the write fails, which ends serveClient.
func (c *ircClient) sendLines(lines ...string) {
	var text strings.Builder
	for _, line := range lines {
		if !c.hasTags && strings.HasPrefix(line, "@") {
			_, line, _ = strings.Cut(line, " ")
		}
		text.WriteString(strings.TrimRight(line, "\r\n") + "\r\n")
	}
	err := c.conn.SetWriteDeadline(time.Now().Add(ircWriteTimeout))
	if err == nil {
		_, err = io.WriteString(c.conn, text.String())
	}
	if err != nil {
		c.conn.Close()
	}
}

func (c *ircClient) sendWithGracePeriod(line string) {
	c.setReadDeadline(time.Now().Add(ircGracePeriod))
	c.sendLines(line)
}

func (c *ircClient) setReadDeadline(deadline time.Time) {
	if err := c.conn.SetReadDeadline(deadline); err != nil {
		c.conn.Close()
	}
}
