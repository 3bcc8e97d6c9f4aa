"""Development entry: creates and migrates the database, then serves the API."""

import os

from flask_cors import CORS
from flask_migrate import upgrade

from aisleway import create_app
from dev.environment import create_database_if_missing, load_development_settings

load_development_settings()
create_database_if_missing(os.environ["DATABASE_URL"])
app = create_app()
CORS(app)
with app.app_context():
    upgrade()
app.run(port=int(os.environ["API_PORT"]))
