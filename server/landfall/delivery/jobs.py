from uuid import UUID

from landfall.jobs.outbox import JobPayload, JobPriority


class DeliverOrder(JobPayload, frozen=True):
    job_name = "delivery.deliver_order"
    priority = JobPriority.HIGH

    order_id: UUID


class ReportInvalidProfile(JobPayload, frozen=True):
    job_name = "delivery.report_invalid_profile"

    esim_id: UUID
    order_id: UUID | None
    reason: str


class RevokeEsim(JobPayload, frozen=True):
    job_name = "delivery.revoke_esim"

    esim_id: UUID
