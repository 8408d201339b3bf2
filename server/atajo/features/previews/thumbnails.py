import io
import struct
from contextlib import suppress
from threading import BoundedSemaphore

from PIL import Image, ImageOps

# The app's 56-point tile at three pixels per point.
THUMBNAIL_SIZE = (168, 168)
MAX_PIXEL_COUNT = 12_000_000
# Anything smaller is a tracking pixel, or an icon too small to upscale.
MIN_SIDE_PIXELS = 32
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "ICO"]
# A decoded image of MAX_PIXEL_COUNT takes 48 MB per copy, so few threads may decode at once.
DECODER_SEMAPHORE = BoundedSemaphore(2)

# Pillow refuses twice this many pixels, also in a frame that it decodes while opening an icon.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT


def create_thumbnail(content: bytes) -> bytes | None:
    """Return a square WebP, or None if `content` is not a usable image."""
    try:
        with DECODER_SEMAPHORE, Image.open(io.BytesIO(content), formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT or min(image.size) < MIN_SIDE_PIXELS:
                return None
            image.draft("RGB", THUMBNAIL_SIZE)
            apply_exif_orientation(image)
            tile = ImageOps.fit(image.convert("RGBA"), THUMBNAIL_SIZE)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None
    # Icons are often dark on transparent, which would vanish in the dark theme.
    opaque_tile = Image.alpha_composite(Image.new("RGBA", THUMBNAIL_SIZE, "white"), tile)
    output = io.BytesIO()
    opaque_tile.convert("RGB").save(output, "WEBP", quality=80)
    return output.getvalue()


def apply_exif_orientation(image: Image.Image) -> None:
    """Pillow rotates `image` and then rewrites its EXIF, which fails on a tag of the wrong type."""
    with suppress(TypeError, AttributeError, struct.error):
        ImageOps.exif_transpose(image, in_place=True)
