// Package postgres holds all of the server's SQL, with one store for each group of tables.
// The error of Query is left to pgx.CollectRows, which returns it.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"tallylight/server/migrations"
)

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := runMigrations(pool, (*migrate.Migrate).Up); err != nil {
		pool.Close()
		return nil, fmt.Errorf("migrate database: %w", err)
	}
	return pool, nil
}

// runMigrations is safe on several replicas at once: golang-migrate takes an advisory lock.
func runMigrations(pool *pgxpool.Pool, apply func(*migrate.Migrate) error) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return err
	}
	if err := apply(migrator); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

func scanOptionalRow(row pgx.Row, destinations ...any) (found bool, err error) {
	err = row.Scan(destinations...)
	if errors.Is(err, pgx.ErrNoRows) {
		return false, nil
	}
	return err == nil, err
}
