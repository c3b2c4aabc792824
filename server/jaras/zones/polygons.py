"""Planar geometry of zone polygons. Positions are (lng, lat), as in GeoJSON."""

from collections.abc import Sequence

from shapely import Point, Polygon

from jaras.zones.errors import (
    PolygonNotClosedError,
    PolygonRingCountError,
    PolygonSelfIntersectionError,
    PolygonVertexCountError,
    PolygonZeroAreaError,
)

MIN_VERTICES = 3
MAX_VERTICES = 50
# Both absorb floating-point error: about 0.1 mm, and about 0.01 square metres.
_BOUNDARY_TOLERANCE_DEGREES = 1e-9
_MIN_AREA_SQUARE_DEGREES = 1e-12

Ring = Sequence[tuple[float, float]]


def validate_polygon(rings: Sequence[Ring]) -> None:
    """Raise a 422 error unless `rings` is one closed, simple ring of 3 to 50 vertices."""
    if len(rings) != 1:
        raise PolygonRingCountError("polygon must have exactly one ring and no holes")
    [ring] = rings
    if ring and ring[0] != ring[-1]:
        raise PolygonNotClosedError("polygon must end with its first position")
    if not MIN_VERTICES <= len(ring) - 1 <= MAX_VERTICES:
        raise PolygonVertexCountError(
            f"polygon must have {MIN_VERTICES} to {MAX_VERTICES} vertices",
            {"min": MIN_VERTICES, "max": MAX_VERTICES},
        )
    polygon = Polygon(ring)
    # The hull, because the signed areas of a self-intersecting ring can also sum to zero.
    if polygon.convex_hull.area < _MIN_AREA_SQUARE_DEGREES:
        raise PolygonZeroAreaError("polygon must have vertices that are not collinear")
    if not polygon.is_valid:
        raise PolygonSelfIntersectionError("polygon must not cross or touch itself")


def covers_point(ring: Ring, lat: float, lng: float) -> bool:
    """Return whether the point is inside `ring` or on its boundary."""
    lngs, lats = zip(*ring, strict=True)
    # The bounding box rejects most zones without the cost of constructing a Polygon.
    if not (min(lngs) <= lng <= max(lngs) and min(lats) <= lat <= max(lats)):
        return False
    return bool(Polygon(ring).dwithin(Point(lng, lat), _BOUNDARY_TOLERANCE_DEGREES))
