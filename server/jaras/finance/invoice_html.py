"""The Arabic and English page from which an invoice's PDF is printed."""

from decimal import Decimal
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_percent, get_currency_name
from jinja2 import Environment, FileSystemLoader, StrictUndefined

from jaras.core.clock import get_local_date
from jaras.finance.models import Invoice

_ASSETS_DIRECTORY = Path(__file__).parent / "assets"


def _format_amount(amount: Decimal) -> str:
    return f"{amount:z,.2f}".replace("-", "\N{MINUS SIGN}")


_ENVIRONMENT = Environment(
    loader=FileSystemLoader(_ASSETS_DIRECTORY), autoescape=True, undefined=StrictUndefined
)
_ENVIRONMENT.globals.update(
    format_amount=_format_amount,
    format_date=format_date,
    format_percent=format_percent,
    get_currency_name=get_currency_name,
    stylesheet_url=(_ASSETS_DIRECTORY / "invoice.css").as_uri(),
)


def render_invoice_html(invoice: Invoice) -> str:
    return _ENVIRONMENT.get_template("invoice.html.jinja").render(
        invoice=invoice,
        issue_date=get_local_date(invoice.issued_at, invoice.timezone),
        commission_base=invoice.sales - invoice.delivery_fees,
    )
