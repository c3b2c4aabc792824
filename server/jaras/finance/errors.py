from jaras.core.errors import ConflictError


class InvoicePdfNotReadyError(ConflictError):
    code = "invoice_pdf_not_ready"
