from jaras.core.errors import RequestError


class PolygonRingCountError(RequestError):
    status_code = 422
    code = "polygon_ring_count"


class PolygonNotClosedError(RequestError):
    status_code = 422
    code = "polygon_not_closed"


class PolygonVertexCountError(RequestError):
    status_code = 422
    code = "polygon_vertex_count"


class PolygonZeroAreaError(RequestError):
    status_code = 422
    code = "polygon_zero_area"


class PolygonSelfIntersectionError(RequestError):
    status_code = 422
    code = "polygon_self_intersection"
