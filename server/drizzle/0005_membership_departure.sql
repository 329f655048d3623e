ALTER TABLE `memberships` ADD `left_at` integer;--> statement-breakpoint
ALTER TABLE `memberships` ADD `night_at_departure` text;