package fakeplatform

import (
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	deviceGrantType    = "urn:ietf:params:oauth:grant-type:device_code"
	deviceCodeLifetime = 30 * time.Minute
	appTokenLifetime   = 58 * day
	userCodeLength     = 8
)

var knownScopes = []string{followsScope, chatScope, emailScope}

func (p *Platform) registerOAuthRoutes(routes gin.IRoutes) {
	routes.POST("/device", p.handleLocked(p.createDeviceCode))
	routes.POST("/token", p.handleLocked(p.createToken))
	routes.GET("/validate", p.handleLocked(p.validateToken))
	routes.POST("/revoke", p.handleLocked(p.revokeToken))
}

// newOAuthError returns Twitch's error form, which lacks the `error` code of RFC 6749.
func newOAuthError(status int, message string) reply {
	return reply{status, gin.H{"status": status, "message": message}}
}

func (p *Platform) createDeviceCode(c *gin.Context) reply {
	if c.PostForm("client_id") != Credentials.ClientID {
		return newOAuthError(http.StatusBadRequest, "invalid client")
	}
	// Twitch reads `scopes`, not the standard `scope`.
	scopes := strings.Fields(c.PostForm("scopes"))
	if unknown := lo.Without(scopes, knownScopes...); len(unknown) > 0 {
		return newOAuthError(http.StatusBadRequest, "invalid scope requested: '"+unknown[0]+"'")
	}
	deviceCode, userCode := generateOpaqueID(), lo.RandomString(userCodeLength, lo.UpperCaseLettersCharset)
	p.grants.deviceCodes[deviceCode] = &deviceGrant{
		userCode:  userCode,
		scopes:    scopes,
		interval:  time.Duration(p.settings.DeviceCodeIntervalSec) * time.Second,
		expiresAt: time.Now().Add(deviceCodeLifetime),
	}
	return newOKReply(gin.H{
		"device_code":      deviceCode,
		"user_code":        userCode,
		"verification_uri": p.URL + "/activate?public=true&device-code=" + userCode,
		"expires_in":       int(deviceCodeLifetime.Seconds()),
		"interval":         p.settings.DeviceCodeIntervalSec,
	})
}

func (p *Platform) createToken(c *gin.Context) reply {
	switch grantType := c.PostForm("grant_type"); {
	case c.PostForm("client_id") != Credentials.ClientID:
		return newOAuthError(http.StatusBadRequest, "invalid client")
	case grantType == deviceGrantType:
		return p.exchangeDeviceCode(c.PostForm("device_code"))
	case c.PostForm("client_secret") != Credentials.ClientSecret:
		return newOAuthError(http.StatusForbidden, "invalid client secret")
	case grantType == "refresh_token":
		return p.exchangeRefreshToken(c.PostForm("refresh_token"))
	case grantType == "client_credentials":
		return p.createAppToken()
	default:
		return newOAuthError(http.StatusBadRequest, "invalid grant type")
	}
}

func (p *Platform) exchangeDeviceCode(deviceCode string) reply {
	grant, found := p.grants.deviceCodes[deviceCode]
	if !found || time.Now().After(grant.expiresAt) {
		return newOAuthError(http.StatusBadRequest, "invalid device code")
	}
	isTooEarly := time.Since(grant.polledAt) < grant.interval
	grant.polledAt = time.Now()
	switch {
	case grant.isDeclined:
		return newOAuthError(http.StatusBadRequest, "authorization_declined")
	case grant.userID != "":
		delete(p.grants.deviceCodes, deviceCode)
		return p.createUserToken(grant.userID, grant.scopes)
	case isTooEarly:
		return newOAuthError(http.StatusBadRequest, "slow_down")
	default:
		return newOAuthError(http.StatusBadRequest, "authorization_pending")
	}
}

func (p *Platform) exchangeRefreshToken(refreshToken string) reply {
	previous, found := p.grants.refreshTokens[refreshToken]
	if !found {
		return newOAuthError(http.StatusBadRequest, "Invalid refresh token")
	}
	delete(p.grants.refreshTokens, refreshToken)
	return p.createUserToken(previous.userID, previous.scopes)
}

func (p *Platform) createUserToken(userID string, scopes []string) reply {
	issued := p.issueUserToken(userID, scopes)
	return newOKReply(gin.H{
		"access_token":  issued.accessToken,
		"refresh_token": issued.refreshToken,
		"expires_in":    p.settings.AccessTokenLifetimeSec,
		"scope":         scopes,
		"token_type":    "bearer",
	})
}

func (p *Platform) createAppToken() reply {
	issued := &token{accessToken: generateOpaqueID(), expiresAt: time.Now().Add(appTokenLifetime)}
	p.grants.accessTokens[issued.accessToken] = issued
	return newOKReply(gin.H{
		"access_token": issued.accessToken,
		"expires_in":   int(appTokenLifetime.Seconds()),
		"token_type":   "bearer",
	})
}

func (p *Platform) validateToken(c *gin.Context) reply {
	scheme, accessToken, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	issued, user, isValid := p.findValidToken(accessToken)
	if !isValid || (scheme != "OAuth" && scheme != "Bearer") {
		return newOAuthError(http.StatusUnauthorized, "invalid access token")
	}
	return newOKReply(gin.H{
		"client_id":  Credentials.ClientID,
		"login":      lo.EmptyableToPtr(lo.FromPtr(user).Login),
		"user_id":    lo.EmptyableToPtr(issued.userID),
		"scopes":     lo.CoalesceSliceOrEmpty(issued.scopes),
		"expires_in": int(time.Until(issued.expiresAt).Seconds()),
	})
}

func (p *Platform) revokeToken(c *gin.Context) reply {
	if c.PostForm("client_id") != Credentials.ClientID {
		return newOAuthError(http.StatusNotFound, "client does not exist")
	}
	issued, _, isValid := p.findValidToken(c.PostForm("token"))
	if !isValid {
		return newOAuthError(http.StatusBadRequest, "Invalid token")
	}
	delete(p.grants.accessTokens, issued.accessToken)
	delete(p.grants.refreshTokens, issued.refreshToken)
	return newOKReply(nil)
}
