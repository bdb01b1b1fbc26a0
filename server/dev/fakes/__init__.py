"""Fake SMS, payment, eSIM, push and mail providers, served as one HTTP application."""
