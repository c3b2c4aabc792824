import re
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps
from PIL.PngImagePlugin import PngInfo

from tests.support.client import read_error
from tests.support.media import encode_image, post_image, upload_image

SIZE = (80, 40)
RED = (255, 0, 0)
GREY = (128, 128, 128)
RED_IMAGE = Image.new("RGB", SIZE, RED)
BLUE_IMAGE = Image.new("RGB", SIZE, "blue")
GRADIENT_IMAGE = Image.radial_gradient("L")
SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

OPAQUE_CASES = {
    "progressive": (encode_image(RED_IMAGE, "JPEG", progressive=True), RED),
    "cmyk": (encode_image(RED_IMAGE.convert("CMYK"), "JPEG"), RED),
    "greyscale": (encode_image(Image.new("L", SIZE, 128), "JPEG"), GREY),
    "multi_picture": (
        encode_image(RED_IMAGE, "MPO", save_all=True, append_images=[BLUE_IMAGE]),
        RED,
    ),
    "trailing_video": (encode_image(RED_IMAGE, "JPEG") + b"\0\0\0\x18ftypmp42", RED),
    "malformed_exif": (encode_image(RED_IMAGE, "JPEG", exif=b"Exif\0\0malformed"), RED),
    "malformed_profile": (encode_image(RED_IMAGE, "JPEG", icc_profile=b"malformed"), RED),
    "palette": (encode_image(RED_IMAGE.convert("P"), "PNG"), RED),
    "opaque_alpha": (encode_image(RED_IMAGE.convert("RGBA"), "PNG"), RED),
    "animated": (encode_image(RED_IMAGE, "PNG", save_all=True, append_images=[BLUE_IMAGE]), RED),
    "1_bit": (encode_image(Image.new("1", SIZE, 1), "PNG"), (255, 255, 255)),
    "16_bit": (encode_image(Image.new("I;16", SIZE, 0x8000), "PNG"), GREY),
}
TRANSPARENT_CASES = {
    "rgba": encode_image(Image.new("RGBA", SIZE), "PNG"),
    "grey_alpha": encode_image(Image.new("LA", SIZE), "PNG"),
    "palette": encode_image(Image.new("P", SIZE), "PNG", transparency=0),
    "color_key": encode_image(RED_IMAGE, "PNG", transparency=RED),
    "grey_key": encode_image(Image.new("L", SIZE, 7), "PNG", transparency=7),
    "1_bit_key": encode_image(Image.new("1", SIZE), "PNG", transparency=0),
    "16_bit_key": encode_image(Image.new("I;16", SIZE, 0x8000), "PNG", transparency=0x8000),
}
INVALID_CASES = {
    "empty": b"",
    "svg": b"<svg></svg>",
    "gif": encode_image(RED_IMAGE, "GIF"),
    "webp": encode_image(RED_IMAGE, "WEBP"),
    "truncated_jpeg": encode_image(GRADIENT_IMAGE, "JPEG")[:1000],
    "truncated_png": encode_image(GRADIENT_IMAGE, "PNG")[:1000],
}


def round_trip_image(owner, content, **query):
    response = owner.get(upload_image(owner, "product", content=content), **query)
    image = Image.open(BytesIO(response.content))
    assert response.headers["Content-Type"] == image.get_format_mimetype()
    return image


@pytest.mark.parametrize("case", OPAQUE_CASES)
def test_opaque_image_keeps_its_size_and_color(owner, case):
    content, expected_color = OPAQUE_CASES[case]

    image = round_trip_image(owner, content)

    assert (image.format, image.size) == ("JPEG", SIZE)
    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=3)


@pytest.mark.parametrize("case", TRANSPARENT_CASES)
def test_transparency_is_kept(owner, case):
    image = round_trip_image(owner, TRANSPARENT_CASES[case])

    assert image.getchannel("A").getextrema() == (0, 0)


@pytest.mark.parametrize(
    ("image_format", "orientation"), [("PNG", 6), *(("JPEG", value) for value in range(9))]
)
def test_exif_orientation_is_applied(owner, image_format, orientation):
    source = BLUE_IMAGE.copy()
    source.paste(RED, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(source, image_format, exif=exif)

    def find_red_area(image):
        return image.size, image.getchannel("R").point(lambda level: level > 128).getbbox()

    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))
    assert find_red_area(round_trip_image(owner, content)) == find_red_area(expected)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize(("mode", "image_format"), [("RGB", "JPEG"), ("RGBA", "PNG")])
def test_metadata_is_stripped(owner, mode, image_format, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (24.0, 42.0, 0.0)}
    png_info = PngInfo()
    png_info.add_text("Author", "Huda")
    metadata = {"exif": exif, "comment": "Huda", "xmp": b"<xmp/>", "pnginfo": png_info}
    content = encode_image(
        Image.new(mode, SIZE), image_format, icc_profile=SRGB_PROFILE, **metadata
    )

    image = round_trip_image(owner, content, size=size)
    image.load()

    assert [key for key in image.info if not key.startswith("jfif")] == []


def test_color_profile_is_applied(owner):
    swapped_tags = {b"rXYZ": b"bXYZ", b"bXYZ": b"rXYZ"}
    bgr_profile = re.sub(rb"[rb]XYZ", lambda match: swapped_tags[match[0]], SRGB_PROFILE)

    image = round_trip_image(owner, encode_image(BLUE_IMAGE, "PNG", icc_profile=bgr_profile))

    assert image.getpixel((5, 5)) == pytest.approx(RED, abs=3)


@pytest.mark.parametrize(
    ("source_size", "size", "expected"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((3000, 4000), "thumbnail", (240, 320)),
        ((8000, 1), "full", (1600, 1)),
    ],
)
def test_large_image_is_scaled_down(owner, source_size, size, expected):
    content = encode_image(Image.new("RGB", source_size), "JPEG")

    assert round_trip_image(owner, content, size=size).size == expected


def test_large_rotated_multi_picture_photo_is_upright(owner):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = Image.new("RGB", (4032, 3024))
    content = encode_image(photo, "MPO", exif=exif, save_all=True, append_images=[RED_IMAGE])

    assert round_trip_image(owner, content).size == (1200, 1600)


@pytest.mark.parametrize("case", INVALID_CASES)
def test_other_content_is_refused(server, owner, case):
    assert read_error(post_image(owner, "product", INVALID_CASES[case])) == (422, "invalid_image")
    assert server.execute_sql("SELECT url FROM uploads") == []


@pytest.mark.parametrize(
    ("height", "expected"),
    [
        (8000, (200, None)),
        (8001, (422, "image_resolution_too_high")),
        (23_000, (422, "image_resolution_too_high")),
    ],
)
def test_resolution_limit_is_64_megapixels(owner, height, expected):
    content = encode_image(Image.new("1", (8000, height)), "PNG")

    assert read_error(post_image(owner, "product", content)) == expected
