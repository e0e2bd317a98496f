package twitch

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"strconv"
	"strings"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/upstream"
)

// Twitch documents no playback API. These are the anonymous GQL and usher calls of its website.
const (
	streamTokenQuery = `query($login:String!){streamPlaybackAccessToken(channelName:$login,` +
		`params:{platform:"web",playerBackend:"mediaplayer",playerType:"site"}){value signature}}`
	videoTokenQuery = `query($id:ID!){videoPlaybackAccessToken(id:$id,` +
		`params:{platform:"web",playerBackend:"mediaplayer",playerType:"site"}){value signature}}`
	clipAssetsQuery = `query($slug:ID!){clip(slug:$slug){` +
		`playbackAccessToken(params:{platform:"web",playerType:"site"}){value signature} ` +
		`assets{aspectRatio videoQualities{quality frameRate codecs sourceURL}}}}`
)

var errorCodeByUsherCode = map[string]api.ErrorCode{
	"content_geoblocked":        api.ErrorCodeRegionBlocked,
	"vod_manifest_restricted":   api.ErrorCodeSubscriberOnly,
	"unauthorized_entitlements": api.ErrorCodeSubscriberOnly,
}

type playbackToken struct {
	// Value is signed JSON, so it must be passed on byte for byte.
	Value     string `json:"value"`
	Signature string `json:"signature"`
}

type clipAsset struct {
	AspectRatio    float64 `json:"aspectRatio"`
	VideoQualities []struct {
		Quality   string  `json:"quality"`
		FrameRate float64 `json:"frameRate"`
		Codecs    string  `json:"codecs"`
		SourceURL string  `json:"sourceURL"`
	} `json:"videoQualities"`
}

// playbackData has the root field of each query, which is null for unknown content.
type playbackData struct {
	StreamToken *playbackToken `json:"streamPlaybackAccessToken"`
	VideoToken  *playbackToken `json:"videoPlaybackAccessToken"`
	Clip        *struct {
		Token  *playbackToken `json:"playbackAccessToken"`
		Assets []clipAsset    `json:"assets"`
	} `json:"clip"`
}

// ListStreamVariants starts a viewing session of a live stream, which can begin with an ad.
func (c *Client) ListStreamVariants(ctx context.Context, login string) ([]Variant, error) {
	login = strings.ToLower(login)
	data, err := c.queryPlayback(ctx, streamTokenQuery, map[string]any{"login": login})
	if err != nil {
		return nil, err
	}
	if data.StreamToken == nil {
		return nil, apierror.New(api.ErrorCodeNotFound, "channel %q does not exist", login)
	}
	query := data.StreamToken.buildQuery()
	query.Set("fast_bread", "true") // Adds prefetch segments to the media playlists.
	variants, err := c.callUsher(ctx, "/api/v2/channel/hls/"+url.PathEscape(login), query)
	if upstream.HasStatus(err, http.StatusNotFound) {
		return nil, apierror.New(api.ErrorCodeChannelOffline, "channel %q is offline", login)
	}
	return variants, err
}

// ListVideoVariants returns the HLS variants of a past broadcast or highlight.
func (c *Client) ListVideoVariants(ctx context.Context, videoID string) ([]Variant, error) {
	data, err := c.queryPlayback(ctx, videoTokenQuery, map[string]any{"id": videoID})
	if err != nil {
		return nil, err
	}
	errNotFound := apierror.New(api.ErrorCodeNotFound, "video %q does not exist", videoID)
	if data.VideoToken == nil {
		return nil, errNotFound
	}
	variants, err := c.callUsher(ctx, "/vod/v2/"+url.PathEscape(videoID), data.VideoToken.buildQuery())
	if upstream.HasStatus(err, http.StatusNotFound) {
		return nil, errNotFound
	}
	return variants, err
}

// ListClipVariants returns the signed MP4 files of a clip's landscape version.
func (c *Client) ListClipVariants(ctx context.Context, clipID string) ([]Variant, error) {
	data, err := c.queryPlayback(ctx, clipAssetsQuery, map[string]any{"slug": clipID})
	if err != nil {
		return nil, err
	}
	if data.Clip == nil {
		return nil, apierror.New(api.ErrorCodeNotFound, "clip %q does not exist", clipID)
	}
	if data.Clip.Token == nil || data.Clip.Token.isForbidden() {
		return nil, apierror.New(api.ErrorCodePlaybackRefused, "Twitch refused a token for clip %q", clipID)
	}
	widest := lo.MaxBy(data.Clip.Assets, func(a, b clipAsset) bool { return a.AspectRatio > b.AspectRatio })
	return preferH264(widest.listVariants(*data.Clip.Token)), nil
}

