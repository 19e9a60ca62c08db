"""E-mail to the owner of the server."""
