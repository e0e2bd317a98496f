package twitch

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"tallylight/server/api"
	"tallylight/server/internal/upstream"
)

// refusalCodeByDropReason has the ids of IRC's NOTICE without their msg_ prefix. Twitch does not
// list the codes of drop_reason, so the viewer also gets its message.
var refusalCodeByDropReason = map[string]api.ChatSendRefusalCode{
	"automod_held":                   api.ChatSendRefusalCodeHeldForReview,
	"banned":                         api.ChatSendRefusalCodeBanned,
	"duplicate":                      api.ChatSendRefusalCodeDuplicate,
	"emoteonly":                      api.ChatSendRefusalCodeEmoteOnly,
	"followersonly":                  api.ChatSendRefusalCodeFollowersOnly,
	"r9k":                            api.ChatSendRefusalCodeDuplicate,
	"ratelimit":                      api.ChatSendRefusalCodeRateLimited,
	"requires_verified_phone_number": api.ChatSendRefusalCodeVerificationRequired,
	"slowmode":                       api.ChatSendRefusalCodeSlowMode,
	"subsonly":                       api.ChatSendRefusalCodeSubscribersOnly,
	"timedout":                       api.ChatSendRefusalCodeTimedOut,
	"verified_email":                 api.ChatSendRefusalCodeVerificationRequired,
}

var refusalCodeByStatus = map[int]api.ChatSendRefusalCode{
	http.StatusBadRequest:          api.ChatSendRefusalCodeRejected,
	http.StatusForbidden:           api.ChatSendRefusalCodeRejected,
	http.StatusUnprocessableEntity: api.ChatSendRefusalCodeTooLong,
}

// OutgoingMessage is a chat message to send.
type OutgoingMessage struct {
	ChannelID string `json:"broadcaster_id"`
	SenderID  string `json:"sender_id"`
	Text      string `json:"message"`
}

// SendRefusedError means that a chat message was certainly not delivered.
type SendRefusedError struct {
	Code api.ChatSendRefusalCode
	// Detail is Twitch's explanation for the sender, or empty.
	Detail string
}

func (e *SendRefusedError) Error() string { return "chat message refused: " + string(e.Code) }

type helixSendResult struct {
	MessageID  string `json:"message_id"`
	IsSent     bool   `json:"is_sent"`
	DropReason struct {
		Code    string `json:"code"`
		Message string `json:"message"`
	} `json:"drop_reason"`
}

// SendChatMessage returns the id of the delivered message. A refusal is a *SendRefusedError.
func (c *Client) SendChatMessage(ctx context.Context, tokens TokenSource, message OutgoingMessage) (string, error) {
	body, err := json.Marshal(message)
	if err != nil {
		return "", err
	}
	request := helixRequest{tokens: tokens, method: http.MethodPost, path: "/chat/messages", body: body}
	page, err := callHelix[helixSendResult](ctx, c, request)
	if err != nil {
		return "", wrapSendRefusal(err)
	}
	if len(page.Data) == 0 {
		return "", fmt.Errorf("%w: reply of %s has no data", upstream.ErrUnavailable, request.path)
	}
	result := page.Data[0]
	if !result.IsSent {
		code := refusalCodeByDropReason[strings.TrimPrefix(result.DropReason.Code, "msg_")]
		return "", &SendRefusedError{Code: cmp.Or(code, api.ChatSendRefusalCodeRejected), Detail: result.DropReason.Message}
	}
	return result.MessageID, nil
}

// wrapSendRefusal converts a status that refuses a message, and returns any other error unchanged.
func wrapSendRefusal(err error) error {
	statusErr, ok := errors.AsType[*upstream.StatusError](err)
	if !ok {
		return err
	}
	var body struct {
		Message string `json:"message"`
	}
	code, isRefusal := refusalCodeByStatus[statusErr.StatusCode]
	if !isRefusal || json.Unmarshal(statusErr.Body, &body) != nil {
		return err
	}
	return &SendRefusedError{Code: code, Detail: body.Message}
}
