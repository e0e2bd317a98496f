package twitch

import (
	"context"
	"fmt"
	"time"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/twitch/chattext"
	"tallylight/server/internal/upstream"
)

// commentsQuery pages by offset, because paging by cursor needs an integrity token.
const commentsQuery = `query($id:ID!,$offset:Int){video(id:$id){comments(contentOffsetSeconds:$offset){` +
	`pageInfo{hasNextPage} edges{node{id createdAt contentOffsetSeconds commenter{id login displayName} ` +
	`message{userColor userBadges{setID version} fragments{text emote{emoteID}}}}}}}}`

// CommentPage is a part of a video's chat. Each message has its OffsetSec.
type CommentPage struct {
	Messages    []api.ChatMessage
	HasNextPage bool
}

type commentsReply struct {
	Video *struct {
		Comments struct {
			PageInfo struct {
				HasNextPage bool `json:"hasNextPage"`
			} `json:"pageInfo"`
			Edges upstream.LenientList[commentEdge] `json:"edges"`
		} `json:"comments"`
	} `json:"video"`
}

type commentEdge struct {
	Node comment `json:"node"`
}

type comment struct {
	ID        string    `json:"id"`
	CreatedAt time.Time `json:"createdAt"`
	OffsetSec int       `json:"contentOffsetSeconds"`
	// Commenter is null for a deleted account.
	Commenter *struct {
		ID          string `json:"id"`
		Login       string `json:"login"`
		DisplayName string `json:"displayName"`
	} `json:"commenter"`
	Message struct {
		UserColor  string `json:"userColor"`
		UserBadges []struct {
			SetID   string `json:"setID"`
			Version string `json:"version"`
		} `json:"userBadges"`
		Fragments []struct {
			Text  string `json:"text"`
			Emote struct {
				ID string `json:"emoteID"`
			} `json:"emote"`
		} `json:"fragments"`
	} `json:"message"`
}

// ListComments returns the page of a video's chat that contains offsetSec, so it can start earlier.
func (c *Client) ListComments(ctx context.Context, videoID string, offsetSec int) (CommentPage, error) {
	reply, err := callGQL[commentsReply](ctx, c, commentsQuery, map[string]any{"id": videoID, "offset": offsetSec})
	if err != nil {
		return CommentPage{}, fmt.Errorf("list comments of video %q at offset %d: %w", videoID, offsetSec, err)
	}
	if reply.Video == nil {
		return CommentPage{}, apierror.New(api.ErrorCodeNotFound, "video %q does not exist", videoID)
	}
	page := CommentPage{HasNextPage: reply.Video.Comments.PageInfo.HasNextPage}
	for _, edge := range reply.Video.Comments.Edges {
		if message, isValid := edge.Node.toChatMessage(c.endpoints.EmoteCDNURL); isValid {
			page.Messages = append(page.Messages, message)
		}
	}
	return page, nil
}

func (c comment) toChatMessage(emoteCDNURL string) (api.ChatMessage, bool) {
	if c.ID == "" || c.Commenter == nil {
		return api.ChatMessage{}, false
	}
	message := api.ChatMessage{
		ID:        c.ID,
		UserID:    c.Commenter.ID,
		Color:     chattext.SanitizeColor(c.Message.UserColor),
		Badges:    []string{},
		SentAt:    c.CreatedAt,
		OffsetSec: new(c.OffsetSec),
	}
	message.UserName, message.Login = chattext.ResolveNames(c.Commenter.DisplayName, c.Commenter.Login)
	for _, badge := range c.Message.UserBadges {
		if badge.SetID != "" {
			message.Badges = append(message.Badges, formatBadgeID(badge.SetID, badge.Version))
		}
	}
	var fragments []chattext.Fragment
	for _, fragment := range c.Message.Fragments {
		fragments = append(fragments, chattext.Fragment{Text: fragment.Text, EmoteID: fragment.Emote.ID})
	}
	message.Text, message.Emotes = chattext.JoinFragments(fragments, emoteCDNURL)
	return message, message.Text != ""
}
