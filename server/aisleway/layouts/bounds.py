from dataclasses import dataclass, replace
from typing import Self


@dataclass(frozen=True)
class Bounds:
    """A box in degrees, edges included. `min_lon > max_lon` crosses the antimeridian."""

    min_lat: float
    min_lon: float
    max_lat: float
    max_lon: float

    @property
    def crosses_antimeridian(self) -> bool:
        return self.min_lon > self.max_lon

    @property
    def width(self) -> float:
        return self.max_lon - self.min_lon + (360 if self.crosses_antimeridian else 0)

    @property
    def height(self) -> float:
        return self.max_lat - self.min_lat

    def split_at_antimeridian(self) -> list[Self]:
        if self.crosses_antimeridian:
            return [replace(self, max_lon=180.0), replace(self, min_lon=-180.0)]
        return [self]
