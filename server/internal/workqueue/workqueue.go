// Package workqueue processes the work that replicas share by claiming it from the database.
package workqueue

import (
	"errors"

	"golang.org/x/sync/errgroup"
)

// ProcessAll calls claimItems until it returns none, and processItem for each item, at most
// concurrency at once. A failed item does not stop the others; the first error is returned.
func ProcessAll[T any](concurrency int, claimItems func(limit int) ([]T, error), processItem func(T) error) error {
	var group errgroup.Group
	group.SetLimit(concurrency)
	for {
		items, err := claimItems(concurrency)
		if err != nil || len(items) == 0 {
			return errors.Join(err, group.Wait())
		}
		for _, item := range items {
			group.Go(func() error { return processItem(item) })
		}
	}
}
