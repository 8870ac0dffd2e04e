import uuid

from app.cleanup import delete_expired_data
from tests.support.database import execute_sql
from tests.support.jobs import run_jobs


def test_only_expired_sessions_are_deleted(ann, bob, engine, settings):
    execute_sql(engine, f"UPDATE auth_sessions SET expires_at = now() WHERE user_id = '{ann.id}'")
    run_jobs(settings, delete_expired_data)
    assert execute_sql(engine, "SELECT user_id::text FROM auth_sessions") == [(bob.id,)]


def test_only_unreferenced_plan_files_are_deleted(ann, group, settings):
    plan = ann.share_plan(group).json()
    orphan_directory = settings.plan_directory / str(uuid.uuid4())
    orphan_directory.mkdir()
    (orphan_directory / "orphan.gpx").touch()
    run_jobs(settings, delete_expired_data)
    assert [path.stem for path in settings.plan_directory.rglob("*.gpx")] == [f"{plan['id']}-1"]


def test_old_open_alert_keeps_its_position(ann, group, settings):
    ann.call("POST", f"{group['path']}/sos", {"lat": 35.2, "lon": -111.6, "ageMs": 1e12})
    run_jobs(settings, delete_expired_data)
    assert ann.call("GET", f"{group['path']}/sos")[0]["lat"] == 35.2
