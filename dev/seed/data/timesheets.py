"""The exceptions to the default timesheet, which has 8 hours a working day and is approved."""

from datetime import timedelta

from crewdesk.core.models import JsonObject
from dev.seed.timeline import RelativeTime

# Last week's timesheets that await a decision.
PENDING_SUBMISSION_TIMES: dict[str, RelativeTime] = {
    "suresh": (-1, "08:05"),
    "tariq": (-1, "08:50"),
    "maria": (-1, "16:30"),
    "hassan": timedelta(hours=2),
    "yusuf": timedelta(minutes=65),
    "imran": timedelta(minutes=50),
    "venkata": timedelta(minutes=30),
}

MISSING_LAST_WEEK_USERNAMES = {"bilal", "anil", "prakash"}

CURRENT_WEEK_DRAFT_TIMES: dict[str, RelativeTime] = {"imran": timedelta(minutes=45)}

# Keyed by username and day.
ENTRY_OVERRIDES: dict[tuple[str, int], JsonObject] = {
    ("imran", -3): {"regularHours": 6, "siteCode": "JUB-05", "note": "Stopped by sandstorm"},
    ("tariq", -2): {"regularHours": 4, "siteCode": "JUB-05", "note": "Clean-up after the storm"},
    # No overtime request covers these hours, so the inbox flags the week.
    ("hassan", -4): {"overtimeReferenceHours": 3, "siteCode": "JUB-05", "note": "Late truck"},
}
