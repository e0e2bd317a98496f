CREATE TABLE registrations (
    session_id      text PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    account_id      text NOT NULL,
    kinds           text[] NOT NULL,
    poll_interval   interval NOT NULL,
    -- The device's cursor into notifications.
    acknowledged_id bigint NOT NULL
);

CREATE INDEX registrations_account_id ON registrations (account_id);

CREATE TABLE polls (
    account_id   text PRIMARY KEY REFERENCES grants ON DELETE CASCADE,
    due_at       timestamptz NOT NULL DEFAULT now(),
    -- Each claim takes a new id, and only the latest claim can commit.
    claim_id     bigint GENERATED ALWAYS AS IDENTITY,
    has_baseline boolean NOT NULL DEFAULT false
);

CREATE INDEX polls_due_at ON polls (due_at);

-- The last stream seen of each followed channel. A row is written only when it changes.
CREATE TABLE follow_snapshots (
    account_id text NOT NULL REFERENCES polls ON DELETE CASCADE,
    channel_id text NOT NULL,
    stream_id  text NOT NULL,
    is_live    boolean NOT NULL,
    title      text NOT NULL,
    game_id    text NOT NULL,
    game_name  text NOT NULL,
    checked_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, channel_id)
);

CREATE TABLE notifications (
    account_id   text NOT NULL REFERENCES polls ON DELETE CASCADE,
    id           bigint GENERATED ALWAYS AS IDENTITY,
    kind         text NOT NULL,
    channel_id   text NOT NULL,
    stream_id    text NOT NULL,
    login        text NOT NULL,
    display_name text NOT NULL,
    title        text NOT NULL,
    game_name    text NOT NULL,
    created_at   timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, id)
);

-- Wakes the account's sockets on every replica. Sessions also end through cascades, which only a
-- trigger sees.
CREATE FUNCTION notify_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('account_changes', coalesce(NEW.account_id, OLD.account_id));
    RETURN NULL;
END
$$;

CREATE TRIGGER notification_created AFTER INSERT ON notifications
FOR EACH ROW EXECUTE FUNCTION notify_account_change();

CREATE TRIGGER session_deleted AFTER DELETE ON sessions
FOR EACH ROW EXECUTE FUNCTION notify_account_change();
