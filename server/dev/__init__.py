"""Development tooling. Production code never imports it."""
