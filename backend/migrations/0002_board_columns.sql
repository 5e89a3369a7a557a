CREATE TYPE "public"."score_metric" AS ENUM('distance', 'longest_ride', 'trophies', 'distinct_cells');--> statement-breakpoint
CREATE TYPE "public"."score_period" AS ENUM('today', 'week', 'month', 'season');--> statement-breakpoint
DROP INDEX "scores_bucket_index";--> statement-breakpoint
DROP INDEX "area_scores_world_index";--> statement-breakpoint
DROP INDEX "area_scores_city_index";--> statement-breakpoint
DROP INDEX "scores_world_index";--> statement-breakpoint
DROP INDEX "scores_country_index";--> statement-breakpoint
DROP INDEX "scores_city_index";--> statement-breakpoint
ALTER TABLE "area_scores" DROP CONSTRAINT "area_scores_user_id_board_key_pk";--> statement-breakpoint
ALTER TABLE "scores" DROP CONSTRAINT "scores_user_id_board_key_pk";--> statement-breakpoint
-- board_key has the digits YYYYMMDDSSPM: the period's last day, the season's month, and the
-- one-based indexes of the period and the metric. USING rewrites each table without dead rows.
ALTER TABLE "scores"
	DROP COLUMN "value_bucket",
	ADD COLUMN "period" "score_period",
	ADD COLUMN "last_day" date,
	ADD COLUMN "metric" "score_metric";--> statement-breakpoint
ALTER TABLE "scores"
	ALTER COLUMN "period" TYPE "score_period" USING (ARRAY['today', 'week', 'month', 'season']::score_period[])[board_key / 10 % 10],
	ALTER COLUMN "last_day" TYPE date USING to_date((board_key / 10000)::text, 'YYYYMMDD'),
	ALTER COLUMN "metric" TYPE "score_metric" USING (ARRAY['distance', NULL, 'longest_ride', 'trophies', 'distinct_cells']::score_metric[])[board_key % 10];--> statement-breakpoint
ALTER TABLE "scores"
	DROP COLUMN "board_key",
	ALTER COLUMN "period" SET NOT NULL,
	ALTER COLUMN "last_day" SET NOT NULL,
	ALTER COLUMN "metric" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "area_scores"
	ADD COLUMN "period" "score_period",
	ADD COLUMN "last_day" date,
	ADD COLUMN "season_id" text COLLATE "C";--> statement-breakpoint
-- The season's year is the one that puts its month nearest to the month of the last day.
ALTER TABLE "area_scores"
	ALTER COLUMN "period" TYPE "score_period" USING (ARRAY['today', 'week', 'month', 'season']::score_period[])[board_key / 10 % 10],
	ALTER COLUMN "last_day" TYPE date USING to_date((board_key / 10000)::text, 'YYYYMMDD'),
	ALTER COLUMN "season_id" TYPE text COLLATE "C" USING
		(board_key / 100000000 + round((board_key / 1000000 % 100 - board_key / 100 % 100) / 12.0))::text
		|| '-' || to_char(board_key / 100 % 100, 'FM00');--> statement-breakpoint
ALTER TABLE "area_scores"
	DROP COLUMN "board_key",
	ALTER COLUMN "period" SET NOT NULL,
	ALTER COLUMN "last_day" SET NOT NULL,
	ALTER COLUMN "season_id" SET NOT NULL;--> statement-breakpoint
-- Each queued loss counts on the four boards of the day on which the cells were claimed.
UPDATE "area_scores" SET "value" = "value" - losses.cell_count
FROM (
	SELECT user_id, season_id, period, last_day, sum(cell_count) AS cell_count
	FROM "cell_losses", LATERAL (VALUES
		('today'::score_period, day),
		('week', day + 7 - extract(isodow FROM day)::integer),
		('month', (date_trunc('month', day::timestamp) + interval '1 month')::date - 1),
		('season', (to_date(season_id, 'YYYY-MM') + interval '1 month')::date - 1)
	) AS boards (period, last_day)
	GROUP BY user_id, season_id, period, last_day
) AS losses
WHERE (area_scores.user_id, area_scores.season_id, area_scores.period, area_scores.last_day)
	= (losses.user_id, losses.season_id, losses.period, losses.last_day);--> statement-breakpoint
DROP TABLE "cell_losses";--> statement-breakpoint
ALTER TABLE "area_scores" ADD CONSTRAINT "area_scores_pk" PRIMARY KEY("user_id","season_id","period","last_day");--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_pk" PRIMARY KEY("user_id","metric","period","last_day");--> statement-breakpoint
CREATE INDEX "area_scores_country_index" ON "area_scores" USING btree ("season_id","period","last_day","country_code","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "area_scores_world_index" ON "area_scores" USING btree ("season_id","period","last_day","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "area_scores_city_index" ON "area_scores" USING btree ("season_id","period","last_day","city_id","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_world_index" ON "scores" USING btree ("metric","period","last_day","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_country_index" ON "scores" USING btree ("metric","period","last_day","country_code","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_city_index" ON "scores" USING btree ("metric","period","last_day","city_id","value" DESC NULLS FIRST,"hide_public");
