"""Conversion of an uploaded image to a small JPEG without metadata."""

from io import BytesIO

from marshmallow import ValidationError
from PIL import Image, ImageOps

from aisleway.errors import ApiError, ErrorCode

MAX_UPLOAD_BYTES = 2 * 1024 * 1024
MAX_UPLOAD_PIXELS = 4_000_000
UPLOAD_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIZE = (960, 960)
JPEG_QUALITY = 75


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGBA pixels of `content`. Both limits are checked before decoding."""
    size_error = ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE,
        f"photo exceeds {MAX_UPLOAD_BYTES:,} bytes or {MAX_UPLOAD_PIXELS:,} pixels.",
    )
    if len(content) > MAX_UPLOAD_BYTES:
        raise size_error
    try:
        with Image.open(BytesIO(content), formats=UPLOAD_FORMATS) as image:
            if image.width * image.height > MAX_UPLOAD_PIXELS:
                raise Image.DecompressionBombError
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        raise size_error from None
    except Exception:
        # A corrupt file makes Pillow raise OSError, SyntaxError, IndexError and other types.
        raise ValidationError("Not a readable JPEG, PNG or WebP image.", "photo") from None


def encode_photo(content: bytes) -> bytes:
    image = decode_image(content)
    # A new image inherits no EXIF, XMP, ICC profile or comment.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    canvas.thumbnail(MAX_STORED_SIZE)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
