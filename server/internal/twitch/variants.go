package twitch

import (
	"regexp"
	"strconv"
	"strings"
)

var (
	// A quoted value can contain commas, as CODECS does.
	attributePattern  = regexp.MustCompile(`([A-Z0-9-]+)=(?:"([^"\r]*)"|([^",\r]*))`)
	resolutionPattern = regexp.MustCompile(`^([1-9]\d{0,3})x([1-9]\d{0,3})$`)
)

// Variant is one quality of a stream, video or clip. A value that Twitch omits is zero.
type Variant struct {
	URL       string  `json:"url"`
	Width     int     `json:"width"`
	Height    int     `json:"height"`
	FrameRate float64 `json:"frameRate"`
	Bandwidth int     `json:"bandwidth"`
	Codecs    string  `json:"codecs"`
}

// parseVariants returns the video variants of a multivariant playlist. It reads only the
// attributes that both of usher's formats share, and none of the session data, which holds this
// server's IP address.
func parseVariants(playlist string) ([]Variant, error) {
	if !strings.HasPrefix(playlist, "#EXTM3U") {
		return nil, errNotPlaylist
	}
	var variants []Variant
	var variant Variant
	for line := range strings.Lines(playlist) {
		line = strings.TrimSpace(line)
		if attributeList, found := strings.CutPrefix(line, "#EXT-X-STREAM-INF:"); found {
			variant = parseStreamInfo(attributeList)
		} else if line != "" && line[0] != '#' && variant.Height > 0 {
			variant.URL = line
			variants = append(variants, variant)
			variant = Variant{}
		}
	}
	return variants, nil
}

// parseStreamInfo leaves the field of a missing or malformed attribute at zero.
func parseStreamInfo(attributeList string) Variant {
	var variant Variant
	for _, attribute := range attributePattern.FindAllStringSubmatch(attributeList, -1) {
		switch name, value := attribute[1], attribute[2]+attribute[3]; name {
		case "BANDWIDTH":
			variant.Bandwidth, _ = strconv.Atoi(value)
		case "CODECS":
			variant.Codecs = value
		case "FRAME-RATE":
			if frameRate, _ := strconv.ParseFloat(value, 64); frameRate > 0 && frameRate < 999 {
				variant.FrameRate = frameRate
			}
		case "RESOLUTION":
			if size := resolutionPattern.FindStringSubmatch(value); size != nil {
				variant.Width, _ = strconv.Atoi(size[1])
				variant.Height, _ = strconv.Atoi(size[2])
			}
		}
	}
	return variant
}
