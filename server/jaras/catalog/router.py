from fastapi import APIRouter

from jaras.catalog.category_router import router as category_router
from jaras.catalog.customer_router import router as customer_router
from jaras.catalog.product_router import router as product_router

router = APIRouter()
router.include_router(product_router)
router.include_router(category_router)
router.include_router(customer_router)
