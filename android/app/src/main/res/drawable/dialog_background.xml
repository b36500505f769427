<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="16dp">
    <shape android:shape="rectangle">
        <corners android:radius="24dp" />
        <solid android:color="@color/quoin_sheet" />
        <stroke
            android:width="1dp"
            android:color="@color/quoin_border" />
    </shape>
</inset>
