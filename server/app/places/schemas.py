from pydantic import Field, computed_field

from app.places.states import STATE_CODES
from app.schemas import Schema


class PlaceResponse(Schema):
    name: str
    feature_class: str = Field(description="The GNIS feature class, such as Summit or Stream.")
    county: str | None
    state: str
    lat: float
    lon: float


class RegionPlace(PlaceResponse):
    @computed_field  # type: ignore[prop-decorator]
    @property
    def state_code(self) -> str | None:
        return STATE_CODES.get(self.state)


class RegionPlacesResponse(Schema):
    places: list[RegionPlace]
    truncated: bool = Field(description="Whether the names farthest from the center are left out.")
