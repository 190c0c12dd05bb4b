import os
from pathlib import Path
from typing import IO, Any

from django.core.files.storage import FileSystemStorage


class DurableFileSystemStorage(FileSystemStorage):
    """Flushes each file to disk, so that a power cut leaves no committed row without its file."""

    def save(self, name: str | None, content: IO[Any], max_length: int | None = None) -> str:
        saved_name = super().save(name, content, max_length)
        file_path = Path(self.path(saved_name))
        _flush_to_disk(file_path)
        _flush_to_disk(file_path.parent)
        return saved_name


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
