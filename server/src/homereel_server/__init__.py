"""Optional home server that synchronises watch progress between Homereel devices."""
