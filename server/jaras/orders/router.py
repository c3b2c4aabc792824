from fastapi import APIRouter

from jaras.orders.customer_router import router as customer_router
from jaras.orders.staff_router import router as staff_router

router = APIRouter()
router.include_router(staff_router)
router.include_router(customer_router)
