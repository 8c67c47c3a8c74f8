<resources>
    <color name="background">#0B101B</color>
    <color name="accent">#7EA2FF</color>
</resources>
