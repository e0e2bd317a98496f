package fakeplatform

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/hex"
	"encoding/json"
	"net/url"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"
)

const (
	liveTokenLifetime      = 20 * time.Minute
	recordingTokenLifetime = 20 * time.Hour
)

// tokenSubject names what a playback token is for. One field is set.
type tokenSubject struct {
	Channel  string `json:"channel,omitempty"`
	VideoID  string `json:"vod_id,omitempty"`
	ClipSlug string `json:"clip_slug,omitempty"`
}

type playbackToken struct {
	tokenSubject
	Expires       int64 `json:"expires"`
	Authorization struct {
		Forbidden bool   `json:"forbidden"`
		Reason    string `json:"reason"`
	} `json:"authorization"`
}

func issuePlaybackToken(subject tokenSubject, lifetime time.Duration) gin.H {
	value := lo.Must(json.Marshal(playbackToken{tokenSubject: subject, Expires: time.Now().Add(lifetime).Unix()}))
	return gin.H{"value": string(value), "signature": signPlaybackToken(value)}
}

func signPlaybackToken(value []byte) string {
	mac := hmac.New(sha1.New, []byte(Credentials.ClientSecret))
	mac.Write(value)
	return hex.EncodeToString(mac.Sum(nil))
}

// hasPlaybackToken reports whether the query holds an unaltered, unexpired token for subject.
func hasPlaybackToken(c *gin.Context, subject tokenSubject) bool {
	value := []byte(c.Query("token"))
	var decoded playbackToken
	return c.Query("sig") == signPlaybackToken(value) &&
		json.Unmarshal(value, &decoded) == nil &&
		decoded.tokenSubject == subject &&
		decoded.Expires > time.Now().Unix()
}

// resolveStreamToken also issues a token for an offline channel, as Twitch does.
func (p *Platform) resolveStreamToken(login string) any {
	ch, found := p.catalog.channelsByLogin[strings.ToLower(login)]
	if !found {
		return nil
	}
	return issuePlaybackToken(tokenSubject{Channel: ch.Login}, liveTokenLifetime)
}

func (p *Platform) resolveVideoToken(videoID string) any {
	if p.catalog.videosByID[videoID] == nil {
		return nil
	}
	return issuePlaybackToken(tokenSubject{VideoID: videoID}, recordingTokenLifetime)
}

// resolveClip lists two things that a client must skip: a portrait asset and a quality without a URL.
func (p *Platform) resolveClip(slug string) any {
	c, found := p.catalog.clipsByID[slug]
	if !found {
		return nil
	}
	formatQuality := func(height, file string) gin.H {
		sourceURL := lo.Ternary(file == "", "", p.URL+"/media/clips/"+c.art.scene+"/"+slug+"/"+url.PathEscape(file))
		return gin.H{"quality": height, "frameRate": 30.0067, "codecs": "", "sourceURL": sourceURL}
	}
	return gin.H{
		"playbackAccessToken": issuePlaybackToken(tokenSubject{ClipSlug: slug}, recordingTokenLifetime),
		"assets": []gin.H{
			{"aspectRatio": 9.0 / 16, "videoQualities": []gin.H{formatQuality("1080", "portrait.mp4")}},
			{"aspectRatio": 16.0 / 9, "videoQualities": []gin.H{
				formatQuality("1080", ""),
				formatQuality("720", clipFilePrefix+"720.mp4"),
				formatQuality("480", clipFilePrefix+"480.mp4"),
			}},
		},
	}
}
