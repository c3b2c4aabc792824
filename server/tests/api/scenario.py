"""A store that has every kind of resource, so that each operation has a valid request."""

from jaras.core.permissions import Permission
from jaras.finance.invoice_pdfs import get_pdf_path
from jaras.finance.models import Invoice
from tests.support.callers import create_customer, create_owner, create_staff
from tests.support.catalog import create_category, create_product
from tests.support.chat import send_message
from tests.support.client import read_json
from tests.support.finance import create_invoice, insert_sale, post_ledger_entry
from tests.support.hours import create_special_hours
from tests.support.mail import request_reset_code
from tests.support.media import upload_image
from tests.support.notifications import list_alerts, register_device
from tests.support.orders import advance_order, complete_order, create_line, place_order
from tests.support.reviews import post_review
from tests.support.team import create_invite, get_membership_path, list_own_memberships
from tests.support.zones import create_zone


class Scenario:
    def __init__(self, server):
        self.owner = create_owner(server)
        self.staff = create_staff(server, self.owner, Permission)
        self.customer = create_customer(server)
        self._staff_membership_path = get_membership_path(self.staff)
        self._create_settings(server)
        self._create_catalog()
        self._create_orders()
        self._create_ledger(server)

    def set_staff_permissions(self, permissions):
        read_json(self.owner.patch(self._staff_membership_path, permissions=list(permissions)))

    def place_order(self):
        return place_order(self.customer, self.owner, [create_line(self.product, 2)])

    def _create_settings(self, server):
        self.zone = create_zone(self.owner)
        self.special_hours = create_special_hours(self.owner, "2027-03-09")
        self.logo_url = upload_image(self.owner, "logo")
        self.invite = create_invite(self.owner)
        [self.membership] = list_own_memberships(create_staff(server, self.owner, ["orders"]))
        self.reset_code = request_reset_code(server, self.staff.email)
        register_device(self.owner)
        self.staff_device_token = register_device(self.staff)

    def _create_catalog(self):
        self.category = create_category(self.owner, "Wraps")
        self.product = create_product(self.owner, price="123.45", trackStock=True, stockQty=5000)
        self.product_image_url = upload_image(self.owner, "product")

    def _create_orders(self):
        self.new_order = self.place_order()
        [self.order_alert] = list_alerts(self.staff)
        self.preparing_order = advance_order(self.owner, self.place_order(), "preparing")
        self.completed_order = complete_order(self.owner, self.place_order())
        reviewed_order = complete_order(self.owner, self.place_order())
        self.review = read_json(post_review(self.customer, reviewed_order["id"]))
        self.chat_photo_url = upload_image(self.customer, "chat", orderId=self.new_order["id"])
        self.customer_message = send_message(self.customer, self.new_order)
        self.store_message = send_message(self.owner, self.new_order)

    def _create_ledger(self, server):
        # The invoice's figures must differ from every price and from the seconds of a timestamp.
        insert_sale(server, self.owner, "2345.60")
        self.invoice = create_invoice(server, self.owner)
        read_json(post_ledger_entry(server, self.owner.store_id, amount="-765.43"))

        async def mark_rendered(session):
            invoice = await session.get_one(Invoice, self.invoice["id"])
            invoice.render_at = None
            return invoice

        pdf_path = get_pdf_path(server.context.settings, server.run_transaction(mark_rendered))
        pdf_path.parent.mkdir(exist_ok=True)
        pdf_path.write_text(f"%PDF {self.invoice['number']}")
