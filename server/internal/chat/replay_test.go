package chat_test

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/dev/fakeplatform"
	"tallylight/server/dev/testserver"
	"tallylight/server/internal/chat"
	"tallylight/server/internal/twitch"
)

const (
	commentsPerPage = 59
	archiveChatPath = "/chat/" + fakeplatform.ArchiveVideoID
)

// commentOffsets is a video's chat with one comment at each offset, in ascending order.
type commentOffsets []int

// ListComments starts one comment early, as Twitch may.
func (c commentOffsets) ListComments(_ context.Context, _ string, offsetSec int) (twitch.CommentPage, error) {
	start, _ := slices.BinarySearch(c, offsetSec)
	start = max(0, start-1)
	end := min(len(c), start+commentsPerPage)
	page := twitch.CommentPage{HasNextPage: end < len(c)}
	for index := start; index < end; index++ {
		page.Messages = append(page.Messages, api.ChatMessage{ID: fmt.Sprint(index), OffsetSec: &c[index]})
	}
	return page, nil
}

func listAllMessageIDs(t *testing.T, offsets commentOffsets) []string {
	t.Helper()
	replay := chat.NewReplay(offsets)
	var ids []string
	for fromSec := 0; ; {
		page, err := replay.ListMessages(t.Context(), "1", fromSec)
		require.NoError(t, err)
		for _, item := range page.Items {
			ids = append(ids, item.ID)
		}
		if page.NextOffsetSec == nil {
			return ids
		}
		require.Greater(t, *page.NextOffsetSec, fromSec)
		fromSec = *page.NextOffsetSec
	}
}

func TestReplayPagesHoldEachCommentOnce(t *testing.T) {
	t.Parallel()
	offsets := lo.Times(500, func(index int) int { return index / 7 })

	actual := listAllMessageIDs(t, offsets)

	assert.Equal(t, lo.Times(500, func(index int) string { return fmt.Sprint(index) }), actual)
}

func TestReplayContinuesPastASecondThatExceedsAPage(t *testing.T) {
	t.Parallel()
	offsets := slices.Concat([]int{3}, slices.Repeat([]int{10}, 80), []int{11})

	actual := listAllMessageIDs(t, offsets)

	assert.Empty(t, lo.FindDuplicates(actual))
	assert.Len(t, actual, commentsPerPage+1)
	assert.Equal(t, "81", lo.LastOrEmpty(actual))
}

func TestReplayKeepsUnderAHundredRequestsInTenSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		replay := chat.NewReplay(commentOffsets{})
		start := time.Now()

		for fromSec := range 100 {
			_, err := replay.ListMessages(t.Context(), "1", fromSec)
			require.NoError(t, err)
		}

		assert.Greater(t, time.Since(start), 10*time.Second)
	})
}

func TestReplayServesEachKindOfVideo(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	clips := testserver.Decode[api.ClipPage](t, server.Get(t, "/channels/"+channelID+"/clips")).Items
	clip, _ := lo.Find(clips, func(clip api.Clip) bool { return clip.ID == fakeplatform.ClipID })
	require.NotNil(t, clip.Source)

	for _, source := range []api.ClipSource{
		{VideoID: fakeplatform.ArchiveVideoID}, {VideoID: fakeplatform.HighlightVideoID}, *clip.Source,
	} {
		path := fmt.Sprintf("/chat/%s?from=%d", source.VideoID, source.OffsetSec)
		actual := testserver.Decode[api.ReplayPage](t, server.Get(t, path))

		require.NotEmpty(t, actual.Items)
		assert.GreaterOrEqual(t, *actual.Items[0].OffsetSec, source.OffsetSec)
	}
}

func TestReplaySkipsMalformedCommentsAlone(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Body: `{"data":{"video":{"comments":{"edges":[
		null,
		{"node":{"id":"wrong type","contentOffsetSeconds":"4"}},
		{"node":{"id":"deleted account","commenter":null,"message":{"fragments":[{"text":"hi"}]}}},
		{"node":{"id":"valid","contentOffsetSeconds":4,"commenter":{"id":"7","login":"ferret"},"message":{
			"userColor":null,"userBadges":[{"setID":"","version":""},{"setID":"vip","version":"1"}],
			"fragments":[{"text":"😀😀 "},{"text":null},{"text":"Kappa","emote":{"emoteID":"25"}}]}}}
	]}}}}`})

	actual := testserver.Decode[api.ReplayPage](t, server.Get(t, archiveChatPath+"?from=0")).Items

	require.Len(t, actual, 1)
	assert.Equal(t, []string{"vip/1"}, actual[0].Badges)
	assert.Equal(t, "😀😀 Kappa", actual[0].Text)
	assert.Equal(t, 3, actual[0].Emotes[0].Start)
}

func TestReplayCachesAPage(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for range 2 {
		server.Get(t, archiveChatPath+"?from=0").RequireStatus(t, http.StatusOK)
	}

	assert.Equal(t, 1, server.Fake.CountRequests("/gql"))
}

func TestReplayAsksToRetryAnEmptyPageAndDoesNotCacheIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	emptyReply := `{"data":{"video":{"comments":{"edges":[],"pageInfo":{"hasNextPage":false}}}}}`
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Body: emptyReply, Count: 1})

	refused := testserver.Decode[api.ReplayPage](t, server.Get(t, archiveChatPath+"?from=0"))
	retried := testserver.Decode[api.ReplayPage](t, server.Get(t, archiveChatPath+"?from=0"))

	assert.Equal(t, api.ReplayPage{Items: []api.ChatMessage{}, RetryAfterSec: 11}, refused)
	assert.NotEmpty(t, retried.Items)
}

func TestReplayReportsAnIntegrityChallengeAsAFailure(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	challenge := `{"data":{"video":{"comments":null}},"extensions":{"challenge":{"type":"integrity"}}}`
	server.Fake.AddOverride(fakeplatform.Override{PathPrefix: "/gql", Body: challenge})

	server.Get(t, archiveChatPath+"?from=0").RequireError(t, http.StatusBadGateway, api.ErrorCodeUpstreamUnavailable)
}

func TestReplayOfAnUnknownVideoIsNotFound(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.Get(t, "/chat/999?from=0").RequireError(t, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestReplayRejectsAnInvalidOffset(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	for _, query := range []string{"", "?from=-1", "?from=1.5", "?from=3000000000"} {
		server.Get(t, archiveChatPath+query).RequireError(t, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}
