<!-- Also the monochrome layer, which uses only alpha: the gap around the corner is a cutout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- A launcher shows the central 72 of the 108 units. -->
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="0.667"
        android:scaleY="0.667">
        <path
            android:fillColor="@color/quoin_accent"
            android:fillType="evenOdd"
            android:pathData="M41,24 H59 A17,17 0 0 1 76,41 V59 A17,17 0 0 1 75.52,63 H72 A9,9 0 0 0 63,72 V75.52 A17,17 0 0 1 59,76 H41 A17,17 0 0 1 24,59 V41 A17,17 0 0 1 41,24 Z M41,32 H59 A9,9 0 0 1 68,41 V59 A9,9 0 0 1 59,68 H41 A9,9 0 0 1 32,59 V41 A9,9 0 0 1 41,32 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M46,41 H54 A5,5 0 0 1 59,46 V54 A5,5 0 0 1 54,59 H46 A5,5 0 0 1 41,54 V46 A5,5 0 0 1 46,41 Z" />
        <path
            android:fillColor="@color/quoin_accent"
            android:pathData="M72,67 H79 A5,5 0 0 1 84,72 V79 A5,5 0 0 1 79,84 H72 A5,5 0 0 1 67,79 V72 A5,5 0 0 1 72,67 Z" />
    </group>
</vector>
