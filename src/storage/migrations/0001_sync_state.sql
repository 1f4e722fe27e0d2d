CREATE TABLE `synced_covers` (
	`book_id` text PRIMARY KEY NOT NULL,
	`cover_hash` text NOT NULL,
	`sync_error` text
);
--> statement-breakpoint
CREATE TABLE `unknown_records` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`data` text NOT NULL,
	`is_dirty` integer NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
