CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"currency" char(3) NOT NULL,
	"opening_balance" bigint NOT NULL,
	"archived" boolean NOT NULL,
	"credit_limit" bigint,
	"last_four_digits" text,
	"statement_day" smallint,
	"due_day" smallint,
	CONSTRAINT "accounts_type_check" CHECK ("accounts"."type" in ('bank', 'cash', 'credit', 'investment')),
	CONSTRAINT "accounts_credit_limit_check" CHECK ("accounts"."credit_limit" between 1 and 10000000000000),
	CONSTRAINT "accounts_statement_day_check" CHECK ("accounts"."statement_day" between 1 and 31),
	CONSTRAINT "accounts_due_day_check" CHECK ("accounts"."due_day" between 1 and 31)
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"purpose" text NOT NULL,
	"amount" bigint NOT NULL,
	"category_id" uuid,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"transfer_pair_id" uuid,
	"linked_id" uuid,
	"linked_amount" bigint,
	"linked_currency" char(3),
	"recurrence_id" uuid,
	"import_id" uuid,
	"import_key" text,
	CONSTRAINT "transactions_kind_check" CHECK ("transactions"."kind" in ('income', 'expense', 'transfer_in', 'transfer_out')),
	CONSTRAINT "transactions_purpose_check" CHECK ("transactions"."purpose" in ('ordinary', 'refund', 'transfer', 'adjustment', 'shared_expense', 'settlement', 'goal', 'trade')),
	CONSTRAINT "transactions_amount_check" CHECK ("transactions"."amount" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"debt_id" uuid,
	"user_id" uuid,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"actor_id" uuid,
	"action" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	CONSTRAINT "activities_scope_check" CHECK (num_nonnulls("activities"."team_id", "activities"."debt_id", "activities"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "attachment_contents" (
	"attachment_id" uuid PRIMARY KEY NOT NULL,
	"bytes" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"debt_id" uuid,
	"user_id" uuid,
	"parent_type" text NOT NULL,
	"parent_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid,
	CONSTRAINT "attachments_scope_check" CHECK (num_nonnulls("attachments"."team_id", "attachments"."debt_id", "attachments"."user_id") = 1),
	CONSTRAINT "attachments_parent_type_check" CHECK ("attachments"."parent_type" in ('task', 'expense', 'businessExpense', 'payment', 'debt'))
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_sessions" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"predecessor_id" uuid,
	"token_hash" text NOT NULL,
	"token_expires_at" bigint NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "budget_alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"project_id" uuid,
	"budget_limit" bigint NOT NULL,
	"percent" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "business_expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"project_id" uuid,
	"amount" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"rate" text,
	"charged_amount" bigint,
	"team_amount" bigint NOT NULL,
	"payer_id" uuid NOT NULL,
	"category_id" uuid,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"created_by" uuid NOT NULL,
	"approval_status" text NOT NULL,
	"submitted_at" bigint,
	"decided_at" bigint,
	"decided_by" uuid,
	"rejection_note" text,
	CONSTRAINT "business_expenses_amount_check" CHECK ("business_expenses"."amount" between 1 and 10000000000000),
	CONSTRAINT "business_expenses_team_amount_check" CHECK ("business_expenses"."team_amount" between 1 and 10000000000000),
	CONSTRAINT "business_expenses_approval_status_check" CHECK ("business_expenses"."approval_status" in ('none', 'pending', 'approved', 'rejected'))
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"budget_limit" bigint NOT NULL,
	"require_approval" boolean NOT NULL,
	CONSTRAINT "projects_budget_limit_check" CHECK ("projects"."budget_limit" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"icon" text NOT NULL,
	"position" integer NOT NULL,
	"archived" boolean NOT NULL,
	CONSTRAINT "categories_scope_check" CHECK (num_nonnulls("categories"."team_id", "categories"."user_id") = 1),
	CONSTRAINT "categories_kind_check" CHECK ("categories"."kind" in ('income', 'expense'))
);
--> statement-breakpoint
CREATE TABLE "debt_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"debt_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"proof_id" uuid,
	"created_by" uuid,
	CONSTRAINT "debt_payments_amount_check" CHECK ("debt_payments"."amount" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "debt_signatures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"debt_id" uuid NOT NULL,
	"user_id" uuid,
	"signed_at" bigint NOT NULL,
	"hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "debts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"lender_id" uuid,
	"borrower_id" uuid,
	"direction" text NOT NULL,
	"creator_name" text NOT NULL,
	"counterparty_name" text NOT NULL,
	"counterparty_email" text,
	"amount" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"due_at" date,
	"status" text NOT NULL,
	"was_signed_by_both" boolean NOT NULL,
	"settled_proof_id" uuid,
	"reminded_at" jsonb NOT NULL,
	CONSTRAINT "debts_direction_check" CHECK ("debts"."direction" in ('lent', 'borrowed')),
	CONSTRAINT "debts_status_check" CHECK ("debts"."status" in ('draft', 'awaiting_signature', 'active', 'disputed', 'settled')),
	CONSTRAINT "debts_amount_check" CHECK ("debts"."amount" between 1 and 10000000000000),
	CONSTRAINT "debts_parties_check" CHECK ("debts"."lender_id" <> "debts"."borrower_id")
);
--> statement-breakpoint
CREATE TABLE "dispute_notes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"debt_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"resolved_at" bigint
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"is_refund" boolean NOT NULL,
	"rate" text,
	"charged_amount" bigint,
	"payers" jsonb NOT NULL,
	"split_mode" text NOT NULL,
	"participants" jsonb NOT NULL,
	"group_amount" bigint NOT NULL,
	"paid_amounts" jsonb NOT NULL,
	"shares" jsonb NOT NULL,
	"category_id" uuid,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"created_by" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"recurrence_id" uuid,
	"import_id" uuid,
	"deleted_at" bigint,
	CONSTRAINT "expenses_amount_check" CHECK ("expenses"."amount" between 1 and 10000000000000),
	CONSTRAINT "expenses_split_mode_check" CHECK ("expenses"."split_mode" in ('equal', 'exact', 'percent', 'weights'))
);
--> statement-breakpoint
CREATE TABLE "contributions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"transaction_id" uuid,
	CONSTRAINT "contributions_amount_check" CHECK ("contributions"."amount" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"target" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"deadline" date,
	CONSTRAINT "goals_target_check" CHECK ("goals"."target" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "import_edits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"transaction_id" uuid NOT NULL,
	"action" text NOT NULL,
	"before" jsonb NOT NULL,
	CONSTRAINT "import_edits_action_check" CHECK ("import_edits"."action" in ('match', 'pair'))
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"account_id" uuid,
	"group_id" uuid,
	"mapping" jsonb,
	"fingerprint" text,
	"added_count" integer NOT NULL,
	"matched_count" integer NOT NULL,
	"undone_at" bigint
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"quantity" numeric NOT NULL,
	"cost_basis" bigint NOT NULL,
	"last_price" numeric,
	"price_at" bigint,
	"previous_close" numeric,
	"is_manual_price" boolean NOT NULL,
	CONSTRAINT "holdings_cost_basis_check" CHECK ("holdings"."cost_basis" between 0 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "quotes" (
	"symbol" text PRIMARY KEY NOT NULL,
	"price" numeric NOT NULL,
	"price_at" bigint NOT NULL,
	"currency" text,
	"previous_close" numeric,
	"fetched_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"holding_id" uuid NOT NULL,
	"side" text NOT NULL,
	"quantity" numeric NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"uses_cash" boolean NOT NULL,
	"sequence" integer NOT NULL,
	CONSTRAINT "trades_side_check" CHECK ("trades"."side" in ('buy', 'sell')),
	CONSTRAINT "trades_amount_check" CHECK ("trades"."amount" between 0 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"read" boolean NOT NULL,
	"actor_id" uuid,
	"actor_name" text NOT NULL,
	"subject" text NOT NULL,
	"amount" bigint,
	"currency" char(3)
);
--> statement-breakpoint
CREATE TABLE "recurrences" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"created_by" uuid,
	"template" jsonb NOT NULL,
	"account_id" uuid,
	"to_account_id" uuid,
	"frequency" text NOT NULL,
	"anchor_date" date NOT NULL,
	"last_posted_date" date NOT NULL,
	"next_date" date NOT NULL,
	"pause_reason" text,
	CONSTRAINT "recurrences_scope_check" CHECK (num_nonnulls("recurrences"."team_id", "recurrences"."user_id") = 1),
	CONSTRAINT "recurrences_frequency_check" CHECK ("recurrences"."frequency" in ('weekly', 'monthly', 'yearly')),
	CONSTRAINT "recurrences_next_date_check" CHECK ("recurrences"."next_date" > "recurrences"."last_posted_date")
);
--> statement-breakpoint
CREATE TABLE "card_bill_checks" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"feed_clock" bigint NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sent_reminders" (
	"target_id" uuid NOT NULL,
	"occurrence" text NOT NULL,
	"sent_at" bigint NOT NULL,
	CONSTRAINT "sent_reminders_target_id_occurrence_pk" PRIMARY KEY("target_id","occurrence")
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"from_id" uuid NOT NULL,
	"to_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"status" text NOT NULL,
	"expense_id" uuid,
	"sequence" integer,
	"merged_into_id" uuid,
	"created_by" uuid NOT NULL,
	"import_id" uuid,
	CONSTRAINT "settlements_amount_check" CHECK ("settlements"."amount" between 1 and 10000000000000),
	CONSTRAINT "settlements_status_check" CHECK ("settlements"."status" in ('claimed', 'confirmed', 'declined', 'withdrawn', 'voided', 'merged')),
	CONSTRAINT "settlements_parties_check" CHECK ("settlements"."from_id" <> "settlements"."to_id")
);
--> statement-breakpoint
CREATE TABLE "feed_clocks" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"clock" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_entries" (
	"user_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"record_type" text NOT NULL,
	"stamp" bigint NOT NULL,
	"is_visible" boolean NOT NULL,
	CONSTRAINT "feed_entries_record_id_record_type_user_id_pk" PRIMARY KEY("record_id","record_type","user_id")
);
--> statement-breakpoint
CREATE TABLE "mutation_results" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"status" smallint NOT NULL,
	"message" text,
	CONSTRAINT "mutation_results_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"project_id" uuid,
	"columns" jsonb NOT NULL,
	CONSTRAINT "boards_scope_check" CHECK (num_nonnulls("boards"."team_id", "boards"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "checklist_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"task_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "checklist_items_scope_check" CHECK (num_nonnulls("checklist_items"."team_id", "checklist_items"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"task_id" uuid NOT NULL,
	"author_id" uuid,
	"body" text NOT NULL,
	"is_rejection" boolean NOT NULL,
	CONSTRAINT "comments_scope_check" CHECK (num_nonnulls("comments"."team_id", "comments"."user_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid,
	"user_id" uuid,
	"board_id" uuid NOT NULL,
	"project_id" uuid,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"column" text NOT NULL,
	"previous_column" text,
	"priority" text NOT NULL,
	"labels" jsonb NOT NULL,
	"assignee_ids" jsonb NOT NULL,
	"due_at" date,
	"remind_at" bigint,
	"status" text NOT NULL,
	"created_by" uuid,
	"finished_by" uuid,
	"submitted_at" bigint,
	"decided_at" bigint,
	"completed_at" bigint,
	"updated_at" bigint NOT NULL,
	CONSTRAINT "tasks_scope_check" CHECK (num_nonnulls("tasks"."team_id", "tasks"."user_id") = 1),
	CONSTRAINT "tasks_priority_check" CHECK ("tasks"."priority" in ('low', 'medium', 'high', 'urgent')),
	CONSTRAINT "tasks_status_check" CHECK ("tasks"."status" in ('open', 'submitted', 'approved', 'rejected', 'done'))
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"email" text,
	"issuer_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"position" integer NOT NULL,
	"removed_at" bigint,
	"reminded_at" jsonb NOT NULL,
	CONSTRAINT "memberships_role_check" CHECK ("memberships"."role" in ('owner', 'manager', 'member', 'viewer')),
	CONSTRAINT "memberships_status_check" CHECK ("memberships"."status" in ('invited', 'active', 'removed'))
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"currency" char(3) NOT NULL,
	"owner_id" uuid NOT NULL,
	"budget_limit" bigint,
	"default_split" jsonb,
	"archived" boolean NOT NULL,
	"sequence" integer NOT NULL,
	"money_sequence" integer NOT NULL,
	CONSTRAINT "teams_kind_check" CHECK ("teams"."kind" in ('household', 'friends', 'business')),
	CONSTRAINT "teams_budget_limit_check" CHECK ("teams"."budget_limit" between 1 and 10000000000000)
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_at" bigint NOT NULL,
	"version" integer NOT NULL,
	"stamps" jsonb NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"currency" char(3) NOT NULL,
	"time_zone" text NOT NULL,
	"muted_topics" text[] NOT NULL,
	"deletion_requested_at" bigint,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_debt_id_debts_id_fk" FOREIGN KEY ("debt_id") REFERENCES "public"."debts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachment_contents" ADD CONSTRAINT "attachment_contents_attachment_id_attachments_id_fk" FOREIGN KEY ("attachment_id") REFERENCES "public"."attachments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_debt_id_debts_id_fk" FOREIGN KEY ("debt_id") REFERENCES "public"."debts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_member_id_memberships_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_alerts" ADD CONSTRAINT "budget_alerts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_alerts" ADD CONSTRAINT "budget_alerts_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_payer_id_memberships_id_fk" FOREIGN KEY ("payer_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_created_by_memberships_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "business_expenses" ADD CONSTRAINT "business_expenses_decided_by_memberships_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_payments" ADD CONSTRAINT "debt_payments_debt_id_debts_id_fk" FOREIGN KEY ("debt_id") REFERENCES "public"."debts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_payments" ADD CONSTRAINT "debt_payments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_signatures" ADD CONSTRAINT "debt_signatures_debt_id_debts_id_fk" FOREIGN KEY ("debt_id") REFERENCES "public"."debts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debt_signatures" ADD CONSTRAINT "debt_signatures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_lender_id_users_id_fk" FOREIGN KEY ("lender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_borrower_id_users_id_fk" FOREIGN KEY ("borrower_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_notes" ADD CONSTRAINT "dispute_notes_debt_id_debts_id_fk" FOREIGN KEY ("debt_id") REFERENCES "public"."debts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispute_notes" ADD CONSTRAINT "dispute_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_created_by_memberships_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contributions" ADD CONSTRAINT "contributions_transaction_id_transactions_id_fk" FOREIGN KEY ("transaction_id") REFERENCES "public"."transactions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_edits" ADD CONSTRAINT "import_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_edits" ADD CONSTRAINT "import_edits_import_id_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."imports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_created_by_memberships_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurrences" ADD CONSTRAINT "recurrences_to_account_id_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_bill_checks" ADD CONSTRAINT "card_bill_checks_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_from_id_memberships_id_fk" FOREIGN KEY ("from_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_to_id_memberships_id_fk" FOREIGN KEY ("to_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_expense_id_expenses_id_fk" FOREIGN KEY ("expense_id") REFERENCES "public"."expenses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_created_by_memberships_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_clocks" ADD CONSTRAINT "feed_clocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_entries" ADD CONSTRAINT "feed_entries_user_id_feed_clocks_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."feed_clocks"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mutation_results" ADD CONSTRAINT "mutation_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checklist_items" ADD CONSTRAINT "checklist_items_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_memberships_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_created_by_memberships_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_finished_by_memberships_id_fk" FOREIGN KEY ("finished_by") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_id_memberships_id_fk" FOREIGN KEY ("id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_issuer_id_memberships_id_fk" FOREIGN KEY ("issuer_id") REFERENCES "public"."memberships"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "accounts_user_id_index" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "transactions_user_id_index" ON "transactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "transactions_account_id_index" ON "transactions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "transactions_category_id_index" ON "transactions" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "transactions_linked_id_index" ON "transactions" USING btree ("linked_id");--> statement-breakpoint
CREATE INDEX "transactions_recurrence_id_index" ON "transactions" USING btree ("recurrence_id");--> statement-breakpoint
CREATE INDEX "transactions_import_id_index" ON "transactions" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "activities_team_id_index" ON "activities" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "activities_debt_id_index" ON "activities" USING btree ("debt_id");--> statement-breakpoint
CREATE INDEX "activities_user_id_index" ON "activities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activities_entity_id_created_at_index" ON "activities" USING btree ("entity_id","created_at");--> statement-breakpoint
CREATE INDEX "activities_actor_id_index" ON "activities" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "attachments_team_id_index" ON "attachments" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "attachments_debt_id_index" ON "attachments" USING btree ("debt_id");--> statement-breakpoint
CREATE INDEX "attachments_user_id_index" ON "attachments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "attachments_parent_id_index" ON "attachments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "attachments_uploaded_by_index" ON "attachments" USING btree ("uploaded_by");--> statement-breakpoint
CREATE UNIQUE INDEX "invite_codes_code_hash_index" ON "invite_codes" USING btree ("code_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_refresh_token_hash_index" ON "sessions" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "budget_alerts_team_id_index" ON "budget_alerts" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "business_expenses_team_id_index" ON "business_expenses" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "business_expenses_project_id_index" ON "business_expenses" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "business_expenses_category_id_index" ON "business_expenses" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "projects_team_id_index" ON "projects" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "categories_team_id_index" ON "categories" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "categories_user_id_index" ON "categories" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "debt_payments_debt_id_index" ON "debt_payments" USING btree ("debt_id");--> statement-breakpoint
CREATE INDEX "debt_payments_created_by_index" ON "debt_payments" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "debt_signatures_debt_id_user_id_index" ON "debt_signatures" USING btree ("debt_id","user_id");--> statement-breakpoint
CREATE INDEX "debt_signatures_user_id_index" ON "debt_signatures" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "debts_lender_id_index" ON "debts" USING btree ("lender_id");--> statement-breakpoint
CREATE INDEX "debts_borrower_id_index" ON "debts" USING btree ("borrower_id");--> statement-breakpoint
CREATE INDEX "debts_due_at_index" ON "debts" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "dispute_notes_debt_id_index" ON "dispute_notes" USING btree ("debt_id");--> statement-breakpoint
CREATE INDEX "dispute_notes_author_id_index" ON "dispute_notes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "expenses_team_id_index" ON "expenses" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "expenses_import_id_index" ON "expenses" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "expenses_category_id_index" ON "expenses" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "expenses_created_by_index" ON "expenses" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "contributions_user_id_index" ON "contributions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "contributions_goal_id_index" ON "contributions" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "contributions_transaction_id_index" ON "contributions" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "goals_user_id_index" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "import_edits_user_id_index" ON "import_edits" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "import_edits_import_id_index" ON "import_edits" USING btree ("import_id");--> statement-breakpoint
CREATE INDEX "imports_user_id_index" ON "imports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "imports_account_id_index" ON "imports" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "holdings_user_id_index" ON "holdings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "holdings_account_id_index" ON "holdings" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "trades_user_id_index" ON "trades" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "trades_holding_id_index" ON "trades" USING btree ("holding_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_index" ON "notifications" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_actor_id_index" ON "notifications" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "recurrences_team_id_index" ON "recurrences" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "recurrences_user_id_index" ON "recurrences" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "recurrences_created_by_index" ON "recurrences" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "recurrences_account_id_index" ON "recurrences" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "recurrences_to_account_id_index" ON "recurrences" USING btree ("to_account_id");--> statement-breakpoint
CREATE INDEX "recurrences_next_date_index" ON "recurrences" USING btree ("next_date") WHERE "recurrences"."pause_reason" is null;--> statement-breakpoint
CREATE INDEX "sent_reminders_sent_at_index" ON "sent_reminders" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "settlements_team_id_index" ON "settlements" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "settlements_from_id_index" ON "settlements" USING btree ("from_id");--> statement-breakpoint
CREATE INDEX "settlements_expense_id_index" ON "settlements" USING btree ("expense_id");--> statement-breakpoint
CREATE INDEX "settlements_import_id_index" ON "settlements" USING btree ("import_id");--> statement-breakpoint
CREATE UNIQUE INDEX "feed_entries_user_id_stamp_index" ON "feed_entries" USING btree ("user_id","stamp");--> statement-breakpoint
CREATE INDEX "boards_team_id_index" ON "boards" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "boards_user_id_index" ON "boards" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "boards_project_id_index" ON "boards" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "checklist_items_team_id_index" ON "checklist_items" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "checklist_items_user_id_index" ON "checklist_items" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "checklist_items_task_id_index" ON "checklist_items" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "comments_team_id_index" ON "comments" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "comments_user_id_index" ON "comments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "comments_task_id_index" ON "comments" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "tasks_team_id_index" ON "tasks" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "tasks_user_id_index" ON "tasks" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tasks_board_id_index" ON "tasks" USING btree ("board_id");--> statement-breakpoint
CREATE INDEX "tasks_project_id_index" ON "tasks" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "tasks_created_by_index" ON "tasks" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "tasks_finished_by_index" ON "tasks" USING btree ("finished_by");--> statement-breakpoint
CREATE INDEX "tasks_remind_at_index" ON "tasks" USING btree ("remind_at") WHERE "tasks"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "invitations_team_id_index" ON "invitations" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_team_id_user_id_index" ON "memberships" USING btree ("team_id","user_id");--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "teams_owner_id_index" ON "teams" USING btree ("owner_id");