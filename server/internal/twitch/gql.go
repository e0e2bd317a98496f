package twitch

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"

	"tallylight/server/internal/upstream"
)

// errIntegrityChallenge means that GQL demands a proof that only Twitch's own clients can give.
var errIntegrityChallenge = fmt.Errorf("%w: integrity challenge", upstream.ErrUnavailable)

type gqlReply[T any] struct {
	Data   *T `json:"data"`
	Errors []struct {
		Message    string `json:"message"`
		Extensions struct {
			Code string `json:"code"`
		} `json:"extensions"`
	} `json:"errors"`
	Extensions struct {
		Challenge struct {
			Type string `json:"type"`
		} `json:"challenge"`
	} `json:"extensions"`
}

// callGQL sends an anonymous query to the undocumented API of Twitch's website, which reports
// most failures with status 200.
func callGQL[T any](ctx context.Context, c *Client, query string, variables map[string]any) (*T, error) {
	body, err := json.Marshal(map[string]any{"query": query, "variables": variables})
	if err != nil {
		return nil, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoints.GQLURL, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Client-Id", c.credentials.GQLClientID)
	request.Header.Set("Content-Type", "application/json")

	reply, err := upstream.FetchJSON[gqlReply[T]](c.httpClient, request)
	if err == nil {
		err = reply.getError()
	}
	if err != nil {
		return nil, fmt.Errorf("gql: %w", wrapRateLimit(err))
	}
	return reply.Data, nil
}

func (r gqlReply[T]) getError() error {
	hasErrors := len(r.Errors) > 0
	switch {
	case r.Extensions.Challenge.Type == "integrity", hasErrors && r.Errors[0].Extensions.Code == "IntegrityCheckFailed":
		return errIntegrityChallenge
	case hasErrors:
		return fmt.Errorf("%w: %s", upstream.ErrUnavailable, r.Errors[0].Message)
	case r.Data == nil:
		return fmt.Errorf("%w: reply has no data", upstream.ErrUnavailable)
	}
	return nil
}
