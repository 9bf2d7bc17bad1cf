import re
from pathlib import Path

from quidflip.marketplace.feeds.settings import FeedSettings
from quidflip.refresh.settings import RefreshSettings
from quidflip.settings import Settings

DEPLOYMENT_PAGE_PATH = Path(__file__).parents[2] / "docs" / "deployment.md"


def test_deployment_page_lists_exactly_the_settings():
    expected_names = {
        name.upper()
        for settings_class in (Settings, FeedSettings, RefreshSettings)
        for name in settings_class.model_fields
    }

    page = DEPLOYMENT_PAGE_PATH.read_text(encoding="utf-8")

    assert set(re.findall(r"^\| `([A-Z_]+)`", page, re.MULTILINE)) == expected_names
