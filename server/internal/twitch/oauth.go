package twitch

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

// The OAuth scopes that the server uses.
const (
	ScopeReadFollows = "user:read:follows"
	ScopeWriteChat   = "user:write:chat"
	ScopeReadEmail   = "user:read:email"
)

// defaultPollIntervalSec is RFC 8628's value for a reply without an interval.
const defaultPollIntervalSec = 5

// ErrRefreshTokenRefused means that the refresh token is used or revoked.
var ErrRefreshTokenRefused = errors.New("refresh token refused")

var deviceErrorCodeByMessage = map[string]api.ErrorCode{
	"authorization_pending":  api.ErrorCodeAuthorizationPending,
	"slow_down":              api.ErrorCodeSlowDown,
	"authorization_declined": api.ErrorCodeAccessDenied,
	"access_denied":          api.ErrorCodeAccessDenied,
	"invalid device code":    api.ErrorCodeExpired,
	"expired_token":          api.ErrorCodeExpired,
}

// TokenUser is the user to whom a token was issued.
type TokenUser struct {
	User
	// Email is empty without ScopeReadEmail.
	Email string `json:"email"`
}

// CreateDeviceCode starts the device flow.
func (c *Client) CreateDeviceCode(ctx context.Context, scopes []string) (api.DeviceCode, error) {
	ctx = context.WithValue(ctx, oauth2.HTTPClient, c.httpClient)
	// Twitch reads `scopes`, where oauth2.Config.Scopes would send `scope`.
	reply, err := c.newOAuthConfig().DeviceAuth(ctx, oauth2.SetAuthURLParam("scopes", strings.Join(scopes, " ")))
	if err != nil {
		return api.DeviceCode{}, fmt.Errorf("request device code: %w", wrapOAuthError(err))
	}
	return api.DeviceCode{
		DeviceCode:      reply.DeviceCode,
		UserCode:        reply.UserCode,
		VerificationURL: reply.VerificationURI,
		IntervalSec:     cmp.Or(int(reply.Interval), defaultPollIntervalSec),
		ExpiresInSec:    int(time.Until(reply.Expiry).Round(time.Second).Seconds()),
	}, nil
}

// ExchangeDeviceCode polls the device flow once. An unfinished flow gives an apierror.Error.
func (c *Client) ExchangeDeviceCode(ctx context.Context, deviceCode string, scopes []string) (*oauth2.Token, error) {
	// oauth2.Config.DeviceAccessToken blocks, and needs RFC 8628 error codes, which Twitch omits.
	exchange := c.appTokens.config
	exchange.EndpointParams = url.Values{
		"grant_type":  {"urn:ietf:params:oauth:grant-type:device_code"},
		"device_code": {deviceCode},
		"scopes":      {strings.Join(scopes, " ")},
	}
	token, err := exchange.Token(context.WithValue(ctx, oauth2.HTTPClient, c.httpClient))
	if code, found := deviceErrorCodeByMessage[getRefusalMessage(err)]; found {
		return nil, apierror.New(code, "deviceCode is not authorized: %s", code)
	}
	if err != nil {
		return nil, fmt.Errorf("exchange device code: %w", wrapOAuthError(err))
	}
	return token, nil
}

// RefreshToken exchanges a single-use refresh token for a new pair. Only ctx limits its time, since
// a reply that is abandoned takes the only valid refresh token with it.
func (c *Client) RefreshToken(ctx context.Context, refreshToken string) (*oauth2.Token, error) {
	ctx = context.WithValue(ctx, oauth2.HTTPClient, &http.Client{Transport: c.httpClient.Transport})
	token, err := c.newOAuthConfig().TokenSource(ctx, &oauth2.Token{RefreshToken: refreshToken}).Token()
	if getRefusalMessage(err) == "invalid refresh token" {
		return nil, ErrRefreshTokenRefused
	}
	if err != nil {
		return nil, fmt.Errorf("refresh user token: %w", wrapOAuthError(err))
	}
	return token, nil
}

// ValidateToken reports whether Twitch accepts accessToken.
func (c *Client) ValidateToken(ctx context.Context, accessToken string) (bool, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, c.endpoints.OAuthURL+"/validate", nil)
	if err != nil {
		return false, err
	}
	request.Header.Set("Authorization", "OAuth "+accessToken)
	_, err = upstream.Fetch(c.httpClient, request)
	if err != nil && !upstream.HasStatus(err, http.StatusUnauthorized) {
		return false, fmt.Errorf("validate user token: %w", err)
	}
	return err == nil, nil
}

// RevokeToken invalidates accessToken.
func (c *Client) RevokeToken(ctx context.Context, accessToken string) error {
	form := url.Values{"client_id": {c.credentials.ClientID}, "token": {accessToken}}
	body := strings.NewReader(form.Encode())
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoints.OAuthURL+"/revoke", body)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	// Twitch replies 400 to a token that is already invalid.
	if _, err := upstream.Fetch(c.httpClient, request); err != nil && !upstream.HasStatus(err, http.StatusBadRequest) {
		return fmt.Errorf("revoke user token: %w", err)
	}
	return nil
}

// GetTokenUser returns the user of tokens. It is never cached.
func (c *Client) GetTokenUser(ctx context.Context, tokens TokenSource) (TokenUser, error) {
	page, err := callHelix[TokenUser](ctx, c, helixRequest{tokens: tokens, path: "/users"})
	if err != nil {
		return TokenUser{}, err
	}
	if len(page.Data) == 0 {
		return TokenUser{}, fmt.Errorf("%w: helix /users returned no user for a user token", upstream.ErrUnavailable)
	}
	return page.Data[0], nil
}

func (c *Client) newOAuthConfig() *oauth2.Config {
	return &oauth2.Config{
		ClientID:     c.credentials.ClientID,
		ClientSecret: c.credentials.ClientSecret,
		Endpoint: oauth2.Endpoint{
			DeviceAuthURL: c.endpoints.OAuthURL + "/device",
			TokenURL:      c.endpoints.OAuthURL + "/token",
			AuthStyle:     oauth2.AuthStyleInParams,
		},
	}
}

// getRefusalMessage returns the lower-case `message` of a 400 or 401 reply, and otherwise "".
func getRefusalMessage(err error) string {
	retrieveErr, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return ""
	}
	var reply struct {
		Message string `json:"message"`
	}
	status := retrieveErr.Response.StatusCode
	isRefusal := status == http.StatusBadRequest || status == http.StatusUnauthorized
	if !isRefusal || json.Unmarshal(retrieveErr.Body, &reply) != nil {
		return ""
	}
	return strings.ToLower(reply.Message)
}

// wrapOAuthError marks an error of x/oauth2 as an upstream failure. Only a 429 keeps its
// upstream.StatusError, since callers would take any other status for the reply of Helix.
func wrapOAuthError(err error) error {
	retrieveErr, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return fmt.Errorf("%w: %w", upstream.ErrUnavailable, err)
	}
	response := retrieveErr.Response
	if response.StatusCode == http.StatusTooManyRequests {
		return wrapRateLimit(&upstream.StatusError{StatusCode: response.StatusCode, Header: response.Header})
	}
	return fmt.Errorf("%w: status %d, body %.100q", upstream.ErrUnavailable, response.StatusCode, retrieveErr.Body)
}
