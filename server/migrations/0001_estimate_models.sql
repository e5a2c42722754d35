CREATE TABLE "estimate_models" (
	"doctor_id" uuid PRIMARY KEY NOT NULL,
	"history_hash" text NOT NULL,
	"model" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "estimate_models" ADD CONSTRAINT "estimate_models_doctor_id_doctors_id_fk" FOREIGN KEY ("doctor_id") REFERENCES "public"."doctors"("id") ON DELETE cascade ON UPDATE no action;