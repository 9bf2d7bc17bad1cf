"""The pages and pictures that the sample listings link to."""

from pathlib import Path

from fastapi import FastAPI, HTTPException, Request, Response, status
from fastapi.staticfiles import StaticFiles
from fastapi.templating import Jinja2Templates

from dev.samples.catalogue import load_catalogue

SAMPLES_DIRECTORY = Path(__file__).parent


def create_sample_site() -> FastAPI:
    site = FastAPI(openapi_url=None)
    site.mount("/pictures", StaticFiles(directory=SAMPLES_DIRECTORY / "pictures"))
    templates = Jinja2Templates(directory=SAMPLES_DIRECTORY)

    @site.get("/listings/{index}")
    def get_listing_page(request: Request, index: int) -> Response:
        if index not in range(len(load_catalogue())):
            raise HTTPException(status.HTTP_404_NOT_FOUND)
        return templates.TemplateResponse(
            request, "listing.html", {"item": load_catalogue()[index]}
        )

    return site
