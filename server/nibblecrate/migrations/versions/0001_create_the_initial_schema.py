"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("limit_name", sa.Text(), nullable=False),
        sa.Column("subject_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("limit_name", "subject_digest", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "catalog_versions",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_versions")),
    )
    op.create_table(
        "diets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("excluded_food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("excluded_categories", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("excluded_allergens", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_diets")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
    )
    op.create_table(
        "verification_codes",
        sa.Column("email_digest", sa.Text(), nullable=False),
        sa.Column("purpose", sa.String(32), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_digest", "purpose", "code_digest", name=op.f("pk_verification_codes")),
    )
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("parent_pin_hash", sa.Text(), nullable=True),
        sa.Column("pin_failure_count", sa.Integer(), nullable=False),
        sa.Column("pin_locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_families_owner_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_families_owner_user_id")),
    )
    op.create_table(
        "identities",
        sa.Column("provider", sa.String(32), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("proved_email", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identities_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_proved_email"), "identities", ["proved_email"])
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"])
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"])
    op.create_table(
        "foods",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("image_name", sa.Text(), nullable=False),
        sa.Column("aliases", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("represents_allergen", sa.String(32), nullable=True),
        sa.Column("contains_food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("choking_note", sa.Text(), nullable=True),
        sa.Column("is_custom", sa.Boolean(), nullable=False),
        sa.Column("creator_family_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_family_id"], ["families.id"], name=op.f("fk_foods_creator_family_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_foods")),
    )
    op.create_index(op.f("ix_foods_creator_family_id"), "foods", ["creator_family_id"])
    op.create_table(
        "badges",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("food_id", sa.Text(), nullable=True),
        sa.Column("image_name", sa.Text(), nullable=False),
        sa.Column("trivia", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("window_start", sa.Text(), nullable=True),
        sa.Column("window_end", sa.Text(), nullable=True),
        sa.Column("available_from", sa.DateTime(timezone=True), nullable=True),
        sa.Column("available_to", sa.DateTime(timezone=True), nullable=True),
        sa.Column("creator_family_id", sa.Uuid(), nullable=True),
        sa.Column("share_code", sa.Text(), nullable=True),
        sa.Column("image_token", sa.Uuid(), nullable=True),
        sa.Column("image", sa.LargeBinary(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.CheckConstraint("available_from <= available_to", name=op.f("ck_badges_window_is_ordered")),
        sa.ForeignKeyConstraint(
            ["creator_family_id"], ["families.id"], name=op.f("fk_badges_creator_family_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["food_id"], ["foods.id"], name=op.f("fk_badges_food_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_badges")),
        sa.UniqueConstraint("image_token", name=op.f("uq_badges_image_token")),
        sa.UniqueConstraint("share_code", name=op.f("uq_badges_share_code")),
    )
    op.create_index(op.f("ix_badges_creator_family_id"), "badges", ["creator_family_id"])
    op.create_index(op.f("ix_badges_food_id"), "badges", ["food_id"])
    op.create_table(
        "recipes",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=False),
        sa.Column("food_id", sa.Text(), nullable=False),
        sa.Column("meal_type", sa.String(32), nullable=False),
        sa.Column("image_name", sa.Text(), nullable=False),
        sa.Column("ingredients", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("allergens", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("categories", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["food_id"], ["foods.id"], name=op.f("fk_recipes_food_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recipes")),
    )
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_year", sa.Integer(), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("currency_epoch", sa.Integer(), nullable=False),
        sa.Column("avatar_color", sa.Text(), nullable=False),
        sa.Column("balance", sa.BigInteger(), nullable=False),
        sa.Column("lifetime_total", sa.BigInteger(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("target_badge_id", sa.Text(), nullable=True),
        sa.Column("excluded_food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("excluded_categories", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("excluded_allergens", postgresql.ARRAY(sa.String(32), dimensions=1), nullable=False),
        sa.Column("pinned_food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("clean_plate_enabled", sa.Boolean(), nullable=False),
        sa.Column("leaderboard_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("balance >= 0", name=op.f("ck_children_balance_is_not_negative")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_children_family_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["target_badge_id"], ["badges.id"], name=op.f("fk_children_target_badge_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
    )
    op.create_index(op.f("ix_children_family_id"), "children", ["family_id"])
    op.create_index(op.f("ix_children_target_badge_id"), "children", ["target_badge_id"])
    op.create_table(
        "family_badges",
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["badge_id"], ["badges.id"], name=op.f("fk_family_badges_badge_id")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_family_badges_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("family_id", "badge_id", name=op.f("pk_family_badges")),
    )
    op.create_index(op.f("ix_family_badges_badge_id"), "family_badges", ["badge_id"])
    op.create_table(
        "quests",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("badge_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("food_ids", postgresql.ARRAY(sa.Text(), dimensions=1), nullable=False),
        sa.Column("quest_badge_id", sa.Text(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["quest_badge_id"], ["badges.id"], name=op.f("fk_quests_quest_badge_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quests")),
    )
    op.create_table(
        "awards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("badge_id", sa.Text(), nullable=False),
        sa.Column("base_amount", sa.Integer(), nullable=False),
        sa.Column("amount", sa.Integer(), nullable=False),
        sa.Column("rarity", sa.String(32), nullable=False),
        sa.Column("trivia_shown", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("exposure_level", sa.String(32), nullable=True),
        sa.Column("rating", sa.String(32), nullable=True),
        sa.Column("tasting_date", sa.Date(), nullable=False),
        sa.Column("awarded_by", sa.Uuid(), nullable=True),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("currency_epoch", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["awarded_by"], ["users.id"], name=op.f("fk_awards_awarded_by"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["badge_id"], ["badges.id"], name=op.f("fk_awards_badge_id")),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_awards_child_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_awards")),
    )
    op.create_index(op.f("ix_awards_awarded_by"), "awards", ["awarded_by"])
    op.create_index(
        op.f("ix_awards_badge_id_child_id_state_tasting_date"),
        "awards",
        ["badge_id", "child_id", "state", "tasting_date"],
    )
    op.create_index(op.f("ix_awards_child_id_revision"), "awards", ["child_id", "revision"])
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("is_family_owner", sa.Boolean(), nullable=False),
        sa.Column("invited_email", sa.Text(), nullable=True),
        sa.Column("invited_by", sa.Uuid(), nullable=True),
        sa.Column("invite_code_digest", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'invited') = (expires_at IS NOT NULL)", name=op.f("ck_memberships_only_invitations_expire")
        ),
        sa.CheckConstraint(
            "(status = 'invited') = (user_id IS NULL)", name=op.f("ck_memberships_only_invitations_lack_user")
        ),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_memberships_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invited_by"], ["users.id"], name=op.f("fk_memberships_invited_by"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("child_id", "user_id", name=op.f("uq_memberships_child_id_user_id")),
        sa.UniqueConstraint("invite_code_digest", name=op.f("uq_memberships_invite_code_digest")),
    )
    op.create_index(op.f("ix_memberships_invited_by"), "memberships", ["invited_by"])
    op.create_index(op.f("ix_memberships_invited_email"), "memberships", ["invited_email"])
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"])
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("award_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sent_by", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_acknowledged", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_notifications_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["sent_by"], ["users.id"], name=op.f("fk_notifications_sent_by"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("award_id", "user_id", name=op.f("uq_notifications_award_id_user_id")),
    )
    op.create_index(op.f("ix_notifications_child_id"), "notifications", ["child_id"])
    op.create_index(op.f("ix_notifications_sent_by"), "notifications", ["sent_by"])
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"])
    op.create_table(
        "quest_completions",
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("quest_id", sa.Text(), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_quest_completions_child_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("child_id", "quest_id", name=op.f("pk_quest_completions")),
    )
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("image_name", sa.String(32), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("cost > 0", name=op.f("ck_rewards_cost_is_positive")),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_rewards_child_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_index(op.f("ix_rewards_child_id"), "rewards", ["child_id"])
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("reward_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_name", sa.String(32), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("currency", sa.String(32), nullable=False),
        sa.Column("currency_epoch", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_redemptions_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reward_id"], ["rewards.id"], name=op.f("fk_redemptions_reward_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(op.f("ix_redemptions_child_id_revision"), "redemptions", ["child_id", "revision"])
    op.create_index(op.f("ix_redemptions_reward_id"), "redemptions", ["reward_id"])


def downgrade() -> None:
    op.drop_table("redemptions")
    op.drop_table("rewards")
    op.drop_table("quest_completions")
    op.drop_table("notifications")
    op.drop_table("memberships")
    op.drop_table("awards")
    op.drop_table("quests")
    op.drop_table("family_badges")
    op.drop_table("children")
    op.drop_table("recipes")
    op.drop_table("badges")
    op.drop_table("foods")
    op.drop_table("user_sessions")
    op.drop_table("identities")
    op.drop_table("families")
    op.drop_table("verification_codes")
    op.drop_table("users")
    op.drop_table("diets")
    op.drop_table("catalog_versions")
    op.drop_table("attempt_counters")
