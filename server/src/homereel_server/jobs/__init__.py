"""Scheduled cleanup."""
