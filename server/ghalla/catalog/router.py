from uuid import UUID

from fastapi import APIRouter

from ghalla.catalog import photos
from ghalla.catalog.schemas import PhotoResponse, PhotoUploadRequest
from ghalla.stores.access import AnyMember, CatalogManager

router = APIRouter(tags=["catalog"])


@router.post("/product-photos", status_code=201)
def upload_photo(body: PhotoUploadRequest, caller: CatalogManager) -> PhotoResponse:
    """Store a JPEG. A product record then refers to it by the returned image_key."""
    return photos.save_photo(caller, body.jpeg_base64)


@router.get("/product-photos/{photo_id}")
def get_photo(photo_id: UUID, caller: AnyMember) -> PhotoResponse:
    return photos.get_photo(caller, photo_id)
