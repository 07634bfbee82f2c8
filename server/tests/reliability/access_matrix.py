from pathlib import Path

# The columns of access_matrix.txt, named by their relation to the owner of the records.
CALLERS = [
    "anonymous",
    "owner",
    "colleague",
    "approver",
    "other_approver",
    "admin",
    "other_contractor_admin",
    "disabled_admin",
]


def read_access_matrix():
    lines = Path(__file__).with_suffix(".txt").read_text().splitlines()
    rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        operation_id: dict(zip(CALLERS, map(int, statuses), strict=True))
        for operation_id, *statuses in rows
    }


ACCESS_MATRIX = read_access_matrix()


def find_permitted_caller(operation_id):
    return next(caller for caller, status in ACCESS_MATRIX[operation_id].items() if status < 300)
