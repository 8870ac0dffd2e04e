import os
from pathlib import Path

import pytest

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
SAMPLE_DATA_DIRECTORY = REPOSITORY_DIRECTORY / os.environ.get("SAMPLE_DATA_DIR", "../shared/data")

requires_sample_data = pytest.mark.skipif(
    not SAMPLE_DATA_DIRECTORY.is_dir(), reason="SAMPLE_DATA_DIR does not exist"
)
