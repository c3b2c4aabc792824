"""Create requests that are safe to retry."""

from uuid import UUID, uuid4, uuid5

from pydantic import Field

from jaras.core.schemas import Schema


class CreateRequest(Schema):
    request_id: UUID | None = Field(
        default=None,
        exclude=True,
        description="A repeated value returns the resource that it first created.",
    )

    def derive_resource_id(self, parent_id: UUID) -> UUID:
        """Return the new row's primary key, which a retry under `parent_id` derives again."""
        return uuid5(parent_id, str(self.request_id)) if self.request_id else uuid4()
