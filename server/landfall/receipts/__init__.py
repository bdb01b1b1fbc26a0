"""PDF receipts of paid orders."""
