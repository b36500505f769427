name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  release-apk:
    # The runner image includes the Android SDK.
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false

      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm

      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle

      - run: npm ci

      - name: Decode the release keystore
        if: github.event_name != 'pull_request'
        env:
          KEYSTORE_BASE64: ${{ secrets.QUOIN_KEYSTORE_BASE64 }}
        run: |
          if [ -n "$KEYSTORE_BASE64" ]; then
            base64 --decode <<< "$KEYSTORE_BASE64" > "$RUNNER_TEMP/release.keystore"
            echo "QUOIN_KEYSTORE_FILE=$RUNNER_TEMP/release.keystore" >> "$GITHUB_ENV"
          fi

      - name: Build the release APK
        working-directory: android
        env:
          QUOIN_KEYSTORE_PASSWORD: ${{ secrets.QUOIN_KEYSTORE_PASSWORD }}
          QUOIN_KEY_ALIAS: ${{ secrets.QUOIN_KEY_ALIAS }}
          QUOIN_KEY_PASSWORD: ${{ secrets.QUOIN_KEY_PASSWORD }}
        run: ./gradlew :app:assembleRelease --no-daemon -PreactNativeArchitectures=armeabi-v7a,arm64-v8a

      - name: Check that the merged manifest has no INTERNET permission
        run: |
          apkanalyzer="$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer"
          permissions=$("$apkanalyzer" manifest permissions android/app/build/outputs/apk/release/*.apk)
          echo "$permissions"
          if ! grep --quiet --fixed-strings android.permission.CAMERA <<< "$permissions"; then
            echo "::error::The permission list of the release APK could not be read"
            exit 1
          fi
          if grep --quiet --fixed-strings android.permission.INTERNET <<< "$permissions"; then
            echo "::error::The release APK requests android.permission.INTERNET"
            exit 1
          fi

      - uses: actions/upload-artifact@v5
        with:
          name: quoin-release-apk
          path: android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
