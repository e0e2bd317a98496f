package irc

import (
	"context"
	"fmt"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildMessageLine(id string) string {
	return formatMessageLine("id="+id, "hi")
}

func TestSkipsMalformedLinesAlone(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		events := network.startListening(t.Context(), "Room")
		oversized := formatMessageLine("id=oversized", strings.Repeat("a", 3*maxLineBytes))

		network.writeLines(t, 0, buildMessageLine("m1"), "@id=broken", "", "\x00", oversized, buildMessageLine("m2"))

		assert.Equal(t, []string{"m1", "m2"}, events.listValues())
	})
}

func TestRoutesLinesByChannel(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		roomEvents := network.startListening(t.Context(), "room")
		otherEvents := network.startListening(t.Context(), "other")

		network.writeLines(t, 0, buildMessageLine("m1"))

		assert.Equal(t, []string{"m1"}, roomEvents.listValues())
		assert.Empty(t, otherEvents.listValues())
	})
}

func TestAnswersPing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		network.startListening(t.Context(), "room")

		network.writeLines(t, 0, "PING :tmi.twitch.tv")

		assert.Len(t, network.listCommandTimes("PONG"), 1)
	})
}

func TestKeepsAQuietConnectionOpen(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		network.startListening(t.Context(), "room")

		advanceClock(time.Hour)

		assert.Len(t, network.listCommandTimes("dial"), 1)
	})
}

func TestReplacesAConnectionThatStopsAnswering(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		events := network.startListening(t.Context(), "room")

		network.isUnresponsive.Store(true)
		advanceClock(pingInterval + replyTimeout)
		network.isUnresponsive.Store(false)
		advanceClock(time.Second)

		assert.Equal(t, []string{"disconnected", "connected"}, events.listValues())
	})
}

func TestRejoinsAfterADropWithoutItsPartialLine(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		events := network.startListening(t.Context(), "room")

		network.writeText(t, 0, buildMessageLine("partial"))
		network.closePeer(t, 0)
		advanceClock(time.Second)
		network.writeLines(t, 1, buildMessageLine("m1"))

		assert.Equal(t, []string{"disconnected", "connected", "m1"}, events.listValues())
	})
}

func TestReconnectCommandLosesAndRepeatsNothing(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		events := network.startListening(t.Context(), "room")

		network.writeLines(t, 0, ":tmi.twitch.tv RECONNECT")
		network.writeLines(t, 0, buildMessageLine("old"), buildMessageLine("both"))
		network.writeLines(t, 1, buildMessageLine("both"))
		network.closePeer(t, 0)
		network.writeLines(t, 1, buildMessageLine("new"))

		assert.Equal(t, []string{"old", "both", "new"}, events.listValues())
	})
}

func TestBacksOffDuringAnOutage(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		network.isDown.Store(true)
		events := network.startListening(t.Context(), "room")

		advanceClock(5 * time.Minute)
		network.isDown.Store(false)
		advanceClock(2 * maxRetryDelay)

		assert.Less(t, len(network.listCommandTimes("dial")), 35)
		assert.Equal(t, []string{"disconnected", "connected"}, events.listValues())
	})
}

func TestRepeatsAnUnansweredJoin(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		events := network.startListening(t.Context(), "silent")

		advanceClock(replyTimeout + time.Second)

		assert.Len(t, network.listCommandTimes("JOIN"), 2)
		assert.Equal(t, []string{"disconnected"}, events.listValues())
	})
}

func TestStopsAtASuspendedChannel(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		err := network.client.Listen(t.Context(), "suspended", func(Event) {})

		assert.ErrorIs(t, err, ErrSuspended)
	})
}

func TestPartsOneRoomAndKeepsTheOthers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		network := newPipeNetwork()
		ctx, cancel := context.WithCancel(t.Context())
		network.startListening(ctx, "other")
		events := network.startListening(t.Context(), "room")

		cancel()
		network.writeLines(t, 0, buildMessageLine("m1"))

		assert.Len(t, network.listCommandTimes("PART"), 1)
		assert.Equal(t, []string{"m1"}, events.listValues())
	})
}

// joinRooms returns a network whose client has had the time to join roomCount rooms.
func joinRooms(ctx context.Context, roomCount int) *pipeNetwork {
	network := newPipeNetwork()
	for index := range roomCount {
		network.startListening(ctx, fmt.Sprint("room", index))
	}
	advanceClock(5 * time.Minute)
	return network
}

func TestOpensAConnectionForEachHundredRooms(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual := joinRooms(t.Context(), 201).listCommandTimes("dial")

		assert.Len(t, actual, 3)
	})
}

func TestJoinsAtMostTwentyRoomsInTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		joinTimes := joinRooms(t.Context(), 201).listCommandTimes("JOIN")

		require.Len(t, joinTimes, 201)
		for index, joinedAt := range joinTimes[20:] {
			assert.Greater(t, joinedAt.Sub(joinTimes[index]), 10*time.Second)
		}
	})
}
