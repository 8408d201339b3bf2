import io

from PIL import Image


def create_image(size=(400, 300), color="red", mode="RGB", image_format="PNG", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def open_image(content):
    return Image.open(io.BytesIO(content))
