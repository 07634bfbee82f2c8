from datetime import UTC, datetime

import time_machine

# Sunday, 12:00 in Riyadh: the first day of a default contractor's week.
START_TIME = datetime(2027, 1, 10, 9, 0, tzinfo=UTC)


def travel_to_start_time():
    return time_machine.travel(START_TIME.timestamp())
