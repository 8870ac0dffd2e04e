"""Add places and trails"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "place",
        sa.Column("id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("search_name", sa.Text(collation="C"), nullable=False),
        sa.Column("feature_class", sa.String(), nullable=False),
        sa.Column("county", sa.String(), nullable=True),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_place_point", "place", [sa.literal_column("point(lon, lat)")], postgresql_using="gist"
    )
    op.create_index(op.f("ix_place_population"), "place", ["population"])
    op.create_index(op.f("ix_place_search_name"), "place", ["search_name"])
    op.create_index(
        "ix_place_terms",
        "place",
        [
            sa.literal_column(
                "array_to_tsvector(string_to_array(search_name, ' '::text)"
                " || array_remove(ARRAY[state], ''::text))"
            )
        ],
        postgresql_using="gin",
    )
    op.create_table(
        "place_import",
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("digest", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("source"),
    )
    op.create_table(
        "place_word",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column("place_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("word"),
    )
    op.create_table(
        "trail_cell",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
        sa.Column("edges", sa.LargeBinary(), nullable=False),
        sa.Column("vertices", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_trail_cell_box",
        "trail_cell",
        [sa.literal_column("box(point(west, south), point(east, north))")],
        postgresql_using="gist",
    )
    op.create_table(
        "trail_import",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("digest", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("digest"),
    )
    op.create_table(
        "trail_line",
        sa.Column("import_id", sa.Integer(), nullable=False),
        sa.Column("line_index", sa.Integer(), nullable=False),
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.Column("vertices", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["import_id"], ["trail_import.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("import_id", "line_index"),
    )
    op.create_index(op.f("ix_trail_line_cell_id"), "trail_line", ["cell_id"])


def downgrade() -> None:
    for table_name in [
        "trail_line",
        "trail_import",
        "trail_cell",
        "place_word",
        "place_import",
        "place",
    ]:
        op.drop_table(table_name)
