#!/bin/sh
# Writes the database and the media files to a new directory. The server may keep running.
set -eu

usage='usage: backup.sh DATABASE_URL MEDIA_DIRECTORY BACKUP_DIRECTORY'
database_url=${1:?$usage}
media_directory=${2:?$usage}
backup_directory=${3:?$usage}

umask 077
mkdir -p "$(dirname "$backup_directory")"
mkdir "$backup_directory"

# The database goes first: a photo's files are written before its row, so the archive lacks only
# those that are deleted while it runs.
pg_dump --format custom --file "$backup_directory/database.partial" "$database_url"

# GNU tar exits with 1 when files change while it reads, as they do on a running server.
tar --create --file "$backup_directory/media.tar" --directory "$media_directory" . || [ $? -eq 1 ]

# Only a complete backup has a database.dump.
mv "$backup_directory/database.partial" "$backup_directory/database.dump"
