import pytest

from app.auth.magic_links import MAX_ATTEMPTS_PER_CODE, MAX_CODE_ATTEMPTS_PER_DAY
from tests.support.concurrency import run_concurrently
from tests.support.database import execute_sql
from tests.support.hunters import get_refusal, sign_in

INVALID_LINK = (401, "invalid_magic_link")


@pytest.fixture
def link(ann, client, smtp):
    """The token and code of a magic link that Ann requested after confirming her address."""
    ann.confirm_email()
    client.post("/auth/magic", json={"email": ann.email})
    return smtp.take_magic_link(ann.email)


def verify_token(client, token):
    return client.post("/auth/verify", json={"token": token})


def verify_code(client, code, email="ann@example.com"):
    return client.post("/auth/verify", json={"email": email, "verificationCode": code})


def test_link_signs_in(client, ann, link):
    assert verify_token(client, link[0]).json()["user"]["id"] == ann.id


def test_code_signs_in_when_typed_with_spaces(client, ann, link):
    assert verify_code(client, f" {link[1][:3]} {link[1][3:]}").json()["user"]["id"] == ann.id


def test_link_works_once_under_concurrent_requests(client, link):
    responses = run_concurrently([lambda: verify_token(client, link[0])] * 5)
    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401, 401]


def test_using_the_code_ends_the_link(client, link):
    verify_code(client, link[1])
    assert get_refusal(verify_token(client, link[0])) == INVALID_LINK


def test_new_link_replaces_the_old_one(client, ann, smtp, link):
    client.post("/auth/magic", json={"email": ann.email})
    smtp.take_message(ann.email)
    assert get_refusal(verify_token(client, link[0])) == INVALID_LINK


def test_link_and_code_expire_after_15_minutes(client, engine, link):
    execute_sql(engine, "UPDATE magic_links SET expires_at = expires_at - interval '15 minutes'")
    assert get_refusal(verify_token(client, link[0])) == INVALID_LINK
    assert get_refusal(verify_code(client, link[1])) == INVALID_LINK


def test_link_and_code_are_stored_hashed(engine, link):
    [(token_hash, code_hash)] = execute_sql(engine, "SELECT token_hash, code_hash FROM magic_links")
    assert link[0] not in token_hash
    assert len(code_hash) == 64


def test_wrong_codes_disable_the_code_but_not_the_link(client, link):
    for _ in range(MAX_ATTEMPTS_PER_CODE):
        verify_code(client, "0")
    assert get_refusal(verify_code(client, link[1])) == INVALID_LINK
    assert verify_token(client, link[0]).status_code == 200


def test_code_attempts_have_a_daily_limit(client):
    for _ in range(MAX_CODE_ATTEMPTS_PER_DAY):
        assert get_refusal(verify_code(client, "0")) == INVALID_LINK
    assert verify_code(client, "0").status_code == 429


@pytest.mark.parametrize("email", ["ann@example.com", "nobody@example.com"])
def test_known_and_unknown_addresses_get_the_same_responses(client, ann, settings, email):
    limit = settings.mail_limit_per_email
    responses = [client.post("/auth/magic", json={"email": email}) for _ in range(limit + 1)]
    assert [response.status_code for response in responses] == [202] * limit + [429]


def test_registrant_confirms_without_losing_the_password(client, ann):
    ann.confirm_email()
    assert sign_in(client, ann.email).json()["user"]["emailConfirmed"] is True


def test_owner_of_the_address_ends_the_registrants_access(client, smtp, ann, group):
    socket = ann.connect(group)
    verify_token(client, smtp.take_magic_link(ann.email)[0])
    assert socket.wait_for_close_code() == 4401
    assert ann.request("GET", "/account").status_code == 401
    assert sign_in(client, ann.email).status_code == 401


def test_owner_of_the_address_starts_hidden_in_the_registrants_groups(
    client, smtp, ann, bob, group
):
    verify_token(client, smtp.take_magic_link(ann.email)[0])
    assert bob.read_member(group, ann)["hidden"] is True


def test_link_for_a_confirmed_account_keeps_other_devices_and_the_password(client, ann, link):
    verify_token(client, link[0])
    assert ann.request("GET", "/account").status_code == 200
    assert sign_in(client, ann.email).status_code == 200
