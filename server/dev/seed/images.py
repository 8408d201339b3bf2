import io
from random import Random

from PIL import Image, ImageDraw

SIDE_PIXELS = 504
# (sky, sun, far hills, near hills)
PALETTES = [
    ("#FDE3CF", "#F29D52", "#B5651D", "#6B3410"),
    ("#DCE8FD", "#FFFFFF", "#6F93D8", "#1D459B"),
    ("#FDF0D2", "#F6CB70", "#5FA777", "#0B5D43"),
    ("#FCDFE3", "#FFF4E0", "#C76B86", "#74278A"),
]


def draw_landscape(index: int) -> bytes:
    """Return a PNG that stands in for a page's preview image."""
    random = Random(index)
    sky, sun, *hill_colors = PALETTES[index % len(PALETTES)]
    image = Image.new("RGB", (SIDE_PIXELS, SIDE_PIXELS), sky)
    canvas = ImageDraw.Draw(image)
    canvas.circle((random.randint(130, 370), 150), 70, sun)
    for horizon, color in zip((270, 390), hill_colors, strict=True):
        ridge = [(step * 126, horizon + (-1) ** step * random.randint(15, 60)) for step in range(5)]
        canvas.polygon([*ridge, (SIDE_PIXELS, SIDE_PIXELS), (0, SIDE_PIXELS)], color)
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
