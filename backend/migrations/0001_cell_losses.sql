CREATE TABLE "cell_losses" (
	"user_id" uuid NOT NULL,
	"season_id" text COLLATE "C" NOT NULL,
	"day" date NOT NULL,
	"cell_count" integer NOT NULL
);
