from jaras.auth.models import AuthAttempt, PasswordResetCode, UserSession
from jaras.auth.rate_limits import ATTEMPT_WINDOW
from jaras.core.clock import get_current_time
from jaras.core.context import ServerContext
from jaras.core.pruning import PRUNING_INTERVAL_SECONDS, prune_rows
from jaras.core.scheduler import Job


async def prune_auth_records(context: ServerContext) -> None:
    """Delete expired sessions and reset codes, and attempts that no rate limit counts."""
    database, now = context.database, get_current_time()
    await prune_rows(database, UserSession.id, UserSession.expires_at, now)
    await prune_rows(database, PasswordResetCode.user_id, PasswordResetCode.expires_at, now)
    await prune_rows(database, AuthAttempt.id, AuthAttempt.at, now - ATTEMPT_WINDOW)


AUTH_JOBS = [Job(prune_auth_records, PRUNING_INTERVAL_SECONDS)]
