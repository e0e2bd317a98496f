DROP TABLE channel_mutes, game_follows, channel_overrides;
