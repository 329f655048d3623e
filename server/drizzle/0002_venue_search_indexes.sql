-- The third dimension is the type's index in VENUE_TYPES. Its extent of 0.5
-- keeps node volumes above zero, which the R*Tree's split heuristic requires.
CREATE VIRTUAL TABLE `venue_locations` USING rtree(id, min_lat, max_lat, min_lng, max_lng, min_type, max_type);
--> statement-breakpoint
CREATE VIRTUAL TABLE `venue_names` USING fts5(search_terms, content = 'venues', content_rowid = 'id', tokenize = 'ascii', detail = none, columnsize = 0);
--> statement-breakpoint
CREATE TRIGGER `venues_after_insert` AFTER INSERT ON `venues` BEGIN
	INSERT INTO venue_locations
		SELECT new.id, new.lat, new.lat, new.lng, new.lng, key, key + 0.5
		FROM json_each('["bar", "pub", "club", "cafe", "restaurant"]') WHERE value = new.type;
	INSERT INTO venue_names (rowid, search_terms) VALUES (new.id, new.search_terms);
END;
--> statement-breakpoint
CREATE TRIGGER `venues_after_update` AFTER UPDATE ON `venues` BEGIN
	DELETE FROM venue_locations WHERE id = old.id;
	INSERT INTO venue_locations
		SELECT new.id, new.lat, new.lat, new.lng, new.lng, key, key + 0.5
		FROM json_each('["bar", "pub", "club", "cafe", "restaurant"]') WHERE value = new.type;
	INSERT INTO venue_names (venue_names, rowid, search_terms) VALUES ('delete', old.id, old.search_terms);
	INSERT INTO venue_names (rowid, search_terms) VALUES (new.id, new.search_terms);
END;
--> statement-breakpoint
CREATE TRIGGER `venues_after_delete` AFTER DELETE ON `venues` BEGIN
	DELETE FROM venue_locations WHERE id = old.id;
	INSERT INTO venue_names (venue_names, rowid, search_terms) VALUES ('delete', old.id, old.search_terms);
END;
