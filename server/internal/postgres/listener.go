package postgres

import (
	"context"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"
)

const listenerReconnectDelay = time.Second

// Subscription handles the notifications of one channel. Its functions run on the Listener's only
// goroutine, so they must return quickly.
type Subscription struct {
	OnNotification func(ctx context.Context, payload string)
	// OnConnect is optional. It runs each time that listening starts, because PostgreSQL drops the
	// notifications that were sent while the Listener had no connection.
	OnConnect func(ctx context.Context)
}

// Listener receives a replica's notifications over one connection outside the pool.
type Listener struct {
	listener pgxlisten.Listener
}

// NewListener returns a Listener for the database of pool. Run connects it.
func NewListener(pool *pgxpool.Pool, logger *slog.Logger) *Listener {
	return &Listener{listener: pgxlisten.Listener{
		ReconnectDelay: listenerReconnectDelay,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			return pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
		},
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				logger.Error("database listener disconnected", "error", err)
			}
		},
	}}
}

// Subscribe sets the only Subscription of channel. It must be called before Run.
func (l *Listener) Subscribe(channel string, subscription Subscription) {
	l.listener.Handle(channel, subscriptionHandler(subscription))
}

// Run listens until ctx ends, and reconnects after a failure. It needs at least one Subscription.
func (l *Listener) Run(ctx context.Context) error {
	if err := l.listener.Listen(ctx); ctx.Err() == nil {
		return err
	}
	return nil
}

// subscriptionHandler implements pgxlisten.Handler and pgxlisten.BacklogHandler.
type subscriptionHandler Subscription

func (h subscriptionHandler) HandleNotification(ctx context.Context, received *pgconn.Notification, _ *pgx.Conn) error {
	h.OnNotification(ctx, received.Payload)
	return nil
}

func (h subscriptionHandler) HandleBacklog(ctx context.Context, _ string, _ *pgx.Conn) error {
	if h.OnConnect != nil {
		h.OnConnect(ctx)
	}
	return nil
}
