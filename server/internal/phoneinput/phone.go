package phoneinput

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"tallylight/server/api"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/socket"
)

const (
	// maxEventsPerSecond is above any typing speed. Each event costs a notification to every replica.
	maxEventsPerSecond = 30
	maxEventBurst      = 100
)

// maxLengthByField counts code points.
var maxLengthByField = map[api.PhoneInputField]int{
	api.PhoneInputFieldSearch: api.MaxSearchLength,
	api.PhoneInputFieldChat:   api.MaxChatTextLength,
}

// ServePhone claims the link for the phone that holds phoneKey, and relays its input until the
// connection ends.
func (s *Service) ServePhone(conn *socket.Conn, linkID, phoneKey string) {
	ctx := conn.Context()
	// Adding the phone first ensures that it receives an end that directly follows the claim.
	removePhone := s.addPhone(linkID, conn)
	defer removePhone()

	keyHash := sha256.Sum256([]byte(phoneKey))
	link, found, err := s.claimLink(ctx, linkID, keyHash[:])
	switch {
	case err != nil:
		s.logFailure(ctx, fmt.Errorf("claim phone link: %w", err))
	case !found:
		sendStatus(conn, api.PhoneStatusEventTypeEnded)
	case !bytes.Equal(link.PhoneKeyHash, keyHash[:]):
		sendStatus(conn, api.PhoneStatusEventTypeAlreadyClaimed)
	default:
		s.logFailure(ctx, s.relayInput(conn, link))
	}
}

// claimLink returns the link as it is after the claim, which another phone may have won.
func (s *Service) claimLink(ctx context.Context, linkID string, keyHash []byte) (postgres.PhoneLink, bool, error) {
	link, found, err := s.findLink(ctx, linkID)
	if !found || link.PhoneKeyHash != nil {
		return link, found, err
	}
	if err := s.links.ClaimLink(ctx, linkID, keyHash); err != nil {
		return link, false, err
	}
	return s.findLink(ctx, linkID)
}

func (s *Service) relayInput(conn *socket.Conn, link postgres.PhoneLink) error {
	ctx := conn.Context()
	if err := s.publishMessage(ctx, message{LinkID: link.ID, Kind: messageClaimed}); err != nil {
		return err
	}
	sendStatus(conn, api.PhoneStatusEventTypeReady)

	limiter := rate.NewLimiter(maxEventsPerSecond, maxEventBurst)
	for limiter.Wait(ctx) == nil {
		input, ok := receiveInput(conn)
		if !ok {
			break
		}
		if utf8.RuneCountInString(input.Text) > maxLengthByField[link.Field] {
			sendStatus(conn, api.PhoneStatusEventTypeTooLong)
			continue
		}
		kind := lo.Ternary(input.Type == api.PhoneTextEventTypeSubmit, messageSubmit, messageText)
		text := strings.Map(replaceControlCharacter, input.Text)
		if err := s.publishMessage(ctx, message{LinkID: link.ID, Kind: kind, Text: text}); err != nil {
			return err
		}
	}
	return nil
}

// receiveInput returns false when the connection ends or the phone sends anything but its text.
func receiveInput(conn *socket.Conn) (input api.PhoneTextEvent, ok bool) {
	event, err := conn.Receive()
	if err == nil {
		err = json.Unmarshal(event.JSON, &input)
	}
	return input, err == nil && input.Type.Valid()
}

// replaceControlCharacter keeps pasted text on the one line that a field has.
func replaceControlCharacter(character rune) rune {
	if unicode.IsControl(character) {
		return ' '
	}
	return character
}

func (s *Service) addPhone(linkID string, conn *socket.Conn) (removePhone func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.phones[linkID] = append(s.phones[linkID], conn)
	return func() {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.phones[linkID] = lo.Without(s.phones[linkID], conn)
		if len(s.phones[linkID]) == 0 {
			delete(s.phones, linkID)
		}
	}
}

func deliverToPhone(conn *socket.Conn, received message) {
	switch received.Kind {
	case messageSubmitted:
		sendStatus(conn, api.PhoneStatusEventTypeSubmitted)
	case messageEnded:
		sendStatus(conn, api.PhoneStatusEventTypeEnded)
	case messageClaimed, messageText, messageSubmit:
	}
}

func sendStatus(conn *socket.Conn, status api.PhoneStatusEventType) {
	conn.Send(api.PhoneStatusEvent{Type: status})
}
