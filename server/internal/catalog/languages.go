package catalog

import (
	"regexp"
	"slices"
	"strings"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
)

const maxLanguages = 40

// languagePattern matches ISO 639-1 codes and Twitch's additions: asl, zh-hk and other.
var languagePattern = regexp.MustCompile(`^([a-z]{2}|asl|zh-hk|other)$`)

// normalizeLanguages returns sorted, distinct, lower-case codes, so that equal filters share a list.
func normalizeLanguages(codes []string) ([]string, error) {
	if len(codes) > maxLanguages {
		return nil, apierror.New(api.ErrorCodeInvalidRequest,
			"language must have at most %d values, but has %d", maxLanguages, len(codes))
	}
	var languages []string
	for _, code := range codes {
		language := strings.ToLower(strings.TrimSpace(code))
		if !languagePattern.MatchString(language) {
			return nil, apierror.New(api.ErrorCodeInvalidRequest, "language must be an ISO 639-1 code, but is %q", code)
		}
		languages = append(languages, language)
	}
	slices.Sort(languages)
	return slices.Compact(languages), nil
}
