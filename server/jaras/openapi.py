"""The OpenAPI document: the routes, plus the error codes and the WebSocket frames."""

from collections.abc import Iterator
from functools import reduce
from operator import or_
from typing import Any, TypeVar

from fastapi import FastAPI
from fastapi.openapi.utils import get_openapi
from pydantic import TypeAdapter
from pydantic.json_schema import JsonSchemaMode

from jaras.core.errors import RequestError
from jaras.core.events import Frame
from jaras.realtime.schemas import CLIENT_FRAME_ADAPTER

_REFERENCE = "#/components/schemas/{model}"

BaseT = TypeVar("BaseT")


def build_openapi_document(app: FastAPI) -> dict[str, Any]:
    document = get_openapi(title=app.title, version=app.version, routes=app.routes)
    schemas = document["components"]["schemas"]

    error_codes = {RequestError.code} | {error.code for error in _find_subclasses(RequestError)}
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(error_codes)}

    frame_classes: list[Any] = sorted(_find_subclasses(Frame), key=lambda frame: frame.__name__)
    _add_schema(schemas, "ServerFrame", TypeAdapter(reduce(or_, frame_classes)), "serialization")
    _add_schema(schemas, "ClientFrame", CLIENT_FRAME_ADAPTER, "validation")
    for name in ("ErrorBody", "FrameErrorBody"):
        schemas[name]["properties"]["code"] = {"$ref": _REFERENCE.format(model="ErrorCode")}
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _add_schema(
    schemas: dict[str, Any], name: str, adapter: TypeAdapter[Any], mode: JsonSchemaMode
) -> None:
    schema = adapter.json_schema(ref_template=_REFERENCE, mode=mode)
    for definition_name, definition in schema.pop("$defs", {}).items():
        schemas.setdefault(definition_name, definition)
    schemas[name] = schema


def _find_subclasses(base: type[BaseT]) -> Iterator[type[BaseT]]:
    for subclass in base.__subclasses__():
        yield subclass
        yield from _find_subclasses(subclass)
