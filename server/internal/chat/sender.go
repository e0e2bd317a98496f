package chat

import (
	"cmp"
	"context"
	"errors"
	"math"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/auth"
	"tallylight/server/internal/twitch"
)

var refusalCodeByErrorCode = map[api.ErrorCode]api.ChatSendRefusalCode{
	api.ErrorCodeUnauthorized:  api.ChatSendRefusalCodeUnauthorized,
	api.ErrorCodeSignInExpired: api.ChatSendRefusalCodeSignInExpired,
	api.ErrorCodeRateLimited:   api.ChatSendRefusalCodeRateLimited,
}

// sender sends accounts' messages within Twitch's limits.
type sender struct {
	auth    *auth.Service
	twitch  *twitch.Client
	limiter *sendLimiter
}

// sendMessage returns the id of the delivered message.
func (s *sender) sendMessage(ctx context.Context, session auth.Session, channelID, text string) (string, error) {
	text = normalizeText(text)
	switch {
	case channelID == "":
		return "", &twitch.SendRefusedError{Code: api.ChatSendRefusalCodeNotJoined}
	case text == "":
		return "", &twitch.SendRefusedError{Code: api.ChatSendRefusalCodeEmpty}
	case utf8.RuneCountInString(text) > api.MaxChatTextLength:
		return "", &twitch.SendRefusedError{Code: api.ChatSendRefusalCodeTooLong}
	}
	if err := s.auth.CheckSession(ctx, session); err != nil {
		return "", err
	}
	now := time.Now()
	if delay := s.limiter.reserveSend(session.AccountID, channelID, now); delay > 0 {
		return "", apierror.NewRateLimited(now.Add(delay))
	}
	message := twitch.OutgoingMessage{ChannelID: channelID, SenderID: session.AccountID, Text: text}
	return s.twitch.SendChatMessage(ctx, s.auth.GetTokenSource(session.AccountID), message)
}

// normalizeText makes text one line with single spaces between its words.
func normalizeText(text string) string {
	words := strings.FieldsFunc(text, func(r rune) bool { return unicode.IsSpace(r) || unicode.IsControl(r) })
	return strings.Join(words, " ")
}

func newSendRefusal(nonce string, err error) api.ChatSendRefusedEvent {
	event := api.ChatSendRefusedEvent{
		Type:  api.ChatSendRefusedEventTypeSendRefused,
		Nonce: nonce,
		Code:  api.ChatSendRefusalCodeUnavailable,
	}
	if refusal, ok := errors.AsType[*twitch.SendRefusedError](err); ok {
		event.Code, event.Detail = refusal.Code, refusal.Detail
	}
	if apiErr, ok := errors.AsType[*apierror.Error](err); ok {
		event.Code = cmp.Or(refusalCodeByErrorCode[apiErr.Code], event.Code)
		event.RetryAfterSec = int(math.Ceil(max(0, time.Until(apiErr.ResetAt).Seconds())))
	}
	return event
}
