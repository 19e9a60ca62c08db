"""The list of paired devices."""
