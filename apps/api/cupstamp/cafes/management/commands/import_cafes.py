import time
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from cupstamp.cafes.city_locator import CitiesNotLoadedError
from cupstamp.cafes.models import Cafe, City
from cupstamp.cafes.osm.closing import close_missing_cafes
from cupstamp.cafes.osm.elements import OsmFileError
from cupstamp.cafes.osm.importer import CafeImporter, ImportCounts
from cupstamp.cafes.osm.reader import read_extract
from cupstamp.cafes.planner_statistics import analyze_tables

PROGRESS_INTERVAL_SECONDS = 2


class Command(BaseCommand):
    help = "Imports the cafés of OpenStreetMap files. A repeated import changes nothing."

    _last_progress_time = 0.0

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "paths",
            nargs="+",
            type=Path,
            metavar="FILE",
            help=".osm.pbf; or .osm, Overpass .json or .geojson, each also as .gz or .bz2",
        )
        parser.add_argument(
            "--close-missing",
            action="store_true",
            help="mark imported cafés that are gone from a file's area as closed",
        )

    def handle(self, *args: Any, paths: list[Path], close_missing: bool, **options: Any) -> None:
        if not City.objects.exists():
            raise CommandError(CitiesNotLoadedError())
        for path in paths:
            try:
                self._import_file(path, close_missing=close_missing)
            except OsmFileError as error:
                raise CommandError(f"{path.absolute()} {error}") from error

    def _import_file(self, path: Path, *, close_missing: bool) -> None:
        self.stdout.write(f"Reading {path}")
        extract = read_extract(path)
        if query_error := extract.metadata.query_error:
            if close_missing:
                raise OsmFileError(f"is incomplete, so --close-missing is unsafe: {query_error}")
            self.stdout.write(self.style.WARNING(f"  The file may be incomplete: {query_error}"))

        counts = CafeImporter(extract).import_cafes(
            on_progress=lambda count: self._write_progress(count, len(extract.records))
        )
        summary = _format_counts(counts)
        if close_missing:
            summary += f", {close_missing_cafes(extract)} closed"
        analyze_tables(Cafe)
        self.stdout.write(self.style.SUCCESS(f"{path}: {summary}"))

    def _write_progress(self, processed_count: int, total_count: int) -> None:
        is_due = time.monotonic() - self._last_progress_time >= PROGRESS_INTERVAL_SECONDS
        if is_due or processed_count == total_count:
            self.stdout.write(f"  {processed_count} of {total_count} cafés")
            self.stdout.flush()
            self._last_progress_time = time.monotonic()


def _format_counts(counts: ImportCounts) -> str:
    summary = (
        f"{counts.created} created, {counts.updated} updated, {counts.unchanged} unchanged, "
        f"{counts.skipped.total()} skipped"
    )
    reasons = ", ".join(f"{reason}: {count}" for reason, count in counts.skipped.most_common())
    return f"{summary} ({reasons})" if reasons else summary
