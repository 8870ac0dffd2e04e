import jwt
import pytest

from tests.support.database import execute_sql
from tests.support.hunters import PASSWORD, get_refusal, sign_in


def register_account(client, **fields):
    body = {"email": "cy@example.com", "password": PASSWORD, "displayName": "Cy"} | fields
    return client.post("/auth/register", json=body)


def test_registration_returns_a_token_for_an_unconfirmed_account(client):
    response = register_account(client)
    assert response.status_code == 201
    assert response.json()["token_type"] == "bearer"
    assert response.json()["user"]["emailConfirmed"] is False


def test_address_ignores_case_and_surrounding_spaces(client, ann):
    assert sign_in(client, " ANN@Example.com ").json()["user"]["id"] == ann.id


def test_address_can_be_registered_once(client, ann):
    assert get_refusal(register_account(client, email="Ann@example.com")) == (409, "email_taken")


@pytest.mark.parametrize(
    "fields",
    [
        {"email": "cy"},
        {"email": "cy@example.com\r\nBcc: ann@example.com"},
        {"password": "short"},
        {"displayName": "  "},
        {"displayName": "x" * 61},
        {"displayName": "C\x00y"},
    ],
)
def test_invalid_registration_is_refused(client, fields):
    assert get_refusal(register_account(client, **fields)) == (422, "invalid_request")


def test_refusal_does_not_echo_the_password(client):
    assert "s3cret" not in register_account(client, password="s3cret").text


def test_password_counts_beyond_72_bytes(client):
    register_account(client, password="x" * 72 + "a")
    assert sign_in(client, "cy@example.com", "x" * 72 + "b").status_code == 401


def test_wrong_password_and_unknown_address_get_the_same_response(client, ann):
    wrong_password = sign_in(client, ann.email, "not the password")
    unknown_address = sign_in(client, "nobody@example.com")
    assert get_refusal(wrong_password) == (401, "invalid_credentials")
    assert unknown_address.json() == wrong_password.json()


def test_login_limit_is_shared_by_workers(client, second_client, ann, settings):
    for _ in range(settings.login_limit_per_email):
        sign_in(client, ann.email, "not the password")
    response = sign_in(second_client, ann.email)
    assert get_refusal(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= settings.rate_limit_window_s


def test_successful_logins_do_not_reach_the_limit(client, ann, settings):
    attempts = range(settings.login_limit_per_email + 1)
    assert {sign_in(client, ann.email).status_code for _ in attempts} == {200}


def test_sign_in_calls_are_limited_per_ip_address(client, settings):
    settings.auth_limit_per_ip = 2
    responses = [sign_in(client, f"hunter{index}@example.com") for index in range(3)]
    assert [response.status_code for response in responses] == [401, 401, 429]


def test_renewal_extends_the_session_and_keeps_the_old_token_valid(ann, engine):
    execute_sql(engine, "UPDATE auth_sessions SET expires_at = now() + interval '1 day'")
    assert ann.call("POST", "/auth/refresh")["expires_in"] == 180 * 86_400
    assert execute_sql(
        engine, "SELECT expires_at > now() + interval '179 days' FROM auth_sessions"
    )[0][0]
    assert ann.request("GET", "/account").status_code == 200


def test_sign_out_revokes_renewed_tokens_too(ann):
    renewed_token = ann.call("POST", "/auth/refresh")["access_token"]
    ann.call("POST", "/auth/logout")
    ann.token = renewed_token
    assert get_refusal(ann.request("GET", "/account")) == (401, "invalid_token")


def test_sign_out_closes_sockets_on_another_worker(ann, group, second_client):
    socket = ann.connect(group, second_client)
    ann.call("POST", "/auth/logout")
    assert socket.wait_for_close_code() == 4401


def test_sign_out_keeps_other_devices_signed_in(client, ann):
    other_token = sign_in(client, ann.email).json()["access_token"]
    ann.call("POST", "/auth/logout")
    ann.token = other_token
    assert ann.request("GET", "/account").status_code == 200


@pytest.mark.parametrize("fault", ["expired", "wrong secret"])
def test_expired_or_wrongly_signed_token_is_refused(ann, settings, fault):
    claims = jwt.decode(ann.token, options={"verify_signature": False})
    secret = settings.signing_secret.get_secret_value()
    if fault == "expired":
        claims["exp"] = 1
    else:
        secret = secret[::-1]
    ann.token = jwt.encode(claims, jwt.Key.load(secret, "HS256"), "HS256")
    assert get_refusal(ann.request("GET", "/account")) == (401, "invalid_token")
