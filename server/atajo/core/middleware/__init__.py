"""Plain ASGI middleware for everything except redirects."""
