#!/bin/sh
# Restores a backup into an empty database. With any other database it fails and changes nothing.
set -eu

usage='usage: restore.sh DATABASE_URL MEDIA_DIRECTORY BACKUP_DIRECTORY'
database_url=${1:?$usage}
media_directory=${2:?$usage}
backup_directory=${3:?$usage}

pg_restore --single-transaction --no-owner --no-privileges --no-comments \
  --dbname "$database_url" "$backup_directory/database.dump"
psql --quiet --command 'SET client_min_messages = error; ANALYZE' "$database_url"

mkdir -p "$media_directory"
tar --extract --file "$backup_directory/media.tar" --directory "$media_directory"
