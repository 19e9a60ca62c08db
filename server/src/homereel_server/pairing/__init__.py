"""Single-use pairing codes and their redemption."""
