package fakeplatform

import (
	"crypto/rand"
	"fmt"
	"maps"
	"strings"
	"time"
)

const (
	followsScope = "user:read:follows"
	chatScope    = "user:write:chat"
	emailScope   = "user:read:email"
)

// grants holds the OAuth state.
type grants struct {
	accessTokens  map[string]*token
	refreshTokens map[string]*token
	deviceCodes   map[string]*deviceGrant
}

type token struct {
	accessToken string
	expiresAt   time.Time
	// The remaining fields are empty for an app token.
	refreshToken string
	userID       string
	scopes       []string
}

type deviceGrant struct {
	userCode   string
	scopes     []string
	interval   time.Duration
	expiresAt  time.Time
	polledAt   time.Time
	isDeclined bool
	// userID is empty until the user has authorized the device.
	userID string
}

func newGrants() grants {
	return grants{
		accessTokens:  map[string]*token{},
		refreshTokens: map[string]*token{},
		deviceCodes:   map[string]*deviceGrant{},
	}
}

// ActivateCode completes the sign-in that shows userCode, as login.
func (p *Platform) ActivateCode(userCode, login string) error {
	return p.updateDeviceGrant(userCode, func(grant *deviceGrant) error {
		user, err := p.catalog.findLogin(login)
		if err == nil {
			grant.userID = user.ID
		}
		return err
	})
}

// DeclineCode refuses the sign-in that shows userCode.
func (p *Platform) DeclineCode(userCode string) error {
	return p.updateDeviceGrant(userCode, func(grant *deviceGrant) error {
		grant.isDeclined = true
		return nil
	})
}

// ExpireCode ends the lifetime of userCode.
func (p *Platform) ExpireCode(userCode string) error {
	return p.updateDeviceGrant(userCode, func(grant *deviceGrant) error {
		grant.expiresAt = time.Time{}
		return nil
	})
}

// RevokeTokens invalidates the access and refresh tokens of login, as a password change does.
func (p *Platform) RevokeTokens(login string) error {
	return p.deleteTokens(login, p.grants.accessTokens, p.grants.refreshTokens)
}

// ExpireAccessTokens invalidates the access tokens of login, and keeps its refresh tokens.
func (p *Platform) ExpireAccessTokens(login string) error {
	return p.deleteTokens(login, p.grants.accessTokens)
}

func (p *Platform) deleteTokens(login string, indexes ...map[string]*token) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	user, err := p.catalog.findLogin(login)
	if err != nil {
		return err
	}
	for _, index := range indexes {
		maps.DeleteFunc(index, func(_ string, issued *token) bool { return issued.userID == user.ID })
	}
	return nil
}

func (p *Platform) updateDeviceGrant(userCode string, update func(*deviceGrant) error) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	normalizedCode := strings.ToUpper(strings.NewReplacer(" ", "", "-", "").Replace(userCode))
	for _, grant := range p.grants.deviceCodes {
		if grant.userCode == normalizedCode && time.Now().Before(grant.expiresAt) {
			return update(grant)
		}
	}
	return fmt.Errorf("user code %q is unknown or has expired", userCode)
}

func (p *Platform) issueUserToken(userID string, scopes []string) *token {
	issued := &token{
		accessToken:  generateOpaqueID(),
		refreshToken: generateOpaqueID(),
		expiresAt:    time.Now().Add(time.Duration(p.settings.AccessTokenLifetimeSec) * time.Second),
		userID:       userID,
		scopes:       scopes,
	}
	p.grants.accessTokens[issued.accessToken] = issued
	p.grants.refreshTokens[issued.refreshToken] = issued
	return issued
}

// findValidToken also returns the token's user, which is nil for an app token.
func (p *Platform) findValidToken(accessToken string) (issued *token, user *channel, isValid bool) {
	issued, found := p.grants.accessTokens[accessToken]
	if !found || time.Now().After(issued.expiresAt) {
		return nil, nil, false
	}
	// Reset removes generated users.
	user, found = p.catalog.channelsByID[issued.userID]
	return issued, user, found || issued.userID == ""
}

func generateOpaqueID() string {
	return strings.ToLower(rand.Text())
}
