"""Destinations and plans, loaded from the supplier."""
