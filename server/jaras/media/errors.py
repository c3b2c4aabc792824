from jaras.core.errors import InvalidInputError


class InvalidImageError(InvalidInputError):
    code = "invalid_image"


class ImageResolutionTooHighError(InvalidInputError):
    code = "image_resolution_too_high"


class UnknownUploadError(InvalidInputError):
    code = "unknown_upload"
