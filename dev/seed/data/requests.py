"""The sample requests. With today = 2027-01-10, day 0 is that date."""

from datetime import timedelta

from crewdesk.decisions.models import Action
from crewdesk.requests.models import LeaveType
from dev.seed.data.people import PEOPLE
from dev.seed.data.request_builders import (
    Event,
    SampleRequest,
    build_decision,
    build_demobilization,
    build_insurance,
    build_mobilization,
    build_overtime,
    build_processing,
    build_submission,
    build_travel,
    build_vacation,
)

FIRST_MOBILIZATIONS = [
    SampleRequest(
        person.username,
        build_mobilization(person.join_day, person.first_site_code, "Joining the site team"),
        build_processing(person.join_day),
    )
    for person in PEOPLE.values()
    if person.first_site_code
]

IMRAN_REQUESTS = [
    SampleRequest(
        "imran",
        build_insurance("claim", "Dental treatment"),
        build_processing(-68),
        "clinic-invoice.pdf",
    ),
    SampleRequest(
        "imran",
        build_vacation(-55, -54, "Flu", LeaveType.SICK),
        build_processing(-53),
        "sick-note.pdf",
    ),
    SampleRequest(
        "imran",
        build_travel(-34, "Jubail", "Riyadh", "Formwork course", 900),
        build_decision(-48, Action.REJECT, "The same course runs in Jubail next quarter."),
    ),
    SampleRequest(
        "imran", build_demobilization(-41, "JUB-05", "Slab finished"), build_processing(-46)
    ),
    SampleRequest(
        "imran", build_mobilization(-40, "JUB-02", "Tank foundations"), build_processing(-45)
    ),
    SampleRequest(
        "imran", build_overtime(-26, 3, "JUB-02", "Rebar inspection"), build_processing(-25)
    ),
    SampleRequest("imran", build_vacation(3, 4, "Embassy appointment"), build_processing(-7)),
    SampleRequest("imran", build_vacation(70, 73, "My brother’s wedding"), build_decision(-6)),
    SampleRequest("imran", build_overtime(-6, 2, "JUB-02", "Late delivery"), build_processing(-5)),
    SampleRequest("imran", build_overtime(2, 6, "JUB-02", "Planned shutdown"), build_decision(-5)),
    SampleRequest(
        "imran", build_travel(8, "Jubail", "Yanbu", "Pump base handover", 1200), build_decision(-4)
    ),
    SampleRequest(
        "imran",
        build_insurance("enroll", "My family has moved to Jubail.", "Ayesha Khan", "Zain Khan"),
        build_submission((-4, "12:20")),
    ),
    SampleRequest(
        "imran",
        build_vacation(14, 18, "Moving to a new flat"),
        [Event(Action.EDIT, (-4, "12:45")), Event(Action.SUBMIT, (-2, "08:30"))],
    ),
    SampleRequest(
        "imran",
        build_overtime(-4, 4, "JUB-02", "Night concrete pour"),
        [
            Event(Action.SUBMIT, (-3, "06:40")),
            Event(
                Action.RETURN,
                timedelta(minutes=68),
                "The gate log shows you left at 20:00. Please change it to 3 hours.",
            ),
        ],
        "work-permit.pdf",
    ),
    SampleRequest(
        "imran",
        build_vacation(28, 36, "Visiting my family in Lahore"),
        [Event(Action.EDIT, (-1, "19:15"))],
        "flight-booking.pdf",
    ),
]

