"""Backup files of devices."""
