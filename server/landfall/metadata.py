"""Imports every model, for Alembic and anything else that needs the complete schema."""

import landfall.admin.models
import landfall.auth.models
import landfall.catalog.models
import landfall.companions.models
import landfall.credit.models
import landfall.esims.models
import landfall.jobs.models
import landfall.notifications.models
import landfall.orders.models
import landfall.rate_limits
import landfall.referrals.models
import landfall.support.models
import landfall.usage.models
import landfall.users.models
from landfall.models import Base

metadata = Base.metadata
