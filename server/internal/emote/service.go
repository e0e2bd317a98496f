// Package emote merges the emotes of Twitch, 7TV, FFZ and BTTV, and Twitch's badges, into one list.
package emote

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/samber/lo/parallel"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/config"
	"tallylight/server/internal/postgres"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

const (
	setTTL = 24 * time.Hour
	// maxEmoteCount is several times the largest channels' lists, and about 1.6 MB of JSON.
	maxEmoteCount = 10_000
)

var sourcesInResolutionOrder = []api.EmoteSource{
	api.EmoteSourcePlatform, api.EmoteSourceSeventv, api.EmoteSourceFfz, api.EmoteSourceBttv,
}

// channelIDPattern also makes an id safe in the providers' URL paths.
var channelIDPattern = regexp.MustCompile(`^\d{1,20}$`)

type provider interface {
	fetchSet(ctx context.Context, scope string) (emoteSet, error)
}

// Service lists emotes and badges.
type Service struct {
	twitch    *twitch.Client
	providers map[api.EmoteSource]provider
	store     *postgres.EmoteStore
	sets      *cache.Cache[emoteSet]
	logger    *slog.Logger
}

type setResult struct {
	key setKey
	set emoteSet
	err error
}

// NewService returns a Service that calls the providers at endpoints.
func NewService(
	twitchClient *twitch.Client, httpClient *http.Client, endpoints config.Endpoints,
	store *postgres.EmoteStore, logger *slog.Logger,
) *Service {
	return &Service{
		twitch: twitchClient,
		providers: map[api.EmoteSource]provider{
			api.EmoteSourcePlatform: platformProvider{twitch: twitchClient},
			api.EmoteSourceSeventv:  sevenTVProvider{httpClient: httpClient, apiURL: endpoints.SevenTVURL},
			api.EmoteSourceFfz:      ffzProvider{httpClient: httpClient, apiURL: endpoints.FFZURL},
			api.EmoteSourceBttv: bttvProvider{
				httpClient: httpClient, apiURL: endpoints.BTTVURL, cdnURL: endpoints.BTTVCDNURL,
			},
		},
		store:  store,
		sets:   cache.New[emoteSet](cache.Options{MaxEntries: 1000, TTL: time.Minute}),
		logger: logger,
	}
}

// ListEmotes returns what a channel's chat can show. A source that fails is named, not an error.
func (s *Service) ListEmotes(ctx context.Context, channelID string) (api.EmoteList, error) {
	scopes, err := s.listScopes(ctx, channelID)
	if err != nil {
		return api.EmoteList{}, err
	}
	keys := lo.CrossJoinBy2(sourcesInResolutionOrder, scopes, func(source api.EmoteSource, scope string) setKey {
		return setKey{Source: source, Scope: scope}
	})
	return mergeSets(parallel.Map(keys, func(key setKey, _ int) setResult { return s.getSet(ctx, key) })), nil
}

func (s *Service) listScopes(ctx context.Context, channelID string) ([]string, error) {
	if channelID == globalScope {
		return []string{globalScope}, nil
	}
	if !channelIDPattern.MatchString(channelID) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "channel must be a numeric channel id or %q", globalScope)
	}
	// Unknown ids must not fill the store, but the other sources must work while Twitch is down.
	if _, err := s.twitch.GetUser(ctx, channelID); apierror.HasCode(err, api.ErrorCodeNotFound) {
		return nil, err
	}
	return []string{channelID, globalScope}, nil
}

func (s *Service) getSet(ctx context.Context, key setKey) setResult {
	set, err := s.sets.Get(ctx, string(key.Source)+"/"+key.Scope, func(ctx context.Context) (emoteSet, error) {
		set, err := s.loadSet(ctx, key)
		if err != nil {
			s.logger.Warn("emote set failed to load", "source", key.Source, "scope", key.Scope, "error", err)
		}
		return set, err
	})
	return setResult{key: key, set: set, err: err}
}

// loadSet only logs a failure of the store, which is a cache.
func (s *Service) loadSet(ctx context.Context, key setKey) (emoteSet, error) {
	set, found, err := s.store.FindSet(ctx, key)
	if found {
		return set, nil
	}
	if err != nil {
		s.logger.Warn("stored emote set failed to load", "error", err)
	}
	set, err = s.providers[key.Source].fetchSet(ctx, key.Scope)
	hasNoAccount := key.Scope != globalScope && upstream.HasStatus(err, http.StatusNotFound)
	if err != nil && !hasNoAccount {
		return emoteSet{}, err
	}
	set = sanitizeSet(key, set)
	if err := s.store.SaveSet(ctx, key, set, setTTL); err != nil {
		s.logger.Warn("emote set was not stored", "error", err)
	}
	return set, nil
}

func mergeSets(results []setResult) api.EmoteList {
	emotes := []api.Emote{}
	badges := map[string]string{}
	var failedSources []api.EmoteSource
	for _, result := range results {
		if result.err != nil {
			failedSources = append(failedSources, result.key.Source)
			continue
		}
		emotes = append(emotes, result.set.Emotes...)
	}
	// A channel's badge replaces the global one with the same id.
	for _, result := range slices.Backward(results) {
		maps.Copy(badges, result.set.Badges)
	}
	return api.EmoteList{
		Items:         emotes[:min(len(emotes), maxEmoteCount)],
		Badges:        extractBaseURL(badges),
		FailedSources: lo.Uniq(failedSources),
	}
}

// extractBaseURL sends the directory that hundreds of badge URLs share only once.
func extractBaseURL(imageURLs map[string]string) api.BadgeImages {
	urls := lo.Values(imageURLs)
	baseURL, _ := path.Split(lo.FirstOrEmpty(urls))
	for _, imageURL := range urls {
		for !strings.HasPrefix(imageURL, baseURL) {
			baseURL, _ = path.Split(baseURL[:len(baseURL)-1])
		}
	}
	paths := lo.MapValues(imageURLs, func(imageURL, _ string) string { return imageURL[len(baseURL):] })
	return api.BadgeImages{BaseURL: baseURL, Paths: paths}
}
