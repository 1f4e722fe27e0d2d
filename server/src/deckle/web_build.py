from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import FileResponse

from deckle.middleware import HtmlRevalidationMiddleware


def mount_web_build(app: FastAPI, directory: Path) -> None:
    """Serve the single-page app in `directory` at every path that no API route matches."""
    app.frontend("/", directory=directory, fallback="index.html")
    app.add_middleware(HtmlRevalidationMiddleware)

    # DELETE /account matches this path, so a browser that navigates to it would get 405 instead of the fallback.
    @app.get("/account", include_in_schema=False)
    async def get_index_page() -> FileResponse:
        return FileResponse(directory / "index.html")
