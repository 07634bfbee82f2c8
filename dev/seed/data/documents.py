"""The sample documents, and the dependents and candidates who have one."""

from typing import NamedTuple

from crewdesk.candidates.models import CandidateStage
from crewdesk.dependents.models import Relation
from crewdesk.documents.models import DocumentType


class SampleDocument(NamedTuple):
    owner: str
    doc_type: DocumentType
    file_name: str
    upload_day: int
    expiry_day: int


class SampleDependent(NamedTuple):
    owner: str
    full_name: str
    relation: Relation
    age_years: int
    file_name: str
    expiry_day: int


class SampleCandidate(NamedTuple):
    full_name: str
    stage: CandidateStage
    application_day: int
    notes: str


DOCUMENTS = [
    SampleDocument("imran", DocumentType.PASSPORT, "passport.pdf", -90, 1150),
    SampleDocument("imran", DocumentType.VISA, "work-visa.pdf", -90, 82),
    SampleDocument("imran", DocumentType.ID, "residence-card.png", -89, 290),
    SampleDocument("imran", DocumentType.CERTIFICATE, "safety-certificate.pdf", -61, 670),
    SampleDocument("ramon", DocumentType.PASSPORT, "passport.pdf", -88, 58),
    SampleDocument("omar", DocumentType.PASSPORT, "passport.pdf", -88, 1900),
    SampleDocument("dana", DocumentType.ID, "national-id.png", -88, 1400),
    SampleDocument("bilal", DocumentType.VISA, "work-visa.pdf", -60, 6),
    SampleDocument("suresh", DocumentType.PASSPORT, "passport.pdf", -60, 820),
    SampleDocument("tariq", DocumentType.CERTIFICATE, "rigging-certificate.pdf", -40, -12),
    SampleDocument("venkata", DocumentType.ID, "residence-card.png", -39, 24),
    SampleDocument("rafiq", DocumentType.MEDICAL, "fitness-report.pdf", -26, -3),
    SampleDocument("maria", DocumentType.VISA, "work-visa.pdf", -26, 41),
]

DEPENDENTS = [
    SampleDependent("imran", "Ayesha Khan", Relation.SPOUSE, 32, "ayesha-id.png", 290),
    SampleDependent("imran", "Zain Khan", Relation.CHILD, 7, "zain-id.pdf", 290),
    SampleDependent("imran", "Nasreen Begum", Relation.PARENT, 63, "nasreen-id.pdf", 540),
    SampleDependent("ramon", "Bea Cruz", Relation.CHILD, 21, "bea-id.pdf", 400),
    SampleDependent("suresh", "Lakshmi Nair", Relation.SPOUSE, 38, "lakshmi-id.png", 27),
]

CANDIDATES = [
    SampleCandidate("Peter Mwangi", CandidateStage.DROPPED, -47, "Took another offer."),
    SampleCandidate("Marco Dizon", CandidateStage.HIRED, -40, "Scaffolder. Waiting for a site."),
    SampleCandidate("Faisal Noor", CandidateStage.HIRED, -33, "Pipe fitter for the Jubail team."),
    SampleCandidate("Deepak Sharma", CandidateStage.OFFERED, -24, "Welder. Replies this week."),
    SampleCandidate("Grace Villanueva", CandidateStage.SCREENING, -17, "Safety officer, 8 years."),
    SampleCandidate("Khalid Mahmood", CandidateStage.SCREENING, -12, "Crane test is booked."),
    SampleCandidate("Bishal Rai", CandidateStage.APPLIED, -5, "Referred by Anil Thapa."),
    SampleCandidate("Ahmed Fathy", CandidateStage.APPLIED, -3, "Electrician. Can start at once."),
]
