package fakeplatform

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"
)

func TestMain(m *testing.M) {
	gin.SetMode(gin.TestMode)
	goleak.VerifyTestMain(m)
}

func startPlatform(t *testing.T) *Platform {
	t.Helper()
	p, err := Start(t.Context(), Options{Addr: "127.0.0.1:0"})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, p.Close()) })
	return p
}

func sendRequest(t *testing.T, p *Platform, route, body string, header http.Header) *httptest.ResponseRecorder {
	t.Helper()
	method, target, _ := strings.Cut(route, " ")
	request := httptest.NewRequestWithContext(t.Context(), method, target, strings.NewReader(body))
	request.Header = header
	response := httptest.NewRecorder()
	p.httpServer.Handler.ServeHTTP(response, request)
	return response
}

func postOAuth(t *testing.T, p *Platform, path string, form url.Values) map[string]any {
	t.Helper()
	form.Set("client_id", Credentials.ClientID)
	form.Set("client_secret", Credentials.ClientSecret)
	response := sendRequest(t, p, "POST /oauth2"+path, form.Encode(), http.Header{"Content-Type": {gin.MIMEPOSTForm}})
	var body map[string]any
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func TestHelixRejectsWhatTwitchRejects(t *testing.T) {
	p := startPlatform(t)
	header := http.Header{
		"Authorization": {"Bearer " + p.CreateAccounts(1)[0].AccessToken},
		"Client-Id":     {Credentials.ClientID},
	}
	for target, expected := range map[string]int{
		"/users?id=1001&id=1002":                    http.StatusOK,
		"/users?id=northboundnico":                  http.StatusBadRequest,
		"/users?" + strings.Repeat("id=1001&", 101): http.StatusBadRequest,
		"/games?id=501,502":                         http.StatusBadRequest,
		"/streams?first=101":                        http.StatusBadRequest,
		"/streams?after=invalid":                    http.StatusBadRequest,
		"/videos?user_id=1001&game_id=501":          http.StatusBadRequest,
		"/videos?id=1":                              http.StatusNotFound,
		"/streams/followed?user_id=9001":            http.StatusUnauthorized,
	} {
		assert.Equal(t, expected, sendRequest(t, p, "GET /helix"+target, "", header).Code, target)
	}
}

func TestRefreshTokenIsSingleUse(t *testing.T) {
	p := startPlatform(t)
	form := url.Values{"grant_type": {"refresh_token"}, "refresh_token": {p.CreateAccounts(1)[0].RefreshToken}}

	first, second := postOAuth(t, p, "/token", form), postOAuth(t, p, "/token", form)

	assert.NotEmpty(t, first["refresh_token"])
	assert.Equal(t, "Invalid refresh token", second["message"])
}

func TestOverrideEndsAfterItsCount(t *testing.T) {
	p := startPlatform(t)
	p.AddOverride(Override{PathPrefix: "/ffz", Status: http.StatusTooManyRequests, Count: 2})

	for _, expected := range []int{http.StatusTooManyRequests, http.StatusTooManyRequests, http.StatusOK} {
		assert.Equal(t, expected, sendRequest(t, p, "GET /ffz/set/global", "", nil).Code)
	}
}

func TestOverrideTruncatesTheNormalBody(t *testing.T) {
	p := startPlatform(t)
	p.AddOverride(Override{PathPrefix: "/ffz", TruncateBody: true})
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, p.URL+"/ffz/set/global", nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)

	require.ErrorIs(t, err, io.ErrUnexpectedEOF)
	assert.Len(t, body, int(response.ContentLength/2))
}

func TestControlRejectsAnUnknownField(t *testing.T) {
	p := startPlatform(t)

	actual := sendRequest(t, p, "PATCH /control/channels/"+LiveChannelID, `{"live":false}`, nil)

	assert.Equal(t, http.StatusBadRequest, actual.Code)
}

func TestResetRestoresTheCatalog(t *testing.T) {
	p := startPlatform(t)
	expected := sendRequest(t, p, "GET /control", "", nil).Body.String()
	require.Contains(t, expected, "NorthboundNico")
	p.AddLiveChannels(3)
	require.NoError(t, p.UpdateChannel(LiveChannelID, ChannelPatch{IsLive: new(false), Title: new("Changed")}))

	p.Reset()

	assert.Equal(t, expected, sendRequest(t, p, "GET /control", "", nil).Body.String())
}
