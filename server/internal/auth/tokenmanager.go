package auth

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/cenkalti/backoff/v5"

	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

const (
	// refreshTimeout bounds the wait for Twitch, and saveTimeout the attempts to store its reply.
	refreshTimeout = 15 * time.Second
	saveTimeout    = 40 * time.Second
	// lockDuration elapses only after the replica that holds the lock has crashed.
	lockDuration  = refreshTimeout + saveTimeout + 5*time.Second
	retryInterval = 100 * time.Millisecond
)

var (
	// errGrantChanged means that a grant was locked, replaced or deleted, and must be read again.
	errGrantChanged = errors.New("grant changed")
	errShuttingDown = fmt.Errorf("%w: no token refresh starts during shutdown", upstream.ErrUnavailable)
)

// TokenManager keeps the accounts' Twitch tokens valid. A refresh token is single-use, so only the
// holder of the grant's lock sends it, and a refresh that has started always runs to its end.
type TokenManager struct {
	grants *postgres.GrantStore
	twitch *twitch.Client
	cipher tokenCipher
	// shutdownMutex is read-locked by each refresh in progress.
	shutdownMutex sync.RWMutex
}

// NewTokenManager returns a TokenManager that encrypts tokens with a key derived from encryptionKey.
func NewTokenManager(grants *postgres.GrantStore, twitchClient *twitch.Client, encryptionKey string) *TokenManager {
	return &TokenManager{grants: grants, twitch: twitchClient, cipher: newTokenCipher(encryptionKey)}
}

// Shutdown waits until every refresh in progress has stored its tokens, and refuses new ones.
func (m *TokenManager) Shutdown() {
	m.shutdownMutex.Lock()
}

type accountTokenSource struct {
	manager   *TokenManager
	accountID string
}

func (s accountTokenSource) GetAccessToken(ctx context.Context, rejectedToken string) (string, error) {
	return s.manager.getAccessToken(ctx, s.accountID, rejectedToken)
}

// staticTokenSource supplies a token that is not stored yet.
type staticTokenSource string

func (s staticTokenSource) GetAccessToken(context.Context, string) (string, error) {
	return string(s), nil
}

func (m *TokenManager) getAccessToken(ctx context.Context, accountID, rejectedToken string) (string, error) {
	for {
		accessToken, err := m.readOrRefreshToken(ctx, accountID, rejectedToken)
		if !errors.Is(err, errGrantChanged) {
			return accessToken, err
		}
		select {
		case <-time.After(retryInterval):
		case <-ctx.Done():
			return "", ctx.Err()
		}
	}
}

func (m *TokenManager) readOrRefreshToken(ctx context.Context, accountID, rejectedToken string) (string, error) {
	grant, err := m.getGrant(ctx, accountID)
	if err != nil {
		return "", err
	}
	token, err := m.cipher.decryptToken(grant)
	if err != nil {
		return "", err
	}
	if token.Valid() && token.AccessToken != rejectedToken {
		return token.AccessToken, nil
	}
	if !m.shutdownMutex.TryRLock() {
		return "", errShuttingDown
	}
	var accessToken string
	result := make(chan error, 1)
	go func() {
		defer m.shutdownMutex.RUnlock()
		var err error
		accessToken, err = m.refreshGrant(context.WithoutCancel(ctx), grant, token.RefreshToken)
		result <- err
	}()
	select {
	case err := <-result:
		return accessToken, err
	case <-ctx.Done():
		return "", ctx.Err()
	}
}

func (m *TokenManager) refreshGrant(ctx context.Context, grant postgres.Grant, refreshToken string) (string, error) {
	refreshCtx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()
	hasLock, err := m.grants.LockGrant(refreshCtx, grant, lockDuration)
	if err != nil {
		return "", fmt.Errorf("lock grant of account %q: %w", grant.AccountID, err)
	}
	if !hasLock {
		return "", errGrantChanged
	}

	token, refreshErr := m.twitch.RefreshToken(refreshCtx, refreshToken)
	if errors.Is(refreshErr, twitch.ErrRefreshTokenRefused) {
		if err := m.expireGrant(ctx, grant); err != nil {
			return "", err
		}
		// A new sign-in may have replaced the grant, in which case the account has not expired.
		return "", errGrantChanged
	}
	if refreshErr != nil {
		return "", errors.Join(refreshErr, m.unlockGrant(ctx, grant, grant.EncryptedTokens))
	}
	encryptedTokens, err := m.cipher.encryptToken(grant.AccountID, token)
	if err != nil {
		return "", err
	}
	return token.AccessToken, m.unlockGrant(ctx, grant, encryptedTokens)
}

func (m *TokenManager) getGrant(ctx context.Context, accountID string) (postgres.Grant, error) {
	grant, found, err := m.grants.FindGrant(ctx, accountID)
	if err != nil {
		return grant, fmt.Errorf("find grant of account %q: %w", accountID, err)
	}
	if !found {
		return grant, errSignInExpired
	}
	return grant, nil
}

func (m *TokenManager) unlockGrant(ctx context.Context, grant postgres.Grant, encryptedTokens []byte) error {
	return retrySave(ctx, func(ctx context.Context) error { return m.grants.UnlockGrant(ctx, grant, encryptedTokens) })
}

func (m *TokenManager) expireGrant(ctx context.Context, grant postgres.Grant) error {
	return retrySave(ctx, func(ctx context.Context) error { return m.grants.ExpireGrant(ctx, grant) })
}

// revokeGrant revokes the tokens of a grant that is no longer stored.
func (m *TokenManager) revokeGrant(ctx context.Context, grant postgres.Grant) error {
	token, err := m.cipher.decryptToken(grant)
	// Twitch revokes only by a valid access token.
	if err == nil && !token.Valid() {
		token, err = m.twitch.RefreshToken(ctx, token.RefreshToken)
	}
	if err != nil {
		return err
	}
	return m.twitch.RevokeToken(ctx, token.AccessToken)
}

// retrySave repeats save through a database outage, since Twitch does not repeat its reply.
func retrySave(ctx context.Context, save func(context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, saveTimeout)
	defer cancel()
	_, err := backoff.Retry(ctx, func() (struct{}, error) { return struct{}{}, save(ctx) },
		backoff.WithBackOff(backoff.NewConstantBackOff(retryInterval)))
	if err != nil {
		return fmt.Errorf("save result of token refresh: %w", err)
	}
	return nil
}
