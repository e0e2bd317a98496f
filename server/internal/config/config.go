// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/url"
	"regexp"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

var versionPattern = regexp.MustCompile(`^\d+\.\d+\.\d+(-[\w.-]+)?$`)

// Config holds every setting. docs/deploying.md describes the variables.
type Config struct {
	HTTPAddr           string        `env:"HTTP_ADDR"         envDefault:":8080"`
	CatalogCacheTTL    time.Duration `env:"CATALOG_CACHE_TTL" envDefault:"30s"`
	PublicURL          string        `env:"PUBLIC_URL,notEmpty"`
	DatabaseURL        string        `env:"DATABASE_URL,notEmpty"`
	JWTSecret          string        `env:"JWT_SECRET,notEmpty"`
	TokenEncryptionKey string        `env:"TOKEN_ENCRYPTION_KEY,notEmpty"`
	TrustedProxies     []string      `env:"TRUSTED_PROXIES"`

	// Both rate limits apply to each client address.
	RequestsPerSecond      int `env:"REQUESTS_PER_SECOND"       envDefault:"50"`
	HelixRequestsPerMinute int `env:"HELIX_REQUESTS_PER_MINUTE" envDefault:"240"`

	Twitch  Twitch  `envPrefix:"TWITCH_"`
	Release Release `envPrefix:"APP_"`
	SMTP    SMTP    `envPrefix:"SMTP_"`

	// Endpoints and AllowedOrigins have no variable: only an entry point sets them.
	Endpoints      Endpoints
	AllowedOrigins []string
}

// Twitch holds the operator's Twitch credentials.
type Twitch struct {
	ClientID     string `env:"CLIENT_ID,notEmpty"`
	ClientSecret string `env:"CLIENT_SECRET,notEmpty"`
	GQLClientID  string `env:"GQL_CLIENT_ID,notEmpty"`
}

// Release describes the latest version of the app.
type Release struct {
	LatestVersion string `env:"LATEST_VERSION"`
	DownloadURL   string `env:"DOWNLOAD_URL"`
	Notes         string `env:"RELEASE_NOTES"`
}

// SMTP describes the mail server. Without a Host, no mail is sent.
type SMTP struct {
	Host     string `env:"HOST"`
	Port     int    `env:"PORT"     envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM"`
}

// Endpoints holds the base address of each upstream service.
type Endpoints struct {
	OAuthURL    string
	HelixURL    string
	GQLURL      string
	UsherURL    string
	EmoteCDNURL string
	IRCAddr     string
	IRCUsesTLS  bool
	BTTVURL     string
	BTTVCDNURL  string
	FFZURL      string
	SevenTVURL  string
}

var productionEndpoints = Endpoints{
	OAuthURL:    "https://id.twitch.tv/oauth2",
	HelixURL:    "https://api.twitch.tv/helix",
	GQLURL:      "https://gql.twitch.tv/gql",
	UsherURL:    "https://usher.ttvnw.net",
	EmoteCDNURL: "https://static-cdn.jtvnw.net/emoticons/v2",
	IRCAddr:     "irc.chat.twitch.tv:6697",
	IRCUsesTLS:  true,
	BTTVURL:     "https://api.betterttv.net/3",
	BTTVCDNURL:  "https://cdn.betterttv.net",
	FFZURL:      "https://api.frankerfacez.com/v1",
	SevenTVURL:  "https://7tv.io/v3",
}

// Load parses variables. Its error names every missing or invalid setting at once.
func Load(variables map[string]string) (Config, error) {
	cfg := Config{Endpoints: productionEndpoints}
	parseErr := env.ParseWithOptions(&cfg, env.Options{Environment: variables})
	cfg.PublicURL = strings.TrimRight(cfg.PublicURL, "/")
	return cfg, errors.Join(
		parseErr,
		validateHTTPURL("PUBLIC_URL", cfg.PublicURL),
		validateHTTPURL("APP_DOWNLOAD_URL", cfg.Release.DownloadURL),
		validateSecret("JWT_SECRET", cfg.JWTSecret),
		validateSecret("TOKEN_ENCRYPTION_KEY", cfg.TokenEncryptionKey),
		validatePositive("REQUESTS_PER_SECOND", cfg.RequestsPerSecond),
		validatePositive("HELIX_REQUESTS_PER_MINUTE", cfg.HelixRequestsPerMinute),
		validatePositive("CATALOG_CACHE_TTL", cfg.CatalogCacheTTL),
		validateProxies(cfg.TrustedProxies),
		validateVersion(cfg.Release.LatestVersion),
		validateSMTP(cfg.SMTP),
	)
}

func validateHTTPURL(name, value string) error {
	if value == "" {
		return nil
	}
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("%s must be an absolute http or https URL, but is %q", name, value)
	}
	return nil
}

func validateSecret(name, value string) error {
	if value != "" && len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters, but has %d", name, minSecretLength, len(value))
	}
	return nil
}

func validatePositive[T int | time.Duration](name string, value T) error {
	if value <= 0 {
		return fmt.Errorf("%s must be above 0, but is %v", name, value)
	}
	return nil
}

func validateProxies(proxies []string) error {
	for _, proxy := range proxies {
		if _, _, err := net.ParseCIDR(proxy); err != nil && net.ParseIP(proxy) == nil {
			return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, but has %q", proxy)
		}
	}
	return nil
}

func validateVersion(version string) error {
	if version != "" && !versionPattern.MatchString(version) {
		return fmt.Errorf("APP_LATEST_VERSION must be a semantic version such as 1.2.0, but is %q", version)
	}
	return nil
}

func validateSMTP(smtp SMTP) error {
	if _, err := mail.ParseAddress(smtp.From); smtp.Host != "" && err != nil {
		return fmt.Errorf("SMTP_FROM must be a mail address when SMTP_HOST is set, but is %q", smtp.From)
	}
	return nil
}
