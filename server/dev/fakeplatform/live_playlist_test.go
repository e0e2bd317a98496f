package fakeplatform

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
)

// openVariant opens a broadcast that has published 48 segments. The tests run on synctest's clock,
// so their sleeps take no time.
func openVariant(hasPreRoll bool) liveVariant {
	ch := &channel{
		Art:        artwork{scene: "ocean"},
		hasPreRoll: hasPreRoll,
		broadcast:  &broadcast{startedAt: time.Now().Add(-time.Minute)},
	}
	return liveVariant{liveSession: newLiveSession(ch, true), rendition: videoRenditions[0]}
}

func TestLiveWindowSlidesWithTheClock(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		variant := openVariant(false)
		assert.Contains(t, variant.buildPlaylist(""), "MEDIA-SEQUENCE:33\n#EXT-X-DISCONTINUITY-SEQUENCE:8\n")

		time.Sleep(loopDuration)

		actual := string(variant.buildPlaylist(""))
		assert.Contains(t, actual, "MEDIA-SEQUENCE:37\n#EXT-X-DISCONTINUITY-SEQUENCE:9\n")
		assert.Equal(t, 15, strings.Count(actual, "#EXTINF:2.000,live"))
		assert.Equal(t, 2, strings.Count(actual, "#EXT-X-TWITCH-PREFETCH:"))
	})
}

func TestPrefetchSegmentArrivesOncePublished(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		variant := openVariant(false)
		router := gin.New()
		router.GET("/media/live/:scene/:rendition/:file", serveLiveSegment)
		recorder := httptest.NewRecorder()

		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, variant.getSegmentPath(49), nil)
		router.ServeHTTP(recorder, request)

		assert.Equal(t, http.StatusOK, recorder.Code)
		assert.Equal(t, 50, variant.broadcast.countSegments())
	})
}

func TestPreRollStartsAtSequenceZeroWithoutPrefetch(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		actual := string(openVariant(true).buildPlaylist(""))

		assert.Contains(t, actual, "#EXT-X-MEDIA-SEQUENCE:0\n")
		assert.Equal(t, 3, strings.Count(actual, "#EXTINF:2.000,Amazon"))
		assert.NotContains(t, actual, "PREFETCH")
	})
}

func TestWindowGrowsDuringAnAdBreakAndThenDropsItWhole(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		variant := openVariant(false)
		variant.broadcast.startAdBreak()

		time.Sleep(34 * segmentDuration)
		assert.Equal(t, segmentRange{37, 82}, variant.getWindow())

		time.Sleep(segmentDuration)
		assert.Equal(t, segmentRange{68, 83}, variant.getWindow())
	})
}
