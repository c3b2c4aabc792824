"""Factories for delivery zones."""

from tests.support.client import read_json


def create_polygon(*vertices):
    """Return a closed GeoJSON Polygon through `vertices`, each [lng, lat]."""
    return {"type": "Polygon", "coordinates": [[*vertices, vertices[0]]]}


# Covers the default store's pin at lat 24.7, lng 46.7.
TRIANGLE = create_polygon([46.6, 24.6], [46.8, 24.6], [46.7, 24.8])
ZONE_DETAILS = {"name": "Al Olaya", "polygon": TRIANGLE, "fee": "5.00", "minOrder": "0.00"}


def create_zone(owner, **overrides):
    return read_json(owner.post(f"{owner.store_path}/zones", **ZONE_DETAILS | overrides))
