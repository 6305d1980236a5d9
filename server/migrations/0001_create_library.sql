CREATE TABLE "banned_owners" (
	"owner_id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "parts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" text NOT NULL,
	"idempotency_key" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"brand" text NOT NULL,
	"part_number" text NOT NULL,
	"category" text NOT NULL,
	"description" text NOT NULL,
	"datasheet_url" text,
	"photo_url" text
);
--> statement-breakpoint
CREATE TABLE "photo_references" (
	"record_id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	CONSTRAINT "photo_references_record_id_photo_id_pk" PRIMARY KEY("record_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "projects_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"owner_id" text NOT NULL,
	"idempotency_key" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"photo_urls" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"parts" jsonb NOT NULL,
	"step_count" integer NOT NULL,
	"thumbnail_url" text
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"record_id" uuid NOT NULL,
	"reporter_id" text NOT NULL,
	"target_type" text NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "reports_record_id_reporter_id_pk" PRIMARY KEY("record_id","reporter_id")
);
--> statement-breakpoint
ALTER TABLE "photo_references" ADD CONSTRAINT "photo_references_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "parts_sequence_index" ON "parts" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "parts_owner_index" ON "parts" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "parts_idempotency_index" ON "parts" USING btree ("owner_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "parts_search_index" ON "parts" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "photo_references_photo_index" ON "photo_references" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "photos_expiry_index" ON "photos" USING btree ("expires_at") WHERE "photos"."expires_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "projects_sequence_index" ON "projects" USING btree ("sequence");--> statement-breakpoint
CREATE INDEX "projects_owner_index" ON "projects" USING btree ("owner_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "projects_idempotency_index" ON "projects" USING btree ("owner_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "projects_search_index" ON "projects" USING gin ("search_text" gin_trgm_ops) WITH (fastupdate=off);