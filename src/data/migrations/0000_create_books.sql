CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`currency_code` text NOT NULL,
	`opening_balance` integer NOT NULL,
	`opening_date` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`currency_code`) REFERENCES `currencies`(`code`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "accounts_name" CHECK(length("accounts"."name") between 1 and 60),
	CONSTRAINT "accounts_type" CHECK("accounts"."type" in ('cash', 'bank', 'sarafi')),
	CONSTRAINT "accounts_opening_balance" CHECK(typeof("accounts"."opening_balance") = 'integer' and "accounts"."opening_balance" between -999999999999 and 999999999999),
	CONSTRAINT "accounts_opening_date" CHECK("accounts"."opening_date" is date("accounts"."opening_date", '+0 days'))
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL,
	`preset_key` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "categories_name" CHECK(length("categories"."name") between 1 and 40),
	CONSTRAINT "categories_color" CHECK("categories"."color" glob '#[0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f][0-9A-Fa-f]')
);
--> statement-breakpoint
CREATE TABLE `currencies` (
	`code` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`symbol` text NOT NULL,
	`decimals` integer NOT NULL,
	`preset_key` text,
	`last_payment_account_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`last_payment_account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "currencies_code" CHECK(length("currencies"."code") between 3 and 5 and "currencies"."code" = upper("currencies"."code")),
	CONSTRAINT "currencies_name" CHECK(length("currencies"."name") between 1 and 40),
	CONSTRAINT "currencies_decimals" CHECK("currencies"."decimals" between 0 and 3)
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`account_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`expense_id` text,
	`transfer_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "entries_kind" CHECK("entries"."kind" in ('deposit', 'withdrawal')),
	CONSTRAINT "entries_amount" CHECK(typeof("entries"."amount") = 'integer' and "entries"."amount" between 1 and 999999999999),
	CONSTRAINT "entries_date" CHECK("entries"."date" is date("entries"."date", '+0 days')),
	CONSTRAINT "entries_note" CHECK(length("entries"."note") between 0 and 200),
	CONSTRAINT "entries_expense_link" CHECK("entries"."expense_id" is null or ("entries"."kind" = 'withdrawal' and "entries"."transfer_id" is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_id_unique` ON `entries` (`id`);--> statement-breakpoint
CREATE INDEX `entries_by_account` ON `entries` (`account_id`,`date`,`sequence_number`,`kind`,`amount`,case "kind" when 'deposit' then "amount" else -"amount" end);--> statement-breakpoint
CREATE UNIQUE INDEX `entries_by_expense` ON `entries` (`expense_id`) WHERE "entries"."expense_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX `entries_by_transfer` ON `entries` (`transfer_id`,`kind`) WHERE "entries"."transfer_id" is not null;--> statement-breakpoint
CREATE TABLE `expenses` (
	`sequence_number` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`currency_code` text NOT NULL,
	`amount` integer NOT NULL,
	`date` text NOT NULL,
	`category_id` text NOT NULL,
	`vendor_id` text,
	`description` text NOT NULL,
	`search_text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`currency_code`) REFERENCES `currencies`(`code`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`vendor_id`) REFERENCES `vendors`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "expenses_amount" CHECK(typeof("expenses"."amount") = 'integer' and "expenses"."amount" between 1 and 999999999999),
	CONSTRAINT "expenses_date" CHECK("expenses"."date" is date("expenses"."date", '+0 days')),
	CONSTRAINT "expenses_description" CHECK(length("expenses"."description") between 0 and 200)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `expenses_id_unique` ON `expenses` (`id`);--> statement-breakpoint
CREATE INDEX `expenses_by_date` ON `expenses` (`currency_code`,`date`,`sequence_number`,`amount`,`search_text`,`category_id`,`vendor_id`);--> statement-breakpoint
CREATE INDEX `expenses_by_category` ON `expenses` (`category_id`,`currency_code`,`date`,`sequence_number`,`amount`);--> statement-breakpoint
CREATE INDEX `expenses_by_vendor` ON `expenses` (`vendor_id`,`currency_code`,`date`,`sequence_number`,`amount`);--> statement-breakpoint
CREATE TABLE `receipt_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`expense_id` text NOT NULL,
	`path` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	FOREIGN KEY (`expense_id`) REFERENCES `expenses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "receipt_photos_size" CHECK("receipt_photos"."width" > 0 and "receipt_photos"."height" > 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `receipt_photos_path_unique` ON `receipt_photos` (`path`);--> statement-breakpoint
CREATE INDEX `receipt_photos_by_expense` ON `receipt_photos` (`expense_id`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`lock_enabled` integer DEFAULT false NOT NULL,
	`biometric_enabled` integer DEFAULT false NOT NULL,
	`report_header_name` text DEFAULT '' NOT NULL,
	`amounts_hidden` integer DEFAULT false NOT NULL,
	`form_draft` text,
	`last_backup_at` text,
	`backup_outdated_at` text,
	`backup_reminder_dismissed_at` text,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_language" CHECK("settings"."language" in ('fa', 'en')),
	CONSTRAINT "settings_theme" CHECK("settings"."theme" in ('system', 'light', 'dark')),
	CONSTRAINT "settings_report_header_name" CHECK(length("settings"."report_header_name") between 0 and 60)
);
--> statement-breakpoint
CREATE TABLE `vendors` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`whatsapp` text NOT NULL,
	`photo_path` text,
	`archived` integer DEFAULT false NOT NULL,
	CONSTRAINT "vendors_name" CHECK(length("vendors"."name") between 1 and 60),
	CONSTRAINT "vendors_whatsapp" CHECK("vendors"."whatsapp" = '' or "vendors"."whatsapp" glob '+[1-9]*')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vendors_photo_path_unique` ON `vendors` (`photo_path`);