import bz2
import gzip
import json
import zlib
from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from pathlib import Path

import osmium

from cupstamp.cafes.osm.duplicates import merge_duplicates
from cupstamp.cafes.osm.elements import FileMetadata, OsmElement, OsmFileError
from cupstamp.cafes.osm.json_reader import read_json_document
from cupstamp.cafes.osm.osmium_reader import read_osmium_file
from cupstamp.cafes.osm.packed_rows import PackedRows
from cupstamp.cafes.osm.tags import CafeRecord, SkipReason, build_place_id, parse_cafe

DECOMPRESSORS: dict[str, Callable[[bytes], bytes]] = {
    ".gz": gzip.decompress,
    ".bz2": bz2.decompress,
}
OSMIUM_SUFFIXES = (".pbf", ".osm", ".xml")
JSON_SUFFIXES = (".json", ".geojson")
DECODING_ERRORS = (EOFError, RuntimeError, ValueError, osmium.InvalidLocationError, zlib.error)


@dataclass
class CafeExtract:
    """The cafés of one file. The keys of `records` are place ids."""

    metadata: FileMetadata
    records: PackedRows[CafeRecord]
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)
    place_ids_without_position: set[str] = field(default_factory=set)


def read_extract(path: Path) -> CafeExtract:
    """Read the whole file, or raise `OsmFileError`."""
    try:
        extract = _parse_elements(*read_elements(path))
    except json.JSONDecodeError as error:
        raise OsmFileError(f"is not valid JSON: {error}") from error
    except DECODING_ERRORS as error:
        raise OsmFileError(f"is truncated, damaged or in another format: {error}") from error
    except OSError as error:
        raise OsmFileError(f"cannot be read: {error}") from error
    if not extract.records and extract.skip_counts.keys() <= {SkipReason.NOT_A_CAFE}:
        cause = extract.metadata.query_error or "expected amenity=cafe or shop=coffee"
        raise OsmFileError(f"contains no OpenStreetMap cafés: {cause}")
    return extract


def read_elements(path: Path) -> tuple[FileMetadata, Iterable[OsmElement]]:
    """Return the elements that may be cafés. The suffix of `path` selects the format."""
    if not path.is_file():
        raise OsmFileError("is not a file" if path.exists() else "does not exist")
    if path.stat().st_size == 0:
        raise OsmFileError("is empty")
    name = Path(path.name.lower())
    compression = name.suffix if name.suffix in DECOMPRESSORS else ""
    suffix = Path(name.stem).suffix if compression else name.suffix
    if suffix in OSMIUM_SUFFIXES:
        return read_osmium_file(osmium.io.File(path.resolve(), f"{suffix[1:]}{compression}"))
    if suffix in JSON_SUFFIXES:
        decompress = DECOMPRESSORS.get(compression, bytes)
        return read_json_document(json.loads(decompress(path.read_bytes())))
    expected_suffixes = ", ".join(OSMIUM_SUFFIXES + JSON_SUFFIXES)
    raise OsmFileError(f"has the unsupported suffix '{suffix}'; expected {expected_suffixes}")


def _parse_elements(metadata: FileMetadata, elements: Iterable[OsmElement]) -> CafeExtract:
    extract = CafeExtract(metadata, PackedRows(CafeRecord))
    record_count = 0
    for element in elements:
        result = parse_cafe(element)
        if isinstance(result, CafeRecord):
            extract.records[result.place_id] = result
            record_count += 1
        else:
            extract.skip_counts[result] += 1
        if result is SkipReason.NO_POSITION:
            extract.place_ids_without_position.add(build_place_id(element))
    merge_duplicates(extract.records)
    extract.skip_counts += Counter({SkipReason.DUPLICATE: record_count - len(extract.records)})
    return extract
