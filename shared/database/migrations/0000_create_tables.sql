CREATE TABLE `carts` (
	`id` text PRIMARY KEY NOT NULL,
	`lines` text NOT NULL,
	`discount` integer NOT NULL,
	`rounding_discount` integer NOT NULL,
	`approved_by` text,
	`held_at` integer
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name_ar` text NOT NULL,
	`name_en` text NOT NULL,
	`sort_order` integer NOT NULL,
	`is_deleted` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `price_changes` (
	`id` text PRIMARY KEY NOT NULL,
	`product_id` text NOT NULL,
	`scope` text NOT NULL,
	`is_removal` integer NOT NULL,
	`old_price` integer NOT NULL,
	`new_price` integer NOT NULL,
	`member_id` text NOT NULL,
	`changed_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `price_changes_product` ON `price_changes` (`product_id`,`changed_at`);--> statement-breakpoint
CREATE TABLE `product_photos` (
	`image_key` text PRIMARY KEY NOT NULL,
	`cached_at` integer NOT NULL,
	`jpeg_base64` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `product_prices` (
	`product_id` text NOT NULL,
	`scope` text NOT NULL,
	`price` integer,
	`expires_at` integer,
	`is_expired` integer NOT NULL,
	`updated_at` integer NOT NULL,
	PRIMARY KEY(`product_id`, `scope`)
);
--> statement-breakpoint
CREATE INDEX `product_prices_scope` ON `product_prices` (`scope`);--> statement-breakpoint
CREATE TABLE `products` (
	`id` text PRIMARY KEY NOT NULL,
	`category_id` text,
	`supplier_id` text,
	`name_ar` text NOT NULL,
	`name_en` text NOT NULL,
	`aliases` text NOT NULL,
	`sell_mode` text NOT NULL,
	`price` integer NOT NULL,
	`barcode` text,
	`plu` text,
	`image_key` text,
	`is_quick_key` integer NOT NULL,
	`sort_order` integer NOT NULL,
	`reorder_level` integer NOT NULL,
	`is_archived` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `products_barcode` ON `products` (`barcode`);--> statement-breakpoint
CREATE INDEX `products_plu` ON `products` (`plu`);--> statement-breakpoint
CREATE INDEX `products_image` ON `products` (`image_key`);--> statement-breakpoint
CREATE INDEX `products_sort_order` ON `products` (`sort_order`);--> statement-breakpoint
CREATE TABLE `count_draft_lines` (
	`product_id` text PRIMARY KEY NOT NULL,
	`counted_quantity` integer NOT NULL,
	`expected_quantity` integer NOT NULL,
	`counted_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `count_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`category_id` text,
	`started_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_moves` (
	`id` integer PRIMARY KEY NOT NULL,
	`sequence_number` integer NOT NULL,
	`product_id` text NOT NULL,
	`type` text NOT NULL,
	`quantity` integer NOT NULL,
	`cost` integer,
	`counted_quantity` integer,
	`reason` text,
	`reference_id` text,
	`occurred_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `local_moves_product` ON `local_moves` (`product_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `local_moves_occurred_at` ON `local_moves` (`occurred_at`);--> statement-breakpoint
CREATE TABLE `server_levels` (
	`product_id` text PRIMARY KEY NOT NULL,
	`quantity` integer NOT NULL,
	`average_cost` integer DEFAULT 0 NOT NULL,
	`recent_receipts` text DEFAULT '[]' NOT NULL,
	`moved_at` integer,
	`counted_at` integer,
	`epoch` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `server_levels_epoch` ON `server_levels` (`epoch`);--> statement-breakpoint
CREATE TABLE `stock_levels` (
	`product_id` text PRIMARY KEY NOT NULL,
	`quantity` integer NOT NULL,
	`average_cost` integer DEFAULT 0 NOT NULL,
	`recent_receipts` text DEFAULT '[]' NOT NULL,
	`moved_at` integer,
	`counted_at` integer,
	`has_pending_moves` integer DEFAULT false NOT NULL,
	`is_alerted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `stock_levels_pending` ON `stock_levels` (`has_pending_moves`);--> statement-breakpoint
CREATE TABLE `clock_warnings` (
	`id` integer PRIMARY KEY NOT NULL,
	`reason` text NOT NULL,
	`trigger_ms` integer NOT NULL,
	`is_confirmed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`signing_index` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`sale_id` text NOT NULL,
	`invoice_number` text NOT NULL,
	`icv` integer NOT NULL,
	`issued_at` integer NOT NULL,
	`effective_at` integer NOT NULL,
	`zatca_state` text DEFAULT 'pending' NOT NULL,
	`messages` text DEFAULT '[]' NOT NULL,
	`awaited_invoice_number` text,
	`fault` text,
	`task` text,
	`is_replaced` integer DEFAULT false NOT NULL,
	`invoice_hash` text NOT NULL,
	`qr_payload` text NOT NULL,
	`seller` text NOT NULL,
	`xml` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `documents_id_unique` ON `documents` (`id`);--> statement-breakpoint
CREATE INDEX `documents_sale` ON `documents` (`sale_id`);--> statement-breakpoint
CREATE INDEX `documents_state` ON `documents` (`zatca_state`,`is_replaced`,`effective_at`);--> statement-breakpoint
CREATE INDEX `documents_issued_at` ON `documents` (`issued_at`);--> statement-breakpoint
CREATE INDEX `documents_task` ON `documents` (`task`) WHERE task is not null;--> statement-breakpoint
CREATE TABLE `signing_chains` (
	`device_id` text PRIMARY KEY NOT NULL,
	`certificate` text NOT NULL,
	`key_id` text NOT NULL,
	`last_icv` integer NOT NULL,
	`last_invoice_hash` text NOT NULL,
	`last_invoice_serial` integer DEFAULT 0 NOT NULL,
	`latest_signing_time` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `purchase_lines` (
	`purchase_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`id` text NOT NULL,
	`product_id` text NOT NULL,
	`quantity` integer NOT NULL,
	`carton_count` integer,
	`price` integer,
	`previous_average_cost` integer,
	`previous_selling_price` integer,
	PRIMARY KEY(`purchase_id`, `line_index`),
	FOREIGN KEY (`purchase_id`) REFERENCES `purchases`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `purchase_lines_product` ON `purchase_lines` (`product_id`);--> statement-breakpoint
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`supplier_id` text,
	`status` text NOT NULL,
	`invoice_number` text NOT NULL,
	`vat_mode` text NOT NULL,
	`original_received_at` integer,
	`last_edited_at` integer NOT NULL,
	`received_at` integer,
	`reversed_at` integer
);
--> statement-breakpoint
CREATE INDEX `purchases_received_at` ON `purchases` (`received_at`);--> statement-breakpoint
CREATE INDEX `purchases_supplier` ON `purchases` (`supplier_id`);--> statement-breakpoint
CREATE TABLE `sales_rates` (
	`id` integer PRIMARY KEY NOT NULL,
	`daily_quantities` text NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `suppliers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`notes` text NOT NULL,
	`is_deleted` integer NOT NULL,
	`has_purchases` integer DEFAULT false NOT NULL,
	`updated_at` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `issuers` (
	`invoice_prefix` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`branch_name` text NOT NULL,
	`public_keys` text NOT NULL,
	`is_retired` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`sale_id` text NOT NULL,
	`payment_index` integer NOT NULL,
	`method` text NOT NULL,
	`amount` integer NOT NULL,
	`tendered` integer,
	`card_reference` text,
	PRIMARY KEY(`sale_id`, `payment_index`),
	FOREIGN KEY (`sale_id`) REFERENCES `sales`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `printer_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`paper_size` text NOT NULL,
	`is_auto_print_enabled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sale_lines` (
	`sale_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`product_id` text NOT NULL,
	`name_ar` text NOT NULL,
	`name_en` text NOT NULL,
	`sell_mode` text NOT NULL,
	`quantity` integer NOT NULL,
	`unit_price` integer NOT NULL,
	`discount` integer NOT NULL,
	`total` integer NOT NULL,
	`original_line_index` integer,
	PRIMARY KEY(`sale_id`, `line_index`),
	FOREIGN KEY (`sale_id`) REFERENCES `sales`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sales` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`shift_id` text NOT NULL,
	`cashier_id` text NOT NULL,
	`invoice_number` text NOT NULL,
	`issued_at` integer NOT NULL,
	`discount` integer NOT NULL,
	`subtotal` integer NOT NULL,
	`vat` integer NOT NULL,
	`total` integer NOT NULL,
	`original_sale_id` text,
	`original_invoice_number` text,
	`reason` text,
	`is_void` integer DEFAULT false NOT NULL,
	`sequence_number` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sales_invoiceNumber_unique` ON `sales` (`invoice_number`);--> statement-breakpoint
CREATE INDEX `sales_shift` ON `sales` (`shift_id`,`sequence_number`);--> statement-breakpoint
CREATE INDEX `sales_issued_at` ON `sales` (`issued_at`);--> statement-breakpoint
CREATE INDEX `sales_sequence_number` ON `sales` (`sequence_number`);--> statement-breakpoint
CREATE INDEX `sales_original` ON `sales` (`original_sale_id`) WHERE original_sale_id is not null;--> statement-breakpoint
CREATE TABLE `cash_movements` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`direction` text NOT NULL,
	`amount` integer NOT NULL,
	`reason` text NOT NULL,
	`occurred_at` integer NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `cash_movements_shift` ON `cash_movements` (`shift_id`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`cashier_id` text NOT NULL,
	`opened_at` integer NOT NULL,
	`opening_cash` integer NOT NULL,
	`closed_at` integer,
	`closing` text
);
--> statement-breakpoint
CREATE INDEX `shifts_closed_at` ON `shifts` (`closed_at`);--> statement-breakpoint
CREATE INDEX `shifts_cashier` ON `shifts` (`cashier_id`,`closed_at`);--> statement-breakpoint
CREATE TABLE `branches` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`street` text NOT NULL,
	`building_number` text NOT NULL,
	`district` text NOT NULL,
	`city` text NOT NULL,
	`postal_code` text NOT NULL,
	`is_active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`branch_id` text NOT NULL,
	`label` text NOT NULL,
	`invoice_prefix` text NOT NULL,
	`egs_status` text NOT NULL,
	`certificate_expires_at` integer,
	`retired_at` integer
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`branch_ids` text NOT NULL,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stores` (
	`id` text PRIMARY KEY NOT NULL,
	`legal_name_ar` text NOT NULL,
	`legal_name_en` text NOT NULL,
	`vat_number` text NOT NULL,
	`cr_number` text,
	`business_day_start_hour` integer NOT NULL,
	`cashier_discount_limit_percent` integer NOT NULL,
	`label_layouts` text NOT NULL,
	`receipt_footer` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence_number` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	`actor_id` text NOT NULL,
	`approved_by` text,
	`occurred_at` integer NOT NULL,
	`answered_at` integer,
	`error_code` text,
	`error_message` text,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_status` ON `outbox` (`status`);--> statement-breakpoint
CREATE INDEX `outbox_status_type` ON `outbox` (`status`,`type`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text NOT NULL,
	`epoch` text NOT NULL,
	`clock_offset_ms` integer NOT NULL,
	`pulled_at` integer NOT NULL,
	`is_replaying` integer DEFAULT false NOT NULL
);
