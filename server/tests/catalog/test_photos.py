from base64 import b64decode, b64encode
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from ghalla.catalog import photos
from ghalla.catalog.models import ProductPhoto
from ghalla.catalog.schemas import MAX_PHOTO_BYTES
from ghalla.stores.models import Role
from tests.support.api import read_json
from tests.support.shop import Shop


def build_image(size=(64, 48), image_format="JPEG", **options):
    buffer = BytesIO()
    Image.new("RGB", size, "red").save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_photo(client, content):
    return client.post("/product-photos", {"jpeg_base64": b64encode(content).decode()})


def add_photo(shop, **options):
    return read_json(upload_photo(shop.owner, build_image(**options)))["image_key"]


def fetch_photo(client, image_key):
    return client.get(f"/product-photos/{image_key.removeprefix('photo:')}")


def read_jpeg(response):
    return b64decode(read_json(response)["jpeg_base64"])


def test_cashier_downloads_an_uploaded_photo(shop):
    jpeg = read_jpeg(fetch_photo(shop.add_member(Role.CASHIER), add_photo(shop)))
    assert Image.open(BytesIO(jpeg)).size == (64, 48)


def test_cashier_cannot_upload(shop):
    assert upload_photo(shop.add_member(Role.CASHIER), build_image()).status_code == 403


def test_photo_of_another_store_is_not_found(server, shop):
    assert fetch_photo(Shop.create(server).owner, add_photo(shop)).status_code == 404


def test_metadata_is_removed(shop):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    image_key = add_photo(shop, exif=exif, comment="private")
    assert b"private" not in read_jpeg(fetch_photo(shop.owner, image_key))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"name,price", id="text"),
        pytest.param(build_image(image_format="PNG"), id="png"),
        pytest.param(build_image()[:30], id="truncated header"),
        pytest.param(build_image(size=(640, 640))[:1000], id="truncated pixels"),
        pytest.param(build_image(size=(1025, 8)), id="too wide"),
    ],
)
def test_invalid_image_is_refused(shop, content):
    assert upload_photo(shop.owner, content).json()["code"] == "invalid_photo"


def test_invalid_base64_is_refused(shop):
    response = shop.owner.post("/product-photos", {"jpeg_base64": "صورة"})
    assert response.json()["code"] == "invalid_photo"


def test_file_over_the_size_limit_is_refused(shop):
    content = build_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")
    assert upload_photo(shop.owner, content).status_code == 422


def test_upload_over_the_store_limit_is_refused(shop, monkeypatch):
    monkeypatch.setattr(photos, "MAX_PHOTOS_PER_STORE", 1)
    add_photo(shop)
    assert upload_photo(shop.owner, build_image()).json()["code"] == "too_many_photos"


def test_only_unused_photos_are_deleted_after_the_retention(shop, device, monkeypatch):
    used_key = add_photo(shop)
    device.add_product(image_key=used_key, is_archived=True)
    add_photo(shop)
    monkeypatch.setattr(photos, "UNUSED_PHOTO_RETENTION", timedelta(0))
    new_key = add_photo(shop)
    assert {photo.image_key for photo in shop.list_rows(ProductPhoto)} == {used_key, new_key}
