package phoneinput_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/testserver"
)

// tv is a TV whose socket has received its link.
type tv struct {
	*testserver.Socket
	link *url.URL
}

// phone is a browser that has loaded the page of a link.
type phone struct {
	client     testserver.Client
	socketPath string
	cookie     string
}

func connectTV(t *testing.T, server *testserver.Server, query string) tv {
	t.Helper()
	tvSocket := server.Dial(t, "/phone-input?"+query)
	link, err := url.Parse(testserver.ReadEvent[api.PhoneLinkEvent](t, tvSocket, "link").URL)
	require.NoError(t, err)
	return tv{Socket: tvSocket, link: link}
}

func loadPage(t *testing.T, server *testserver.Server, link *url.URL) phone {
	t.Helper()
	response := server.Get(t, link.RequestURI())
	response.RequireStatus(t, http.StatusOK)
	cookie, _, _ := strings.Cut(response.Header.Get("Set-Cookie"), ";")
	return phone{client: server.Client, socketPath: link.Path + "/socket", cookie: cookie}
}

// openSocket opens the page's socket and requires the type of its first event.
func (p phone) openSocket(t *testing.T, expectedType string) *testserver.Socket {
	t.Helper()
	phoneSocket := p.client.DialWithHeader(t, p.socketPath, http.Header{"Cookie": {p.cookie}})
	require.Equal(t, expectedType, phoneSocket.ReadNextEvent(t).Type)
	return phoneSocket
}

// pairPhone connects a new phone through server, and waits until the TV knows of it.
func (tv tv) pairPhone(t *testing.T, server *testserver.Server) *testserver.Socket {
	t.Helper()
	phoneSocket := loadPage(t, server, tv.link).openSocket(t, "ready")
	testserver.ReadEvent[api.PhoneConnectedEvent](t, tv.Socket, "phoneConnected")
	return phoneSocket
}

func (tv tv) readText(t *testing.T, eventType string) string {
	t.Helper()
	return testserver.ReadEvent[api.PhoneTextEvent](t, tv.Socket, eventType).Text
}

func waitForStatus(t *testing.T, phoneSocket *testserver.Socket, eventType string) {
	t.Helper()
	testserver.ReadEvent[api.PhoneStatusEvent](t, phoneSocket, eventType)
}
