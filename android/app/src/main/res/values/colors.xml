<resources>
    <color name="ink">#0F1728</color>
    <color name="background">#F4F6F9</color>
    <color name="accent">#2456E6</color>
</resources>
