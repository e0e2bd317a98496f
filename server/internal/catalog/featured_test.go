package catalog_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func TestFeaturedListsTheFrontPageInItsOrder(t *testing.T) {
	t.Parallel()
	expected := []string{"dj_halden", "lunaorbital", "layla_sahra", "mare_alta", "pixel_pia"}

	streams := getJSON[api.Featured](t, testserver.Start(t), "/featured").Streams.Items

	assert.Equal(t, expected, lo.Map(streams, func(stream api.Stream, _ int) string { return stream.Login }))
	assert.NotEmpty(t, streams[0].AvatarURL)
}

func TestFeaturedFallsBackToTheTopStreams(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.DisableCache)
	expected := getChannelIDs(getJSON[api.LivePage](t, server, "/live").Items[:10])
	for name, body := range map[string]string{
		"errors with status 200": `{"errors":[{"message":"service error"}]}`,
		"integrity challenge":    `{"data":{"featuredStreams":null},"extensions":{"challenge":{"type":"integrity"}}}`,
		"null entries":           `{"data":{"featuredStreams":[null,{"stream":null}]}}`,
	} {
		t.Run(name, func(t *testing.T) {
			server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Body: body, Count: 1})

			actual := getJSON[api.Featured](t, server, "/featured").Streams.Items

			assert.Equal(t, expected, getChannelIDs(actual))
		})
	}
}

func TestFeaturedStreamsFollowTheLanguageFilter(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, expected := range []string{"en", "es"} {
		t.Run(expected, func(t *testing.T) {
			actual := getJSON[api.Featured](t, server, "/featured?language="+expected).Streams.Items

			assert.Equal(t, []string{expected}, getLanguages(actual))
		})
	}
}

func TestFeaturedMergesTheWeeksClipsOfTheTopFiveGames(t *testing.T) {
	t.Parallel()
	featured := getJSON[api.Featured](t, testserver.Start(t), "/featured")
	clips := featured.Clips.Items

	expected := lo.Map(featured.Games.Items[:5], func(game api.Game, _ int) string { return game.Name })
	actual := lo.UniqMap(clips, func(clip api.Clip, _ int) string { return clip.GameName })

	assert.Subset(t, expected, actual)
	assert.Greater(t, len(actual), 1)
	assert.IsNonIncreasing(t, lo.Map(clips, func(clip api.Clip, _ int) int { return clip.ViewCount }))
	assert.Less(t, getMaxAge(clips), 7*day+2*time.Hour)
}

func TestFeaturedHasANullRowWhenClipsFail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	failRequests(server, "/helix/clips")

	actual := getJSON[api.Featured](t, server, "/featured")

	assert.Nil(t, actual.Clips)
	assert.NotEmpty(t, actual.Streams.Items)
	assert.NotEmpty(t, actual.Games.Items)
}
