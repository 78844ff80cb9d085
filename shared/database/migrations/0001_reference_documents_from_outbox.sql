DROP INDEX `stock_levels_pending`;--> statement-breakpoint
CREATE INDEX `stock_levels_pending` ON `stock_levels` (`has_pending_moves`) WHERE has_pending_moves = 1;--> statement-breakpoint
ALTER TABLE `outbox` ADD `document_id` text;