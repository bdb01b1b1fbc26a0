def test_apple_association_names_the_app_and_its_paths(client):
    assert client.get("/.well-known/apple-app-site-association").json() == {
        "applinks": {
            "details": [
                {
                    "appIDs": ["ABCDE12345.example.landfall.app"],
                    "components": [{"/": "/r/*"}, {"/": "/claim/*"}],
                }
            ]
        }
    }


def test_android_association_names_the_app_and_its_certificates(client):
    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "example.landfall.app",
                "sha256_cert_fingerprints": ["AA:BB:CC"],
            },
        }
    ]
