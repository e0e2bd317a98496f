package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
)

const validationConcurrency = 16

// ValidateTokens checks with Twitch, as its terms require, each token that was last validated before
// cutoff. Replicas share the work. A failed account does not stop the others; the first error is returned.
func (m *TokenManager) ValidateTokens(ctx context.Context, cutoff time.Time) error {
	var group errgroup.Group
	group.SetLimit(validationConcurrency)
	for {
		accountIDs, err := m.grants.ClaimValidations(ctx, cutoff, validationConcurrency)
		if err != nil || len(accountIDs) == 0 {
			return errors.Join(err, group.Wait())
		}
		for _, accountID := range accountIDs {
			group.Go(func() error {
				if err := m.validateToken(ctx, accountID); err != nil && !errors.Is(err, errSignInExpired) {
					return fmt.Errorf("validate token of account %q: %w", accountID, err)
				}
				return nil
			})
		}
	}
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
