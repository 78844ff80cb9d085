"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "product_rollups",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column(
            "granularity",
            sa.Enum("day", "month", name="granularity", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("net_sales", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("revenue", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cost_of_goods", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("waste_cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("count_variance", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint(
            "branch_id", "granularity", "start_date", "product_id", name=op.f("pk_product_rollups")
        ),
    )
    op.create_table(
        "rate_limit_windows",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_windows")),
    )
    op.create_table(
        "sales_rollups",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("hour_start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("net_sales", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("cash", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("card", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("invoice_count", sa.Integer(), nullable=False),
        sa.Column("discounts", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("return_count", sa.Integer(), nullable=False),
        sa.Column("returns", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("void_count", sa.Integer(), nullable=False),
        sa.Column("voids", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("invoice_vat", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("credit_note_vat", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint(
            "branch_id",
            "business_date",
            "hour_start",
            "shift_id",
            "issue_date",
            name=op.f("pk_sales_rollups"),
        ),
    )
    op.create_index(
        op.f("ix_sales_rollups_branch_id_issue_date"),
        "sales_rollups",
        ["branch_id", "issue_date"],
        unique=False,
    )
    op.create_index(op.f("ix_sales_rollups_shift_id"), "sales_rollups", ["shift_id"], unique=False)
    op.create_table(
        "sign_in_codes",
        sa.Column("contact", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("contact", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "store_versions",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("store_id", name=op.f("pk_store_versions")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("legal_name_ar", sa.Text(), nullable=False),
        sa.Column("legal_name_en", sa.Text(), nullable=False),
        sa.Column("vat_number", sa.Text(), nullable=False),
        sa.Column("cr_number", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_day_start_hour", sa.Integer(), nullable=False),
        sa.Column("cashier_discount_limit_percent", sa.Integer(), nullable=False),
        sa.Column("label_layouts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("receipt_footer", sa.Text(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("contact", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("contact", name=op.f("uq_users_contact")),
    )
    op.create_table(
        "waste_rollups",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spoiled", "damaged", "expired", name="wastereason", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.PrimaryKeyConstraint(
            "branch_id", "business_date", "product_id", "reason", name=op.f("pk_waste_rollups")
        ),
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "signed_in",
                "sale_voided",
                "sale_returned",
                "discount_given",
                "price_changed",
                "products_imported",
                "purchase_reversed",
                "member_invited",
                "member_changed",
                "store_changed",
                "branch_added",
                "branch_changed",
                "device_registered",
                "device_onboarded",
                "device_renamed",
                "device_retired",
                "invoice_resubmitted",
                "clock_warning",
                "clock_confirmed",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_audit_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_actor_id_occurred_at_id"),
        "audit_entries",
        ["actor_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_branch_id_occurred_at_id"),
        "audit_entries",
        ["branch_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_store_id_action_occurred_at_id"),
        "audit_entries",
        ["store_id", "action", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_store_id_occurred_at_id"),
        "audit_entries",
        ["store_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_table(
        "branches",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("building_number", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("postal_code", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_branches_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_branches")),
    )
    op.create_index(
        op.f("ix_branches_store_id_version"), "branches", ["store_id", "version"], unique=False
    )
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_categories_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_index(
        op.f("ix_categories_store_id_version"), "categories", ["store_id", "version"], unique=False
    )
    op.create_table(
        "former_day_starts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("start_hour", sa.Integer(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_former_day_starts_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_former_day_starts")),
    )
    op.create_index(
        op.f("ix_former_day_starts_store_id"), "former_day_starts", ["store_id"], unique=False
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "declined",
                "active",
                "deactivated",
                name="memberstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "cashier", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("branch_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_members_store_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("user_id", "store_id", name=op.f("uq_members_user_id_store_id")),
    )
    op.create_index(
        op.f("ix_members_store_id_version"), "members", ["store_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_members_user_id"),
        "members",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "product_photos",
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("jpeg", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_product_photos_store_id")
        ),
        sa.PrimaryKeyConstraint("image_key", name=op.f("pk_product_photos")),
    )
    op.create_index(
        op.f("ix_product_photos_store_id_created_at"),
        "product_photos",
        ["store_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "products",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("aliases", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "sell_mode",
            sa.Enum("weight", "unit", name="sellmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("price_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("barcode", sa.Text(), nullable=True),
        sa.Column("plu", sa.Text(), nullable=True),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("is_quick_key", sa.Boolean(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column("reorder_level", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_products_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_products")),
    )
    op.create_index(
        op.f("ix_products_store_id_barcode"), "products", ["store_id", "barcode"], unique=False
    )
    op.create_index(op.f("ix_products_store_id_plu"), "products", ["store_id", "plu"], unique=False)
    op.create_index(
        op.f("ix_products_store_id_version"), "products", ["store_id", "version"], unique=False
    )
    op.create_table(
        "suppliers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("has_purchases", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_suppliers_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suppliers")),
    )
    op.create_index(
        op.f("ix_suppliers_store_id_version"), "suppliers", ["store_id", "version"], unique=False
    )
    op.create_table(
        "branch_prices",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "store", "branch", "branch_today", name="pricescope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_branch_prices_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_branch_prices_store_id")
        ),
        sa.PrimaryKeyConstraint("branch_id", "product_id", "scope", name=op.f("pk_branch_prices")),
    )
    op.create_index(
        op.f("ix_branch_prices_branch_id_version"),
        "branch_prices",
        ["branch_id", "version"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("invoice_prefix", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column(
            "egs_status",
            sa.Enum(
                "pending", "onboarded", "failed", name="egsstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("certificate_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("retired_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_devices_branch_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_devices_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint(
            "store_id", "invoice_prefix", name=op.f("uq_devices_store_id_invoice_prefix")
        ),
    )
    op.create_table(
        "former_roles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "manager", "cashier", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("branch_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_former_roles_member_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_former_roles")),
    )
    op.create_index(op.f("ix_former_roles_member_id"), "former_roles", ["member_id"], unique=False)
    op.create_table(
        "price_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "scope",
            sa.Enum(
                "store", "branch", "branch_today", name="pricescope", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=True),
        sa.Column("is_removal", sa.Boolean(), nullable=False),
        sa.Column("old_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("new_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_price_changes_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_price_changes_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_price_changes_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_price_changes")),
    )
    op.create_index(
        op.f("ix_price_changes_product_id_changed_at"),
        "price_changes",
        ["product_id", "changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_changes_store_id_changed_at"),
        "price_changes",
        ["store_id", "changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_price_changes_store_id_version"),
        "price_changes",
        ["store_id", "version"],
        unique=False,
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("supplier_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "deleted",
                "received",
                "reversed",
                name="purchasestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("invoice_number", sa.Text(), nullable=False),
        sa.Column(
            "vat_mode",
            sa.Enum("none", "inclusive", "exclusive", name="vatmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("net_total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("input_vat", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("original_received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("business_date", sa.Date(), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_purchases_branch_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_purchases_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
    )
    op.create_index(
        op.f("ix_purchases_branch_id_received_at"),
        "purchases",
        ["branch_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_branch_id_status"), "purchases", ["branch_id", "status"], unique=False
    )
    op.create_index(
        op.f("ix_purchases_branch_id_updated_at"),
        "purchases",
        ["branch_id", "updated_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_branch_id_version"), "purchases", ["branch_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_purchases_store_id_business_date"),
        "purchases",
        ["store_id", "business_date"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_store_id_received_at"),
        "purchases",
        ["store_id", "received_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_store_id_reversed_at"),
        "purchases",
        ["store_id", "reversed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_purchases_supplier_id_received_at"),
        "purchases",
        ["supplier_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "stock_counts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_stock_counts_branch_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_counts_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_counts")),
    )
    op.create_index(
        op.f("ix_stock_counts_branch_id_submitted_at"),
        "stock_counts",
        ["branch_id", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "stock_levels",
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("average_cost", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column(
            "recent_receipts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="[]",
            nullable=False,
        ),
        sa.Column("moved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_stock_levels_branch_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_levels_store_id")),
        sa.PrimaryKeyConstraint("branch_id", "product_id", name=op.f("pk_stock_levels")),
    )
    op.create_index(
        op.f("ix_stock_levels_branch_id_version"),
        "stock_levels",
        ["branch_id", "version"],
        unique=False,
    )
    op.create_table(
        "stock_moves",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "sale",
                "return",
                "purchase",
                "purchase_reversal",
                "waste",
                "count_adjust",
                "cost_adjust",
                "transfer_out",
                "transfer_in",
                name="movetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spoiled", "damaged", "expired", name="wastereason", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("reference_id", sa.Uuid(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("posted_version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_stock_moves_branch_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_stock_moves_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stock_moves")),
    )
    op.create_index(
        op.f("ix_stock_moves_branch_id_product_id_occurred_at_id"),
        "stock_moves",
        ["branch_id", "product_id", "occurred_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_moves_store_id_posted_version"),
        "stock_moves",
        ["store_id", "posted_version"],
        unique=False,
    )
    op.create_table(
        "transfers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("source_branch_id", sa.Uuid(), nullable=False),
        sa.Column("destination_branch_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["destination_branch_id"],
            ["branches.id"],
            name=op.f("fk_transfers_destination_branch_id"),
        ),
        sa.ForeignKeyConstraint(
            ["source_branch_id"], ["branches.id"], name=op.f("fk_transfers_source_branch_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_transfers_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transfers")),
    )
    op.create_table(
        "csids",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("issue_index", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum("compliance", "production", name="csidtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("certificate", sa.Text(), nullable=False),
        sa.Column("encrypted_secret", sa.LargeBinary(), nullable=False),
        sa.Column("request_id", sa.Text(), nullable=False),
        sa.Column("is_renewal", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_icv", sa.BigInteger(), nullable=False),
        sa.Column("last_invoice_hash", sa.Text(), nullable=False),
        sa.Column("gap_count", sa.BigInteger(), nullable=False),
        sa.Column("last_gap_invoice_number", sa.Text(), nullable=True),
        sa.Column("next_report_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("held_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_csids_device_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_csids_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_csids")),
    )
    op.create_index(op.f("ix_csids_device_id"), "csids", ["device_id"], unique=False)
    op.create_index(op.f("ix_csids_next_report_at"), "csids", ["next_report_at"], unique=False)
    op.create_table(
        "enrollments",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_enrollments_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_enrollments_member_id")
        ),
        sa.PrimaryKeyConstraint("device_id", "member_id", name=op.f("pk_enrollments")),
    )
    op.create_table(
        "logins",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_logins_device_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_logins_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logins")),
    )
    op.create_index(op.f("ix_logins_device_id"), "logins", ["device_id"], unique=False)
    op.create_index(op.f("ix_logins_user_id"), "logins", ["user_id"], unique=False)
    op.create_table(
        "prior_decisions",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("is_accepted", sa.Boolean(), nullable=False),
        sa.Column("messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_prior_decisions_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_prior_decisions_store_id")
        ),
        sa.PrimaryKeyConstraint("device_id", "document_id", name=op.f("pk_prior_decisions")),
    )
    op.create_table(
        "processed_records",
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("status", sa.Integer(), nullable=False),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.Column("error_message", sa.Text(), nullable=True),
        sa.Column("failed_json", sa.Text(), nullable=True),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_processed_records_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_processed_records_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_processed_records_store_id")
        ),
        sa.PrimaryKeyConstraint("device_id", "id", name=op.f("pk_processed_records")),
    )
    op.create_index(
        op.f("ix_processed_records_store_id_processed_at"),
        "processed_records",
        ["store_id", "processed_at"],
        unique=False,
        postgresql_where=sa.text("error_code IS NOT NULL"),
    )
    op.create_table(
        "purchase_lines",
        sa.Column("purchase_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("carton_count", sa.Integer(), nullable=True),
        sa.Column("price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("previous_average_cost", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("previous_selling_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["purchase_id"], ["purchases.id"], name=op.f("fk_purchase_lines_purchase_id")
        ),
        sa.PrimaryKeyConstraint("purchase_id", "id", name=op.f("pk_purchase_lines")),
    )
    op.create_table(
        "record_flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "code",
            sa.Enum(
                "permission_denied",
                "missing_reference",
                "stale_price",
                "archived_product",
                "closed_shift",
                "negative_stock",
                "chain_gap",
                "totals_mismatch",
                "excess_refund",
                "duplicate_barcode",
                "duplicate_plu",
                "purchase_conflict",
                name="flagcode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reviewed_by", sa.Uuid(), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_record_flags_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_record_flags_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["reviewed_by"], ["members.id"], name=op.f("fk_record_flags_reviewed_by")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_record_flags_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_record_flags")),
    )
    op.create_index(
        op.f("ix_record_flags_store_id_created_at"),
        "record_flags",
        ["store_id", "created_at"],
        unique=False,
        postgresql_where=sa.text("reviewed_at IS NULL"),
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("invoice", "credit_note", name="saletype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("approved_by", sa.Uuid(), nullable=True),
        sa.Column("invoice_number", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("discount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("subtotal", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("vat", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("original_sale_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("is_void", sa.Boolean(), nullable=False),
        sa.Column("posted_version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_sales_branch_id")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_sales_device_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_sales_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
    )
    op.create_index(op.f("ix_sales_original_sale_id"), "sales", ["original_sale_id"], unique=False)
    op.create_index(op.f("ix_sales_shift_id"), "sales", ["shift_id"], unique=False)
    op.create_index(
        op.f("ix_sales_store_id_invoice_number"),
        "sales",
        ["store_id", "invoice_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_store_id_posted_version"),
        "sales",
        ["store_id", "posted_version"],
        unique=False,
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("cashier_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("business_date", sa.Date(), nullable=False),
        sa.Column("opening_cash", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("counted_cash", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("expected_cash", sa.Numeric(precision=20, scale=2), nullable=True),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["branch_id"], ["branches.id"], name=op.f("fk_shifts_branch_id")),
        sa.ForeignKeyConstraint(["cashier_id"], ["members.id"], name=op.f("fk_shifts_cashier_id")),
        sa.ForeignKeyConstraint(["closed_by"], ["members.id"], name=op.f("fk_shifts_closed_by")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_shifts_device_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_shifts_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_store_id"),
        "shifts",
        ["store_id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_shifts_store_id_business_date"),
        "shifts",
        ["store_id", "business_date"],
        unique=False,
    )
    op.create_table(
        "stock_count_lines",
        sa.Column("count_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("counted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("counted_quantity", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("unit_cost", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("variance", sa.Numeric(precision=16, scale=3), nullable=False),
        sa.Column("variance_cost", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_stock_count_lines_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["count_id"], ["stock_counts.id"], name=op.f("fk_stock_count_lines_count_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stock_count_lines_store_id")
        ),
        sa.PrimaryKeyConstraint("count_id", "product_id", name=op.f("pk_stock_count_lines")),
    )
    op.create_index(
        op.f("ix_stock_count_lines_branch_id_product_id_counted_at"),
        "stock_count_lines",
        ["branch_id", "product_id", "counted_at"],
        unique=False,
    )
    op.create_table(
        "waste_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("move_id", sa.BigInteger(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("is_reversed", sa.Boolean(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["move_id"], ["stock_moves.id"], name=op.f("fk_waste_entries_move_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_waste_entries_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_waste_entries")),
    )
    op.create_table(
        "cash_movements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("shift_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("paid_in", "paid_out", name="cashdirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_cash_movements_branch_id")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_cash_movements_member_id")
        ),
        sa.ForeignKeyConstraint(
            ["shift_id"], ["shifts.id"], name=op.f("fk_cash_movements_shift_id")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_cash_movements_store_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cash_movements")),
    )
    op.create_index(
        op.f("ix_cash_movements_shift_id"), "cash_movements", ["shift_id"], unique=False
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("csid_id", sa.Uuid(), nullable=False),
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("type_code", sa.Text(), nullable=False),
        sa.Column("invoice_number", sa.Text(), nullable=False),
        sa.Column("icv", sa.BigInteger(), nullable=False),
        sa.Column("previous_hash", sa.Text(), nullable=False),
        sa.Column("invoice_hash", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("total", sa.Numeric(precision=20, scale=2), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("xml", sa.LargeBinary(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_documents_branch_id")
        ),
        sa.ForeignKeyConstraint(["csid_id"], ["csids.id"], name=op.f("fk_documents_csid_id")),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_documents_device_id")),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_documents_store_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_csid_id_icv"), "documents", ["csid_id", "icv"], unique=False)
    op.create_index(op.f("ix_documents_sale_id"), "documents", ["sale_id"], unique=False)
    op.create_index(
        op.f("ix_documents_store_id_invoice_number"),
        "documents",
        ["store_id", "invoice_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_store_id_issued_at"),
        "documents",
        ["store_id", "issued_at"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("payment_index", sa.Integer(), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("tendered", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column("card_reference", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_payments_sale_id")),
        sa.PrimaryKeyConstraint("sale_id", "payment_index", name=op.f("pk_payments")),
    )
    op.create_table(
        "refund_claims",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_refund_claims_device_id")
        ),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_refund_claims_sale_id")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_refund_claims_store_id")
        ),
        sa.PrimaryKeyConstraint("sale_id", name=op.f("pk_refund_claims")),
    )
    op.create_table(
        "sale_lines",
        sa.Column("sale_id", sa.Uuid(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column(
            "sell_mode",
            sa.Enum("weight", "unit", name="sellmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("quantity", sa.Numeric(precision=10, scale=3), nullable=False),
        sa.Column("unit_price", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("discount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("cart_discount_share", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("net_amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("original_line_index", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_sale_lines_sale_id")),
        sa.PrimaryKeyConstraint("sale_id", "line_index", name=op.f("pk_sale_lines")),
    )
    op.create_table(
        "token_pairs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("login_id", sa.Uuid(), nullable=False),
        sa.Column("session_token_hash", sa.Text(), nullable=False),
        sa.Column("refresh_token_hash", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["login_id"], ["logins.id"], name=op.f("fk_token_pairs_login_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_pairs")),
        sa.UniqueConstraint("refresh_token_hash", name=op.f("uq_token_pairs_refresh_token_hash")),
        sa.UniqueConstraint("session_token_hash", name=op.f("uq_token_pairs_session_token_hash")),
    )
    op.create_index(op.f("ix_token_pairs_login_id"), "token_pairs", ["login_id"], unique=False)
    op.create_table(
        "submissions",
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("branch_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("csid_id", sa.Uuid(), nullable=False),
        sa.Column("arrival_index", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("effective_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "reported", "rejected", name="zatcastate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("messages", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("awaited_invoice_number", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "fault",
            sa.Enum(
                "zatca_unavailable",
                "invalid_credentials",
                "document_too_large",
                "configuration",
                name="reportingfault",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_resubmission_requested", sa.Boolean(), nullable=False),
        sa.Column("is_replaced", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["branch_id"], ["branches.id"], name=op.f("fk_submissions_branch_id")
        ),
        sa.ForeignKeyConstraint(["csid_id"], ["csids.id"], name=op.f("fk_submissions_csid_id")),
        sa.ForeignKeyConstraint(
            ["device_id"], ["devices.id"], name=op.f("fk_submissions_device_id")
        ),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_submissions_document_id")
        ),
        sa.ForeignKeyConstraint(["store_id"], ["stores.id"], name=op.f("fk_submissions_store_id")),
        sa.PrimaryKeyConstraint("document_id", name=op.f("pk_submissions")),
    )
    op.create_index(
        op.f("ix_submissions_awaited_invoice_number"),
        "submissions",
        ["awaited_invoice_number"],
        unique=False,
        postgresql_where=sa.text("awaited_invoice_number IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_submissions_csid_id_arrival_index"),
        "submissions",
        ["csid_id", "arrival_index"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        op.f("ix_submissions_device_id_version"),
        "submissions",
        ["device_id", "version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_submissions_store_id_state_effective_at"),
        "submissions",
        ["store_id", "state", "effective_at"],
        unique=False,
    )
