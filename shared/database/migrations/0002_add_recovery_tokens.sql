CREATE TABLE `recovery_tokens` (
	`device_id` text PRIMARY KEY NOT NULL,
	`is_stale` integer DEFAULT true NOT NULL,
	`token` text NOT NULL
);
