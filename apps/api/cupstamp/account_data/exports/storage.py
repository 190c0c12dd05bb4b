"""Export archives, stored as exports/<export id>.zip."""

from uuid import UUID

from django.core.files.storage import default_storage

from cupstamp.account_data.models import ExportJob

EXPORT_DIRECTORY = "exports"


def get_archive_path(export_id: UUID) -> str:
    return f"{EXPORT_DIRECTORY}/{export_id}.zip"


def delete_orphaned_archives() -> None:
    if not default_storage.exists(EXPORT_DIRECTORY):
        return
    # Files are listed before rows are read, because a row exists before its file does.
    _, file_names = default_storage.listdir(EXPORT_DIRECTORY)
    stored_paths = {f"{EXPORT_DIRECTORY}/{file_name}" for file_name in file_names}
    referenced_paths = set(map(get_archive_path, ExportJob.objects.values_list("id", flat=True)))
    for path in stored_paths - referenced_paths:
        default_storage.delete(path)
