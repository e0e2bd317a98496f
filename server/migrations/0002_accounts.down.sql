DROP TABLE expiry_notices, sessions, grants, accounts;
