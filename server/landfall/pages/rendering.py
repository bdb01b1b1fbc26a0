"""Renders Jinja templates with escaping, translation and security headers."""

from functools import cache

import babel
from fastapi.responses import HTMLResponse
from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from landfall.i18n import Locale, translate, translate_plural
from landfall.pages.static_files import get_static_url

# Inline scripts and styles are blocked: put them in a static file.
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; "
    "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)
# Claim and receipt URLs hold tokens, which must reach neither caches, crawlers nor other sites.
PRIVATE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex",
}
PAGE_HEADERS = PRIVATE_HEADERS | {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Vary": "Accept-Language",
}


@cache
def get_environment(package: str) -> Environment:
    environment = Environment(
        loader=ChoiceLoader([PackageLoader(package), PackageLoader("landfall.pages")]),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
        auto_reload=False,
    )
    environment.globals["static_url"] = get_static_url
    return environment


def render_page(
    package: str,
    template_name: str,
    /,
    *,
    locale: str = Locale.EN,
    status_code: int = 200,
    **values: object,
) -> HTMLResponse:
    """Render a template from the `templates` directory of `package`, or from the shared one.

    Templates translate with `_("Hello {name}", name=name)` and `ngettext(one, many, count)`.
    """
    template = get_environment(package).get_template(template_name)
    html = template.render(
        values,
        locale=locale,
        text_direction=babel.Locale(locale).text_direction,
        _=lambda message, **fields: translate(message, locale, **fields),
        ngettext=lambda singular, plural, count, **fields: translate_plural(
            singular, plural, count, locale, **fields
        ),
    )
    return HTMLResponse(html, status_code, PAGE_HEADERS)
