from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from aisleway.photos.models import Photo
from dev.client import LONDON
from tests.support import count_rows, create_image, get_invalid_fields


@pytest.fixture
def photo_url(author, record_id):
    return author.upload_photo(record_id, create_image()).json()["photoUrl"]


@pytest.fixture
def upload_and_download(client, author, record_id):
    def upload_and_download(content):
        url = author.upload_photo(record_id, content).json()["photoUrl"]
        return Image.open(BytesIO(client.get(url).content))

    return upload_and_download


def create_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "Phone"
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return exif


def test_search_results_carry_the_photo_url(client, photo_url):
    assert client.search_layouts(LONDON)["layouts"][0]["photoUrl"] == photo_url


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGBA")],
)
def test_upload_is_stored_as_a_small_jpeg(upload_and_download, image_format, mode):
    image = upload_and_download(create_image((1200, 600), image_format, mode))

    assert (image.format, image.size) == ("JPEG", (960, 480))


def test_metadata_is_removed(upload_and_download):
    content = create_image(exif=create_exif(), comment="Home", xmp=b"<x/>", icc_profile=b"profile")

    image = upload_and_download(content)

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_exif_orientation_is_applied(upload_and_download):
    assert upload_and_download(create_image((64, 48), exif=create_exif())).size == (48, 64)


def test_transparency_becomes_white(upload_and_download):
    image = upload_and_download(create_image(image_format="PNG", mode="RGBA"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("filename", "expected_filename"),
    [
        ("shop front.PNG", "shop_front.jpg"),
        ("../../photos/shop.jpg", "photos_shop.jpg"),
        ("店", "storefront.jpg"),
        ("x" * 300 + ".jpg", "x" * 60 + ".jpg"),
    ],
    ids=["space", "path", "non-ASCII", "long"],
)
def test_filename_is_sanitized(author, record_id, filename, expected_filename):
    url = author.upload_photo(record_id, create_image(), filename).json()["photoUrl"]

    assert author.get(url).headers["Content-Disposition"] == f"inline; filename={expected_filename}"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", create_image(image_format="GIF"), create_image((400, 400))[:1500]],
    ids=["empty", "SVG", "GIF", "truncated"],
)
def test_file_that_is_not_a_supported_image_is_refused(author, record_id, content):
    assert get_invalid_fields(author.upload_photo(record_id, content)) == ["photo"]


@pytest.mark.filterwarnings("ignore::UserWarning:PIL", "ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupted_images_give_no_server_error(author, record_id, image_format):
    random = Random(1)
    statuses = set()
    for _ in range(50):
        content = bytearray(create_image(image_format=image_format, exif=create_exif()))
        header_length = min(len(content), 200)
        content[random.randrange(header_length)] = random.randrange(256)
        statuses.add(author.upload_photo(record_id, bytes(content)).status_code)

    assert statuses <= {200, 413, 422}


def test_request_without_a_file_is_refused(author, record_id):
    assert get_invalid_fields(author.put(f"/layouts/{record_id}/photo", json={})) == ["photo"]


@pytest.mark.parametrize(
    ("size", "expected_status"), [((2000, 2000), 200), ((2001, 2000), 413), ((14_000, 14_000), 413)]
)
def test_photo_is_limited_to_4_megapixels(author, record_id, size, expected_status):
    content = create_image(size, "PNG", mode="1")

    assert author.upload_photo(record_id, content).status_code == expected_status


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(2_097_152, 200), (2_097_153, 413), (3_000_000, 413)]
)
def test_photo_is_limited_to_2_mb(author, record_id, byte_count, expected_status):
    content = create_image().ljust(byte_count, b"\0")

    assert author.upload_photo(record_id, content).status_code == expected_status


def test_replacing_the_photo_invalidates_the_old_url(author, record_id, photo_url):
    new_url = author.upload_photo(record_id, create_image()).json()["photoUrl"]

    assert [author.get(url).status_code for url in (photo_url, new_url)] == [404, 200]


def test_refused_upload_keeps_the_current_photo(author, record_id, photo_url):
    author.upload_photo(record_id, b"not an image")

    assert author.get(photo_url).status_code == 200


def test_updating_the_layout_keeps_its_photo(author, record_id, photo_url):
    assert author.update_layout(record_id, storeName="Renamed").json()["photoUrl"] == photo_url


def test_deleting_the_photo_keeps_the_layout(author, record, record_id, photo_url):
    author.delete(f"/layouts/{record_id}/photo")

    assert author.get(f"/layouts/{record_id}").json() == record


def test_unpublishing_deletes_the_photo(app, author, record_id, photo_url):
    author.delete(f"/layouts/{record_id}")

    assert count_rows(app, Photo) == 0
