package irc

import (
	"bufio"
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/config"
)

// recorder is a list that goroutines share.
type recorder[T any] struct {
	mutex  sync.Mutex
	values []T
}

func (r *recorder[T]) addValue(value T) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.values = append(r.values, value)
}

func (r *recorder[T]) listValues() []T {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.values)
}

type receivedCommand struct {
	name       string
	receivedAt time.Time
}

// pipeNetwork connects a Client to an in-memory IRC server, so that tests run on synctest's clock.
// The server ignores a JOIN of #silent and refuses one of #suspended.
type pipeNetwork struct {
	client         *Client
	peers          recorder[net.Conn]
	commands       recorder[receivedCommand]
	isDown         atomic.Bool
	isUnresponsive atomic.Bool
}

func newPipeNetwork() *pipeNetwork {
	network := &pipeNetwork{client: NewClient(config.Endpoints{}, slog.New(slog.DiscardHandler))}
	network.client.dial = network.dialServer
	return network
}

func (n *pipeNetwork) dialServer(context.Context) (net.Conn, error) {
	n.commands.addValue(receivedCommand{name: "dial", receivedAt: time.Now()})
	if n.isDown.Load() {
		return nil, errors.New("connection refused")
	}
	socket, peer := net.Pipe()
	n.peers.addValue(peer)
	go n.servePeer(peer)
	return socket, nil
}

func (n *pipeNetwork) servePeer(peer net.Conn) {
	for scanner := bufio.NewScanner(peer); scanner.Scan(); {
		name, argument, _ := strings.Cut(scanner.Text(), " ")
		n.commands.addValue(receivedCommand{name: name, receivedAt: time.Now()})
		if reply := buildReply(name, argument); reply != "" && !n.isUnresponsive.Load() {
			if _, err := io.WriteString(peer, reply+"\r\n"); err != nil {
				return
			}
		}
	}
}

func buildReply(name, argument string) string {
	switch {
	case name == "NICK":
		return ":tmi.twitch.tv 001 " + argument + " :Welcome"
	case name == "PING":
		return ":tmi.twitch.tv PONG " + argument
	case name != "JOIN" || argument == "#silent":
		return ""
	case argument == "#suspended":
		return "@msg-id=msg_channel_suspended :tmi.twitch.tv NOTICE #suspended :Suspended."
	default:
		return "@slow=0 :tmi.twitch.tv ROOMSTATE " + argument
	}
}

func (n *pipeNetwork) writeText(t *testing.T, peerIndex int, text string) {
	t.Helper()
	_, err := io.WriteString(n.peers.listValues()[peerIndex], text)
	require.NoError(t, err)
	synctest.Wait()
}

func (n *pipeNetwork) writeLines(t *testing.T, peerIndex int, lines ...string) {
	t.Helper()
	n.writeText(t, peerIndex, strings.Join(lines, "\r\n")+"\r\n")
}

func (n *pipeNetwork) closePeer(t *testing.T, peerIndex int) {
	t.Helper()
	require.NoError(t, n.peers.listValues()[peerIndex].Close())
	synctest.Wait()
}

func (n *pipeNetwork) listCommandTimes(name string) []time.Time {
	return lo.FilterMap(n.commands.listValues(), func(command receivedCommand, _ int) (time.Time, bool) {
		return command.receivedAt, command.name == name
	})
}

// startListening records each message's id, and "connected" or "disconnected" for each change.
func (n *pipeNetwork) startListening(ctx context.Context, login string) *recorder[string] {
	events := &recorder[string]{}
	go func() {
		err := n.client.Listen(ctx, login, func(event Event) {
			switch event := event.(type) {
			case api.ChatMessageEvent:
				events.addValue(event.Message.ID)
			case api.ChatConnectionEvent:
				events.addValue(lo.Ternary(event.IsConnected, "connected", "disconnected"))
			}
		})
		events.addValue(err.Error())
	}()
	synctest.Wait()
	return events
}

func advanceClock(duration time.Duration) {
	time.Sleep(duration)
	synctest.Wait()
}
