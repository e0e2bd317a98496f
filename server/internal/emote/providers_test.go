package emote_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
)

func overrideBody(server *testserver.Server, pathPrefix, body string) {
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: pathPrefix, Body: body})
}

// formatJSONArray passes each element's index to the formats, which it uses in rotation.
func formatJSONArray(count int, formats ...string) string {
	elements := lo.Times(count, func(index int) string { return fmt.Sprintf(formats[index%len(formats)], index) })
	return "[" + strings.Join(elements, ",") + "]"
}

// listSet returns the emotes of one source and scope, with those two fields cleared.
func listSet(t *testing.T, server *testserver.Server, source api.EmoteSource, scope string) []api.Emote {
	t.Helper()
	list := getEmotes(t, server)
	assert.Empty(t, list.FailedSources)
	return lo.FilterMap(list.Items, func(item api.Emote, _ int) (api.Emote, bool) {
		isInSet := item.Source == source && item.Scope == scope
		item.Source, item.Scope = "", ""
		return item, isInSet
	})
}

func TestBTTVUsesBothListsOfAChannel(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/bttv/cached/users", `{
		"channelEmotes":[{"id":"a","code":":own:"}],"sharedEmotes":[{"id":"b","code":"Shared","animated":true}]}`)

	actual := listSet(t, server, "bttv", channelID)

	cdnURL := server.Config.Endpoints.BTTVCDNURL
	expected := []api.Emote{
		{Code: ":own:", ImageURL: cdnURL + "/emote/a/2x.webp"},
		{Code: "Shared", ImageURL: cdnURL + "/emote/b/2x.webp", StaticPath: "static/2x.webp"},
	}
	assert.Equal(t, expected, actual)
}

func TestBTTVSkipsModifiersAndMalformedEmotesAlone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/bttv/cached/emotes/global", `[
		{"id":"a","code":"w!","modifier":true}, null, {"id":5,"code":"WrongType"}, {"code":"NoID"},
		{"id":"b","code":"two words"}, {"id":"c","code":"nul\u0000"}, {"id":"d","code":"SantaHat"}]`)

	actual := listSet(t, server, "bttv", "global")

	imageURL := server.Config.Endpoints.BTTVCDNURL + "/emote/d/2x.webp"
	assert.Equal(t, []api.Emote{{Code: "SantaHat", ImageURL: imageURL, IsZeroWidth: true}}, actual)
}

func TestFFZUsesTheDrawableEmotesOfTheDefaultSets(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/ffz/set/global", `{"default_sets":[3],"sets":{
		"3":{"emoticons":[
			{"name":"Wide","width":64,"height":32,"urls":{"1":"https://cdn.example/1/1"}},
			{"name":"Moving","urls":{"2":"https://cdn.example/2/2"},"animated":{"2":"https://cdn.example/2/animated/2"}},
			{"name":"ffzW","modifier":true,"urls":{"1":"https://cdn.example/3/1"}},
			{"name":"NotHTTP","urls":{"1":"file:///image.png"}}]},
		"4":{"emoticons":[{"name":"Restricted","urls":{"1":"https://cdn.example/4/1"}}]}}}`)

	actual := listSet(t, server, "ffz", "global")

	expected := []api.Emote{
		{Code: "Wide", ImageURL: "https://cdn.example/1/1", AspectRatio: 2},
		{Code: "Moving", ImageURL: "https://cdn.example/2/animated/2", StaticPath: "https://cdn.example/2/2"},
	}
	assert.Equal(t, expected, actual)
}

func TestSevenTVUsesTheAliasesAndFlagsOfAnEmbeddedSet(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := `"host":{"url":"//cdn.example/e","files":[
		{"name":"1x.avif"},{"name":"2x.webp","static_name":"2x_static.webp","width":64,"height":64}]}`
	overrideBody(server, "/7tv/users", `{"emote_set_id":"unused","emote_set":{"emotes":[
		{"name":"Alias","flags":1,"data":{"name":"Original","listed":true,"animated":true,`+host+`}},
		{"name":"Plain","data":{"flags":256,"listed":true,`+host+`}},
		{"name":"Unlisted","data":{"listed":false,`+host+`}},
		{"name":"Disallowed","data":{"flags":16777216,"listed":true,`+host+`}},
		{"name":"NoFiles","data":{"listed":true}},
		{"name":"NoData","data":null}]}}`)

	actual := listSet(t, server, "seventv", channelID)

	expected := []api.Emote{
		{Code: "Alias", ImageURL: "http://cdn.example/e/2x.webp", StaticPath: "2x_static.webp", IsZeroWidth: true},
		{Code: "Plain", ImageURL: "http://cdn.example/e/2x.webp"},
	}
	assert.Equal(t, expected, actual)
}

func TestSevenTVUserWithoutASetHasNoEmotes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	overrideBody(server, "/7tv/users", `{"emote_set_id":null,"emote_set":null}`)

	actual := listSet(t, server, "seventv", channelID)

	assert.Empty(t, actual)
}

func TestAThousandEmotesWithRealURLLengthsFitTheBudget(t *testing.T) {
	t.Parallel()
	// Of the 200 KB for opening a channel, recent messages and playback need about 15.
	const maxReplyBytes = 185_000
	server := testserver.Start(t)
	buildFormat := func(isAnimated, width string) string {
		return `{"name":"emote%04[1]d","data":{"listed":true,"animated":` + isAnimated + `,"host":{
			"url":"https://cdn.7tv.app/emote/%026[1]d",
			"files":[{"name":"2x.webp","static_name":"2x_static.webp","height":64,"width":` + width + `}]}}}`
	}
	emotes := formatJSONArray(1000,
		buildFormat("true", "64"), buildFormat("false", "64"), buildFormat("true", "100"), buildFormat("false", "64"))
	badges := formatJSONArray(400, `{"set_id":"badge-set-%03[1]d",
		"versions":[{"id":"1","image_url_2x":"https://static-cdn.jtvnw.net/badges/v1/%036[1]d/2"}]}`)
	overrideBody(server, "/7tv/users", `{"emote_set":{"emotes":`+emotes+`}}`)
	overrideBody(server, "/helix/chat/badges", `{"data":`+badges+`}`)

	response := server.Get(t, emotesPath)

	assert.Greater(t, len(testserver.Decode[api.EmoteList](t, response).Items), 1000)
	assert.Less(t, len(response.Body), maxReplyBytes)
}
