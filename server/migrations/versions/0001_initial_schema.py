"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agents")),
        sa.UniqueConstraint("email", name=op.f("uq_agents_email")),
    )
    op.create_table(
        "applied_supplier_events",
        sa.Column("event_id", sa.Text(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("event_id", name=op.f("pk_applied_supplier_events")),
    )
    op.create_index(
        op.f("ix_applied_supplier_events_received_at"),
        "applied_supplier_events",
        ["received_at"],
        unique=False,
        postgresql_using="brin",
    )
    op.create_table(
        "destinations",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "country",
                "regional",
                "global",
                name="destinationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("iso_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "best_technology",
            sa.Enum("3G", "4G", "5G", name="technology", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("install_before_travel", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_destinations")),
    )
    op.create_table(
        "jobs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("payload", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("priority", sa.SmallInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "done", "failed", name="jobstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        "ix_jobs_due",
        "jobs",
        ["priority", "run_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index("ix_jobs_finished", "jobs", ["status", "finished_at"], unique=False)
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "rejected_supplier_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "malformed",
                "implausibleTime",
                "unknownIccid",
                "unknownPlan",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rejected_supplier_events")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("resend_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("phone_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "es", "ar", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("referral_code", sa.Text(), nullable=False),
        sa.Column("credit_cents", sa.Integer(), nullable=False),
        sa.Column("first_order_used", sa.Boolean(), nullable=False),
        sa.Column("signed_up_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("purchases_suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(phone IS NULL) = (deleted_at IS NOT NULL)", name=op.f("ck_users_phone_until_deleted")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_users_phone_hash")),
        sa.UniqueConstraint("referral_code", name=op.f("uq_users_referral_code")),
    )
    op.create_table(
        "agent_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["agents.id"], name=op.f("fk_agent_sessions_agent_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_agent_sessions")),
    )
    op.create_index(
        op.f("ix_agent_sessions_agent_id"), "agent_sessions", ["agent_id"], unique=False
    )
    op.create_table(
        "alert_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("thresholds", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_alert_settings_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_alert_settings")),
    )
    op.create_table(
        "companions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("claim_token_hash", sa.Text(), nullable=False),
        sa.Column("encrypted_claim_token", sa.LargeBinary(), nullable=False),
        sa.Column("claim_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("claimed_by_user_id", sa.Uuid(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["claimed_by_user_id"], ["users.id"], name=op.f("fk_companions_claimed_by_user_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_companions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companions")),
        sa.UniqueConstraint("claim_token_hash", name=op.f("uq_companions_claim_token_hash")),
    )
    op.create_index(
        op.f("ix_companions_claimed_by_user_id"), "companions", ["claimed_by_user_id"], unique=False
    )
    op.create_index(op.f("ix_companions_phone_hash"), "companions", ["phone_hash"], unique=False)
    op.create_index(op.f("ix_companions_user_id"), "companions", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "esimReady",
                "planAdded",
                "profileReplaced",
                "planStarted",
                "usageThreshold",
                "planDepleted",
                "planExpiring",
                "companionClaimed",
                "companionPlanRefunded",
                "referralCredited",
                "referralReversed",
                "orderRefunded",
                "latePaymentReturned",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("esim_id", sa.Uuid(), nullable=True),
        sa.Column("plan_instance_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("destination_id", sa.Text(), nullable=True),
        sa.Column("companion_name", sa.Text(), nullable=True),
        sa.Column("threshold", sa.Integer(), nullable=True),
        sa.Column("remaining_mb", sa.Integer(), nullable=True),
        sa.Column("validity_days", sa.Integer(), nullable=True),
        sa.Column("has_next_plan", sa.Boolean(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=True),
        sa.Column("credit_cents", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["destinations.id"], name=op.f("fk_notifications_destination_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_page", "notifications", ["user_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(
        "uq_notifications_once_per_plan",
        "notifications",
        ["plan_instance_id", "kind", sa.literal_column("coalesce(threshold, 0)")],
        unique=True,
        postgresql_where=sa.text("plan_instance_id IS NOT NULL"),
    )
    op.create_table(
        "plans",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("data_mb", sa.Integer(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("networks", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("country_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("top_up_allowed", sa.Boolean(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "data_mb > 0 AND validity_days > 0 AND price_cents > 0", name=op.f("ck_plans_positive")
        ),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["destinations.id"], name=op.f("fk_plans_destination_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plans")),
    )
    op.create_index(op.f("ix_plans_destination_id"), "plans", ["destination_id"], unique=False)
    op.create_table(
        "support_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("reply_address", sa.Text(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "locale",
            sa.Enum("en", "de", "fr", "es", "ar", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("order_reference", sa.Text(), nullable=True),
        sa.Column("iccid", sa.Text(), nullable=True),
        sa.Column("device", sa.Text(), nullable=True),
        sa.Column("screenshot_file_name", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_requests_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_requests")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_last_used_at"), "user_sessions", ["last_used_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "esims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=True),
        sa.Column("companion_id", sa.Uuid(), nullable=True),
        sa.Column("companion_name", sa.Text(), nullable=True),
        sa.Column("claimed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("iccid", sa.Text(), nullable=True),
        sa.Column("encrypted_activation", sa.LargeBinary(), nullable=True),
        sa.Column("invalid_profile_count", sa.Integer(), nullable=False),
        sa.Column("replacement_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "replacement_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False
        ),
        sa.Column("installed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("installation_reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_attach_country", sa.Text(), nullable=True),
        sa.Column("last_attach_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["companion_id"], ["companions.id"], name=op.f("fk_esims_companion_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_esims_owner_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_esims")),
        sa.UniqueConstraint("companion_id", name=op.f("uq_esims_companion_id")),
        postgresql_with={"fillfactor": 80},
    )
    op.create_index(op.f("ix_esims_owner_user_id"), "esims", ["owner_user_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("local_reminder_plan_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(op.f("ix_push_tokens_session_id"), "push_tokens", ["session_id"], unique=False)
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "esim_profiles",
        sa.Column("iccid", sa.Text(), nullable=False),
        sa.Column("esim_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["esim_id"], ["esims.id"], name=op.f("fk_esim_profiles_esim_id")),
        sa.PrimaryKeyConstraint("iccid", name=op.f("pk_esim_profiles")),
    )
    op.create_index(op.f("ix_esim_profiles_esim_id"), "esim_profiles", ["esim_id"], unique=False)
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("new", "topup", name="orderkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "paid",
                "failed",
                "cancelled",
                "refundRequested",
                "refunded",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("data_mb", sa.Integer(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_name", sa.Text(), nullable=True),
        sa.Column("esim_id", sa.Uuid(), nullable=True),
        sa.Column("top_up_plan_instance_id", sa.Uuid(), nullable=True),
        sa.Column("subtotal_cents", sa.Integer(), nullable=False),
        sa.Column("discount_cents", sa.Integer(), nullable=False),
        sa.Column("credit_used_cents", sa.Integer(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column(
            "payment_locale",
            sa.Enum("en", "de", "fr", "es", "ar", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("payment_ref", sa.Text(), nullable=True),
        sa.Column("payment_url", sa.Text(), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refund_approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(paid_at IS NOT NULL) = (status IN ('paid', 'refundRequested', 'refunded')) AND (paid_at IS NULL) = (receipt_number IS NULL)",
            name=op.f("ck_orders_receipt_once_paid"),
        ),
        sa.CheckConstraint(
            "total_cents = subtotal_cents - discount_cents - credit_used_cents AND LEAST(subtotal_cents, discount_cents, credit_used_cents, total_cents) >= 0",
            name=op.f("ck_orders_amounts_add_up"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"], ["companions.id"], name=op.f("fk_orders_assignee_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["destinations.id"], name=op.f("fk_orders_destination_id")
        ),
        sa.ForeignKeyConstraint(["esim_id"], ["esims.id"], name=op.f("fk_orders_esim_id")),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_orders_plan_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_orders_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint("payment_ref", name=op.f("uq_orders_payment_ref")),
        sa.UniqueConstraint("receipt_number", name=op.f("uq_orders_receipt_number")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_orders_user_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_orders_refund_queue",
        "orders",
        ["refund_requested_at"],
        unique=False,
        postgresql_where=sa.text("status = 'refundRequested'"),
    )
    op.create_index(
        op.f("ix_orders_user_id_created_at_id"),
        "orders",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_orders_user_id_status_created_at_id"),
        "orders",
        ["user_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_orders_paid_discount_per_user",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("discount_cents > 0 AND paid_at IS NOT NULL"),
    )
    op.create_index(
        "uq_orders_pending_per_user",
        "orders",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "pending_pushes",
        sa.Column("push_token_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_pending_pushes_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["push_token_id"],
            ["push_tokens.id"],
            name=op.f("fk_pending_pushes_push_token_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("push_token_id", "notification_id", name=op.f("pk_pending_pushes")),
    )
    op.create_index(
        op.f("ix_pending_pushes_notification_id"),
        "pending_pushes",
        ["notification_id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agent_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signIn",
                "signOut",
                "lookUp",
                "approveRefund",
                "startRefund",
                "recordPayout",
                "retryDelivery",
                "retryJob",
                "suspendPurchases",
                "allowPurchases",
                "replaceProfile",
                "changeCompanionPhone",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["agent_id"], ["agents.id"], name=op.f("fk_audit_entries_agent_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_audit_entries_order_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_audit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_created_at_id"), "audit_entries", ["created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_user_id_created_at"),
        "audit_entries",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "payouts",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("manual_reference", sa.Text(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payouts_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_payouts")),
    )
    op.create_table(
        "plan_instances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("esim_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_user_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Text(), nullable=False),
        sa.Column("destination_id", sa.Text(), nullable=False),
        sa.Column("country_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("data_mb", sa.Integer(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("top_up_allowed", sa.Boolean(), nullable=False),
        sa.Column("is_top_up", sa.Boolean(), nullable=False),
        sa.Column("package_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "active",
                "depleted",
                "expired",
                "refunded",
                name="planstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("used_mb", sa.Integer(), nullable=False),
        sa.Column("usage_measured_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("usage_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expiry_reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("depleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "ended_at",
            sa.DateTime(timezone=True),
            sa.Computed(
                "CASE WHEN state NOT IN ('queued', 'active') THEN LEAST(depleted_at, expires_at, refunded_at) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(started_at IS NULL AND expires_at IS NULL AND state IN ('queued', 'refunded')) OR (started_at IS NOT NULL AND expires_at IS NOT NULL AND state <> 'queued' AND expires_at - started_at = make_interval(days => validity_days))",
            name=op.f("ck_plan_instances_validity_from_start"),
        ),
        sa.CheckConstraint("used_mb >= 0", name=op.f("ck_plan_instances_usage_not_negative")),
        sa.ForeignKeyConstraint(
            ["buyer_user_id"], ["users.id"], name=op.f("fk_plan_instances_buyer_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["destinations.id"], name=op.f("fk_plan_instances_destination_id")
        ),
        sa.ForeignKeyConstraint(["esim_id"], ["esims.id"], name=op.f("fk_plan_instances_esim_id")),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_plan_instances_order_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["plans.id"], name=op.f("fk_plan_instances_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_plan_instances")),
        sa.UniqueConstraint("order_id", name=op.f("uq_plan_instances_order_id")),
        postgresql_with={"fillfactor": 80},
    )
    op.create_index(
        "ix_plan_instances_by_end", "plan_instances", ["esim_id", "ended_at", "id"], unique=False
    )
    op.create_index(
        "ix_plan_instances_expiry", "plan_instances", ["state", "expires_at"], unique=False
    )
    op.create_index(
        "ix_plan_instances_page", "plan_instances", ["esim_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_plan_instances_undelivered",
        "plan_instances",
        ["buyer_user_id"],
        unique=False,
        postgresql_where=sa.text("delivered_at IS NULL"),
    )
    op.create_table(
        "referrals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("referrer_id", sa.Uuid(), nullable=False),
        sa.Column("referee_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("credit_cents", sa.Integer(), nullable=False),
        sa.Column("waived_cents", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "credited",
                "reversed",
                name="referralstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "(state = 'pending') = (order_id IS NULL)",
            name=op.f("ck_referrals_order_unless_pending"),
        ),
        sa.CheckConstraint("referrer_id <> referee_id", name=op.f("ck_referrals_not_self")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_referrals_order_id")),
        sa.ForeignKeyConstraint(["referee_id"], ["users.id"], name=op.f("fk_referrals_referee_id")),
        sa.ForeignKeyConstraint(
            ["referrer_id"], ["users.id"], name=op.f("fk_referrals_referrer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_referrals")),
        sa.UniqueConstraint("order_id", name=op.f("uq_referrals_order_id")),
        sa.UniqueConstraint("referee_id", name=op.f("uq_referrals_referee_id")),
    )
    op.create_index(
        op.f("ix_referrals_referrer_id_state_created_at_id"),
        "referrals",
        ["referrer_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "credit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "earned",
                "reversed",
                "spent",
                "released",
                "refunded",
                "forfeited",
                name="creditentrykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("balance_cents", sa.Integer(), nullable=False),
        sa.Column("referral_id", sa.Uuid(), nullable=True),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("destination_id", sa.Text(), nullable=True),
        sa.Column("data_mb", sa.Integer(), nullable=True),
        sa.CheckConstraint(
            "CASE WHEN kind IN ('earned', 'released', 'refunded') THEN amount_cents > 0 ELSE amount_cents < 0 END",
            name=op.f("ck_credit_entries_sign_matches_kind"),
        ),
        sa.CheckConstraint(
            "balance_cents >= 0 OR amount_cents > 0 OR kind = 'reversed'",
            name=op.f("ck_credit_entries_only_reversal_overdraws"),
        ),
        sa.ForeignKeyConstraint(
            ["destination_id"], ["destinations.id"], name=op.f("fk_credit_entries_destination_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_credit_entries_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["referral_id"], ["referrals.id"], name=op.f("fk_credit_entries_referral_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_credit_entries_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_credit_entries")),
        sa.UniqueConstraint("order_id", "kind", name=op.f("uq_credit_entries_order_id_kind")),
        sa.UniqueConstraint("referral_id", "kind", name=op.f("uq_credit_entries_referral_id_kind")),
    )
    op.create_index(
        op.f("ix_credit_entries_user_id_created_at_id"),
        "credit_entries",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "usage_readings",
        sa.Column("plan_instance_id", sa.Uuid(), nullable=False),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_mb", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["plan_instance_id"],
            ["plan_instances.id"],
            name=op.f("fk_usage_readings_plan_instance_id"),
        ),
        sa.PrimaryKeyConstraint("plan_instance_id", "measured_at", name=op.f("pk_usage_readings")),
    )


def downgrade() -> None:
    op.drop_table("usage_readings")
    op.drop_table("credit_entries")
    op.drop_table("referrals")
    op.drop_table("plan_instances")
    op.drop_table("payouts")
    op.drop_table("audit_entries")
    op.drop_table("pending_pushes")
    op.drop_table("orders")
    op.drop_table("esim_profiles")
    op.drop_table("push_tokens")
    op.drop_table("esims")
    op.drop_table("user_sessions")
    op.drop_table("support_requests")
    op.drop_table("plans")
    op.drop_table("notifications")
    op.drop_table("companions")
    op.drop_table("alert_settings")
    op.drop_table("agent_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rejected_supplier_events")
    op.drop_table("rate_limit_counters")
    op.drop_table("jobs")
    op.drop_table("destinations")
    op.drop_table("applied_supplier_events")
    op.drop_table("agents")
