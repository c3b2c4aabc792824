from fastapi import APIRouter

from jaras.catalog.product_router import router as product_router

router = APIRouter()
router.include_router(product_router)
