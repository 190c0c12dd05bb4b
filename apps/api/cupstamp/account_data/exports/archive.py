import logging
from collections.abc import Callable
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from cupstamp.account_data.exports.formats import (
    build_account_json,
    build_saved_cafes_geojson,
    build_visits_csv,
    get_photo_entry_name,
)
from cupstamp.account_data.exports.records import collect_records
from cupstamp.accounts.models import Profile
from cupstamp.visits.photos.storage import read_photo_file

PROGRESS_INTERVAL = 20

logger = logging.getLogger(__name__)


def write_archive(
    profile: Profile, output_file: IO[bytes], report_progress: Callable[[int, int], None]
) -> None:
    """Write the ZIP archive. `report_progress` receives the written and the total photo count."""
    records = collect_records(profile)
    photos = [
        (get_photo_entry_name(visit, photo), UUID(photo["storageKey"]))
        for visit in records["visits"]
        for photo in visit["photos"]
    ]
    with ZipFile(output_file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("account.json", build_account_json(records))
        archive.writestr("saved-cafes.geojson", build_saved_cafes_geojson(records))
        archive.writestr("visits.csv", build_visits_csv(records))
        if missing_names := _write_photos(archive, photos, report_progress):
            archive.writestr("missing-photos.txt", "\n".join(missing_names))


def _write_photos(
    archive: ZipFile, photos: list[tuple[str, UUID]], report_progress: Callable[[int, int], None]
) -> list[str]:
    """Return the entry names whose file is missing. One lost file must not block every export."""
    missing_names = []
    for index, (entry_name, storage_key) in enumerate(photos):
        if index % PROGRESS_INTERVAL == 0:
            report_progress(index, len(photos))
        try:
            archive.writestr(entry_name, read_photo_file(storage_key, "full"), ZIP_STORED)
        except FileNotFoundError:
            logger.exception("The photo file with storage_key %s is missing.", storage_key)
            missing_names.append(entry_name)
    return missing_names
