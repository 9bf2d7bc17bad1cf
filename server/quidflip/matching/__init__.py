"""Title parsing and comparable selection: pure functions over vocabulary files."""
