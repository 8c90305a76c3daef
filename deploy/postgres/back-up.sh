#!/bin/sh
# The archived log is replayed on top of a full copy, so one is made each day.
set -e
pgbackrest --stanza=snp stanza-create
pgbackrest --stanza=snp --type=full backup
