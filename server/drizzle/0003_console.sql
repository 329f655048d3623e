CREATE TABLE `operator_sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `events_natural_key` ON `events` (`starts_at`,`city`,`search_text`);--> statement-breakpoint
CREATE INDEX `events_photo_id` ON `events` (`photo_id`) WHERE photo_id is not null;