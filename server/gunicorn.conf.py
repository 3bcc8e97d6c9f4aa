"""Production settings. WEB_CONCURRENCY sets the worker count, and --bind the address."""

wsgi_app = "aisleway.production:app"
worker_class = "gevent"

# Preloaded workers would share one Socket.IO host id and discard each other's broadcasts.
preload_app = False
