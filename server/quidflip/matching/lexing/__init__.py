"""Reads text into terms, using the vocabulary files."""
