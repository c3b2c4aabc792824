import pytest
from websockets.exceptions import ConnectionClosed

from jaras.auth.rate_limits import MAX_ATTEMPTS_PER_ACCOUNT
from tests.support.callers import PASSWORD, sign_in_second_device
from tests.support.client import read_error, read_json
from tests.support.concurrency import run_concurrently
from tests.support.mail import request_reset_code

NEW_PASSWORD = "كلمة مرور جديدة"


def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    return user.post(
        "/auth/change-password", currentPassword=current_password, newPassword=new_password
    )


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
def test_only_the_new_password_signs_in(server, owner, password, expected_status):
    read_json(change_password(owner))

    response = server.anonymous.post("/auth/login", email=owner.email, password=password)

    assert response.status_code == expected_status


def test_wrong_current_password_keeps_the_session(owner):
    assert read_error(change_password(owner, "wrong-password")) == (422, "wrong_password")
    assert owner.get("/me").status_code == 200


def test_short_new_password_is_refused(owner):
    response = change_password(owner, new_password="short")

    assert list(response.json()["details"]["fields"]) == ["newPassword"]


def test_change_revokes_only_other_sessions(server, owner):
    second_device = sign_in_second_device(server, owner)

    change_password(owner)

    assert [device.get("/me").status_code for device in (owner, second_device)] == [200, 401]


def test_change_closes_sockets_of_other_sessions(server, owner):
    with sign_in_second_device(server, owner).open_socket() as socket:
        change_password(owner)

        with pytest.raises(ConnectionClosed, match="4401"):
            socket.receive_frame("pong")


def test_concurrent_sign_in_with_old_password_leaves_no_session(server, owner):
    def sign_in():
        return server.anonymous.post("/auth/login", email=owner.email, password=PASSWORD)

    run_concurrently(lambda: change_password(owner), *[sign_in] * 8)

    assert server.execute_sql("SELECT count(*) FROM user_sessions") == [(1,)]


def test_change_revokes_a_pending_reset_code(server, owner):
    code = request_reset_code(server, owner.email)
    change_password(owner)

    response = server.anonymous.post(
        "/auth/reset-password", email=owner.email, code=code, newPassword=PASSWORD
    )

    assert read_error(response) == (422, "invalid_reset_code")


def test_wrong_passwords_are_rate_limited(owner):
    for _ in range(MAX_ATTEMPTS_PER_ACCOUNT):
        change_password(owner, "wrong-password")

    assert read_error(change_password(owner)) == (429, "rate_limited")
