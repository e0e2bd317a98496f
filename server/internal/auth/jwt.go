package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

const accessTokenLifetime = time.Hour

type accessTokenClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

func (s *Service) issueAccessToken(session Session) (api.AccessToken, error) {
	claims := accessTokenClaims{
		SessionID: session.ID,
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   session.AccountID,
			ExpiresAt: jwt.NewNumericDate(time.Now().Add(accessTokenLifetime)),
		},
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return api.AccessToken{}, fmt.Errorf("sign access token: %w", err)
	}
	return api.AccessToken{AccessToken: accessToken, ExpiresInSec: int(accessTokenLifetime.Seconds())}, nil
}

func (s *Service) parseAccessToken(accessToken string) (Session, error) {
	var claims accessTokenClaims
	getKey := func(*jwt.Token) (any, error) { return s.JWTSecret, nil }
	_, err := jwt.ParseWithClaims(accessToken, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithExpirationRequired())
	if err != nil {
		return Session{}, apierror.New(api.ErrorCodeUnauthorized, "invalid access token: %v", err)
	}
	return Session{ID: claims.SessionID, AccountID: claims.Subject}, nil
}
