import os

from django.core.files.base import ContentFile

from cupstamp.core.storage import DurableFileSystemStorage


def test_file_and_its_directory_are_flushed(media_root, monkeypatch):
    flushed_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: flushed_inodes.append(os.fstat(descriptor).st_ino)
    )

    file_path = media_root / DurableFileSystemStorage().save("photos/a.jpg", ContentFile(b"photo"))

    assert flushed_inodes == [file_path.stat().st_ino, file_path.parent.stat().st_ino]
