from tests.support.cli import run_cli

HEADER = "feature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec"


def build_gnis_text(*rows):
    return "\ufeff" + "".join(f"{line}\r\n" for line in [HEADER, *rows])


def import_rows(engine, directory, *rows):
    path = directory / "names.txt"
    path.write_bytes(build_gnis_text(*rows).encode())
    return run_cli(engine, "import-places", path)


def search_places(client, text, **position):
    return client.get("/places", params={"q": text, **position}).raise_for_status().json()


def search_names(client, text, **position):
    return [place["name"] for place in search_places(client, text, **position)]
