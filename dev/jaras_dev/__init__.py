"""Development tooling for the Jaras server. It is never shipped."""
