DROP TABLE phone_links;
