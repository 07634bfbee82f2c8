"""The sample contractors, with their sites and people."""

from typing import NamedTuple
from uuid import UUID

from crewdesk.users.models import Role
from dev.seed.timeline import FIRST_DAY


class SampleSite(NamedTuple):
    code: str
    name: str
    client: str = ""


class SampleContractor(NamedTuple):
    id: UUID
    name: str
    first_admin: str
    last_request_number: int
    sites: list[SampleSite]


HARBOR_LINE = SampleContractor(
    id=UUID("5eed0000-0000-4000-8000-000000000001"),
    name="Harbor Line Contracting",
    first_admin="dana",
    last_request_number=1229,
    sites=[
        SampleSite("JUB-02", "Jubail Tank Farm", "Eastern Petrochemical"),
        SampleSite("JUB-05", "Jubail Pipe Yard", "Eastern Petrochemical"),
        SampleSite("YAN-01", "Yanbu Desalination Plant", "Red Coast Water"),
        SampleSite("RUH-03", "Riyadh Rail Depot", "Najd Transit"),
        SampleSite("DMM-01", "Dammam Head Office"),
    ],
)
PALM_GATE = SampleContractor(
    id=UUID("5eed0000-0000-4000-8000-000000000002"),
    name="Palm Gate Services",
    first_admin="salma",
    last_request_number=1000,
    sites=[SampleSite("JED-01", "Jeddah Cold Store", "Corniche Foods")],
)
CONTRACTORS = [HARBOR_LINE, PALM_GATE]


class Person(NamedTuple):
    username: str
    full_name: str
    employee_number: str
    # A first administrator has no assigned approver; this names the administrator who decides.
    approver: str
    first_site_code: str | None
    join_day: int
    role: Role = Role.EMPLOYEE
    contractor: SampleContractor = HARBOR_LINE
    language: str = "en"
    carry_over_days: int = 0
    accepts_invitation: bool = True
    deactivation_day: int | None = None

    @property
    def email(self) -> str:
        return f"{self.username}@example.com"


LONG_NAME = "Venkata Satyanarayana Subrahmanyam Chandrasekhar Ramakrishna"

# An assigned approver precedes their team.
PEOPLE = {
    person.username: person
    for person in [
        Person("dana", "Dana Yousef", "00012", "layla", "DMM-01", FIRST_DAY, Role.ADMIN),
        Person("layla", "Layla Haddad", "00027", "dana", "DMM-01", FIRST_DAY, Role.ADMIN),
        Person("omar", "Omar Said", "00104", "dana", "JUB-02", FIRST_DAY, Role.APPROVER),
        Person(
            "karim",
            "Karim Adel",
            "00105",
            "dana",
            None,
            FIRST_DAY,
            Role.APPROVER,
            deactivation_day=-38,
        ),
        Person("imran", "Imran Khan", "01042", "omar", "JUB-05", FIRST_DAY),
        Person("ramon", "Ramon Cruz", "00877", "omar", "JUB-02", FIRST_DAY),
        Person("bilal", "Bilal Ahmed", "00931", "omar", "JUB-02", -63),
        Person("hassan", "Hassan Ali", "00640", "omar", "JUB-05", -63, carry_over_days=4),
        Person("suresh", "Suresh Nair", "00712", "omar", "JUB-02", -63, carry_over_days=5),
        Person("tariq", "Tariq Aziz", "00958", "omar", "JUB-05", -42),
        Person("joel", "Joel Santos", "01015", "omar", "JUB-02", -42),
        Person("anil", "Anil Thapa", "01107", "omar", "JUB-02", -42),
        Person("yusuf", "Yusuf Omar", "01063", "omar", "JUB-05", -42),
        Person("venkata", LONG_NAME, "01121", "omar", "JUB-05", -42),
        Person("abdullah", "عبدالله القحطاني", "00803", "omar", "JUB-02", -42, language="ar"),
        Person("nadia", "Nadia Farouk", "00118", "dana", "YAN-01", -28, Role.APPROVER),
        Person("maria", "Maria Reyes", "00894", "nadia", "YAN-01", -28, carry_over_days=3),
        Person("rafiq", "Rafiq Islam", "00976", "nadia", "YAN-01", -28),
        Person("samuel", "Samuel Okoro", "01088", "nadia", "YAN-01", -28),
        Person("mahmoud", "Mahmoud Saleh", "00759", "nadia", "YAN-01", -28),
        Person("prakash", "Prakash Gurung", "01134", "nadia", "RUH-03", -21),
        Person("nimal", "Nimal Perera", "01149", "nadia", "RUH-03", -21),
        Person("waleed", "Waleed Mansour", "01156", "nadia", "RUH-03", -21),
        Person("marco", "Marco Dizon", "01173", "nadia", None, -1),
        Person("faisal", "Faisal Noor", "01188", "omar", None, -1, accepts_invitation=False),
        Person("salma", "Salma Nasser", "001", "hani", "JED-01", -14, Role.ADMIN, PALM_GATE),
        Person("hani", "Hani Bakr", "002", "salma", "JED-01", -14, Role.ADMIN, PALM_GATE),
        Person("arjun", "Arjun Menon", "014", "salma", "JED-01", -14, contractor=PALM_GATE),
    ]
}
