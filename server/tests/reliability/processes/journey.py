"""The main job on a new installation, through the operator commands and HTTP only."""

from tests.auth.api import (
    NEW_PASSWORD,
    WRONG_PASSWORD,
    build_authorization_header,
    extract_code,
    log_in,
    refresh_session,
    set_password,
    verify_code,
)
from tests.documents.api import create_document
from tests.events.api import authenticate_websocket, connect_websocket
from tests.processes import run_module
from tests.requests.api import get_request, post_action, submit_request
from tests.users.api import invite_user
from tests.vacation.api import get_balance

ADMIN_EMAIL = "dana@example.com"


async def initialize_installation(environment):
    """Migrate, create a contractor, and return its administrator's temporary password."""
    (await run_module(["crewdesk", "migrate"], environment)).check_returncode()
    options = ["--name", "Harbor Line", "--admin-email", ADMIN_EMAIL, "--admin-name", "Dana Yousef"]
    process = await run_module(["crewdesk", "create-contractor", *options], environment)
    process.check_returncode()
    return process.stdout.splitlines()[-1].removeprefix("Temporary password: ")


class Journey:
    """`secrets` collects every password, code and token that the server saw or issued."""

    def __init__(self, server, smtp_listener):
        self.server = server
        self.smtp_listener = smtp_listener
        self.secrets = [NEW_PASSWORD, WRONG_PASSWORD]
        self.service_request = None
        self.balance = None

    def record_tokens(self, response):
        body = response.raise_for_status().json()
        self.secrets += [value for name, value in body.items() if name.endswith("Token")]
        return response

    async def sign_in(self, email, temporary_password):
        client = self.server.create_client()
        self.secrets.append(temporary_password)
        await log_in(client, WRONG_PASSWORD, email)
        step = self.record_tokens(await log_in(client, temporary_password, email))
        if step.json()["step"] == "verify_code":
            message = await self.smtp_listener.wait_for_message(email, "sign-in code")
            code = extract_code(message.get_content())
            self.secrets.append(code)
            step = self.record_tokens(await verify_code(client, step, code))
        step = self.record_tokens(await set_password(client, step))
        step = self.record_tokens(await refresh_session(client, step))
        return self.server.create_client(build_authorization_header(step))

    async def invite_and_sign_in(self, admin_client, **fields):
        body = (await invite_user(admin_client, **fields)).raise_for_status().json()
        user = body["user"]
        return user["id"], await self.sign_in(user["email"], body["temporaryPassword"])

    async def send_query_strings(self, client):
        await client.get("/sites?search=private-query")
        async with connect_websocket(self.server.port, "/events?value=private-query") as websocket:
            await authenticate_websocket(websocket, client)

    async def process_vacation(self, admin_password):
        """Return the client of the employee who requested the vacation."""
        admin = await self.sign_in(ADMIN_EMAIL, admin_password)
        approver_id, approver = await self.invite_and_sign_in(
            admin, email="omar@example.com", role="approver", employeeNumber="00002"
        )
        _, employee = await self.invite_and_sign_in(admin, approverId=approver_id)

        payload = {"startDate": "2027-02-07", "endDate": "2027-02-11"}
        document_ids = [await create_document(employee)]
        submitted = await submit_request(employee, "vacation", payload, document_ids)
        approved = await post_action(approver, submitted, "approve")
        await post_action(admin, approved, "process", processedRef="PAY-0042")

        self.service_request = (await get_request(employee, submitted)).json()
        self.balance = await get_balance(employee)
        return employee
