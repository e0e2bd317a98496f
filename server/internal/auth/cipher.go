package auth

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/samber/lo"
	"golang.org/x/oauth2"

	"tallylight/server/internal/postgres"
)

// tokenCipher encrypts Twitch tokens with AES-256-GCM. The account id is the associated data, so a
// ciphertext copied to another account's row does not decrypt.
type tokenCipher struct {
	aead cipher.AEAD
}

func newTokenCipher(secret string) tokenCipher {
	key := sha256.Sum256([]byte(secret))
	// Neither constructor can fail with a 32-byte key.
	block := lo.Must(aes.NewCipher(key[:]))
	return tokenCipher{aead: lo.Must(cipher.NewGCMWithRandomNonce(block))}
}

func (c tokenCipher) encryptToken(accountID string, token *oauth2.Token) ([]byte, error) {
	plaintext, err := json.Marshal(token)
	if err != nil {
		return nil, fmt.Errorf("encode tokens of account %q: %w", accountID, err)
	}
	return c.aead.Seal(nil, nil, plaintext, []byte(accountID)), nil
}

func (c tokenCipher) decryptToken(grant postgres.Grant) (*oauth2.Token, error) {
	plaintext, err := c.aead.Open(nil, nil, grant.EncryptedTokens, []byte(grant.AccountID))
	if err != nil {
		return nil, fmt.Errorf("decrypt tokens of account %q with TOKEN_ENCRYPTION_KEY: %w", grant.AccountID, err)
	}
	var token oauth2.Token
	if err := json.Unmarshal(plaintext, &token); err != nil {
		return nil, fmt.Errorf("decode tokens of account %q: %w", grant.AccountID, err)
	}
	return &token, nil
}
