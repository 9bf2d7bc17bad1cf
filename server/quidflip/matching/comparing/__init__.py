"""Selects a listing's comparables from parsed sales."""
