DROP TABLE emote_sets;
