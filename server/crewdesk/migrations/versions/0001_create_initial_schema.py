"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.create_table(
        "auth_throttles",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "password_entry",
                "code_entry",
                "code_mail",
                name="throttlescope",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "scope", name=op.f("pk_auth_throttles")),
    )
    op.create_table(
        "contractors",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("week_start_day", sa.SmallInteger(), nullable=False),
        sa.Column("weekend_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("max_overtime_hours_per_week", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "week_start_day BETWEEN 0 AND 6", name=op.f("ck_contractors_week_start_day")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contractors")),
    )
    op.create_table(
        "mail_outbox",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_mail_outbox")),
    )
    op.create_index(
        op.f("ix_mail_outbox_next_attempt_at"), "mail_outbox", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "daily_job_runs",
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("job_name", sa.Text(), nullable=False),
        sa.Column("last_run_date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_daily_job_runs_contractor_id")
        ),
        sa.PrimaryKeyConstraint("contractor_id", "job_name", name=op.f("pk_daily_job_runs")),
    )
    op.create_table(
        "holidays",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_holidays_contractor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holidays")),
        sa.UniqueConstraint("contractor_id", "date", name=op.f("uq_holidays_contractor_id_date")),
    )
    op.create_table(
        "request_counters",
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_request_counters_contractor_id")
        ),
        sa.PrimaryKeyConstraint("contractor_id", name=op.f("pk_request_counters")),
    )
    op.create_table(
        "sites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("client", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_sites_contractor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sites")),
    )
    op.create_index(
        "uq_sites_code", "sites", ["contractor_id", sa.literal_column("lower(code)")], unique=True
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("employee", "approver", "admin", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("employee_number", sa.Text(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited", "active", "disabled", name="userstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("yearly_entitlement", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("requires_one_time_code", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("temporary_password_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("receives_notification_mail", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(full_name||' '||email||' '||employee_number)", persisted=True),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.CheckConstraint("approver_id <> id", name=op.f("ck_users_approver_is_another_user")),
        sa.ForeignKeyConstraint(["approver_id"], ["users.id"], name=op.f("fk_users_approver_id")),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_users_contractor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint(
            "contractor_id", "employee_number", name=op.f("uq_users_contractor_id_employee_number")
        ),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_approver_id"), "users", ["approver_id"], unique=False)
    op.create_index(
        op.f("ix_users_contractor_id_full_name_id"),
        "users",
        ["contractor_id", "full_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_contractor_id_role_full_name_id"),
        "users",
        ["contractor_id", "role", "full_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_contractor_id_status_full_name_id"),
        "users",
        ["contractor_id", "status", "full_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_users_search_text"),
        "users",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "event",
            sa.Enum(
                "user_invited",
                "user_updated",
                "user_deactivated",
                "user_reactivated",
                "password_reset",
                "users_imported",
                "balance_adjusted",
                "entitlements_granted",
                "vacation_cancelled",
                "settings_updated",
                "holiday_added",
                "holiday_updated",
                "holiday_deleted",
                "site_added",
                "site_updated",
                "site_deleted",
                "delegation_added",
                "delegation_deleted",
                name="auditevent",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_name", sa.Text(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed("lower(subject_name)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_audit_entries_contractor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_contractor_id_at_id"),
        "audit_entries",
        ["contractor_id", "at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_search_text"),
        "audit_entries",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "auth_challenges",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "sign_in_code",
                "password_reset_code",
                "set_password",
                name="challengekind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("user_version", sa.Integer(), nullable=True),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("code_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("wrong_entry_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_challenges_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_challenges")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_generation", sa.Integer(), nullable=False),
        sa.Column("last_active_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "candidates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum(
                "applied",
                "screening",
                "offered",
                "hired",
                "dropped",
                name="candidatestage",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "lower(full_name||' '||coalesce(email, '')||' '||coalesce(phone, '')||' '||notes)",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_candidates_contractor_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_candidates_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_candidates")),
        sa.UniqueConstraint("user_id", name=op.f("uq_candidates_user_id")),
    )
    op.create_index(
        op.f("ix_candidates_contractor_id_created_at_id"),
        "candidates",
        ["contractor_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_candidates_contractor_id_stage_created_at_id"),
        "candidates",
        ["contractor_id", "stage", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_candidates_search_text"),
        "candidates",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "delegations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=False),
        sa.Column("delegate_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("approver_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            using="gist",
            name="ex_delegations_overlap",
        ),
        sa.CheckConstraint(
            "approver_id <> delegate_id", name=op.f("ck_delegations_delegate_is_another_user")
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_delegations_date_order")),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_delegations_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["delegate_id"], ["users.id"], name=op.f("fk_delegations_delegate_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delegations")),
    )
    op.create_index(
        op.f("ix_delegations_approver_id"), "delegations", ["approver_id"], unique=False
    )
    op.create_index(
        op.f("ix_delegations_delegate_id"), "delegations", ["delegate_id"], unique=False
    )
    op.create_table(
        "invitations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "queued", "sent", "failed", name="invitationstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undelivered_password_hash", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_invitations_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_invitations")),
    )
    op.create_index(
        "ix_invitations_queue",
        "invitations",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "request_action",
                "timesheet_action",
                "timesheet_missing",
                "document_expiring",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deduplication_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "deduplication_key", name=op.f("uq_notifications_user_id_deduplication_key")
        ),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "vacation",
                "overtime",
                "travel",
                "mobilization",
                "demobilization",
                "insurance",
                name="requesttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "returned",
                "approved",
                "rejected",
                "withdrawn",
                "processed",
                name="requeststatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("number", sa.Integer(), nullable=True),
        sa.Column("processed_ref", sa.Text(), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("days", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column("hours", sa.Numeric(precision=12, scale=2), nullable=True),
        sa.Column(
            "leave_type",
            sa.Enum("annual", "sick", "unpaid", name="leavetype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_requests_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_requests_contractor_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_requests")),
        sa.UniqueConstraint(
            "contractor_id", "number", name=op.f("uq_requests_contractor_id_number")
        ),
    )
    op.create_index(
        "ix_requests_absences",
        "requests",
        ["contractor_id", "start_date", "id", "end_date"],
        unique=False,
        postgresql_where=sa.text("type = 'vacation'"),
    )
    op.create_index(
        op.f("ix_requests_contractor_id_submitted_at_id"),
        "requests",
        ["contractor_id", "submitted_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_contractor_id_type_end_date_start_date"),
        "requests",
        ["contractor_id", "type", "end_date", "start_date"],
        unique=False,
    )
    op.create_index(
        "ix_requests_inbox",
        "requests",
        ["approver_id", "contractor_id"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_index(
        op.f("ix_requests_processed_ref"),
        "requests",
        ["processed_ref"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"processed_ref": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_requests_processing_queue",
        "requests",
        ["contractor_id", "decided_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_requests_site_code",
        "requests",
        [sa.literal_column("lower(payload ->> 'siteCode')")],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_user_id_created_at_id"),
        "requests",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_requests_user_id_type_end_date_start_date"),
        "requests",
        ["user_id", "type", "end_date", "start_date"],
        unique=False,
    )
    op.create_index(
        "ix_requests_vacation_length",
        "requests",
        ["contractor_id", sa.literal_column("(end_date - start_date)")],
        unique=False,
        postgresql_where=sa.text("type = 'vacation'"),
    )
    op.create_table(
        "site_assignments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("site_code", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        postgresql.ExcludeConstraint(
            (sa.column("user_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            using="gist",
            name="ex_site_assignments_overlap",
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_site_assignments_date_order")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_site_assignments_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_site_assignments")),
    )
    op.create_index(
        "ix_site_assignments_site_code",
        "site_assignments",
        [sa.literal_column("lower(site_code)")],
        unique=False,
    )
    op.create_index(
        op.f("ix_site_assignments_user_id_start_date"),
        "site_assignments",
        ["user_id", "start_date"],
        unique=False,
    )
    op.create_table(
        "timesheets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "returned",
                "approved",
                name="timesheetstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("entries", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("total_hours", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["approver_id"], ["users.id"], name=op.f("fk_timesheets_approver_id")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_timesheets_contractor_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_timesheets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timesheets")),
        sa.UniqueConstraint("user_id", "week_start", name=op.f("uq_timesheets_user_id_week_start")),
    )
    op.create_index(
        op.f("ix_timesheets_contractor_id_week_start"),
        "timesheets",
        ["contractor_id", "week_start"],
        unique=False,
    )
    op.create_index(
        "ix_timesheets_inbox",
        "timesheets",
        ["approver_id", "contractor_id"],
        unique=False,
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.create_index(
        "ix_timesheets_site_codes",
        "timesheets",
        [
            sa.literal_column(
                "(lower(jsonb_path_query_array(entries, '$[*].\"siteCode\"')::text)::jsonb)"
            )
        ],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contractor_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("candidate_id", sa.Uuid(), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum(
                "passport",
                "visa",
                "cv",
                "certificate",
                "id",
                "medical",
                "other",
                name="documenttype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("is_for_dependent", sa.Boolean(), nullable=False),
        sa.Column("is_superseded", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(owner_id, candidate_id) = 1", name=op.f("ck_documents_owner_or_candidate")
        ),
        sa.ForeignKeyConstraint(
            ["candidate_id"], ["candidates.id"], name=op.f("fk_documents_candidate_id")
        ),
        sa.ForeignKeyConstraint(
            ["contractor_id"], ["contractors.id"], name=op.f("fk_documents_contractor_id")
        ),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_documents_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_documents_storage_key")),
    )
    op.create_index(op.f("ix_documents_candidate_id"), "documents", ["candidate_id"], unique=False)
    op.create_index(
        "ix_documents_expiry",
        "documents",
        ["contractor_id", "expiry_date", "id"],
        unique=False,
        postgresql_where=sa.text("expiry_date IS NOT NULL AND NOT is_superseded"),
    )
    op.create_index(
        op.f("ix_documents_owner_id_doc_type_uploaded_at_id"),
        "documents",
        ["owner_id", "doc_type", "uploaded_at", "id"],
        unique=False,
    )
    op.create_table(
        "request_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "edit",
                "delete",
                "submit",
                "withdraw",
                "approve",
                "reject",
                "return",
                "resubmit",
                "process",
                "cancel",
                name="action",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_request_actions_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_request_actions_request_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_request_actions")),
    )
    op.create_index(
        op.f("ix_request_actions_request_id_at"),
        "request_actions",
        ["request_id", "at"],
        unique=False,
    )
    op.create_table(
        "timesheet_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("timesheet_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "edit",
                "delete",
                "submit",
                "withdraw",
                "approve",
                "reject",
                "return",
                "resubmit",
                "process",
                "cancel",
                name="action",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_timesheet_actions_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["timesheet_id"], ["timesheets.id"], name=op.f("fk_timesheet_actions_timesheet_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timesheet_actions")),
    )
    op.create_index(
        op.f("ix_timesheet_actions_timesheet_id_at"),
        "timesheet_actions",
        ["timesheet_id", "at"],
        unique=False,
    )
    op.create_table(
        "vacation_ledger",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "entitlement",
                "taken",
                "adjustment",
                name="ledgerkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("days", sa.Numeric(precision=12, scale=2), nullable=False),
        sa.Column("request_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_vacation_ledger_actor_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["requests.id"], name=op.f("fk_vacation_ledger_request_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_vacation_ledger_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vacation_ledger")),
    )
    op.create_index(
        op.f("ix_vacation_ledger_request_id"), "vacation_ledger", ["request_id"], unique=False
    )
    op.create_index(
        op.f("ix_vacation_ledger_user_id_created_at_id"),
        "vacation_ledger",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_vacation_ledger_entitlement",
        "vacation_ledger",
        ["user_id", "year"],
        unique=True,
        postgresql_where=sa.text("kind = 'entitlement'"),
    )
    op.create_index(
        "uq_vacation_ledger_taken",
        "vacation_ledger",
        ["request_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'taken'"),
    )
    op.create_table(
        "attachments",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_attachments_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"],
            ["requests.id"],
            name=op.f("fk_attachments_request_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("request_id", "document_id", name=op.f("pk_attachments")),
    )
    op.create_index(
        op.f("ix_attachments_document_id"), "attachments", ["document_id"], unique=False
    )
    op.create_table(
        "dependents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column(
            "relation",
            sa.Enum("spouse", "child", "parent", name="relation", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_dependents_document_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_dependents_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dependents")),
    )
    op.create_index(op.f("ix_dependents_document_id"), "dependents", ["document_id"], unique=False)
    op.create_index(op.f("ix_dependents_user_id"), "dependents", ["user_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_dependents_user_id"), table_name="dependents")
    op.drop_index(op.f("ix_dependents_document_id"), table_name="dependents")
    op.drop_table("dependents")
    op.drop_index(op.f("ix_attachments_document_id"), table_name="attachments")
    op.drop_table("attachments")
    op.drop_index(
        "uq_vacation_ledger_taken",
        table_name="vacation_ledger",
        postgresql_where=sa.text("kind = 'taken'"),
    )
    op.drop_index(
        "uq_vacation_ledger_entitlement",
        table_name="vacation_ledger",
        postgresql_where=sa.text("kind = 'entitlement'"),
    )
    op.drop_index(op.f("ix_vacation_ledger_user_id_created_at_id"), table_name="vacation_ledger")
    op.drop_index(op.f("ix_vacation_ledger_request_id"), table_name="vacation_ledger")
    op.drop_table("vacation_ledger")
    op.drop_index(op.f("ix_timesheet_actions_timesheet_id_at"), table_name="timesheet_actions")
    op.drop_table("timesheet_actions")
    op.drop_index(op.f("ix_request_actions_request_id_at"), table_name="request_actions")
    op.drop_table("request_actions")
    op.drop_index(op.f("ix_documents_owner_id_doc_type_uploaded_at_id"), table_name="documents")
    op.drop_index(
        "ix_documents_expiry",
        table_name="documents",
        postgresql_where=sa.text("expiry_date IS NOT NULL AND NOT is_superseded"),
    )
    op.drop_index(op.f("ix_documents_candidate_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index("ix_timesheets_site_codes", table_name="timesheets", postgresql_using="gin")
    op.drop_index(
        "ix_timesheets_inbox",
        table_name="timesheets",
        postgresql_where=sa.text("status = 'submitted'"),
    )
    op.drop_index(op.f("ix_timesheets_contractor_id_week_start"), table_name="timesheets")
    op.drop_table("timesheets")
    op.drop_index(op.f("ix_site_assignments_user_id_start_date"), table_name="site_assignments")
    op.drop_index("ix_site_assignments_site_code", table_name="site_assignments")
    op.drop_table("site_assignments")
    op.drop_index(
        "ix_requests_vacation_length",
        table_name="requests",
        postgresql_where=sa.text("type = 'vacation'"),
    )
    op.drop_index(op.f("ix_requests_user_id_type_end_date_start_date"), table_name="requests")
    op.drop_index(op.f("ix_requests_user_id_created_at_id"), table_name="requests")
    op.drop_index("ix_requests_site_code", table_name="requests")
    op.drop_index(
        "ix_requests_processing_queue",
        table_name="requests",
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.drop_index(
        op.f("ix_requests_processed_ref"),
        table_name="requests",
        postgresql_using="gin",
        postgresql_ops={"processed_ref": "gin_trgm_ops"},
    )
    op.drop_index(
        "ix_requests_inbox", table_name="requests", postgresql_where=sa.text("status = 'submitted'")
    )
    op.drop_index(op.f("ix_requests_contractor_id_type_end_date_start_date"), table_name="requests")
    op.drop_index(op.f("ix_requests_contractor_id_submitted_at_id"), table_name="requests")
    op.drop_index(
        "ix_requests_absences", table_name="requests", postgresql_where=sa.text("type = 'vacation'")
    )
    op.drop_table("requests")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread",
        table_name="notifications",
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.drop_table("notifications")
    op.drop_index(
        "ix_invitations_queue",
        table_name="invitations",
        postgresql_where=sa.text("status = 'queued'"),
    )
    op.drop_table("invitations")
    op.drop_index(op.f("ix_delegations_delegate_id"), table_name="delegations")
    op.drop_index(op.f("ix_delegations_approver_id"), table_name="delegations")
    op.drop_table("delegations")
    op.drop_index(
        op.f("ix_candidates_search_text"),
        table_name="candidates",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_candidates_contractor_id_stage_created_at_id"), table_name="candidates")
    op.drop_index(op.f("ix_candidates_contractor_id_created_at_id"), table_name="candidates")
    op.drop_table("candidates")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("auth_challenges")
    op.drop_index(
        op.f("ix_audit_entries_search_text"),
        table_name="audit_entries",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_audit_entries_contractor_id_at_id"), table_name="audit_entries")
    op.drop_table("audit_entries")
    op.drop_index(
        op.f("ix_users_search_text"),
        table_name="users",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_users_contractor_id_status_full_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_contractor_id_role_full_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_contractor_id_full_name_id"), table_name="users")
    op.drop_index(op.f("ix_users_approver_id"), table_name="users")
    op.drop_table("users")
    op.drop_index("uq_sites_code", table_name="sites")
    op.drop_table("sites")
    op.drop_table("request_counters")
    op.drop_table("holidays")
    op.drop_table("daily_job_runs")
    op.drop_index(op.f("ix_mail_outbox_next_attempt_at"), table_name="mail_outbox")
    op.drop_table("mail_outbox")
    op.drop_table("contractors")
    op.drop_table("auth_throttles")
