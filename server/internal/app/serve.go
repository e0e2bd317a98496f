package app

import (
	"context"
	"errors"
	"net"
	"net/http"
	"time"

	"github.com/robfig/cron/v3"
	"golang.org/x/sync/errgroup"

	"tallylight/server/internal/httpapi"
)

const (
	readTimeout     = 10 * time.Second
	writeTimeout    = 30 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
	maxHeaderBytes  = 16 << 10
)

// Serve handles requests on listener until ctx ends. It then waits for requests, workers and jobs
// in progress, and closes the App's connections.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	defer a.pool.Close()
	defer a.httpClient.CloseIdleConnections()

	router, err := httpapi.NewRouter(a.server)
	if err != nil {
		return err
	}
	httpServer := &http.Server{
		Handler:        router,
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
	}

	group, ctx := errgroup.WithContext(ctx)
	for _, runWorker := range a.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	scheduler := a.startScheduler(ctx)
	group.Go(func() error {
		a.logger.Info("listening", "address", listener.Addr().String())
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		jobs := scheduler.Stop()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		err := httpServer.Shutdown(shutdownCtx)
		a.server.Sockets.Shutdown()
		<-jobs.Done()
		return err
	})
	return group.Wait()
}

func (a *App) startScheduler(ctx context.Context) *cron.Cron {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range a.jobs {
		scheduler.Schedule(cron.Every(job.interval), cron.FuncJob(func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				a.logger.Error("job failed", "job", job.name, "error", err)
			}
		}))
	}
	scheduler.Start()
	return scheduler
}
