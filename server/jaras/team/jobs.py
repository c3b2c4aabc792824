from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.pruning import PRUNING_INTERVAL_SECONDS, prune_rows
from jaras.core.scheduler import Job
from jaras.team.models import Invite


async def prune_expired_invites(context: ServerContext) -> None:
    await prune_rows(context.database, Invite.id, Invite.expires_at, get_current_time())


TEAM_JOBS = [Job(prune_expired_invites, PRUNING_INTERVAL_SECONDS)]
