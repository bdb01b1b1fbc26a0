class JobPendingError(Exception):
    """The provider has accepted the request and is not finished, so the job polls again soon."""


class JobNeedsAgentError(Exception):
    """Retrying cannot help. The back office shows the job with this exception's message."""
