package playback

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/api"
	"tallylight/server/internal/twitch"
)

func TestSelectVariants(t *testing.T) {
	variants := []twitch.Variant{
		{Height: 480, FrameRate: 30.4},
		{Height: 720, FrameRate: 30},
		{Height: 900, FrameRate: 59.94},
		{Height: 720, FrameRate: 60},
	}
	sortVariants(variants)

	for name, test := range map[string]struct {
		selection Selection
		expected  []string
	}{
		"no limit keeps all":            {Selection{}, []string{"900p60", "720p60", "720p30", "480p30"}},
		"exact quality":                 {Selection{Quality: new("720p30")}, []string{"720p30"}},
		"inexact frame rate":            {Selection{Quality: new("480p30")}, []string{"480p30"}},
		"no frame rate takes the best":  {Selection{Quality: new("720p")}, []string{"720p60"}},
		"missing falls to nearest":      {Selection{Quality: new("1080p60")}, []string{"900p60"}},
		"none lower falls to lowest":    {Selection{Quality: new("160p30")}, []string{"480p30"}},
		"cap stays adaptive":            {Selection{new("auto"), new(720)}, []string{"720p60", "720p30", "480p30"}},
		"quality above cap is adaptive": {Selection{new("1080p60"), new(720)}, []string{"720p60", "720p30", "480p30"}},
		"quality within cap is fixed":   {Selection{new("720p60"), new(720)}, []string{"720p60"}},
		"unmet cap falls to lowest":     {Selection{MaxHeight: new(360)}, []string{"480p30"}},
	} {
		t.Run(name, func(t *testing.T) {
			indexes, err := selectVariants(variants, test.selection)

			require.NoError(t, err)
			actual := lo.Map(indexes, func(index, _ int) string { return formatQualityName(variants[index]) })
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestListQualitiesNamesASourceAndItsEqualTranscodeOnce(t *testing.T) {
	actual := listQualities([]twitch.Variant{{Height: 720, FrameRate: 60}, {Height: 720, FrameRate: 60}, {Height: 360}})

	assert.Equal(t, []api.Quality{{Name: "720p60", Height: 720, FrameRate: 60}, {Name: "360p", Height: 360}}, actual)
}

func FuzzSelectVariants(f *testing.F) {
	f.Add("auto", 480)
	f.Add("0p0", 1)
	f.Add("1080p60 (source)", -1)
	variants := []twitch.Variant{{Height: 720, FrameRate: 60}, {Height: 160}}
	f.Fuzz(func(t *testing.T, quality string, maxHeight int) {
		indexes, err := selectVariants(variants, Selection{&quality, &maxHeight})

		assert.Equal(t, err == nil, len(indexes) > 0)
		assert.Subset(t, []int{0, 1}, indexes)
	})
}
