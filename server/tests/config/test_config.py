def test_config_needs_no_session(client):
    assert client.get("/v1/config").json() == {
        "supportMessagingUrl": "https://chat.landfall.example/support",
        "supportEmail": "support@landfall.example",
        "termsUrl": "https://landfall.example/terms",
        "privacyUrl": "https://landfall.example/privacy",
        "referralCreditCents": 300,
        "firstOrderDiscountPercent": 10,
    }
