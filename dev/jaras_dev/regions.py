"""Writes the app's time zone and currency lists: `dev/python.sh -m jaras_dev.regions`.

Hermes has neither `Intl.supportedValuesOf` nor `Intl.DisplayNames`. The zones and their
coordinates come from the IANA database (tzdata), and the names from Unicode CLDR (Babel).
"""

import json
import re
from importlib.resources import files
from pathlib import Path
from typing import Any

from babel import Locale
from babel.numbers import get_currency_name, get_territory_currencies

OUTPUT_DIRECTORY = Path(__file__).parents[2] / "mobile/constants/generated"
LOCALES = {"en": Locale("en"), "ar": Locale("ar")}
# The IANA database links these CLDR identifiers to another country's zone with the same rules.
UNLINKED_LEGACY_IDS = {
    "Africa/Asmara": "Africa/Asmera",
    "America/Atikokan": "America/Coral_Harbour",
    "Pacific/Chuuk": "Pacific/Truk",
    "Pacific/Pohnpei": "Pacific/Ponape",
}

Record = dict[str, Any]


def read_tzdata_rows(file_name: str) -> list[list[str]]:
    lines = (files("tzdata") / "zoneinfo" / file_name).read_text(encoding="utf-8").splitlines()
    return [line.split() for line in lines if not line.startswith("#")]


def parse_coordinate(iso_6709_text: str) -> dict[str, float]:
    """Parse `+DDMM+DDDMM` or `+DDMMSS+DDDMMSS`, ignoring the seconds."""
    latitude, longitude = re.findall(r"[+-]\d+", iso_6709_text)
    return {"lat": parse_angle(latitude[:5]), "lng": parse_angle(longitude[:6])}


def parse_angle(text: str) -> float:
    degrees = round(int(text[1:-2]) + int(text[-2:]) / 60, 2)
    return -degrees if text.startswith("-") else degrees


def get_city_name(zone_id: str, locale: Locale) -> str:
    # CLDR omits a name that equals the last part of the identifier.
    default_name = zone_id.rpartition("/")[2].replace("_", " ")
    return str(locale.time_zones.get(zone_id, {}).get("city", default_name))


def build_time_zones() -> list[Record]:
    zone_rows = read_tzdata_rows("zone.tab")
    cldr_ids = set(LOCALES["ar"].time_zones)
    # CLDR keeps a renamed zone's first identifier, which phones with older data also accept.
    legacy_ids = cldr_ids - {row[2] for row in zone_rows}
    legacy_id_by_iana_id = UNLINKED_LEGACY_IDS | {
        row[1]: row[2]
        for row in read_tzdata_rows("tzdata.zi")
        if row[0] == "L" and row[2] in legacy_ids
    }
    time_zones = []
    for country, coordinate, iana_id, *_ in zone_rows:
        zone_id = iana_id if iana_id in cldr_ids else legacy_id_by_iana_id.get(iana_id)
        if zone_id is None:
            continue
        time_zones.append(
            {
                "id": zone_id,
                "ianaId": iana_id,
                "city": {
                    language: get_city_name(zone_id, locale) for language, locale in LOCALES.items()
                },
                "country": {
                    language: locale.territories[country] for language, locale in LOCALES.items()
                },
                "center": parse_coordinate(coordinate),
                "currencies": get_territory_currencies(country),
            }
        )
    return time_zones


def build_currencies(time_zones: list[Record]) -> list[Record]:
    codes = {code for time_zone in time_zones for code in time_zone["currencies"]}
    return [
        {
            "code": code,
            "name": {language: get_currency_name(code, locale=language) for language in LOCALES},
        }
        for code in sorted(codes)
    ]


def write_records(file_name: str, records: list[Record]) -> None:
    lines = ",\n".join(json.dumps(record, ensure_ascii=False) for record in records)
    (OUTPUT_DIRECTORY / file_name).write_text(f"[\n{lines}\n]\n", encoding="utf-8")


def write_region_lists() -> None:
    time_zones = build_time_zones()
    write_records("timeZones.json", time_zones)
    write_records("currencies.json", build_currencies(time_zones))


if __name__ == "__main__":
    write_region_lists()
