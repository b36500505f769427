<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/quoin_sheet" />
    <foreground>
        <inset
            android:drawable="@drawable/ic_scan"
            android:inset="31%" />
    </foreground>
</adaptive-icon>
