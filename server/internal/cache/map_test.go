package cache

import (
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestFullMapEvictsTheLeastRecentlyUsedValue(t *testing.T) {
	values := NewMap[int](2, time.Hour)
	values.Set("a", 1)
	values.Set("b", 2)
	values.Get("a")

	values.Set("c", 3)

	assert.ElementsMatch(t, []string{"a", "c"}, values.items.Keys())
}

func TestOnlyGetOrCreateExtendsTheTTLOfAValue(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		values := NewMap[int](2, time.Minute)
		values.Set("read", 1)
		values.Set("renewed", 2)
		time.Sleep(40 * time.Second)

		values.Get("read")
		values.GetOrCreate("renewed", func() int { return 3 })
		time.Sleep(40 * time.Second)

		assert.Equal(t, []string{"renewed"}, values.items.Keys())
	})
}
