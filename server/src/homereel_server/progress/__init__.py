"""Watch progress: push, conflict resolution and pull from a cursor."""
