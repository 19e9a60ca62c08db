"""Change notifications over WebSocket."""
