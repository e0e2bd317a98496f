package catalog

import (
	"errors"
	"log/slog"
	"sync"
)

// partGroup loads the independent parts of one screen in parallel.
type partGroup struct {
	logger    *slog.Logger
	partCount int
	loads     sync.WaitGroup
	mutex     sync.Mutex
	errs      []error
}

// loadPart starts load and points target at its result. If load fails, target is unchanged.
func loadPart[T any](group *partGroup, target **T, load func() (T, error)) {
	group.partCount++
	group.loads.Go(func() {
		part, err := load()
		if err == nil {
			*target = &part
			return
		}
		group.logger.Warn("catalog part failed to load", "error", err)
		group.mutex.Lock()
		defer group.mutex.Unlock()
		group.errs = append(group.errs, err)
	})
}

// wait returns when every part has loaded or failed.
func (g *partGroup) wait() {
	g.loads.Wait()
}

// requireAnyPart waits, and returns an error only if every part failed.
func (g *partGroup) requireAnyPart() error {
	g.wait()
	if len(g.errs) < g.partCount {
		return nil
	}
	return errors.Join(g.errs...)
}
