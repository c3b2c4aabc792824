"""Changes to a store's profile and settings."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from jaras.core.clock import get_current_time
from jaras.core.schemas import apply_changes
from jaras.media.models import MediaPurpose
from jaras.media.references import release_uploads, require_uploads
from jaras.orders.models import OrderCounter
from jaras.stores.errors import CurrencyLockedError
from jaras.stores.locking import lock_store
from jaras.stores.models import Store
from jaras.stores.schemas import StoreUpdate


async def save_store_changes(session: AsyncSession, store_id: UUID, changes: StoreUpdate) -> Store:
    store = await lock_store(session, store_id)
    # Placement takes the same lock, so the first order cannot race with a currency change.
    counter = await session.get_one(OrderCounter, store_id, with_for_update=True)
    if changes.currency not in (None, store.currency) and counter.last_number > 0:
        raise CurrencyLockedError("currency cannot change after the store's first order")
    if "logo_url" in changes.model_fields_set and changes.logo_url != store.logo_url:
        await _replace_logo_reference(session, store, changes.logo_url)
    now = get_current_time()
    if changes.status not in (None, store.get_effective_status(now)):
        store.status, store.status_until = changes.status, None
    if changes.auto_reject_minutes not in (None, store.auto_reject_minutes):
        store.auto_reject_saved_at = now
    apply_changes(store, changes)
    return store


async def _replace_logo_reference(session: AsyncSession, store: Store, url: str | None) -> None:
    if url:
        await require_uploads(session, [url], MediaPurpose.LOGO, store.id)
    if store.logo_url:
        await release_uploads(session, [store.logo_url])
