// Package playback opens streams, videos and clips, and serves playlists that set the quality and
// latency which the app's player cannot choose itself.
package playback

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"time"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/cache"
	"tallylight/server/internal/twitch"
	"tallylight/server/internal/upstream"
)

const (
	// idleTTL is below the 20 minutes after which Twitch may restart an unread live playlist.
	idleTTL = 15 * time.Minute
	// recordingTTL covers a whole viewing, during which a video or clip sends this server no
	// request. It is below the 20 hours for which their tokens are valid.
	recordingTTL = 12 * time.Hour
	// renewalInterval is how often a replica reads and renews the row of a playback in use.
	renewalInterval    = time.Minute
	maxCachedPlaybacks = 10_000
)

var (
	// ErrExpired means that a playback id is unknown or has expired.
	ErrExpired = apierror.New(api.ErrorCodeNotFound, "playback does not exist or has expired")

	idPattern = regexp.MustCompile(`^[\w-]{1,200}$`)

	// StaleTTL keeps a stream playing while the database is unreachable.
	sourceCacheOptions = cache.Options{MaxEntries: maxCachedPlaybacks, TTL: renewalInterval, StaleTTL: idleTTL}
)

// Source is what Twitch returned for one playback.
type Source struct {
	Kind api.ContentKind `json:"kind"`
	// Variants is not empty, and has the highest quality first.
	Variants []twitch.Variant `json:"variants"`
}

// Store keeps sources where every replica can read them.
type Store interface {
	InsertSource(ctx context.Context, playbackID string, source Source, ttl time.Duration) error
	// RenewSource returns a source and keeps it for at least ttl more, or returns ErrExpired.
	RenewSource(ctx context.Context, playbackID string, ttl time.Duration) (Source, error)
}

// Service fetches only URLs that usher gave it, and never relays segments.
type Service struct {
	twitch    *twitch.Client
	store     Store
	publicURL string
	sources   *cache.Cache[Source]
	rewriters cache.Map[*rewriter]
}

// NewService returns a Service whose playback URLs start with publicURL.
func NewService(twitchClient *twitch.Client, store Store, publicURL string) *Service {
	return &Service{
		twitch:    twitchClient,
		store:     store,
		publicURL: publicURL,
		sources:   cache.New[Source](sourceCacheOptions),
		rewriters: cache.NewMap[*rewriter](maxCachedPlaybacks, time.Minute),
	}
}

// CreatePlayback asks Twitch for the content once. Changes of quality and latency reuse the reply,
// because each new one can begin with an ad.
func (s *Service) CreatePlayback(ctx context.Context, request api.PlaybackRequest) (api.Playback, error) {
	variants, err := s.listVariants(ctx, request)
	if err != nil {
		return api.Playback{}, fmt.Errorf("open %s %q: %w", request.Kind, request.ContentID, err)
	}
	if len(variants) == 0 {
		return api.Playback{}, apierror.New(api.ErrorCodePlaybackRefused, "Twitch offers no video variant")
	}
	sortVariants(variants)

	playbackID, source := rand.Text(), Source{Kind: request.Kind, Variants: variants}
	ttl := lo.Ternary(request.Kind == api.ContentKindLive, idleTTL, recordingTTL)
	if err := s.store.InsertSource(ctx, playbackID, source, ttl); err != nil {
		return api.Playback{}, err
	}
	return s.describePlayback(playbackID, source), nil
}

// GetPlayback returns a playback, or ErrExpired.
func (s *Service) GetPlayback(ctx context.Context, playbackID string) (api.Playback, error) {
	source, err := s.getSource(ctx, playbackID)
	if err != nil {
		return api.Playback{}, err
	}
	return s.describePlayback(playbackID, source), nil
}

// GetMultivariantPlaylist returns the variants of a stream or video that match selection.
func (s *Service) GetMultivariantPlaylist(
	ctx context.Context, playbackID string, selection Selection, lowLatency bool,
) ([]byte, error) {
	source, err := s.getSourceOfKind(ctx, playbackID, api.ContentKindLive, api.ContentKindVod)
	if err != nil {
		return nil, err
	}
	variantIndexes, err := selectVariants(source.Variants, selection)
	if err != nil {
		return nil, err
	}
	return formatMultivariantPlaylist(source, variantIndexes, lowLatency), nil
}

