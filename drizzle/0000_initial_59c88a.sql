CREATE TABLE `check_ins` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `day_marks` (
	`date` text PRIMARY KEY NOT NULL,
	`complete` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tdee_states` (
	`date` text PRIMARY KEY NOT NULL,
	`estimate_kcal` real NOT NULL,
	`variance` real NOT NULL,
	`updates` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `weigh_ins` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`weight_kg` real NOT NULL,
	`recorded_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `weigh_ins_by_date` ON `weigh_ins` (`date`,`recorded_at`,`weight_kg`);--> statement-breakpoint
CREATE TABLE `weight_goals` (
	`from_date` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`kg_per_week` real NOT NULL,
	`target_kg` real
);
--> statement-breakpoint
CREATE TABLE `weight_trend` (
	`date` text PRIMARY KEY NOT NULL,
	`weight_kg` real NOT NULL,
	`trend_kg` real NOT NULL,
	`started_on` text NOT NULL,
	`count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `favourite_foods` (
	`food_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `food_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`food_id` text,
	`recipe_id` text,
	`name` text NOT NULL,
	`grams` real,
	`servings` real,
	`portion` text,
	`kcal` real,
	`protein` real,
	`carbs` real,
	`fat` real,
	`micros` text NOT NULL,
	`origin` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `food_entries_by_date` ON `food_entries` (`date`,`kcal`);--> statement-breakpoint
CREATE INDEX `food_entries_by_food` ON `food_entries` (`food_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `food_entries_by_recipe` ON `food_entries` (`recipe_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `nutrition_targets` (
	`from_date` text PRIMARY KEY NOT NULL,
	`kcal` real NOT NULL,
	`protein` real NOT NULL,
	`carbs` real NOT NULL,
	`fat` real NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recipe_ingredients` (
	`recipe_id` text NOT NULL,
	`position` integer NOT NULL,
	`food_id` text NOT NULL,
	`grams` real NOT NULL,
	FOREIGN KEY (`recipe_id`) REFERENCES `recipes`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`food_id`) REFERENCES `foods`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `recipe_ingredients_by_recipe` ON `recipe_ingredients` (`recipe_id`,`position`);--> statement-breakpoint
CREATE INDEX `recipe_ingredients_by_food` ON `recipe_ingredients` (`food_id`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`servings` integer NOT NULL,
	`cooked_weight_g` real,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_de` text,
	`primary_muscles` text NOT NULL,
	`secondary_muscles` text NOT NULL,
	`equipment` text NOT NULL,
	`tracking` text NOT NULL,
	`lifts_whole_body` integer DEFAULT false NOT NULL,
	`source` text NOT NULL,
	`note` text,
	`rest_sec` integer,
	`unit` text,
	`step_kg` real,
	`step_lb` real,
	`suggests_progression` integer DEFAULT true NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`aliases` text DEFAULT '[]' NOT NULL,
	`instructions` text,
	`external_id` text
);
--> statement-breakpoint
CREATE TABLE `foods` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_de` text,
	`brand` text,
	`source` text NOT NULL,
	`barcode` text,
	`kcal100` real,
	`protein100` real,
	`carbs100` real,
	`fat100` real,
	`micros` text NOT NULL,
	`serving_g` real,
	`portions` text NOT NULL,
	`typical_values` integer DEFAULT false NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `foods_by_barcode` ON `foods` (`barcode`);--> statement-breakpoint
CREATE INDEX `foods_by_source` ON `foods` (`source`);--> statement-breakpoint
CREATE TABLE `imported_names` (
	`key` text PRIMARY KEY NOT NULL,
	`exercise_id` text NOT NULL,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` integer NOT NULL,
	`sets` integer NOT NULL,
	`workout_ids` text NOT NULL,
	`exercise_ids` text NOT NULL,
	`weigh_in_ids` text NOT NULL,
	`measurement_ids` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drink_settings` (
	`kind` text NOT NULL,
	`from_date` text NOT NULL,
	`target` real,
	`quick_amounts` text NOT NULL,
	PRIMARY KEY(`kind`, `from_date`)
);
--> statement-breakpoint
CREATE TABLE `intake_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`supplement_id` text,
	`supplement_name` text,
	`amount` real NOT NULL,
	`unit` text NOT NULL,
	`minute` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `intake_entries_by_date` ON `intake_entries` (`date`);--> statement-breakpoint
CREATE INDEX `intake_entries_by_supplement` ON `intake_entries` (`supplement_id`,`date`);--> statement-breakpoint
CREATE TABLE `supplement_plans` (
	`supplement_id` text NOT NULL,
	`from_date` text NOT NULL,
	`name` text,
	`dose` real NOT NULL,
	`unit` text NOT NULL,
	`minute` integer NOT NULL,
	`schedule` text NOT NULL,
	`weekdays` text NOT NULL,
	`target_kind` text NOT NULL,
	`target` real,
	`archived` integer NOT NULL,
	PRIMARY KEY(`supplement_id`, `from_date`)
);
--> statement-breakpoint
CREATE TABLE `measurements` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`site` text NOT NULL,
	`cm` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurements_by_site` ON `measurements` (`site`,`date`);--> statement-breakpoint
CREATE TABLE `vitals` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`value` real NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vitals_one_per_day` ON `vitals` (`kind`,`date`,`source`);--> statement-breakpoint
CREATE TABLE `plan_routines` (
	`plan_id` text NOT NULL,
	`position` integer NOT NULL,
	`routine_id` text NOT NULL,
	PRIMARY KEY(`plan_id`, `routine_id`),
	FOREIGN KEY (`plan_id`) REFERENCES `plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `plan_routines_by_routine` ON `plan_routines` (`routine_id`);--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `plans_one_active` ON `plans` (`active`) WHERE active = 1;--> statement-breakpoint
CREATE TABLE `routine_items` (
	`routine_id` text NOT NULL,
	`position` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`target_sets` integer NOT NULL,
	`target_reps` text NOT NULL,
	`rest_sec` integer,
	`superset_group` integer,
	`note` text,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `routine_items_by_routine` ON `routine_items` (`routine_id`,`position`);--> statement-breakpoint
CREATE INDEX `routine_items_by_exercise` ON `routine_items` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `routines` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`note` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stats_cards` (
	`card` text PRIMARY KEY NOT NULL,
	`position` integer NOT NULL,
	`shown` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lift_results` (
	`session_id` text NOT NULL,
	`exercise_id` text NOT NULL,
	`routine_id` text,
	`started_at` integer NOT NULL,
	`date` text NOT NULL,
	`volume_kg` real NOT NULL,
	`work_sets` integer NOT NULL,
	`one_rep_max_kg` real,
	`top_weight_kg` real,
	`most_reps` integer,
	`least_assistance_kg` real,
	`longest_sec` integer,
	`farthest_m` real,
	PRIMARY KEY(`session_id`, `exercise_id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `lift_results_by_exercise` ON `lift_results` (`exercise_id`,`started_at`,`one_rep_max_kg`,`top_weight_kg`,`most_reps`,`least_assistance_kg`,`longest_sec`,`farthest_m`);--> statement-breakpoint
CREATE INDEX `lift_results_by_routine` ON `lift_results` (`exercise_id`,`routine_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `lift_results_by_date` ON `lift_results` (`date`);--> statement-breakpoint
CREATE TABLE `session_exercises` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`position` integer NOT NULL,
	`exercise_id` text NOT NULL,
	`note` text,
	`target_sets` integer,
	`target_reps` text,
	`rest_sec` integer,
	`superset_group` integer,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`exercise_id`) REFERENCES `exercises`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `session_exercises_by_session` ON `session_exercises` (`session_id`,`position`);--> statement-breakpoint
CREATE INDEX `session_exercises_by_exercise` ON `session_exercises` (`exercise_id`);--> statement-breakpoint
CREATE TABLE `session_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`file_path` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `session_photos_by_session` ON `session_photos` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`routine_id` text,
	`note` text,
	`status` text NOT NULL,
	`source` text NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`date` text NOT NULL,
	`ended_at` integer,
	`rest_started_at` integer,
	`rest_ends_at` integer,
	`stopwatch_started_at` integer,
	FOREIGN KEY (`routine_id`) REFERENCES `routines`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_one_active` ON `sessions` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`status`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_date` ON `sessions` (`date`);--> statement-breakpoint
CREATE INDEX `sessions_by_routine` ON `sessions` (`routine_id`,`started_at`);--> statement-breakpoint
CREATE TABLE `sets` (
	`id` text PRIMARY KEY NOT NULL,
	`session_exercise_id` text NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`weight_kg` real,
	`assistance_kg` real,
	`reps` integer,
	`duration_sec` integer,
	`distance_m` real,
	`rpe` real,
	`rir` integer,
	`done` integer NOT NULL,
	`completed_at` integer,
	FOREIGN KEY (`session_exercise_id`) REFERENCES `session_exercises`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sets_by_session_exercise` ON `sets` (`session_exercise_id`,`position`);