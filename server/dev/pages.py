from fastapi.responses import HTMLResponse

from landfall.pages.rendering import render_page


def render_development_page(template_name: str, **values: object) -> HTMLResponse:
    """Render with the shared layout, but allow inline scripts and a redirect to the app."""
    response = render_page("dev", template_name, locale="en", status_code=200, **values)
    del response.headers["Content-Security-Policy"]
    return response
