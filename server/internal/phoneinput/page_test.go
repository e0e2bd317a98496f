package phoneinput_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
)

func TestPageUsesTheLanguageAndFieldOfTheTV(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for query, expected := range map[string]string{
		"field=search":                "Search on your TV",
		"field=chat&language=fr":      "Chat on your TV",
		"field=search&language=es-MX": "Busca en tu TV",
		"field=chat&language=es":      "Chatea en tu TV",
		"field=search&language=DE":    "Am Fernseher suchen",
		"field=chat&language=de":      "Am Fernseher chatten",
	} {
		t.Run(query, func(t *testing.T) {
			actual := server.Get(t, connectTV(t, server, query).link.String())

			assert.Contains(t, string(actual.Body), "<h1>"+expected+"</h1>")
		})
	}
}

func TestPageOfAnUnknownLinkOnlySaysThatItEnded(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, linkID := range []string{"UNKNOWN", "%00", "%FF"} {
		t.Run(linkID, func(t *testing.T) {
			actual := server.Get(t, "/type/"+linkID+"?language=de")

			actual.RequireStatus(t, http.StatusNotFound)
			assert.Contains(t, string(actual.Body), "Dieser Link ist abgelaufen")
			assert.NotContains(t, string(actual.Body), "<form")
		})
	}
}

func TestPageKeepsItsURLFromOtherSitesAndCaches(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := server.Get(t, connectTV(t, server, "field=chat").link.Path).Header

	assert.Contains(t, actual.Get("Content-Security-Policy"), "default-src 'none'")
	assert.NotContains(t, actual.Get("Content-Security-Policy"), "unsafe")
	assert.Equal(t, "no-referrer", actual.Get("Referrer-Policy"))
	assert.Equal(t, "no-store", actual.Get("Cache-Control"))
}

func TestPageSetsASecureCookieBehindHTTPS(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(cfg *config.Config) { cfg.PublicURL = "https://tv.example.com" })

	actual := server.Get(t, connectTV(t, server, "field=chat").link.Path).Header.Get("Set-Cookie")

	assert.Regexp(t, `^phone_key=\w{26,}; .*HttpOnly; Secure; SameSite=Lax$`, actual)
}

func TestReloadKeepsTheCookie(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	link := connectTV(t, server, "field=chat").link
	request := server.NewRequest(t, http.MethodGet, link.Path, nil)
	request.Header.Set("Cookie", loadPage(t, server, link).cookie)

	actual := server.Do(t, request)

	actual.RequireStatus(t, http.StatusOK)
	assert.Empty(t, actual.Header.Get("Set-Cookie"))
}

func TestServesEachAssetThatThePageReferences(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	page := server.Get(t, connectTV(t, server, "field=chat").link.Path)
	expectedTypes := map[string]string{"css": "text/css", "js": "javascript", "svg": "image/svg+xml"}

	references := regexp.MustCompile(`(?:href|src)="\.\.(.+?\.(\w+))"`).FindAllStringSubmatch(string(page.Body), -1)

	require.NotEmpty(t, references)
	for _, reference := range references {
		actual := server.Get(t, reference[1])
		actual.RequireStatus(t, http.StatusOK)
		assert.Contains(t, actual.Header.Get("Content-Type"), expectedTypes[reference[2]])
	}
}

func TestUnknownAssetIsNotFound(t *testing.T) {
	t.Parallel()
	actual := testserver.Start(t).Get(t, "/phone-input/assets/page.gohtml")

	actual.RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
}
