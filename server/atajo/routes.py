"""Every feature's routes: the JSON API under /api, and web pages and files under /app."""

from fastapi import APIRouter

from atajo.core.error_handlers import ERROR_RESPONSES
from atajo.features.auth.router import router as auth_router
from atajo.features.business.router import router as business_router
from atajo.features.deletion.pages import router as deletion_pages
from atajo.features.deletion.router import router as deletion_router
from atajo.features.domains.pages import router as domains_pages
from atajo.features.domains.router import router as domains_router
from atajo.features.health.pages import router as health_pages
from atajo.features.legal.pages import router as legal_pages
from atajo.features.links.router import router as links_router
from atajo.features.moderation.pages import router as moderation_pages
from atajo.features.moderation.router import router as moderation_router
from atajo.features.posts.router import router as posts_router
from atajo.features.previews.pages import router as previews_pages
from atajo.features.purchases.router import router as purchases_router
from atajo.features.statistics.router import router as statistics_router
from atajo.features.support.router import router as support_router
from atajo.features.transfer.router import router as transfer_router
from atajo.features.users.router import router as users_router

api_router = APIRouter(prefix="/api", responses=ERROR_RESPONSES)
api_router.include_router(auth_router)
api_router.include_router(users_router)
api_router.include_router(support_router)
api_router.include_router(deletion_router)
# /links/export must be matched before /links/{link_id}.
api_router.include_router(transfer_router)
api_router.include_router(links_router)
api_router.include_router(statistics_router)
api_router.include_router(posts_router)
api_router.include_router(moderation_router)
api_router.include_router(domains_router)
api_router.include_router(business_router)
api_router.include_router(purchases_router)

pages_router = APIRouter(prefix="/app", include_in_schema=False)
pages_router.include_router(deletion_pages)
pages_router.include_router(domains_pages)
pages_router.include_router(health_pages)
pages_router.include_router(legal_pages)
pages_router.include_router(previews_pages)
pages_router.include_router(moderation_pages)
