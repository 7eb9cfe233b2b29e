#!/bin/bash
# An Xcode build phase. It runs after the built Info.plist exists and before signing.
set -euo pipefail

if [[ "$CONFIGURATION" == *Debug* ]]; then
  exit 0
fi

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseSettings.ts

# Only Metro and the development server need plain HTTP.
/usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
