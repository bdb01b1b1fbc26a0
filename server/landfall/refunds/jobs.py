from landfall.orders.jobs import OrderJob


class RefundOrder(OrderJob, frozen=True):
    job_name = "refunds.refund_order"
