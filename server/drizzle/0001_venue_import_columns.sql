CREATE TABLE `bundled_venue_loads` (
	`city` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE `venues` ADD `attribution` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `venues` ADD `osm_id` text;--> statement-breakpoint
ALTER TABLE `venues` ADD `search_terms` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `venues` ADD `name_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX `venues_city_search_text` ON `venues` (`city`,`search_text`);--> statement-breakpoint
CREATE INDEX `venues_name_key_lat` ON `venues` (`name_key`,`lat`);--> statement-breakpoint
CREATE INDEX `venues_source_lat` ON `venues` (`source`,`lat`);--> statement-breakpoint
CREATE INDEX `venues_osm_id` ON `venues` (`osm_id`);