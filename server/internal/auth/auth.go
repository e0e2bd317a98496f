// Package auth signs devices in, checks their tokens and keeps each account's Twitch tokens valid.
package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"log/slog"
	"time"

	"github.com/cenkalti/backoff/v5"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
)

const (
	maxDeviceCodeBytes = 512
	maxProfileAttempts = 3
	// revocationTimeout is below the app's 10 s timeout, so that a deletion is always confirmed.
	revocationTimeout  = 6 * time.Second
	maxSessionIdleTime = 180 * 24 * time.Hour
)

var errSignInExpired = apierror.New(api.ErrorCodeSignInExpired, "the session has ended; sign in again")

// Session is one account's sign-in on one device.
type Session = postgres.Session

// Service creates, checks and ends sessions.
type Service struct {
	Accounts  *postgres.AccountStore
	Twitch    *twitch.Client
	Tokens    *TokenManager
	Logger    *slog.Logger
	JWTSecret []byte
	// Scopes are the OAuth scopes that a sign-in requests.
	Scopes []string
}

// CreateDeviceCode starts a sign-in.
func (s *Service) CreateDeviceCode(ctx context.Context) (api.DeviceCode, error) {
	return s.Twitch.CreateDeviceCode(ctx, s.Scopes)
}

// ExchangeDeviceCode polls a sign-in once, and creates a session when the user has approved it.
func (s *Service) ExchangeDeviceCode(ctx context.Context, deviceCode string) (api.SignIn, error) {
	if deviceCode == "" || len(deviceCode) > maxDeviceCodeBytes {
		return api.SignIn{}, apierror.New(api.ErrorCodeInvalidRequest,
			"deviceCode must have 1 to %d bytes, but has %d", maxDeviceCodeBytes, len(deviceCode))
	}
	token, err := s.Twitch.ExchangeDeviceCode(ctx, deviceCode, s.Scopes)
	if err != nil {
		return api.SignIn{}, err
	}
	// The exchange has used up deviceCode, so after a failure the user has to approve a new one.
	user, err := backoff.Retry(ctx, func() (twitch.TokenUser, error) {
		return s.Twitch.GetTokenUser(ctx, staticTokenSource(token.AccessToken))
	}, backoff.WithMaxTries(maxProfileAttempts))
	if err != nil {
		return api.SignIn{}, err
	}
	encryptedTokens, err := s.Tokens.cipher.encryptToken(user.ID, token)
	if err != nil {
		return api.SignIn{}, err
	}
	session := Session{ID: rand.Text(), AccountID: user.ID}
	refreshToken := rand.Text()
	err = s.Accounts.SaveSignIn(ctx, postgres.SignIn{
		Session:          session,
		RefreshTokenHash: hashRefreshToken(refreshToken),
		EncryptedTokens:  encryptedTokens,
		DisplayName:      user.DisplayName,
		Email:            user.Email,
	})
	if err != nil {
		return api.SignIn{}, fmt.Errorf("save sign-in of account %q: %w", user.ID, err)
	}
	accessToken, err := s.issueAccessToken(session)
	return api.SignIn{
		User:         convertUser(user),
		AccessToken:  accessToken.AccessToken,
		ExpiresInSec: accessToken.ExpiresInSec,
		RefreshToken: refreshToken,
		Scopes:       s.Scopes,
	}, err
}

// RefreshAccessToken issues a new access token. refreshToken stays valid, so a lost reply is harmless.
func (s *Service) RefreshAccessToken(ctx context.Context, refreshToken string) (api.AccessToken, error) {
	if refreshToken == "" {
		return api.AccessToken{}, apierror.New(api.ErrorCodeInvalidRequest, "refreshToken is required")
	}
	session, found, err := s.Accounts.RenewSession(ctx, hashRefreshToken(refreshToken))
	if err != nil {
		return api.AccessToken{}, fmt.Errorf("renew session: %w", err)
	}
	if !found {
		return api.AccessToken{}, errSignInExpired
	}
	return s.issueAccessToken(session)
}

// Authenticate returns the session of accessToken. An invalid token gives api.ErrorCodeUnauthorized,
// and the token of a session that has ended gives api.ErrorCodeSignInExpired.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Session, error) {
	session, err := s.parseAccessToken(accessToken)
	if err != nil {
		return Session{}, err
	}
	if err := s.CheckSession(ctx, session); err != nil {
		return Session{}, err
	}
	return session, nil
}

// CheckSession returns api.ErrorCodeSignInExpired once session has ended. A socket calls it before
// acting for a session, since it stays open for longer than an access token is valid.
func (s *Service) CheckSession(ctx context.Context, session Session) error {
	found, err := s.Accounts.HasSession(ctx, session)
	if err != nil {
		return fmt.Errorf("check session of account %q: %w", session.AccountID, err)
	}
	if !found {
		return errSignInExpired
	}
	return nil
}

// GetTokenSource returns the source of an account's Twitch token.
func (s *Service) GetTokenSource(accountID string) twitch.TokenSource {
	return accountTokenSource{manager: s.Tokens, accountID: accountID}
}

// GetUser checks an account's sign-in with Twitch and returns its current profile.
func (s *Service) GetUser(ctx context.Context, accountID string) (api.User, error) {
	user, err := s.Twitch.GetTokenUser(ctx, s.GetTokenSource(accountID))
	return convertUser(user), err
}

// DeleteSession signs one device out. The account's follows and mutes are kept.
func (s *Service) DeleteSession(ctx context.Context, session Session) error {
	return s.Accounts.DeleteSession(ctx, session)
}

// DeleteIdleSessions signs out the devices that have stopped refreshing their token, so that an
// uninstalled app does not keep its account polled and its Twitch tokens stored.
func (s *Service) DeleteIdleSessions(ctx context.Context) error {
	return s.Accounts.DeleteIdleSessions(ctx, maxSessionIdleTime)
}

// DeleteAccount deletes an account's rows and revokes its Twitch token. A failed revocation is only
// logged: the deletion has destroyed the only copy of the token.
func (s *Service) DeleteAccount(ctx context.Context, accountID string) error {
	grant, err := s.Tokens.getGrant(ctx, accountID)
	if err != nil {
		return err
	}
	if err := s.Accounts.DeleteAccount(ctx, accountID); err != nil {
		return fmt.Errorf("delete account %q: %w", accountID, err)
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), revocationTimeout)
	defer cancel()
	if err := s.Tokens.revokeGrant(ctx, grant); err != nil {
		s.Logger.Warn("token of a deleted account was not revoked", "error", err)
	}
	return nil
}

// hashRefreshToken needs no salt or key stretching, because the token has 128 random bits.
func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}

func convertUser(user twitch.TokenUser) api.User {
	return api.User{ID: user.ID, Login: user.Login, DisplayName: user.DisplayName, AvatarURL: user.AvatarURL}
}
