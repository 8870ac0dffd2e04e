from defusedxml.ElementTree import DefusedXMLParser, ParseError

from app.plans.errors import InvalidGpxError


class RootTagTarget:
    """A parser target that keeps only the root's tag, so that no tree is built."""

    root_tag = ""

    def start(self, tag: str, _attributes: dict[str, str]) -> None:
        self.root_tag = self.root_tag or tag


def validate_gpx(content: bytes) -> None:
    target = RootTagTarget()
    parser = DefusedXMLParser(target=target)
    try:
        parser.feed(content)
        parser.close()
    # defusedxml's refusals are ValueErrors; an unknown encoding is a LookupError.
    except (ParseError, ValueError, LookupError) as error:
        raise InvalidGpxError from error
    if target.root_tag.rpartition("}")[2] != "gpx":
        raise InvalidGpxError
