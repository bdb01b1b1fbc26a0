from uuid import UUID

from landfall.jobs.outbox import JobPayload


class OrderJob(JobPayload, frozen=True):
    order_id: UUID


class PollPayment(OrderJob, frozen=True):
    job_name = "orders.poll_payment"


class ExpireOrder(OrderJob, frozen=True):
    job_name = "orders.expire_order"


class RecheckClosedPayment(OrderJob, frozen=True):
    job_name = "orders.recheck_closed_payment"


class ReturnLatePayment(OrderJob, frozen=True):
    job_name = "orders.return_late_payment"
