package playback

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"

	"github.com/samber/lo"

	"tallylight/server/api"
	"tallylight/server/internal/apierror"
	"tallylight/server/internal/twitch"
)

// frameRateTolerance lets a measured frame rate such as 30.6 satisfy the quality 480p30.
const frameRateTolerance = 1

var qualityPattern = regexp.MustCompile(`^(\d{1,4})p(\d{1,3})?$`)

// Selection holds the viewer's limits on quality. A nil field sets no limit.
type Selection struct {
	// Quality is "auto", or a name such as "720p60".
	Quality   *string
	MaxHeight *int
}

// sortVariants puts the highest quality first, since usher's order changes between requests.
func sortVariants(variants []twitch.Variant) {
	slices.SortStableFunc(variants, func(a, b twitch.Variant) int {
		return cmp.Or(
			cmp.Compare(b.Height, a.Height),
			cmp.Compare(math.Round(b.FrameRate), math.Round(a.FrameRate)),
			cmp.Compare(b.Bandwidth, a.Bandwidth),
		)
	})
}

func listQualities(variants []twitch.Variant) []api.Quality {
	qualities := lo.Map(variants, func(variant twitch.Variant, _ int) api.Quality {
		return api.Quality{Name: formatQualityName(variant), Height: variant.Height, FrameRate: variant.FrameRate}
	})
	return lo.UniqBy(qualities, func(quality api.Quality) string { return quality.Name })
}

// formatQualityName ignores Twitch's own names, which differ between formats and kinds of content.
func formatQualityName(variant twitch.Variant) string {
	if variant.FrameRate == 0 {
		return fmt.Sprintf("%dp", variant.Height)
	}
	return fmt.Sprintf("%dp%.0f", variant.Height, variant.FrameRate)
}

// selectVariants returns at least one index into variants, which must be sorted and not empty.
// A named quality gives one variant: itself, else the nearest lower one, else the lowest. Auto, or
// a quality that MaxHeight excludes, gives every variant within MaxHeight for adaptive switching.
func selectVariants(variants []twitch.Variant, selection Selection) ([]int, error) {
	maxHeight := lo.FromPtrOr(selection.MaxHeight, math.MaxInt)
	if maxHeight < 1 {
		return nil, apierror.New(api.ErrorCodeInvalidRequest, "maxHeight must be at least 1, but is %d", maxHeight)
	}
	capIndex := findVariantIndex(variants, maxHeight, math.Inf(1))

	if quality := lo.FromPtrOr(selection.Quality, "auto"); quality != "auto" {
		height, frameRate, err := parseQualityName(quality)
		if err != nil {
			return nil, err
		}
		if index := findVariantIndex(variants, height, frameRate+frameRateTolerance); index >= capIndex {
			return []int{index}, nil
		}
	}
	return lo.RangeFrom(capIndex, len(variants)-capIndex), nil
}

// findVariantIndex returns the best variant that does not exceed height and frameRate, else the lowest.
func findVariantIndex(variants []twitch.Variant, height int, frameRate float64) int {
	for index, variant := range variants {
		if variant.Height < height || (variant.Height == height && variant.FrameRate <= frameRate) {
			return index
		}
	}
	return len(variants) - 1
}

// parseQualityName returns an infinite frameRate for a name without one, such as "720p".
func parseQualityName(name string) (height int, frameRate float64, err error) {
	match := qualityPattern.FindStringSubmatch(name)
	if match == nil {
		return 0, 0, apierror.New(api.ErrorCodeInvalidRequest, "quality must be auto or like 720p60, but is %.20q", name)
	}
	// qualityPattern admits only short runs of digits.
	height, _ = strconv.Atoi(match[1])
	frameRate, _ = strconv.ParseFloat(cmp.Or(match[2], "Inf"), 64)
	return height, frameRate, nil
}
