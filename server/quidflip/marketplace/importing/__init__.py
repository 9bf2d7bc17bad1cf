"""CSV import of listings and sales."""
