from sqlalchemy import BigInteger, Index, Text, text
from sqlmodel import Field, SQLModel

POINT_SQL = "point(lon, lat)"
# Words are lowercase and state names are capitalized, so one index serves both without collisions.
TERMS_SQL = (
    "array_to_tsvector(string_to_array(search_name, ' '::text)"
    " || array_remove(ARRAY[state], ''::text))"
)


class Place(SQLModel, table=True):
    """`id` is the GNIS feature id, or the negated GeoNames id of a bundled town."""

    __tablename__ = "place"
    __table_args__ = (
        Index("ix_place_point", text(POINT_SQL), postgresql_using="gist"),
        Index("ix_place_terms", text(TERMS_SQL), postgresql_using="gin"),
    )

    id: int = Field(primary_key=True, sa_type=BigInteger, sa_column_kwargs={"autoincrement": False})
    name: str
    search_name: str = Field(index=True, sa_type=Text(collation="C"))
    feature_class: str
    county: str | None
    state: str = Field(sa_type=Text)
    lat: float
    lon: float
    population: int = Field(index=True)


class PlaceWord(SQLModel, table=True):
    """Each word of `Place.search_name`, with the number of places that have it."""

    __tablename__ = "place_word"

    word: str = Field(primary_key=True, sa_type=Text(collation="C"))
    place_count: int


class PlaceImport(SQLModel, table=True):
    """The latest import from each source, so that repeating it can be skipped."""

    __tablename__ = "place_import"

    source: str = Field(primary_key=True)
    digest: str
