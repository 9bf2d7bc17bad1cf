#!/bin/bash
# The "Bundle React Native code and images" build phase.
set -e

if [[ "$CONFIGURATION" == Debug* ]]; then
  export ENTRY_FILE=dev/index.js
elif ! grep -Eq "^API_URL=[\"']?https://" "$PROJECT_DIR/../$ENVFILE"; then
  echo "error: API_URL in $ENVFILE must start with https://" >&2
  exit 1
fi

/bin/bash "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" \
  ../node_modules/@sentry/react-native/scripts/sentry-xcode.sh
