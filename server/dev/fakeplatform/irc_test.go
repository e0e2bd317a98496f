package fakeplatform

import (
	"bufio"
	"io"
	"net"
	"testing"

	"github.com/ergochat/irc-go/ircmsg"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestEmotesTagCountsCodePointsAndGroupsByEmote(t *testing.T) {
	assert.Equal(t, "301:10-17/302:0-6,19-25", formatEmotesTag("blobWow 😂 blobLove blobWow"))
}

func TestJoinedClientReceivesEachKindOfScriptLine(t *testing.T) {
	p := startPlatform(t)
	p.SetChatRate(LiveChannelLogin, 5000)
	conn, err := new(net.Dialer).DialContext(t.Context(), "tcp", p.Endpoints().IRCAddr)
	require.NoError(t, err)
	defer conn.Close()

	_, err = io.WriteString(conn, "CAP REQ :twitch.tv/tags\r\nNICK justinfan1\r\nJOIN #"+LiveChannelLogin+"\r\n")
	require.NoError(t, err)

	var commands []string
	for lines := bufio.NewScanner(conn); len(commands) < 2*len(chatData.Script) && lines.Scan(); {
		message, err := ircmsg.ParseLine(lines.Text())
		require.NoError(t, err)
		commands = append(commands, message.Command)
	}
	assert.Subset(t, commands, []string{"CAP", "001", "JOIN", "ROOMSTATE", "PRIVMSG", "USERNOTICE", "CLEARMSG"})
}
