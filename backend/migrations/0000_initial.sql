CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"display_name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_key" text NOT NULL,
	"city_id" text,
	"country_code" text,
	"car_model_id" integer,
	"hide_public" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_name_key_unique" UNIQUE("name_key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"apple_subject" text,
	"apple_refresh_token" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "area_scores" (
	"user_id" uuid NOT NULL,
	"board_key" bigint NOT NULL,
	"value" bigint NOT NULL,
	"city_id" text COLLATE "C",
	"country_code" text COLLATE "C",
	"hide_public" boolean NOT NULL,
	CONSTRAINT "area_scores_user_id_board_key_pk" PRIMARY KEY("user_id","board_key")
);
--> statement-breakpoint
CREATE TABLE "closed_seasons" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"closed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scores" (
	"user_id" uuid NOT NULL,
	"board_key" bigint NOT NULL,
	"value" bigint NOT NULL,
	"city_id" text COLLATE "C",
	"country_code" text COLLATE "C",
	"hide_public" boolean NOT NULL,
	"value_bucket" integer GENERATED ALWAYS AS (value / 4096) STORED,
	CONSTRAINT "scores_user_id_board_key_pk" PRIMARY KEY("user_id","board_key")
);
--> statement-breakpoint
CREATE TABLE "season_results" (
	"user_id" uuid NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"city_id" text COLLATE "C",
	"cell_count" integer NOT NULL,
	"city_rank" integer,
	"world_rank" integer NOT NULL,
	CONSTRAINT "season_results_user_id_season_id_pk" PRIMARY KEY("user_id","season_id")
);
--> statement-breakpoint
CREATE TABLE "trophies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"city_id" text COLLATE "C",
	"awarded_at" timestamp with time zone NOT NULL,
	CONSTRAINT "trophies_award_unique" UNIQUE("user_id","season_id","kind")
);
--> statement-breakpoint
CREATE TABLE "club_members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"club_id" uuid NOT NULL,
	"joined_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"search_key" text NOT NULL,
	"city_id" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "clubs_city_name_key_unique" UNIQUE("city_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"first_user_id" uuid NOT NULL,
	"second_user_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "friendships_first_user_id_second_user_id_pk" PRIMARY KEY("first_user_id","second_user_id"),
	CONSTRAINT "friendships_order_check" CHECK ("friendships"."first_user_id" < "friendships"."second_user_id")
);
--> statement-breakpoint
CREATE TABLE "cell_claims" (
	"season_id" text COLLATE "C" NOT NULL,
	"cell_id" bigint NOT NULL,
	"holder_id" uuid NOT NULL,
	"claimed_at" timestamp with time zone NOT NULL,
	"day" date NOT NULL,
	"previous_holder_id" uuid,
	"previous_day" date,
	CONSTRAINT "cell_claims_season_id_cell_id_pk" PRIMARY KEY("season_id","cell_id")
);
--> statement-breakpoint
CREATE TABLE "cell_history" (
	"user_id" uuid NOT NULL,
	"cell_id" bigint NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"first_claimed_at" timestamp with time zone NOT NULL,
	"last_claimed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "cell_history_user_id_cell_id_season_id_pk" PRIMARY KEY("user_id","cell_id","season_id")
);
--> statement-breakpoint
CREATE TABLE "cell_rollups" (
	"season_id" text COLLATE "C" NOT NULL,
	"cell_id" bigint NOT NULL,
	"cell_count" integer NOT NULL,
	CONSTRAINT "cell_rollups_season_id_cell_id_pk" PRIMARY KEY("season_id","cell_id")
);
--> statement-breakpoint
CREATE TABLE "drives" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"day" date NOT NULL,
	"claimed_at" timestamp with time zone NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"city_id" text COLLATE "C",
	"cell_count" integer NOT NULL,
	"claimed_cell_count" integer NOT NULL,
	"taken_over_cell_count" integer NOT NULL,
	CONSTRAINT "drives_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "area_scores" ADD CONSTRAINT "area_scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scores" ADD CONSTRAINT "scores_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "season_results" ADD CONSTRAINT "season_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trophies" ADD CONSTRAINT "trophies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "club_members" ADD CONSTRAINT "club_members_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_first_user_id_users_id_fk" FOREIGN KEY ("first_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_second_user_id_users_id_fk" FOREIGN KEY ("second_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drives" ADD CONSTRAINT "drives_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_search_index" ON "profiles" USING gin ("search_key" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_tokens_email_index" ON "sign_in_tokens" USING btree ("email");--> statement-breakpoint
CREATE INDEX "area_scores_world_index" ON "area_scores" USING btree ("board_key","value" DESC NULLS FIRST,"hide_public","country_code");--> statement-breakpoint
CREATE INDEX "area_scores_city_index" ON "area_scores" USING btree ("board_key","city_id","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_world_index" ON "scores" USING btree ("board_key","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_country_index" ON "scores" USING btree ("board_key","country_code","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_city_index" ON "scores" USING btree ("board_key","city_id","value" DESC NULLS FIRST,"hide_public");--> statement-breakpoint
CREATE INDEX "scores_bucket_index" ON "scores" USING btree ("board_key","value_bucket") WHERE NOT hide_public;--> statement-breakpoint
CREATE INDEX "club_members_club_index" ON "club_members" USING btree ("club_id","joined_at");--> statement-breakpoint
CREATE INDEX "clubs_owner_index" ON "clubs" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "friendships_second_user_index" ON "friendships" USING btree ("second_user_id");--> statement-breakpoint
CREATE INDEX "cell_claims_holder_index" ON "cell_claims" USING btree ("holder_id","season_id","cell_id");--> statement-breakpoint
-- Ranks are counted by index-only scans, which slow down as pages change after a vacuum.
ALTER TABLE "scores" SET (autovacuum_vacuum_scale_factor = 0.005);--> statement-breakpoint
ALTER TABLE "area_scores" SET (autovacuum_vacuum_scale_factor = 0.005);
