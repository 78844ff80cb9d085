#!/usr/bin/env bash
# Builds the Android and iOS release bundles.
set -euo pipefail

EXPO_PUBLIC_SERVER_URL=https://ghalla.example npx expo export --platform android --platform ios
