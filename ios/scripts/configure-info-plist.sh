#!/bin/bash
# Xcode build phase: writes the values that depend on the build environment into the built Info.plist.
set -e

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# Metro uses the same loader, so Info.plist and the bundle get the same key from the shell or from .env.
maps_key="$(cd "$SRCROOT/.." && "$NODE_BINARY" --print "
  require('@expo/env').loadProjectEnv('.', {mode: 'production', silent: true});
  process.env.EXPO_PUBLIC_IOS_MAPS_KEY ?? ''
")"
plutil -replace GMSApiKey -string "$maps_key" "$plist_path"

# Metro and the dev server use cleartext HTTP on the local network.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist_path"
fi
