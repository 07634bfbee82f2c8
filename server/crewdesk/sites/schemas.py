from uuid import UUID

from crewdesk.core.schemas import ApiModel, RequiredShortText, ShortText, VersionBody


class SiteBody(ApiModel):
    code: RequiredShortText
    name: RequiredShortText
    client: ShortText = ""


class SiteUpdateBody(SiteBody, VersionBody):
    pass


class SiteDetail(ApiModel):
    id: UUID
    code: str
    name: str
    client: str
    version: int
