from jaras.core.scheduler import Job
from jaras.finance.invoice_pdfs import render_due_invoices
from jaras.finance.invoicing import issue_due_invoices

FINANCE_JOBS = [
    Job(issue_due_invoices, interval_seconds=300),
    Job(render_due_invoices, interval_seconds=15),
]
