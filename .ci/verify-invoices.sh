#!/usr/bin/env bash
# Checks documents signed by the app against ZATCA's schema and rules, with a verifier that shares no code with it.
set -euo pipefail

work_directory=$1
verifier=../shared/zatca/verify_invoice.py
if [ ! -f "$verifier" ]; then
  echo "Skipped: $verifier is absent."
  exit 0
fi

verify_directory() {
  /usr/bin/python3 "$verifier" --strict --chain "$1"
}

npx tsx dev/scripts/printRandomCarts.ts 500 1 >"$work_directory/carts.json"
npm run sign-carts -- "$work_directory/carts.json" "$work_directory/sales"
verify_directory "$work_directory/sales"

npx tsx dev/scripts/signRandomRefunds.ts 100 1 "$work_directory/refunds"
verify_directory "$work_directory/refunds"
