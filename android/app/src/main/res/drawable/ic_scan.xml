<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3,8 V6 A3,3 0 0 1 6,3 H8 M16,3 H18 A3,3 0 0 1 21,6 V8 M21,16 V18 A3,3 0 0 1 18,21 H16 M8,21 H6 A3,3 0 0 1 3,18 V16 M7,12 H17"
        android:strokeColor="@color/quoin_accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
