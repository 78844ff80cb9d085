#!/usr/bin/env bash
# Builds the Android and iOS release bundles, and checks that their source maps list only production code.
set -euo pipefail

output_directory=$1/bundles

EXPO_PUBLIC_SERVER_URL=https://ghalla.example \
  npx expo export --platform android --platform ios --source-maps --output-dir "$output_directory"

for platform in android ios; do
  sources=$(node -p 'JSON.parse(fs.readFileSync(0)).sources.join("\n").replaceAll("\0", "")' <"$output_directory"/_expo/static/js/$platform/*.map)
  grep -q '^/app/App.tsx$' <<<"$sources"
  if grep -E '^/(dev|tests|benchmarks)/|^/node_modules/(react-native-web|sql\.js)/' <<<"$sources"; then
    echo "The $platform bundle contains the files above." >&2
    exit 1
  fi
done
