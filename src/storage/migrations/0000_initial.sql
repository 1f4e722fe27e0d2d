CREATE TABLE `book_tags` (
	`book_id` text NOT NULL,
	`kind` text NOT NULL,
	`key` text NOT NULL,
	`label` text NOT NULL,
	PRIMARY KEY(`book_id`, `kind`, `key`)
);
--> statement-breakpoint
CREATE INDEX `book_tags_key` ON `book_tags` (`kind`,`key`,`book_id`);--> statement-breakpoint
CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`title` text NOT NULL,
	`authors` text NOT NULL,
	`narrators` text NOT NULL,
	`format` text NOT NULL,
	`status` text NOT NULL,
	`page_count` integer,
	`runtime_minutes` integer,
	`isbn13` text,
	`asin` text,
	`cover_url` text,
	`cover_local_path` text,
	`cover_hash` text,
	`genres` text NOT NULL,
	`tropes` text NOT NULL,
	`moods` text NOT NULL,
	`heat` text,
	`pace` text,
	`shelf_ids` text NOT NULL,
	`series_name` text,
	`series_position` real,
	`publisher` text,
	`publisher_type` text NOT NULL,
	`publication_year` integer,
	`is_owned` integer NOT NULL,
	`import_keys` text NOT NULL,
	`is_erased` integer NOT NULL,
	`search_text` text NOT NULL,
	`title_key` text NOT NULL,
	`sort_title` text NOT NULL,
	`sort_author` text NOT NULL,
	`rating` real,
	`narration_rating` real,
	`finished_at` text
);
--> statement-breakpoint
CREATE INDEX `books_status` ON `books` (`deleted`,`status`,`created_at`);--> statement-breakpoint
CREATE INDEX `books_title_key` ON `books` (`title_key`);--> statement-breakpoint
CREATE INDEX `books_isbn13` ON `books` (`isbn13`);--> statement-breakpoint
CREATE INDEX `books_dirty` ON `books` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`book_id` text NOT NULL,
	`date` text NOT NULL,
	`position` integer,
	`position_unit` text NOT NULL,
	`text` text NOT NULL,
	`import_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_book` ON `notes` (`book_id`);--> statement-breakpoint
CREATE INDEX `notes_date` ON `notes` (`date`);--> statement-breakpoint
CREATE INDEX `notes_dirty` ON `notes` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`book_id` text NOT NULL,
	`text` text NOT NULL,
	`page` integer,
	`location` text,
	`comment` text,
	`origin` text NOT NULL,
	`import_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `quotes_book` ON `quotes` (`book_id`);--> statement-breakpoint
CREATE INDEX `quotes_created_at` ON `quotes` (`created_at`);--> statement-breakpoint
CREATE INDEX `quotes_dirty` ON `quotes` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`year` integer NOT NULL,
	`target_book_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purchases` (
	`receipt_id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`kind` text NOT NULL,
	`date` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reader_cards` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`handle` text NOT NULL,
	`genres` text NOT NULL,
	`moods` text NOT NULL,
	`cover_book_ids` text NOT NULL,
	`style` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reads` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`book_id` text NOT NULL,
	`read_index` integer NOT NULL,
	`outcome` text NOT NULL,
	`format` text NOT NULL,
	`started_at` text,
	`finished_at` text,
	`start_pos` integer NOT NULL,
	`rating` real,
	`narration_rating` real,
	`review` text,
	`is_reread` integer NOT NULL,
	`import_key` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reads_book` ON `reads` (`book_id`,`read_index`);--> statement-breakpoint
CREATE INDEX `reads_finished_at` ON `reads` (`finished_at`);--> statement-breakpoint
CREATE INDEX `reads_dirty` ON `reads` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`book_id` text NOT NULL,
	`read_id` text NOT NULL,
	`date` text NOT NULL,
	`from_pos` integer NOT NULL,
	`to_pos` integer NOT NULL,
	`minutes` integer,
	`import_key` text
);
--> statement-breakpoint
CREATE INDEX `sessions_book` ON `sessions` (`book_id`);--> statement-breakpoint
CREATE INDEX `sessions_read` ON `sessions` (`read_id`,`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `sessions_date` ON `sessions` (`date`);--> statement-breakpoint
CREATE INDEX `sessions_dirty` ON `sessions` (`id`) WHERE is_dirty = 1;--> statement-breakpoint
CREATE TABLE `review_copies` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`book_id` text NOT NULL,
	`source` text NOT NULL,
	`received_at` text,
	`due_at` text NOT NULL,
	`posted_at` text,
	`posted_where` text NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `review_copies_book` ON `review_copies` (`book_id`);--> statement-breakpoint
CREATE INDEX `review_copies_due_at` ON `review_copies` (`due_at`);--> statement-breakpoint
CREATE TABLE `shelves` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deleted` integer NOT NULL,
	`unknown_fields` text,
	`is_dirty` integer NOT NULL,
	`has_synced` integer DEFAULT false NOT NULL,
	`sync_error` text,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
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