// GetMediaPlaylist returns the rewritten playlist of a live variant.
func (s *Service) GetMediaPlaylist(
	ctx context.Context, playbackID string, variantIndex int, lowLatency bool,
) ([]byte, error) {
	playlist, err := s.fetchMediaPlaylist(ctx, playbackID, variantIndex)
	if err != nil {
		return nil, err
	}
	key := fmt.Sprintf("%s/%d/%t", playbackID, variantIndex, lowLatency)
	variantRewriter := s.rewriters.GetOrCreate(key, func() *rewriter { return newRewriter(lowLatency) })
	return variantRewriter.rewritePlaylist(playlist), nil
}

// GetLiveEdge returns the end of a stream's newest complete segment.
func (s *Service) GetLiveEdge(ctx context.Context, playbackID string) (api.LiveEdge, error) {
	playlist, err := s.fetchMediaPlaylist(ctx, playbackID, 0)
	if err != nil {
		return api.LiveEdge{}, err
	}
	if playlist.EndTime.IsZero() {
		return api.LiveEdge{}, fmt.Errorf("%w: media playlist has no program date-time", upstream.ErrUnavailable)
	}
	return api.LiveEdge{
		ServerTime:   getServerTime(),
		LiveEdgeTime: playlist.EndTime,
		IsAdBreak:    playlist.IsInAdBreak(),
	}, nil
}

// GetClipURL returns the address of the best clip file that matches selection.
func (s *Service) GetClipURL(ctx context.Context, playbackID string, selection Selection) (string, error) {
	source, err := s.getSourceOfKind(ctx, playbackID, api.ContentKindClip)
	if err != nil {
		return "", err
	}
	variantIndexes, err := selectVariants(source.Variants, selection)
	if err != nil {
		return "", err
	}
	return source.Variants[variantIndexes[0]].URL, nil
}

func (s *Service) listVariants(ctx context.Context, request api.PlaybackRequest) ([]twitch.Variant, error) {
	if !idPattern.MatchString(request.ContentID) {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "contentId must match %s", idPattern)
	}
	switch request.Kind {
	case api.ContentKindLive:
		user, err := s.twitch.GetUser(ctx, request.ContentID)
		if err != nil {
			return nil, err
		}
		return s.twitch.ListStreamVariants(ctx, user.Login)
	case api.ContentKindVod:
		return s.twitch.ListVideoVariants(ctx, request.ContentID)
	case api.ContentKindClip:
		return s.twitch.ListClipVariants(ctx, request.ContentID)
	default:
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "kind must be live, vod or clip, but is %.20q", request.Kind)
	}
}

func (s *Service) describePlayback(playbackID string, source Source) api.Playback {
	fileName := lo.Ternary(source.Kind == api.ContentKindClip, "clip.mp4", "multivariant.m3u8")
	return api.Playback{
		ID:         playbackID,
		URL:        fmt.Sprintf("%s/playback/%s/%s", s.publicURL, playbackID, fileName),
		Qualities:  listQualities(source.Variants),
		ServerTime: getServerTime(),
	}
}

func (s *Service) fetchMediaPlaylist(ctx context.Context, playbackID string, index int) (twitch.MediaPlaylist, error) {
	source, err := s.getSourceOfKind(ctx, playbackID, api.ContentKindLive)
	if err != nil {
		return twitch.MediaPlaylist{}, err
	}
	if index < 0 || index >= len(source.Variants) {
		return twitch.MediaPlaylist{}, apierror.New(api.ErrorCodeNotFound, "playback has no variantIndex %d", index)
	}
	return s.twitch.GetMediaPlaylist(ctx, source.Variants[index])
}

func (s *Service) getSourceOfKind(ctx context.Context, playbackID string, kinds ...api.ContentKind) (Source, error) {
	source, err := s.getSource(ctx, playbackID)
	if err == nil && !lo.Contains(kinds, source.Kind) {
		return Source{}, apierror.New(api.ErrorCodeInvalidRequest, "route does not apply to kind %s", source.Kind)
	}
	return source, err
}

func (s *Service) getSource(ctx context.Context, playbackID string) (Source, error) {
	if !idPattern.MatchString(playbackID) {
		return Source{}, ErrExpired
	}
	return s.sources.Get(ctx, playbackID, func(ctx context.Context) (Source, error) {
		return s.store.RenewSource(ctx, playbackID, idleTTL)
	})
}

// getServerTime has the precision that every JavaScript engine parses.
func getServerTime() time.Time {
	return time.Now().UTC().Truncate(time.Millisecond)
}