// GetMediaPlaylist returns the current window of a variant from ListStreamVariants.
func (c *Client) GetMediaPlaylist(ctx context.Context, variant Variant) (MediaPlaylist, error) {
	playlist, err := fetchPlaylist(ctx, c, variant.URL, ParseMediaPlaylist)
	switch {
	case upstream.HasStatus(err, http.StatusNotFound):
		return playlist, apierror.New(api.ErrorCodeChannelOffline, "the broadcast has ended")
	case upstream.HasStatus(err, http.StatusForbidden):
		return playlist, apierror.New(api.ErrorCodeNotFound, "the viewing session has expired")
	case err != nil:
		return playlist, fmt.Errorf("media playlist: %w", err)
	}
	return playlist, nil
}

func (c *Client) queryPlayback(ctx context.Context, query string, variables map[string]any) (*playbackData, error) {
	data, err := callGQL[playbackData](ctx, c, query, variables)
	if errors.Is(err, errIntegrityChallenge) {
		return nil, apierror.New(api.ErrorCodePlaybackRefused, "Twitch requires an integrity check")
	}
	return data, err
}

func (c *Client) callUsher(ctx context.Context, path string, query url.Values) ([]Variant, error) {
	query.Set("allow_source", "true")
	query.Set("playlist_include_framerate", "true")
	query.Set("platform", "web")
	query.Set("supported_codecs", "h264")
	query.Set("p", strconv.Itoa(rand.IntN(1_000_000)))
	variants, err := fetchPlaylist(ctx, c, c.endpoints.UsherURL+path+".m3u8?"+query.Encode(), parseVariants)
	if statusErr, ok := errors.AsType[*upstream.StatusError](err); ok && statusErr.StatusCode == http.StatusForbidden {
		return nil, classifyUsherRefusal(statusErr.Body)
	}
	if err != nil {
		return nil, fmt.Errorf("usher: %w", err)
	}
	return variants, nil
}

func fetchPlaylist[T any](ctx context.Context, c *Client, rawURL string, parse func(string) (T, error)) (T, error) {
	var playlist T
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, rawURL, nil)
	if err != nil {
		// err quotes rawURL, which holds a token.
		return playlist, fmt.Errorf("%w: malformed playlist URL", upstream.ErrUnavailable)
	}
	body, err := upstream.Fetch(c.httpClient, request)
	if err != nil {
		return playlist, wrapRateLimit(err)
	}
	if playlist, err = parse(string(body)); err != nil {
		return playlist, fmt.Errorf("%w: %w", upstream.ErrUnavailable, err)
	}
	return playlist, nil
}

func classifyUsherRefusal(body []byte) error {
	var refusals []struct {
		Code string `json:"error_code"`
	}
	if json.Unmarshal(body, &refusals) != nil || len(refusals) == 0 {
		return apierror.New(api.ErrorCodePlaybackRefused, "Twitch refused playback")
	}
	code := lo.ValueOr(errorCodeByUsherCode, refusals[0].Code, api.ErrorCodePlaybackRefused)
	return apierror.New(code, "Twitch refused playback with error_code %q", refusals[0].Code)
}

func (t playbackToken) buildQuery() url.Values {
	return url.Values{"sig": {t.Signature}, "token": {t.Value}}
}

func (t playbackToken) isForbidden() bool {
	var claims struct {
		Authorization struct {
			Forbidden bool `json:"forbidden"`
		} `json:"authorization"`
	}
	return json.Unmarshal([]byte(t.Value), &claims) == nil && claims.Authorization.Forbidden
}

func (a clipAsset) listVariants(token playbackToken) []Variant {
	var variants []Variant
	for _, file := range a.VideoQualities {
		height, err := strconv.Atoi(file.Quality)
		if err != nil || file.SourceURL == "" {
			continue
		}
		// SourceURL is already percent-encoded, so it is extended as text.
		separator := lo.Ternary(strings.Contains(file.SourceURL, "?"), "&", "?")
		variants = append(variants, Variant{
			URL:       file.SourceURL + separator + token.buildQuery().Encode(),
			Height:    height,
			FrameRate: file.FrameRate,
			Codecs:    file.Codecs,
		})
	}
	return variants
}

// preferH264 drops the codecs that some TVs cannot decode, unless the clip has no other.
func preferH264(variants []Variant) []Variant {
	h264Variants := lo.Filter(variants, func(variant Variant, _ int) bool {
		return variant.Codecs == "" || strings.Contains(variant.Codecs, "avc1")
	})
	return lo.CoalesceSliceOrEmpty(h264Variants, variants)
}
