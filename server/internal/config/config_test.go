package config_test

import (
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/internal/config"
)

var requiredVariables = map[string]string{
	"PUBLIC_URL":           "https://tv.example.com/",
	"DATABASE_URL":         "postgres:///tallylight",
	"JWT_SECRET":           strings.Repeat("a", 32),
	"TOKEN_ENCRYPTION_KEY": strings.Repeat("b", 32),
	"TWITCH_CLIENT_ID":     "client-id",
	"TWITCH_CLIENT_SECRET": "client-secret",
	"TWITCH_GQL_CLIENT_ID": "gql-client-id",
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	actual, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Empty(t, actual.TrustedProxies)
}

func TestOneClientGetsUnderAThirdOfTheHelixRateLimitByDefault(t *testing.T) {
	const appTokenRequestsPerMinute = 800

	actual, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Less(t, actual.HelixRequestsPerMinute, appTokenRequestsPerMinute/3)
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	actual, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, "https://tv.example.com", actual.PublicURL)
}

func TestErrorNamesEveryMissingSetting(t *testing.T) {
	_, err := config.Load(map[string]string{"HTTP_ADDR": ":80"})

	for name := range requiredVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesEveryInvalidSetting(t *testing.T) {
	invalidVariables := map[string]string{
		"PUBLIC_URL":                "tv.example.com",
		"APP_DOWNLOAD_URL":          "javascript:alert(1)",
		"APP_LATEST_VERSION":        "latest",
		"JWT_SECRET":                "short",
		"TOKEN_ENCRYPTION_KEY":      "short",
		"REQUESTS_PER_SECOND":       "many",
		"HELIX_REQUESTS_PER_MINUTE": "0",
		"CATALOG_CACHE_TTL":         "0s",
		"TRUSTED_PROXIES":           "10.0.0.0/8,proxy",
		"SMTP_FROM":                 "nobody",
	}

	_, err := config.Load(lo.Assign(requiredVariables, invalidVariables, map[string]string{"SMTP_HOST": "mail.example"}))

	for name := range invalidVariables {
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorOmitsTheValueOfASecret(t *testing.T) {
	_, err := config.Load(lo.Assign(requiredVariables, map[string]string{"JWT_SECRET": "hunter2"}))

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
