"""The metadata of every table. Importing a models module registers its tables."""

# ruff: noqa: F401
import jaras.auth.models
import jaras.catalog.models
import jaras.chat.models
import jaras.customers.models
import jaras.finance.models
import jaras.hours.models
import jaras.media.models
import jaras.notifications.models
import jaras.orders.models
import jaras.preparation.models
import jaras.reviews.models
import jaras.stores.models
import jaras.team.models
import jaras.zones.models
from jaras.core.models import Model

METADATA = Model.metadata
