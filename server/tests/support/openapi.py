"""The operations of the OpenAPI document, and requests to them.

A request is a dict with the parts `path`, `query` and `body`, each a dict of field values.
"""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from jaras.api import create_api

DOCUMENT = create_api().openapi()
SCHEMAS = DOCUMENT["components"]["schemas"]


def resolve_schema(schema):
    """Follow `$ref`, and select the first alternative of `anyOf`, which is the non-null one."""
    if "$ref" in schema:
        return resolve_schema(SCHEMAS[schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def encode_text(value):
    """Encode `value` for a URL or a form. A lone surrogate becomes invalid UTF-8."""
    return value if isinstance(value, bytes) else str(value).encode(errors="surrogatepass")


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    definition: dict

    def get_parameter_schemas(self, location):
        parameters = self.definition.get("parameters", [])
        return {item["name"]: item["schema"] for item in parameters if item["in"] == location}

    def get_body_content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    def get_part_schemas(self):
        """Return the schema of each part of a request."""
        parts = {
            part: {"properties": self.get_parameter_schemas(part)} for part in ("path", "query")
        }
        for content in self.get_body_content().values():
            parts["body"] = content["schema"]
        return parts

    def send_request(self, caller, request):
        segments = {name: quote(encode_text(value), "") for name, value in request["path"].items()}
        query = urlencode({name: encode_text(value) for name, value in request["query"].items()})
        url = f"{self.path_template.format_map(segments)}?{query}"
        return caller.request(self.method, url, **self._encode_body(request["body"]))

    def _encode_body(self, body):
        if "multipart/form-data" in self.get_body_content() and isinstance(body, dict):
            files = {
                name: ("photo.jpg" if name == "file" else None, encode_text(value))
                for name, value in body.items()
            }
            return {"files": files}
        if self.get_body_content():
            # Unlike httpx's encoder, json.dumps writes NaN and lone surrogates.
            return {"content": json.dumps(body), "headers": {"Content-Type": "application/json"}}
        return {}


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path_template, definition)
    for path_template, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
