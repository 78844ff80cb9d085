"""Product photos. They are stored in PostgreSQL, so that one backup covers them."""

from base64 import b64decode, b64encode
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile
from sqlalchemy import delete, exists, func, select

from ghalla.catalog.models import Product, ProductPhoto
from ghalla.catalog.schemas import PhotoResponse
from ghalla.clock import get_current_time
from ghalla.errors import ConflictError, InvalidInputError, NotFoundError
from ghalla.stores.access import Caller
from ghalla.stores.versioning import lock_store

MAX_SIDE_PIXELS = 1024
MAX_PHOTOS_PER_STORE = 2000
JPEG_QUALITY = 80
# The product edit that refers to a photo can reach the server long after the upload.
UNUSED_PHOTO_RETENTION = timedelta(days=30)


def save_photo(caller: Caller, jpeg_base64: str) -> PhotoResponse:
    jpeg = _encode_jpeg(_decode_jpeg(jpeg_base64))
    lock_store(caller.session, caller.store_id)
    _delete_unused_photos(caller)
    _check_photo_count(caller)
    photo = ProductPhoto(
        store_id=caller.store_id,
        image_key=_build_image_key(uuid4()),
        jpeg=jpeg,
        created_at=get_current_time(),
    )
    caller.session.add(photo)
    return _build_response(photo)


def get_photo(caller: Caller, photo_id: UUID) -> PhotoResponse:
    statement = caller.select_rows(ProductPhoto).filter_by(image_key=_build_image_key(photo_id))
    photo = caller.session.scalar(statement)
    if photo is None:
        raise NotFoundError("ProductPhoto", photo_id)
    return _build_response(photo)


def _build_image_key(photo_id: UUID) -> str:
    return f"photo:{photo_id}"


def _build_response(photo: ProductPhoto) -> PhotoResponse:
    return PhotoResponse(image_key=photo.image_key, jpeg_base64=b64encode(photo.jpeg).decode())


def _decode_jpeg(jpeg_base64: str) -> Image.Image:
    try:
        # Reads only the header, so the dimensions are checked before any pixel is decoded.
        image = JpegImageFile(BytesIO(b64decode(jpeg_base64, validate=True)))
        if max(image.size) > MAX_SIDE_PIXELS:
            message = f"size={image.size} exceeds {MAX_SIDE_PIXELS} pixels per side"
            raise InvalidInputError("invalid_photo", message)
        return ImageOps.exif_transpose(image).convert("RGB")
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError("invalid_photo", "jpeg_base64 is not a JPEG image") from error


def _encode_jpeg(image: Image.Image) -> bytes:
    """Write only the pixels, without metadata such as the GPS position."""
    image.info.clear()
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def _delete_unused_photos(caller: Caller) -> None:
    is_used = exists().where(
        Product.store_id == caller.store_id, Product.image_key == ProductPhoto.image_key
    )
    caller.session.execute(
        delete(ProductPhoto).where(
            ProductPhoto.store_id == caller.store_id,
            ProductPhoto.created_at < get_current_time() - UNUSED_PHOTO_RETENTION,
            ~is_used,
        )
    )


def _check_photo_count(caller: Caller) -> None:
    statement = select(func.count()).where(ProductPhoto.store_id == caller.store_id)
    photo_count = caller.session.scalars(statement).one()
    if photo_count >= MAX_PHOTOS_PER_STORE:
        raise ConflictError("too_many_photos", f"photo_count={photo_count} is the store's limit")
