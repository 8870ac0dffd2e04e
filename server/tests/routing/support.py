import json

from tests.support.cli import run_cli

# 0.001 degrees at the equator, where the fixtures lie so that both axes have one scale.
STEP_M = 111.195


def build_feature(line, **properties):
    coordinates = [[lon, lat] for lat, lon in line]
    geometry = {"type": "LineString", "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def write_geojson(path, *features):
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
    return path


def import_lines(engine, path, *lines):
    result = run_cli(engine, "import-trails", write_geojson(path, *map(build_feature, lines)))
    assert result.exit_code == 0, result.output
    return result


def request_route(client, *waypoints):
    return client.get("/route", params={"pts": ";".join(f"{lat},{lon}" for lat, lon in waypoints)})


def request_leg(client, start, end):
    return request_route(client, start, end).raise_for_status().json()["legs"][0]
