#!/bin/sh
# Xcode build phase. Debug builds may reach Metro and the API over HTTP on the
# local network. Every other configuration requires an HTTPS API_URL, because
# App Transport Security does not cover React Native's WebSocket.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  exit 0
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: A $CONFIGURATION build requires an https:// API_URL in $env_file." >&2
  exit 1
fi
