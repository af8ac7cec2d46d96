#!/bin/bash
# Xcode build phase: compiles the JavaScript into a release build. A debug build loads it from Metro.
set -e

export PROJECT_ROOT="$SRCROOT/.."
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export BUNDLE_COMMAND="export:embed"
export ENTRY_FILE="$(cd "$PROJECT_ROOT" && pwd -P)/index.js"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
