package catalog_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/config"
	"tallylight/server/internal/twitch"
)

const (
	gamePath    = "/games/" + fakeplatform.TopGameID
	channelPath = "/channels/" + fakeplatform.LiveChannelID
)

func expireAfterAnHour(cfg *config.Config) {
	cfg.CatalogCacheTTL = time.Hour
}

func getJSON[T any](t *testing.T, server *testserver.Server, target string) T {
	t.Helper()
	return testserver.Decode[T](t, server.Get(t, target))
}

// listRemainingItems follows nextCursor from page to the end of the list at target, which has a query.
func listRemainingItems[T any](t *testing.T, server *testserver.Server, target string, page twitch.Page[T]) []T {
	t.Helper()
	items := page.Items
	for page.NextCursor != nil {
		page = getJSON[twitch.Page[T]](t, server, target+"&cursor="+url.QueryEscape(*page.NextCursor))
		items = append(items, page.Items...)
	}
	return items
}

func listAllItems[T any](t *testing.T, server *testserver.Server, target string) []T {
	t.Helper()
	return listRemainingItems(t, server, target, getJSON[twitch.Page[T]](t, server, target))
}

func failRequests(server *testserver.Server, pathPrefix string) {
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: pathPrefix, Status: http.StatusInternalServerError})
}

func getChannelIDs(streams []api.Stream) []string {
	return lo.Map(streams, func(stream api.Stream, _ int) string { return stream.ChannelID })
}

func getLanguages(streams []api.Stream) []string {
	return lo.UniqMap(streams, func(stream api.Stream, _ int) string { return stream.Language })
}

func getViewerCounts(streams []api.Stream) []int {
	return lo.Map(streams, func(stream api.Stream, _ int) int { return stream.ViewerCount })
}