SUBMITTED_REQUESTS = [
    SampleRequest(
        "ramon", build_vacation(28, 39, "Daughter’s graduation"), build_submission((-5, "18:10"))
    ),
    SampleRequest(
        "bilal", build_overtime(-5, 3, "JUB-02", "Pressure test"), build_submission((-4, "07:05"))
    ),
    SampleRequest(
        "joel",
        build_demobilization(18, "JUB-02", "Coating work is finished"),
        build_submission(timedelta(hours=3)),
    ),
    SampleRequest(
        "anil",
        build_overtime(-3, 2.5, "JUB-02", "Securing the scaffold"),
        build_submission(timedelta(minutes=80)),
    ),
    SampleRequest(
        "venkata",
        build_overtime(-4, 1.5, "JUB-05", "Unloading pipe"),
        build_submission(timedelta(minutes=35)),
    ),
    SampleRequest(
        "suresh",
        build_insurance("claim", "Eye test and glasses", "Lakshmi Nair"),
        build_submission((-6, "17:40")),
        "optician-invoice.pdf",
    ),
    SampleRequest(
        "nimal", build_insurance("enroll", "New joiner"), build_submission((-3, "13:05"))
    ),
    SampleRequest(
        "samuel",
        build_travel(15, "Yanbu", "Jeddah", "Valve inspection", 650),
        build_submission((-3, "15:30")),
    ),
    SampleRequest("arjun", build_vacation(21, 25, "Family visit"), build_submission((-3, "10:15"))),
]

APPROVED_REQUESTS = [
    SampleRequest("suresh", build_vacation(35, 46, "Home leave in Kochi"), build_decision(-7)),
    SampleRequest(
        "maria", build_insurance("claim", "Physiotherapy"), build_decision(-5), "receipt.pdf"
    ),
    SampleRequest("rafiq", build_overtime(-5, 4, "YAN-01", "Filter change"), build_decision(-4)),
    SampleRequest("waleed", build_mobilization(14, "YAN-01", "Cable pulling"), build_decision(-3)),
]

CLOSED_REQUESTS = [
    SampleRequest("ramon", build_overtime(-60, 3, "JUB-02", "Weld repairs"), build_processing(-59)),
    SampleRequest(
        "bilal", build_overtime(-47, 2, "JUB-02", "Line flushing"), build_processing(-46)
    ),
    SampleRequest("hassan", build_vacation(-28, -24, "Family visit"), build_processing(-39)),
    SampleRequest(
        "suresh", build_overtime(-33, 4, "JUB-02", "Tank roof lift"), build_processing(-32)
    ),
    SampleRequest(
        "omar", build_travel(-27, "Jubail", "Yanbu", "Site opening", 1500), build_processing(-32)
    ),
    SampleRequest(
        "joel", build_vacation(-20, -18, "Personal matter", LeaveType.UNPAID), build_processing(-27)
    ),
    SampleRequest(
        "tariq", build_overtime(-19, 3.5, "JUB-05", "Crane standby"), build_processing(-18)
    ),
    SampleRequest(
        "mahmoud", build_overtime(-18, 5, "YAN-01", "Pump failure"), build_processing(-17)
    ),
    SampleRequest(
        "maria", build_vacation(-14, -13, "Back pain", LeaveType.SICK), build_processing(-12)
    ),
    SampleRequest(
        "abdullah", build_vacation(0, 11, "زيارة العائلة في أبها"), build_processing(-11)
    ),
    SampleRequest("ramon", build_vacation(84, 91, "Home leave in Cebu"), build_processing(-7)),
    SampleRequest("omar", build_vacation(21, 25, "Family holiday"), build_processing(-6)),
    SampleRequest(
        "yusuf",
        build_vacation(7, 18, "Trip to Amman"),
        [*build_processing(-13), Event(Action.CANCEL, (-4, "10:20"), "Yusuf postponed his trip.")],
    ),
    SampleRequest(
        "bilal",
        build_vacation(10, 11, "Driving test"),
        [Event(Action.SUBMIT, (-12, "18:05")), Event(Action.WITHDRAW, (-11, "06:50"))],
    ),
]

REQUESTS = [
    *FIRST_MOBILIZATIONS,
    *IMRAN_REQUESTS,
    *SUBMITTED_REQUESTS,
    *APPROVED_REQUESTS,
    *CLOSED_REQUESTS,
]
