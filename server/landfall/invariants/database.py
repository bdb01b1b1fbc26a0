"""Invariants that the database alone can answer. Each query selects the ids that violate one."""

from sqlalchemy import Connection, text

from landfall.invariants.violations import Violation

QUERIES = {
    "order total is subtotal less discount and credit, all non-negative": """
        SELECT id FROM orders
        WHERE total_cents <> subtotal_cents - discount_cents - credit_used_cents
            OR LEAST(subtotal_cents, discount_cents, credit_used_cents, total_cents) < 0
    """,
    "user has at most one pending order": """
        SELECT user_id FROM orders WHERE status = 'pending' GROUP BY user_id HAVING count(*) > 1
    """,
    "user has at most one discounted order that was paid": """
        SELECT user_id FROM orders WHERE discount_cents > 0 AND paid_at IS NOT NULL
        GROUP BY user_id HAVING count(*) > 1
    """,
    "user with a paid order has first_order_used": """
        SELECT id FROM users WHERE NOT first_order_used
            AND id IN (SELECT user_id FROM orders WHERE paid_at IS NOT NULL)
    """,
    "order has the timestamps of an allowed path to its status": """
        SELECT id FROM orders
        WHERE (closed_at IS NOT NULL) <> (status IN ('failed', 'cancelled'))
            OR (paid_at IS NOT NULL) <> (status IN ('paid', 'refundRequested', 'refunded'))
            OR (refund_requested_at IS NOT NULL) <> (status IN ('refundRequested', 'refunded'))
            OR (refunded_at IS NOT NULL) <> (status = 'refunded')
            OR (refunded_at IS NOT NULL AND refund_approved_at IS NULL)
    """,
    "user's credit equals the sum of their ledger": """
        SELECT users.id FROM users LEFT JOIN credit_entries ON user_id = users.id
        GROUP BY users.id HAVING credit_cents <> coalesce(sum(amount_cents), 0)
    """,
    "only a reversal takes credit below zero": """
        SELECT id FROM credit_entries
        WHERE balance_cents < 0 AND amount_cents < 0 AND kind <> 'reversed'
    """,
    "order holds its credit until it fails, is cancelled or is refunded": """
        SELECT orders.id FROM orders LEFT JOIN credit_entries ON order_id = orders.id
        GROUP BY orders.id
        HAVING coalesce(sum(amount_cents), 0) <> CASE
            WHEN status IN ('failed', 'cancelled', 'refunded') THEN 0 ELSE -credit_used_cents END
    """,
    "referee has one referral": """
        SELECT referee_id FROM referrals GROUP BY referee_id HAVING count(*) > 1
    """,
    "referral's state follows the referee's first paid order": """
        SELECT referrals.id FROM referrals
        LEFT JOIN LATERAL (
            SELECT id, status FROM orders WHERE user_id = referee_id AND paid_at IS NOT NULL
            ORDER BY receipt_number LIMIT 1
        ) first_order ON true
        WHERE order_id IS DISTINCT FROM first_order.id OR state <> CASE
            WHEN status IS NULL THEN 'pending'
            WHEN status = 'refunded' THEN 'reversed'
            ELSE 'credited' END
    """,
    "referrer holds the reward only while the referral is credited": """
        SELECT referrals.id FROM referrals LEFT JOIN credit_entries ON referral_id = referrals.id
        GROUP BY referrals.id
        HAVING coalesce(sum(amount_cents), 0)
            <> CASE WHEN state = 'credited' THEN credit_cents ELSE waived_cents END
    """,
    "order has one plan instance if it was paid, and none otherwise": """
        SELECT orders.id FROM orders LEFT JOIN plan_instances ON order_id = orders.id
        GROUP BY orders.id HAVING count(plan_instances.id) <> (paid_at IS NOT NULL)::int
    """,
    "plan instance is refunded with its order, and not before the approval": """
        SELECT plan_instances.id FROM plan_instances JOIN orders ON orders.id = order_id
        WHERE (status = 'refunded' AND state <> 'refunded')
            OR (state = 'refunded' AND refund_approved_at IS NULL)
    """,
    "queued plan has no start, and a started one expires validity_days later": """
        SELECT id FROM plan_instances
        WHERE (state = 'queued' AND started_at IS NOT NULL)
            OR (state NOT IN ('queued', 'refunded') AND started_at IS NULL)
            OR expires_at IS DISTINCT FROM started_at + validity_days * interval '24 hours'
    """,
    "plan's used_mb is not below an earlier reading": """
        SELECT DISTINCT id FROM plan_instances JOIN usage_readings ON plan_instance_id = id
        WHERE plan_instances.used_mb < usage_readings.used_mb
    """,
    "plan has at most one alert per threshold": """
        SELECT DISTINCT plan_instance_id FROM notifications WHERE plan_instance_id IS NOT NULL
        GROUP BY plan_instance_id, kind, threshold HAVING count(*) > 1
    """,
}


def find_database_violations(connection: Connection) -> list[Violation]:
    return [
        Violation(invariant, str(record_id))
        for invariant, query in QUERIES.items()
        for record_id in connection.scalars(text(query))
    ]
