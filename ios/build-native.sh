#!/bin/bash
# An Xcode build phase. Builds GyrefoldShell.framework and the AUv3 extension with CMake, and copies both to
# BUILT_PRODUCTS_DIR, from where later phases link and embed them.
set -euo pipefail

if [[ ! -d "${JUCE_DIR:-}/modules/juce_core" ]]; then
  echo "error: JUCE_DIR must be the absolute path of a JUCE 8 checkout, but is '${JUCE_DIR:-}'." >&2
  exit 1
fi

build_directory="$SRCROOT/../build/$PLATFORM_NAME"

# Xcode exports its build settings as variables, and they would override those of the nested build.
run_cmake() {
  env -i HOME="$HOME" PATH="$PATH" DEVELOPER_DIR="$DEVELOPER_DIR" cmake "$@"
}

run_cmake -S "$SRCROOT/.." -B "$build_directory" -G Xcode \
  -DCMAKE_SYSTEM_NAME=iOS \
  -DCMAKE_OSX_SYSROOT="$PLATFORM_NAME" \
  -DCMAKE_OSX_ARCHITECTURES="${ARCHS// /;}" \
  -DCMAKE_OSX_DEPLOYMENT_TARGET="$IPHONEOS_DEPLOYMENT_TARGET" \
  -DCMAKE_XCODE_ATTRIBUTE_DEVELOPMENT_TEAM="${DEVELOPMENT_TEAM:-}" \
  -DJUCE_DIR="$JUCE_DIR" \
  -DNODE_EXECUTABLE="$NODE_BINARY"
run_cmake --build "$build_directory" --config Release --target GyrefoldShell Gyrefold_AUv3 \
  -- -allowProvisioningUpdates

ditto "$build_directory/ios/Shell/Release/GyrefoldShell.framework" "$BUILT_PRODUCTS_DIR/GyrefoldShell.framework"
ditto "$build_directory/plugin/Gyrefold_artefacts/Release/AUv3/Gyrefold.appex" "$BUILT_PRODUCTS_DIR/Gyrefold.appex"
