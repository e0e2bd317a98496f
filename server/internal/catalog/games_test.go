package catalog_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

const day = 24 * time.Hour

func getMaxAge(clips []api.Clip) time.Duration {
	return lo.Max(lo.Map(clips, func(clip api.Clip, _ int) time.Duration { return time.Since(clip.CreatedAt) }))
}

func TestGamesHaveSizedBoxArt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	actual := getJSON[api.GamePage](t, server, "/games").Items[0]

	assert.Equal(t, fakeplatform.TopGameID, actual.ID)
	assert.Contains(t, actual.BoxArtURL, "285x380")
	server.Get(t, actual.BoxArtURL).RequireStatus(t, http.StatusOK)
}

func TestGameHasItsStreamsByViewersAndItsClips(t *testing.T) {
	t.Parallel()
	actual := getJSON[api.GameDetail](t, testserver.Start(t), gamePath)

	gameNames := lo.UniqMap(actual.Streams.Items, func(stream api.Stream, _ int) string { return stream.GameName })
	assert.Equal(t, []string{actual.Game.Name}, gameNames)
	assert.IsNonIncreasing(t, getViewerCounts(actual.Streams.Items))
	assert.Equal(t, actual.Game.Name, actual.Clips.Items[0].GameName)
}

func TestGameStreamsFollowTheLanguageFilter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	assert.NotEmpty(t, getJSON[api.GameDetail](t, server, gamePath+"?language=en").Streams.Items)
	assert.Empty(t, getJSON[api.GameDetail](t, server, gamePath+"?language=other").Streams.Items)
	assert.Empty(t, getJSON[api.StreamPage](t, server, gamePath+"/streams?language=other").Items)
}

func TestGameHasANullRowWhenStreamsFail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/helix/streams")

	actual := getJSON[api.GameDetail](t, server, gamePath)

	assert.Nil(t, actual.Streams)
	assert.NotEmpty(t, actual.Clips.Items)
}

func TestEachClipPeriodExtendsTheShorterOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for period, shorterPeriod := range map[string]string{"week": "day", "month": "week", "all": "month"} {
		t.Run(period, func(t *testing.T) {
			expected := listAllItems[api.Clip](t, server, gamePath+"/clips?period="+shorterPeriod)

			actual := listAllItems[api.Clip](t, server, gamePath+"/clips?period="+period)

			assert.NotEmpty(t, expected)
			assert.Subset(t, actual, expected)
			assert.Greater(t, getMaxAge(actual), getMaxAge(expected))
		})
	}
}
