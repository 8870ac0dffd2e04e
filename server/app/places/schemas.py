from pydantic import Field

from app.schemas import Schema


class PlaceResponse(Schema):
    name: str
    feature_class: str = Field(description="The GNIS feature class, such as Summit or Stream.")
    county: str | None
    state: str
    lat: float
    lon: float


class RegionPlace(PlaceResponse):
    state_code: str | None
    search_terms: str = Field(description="The name's normalized words and their abbreviations.")


class RegionPlacesResponse(Schema):
    places: list[RegionPlace]
    truncated: bool = Field(description="Whether the names farthest from the center are left out.")
