package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tallylight/server/internal/workqueue"
)

const validationConcurrency = 16

// ValidateTokens checks with Twitch, as its terms require, each token that was last validated before
// cutoff. Replicas share the work. A failed account does not stop the others, and is due again at any
// later cutoff.
func (m *TokenManager) ValidateTokens(ctx context.Context, cutoff time.Time) error {
	claimAccounts := func(limit int) ([]string, error) { return m.grants.ClaimValidations(ctx, cutoff, limit) }
	return workqueue.ProcessAll(validationConcurrency, claimAccounts, func(accountID string) error {
		err := m.validateToken(ctx, accountID)
		if err == nil || errors.Is(err, errSignInExpired) {
			return nil
		}
		err = errors.Join(err, m.grants.ReleaseValidation(ctx, accountID, cutoff))
		return fmt.Errorf("validate token of account %q: %w", accountID, err)
	})
}

func (m *TokenManager) validateToken(ctx context.Context, accountID string) error {
	accessToken, err := m.getAccessToken(ctx, accountID, "")
	if err != nil {
		return err
	}
	isValid, err := m.twitch.ValidateToken(ctx, accessToken)
	if err != nil || isValid {
		return err
	}
	_, err = m.getAccessToken(ctx, accountID, accessToken)
	return err
}
