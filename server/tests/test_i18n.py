import pytest

from landfall.i18n import get_translations, negotiate_locale, translate


@pytest.mark.parametrize(
    ("header", "expected_locale"),
    [
        ("de", "de"),
        ("AR-eg", "ar"),
        ("ja, fr-CH;q=0.9, en;q=0.8", "fr"),
        ("en;q=0.5, es", "es"),
        ("de;q=0", "en"),
        ("ja", "en"),
        ("*;q=x,,", "en"),
        ("", "en"),
    ],
)
def test_highest_ranked_supported_language_is_chosen(header, expected_locale):
    assert negotiate_locale(header) == expected_locale


def test_message_is_translated_from_its_catalog(tmp_path, monkeypatch, request):
    (tmp_path / "de.po").write_text('msgid "Hi {name}"\nmsgstr "Grüß dich, {name}"\n', "utf-8")
    monkeypatch.setattr("landfall.i18n.CATALOG_DIRECTORY", tmp_path)
    get_translations.cache_clear()
    request.addfinalizer(get_translations.cache_clear)

    assert translate("Hi {name}", "de", name="{Ada}") == "Grüß dich, {Ada}"
