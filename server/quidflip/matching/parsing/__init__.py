"""Reads a title's terms into a product and the kind of offer."""
