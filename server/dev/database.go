package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const exampleDatabaseURL = "postgres://USER:PASSWORD@localhost:5432/tallylight_dev"

var hintsBySQLState = map[string]string{
	pgerrcode.InvalidAuthorizationSpecification: `The role is missing or may not log in. Create it with: ` +
		`sudo -u postgres createuser --createdb "$USER"`,
	pgerrcode.InsufficientPrivilege: `The role must own the database or be able to create it. As a superuser, run: ` +
		`ALTER ROLE <role> CREATEDB`,
	pgerrcode.InvalidPassword: "Put the role's password in DATABASE_URL, as in " + exampleDatabaseURL,
}

// prepareDatabase creates the database of databaseURL if it is missing. With dropsExisting, it
// drops the database first.
func prepareDatabase(ctx context.Context, databaseURL string, dropsExisting bool) error {
	connConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := pgx.Identifier{connConfig.Database}.Sanitize()
	if dropsExisting {
		if err := executeMaintenance(ctx, connConfig, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)"); err != nil {
			return err
		}
	}
	conn, err := pgx.ConnectConfig(ctx, connConfig)
	if getSQLState(err) == pgerrcode.InvalidCatalogName {
		return executeMaintenance(ctx, connConfig, "CREATE DATABASE "+name)
	}
	if err != nil {
		return err
	}
	return conn.Close(ctx)
}

// executeMaintenance runs statement in the server's `postgres` database.
func executeMaintenance(ctx context.Context, connConfig *pgx.ConnConfig, statement string) error {
	maintenanceConfig := connConfig.Copy()
	maintenanceConfig.Database = "postgres"
	conn, err := pgx.ConnectConfig(ctx, maintenanceConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

// addDatabaseHint appends the usual fix to an error of prepareDatabase.
func addDatabaseHint(err error) error {
	if hint, found := hintsBySQLState[getSQLState(err)]; found {
		return fmt.Errorf("%w\n\n%s", err, hint)
	}
	if _, isUnreachable := errors.AsType[*pgconn.ConnectError](err); isUnreachable {
		return fmt.Errorf("%w\n\nStart PostgreSQL, or set DATABASE_URL, as in %s", err, exampleDatabaseURL)
	}
	return err
}

func getSQLState(err error) string {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgErr.Code
	}
	return ""
}
