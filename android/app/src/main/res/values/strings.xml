<resources>
    <string name="app_name" translatable="false">Quoin</string>

    <string name="scan_short_label">Scan</string>
    <string name="scan_long_label">Scan a code</string>
    <string name="create_short_label">Create</string>
    <string name="create_long_label">Create a QR code</string>

    <string name="pin_shortcut_message">Add this shortcut from %1$s to Home?</string>
    <string name="pin_shortcut_confirm">Add to Home</string>
    <string name="pin_shortcut_failed">The shortcut could not be added. Try again from the app.</string>
</resources>
