DROP FUNCTION notify_account_change CASCADE;
DROP TABLE notifications, follow_snapshots, polls, registrations;
