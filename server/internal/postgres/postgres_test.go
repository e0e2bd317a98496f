package postgres

import (
	"errors"
	"testing"

	"github.com/golang-migrate/migrate/v4"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tallylight/server/internal/postgres/postgrestest"
)

func TestDownMigrationsRemoveEveryTableAndFunction(t *testing.T) {
	pool, err := Open(t.Context(), postgrestest.CreateDatabase(t))
	require.NoError(t, err)
	defer pool.Close()

	require.NoError(t, runMigrations(pool, (*migrate.Migrate).Down))

	rows, _ := pool.Query(t.Context(), `
		SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'
		UNION SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace`)
	actual, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	assert.Equal(t, []string{"schema_migrations"}, actual)
}

func TestReplicasCanMigrateAnEmptyDatabaseAtOnce(t *testing.T) {
	databaseURL := postgrestest.CreateDatabase(t)

	errs := parallel.Times(3, func(int) error {
		pool, err := Open(t.Context(), databaseURL)
		if err == nil {
			pool.Close()
		}
		return err
	})

	assert.NoError(t, errors.Join(errs...))
}
