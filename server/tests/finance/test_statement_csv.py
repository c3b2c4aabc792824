import codecs

from jaras.finance import statement_csv
from tests.support.callers import create_owner, create_staff
from tests.support.finance import insert_entry, insert_sale


def download_csv(member):
    return member.get(f"{member.store_path}/statement.csv", month="2026-12").raise_for_status()


def read_lines(response):
    return response.content.decode("utf-8-sig").splitlines()


def test_rows_have_local_times_and_running_balance(server, owner, monkeypatch):
    monkeypatch.setattr(statement_csv, "BATCH_SIZE", 3)
    insert_sale(server, owner, "50.00", "2026-11-20T09:00Z")
    insert_sale(server, owner, "1250.00", "2026-11-30T21:05Z")
    insert_entry(server, owner, "payout", "-1000", "2026-12-05T09:00Z")
    insert_entry(server, owner, "adjustment", "2.25", "2026-12-06T09:00Z")
    insert_sale(server, owner, "70.00", "2026-12-31T21:00Z")

    assert read_lines(download_csv(owner)) == [
        "Date,Time,Description,Order number,Amount,Balance,Currency",
        "2026-12-01,,Opening balance,,,45.00,SAR",
        "2026-12-01,00:05,Sale,,1250.00,1295.00,SAR",
        "2026-12-01,00:05,Commission,,-125.00,1170.00,SAR",
        "2026-12-05,12:00,Payout,,-1000.00,170.00,SAR",
        "2026-12-06,12:00,Adjustment,,2.25,172.25,SAR",
        "2026-12-31,,Closing balance,,,172.25,SAR",
    ]


def test_arabic_reader_gets_arabic_labels_and_ascii_numbers(server, owner):
    insert_sale(server, owner, "1250.00", "2026-12-15T09:00Z")

    lines = read_lines(download_csv(create_staff(server, owner, ["finance"], language="ar")))

    assert lines[0].split(",")[0] == "التاريخ"
    assert lines[3].split(",") == ["2026-12-15", "12:00", "عمولة", "", "-125.00", "1125.00", "SAR"]


def test_file_starts_with_byte_order_mark(owner):
    assert download_csv(owner).content.startswith(codecs.BOM_UTF8)


def test_store_details_reach_neither_cells_nor_headers(server, owner):
    response = download_csv(create_owner(server, name='=1+1 "مطعم"', addressText="@SUM(A1)"))

    assert response.content == download_csv(owner).content
    assert response.headers["Content-Disposition"] == 'attachment; filename="statement-2026-12.csv"'
