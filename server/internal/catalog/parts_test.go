package catalog

import (
	"sync"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
)

func TestPartsLoadInParallel(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var group partGroup
		var barrier sync.WaitGroup
		actual := make([]*int, 3)
		barrier.Add(len(actual))

		for index := range actual {
			loadPart(&group, &actual[index], func() (int, error) {
				barrier.Done()
				barrier.Wait()
				return index, nil
			})
		}
		group.wait()

		assert.Equal(t, []*int{new(0), new(1), new(2)}, actual)
	})
}
