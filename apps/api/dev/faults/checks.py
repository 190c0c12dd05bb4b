"""Checks that follow the faults. Each prints what it compared and returns the problems found."""

import hashlib
import re
from pathlib import Path

import psycopg
from psycopg import sql

from dev.faults.members import HELSINKI, Member
from dev.faults.stack import INFRA_DIRECTORY, Stack

DEPLOYED_PROCESSES = ("proxy", "api-1", "api-2", "socket", "worker", "scheduler")
TABLE_CHECKSUM = sql.SQL("SELECT count(*), sum(hashtextextended(row::text, 0)) FROM {} AS row")
SCHEMA_QUERIES = {
    "sequences": "SELECT sequencename, last_value FROM pg_sequences ORDER BY 1",
    "indexes": "SELECT indexname FROM pg_indexes WHERE schemaname = 'public' ORDER BY 1",
    "constraints": "SELECT conname FROM pg_constraint ORDER BY 1",
}


def check_acknowledged_writes(members: list[Member]) -> list[str]:
    photo_counts = [len(ids) for member in members for ids in member.photo_ids_by_visit_id.values()]
    print(f"Reading back {len(photo_counts)} visits and {sum(photo_counts)} photos")
    return [
        f"The stored visits of profile {member.profile_id} differ from the acknowledged ones."
        for member in members
        if member.fetch_photo_ids_by_visit_id() != member.photo_ids_by_visit_id
    ]


def check_logs(stack: Stack) -> list[str]:
    codes = re.findall(r": (\d{6})$", stack.processes["smtp"].log_path.read_text(), re.MULTILINE)
    code_pattern = rf"(?<![\w.:-])(?:{'|'.join(codes)})(?![\w-])"
    position_pattern = rf"\b{re.escape(str(HELSINKI['lat']))}"
    pattern = re.compile(rf"@example\.com|eyJ|ticket=|{position_pattern}|{code_pattern}")
    print("Searching the logs for codes, tokens, e-mail addresses and positions")
    return [
        f"The log of {name} contains {match[0]!r}."
        for name in DEPLOYED_PROCESSES
        if (match := pattern.search(stack.processes[name].log_path.read_text()))
    ]


def check_backup(stack: Stack) -> list[str]:
    original = (stack.get_database_url("cupstamp"), stack.media_directory)
    restored = (stack.get_database_url("restored"), stack.directory / "restored-media")
    # A scheduled clean-up between the dump and the comparison would count as a difference.
    stack.processes["worker"].kill()
    stack.run_command(INFRA_DIRECTORY / "backup.sh", *original, "backup")
    stack.create_database("restored")
    stack.run_command(INFRA_DIRECTORY / "restore.sh", *restored, "backup")

    expected, actual = _compute_checksums(*original), _compute_checksums(*restored)
    print(f"Comparing {len(expected)} tables, files and schema lists with their restored copies")
    return [
        f"The restored copy of {name} differs."
        for name in sorted(expected.keys() | actual.keys())
        if expected.get(name) != actual.get(name)
    ]


def _compute_checksums(database_url: str, media_directory: Path) -> dict[str, object]:
    checksums: dict[str, object] = {
        str(path.relative_to(media_directory)): hashlib.sha256(path.read_bytes()).digest()
        for path in media_directory.rglob("*")
        if path.is_file()
    }
    with psycopg.connect(database_url) as database:
        tables = database.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        for (name,) in tables.fetchall():
            checksums[name] = database.execute(
                TABLE_CHECKSUM.format(sql.Identifier(name))
            ).fetchone()
        for name, query in SCHEMA_QUERIES.items():
            checksums[name] = database.execute(query).fetchall()
    return checksums
