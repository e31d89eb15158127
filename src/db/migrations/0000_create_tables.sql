CREATE TABLE `deleted_games` (
	`id` text PRIMARY KEY NOT NULL,
	`deleted_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `game_samples` (
	`game_id` text PRIMARY KEY NOT NULL,
	`heart_rate` text NOT NULL,
	`acceleration` text NOT NULL,
	`cadence` text NOT NULL,
	`speed` text NOT NULL,
	FOREIGN KEY (`game_id`) REFERENCES `games`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `games` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at` text NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`target_shift_sec` integer,
	`detector_version` integer NOT NULL,
	`detected_shifts` text NOT NULL,
	`corrected_shifts` text,
	`is_warm_up_offer_dismissed` integer NOT NULL,
	`title` text NOT NULL,
	`opponent` text NOT NULL,
	`note` text NOT NULL,
	`season_id` text,
	`profile_snapshot` text NOT NULL,
	`updated_at` text NOT NULL,
	`received_at` text,
	`shift_count` integer NOT NULL,
	`toi_sec` integer NOT NULL,
	`bench_sec` integer NOT NULL,
	`distance_m` real NOT NULL,
	`avg_speed_kmh` real,
	`avg_shift_sec` real,
	`avg_hr` integer,
	`max_hr` integer,
	`recovery_score` integer,
	`pace_score` integer,
	FOREIGN KEY (`season_id`) REFERENCES `seasons`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `games_started_at` ON `games` (`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `games_season_started_at` ON `games` (`season_id`,`started_at`,`id`);--> statement-breakpoint
CREATE INDEX `games_received_at` ON `games` (`received_at`);--> statement-breakpoint
CREATE TABLE `health_sync_items` (
	`game_id` text PRIMARY KEY NOT NULL,
	`is_selected` integer NOT NULL,
	`changed_at` text NOT NULL,
	`status` text NOT NULL,
	`attempt_count` integer NOT NULL,
	`next_attempt_at` text NOT NULL,
	`record_types` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `health_sync_items_due` ON `health_sync_items` (`status`,`next_attempt_at`);--> statement-breakpoint
CREATE TABLE `seasons` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`updated_at` text NOT NULL,
	`deleted_at` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
