"""Device secrets, access tokens and request authentication."""
