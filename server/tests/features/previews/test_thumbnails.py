import io
import struct

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image, TiffTags
from PIL.ExifTags import Base as ExifTag

from atajo.features.previews.thumbnails import IMAGE_FORMATS, THUMBNAIL_SIZE, create_thumbnail
from tests.features.previews.images import create_image, open_image


def create_inverted_photo(extra_tag, tag_type, value):
    """Return a JPEG with a white left half, whose EXIF asks for a rotation by 180 degrees."""
    entries = [(ExifTag.Orientation, TiffTags.SHORT, b"\3"), (extra_tag, tag_type, value)]
    exif = b"Exif\0\0II*\0" + struct.pack("<IH", 8, len(entries))
    exif += b"".join(struct.pack("<HHI4s", tag, kind, 1, data) for tag, kind, data in entries)
    image = Image.new("RGB", (64, 64))
    image.paste("white", (0, 0, 32, 64))
    output = io.BytesIO()
    image.save(output, "JPEG", exif=exif + bytes(4))
    return output.getvalue()


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_create_thumbnail_returns_square_webp(image_format):
    thumbnail = open_image(create_thumbnail(create_image(image_format=image_format)))

    assert (thumbnail.format, thumbnail.size) == ("WEBP", THUMBNAIL_SIZE)


def test_create_thumbnail_fills_transparency_with_white():
    content = create_image(mode="RGBA", color=(0, 0, 0, 0))

    assert open_image(create_thumbnail(content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(1, 1), (16, 16), (4000, 4000), (8000, 8000)])
def test_create_thumbnail_refuses_size_out_of_range(size):
    assert create_thumbnail(create_image(size, color=0, mode="1")) is None


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", create_image()[:100], create_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "unlisted format"],
)
def test_create_thumbnail_refuses_unreadable_content(content):
    assert create_thumbnail(content) is None


@pytest.mark.filterwarnings("ignore")
@given(st.sampled_from(IMAGE_FORMATS), st.integers(0, 120), st.binary(min_size=1, max_size=4))
def test_create_thumbnail_returns_webp_or_none_for_corrupt_header(image_format, offset, noise):
    content = bytearray(create_image((48, 48), image_format=image_format))
    content[offset : offset + len(noise)] = noise

    thumbnail = create_thumbnail(bytes(content))

    assert thumbnail is None or open_image(thumbnail).format == "WEBP"


@pytest.mark.parametrize(
    ("tag", "tag_type", "value"),
    [
        (ExifTag.ResolutionUnit, TiffTags.SHORT, b"\2"),
        (ExifTag.ResolutionUnit, TiffTags.ASCII, b"2"),
        (ExifTag.XResolution, TiffTags.ASCII, b"7"),
        (ExifTag.YCbCrPositioning, TiffTags.LONG, b"\xff\xff\xff\xff"),
    ],
    ids=["valid", "text for integer", "text for rational", "integer out of range"],
)
def test_create_thumbnail_applies_orientation_beside_any_exif_tag(tag, tag_type, value):
    thumbnail = open_image(create_thumbnail(create_inverted_photo(tag, tag_type, value)))

    assert thumbnail.getpixel((0, 0)) == pytest.approx((0, 0, 0), abs=8)
