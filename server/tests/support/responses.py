# The valuation fields that a locked card holds.
PUBLIC_FIGURES = {
    "id",
    "matchedQuery",
    "askingGBP",
    "soldMedianGBP",
    "profitGBP",
    "roiPct",
    "flipScore",
    "issues",
    "computedAt",
}


def get_error(response):
    """Return a failed response's status and code."""
    return response.status_code, response.json().get("code")
