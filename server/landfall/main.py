"""Production entry: `uvicorn landfall.main:app` and `celery -A landfall.main:worker`."""

import gc

from landfall.application import create_app
from landfall.context import load_context
from landfall.worker import create_worker

context = load_context()
app = create_app(context)
worker = create_worker(context)

# Full garbage collections would otherwise traverse all imported modules, pausing requests.
gc.collect()
gc.freeze()
