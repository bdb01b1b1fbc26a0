from pathlib import Path
from string import Formatter

import pytest
from babel.messages.frontend import CommandLineInterface
from babel.messages.plurals import get_plural
from babel.messages.pofile import read_po

from landfall.i18n import CATALOG_DIRECTORY, Locale

SERVER_DIRECTORY = Path(__file__).parents[1]
TRANSLATED_LOCALES = [locale for locale in Locale if locale != Locale.EN]


def read_catalog(path):
    with path.open("rb") as file:
        return read_po(file, abort_invalid=True)


def get_message_ids(catalog):
    return {message.id for message in catalog if message.id}


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name is not None}


def has_source_placeholders(message):
    if not message.pluralizable:
        return get_placeholders(message.string) == get_placeholders(message.id)
    # A form for one or two may say the count in words. The last form is the general plural.
    expected = get_placeholders(message.id[1])
    *specific_forms, general_form = message.string
    return get_placeholders(general_form) == expected and all(
        get_placeholders(form) in (expected, expected - {"count"}) for form in specific_forms
    )


def is_translated(message):
    forms = message.string if message.pluralizable else [message.string]
    return all(forms) and not message.fuzzy


@pytest.fixture(scope="module")
def source_message_ids(tmp_path_factory):
    template_path = tmp_path_factory.mktemp("extraction") / "messages.pot"
    CommandLineInterface().run(
        [
            "pybabel",
            "--quiet",
            "extract",
            "--keywords=translate translate_plural:1,2",
            f"--mapping-file={SERVER_DIRECTORY / 'pyproject.toml'}",
            f"--output-file={template_path}",
            str(SERVER_DIRECTORY / "landfall"),
        ]
    )
    return get_message_ids(read_catalog(template_path))


@pytest.fixture(scope="module", params=TRANSLATED_LOCALES)
def locale(request):
    return request.param


@pytest.fixture(scope="module")
def translations(locale):
    return read_catalog(CATALOG_DIRECTORY / f"{locale}.po")


def test_catalog_has_every_source_message(translations, source_message_ids):
    assert source_message_ids - get_message_ids(translations) == set()


def test_catalog_has_no_obsolete_message(translations, source_message_ids):
    assert get_message_ids(translations) - source_message_ids == set()


def test_catalog_has_no_empty_or_fuzzy_translation(translations):
    assert [message.id for message in translations if not is_translated(message)] == []


def test_translations_keep_the_source_placeholders(translations):
    assert [message.id for message in translations if not has_source_placeholders(message)] == []


def test_catalog_declares_the_plural_forms_of_its_locale(translations, locale):
    assert translations.plural_forms == get_plural(locale).plural_forms
