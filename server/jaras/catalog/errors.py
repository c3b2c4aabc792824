from jaras.core.errors import ConflictError, InvalidInputError


class DiscountPercentTooHighError(InvalidInputError):
    code = "discount_percent_too_high"


class DiscountNotBelowPriceError(InvalidInputError):
    code = "discount_not_below_price"


class DiscountEndsBeforeStartError(InvalidInputError):
    code = "discount_ends_before_start"


class UnknownCategoryError(InvalidInputError):
    code = "unknown_category"


class CategoryNameTakenError(ConflictError):
    code = "category_name_taken"


class CategoriesChangedError(ConflictError):
    code = "categories_changed"


class StockNotTrackedError(ConflictError):
    code = "stock_not_tracked"


class NegativeStockError(ConflictError):
    code = "negative_stock"
