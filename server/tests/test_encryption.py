import pytest
from cryptography.exceptions import InvalidTag
from pydantic import SecretStr

from landfall.encryption import compute_keyed_hash, decrypt_text, encrypt_text


def test_encrypted_text_round_trips(settings):
    assert decrypt_text(settings, encrypt_text(settings, "ABC-123 東京")) == "ABC-123 東京"


def test_equal_texts_encrypt_differently(settings):
    assert encrypt_text(settings, "ABC-123") != encrypt_text(settings, "ABC-123")


def test_another_secret_cannot_decrypt(settings):
    other_settings = settings.model_copy(update={"encryption_secret": SecretStr("another")})

    with pytest.raises(InvalidTag):
        decrypt_text(other_settings, encrypt_text(settings, "ABC-123"))


def test_keyed_hash_depends_on_the_purpose(settings):
    secret = settings.lookup_secret

    assert compute_keyed_hash(secret, "phone", "1") != compute_keyed_hash(secret, "token", "1")
