"""The files with which iOS and Android verify that the app may open this domain's links."""

from fastapi import APIRouter

from landfall.dependencies import ContextDep

APP_LINK_PATHS = ("/r/*", "/claim/*")

router = APIRouter(prefix="/.well-known")


@router.get("/apple-app-site-association")
async def get_apple_association(context: ContextDep) -> dict[str, object]:
    settings = context.settings
    details = {
        "appIDs": [f"{settings.apple_team_id}.{settings.ios_bundle_id}"],
        "components": [{"/": path} for path in APP_LINK_PATHS],
    }
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_association(context: ContextDep) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": context.settings.android_package_name,
        "sha256_cert_fingerprints": context.settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
