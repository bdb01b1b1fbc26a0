"""Enforce the order and ledger invariants that compare a row with its earlier version."""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("""
        CREATE FUNCTION reject_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE check_violation USING MESSAGE = 'credit_entries is append-only';
        END $$
    """)
    op.execute("""
        CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON credit_entries
        FOR EACH ROW EXECUTE FUNCTION reject_ledger_change()
    """)
    op.execute("""
        CREATE FUNCTION validate_order_update() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            IF (NEW.subtotal_cents, NEW.discount_cents, NEW.credit_used_cents, NEW.total_cents)
                <> (OLD.subtotal_cents, OLD.discount_cents, OLD.credit_used_cents, OLD.total_cents)
            THEN
                RAISE check_violation USING MESSAGE = 'the amounts of an order are immutable';
            END IF;
            IF NEW.status <> OLD.status AND (OLD.status, NEW.status) NOT IN (
                ('pending', 'paid'),
                ('pending', 'failed'),
                ('pending', 'cancelled'),
                ('paid', 'refundRequested'),
                ('refundRequested', 'refunded')
            ) THEN
                RAISE check_violation USING MESSAGE =
                    'order status cannot change from ' || OLD.status || ' to ' || NEW.status;
            END IF;
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER validate_update BEFORE UPDATE ON orders
        FOR EACH ROW EXECUTE FUNCTION validate_order_update()
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION validate_order_update, reject_ledger_change CASCADE")
