#!/usr/bin/env bash
# Checks an exported archive, with a rejection, its replacement, credit notes and a renewal, against ZATCA's rules.
set -euo pipefail

work_directory=$1
verifier=../shared/zatca/verify_invoice.py

npx tsx tests/compliance/exportArchive.ts "$work_directory/archive"
if [ ! -f "$verifier" ]; then
  echo "Skipped: $verifier is absent."
  exit 0
fi
/usr/bin/python3 "$verifier" --strict --chain "$work_directory/archive"
