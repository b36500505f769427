<resources>
    <color name="quoin_accent">#2ED373</color>
    <color name="quoin_border">#2A2A2A</color>
    <color name="quoin_sheet">#0D0D0D</color>
</resources>
