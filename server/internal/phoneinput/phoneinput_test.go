package phoneinput_test

import (
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/testserver"
)

func TestEachConnectionGetsItsOwnRandomLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	first, second := connectTV(t, server, "field=search"), connectTV(t, server, "field=search")

	assert.Regexp(t, "^"+server.URL+`/type/[A-Z2-7]{26,}\?language=en$`, first.link.String())
	assert.NotEqual(t, first.link.Path, second.link.Path)
}

func TestRejectsAnUnknownField(t *testing.T) {
	t.Parallel()
	response := testserver.Start(t).Get(t, "/phone-input?field=password")

	actual := response.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, actual.Message, "field must be search or chat")
}

func TestRelaysTextInOrderAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=search")
	phone := tv.pairPhone(t, server.StartReplica(t))
	expected := lo.Times(50, strconv.Itoa)

	for _, text := range expected {
		phone.Send(t, api.PhoneTextEvent{Type: "text", Text: text})
	}

	actual := lo.Times(len(expected), func(int) string { return tv.readText(t, "text") })
	assert.Equal(t, expected, actual)
}

func TestConfirmsASubmitAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server.StartReplica(t), "field=chat")
	phone := tv.pairPhone(t, server)
	expected := `<b>"gg"</b> '); -- 👍🏽`

	phone.Send(t, api.PhoneTextEvent{Type: "submit", Text: expected})

	assert.Equal(t, expected, tv.readText(t, "submit"))
	waitForStatus(t, phone, "submitted")
}

func TestTextReachesOnlyTheTVOfItsLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstTV, secondTV := connectTV(t, server, "field=chat"), connectTV(t, server, "field=chat")
	firstPhone, secondPhone := firstTV.pairPhone(t, server), secondTV.pairPhone(t, server)

	firstPhone.Send(t, api.PhoneTextEvent{Type: "text", Text: "first"})
	require.Equal(t, "first", firstTV.readText(t, "text"))
	secondPhone.Send(t, api.PhoneTextEvent{Type: "text", Text: "second"})

	assert.Equal(t, "second", secondTV.readText(t, "text"))
}

func TestReplacesControlCharactersWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")

	tv.pairPhone(t, server).Send(t, api.PhoneTextEvent{Type: "text", Text: "one\ntwo\x00three"})

	assert.Equal(t, "one two three", tv.readText(t, "text"))
}

func TestRefusesTextAboveTheLimitOfItsField(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for field, maxLength := range map[string]int{"search": 100, "chat": 500} {
		t.Run(field, func(t *testing.T) {
			tv := connectTV(t, server, "field="+field)
			phone := tv.pairPhone(t, server)
			expected := strings.Repeat("😀", maxLength)

			phone.Send(t, api.PhoneTextEvent{Type: "submit", Text: expected + "!"})
			phone.Send(t, api.PhoneTextEvent{Type: "submit", Text: expected})

			waitForStatus(t, phone, "tooLong")
			assert.Equal(t, expected, tv.readText(t, "submit"))
		})
	}
}

func TestDisconnectsAPhoneThatSendsAnotherEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")
	phone := tv.pairPhone(t, server)

	phone.Send(t, api.PhoneLinkEvent{Type: "link", URL: "https://example.com"})

	phone.RequireClosed(t)
	tv.Send(t, api.PingEvent{Type: "ping"})
	assert.Equal(t, "pong", tv.ReadNextEvent(t).Type)
}

func TestRefusesASecondPhone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")
	tv.pairPhone(t, server)

	secondPhone := loadPage(t, server.StartReplica(t), tv.link).openSocket(t, "alreadyClaimed")

	secondPhone.RequireClosed(t)
}

func TestLoadingThePageDoesNotClaimTheLink(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")

	loadPage(t, server, tv.link)

	loadPage(t, server, tv.link).openSocket(t, "ready")
}

func TestRejectsASocketWithoutTheCookie(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	response := server.Get(t, connectTV(t, server, "field=chat").link.Path+"/socket")

	actual := response.RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)

	assert.Contains(t, actual.Message, "phone_key")
}

func TestTheFirstPhoneReconnectsThroughAnyReplica(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")
	firstPage := loadPage(t, server, tv.link)
	require.NoError(t, firstPage.openSocket(t, "ready").Conn.Close())
	reloadedPage := loadPage(t, server.StartReplica(t), tv.link)
	reloadedPage.cookie = firstPage.cookie

	reloadedPage.openSocket(t, "ready").Send(t, api.PhoneTextEvent{Type: "text", Text: "again"})

	assert.Equal(t, "phoneConnected", tv.ReadNextEvent(t).Type)
	assert.JSONEq(t, `{"type":"text","text":"again"}`, string(tv.ReadNextEvent(t).JSON))
}

func TestLinkEndsWithTheSocketOfItsTV(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server.StartReplica(t), "field=chat")
	page := loadPage(t, server, tv.link)
	phone := page.openSocket(t, "ready")

	require.NoError(t, tv.Conn.Close())

	waitForStatus(t, phone, "ended")
	page.openSocket(t, "ended").RequireClosed(t)
}

func TestLinkEndsWhenItsReplicaShutsDown(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tvReplica := server.StartReplica(t)
	tv := connectTV(t, tvReplica, "field=chat")
	phone := tv.pairPhone(t, server)

	tvReplica.Stop()

	server.Get(t, tv.link.Path).RequireStatus(t, http.StatusNotFound)
	waitForStatus(t, phone, "ended")
}

func TestLinkOfACrashedReplicaEndsWithItsLease(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.ExecuteSQL(t, `INSERT INTO phone_links (id, field, expires_at) VALUES ('ABC', 'chat', 'infinity')`)
	phone := loadPage(t, server, &url.URL{Path: "/type/ABC"}).openSocket(t, "ready")

	server.ExecuteSQL(t, `UPDATE phone_links SET expires_at = now()`)

	server.Get(t, "/type/ABC").RequireStatus(t, http.StatusNotFound)
	waitForStatus(t, phone, "ended")
}

func TestRenewsTheLeaseWhileTheTVIsConnected(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	connectTV(t, server, "field=chat")
	database := server.OpenDatabase(t)
	readExpiry := func() (expiresAt string) {
		require.NoError(t, database.QueryRow(t.Context(), `SELECT expires_at::text FROM phone_links`).Scan(&expiresAt))
		return expiresAt
	}

	initialExpiry := readExpiry()

	testserver.WaitUntil(t, func() bool { return readExpiry() != initialExpiry })
}

func TestDisconnectsATVWhoseLeaseHasExpired(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	tv := connectTV(t, server, "field=chat")

	server.ExecuteSQL(t, `UPDATE phone_links SET expires_at = now()`)

	tv.RequireClosed(t)
}
