from flask_smorest.fields import Upload
from marshmallow import Schema


class PhotoUploadSchema(Schema):
    photo = Upload(
        required=True,
        metadata={"description": "JPEG, PNG or WebP; at most 2 MB and 4,000,000 pixels."},
    )
