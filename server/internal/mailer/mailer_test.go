package mailer_test

import (
	"context"
	"net"
	"net/http"
	"net/textproto"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
	"tallylight/server/internal/mailer"
	"tallylight/server/internal/postgres"
)

// smtpServer accepts mail on loopback, without TLS.
type smtpServer struct {
	settings   config.SMTP
	messages   chan string
	isRefusing atomic.Bool
}

func startSMTPServer(t *testing.T) *smtpServer {
	t.Helper()
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	server := &smtpServer{
		settings: config.SMTP{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "notices@example.com"},
		messages: make(chan string, 10),
	}
	var acceptor sync.WaitGroup
	acceptor.Go(func() {
		for conn, err := listener.Accept(); err == nil; conn, err = listener.Accept() {
			// go-mail leaves a connection open when it finds that STARTTLS is missing.
			context.AfterFunc(t.Context(), func() { conn.Close() })
			server.serveConnection(textproto.NewConn(conn))
		}
	})
	t.Cleanup(func() {
		listener.Close()
		acceptor.Wait()
	})
	return server
}

func (s *smtpServer) serveConnection(conn *textproto.Conn) {
	defer conn.Close()
	for reply := "220 ready"; conn.PrintfLine("%s", reply) == nil; {
		if reply == "354 continue" {
			message, _ := conn.ReadDotBytes()
			s.messages <- string(message)
			reply = "250 queued"
			continue
		}
		switch command, err := conn.ReadLine(); {
		case err != nil:
			return
		case command == "QUIT":
			reply = "221 closing"
		case command != "DATA":
			reply = "250 ok"
		case s.isRefusing.Load():
			reply = "451 try later"
		default:
			reply = "354 continue"
		}
	}
}

func (s *smtpServer) applySettings(cfg *config.Config) {
	cfg.SMTP = s.settings
}

func expireSignIn(t *testing.T, server *testserver.Server) {
	t.Helper()
	sessions := []testserver.Session{server.SignIn(t, fakeplatform.CouchPilot), server.SignIn(t, fakeplatform.CouchPilot)}
	require.NoError(t, server.Fake.RevokeTokens(fakeplatform.CouchPilot))
	for _, session := range sessions {
		session.Get(t, "/auth/session").RequireStatus(t, http.StatusUnauthorized)
	}
}

// sendAllNotices does what the server's job would do once every retry delay has elapsed.
func sendAllNotices(t *testing.T, server *testserver.Server, settings config.SMTP) error {
	t.Helper()
	server.ExecuteSQL(t, `UPDATE expiry_notices SET send_at = now()`)
	database := server.OpenDatabase(t)
	return (&mailer.Mailer{Notices: postgres.NewNoticeStore(database), SMTP: settings}).SendNotices(t.Context())
}

// queueNotice returns a stopped server whose outbox holds one notice.
func queueNotice(t *testing.T, smtp *smtpServer) *testserver.Server {
	t.Helper()
	smtp.isRefusing.Store(true)
	server := testserver.Start(t, smtp.applySettings)
	expireSignIn(t, server)
	server.Stop()
	smtp.isRefusing.Store(false)
	return server
}

func TestExpiredSignInSendsOneNotice(t *testing.T) {
	t.Parallel()
	smtp := startSMTPServer(t)
	server := testserver.Start(t, smtp.applySettings)

	expireSignIn(t, server)
	testserver.WaitUntil(t, func() bool { return len(smtp.messages) > 0 })
	server.Stop()
	require.NoError(t, sendAllNotices(t, server, smtp.settings))

	require.Len(t, smtp.messages, 1)
	actual := <-smtp.messages
	assert.Contains(t, actual, "To: <couch_pilot@example.com>")
	assert.Contains(t, actual, "expired, so notifications have stopped")
}

func TestRefusedNoticeIsRetried(t *testing.T) {
	t.Parallel()
	smtp := startSMTPServer(t)
	server := queueNotice(t, smtp)
	smtp.isRefusing.Store(true)
	require.ErrorContains(t, sendAllNotices(t, server, smtp.settings), "451")

	smtp.isRefusing.Store(false)
	require.NoError(t, sendAllNotices(t, server, smtp.settings))

	assert.Len(t, smtp.messages, 1)
}

func TestPasswordIsNotSentWithoutTLS(t *testing.T) {
	t.Parallel()
	smtp := startSMTPServer(t)
	server := queueNotice(t, smtp)
	settings := smtp.settings
	settings.Username, settings.Password = "operator", "password"

	assert.ErrorContains(t, sendAllNotices(t, server, settings), "STARTTLS")
}

func TestNoAddressIsCollectedWithoutSMTP(t *testing.T) {
	t.Parallel()
	smtp := startSMTPServer(t)
	server := testserver.Start(t)

	expireSignIn(t, server)

	require.NoError(t, sendAllNotices(t, server, smtp.settings))
	assert.Empty(t, smtp.messages)
}
