from typing import Annotated

from fastapi import APIRouter, Depends

from jaras.auth.dependencies import require_member
from jaras.auth.principals import Member
from jaras.core.context import DatabaseSession
from jaras.core.permissions import Permission
from jaras.preparation.schemas import PrepStats, PrepSuggestions, TodaySummary
from jaras.preparation.statistics import load_prep_stats, load_today_summary
from jaras.preparation.suggestions import load_prep_suggestions

PrepMember = Annotated[Member, Depends(require_member(Permission.ORDERS, Permission.SETTINGS))]
SummaryMember = Annotated[Member, Depends(require_member(Permission.ORDERS, Permission.FINANCE))]

router = APIRouter(tags=["preparation"])


@router.get("/stores/{store_id}/prep-suggestions")
async def get_prep_suggestions(member: PrepMember, session: DatabaseSession) -> PrepSuggestions:
    return PrepSuggestions.model_validate(await load_prep_suggestions(session, member.store_id))


@router.get("/stores/{store_id}/prep-stats")
async def get_prep_stats(member: PrepMember, session: DatabaseSession) -> PrepStats:
    """Compare promised with actual preparation time over the last 14 local days."""
    return await load_prep_stats(session, member)


@router.get("/stores/{store_id}/today-summary")
async def get_today_summary(member: SummaryMember, session: DatabaseSession) -> TodaySummary:
    """Summarize the current day in the store's time zone."""
    return await load_today_summary(session, member)
