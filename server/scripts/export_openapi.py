"""Write the production API's description to openapi.json."""

import json
from pathlib import Path

from quidflip.adapters import Adapters
from quidflip.mail.smtp import SmtpMailer
from quidflip.main import create_app
from quidflip.settings import Settings

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    # The description depends on no setting, and creating the app opens no connection.
    settings = Settings.model_construct(database_url="postgresql://")
    app = create_app(settings, Adapters(mailer=SmtpMailer(settings)))
    OUTPUT_PATH.write_text(json.dumps(app.openapi(), indent=2) + "\n")
