<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_shortcut_scan"
        android:shortcutId="scan"
        android:shortcutLongLabel="@string/scan_long_label"
        android:shortcutShortLabel="@string/scan_short_label">
        <intent
            android:action="app.quoin.action.SCAN"
            android:targetClass="app.quoin.entry.TrampolineActivity"
            android:targetPackage="app.quoin" />
    </shortcut>
    <shortcut
        android:icon="@mipmap/ic_shortcut_create"
        android:shortcutId="create"
        android:shortcutLongLabel="@string/create_long_label"
        android:shortcutShortLabel="@string/create_short_label">
        <intent
            android:action="app.quoin.action.CREATE"
            android:targetClass="app.quoin.entry.TrampolineActivity"
            android:targetPackage="app.quoin" />
    </shortcut>
</shortcuts>
