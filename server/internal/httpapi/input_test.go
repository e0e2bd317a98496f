package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func TestMalformedParameterIsNeverAServerError(t *testing.T) {
	t.Parallel()
	session := testserver.Start(t).SignIn(t, fakeplatform.CouchPilot)
	values := []string{"a%00b", "%FF%FE", "%20%20", "-1", "%F0%9F%98%80", "%25s%22", strings.Repeat("9", 8000)}

	for _, template := range []string{
		"/live?cursor=*", "/live?language=*", "/games?cursor=*", "/games/*", "/games/*/streams",
		"/games/*/clips?period=day", "/games/501/clips?period=*", "/channels/*", "/channels/*/live",
		"/channels/*/clips", "/channels/*/videos?type=archive", "/channels/1001/videos?type=archive&cursor=*",
		"/search?q=*", "/search/games?q=ab&cursor=*", "/playback/*", "/playback/a/variants/*/media.m3u8",
		"/follows/videos?cursor=*", "/follows/channels?cursor=1_*", "/emotes?channel=*", "/chat/*?from=0",
		"/type/*", "/phone-input?field=*", "/phone-input/assets/*",
	} {
		for _, value := range values {
			actual := session.Get(t, strings.Replace(template, "*", value, 1))

			assert.Less(t, actual.Status, http.StatusInternalServerError, "%s with %.20s", template, value)
		}
	}
}
