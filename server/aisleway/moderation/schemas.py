from marshmallow import fields, validate

from aisleway.fields import CamelCaseSchema, NormalizedText


class ReportInputSchema(CamelCaseSchema):
    reason = fields.String(
        required=True, validate=validate.OneOf(["inaccurate", "offensive", "spam", "other"])
    )
    details = NormalizedText(validate=validate.Length(max=500))
