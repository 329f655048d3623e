#!/bin/sh
# Xcode build phase: validates a Release build's configuration and disables clear-text traffic.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

fail_build() {
  echo "error: $1; see docs/release.md" >&2
  exit 1
}

# Without this check, react-native-config falls back to .env when .env.production is missing.
grep -Eqs "^API_URL *= *[\"']?https://$APP_LINK_HOST/?[\"']?[[:space:]]*$" "$SRCROOT/../.env.production" ||
  fail_build "API_URL in .env.production must be https:// followed by APP_LINK_HOST, which is '$APP_LINK_HOST'"

grep -q RNMLKitTextRecognition "$SRCROOT/Podfile.lock" ||
  fail_build "the installed pods exclude ML Kit; run 'npm run ios:pods'"

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
